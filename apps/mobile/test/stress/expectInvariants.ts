import { createBackup } from '@/application/backup/writeBackup';
import { readMirroredState } from '@/application/runTransaction';
import { DAYS } from '@/domain/model';
import { readBackupText } from '../backupBuilders';
import {
  expectContiguousPositions,
  expectCurrentTotals,
  expectSessionToFollowSlots,
} from '../commands/invariants';
import { groupStoredSets } from '../commands/model';
import { listSessions, listSlots } from '../commands/targets';
import { getRestDeadlineMs } from './device';

export function expectNotificationAtRestDeadline(context) {
  const { permissions, scheduledNotification } = context.services.restNotifier;
  const deadlineMs = getRestDeadlineMs(context);
  // A rest that has ended needs no second alert when the clock moves back before its deadline.
  if (context.elapsedDeadlinesMs.has(deadlineMs) && !scheduledNotification) return;
  expect(scheduledNotification?.dueAtMs).toBe(
    permissions.notifications === 'granted' ? deadlineMs : undefined,
  );
}

function expectStoreToMirrorDatabase({ store, database }) {
  const { settings, activeSession } = store.getState();
  expect({ settings, activeSession }).toEqual(readMirroredState(database));
}

function expectNoDeletedExerciseInProgram({ services }, slots) {
  const availableIds = services.connection
    .prepareStatement('select id from exercises where deleted_at is null')
    .executeForValues([])
    .flat();
  const programIds = slots.flatMap((slot) => [slot.exerciseId, ...slot.alternativeIds]);
  expect(programIds.filter((id) => !availableIds.includes(id))).toEqual([]);
}

export function expectConsistentData(context) {
  const sessions = listSessions(context);
  const visibleSessions = sessions.filter(({ state }) => state !== 'discarded');
  const activeSessions = sessions.filter(({ state }) => state === 'active');
  const slots = listSlots(context);

  expect(groupStoredSets(visibleSessions)).toEqual(context.model.sets);
  expect(activeSessions.length).toBeLessThanOrEqual(1);
  sessions.forEach(expectCurrentTotals);
  expectStoreToMirrorDatabase(context);
  for (const day of DAYS) expectContiguousPositions(slots.filter((slot) => slot.day === day));
  for (const session of activeSessions) {
    expectContiguousPositions(session.exercises);
    expectSessionToFollowSlots(session, slots);
  }
  expectNoDeletedExerciseInProgram(context, slots);
}

export async function expectValidBackup(context) {
  const backup = await readBackupText((await createBackup(context)).chunks.join(''));
  expect(backup.sets).toHaveLength(Object.values(context.model.sets).flat().length);
}
