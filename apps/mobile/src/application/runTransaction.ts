import type { Database } from '@/data/database';
import { findActiveSession } from '@/data/sessionDetails';
import { readSettings } from '@/data/settings';
import type { AppState } from '@/stores/createAppStore';
import type { AppContext } from './AppContext';

/** Rejects asynchronous callbacks at compile time: the driver would commit at their first await. */
export type Synchronous<Result> = Result extends PromiseLike<unknown> ? never : Result;

export function readMirroredState(
  database: Database,
): Pick<AppState, 'settings' | 'activeSession'> {
  return { settings: readSettings(database), activeSession: findActiveSession(database) ?? null };
}

/**
 * Runs `write` in one transaction and, after the commit, refreshes the store and every reader.
 * When a statement throws, the transaction is rolled back and the store is unchanged.
 */
export function runTransaction<Result>(
  { database, store }: AppContext,
  write: () => Synchronous<Result>,
): Result {
  // The mirrored state is read before the commit, so that an error always implies a rollback.
  const { result, mirroredState } = database.transaction(() => ({
    result: write(),
    mirroredState: readMirroredState(database),
  }));
  store.setState(({ revision }) => ({ ...mirroredState, revision: revision + 1 }));
  return result;
}
