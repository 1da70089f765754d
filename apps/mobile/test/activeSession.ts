import type { AppContext } from '@/application/AppContext';
import { startSession } from '@/application/session/sessionLifecycle';
import type { ProgramSlot } from '@/domain/model';
import { configureSlot, getActiveSession } from './builders';
import { createTestContext } from './createTestContext';

export const DUMBBELL_PRESS = 'dumbbell-bench-press';
export const MACHINE_PRESS = 'machine-chest-press';
export const OVERHEAD_PRESS = 'overhead-press';

/** Creates a context with an active Push session. Its bench press slot has 100 kg and `slotChanges`. */
export async function createPushSessionContext(slotChanges: Partial<ProgramSlot> = {}) {
  const context = await createTestContext();
  configureSlot(context, { weightKg: 100, ...slotChanges });
  startSession(context, 'push');
  return context;
}

export function listSessionSlugs(context: AppContext) {
  return getActiveSession(context).exercises.map(({ exercise }) => exercise.slug);
}
