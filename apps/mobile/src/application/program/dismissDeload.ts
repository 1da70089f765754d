import { updateProgramSlot } from '@/data/programSlots';
import type { AppContext } from '../AppContext';
import { runTransaction } from '../runTransaction';

/** Excludes the sessions that have started so far from the deload suggestion of `slotId`. */
export function dismissDeload(context: AppContext, slotId: string): void {
  const deloadDismissedAt = context.services.getCurrentTime();
  runTransaction(context, () => updateProgramSlot(context.database, slotId, { deloadDismissedAt }));
}
