import { createDefaultSlots } from '@/data/catalog/defaultProgram';
import type { Database } from '@/data/database';
import { readKnownWeight } from '@/data/knownWeights';
import {
  insertProgramSlot,
  readProgramSlot,
  readProgramSlots,
  reindexProgramSlots,
} from '@/data/programSlots';
import { DEFAULT_PRESCRIPTION } from '@/domain/defaults';
import type { Day, ProgramSlot } from '@/domain/model';
import type { AppContext } from '../AppContext';
import { dropSlot } from './dropSlot';
import { editProgram } from './editProgram';
import { readAvailableExerciseIds } from './readAvailableExerciseIds';

function repositionSlot(database: Database, slot: ProgramSlot, position: number): void {
  const slots: ProgramSlot[] = readProgramSlots(database, slot.day).filter(
    ({ id }) => id !== slot.id,
  );
  slots.splice(position, 0, slot);
  reindexProgramSlots(database, slots);
}

/** Appends `exerciseId` to `day` with its known weight. The database rejects a second occurrence. */
export function addSlot(context: AppContext, day: Day, exerciseId: string): void {
  const { database, services } = context;
  editProgram(context, () =>
    insertProgramSlot(database, {
      ...DEFAULT_PRESCRIPTION,
      ...readKnownWeight(database, exerciseId),
      id: services.createId(),
      day,
      position: readProgramSlots(database, day).length,
      exerciseId,
      alternativeIds: [],
      deloadDismissedAt: null,
    }),
  );
}

export function removeSlot(context: AppContext, slotId: string): void {
  const { database } = context;
  editProgram(context, () => dropSlot(database, readProgramSlot(database, slotId)));
}

/** Undoes `removeSlot`, unless the exercise has since been deleted or has rejoined the day. */
export function restoreSlot(context: AppContext, slot: ProgramSlot): void {
  const { database } = context;
  editProgram(context, () => {
    const availableIds = readAvailableExerciseIds(database);
    const isInDay = readProgramSlots(database, slot.day).some(
      ({ exerciseId }) => exerciseId === slot.exerciseId,
    );
    if (isInDay || !availableIds.has(slot.exerciseId)) return;
    insertProgramSlot(database, {
      ...slot,
      alternativeIds: slot.alternativeIds.filter((id) => availableIds.has(id)),
    });
    repositionSlot(database, slot, slot.position);
  });
}

/** Moves the slot to the zero-based `position` of its day. */
export function moveSlot(context: AppContext, slotId: string, position: number): void {
  const { database } = context;
  editProgram(context, () => repositionSlot(database, readProgramSlot(database, slotId), position));
}

/** Replaces the slots of `day` with the default ones. Each exercise keeps its known weight. */
export function resetDay(context: AppContext, day: Day): void {
  const { database, services } = context;
  editProgram(context, () => {
    for (const slot of readProgramSlots(database, day)) dropSlot(database, slot);
    for (const slot of createDefaultSlots(day, services.createId))
      insertProgramSlot(database, { ...slot, ...readKnownWeight(database, slot.exerciseId) });
  });
}
