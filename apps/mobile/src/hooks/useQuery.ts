import { useState } from 'react';
import type { Database } from '@/data/database';
import { useAppContext } from './useAppContext';
import { useAppState } from './useAppState';

/**
 * Returns `readData(database, ...args)`, read again after each transaction and when `args` change.
 * `readData` must be a module-level function, and `args` must be JSON values.
 */
export function useQuery<Args extends unknown[], Result>(
  readData: (database: Database, ...args: Args) => Result,
  ...args: Args
): Result {
  const { database } = useAppContext();
  const revision = useAppState((state) => state.revision);
  const key = JSON.stringify([revision, args]);
  const [cache, setCache] = useState(() => ({ key, result: readData(database, ...args) }));
  if (cache.key === key) return cache.result;

  const result = readData(database, ...args);
  setCache({ key, result });
  return result;
}
