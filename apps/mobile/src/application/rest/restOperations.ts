import moment from 'moment';
import { updateProgramSlot } from '@/data/programSlots';
import { updateSessionExercise } from '@/data/sessionExercises';
import { updateSession } from '@/data/sessions';
import { readSettings } from '@/data/settings';
import { findExerciseOfSet, getFollowedSlotId } from '@/domain/activeExercise';
import type { RestMode } from '@/domain/model';
import { getRestDurationSec, NO_REST } from '@/domain/restTimer';
import type { AppContext } from '../AppContext';
import { editActiveSession } from '../session/editActiveSession';

/** Stores `restEndsAt`. A deadline that is not in the future cancels the rest without an alert. */
function saveRestDeadline({ database, services }: AppContext, sessionId: string, restEndsAt: Date) {
  updateSession(
    database,
    sessionId,
    restEndsAt > services.getCurrentTime() ? { restEndsAt } : NO_REST,
  );
}

export function adjustRest(context: AppContext, deltaSec: number): void {
  editActiveSession(context, ({ id, restEndsAt }) => {
    if (restEndsAt)
      saveRestDeadline(context, id, moment(restEndsAt).add(deltaSec, 'seconds').toDate());
  });
}

export function skipRest(context: AppContext): void {
  editActiveSession(context, (session) => updateSession(context.database, session.id, NO_REST));
}

/** Saves `restMode` on the exercise that started the rest, and re-times the rest from its start. */
export function changeRestMode(context: AppContext, restMode: RestMode): void {
  const { database } = context;
  editActiveSession(context, (session) => {
    const activeExercise = findExerciseOfSet(session, session.restSetEntryId);
    if (!activeExercise) return;

    updateSessionExercise(database, activeExercise.id, { restMode });
    const slotId = getFollowedSlotId(activeExercise);
    if (slotId) updateProgramSlot(database, slotId, { restMode });

    const durationSec = getRestDurationSec(restMode, readSettings(database));
    saveRestDeadline(
      context,
      session.id,
      moment(session.restStartedAt).add(durationSec, 'seconds').toDate(),
    );
  });
}
