import { eq } from 'drizzle-orm';
import type { Day, Exercise, ProgramSlot } from '@/domain/model';
import { requireRow, type Database } from './database';
import { exercises, programSlots } from './schema';

export type ProgramSlotDetail = ProgramSlot & { exercise: Exercise };

/** Returns the slots of `day` with their exercises, ordered by position. */
export function readProgramSlots(database: Database, day: Day): ProgramSlotDetail[] {
  return database
    .select({ slot: programSlots, exercise: exercises })
    .from(programSlots)
    .innerJoin(exercises, eq(exercises.id, programSlots.exerciseId))
    .where(eq(programSlots.day, day))
    .orderBy(programSlots.position)
    .all()
    .map(({ slot, exercise }) => ({ ...slot, exercise }));
}

export function findProgramSlot(database: Database, slotId: string): ProgramSlot | undefined {
  return database.select().from(programSlots).where(eq(programSlots.id, slotId)).get();
}

export function readProgramSlot(database: Database, slotId: string): ProgramSlot {
  return requireRow(findProgramSlot(database, slotId), 'program_slots', slotId);
}

export function insertProgramSlot(database: Database, slot: ProgramSlot): void {
  database.insert(programSlots).values(slot).run();
}

export function updateProgramSlot(
  database: Database,
  slotId: string,
  changes: Partial<ProgramSlot>,
): void {
  database.update(programSlots).set(changes).where(eq(programSlots.id, slotId)).run();
}

export function deleteProgramSlot(database: Database, slotId: string): void {
  database.delete(programSlots).where(eq(programSlots.id, slotId)).run();
}

/** Sets the position of each of `orderedSlots` to its index. */
export function reindexProgramSlots(database: Database, orderedSlots: ProgramSlot[]): void {
  orderedSlots.forEach((slot, position) => {
    if (slot.position !== position) updateProgramSlot(database, slot.id, { position });
  });
}
