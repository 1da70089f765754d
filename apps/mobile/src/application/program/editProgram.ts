import type { AppContext } from '../AppContext';
import { runTransaction, type Synchronous } from '../runTransaction';
import { syncActiveSession } from './syncActiveSession';

/** Runs `write` in one transaction, then applies the changed program to the active session. */
export function editProgram<Result>(context: AppContext, write: () => Synchronous<Result>): Result {
  return runTransaction<Result>(context, () => {
    const result = write();
    syncActiveSession(context);
    return result;
  });
}
