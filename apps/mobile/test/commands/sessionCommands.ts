import fc from 'fast-check';
import {
  discardSession,
  finishSession,
  replaceSession,
  startSession,
} from '@/application/session/sessionLifecycle';
import { DAYS } from '@/domain/model';
import { deleteModelSession } from './model';
import { listActiveSessions, listSlots } from './targets';

function listStartableDays(context) {
  const slots = listSlots(context);
  return DAYS.filter((day) => slots.some((slot) => slot.day === day));
}

const canFinish = (session) => session.workingSetCount > 0;

export const SESSION_COMMANDS = {
  startSession: {
    frequency: 12,
    listTargets: (context) =>
      context.store.getState().activeSession ? [] : listStartableDays(context),
    run: (context, { target }) => startSession(context, target),
  },
  finishSession: {
    frequency: 4,
    input: fc.constantFrom('now', 'lastSet'),
    listTargets: (context) => listActiveSessions(context).filter(canFinish),
    run: (context, { input }) => finishSession(context, input),
  },
  discardSession: {
    listTargets: listActiveSessions,
    run: (context) => discardSession(context),
    updateModel: ({ model }, { target }) => deleteModelSession(model, target.id),
  },
  replaceSession: {
    frequency: 2,
    input: fc.constantFrom('finish', 'discard'),
    listTargets: (context, outcome) =>
      listActiveSessions(context)
        .filter((session) => outcome === 'discard' || canFinish(session))
        .flatMap((session) => listStartableDays(context).map((day) => ({ session, day })))
        .filter(({ session, day }) => day !== session.day),
    run: (context, { target, input }) => replaceSession(context, target.day, input),
    updateModel({ model }, { target, input }) {
      if (input === 'discard') deleteModelSession(model, target.session.id);
    },
  },
};
