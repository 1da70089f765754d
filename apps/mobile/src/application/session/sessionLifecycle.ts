import type { Database } from '@/data/database';
import { saveSessionKnownWeight } from '@/data/knownWeights';
import { readProgramSlots } from '@/data/programSlots';
import { recalculateSessionTotals } from '@/data/recalculateTotals';
import { deleteSessionExercise, updateSessionExercise } from '@/data/sessionExercises';
import { insertSession, updateSession } from '@/data/sessions';
import { reindexSetEntries } from '@/data/setEntries';
import { calculateNextWeightKg } from '@/domain/activeExercise';
import { getLocalDate } from '@/domain/localDate';
import type { ActiveSession, Day, Session } from '@/domain/model';
import { NO_REST } from '@/domain/restTimer';
import { calculateDurationSec } from '@/domain/sessionTime';
import { findLastLoggedSet } from '@/domain/setChips';
import type { AppContext } from '../AppContext';
import { runTransaction } from '../runTransaction';
import { addSessionExercise } from './addSessionExercise';
import { editActiveSession } from './editActiveSession';
import { revertWeightsRaisedBySets } from './revertWeightsRaisedBySets';

/** The time that becomes `finishedAt`. */
export type FinishTime = 'now' | 'lastSet';

function insertActiveSession(context: AppContext, day: Day): void {
  const { database, services } = context;
  const slots = readProgramSlots(database, day);
  if (slots.length === 0) throw new Error(`Cannot start session: day "${day}" has no program slot`);

  const startedAt = services.getCurrentTime();
  const session: Session = {
    ...NO_REST,
    id: services.createId(),
    day,
    state: 'active',
    startedAt,
    localDate: getLocalDate(startedAt),
    finishedAt: null,
    durationSec: null,
    note: '',
    sourceFileId: null,
    workingSetCount: 0,
    volumeKg: 0,
  };
  insertSession(database, session);
  for (const slot of slots)
    addSessionExercise(context, session, { ...slot, slotId: slot.id, isTodayOnly: false });
}

function markSessionFinished(
  { database, services }: AppContext,
  session: ActiveSession,
  finishTime: FinishTime,
): void {
  const lastSet = findLastLoggedSet(session);
  if (!lastSet) throw new Error(`Cannot finish session ${session.id}: it has no working set`);

  for (const activeExercise of session.exercises) {
    const { id, workingSets, warmupSets } = activeExercise;
    if (workingSets.length > 0) saveSessionKnownWeight(database, activeExercise);
    reindexSetEntries(database, workingSets);
    reindexSetEntries(database, warmupSets);
    updateSessionExercise(database, id, {
      slotId: null,
      weightKg: calculateNextWeightKg(activeExercise),
    });
  }
  const lastSetAt = finishTime === 'lastSet' ? lastSet.completedAt : null;
  const finishedAt = lastSetAt ?? services.getCurrentTime();
  updateSession(database, session.id, {
    ...NO_REST,
    state: 'finished',
    finishedAt,
    durationSec: calculateDurationSec(session.startedAt, finishedAt),
  });
  recalculateSessionTotals(database, session.id);
}

function markSessionDiscarded(database: Database, session: ActiveSession): void {
  revertWeightsRaisedBySets(database, session);
  updateSession(database, session.id, { ...NO_REST, state: 'discarded' });
  for (const { id } of session.exercises) deleteSessionExercise(database, id);
  recalculateSessionTotals(database, session.id);
}

/** Starts a session from the program of `day`. The database rejects a second active session. */
export function startSession(context: AppContext, day: Day): void {
  runTransaction(context, () => insertActiveSession(context, day));
}

/** Finishes the active session, which must have a working set, and drops its pending sets. */
export function finishSession(context: AppContext, finishTime: FinishTime): void {
  editActiveSession(context, (session) => markSessionFinished(context, session, finishTime));
}

/** Discards the active session and deletes its sets. */
export function discardSession(context: AppContext): void {
  editActiveSession(context, (session) => markSessionDiscarded(context.database, session));
}

/** Finishes the active session at its last set, or discards it, and starts a session of `day`. */
export function replaceSession(context: AppContext, day: Day, outcome: 'finish' | 'discard'): void {
  editActiveSession(context, (session) => {
    if (outcome === 'finish') markSessionFinished(context, session, 'lastSet');
    else markSessionDiscarded(context.database, session);
    insertActiveSession(context, day);
  });
}
