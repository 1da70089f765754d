import type { SourceFile } from '../model';

export type ImportSource = SourceFile['source'];

/** The meaning of a column. */
export type CsvField =
  | 'start'
  | 'end'
  | 'utcOffset'
  | 'duration'
  | 'sessionNumber'
  | 'title'
  | 'sessionNote'
  | 'exercise'
  | 'exerciseNote'
  | 'origin'
  | 'category'
  | 'equipment'
  | 'loadType'
  | 'muscles'
  | 'secondaryMuscles'
  | 'setType'
  | 'weight'
  | 'weightUnit'
  | 'weightKg'
  | 'weightLb'
  | 'reps';

/** Returns the trimmed cell of a row for `field`; empty when the file has no such column. */
export type CellGetter = (field: CsvField) => string;

export type CsvFormat = {
  source: ImportSource;
  /** The column names of each field. Letter case, accents and punctuation are not compared. */
  columnNames: Partial<Record<CsvField, string[]>>;
};

/** The columns of Trisplit's export that an import reads. */
export const TRISPLIT_COLUMN_NAMES = {
  start: 'Date',
  sessionNumber: 'Workout Number',
  title: 'Day',
  exercise: 'Exercise',
  setType: 'Set Type',
  weightKg: 'Weight (kg)',
  reps: 'Reps',
  duration: 'Duration (sec)',
  sessionNote: 'Workout Note',
  category: 'Category',
  equipment: 'Equipment',
  loadType: 'Load Type',
  muscles: 'Muscles',
  secondaryMuscles: 'Secondary Muscles',
  origin: 'Exercise Type',
  utcOffset: 'UTC Offset (min)',
} satisfies Partial<Record<CsvField, string>>;

/** A header belongs to the format that names most of its columns; on a tie, to the last one. */
export const CSV_FORMATS: CsvFormat[] = [
  {
    source: 'trisplit',
    columnNames: Object.fromEntries(
      Object.entries(TRISPLIT_COLUMN_NAMES).map(([field, name]) => [field, [name]]),
    ),
  },
  {
    source: 'hevy',
    columnNames: {
      start: ['start_time'],
      end: ['end_time'],
      title: ['title'],
      sessionNote: ['description'],
      exercise: ['exercise_title'],
      exerciseNote: ['exercise_notes'],
      setType: ['set_type'],
      weightKg: ['weight_kg'],
      weightLb: ['weight_lbs'],
      reps: ['reps'],
    },
  },
  {
    source: 'strong',
    columnNames: {
      start: ['Date', 'Datum'],
      duration: ['Duration', 'Duration (sec)', 'Workout Duration', 'Dauer', 'Durée'],
      title: ['Workout Name', 'Nom de l’entraînement'],
      sessionNote: ['Workout Notes', 'Workout-Notizen', 'Notes d’entraînement'],
      exercise: ['Exercise Name', 'Name der Übung', 'Nom de l’exercice'],
      exerciseNote: ['Notes', 'Notizen'],
      setType: ['Set Order', 'Reihenfolge festlegen', 'Ordre de la série'],
      weight: ['Weight', 'Gewicht', 'Poids'],
      weightUnit: ['Weight Unit'],
      weightKg: ['Weight (kg)', 'kg', 'Gewicht (kg)', 'Poids (kg)'],
      weightLb: ['Weight (lb)', 'Weight (lbs)', 'lb', 'lbs', 'Gewicht (lbs)', 'Poids (lbs)'],
      reps: ['Reps', 'Wiederh.'],
    },
  },
  {
    source: 'fitnotes',
    columnNames: {
      start: ['Date'],
      exercise: ['Exercise'],
      exerciseNote: ['Comment', 'Notes'],
      category: ['Category'],
      weight: ['Weight'],
      weightUnit: ['Weight Unit'],
      weightKg: ['Weight (kgs)', 'Weight (kg)'],
      weightLb: ['Weight (lbs)', 'Weight (lb)'],
      reps: ['Reps'],
    },
  },
];

const STRONG_LEADING_INDICES = {
  start: 0,
  title: 1,
  duration: 2,
  exercise: 3,
  setType: 4,
  weight: 5,
  reps: 6,
};
const STRONG_INDICES_WITH_NOTES = { ...STRONG_LEADING_INDICES, exerciseNote: 9, sessionNote: 10 };

export type ColumnIndices = Partial<Record<CsvField, number>>;

/** Strong translates its header but keeps the column order, so any other language is read by index. */
export const STRONG_INDICES_BY_COLUMN_COUNT: Record<number, ColumnIndices> = {
  9: STRONG_LEADING_INDICES,
  10: STRONG_LEADING_INDICES,
  11: STRONG_INDICES_WITH_NOTES,
  12: STRONG_INDICES_WITH_NOTES,
};
