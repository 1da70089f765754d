import fc from 'fast-check';
import {
  correctSessionDate,
  correctSessionDay,
  correctSessionDuration,
  deleteFinishedSession,
  saveSessionNote,
} from '@/application/history/sessionCorrections';
import {
  addHistorySet,
  correctHistorySet,
  removeHistorySet,
} from '@/application/history/setCorrections';
import { getNextSetIndex, isOnlySet, listPerformedExercises } from '@/domain/finishedSession';
import { DURATION_SEC_RANGE } from '@/domain/limits';
import { addDays, getLocalDate } from '@/domain/localDate';
import { dayArbitrary, setValuesArbitrary, textArbitrary } from './arbitraries';
import { correctModelSet, deleteModelSession, deleteModelSet, editModelSets } from './model';
import { listFinishedSessions, listPickerIds, listSetTargets } from './targets';

export const HISTORY_COMMANDS = {
  addHistorySet: {
    frequency: 2,
    input: setValuesArbitrary,
    listTargets: (context) =>
      listFinishedSessions(context).flatMap((session) => {
        const performedIds = listPerformedExercises(session).map((row) => row.exerciseId);
        const exerciseIds = [...performedIds, ...listPickerIds(context, performedIds)];
        return exerciseIds.map((exerciseId) => ({
          sessionId: session.id,
          exerciseId,
          setIndex: getNextSetIndex(session, exerciseId),
        }));
      }),
    run: (context, { target, input }) =>
      addHistorySet(context, target.sessionId, target.exerciseId, {
        ...input,
        setIndex: target.setIndex,
      }),
    updateModel: ({ model }, { target, input }) =>
      editModelSets(model, target, (sets) => sets.push(input)),
  },
  correctHistorySet: {
    frequency: 2,
    input: setValuesArbitrary,
    listTargets: (context) => listFinishedSessions(context).flatMap(listSetTargets),
    run: (context, { target, input }) => correctHistorySet(context, target.entry, input),
    updateModel: correctModelSet,
  },
  removeHistorySet: {
    frequency: 2,
    listTargets: (context) =>
      listFinishedSessions(context).flatMap((session) =>
        listSetTargets(session).filter(({ entry }) => !isOnlySet(session, entry)),
      ),
    run: (context, { target }) => removeHistorySet(context, target.entry),
    updateModel: deleteModelSet,
  },
  correctSessionDate: {
    input: fc.oneof(fc.nat(1), fc.nat(4000)),
    listTargets: listFinishedSessions,
    run: (context, { target, input: daysAgo }) =>
      correctSessionDate(context, target.id, addDays(getLocalDate(new Date()), -daysAgo)),
  },
  correctSessionDuration: {
    input: fc.integer(DURATION_SEC_RANGE),
    listTargets: listFinishedSessions,
    run: (context, { target, input }) => correctSessionDuration(context, target.id, input),
  },
  correctSessionDay: {
    input: dayArbitrary,
    listTargets: listFinishedSessions,
    run: (context, { target, input }) => correctSessionDay(context, target.id, input),
  },
  saveSessionNote: {
    input: textArbitrary,
    listTargets: listFinishedSessions,
    run: (context, { target, input }) => saveSessionNote(context, target.id, input),
  },
  deleteFinishedSession: {
    listTargets: listFinishedSessions,
    run: (context, { target }) => deleteFinishedSession(context, target.id),
    updateModel: ({ model }, { target }) => deleteModelSession(model, target.id),
  },
};
