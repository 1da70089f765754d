import { deleteSession, updateSession } from '@/data/sessions';
import { calculateFinishTime, calculateTimesOnDate } from '@/domain/finishedSession';
import { getLocalDate } from '@/domain/localDate';
import type { Day, LocalDate } from '@/domain/model';
import type { AppContext } from '../AppContext';
import { runTransaction } from '../runTransaction';
import { editFinishedSession, requireFinishedSession } from './editFinishedSession';

/** Moves a finished session to `localDate`. Throws when `localDate` is after today. */
export function correctSessionDate(
  context: AppContext,
  sessionId: string,
  localDate: LocalDate,
): void {
  const now = context.services.getCurrentTime();
  if (localDate > getLocalDate(now))
    throw new Error(`Cannot move session ${sessionId}: localDate ${localDate} is in the future`);

  editFinishedSession(context, sessionId, (session) =>
    updateSession(context.database, sessionId, calculateTimesOnDate(session, localDate, now)),
  );
}

/** Sets `durationSec` of a finished session and moves `finishedAt` to match. */
export function correctSessionDuration(
  context: AppContext,
  sessionId: string,
  durationSec: number,
): void {
  editFinishedSession(context, sessionId, ({ startedAt }) => {
    const finishedAt = calculateFinishTime(startedAt, durationSec);
    updateSession(context.database, sessionId, { durationSec, finishedAt });
  });
}

export function correctSessionDay(context: AppContext, sessionId: string, day: Day): void {
  editFinishedSession(context, sessionId, () =>
    updateSession(context.database, sessionId, { day }),
  );
}

/** Saves the note of a finished session. An empty `note` removes it. */
export function saveSessionNote(context: AppContext, sessionId: string, note: string): void {
  editFinishedSession(context, sessionId, () =>
    updateSession(context.database, sessionId, { note }),
  );
}

/** Deletes a finished session with its sets. */
export function deleteFinishedSession(context: AppContext, sessionId: string): void {
  runTransaction(context, () => {
    requireFinishedSession(context.database, sessionId);
    deleteSession(context.database, sessionId);
  });
}
