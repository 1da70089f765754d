import type { SessionExercisePlan } from './model';

type SlotLink = Pick<SessionExercisePlan, 'slotId' | 'isTodayOnly'>;

/**
 * Orders the rows that have a slot as `slotIds`. A row that has lost its slot keeps its index, and
 * rows added for today come last.
 */
export function orderSessionExercises<Row extends SlotLink>(rows: Row[], slotIds: string[]): Row[] {
  const orderedRows = slotIds.flatMap((slotId) => rows.filter((row) => row.slotId === slotId));
  rows.forEach((row, index) => {
    if (row.slotId === null)
      orderedRows.splice(row.isTodayOnly ? orderedRows.length : index, 0, row);
  });
  return orderedRows;
}
