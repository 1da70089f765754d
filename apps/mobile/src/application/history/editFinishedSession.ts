import { requireRow, type Database } from '@/data/database';
import { recalculateSessionTotals } from '@/data/recalculateTotals';
import { findSessionDetail } from '@/data/sessionDetails';
import type { SessionDetail } from '@/domain/model';
import type { AppContext } from '../AppContext';
import { runTransaction } from '../runTransaction';

/** Returns the session `sessionId`. Throws when it does not exist or is not finished. */
export function requireFinishedSession(database: Database, sessionId: string): SessionDetail {
  const session = requireRow(findSessionDetail(database, sessionId), 'sessions', sessionId);
  if (session.state !== 'finished')
    throw new Error(`Session ${sessionId} has state "${session.state}", expected "finished"`);
  return session;
}

/** Runs `write` with a finished session in one transaction, then updates the session's totals. */
export function editFinishedSession(
  context: AppContext,
  sessionId: string,
  write: (session: SessionDetail) => void,
): void {
  runTransaction(context, () => {
    write(requireFinishedSession(context.database, sessionId));
    recalculateSessionTotals(context.database, sessionId);
  });
}
