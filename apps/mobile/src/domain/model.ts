export const DAYS = ['push', 'pull', 'legs'] as const;
export const CATEGORIES = [...DAYS, 'core', 'none'] as const;
export const UNITS = ['kg', 'lb'] as const;
export const SCHEDULES = ['three', 'five', 'six'] as const;
export const REST_MODES = ['hypertrophy', 'power'] as const;
export const SESSION_STATES = ['active', 'finished', 'discarded'] as const;
export const LOAD_TYPES = ['external', 'bodyweight', 'assisted'] as const;
export const COLOR_SCHEMES = ['system', 'light', 'dark'] as const;
export const BACKUP_PROVIDERS = ['none', 'drive'] as const;
export const IMPORT_SOURCES = ['strong', 'hevy', 'fitnotes', 'trisplit'] as const;
export const EQUIPMENT_TYPES = [
  'barbell',
  'dumbbell',
  'cable',
  'machine',
  'smithMachine',
  'bodyweight',
  'other',
] as const;
export const MUSCLES = [
  'chest',
  'frontDelts',
  'sideDelts',
  'rearDelts',
  'triceps',
  'biceps',
  'forearms',
  'lats',
  'upperBack',
  'traps',
  'lowerBack',
  'abs',
  'obliques',
  'glutes',
  'quads',
  'hamstrings',
  'adductors',
  'calves',
] as const;

export type Day = (typeof DAYS)[number];
export type Category = (typeof CATEGORIES)[number];
export type Unit = (typeof UNITS)[number];
export type Schedule = (typeof SCHEDULES)[number];
export type RestMode = (typeof REST_MODES)[number];
export type LoadType = (typeof LOAD_TYPES)[number];
export type Equipment = (typeof EQUIPMENT_TYPES)[number];
export type Muscle = (typeof MUSCLES)[number];

/** A calendar date without a time zone, formatted as `YYYY-MM-DD`. */
export type LocalDate = string;

export type Exercise = {
  id: string;
  /** Key of the catalog entry and of its bundled demo; null for a custom exercise. */
  slug: string | null;
  name: string;
  aliases: string[];
  instructionSteps: string[];
  imageUrls: string[];
  muscles: Muscle[];
  secondaryMuscles: Muscle[];
  equipment: Equipment | null;
  category: Category;
  loadType: LoadType;
  note: string;
  /** File name relative to the photo directory, whose absolute path changes on iOS updates. */
  photoFileName: string | null;
  isCustom: boolean;
  /** The `weightKg` that this exercise last had in a slot or session; null until one is saved. */
  lastWeightKg: number | null;
  /** The `incrementKg` that this exercise last had in a slot or session. */
  lastIncrementKg: number | null;
  sourceFileId: string | null;
  createdAt: Date;
  deletedAt: Date | null;
};

/** The prescription that a `SessionExercise` copies from its `ProgramSlot`. */
export type Prescription = {
  sets: number;
  repMin: number;
  repMax: number;
  /** Null while `Settings.defaultIncrementKg` applies. */
  incrementKg: number | null;
  restMode: RestMode;
};

export type ProgramSlot = Prescription & {
  id: string;
  day: Day;
  position: number;
  exerciseId: string;
  alternativeIds: string[];
  weightKg: number;
  deloadDismissedAt: Date | null;
};

export type SessionTotals = { workingSetCount: number; volumeKg: number };

export type Session = SessionTotals & {
  id: string;
  day: Day;
  state: (typeof SESSION_STATES)[number];
  startedAt: Date;
  /** The date of `startedAt` in the time zone where the session started. */
  localDate: LocalDate;
  finishedAt: Date | null;
  /** Null until the session is finished, and for an imported session without a duration. */
  durationSec: number | null;
  note: string;
  sourceFileId: string | null;
  restStartedAt: Date | null;
  restEndsAt: Date | null;
  restSetEntryId: string | null;
};

/** Aggregates of working sets. The nullable fields are null when no set has a rep. */
export type ExerciseTotals = SessionTotals & {
  totalReps: number;
  topSetWeightKg: number | null;
  topSetReps: number | null;
  /** Also null when the load type is not `external`. */
  bestOneRepMaxKg: number | null;
  bestReps: number | null;
};

/** The fields of a `SessionExercise` that are not derived from its session and sets. */
export type SessionExercisePlan = Prescription & {
  id: string;
  sessionId: string;
  exerciseId: string;
  /** The slot that this row follows or, with `isTodayOnly`, substitutes. Null after Finish. */
  slotId: string | null;
  isTodayOnly: boolean;
  position: number;
  /** Sets added to `sets` for this session only. */
  addedSetCount: number;
  startingWeightKg: number;
  /** The weight of the next set. After Finish, the weight that the slot had at that time. */
  weightKg: number;
};

export type SessionExercise = SessionExercisePlan &
  ExerciseTotals &
  Pick<Session, 'startedAt' | 'localDate'> & {
    /** True when the session is finished and this row has a working set. */
    isCounted: boolean;
  };

export type SetEntry = {
  id: string;
  sessionId: string;
  sessionExerciseId: string;
  exerciseId: string;
  /** Zero-based. Warm-up sets and working sets are indexed separately. */
  setIndex: number;
  isWarmup: boolean;
  targetReps: number;
  reps: number;
  weightKg: number;
  /** Null for a set that was imported or added to a finished session. */
  completedAt: Date | null;
};

export type SetValues = Pick<SetEntry, 'reps' | 'weightKg'>;

export type SourceFile = {
  id: string;
  name: string;
  source: (typeof IMPORT_SOURCES)[number];
  importedAt: Date;
};

export type Settings = {
  unit: Unit;
  schedule: Schedule;
  restHypertrophySec: number;
  restPowerSec: number;
  vibrate: boolean;
  light: boolean;
  defaultIncrementKg: number;
  colorScheme: (typeof COLOR_SCHEMES)[number];
  barWeightKg: number;
  barWeightLb: number;
  platesKg: number[];
  platesLb: number[];
  isSetupDismissed: boolean;
  lastBackupAt: Date | null;
  backupReminderDismissedAt: Date | null;
  backupProvider: (typeof BACKUP_PROVIDERS)[number];
  /** Whether this device has shown the notification permission prompts. */
  hasRequestedAlertPermissions: boolean;
};

/** A `SessionExercise` with its exercise and its logged sets, each ordered by `setIndex`. */
export type SessionExerciseDetail = SessionExercise & {
  exercise: Exercise;
  workingSets: SetEntry[];
  warmupSets: SetEntry[];
};

export type SessionDetail = Session & { exercises: SessionExerciseDetail[] };

export type RecordMetric = 'weight' | 'addedWeight' | 'assistance' | 'oneRepMax' | 'reps';

/** Derived from history on each read, never stored. `value` is a rep count or a weight in kg. */
export type PersonalRecord = { metric: RecordMetric; value: number };

/** A record with the set that holds it. */
export type SetRecord = PersonalRecord & { sessionExerciseId: string; setEntryId: string };

export type ActiveExercise = SessionExerciseDetail & {
  /** Working sets of the most recent finished session that contains the exercise. */
  previousSets: SetValues[];
  /** False when the last session that planned the exercise skipped it or any of its sets. */
  isLastPlanComplete: boolean;
  records: SetRecord[];
};

export type ActiveSession = Session & { exercises: ActiveExercise[] };
