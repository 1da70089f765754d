import { readSettings, updateSettings } from '@/data/settings';
import type { Settings } from '@/domain/model';
import { getDefaultIncrementForUnit } from '@/domain/weight';
import type { AppContext } from './AppContext';
import { runTransaction } from './runTransaction';

/** Saves `changes`. A change of `unit` also switches a standard default increment. */
export function changeSettings(context: AppContext, changes: Partial<Settings>): void {
  const { database } = context;
  runTransaction(context, () => {
    const settings = readSettings(database);
    const defaultIncrementKg = getDefaultIncrementForUnit(settings, changes.unit ?? settings.unit);
    updateSettings(database, { defaultIncrementKg, ...changes });
  });
}
