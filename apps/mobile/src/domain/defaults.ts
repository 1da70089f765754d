import type { Exercise, Prescription, Settings } from './model';
import { STANDARD_INCREMENT_KG } from './weight';

export const DEFAULT_PRESCRIPTION: Prescription = {
  sets: 3,
  repMin: 8,
  repMax: 12,
  incrementKg: null,
  restMode: 'hypertrophy',
};

export const DEFAULT_SETTINGS: Settings = {
  unit: 'kg',
  schedule: 'three',
  restHypertrophySec: 90,
  restPowerSec: 180,
  vibrate: true,
  light: true,
  defaultIncrementKg: STANDARD_INCREMENT_KG.kg,
  colorScheme: 'system',
  barWeightKg: 20,
  barWeightLb: 45,
  platesKg: [25, 20, 15, 10, 5, 2.5, 1.25],
  platesLb: [45, 35, 25, 10, 5, 2.5],
  isSetupDismissed: false,
  lastBackupAt: null,
  backupReminderDismissedAt: null,
  backupProvider: 'none',
  hasRequestedAlertPermissions: false,
};

/** Returns an exercise with `fields`. Its other fields are those of a new custom exercise. */
export function createExercise(
  fields: Pick<Exercise, 'id' | 'name' | 'createdAt'> & Partial<Exercise>,
): Exercise {
  return {
    slug: null,
    aliases: [],
    instructionSteps: [],
    imageUrls: [],
    muscles: [],
    secondaryMuscles: [],
    equipment: null,
    category: 'none',
    loadType: 'external',
    note: '',
    photoFileName: null,
    isCustom: true,
    lastWeightKg: null,
    lastIncrementKg: null,
    sourceFileId: null,
    deletedAt: null,
    ...fields,
  };
}
