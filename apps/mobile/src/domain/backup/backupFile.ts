// The format is documented in docs/backup-format.md. The schemas must accept every row that the
// app can store: a stricter rule would make the data impossible to back up.
import { z } from 'zod';
import { BYTES_PER_MB } from '../byteUnits';
import * as limits from '../limits';
import * as model from '../model';
import {
  createIntegerSchema,
  createNumberSchema,
  createTextSchema,
  photoFileNameSchema,
  timestampSchema,
} from './fieldSchemas';

export const BACKUP_SCHEMA_VERSION = 1;
export const MAX_BACKUP_BYTE_COUNT = 100 * BYTES_PER_MB;
/** The number of rows that are processed between two progress reports. */
export const ROWS_PER_PAGE = 2000;

/** In dependency order: a row references only rows of earlier tables. */
export const BACKUP_TABLE_NAMES = [
  'settings',
  'photos',
  'sourceFiles',
  'exercises',
  'slots',
  'sessions',
  'sessionExercises',
  'sets',
] as const;

const idSchema = z.string();
const countSchema = z.int().nonnegative();
const noteSchema = createTextSchema(limits.NOTE_LENGTH_RANGE);
const weightKgSchema = createNumberSchema(limits.WEIGHT_KG_RANGE);
const incrementKgSchema = createNumberSchema(limits.INCREMENT_KG_RANGE);

const prescriptionSchema = z
  .object({
    repMin: createIntegerSchema(limits.PLANNED_REPS_RANGE),
    repMax: createIntegerSchema(limits.PLANNED_REPS_RANGE),
    incrementKg: incrementKgSchema.nullable(),
    restMode: z.enum(model.REST_MODES),
  })
  .refine(({ repMin, repMax }) => repMin <= repMax, {
    path: ['repMin'],
    error: 'Expected repMin to be at most repMax',
  });

export const BACKUP_ROW_SCHEMAS = {
  settings: z.object({
    unit: z.enum(model.UNITS),
    schedule: z.enum(model.SCHEDULES),
    restHypertrophySec: createIntegerSchema(limits.REST_SEC_RANGE),
    restPowerSec: createIntegerSchema(limits.REST_SEC_RANGE),
    vibrate: z.boolean(),
    light: z.boolean(),
    defaultIncrementKg: incrementKgSchema,
    colorScheme: z.enum(model.COLOR_SCHEMES),
    barWeightKg: z.number().nonnegative(),
    barWeightLb: z.number().nonnegative(),
    platesKg: z.array(z.number()),
    platesLb: z.array(z.number()),
    isSetupDismissed: z.boolean(),
    lastBackupAt: timestampSchema.nullable(),
    backupReminderDismissedAt: timestampSchema.nullable(),
  }),
  photos: z.object({ fileName: photoFileNameSchema, base64: z.base64() }),
  sourceFiles: z.object({
    id: idSchema,
    name: z.string(),
    source: z.enum(model.IMPORT_SOURCES),
    importedAt: timestampSchema,
  }),
  exercises: z.object({
    id: idSchema,
    slug: z.string().nullable(),
    name: createTextSchema(limits.NAME_LENGTH_RANGE),
    aliases: z.array(z.string()),
    instructionSteps: z.array(z.string()),
    imageUrls: z.array(z.string()),
    muscles: z.array(z.enum(model.MUSCLES)),
    secondaryMuscles: z.array(z.enum(model.MUSCLES)),
    equipment: z.enum(model.EQUIPMENT_TYPES).nullable(),
    category: z.enum(model.CATEGORIES),
    loadType: z.enum(model.LOAD_TYPES),
    note: noteSchema,
    photoFileName: photoFileNameSchema.nullable(),
    isCustom: z.boolean(),
    lastWeightKg: weightKgSchema.nullable(),
    lastIncrementKg: incrementKgSchema.nullable(),
    sourceFileId: idSchema.nullable(),
    createdAt: timestampSchema,
    deletedAt: timestampSchema.nullable(),
  }),
  slots: prescriptionSchema.safeExtend({
    id: idSchema,
    day: z.enum(model.DAYS),
    position: countSchema,
    exerciseId: idSchema,
    alternativeIds: z.array(idSchema),
    sets: createIntegerSchema(limits.PLANNED_SETS_RANGE),
    weightKg: weightKgSchema,
    deloadDismissedAt: timestampSchema.nullable(),
  }),
  sessions: z.object({
    id: idSchema,
    day: z.enum(model.DAYS),
    state: z.enum(model.SESSION_STATES),
    startedAt: timestampSchema,
    localDate: z.iso.date(),
    finishedAt: timestampSchema.nullable(),
    durationSec: createIntegerSchema(limits.DURATION_SEC_RANGE).nullable(),
    note: noteSchema,
    sourceFileId: idSchema.nullable(),
  }),
  sessionExercises: prescriptionSchema.safeExtend({
    id: idSchema,
    sessionId: idSchema,
    exerciseId: idSchema,
    slotId: idSchema.nullable(),
    isTodayOnly: z.boolean(),
    position: countSchema,
    sets: countSchema,
    addedSetCount: countSchema,
    startingWeightKg: weightKgSchema,
    weightKg: weightKgSchema,
  }),
  sets: z.object({
    id: idSchema,
    sessionId: idSchema,
    sessionExerciseId: idSchema,
    exerciseId: idSchema,
    setIndex: countSchema,
    isWarmup: z.boolean(),
    targetReps: createIntegerSchema(limits.LOGGED_REPS_RANGE),
    reps: createIntegerSchema(limits.LOGGED_REPS_RANGE),
    weightKg: weightKgSchema,
    completedAt: timestampSchema.nullable(),
  }),
} satisfies Record<BackupTableName, z.ZodObject>;

export type BackupTableName = (typeof BACKUP_TABLE_NAMES)[number];

export type BackupRows = { [Name in BackupTableName]: z.output<(typeof BACKUP_ROW_SCHEMAS)[Name]> };

export type BackupTables = { [Name in BackupTableName]: BackupRows[Name][] };

/** The validated content of a backup. `settings` has exactly one row. */
export type BackupFile = BackupTables & { schemaVersion: number; exportedAt: Date };
