import type { Database } from '@/data/database';
import { saveKnownWeight } from '@/data/knownWeights';
import { deleteProgramSlot, readProgramSlots, reindexProgramSlots } from '@/data/programSlots';
import type { ProgramSlot } from '@/domain/model';

/** Deletes `slot`, keeps its weight on its exercise and reindexes its day. Call it in `editProgram`. */
export function dropSlot(database: Database, slot: ProgramSlot): void {
  saveKnownWeight(database, slot);
  deleteProgramSlot(database, slot.id);
  reindexProgramSlots(database, readProgramSlots(database, slot.day));
}
