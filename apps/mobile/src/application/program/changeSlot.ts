import { updateProgramSlot } from '@/data/programSlots';
import type { Prescription, ProgramSlot } from '@/domain/model';
import type { AppContext } from '../AppContext';
import { editProgram } from './editProgram';

/** Changes a slot's prescription or weight, and the pending sets that follow the slot. */
export function changeSlot(
  context: AppContext,
  slotId: string,
  changes: Partial<Prescription & Pick<ProgramSlot, 'weightKg'>>,
): void {
  editProgram(context, () => updateProgramSlot(context.database, slotId, changes));
}
