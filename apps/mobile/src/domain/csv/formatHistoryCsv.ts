import moment from 'moment';
import Papa from 'papaparse';
import { clamp } from '../limits';
import type { Exercise, Session, SetEntry } from '../model';
import { convertFromKg } from '../weight';
import { FORMULA_PATTERN } from './cellValues';
import { TRISPLIT_COLUMN_NAMES as NAMES } from './csvFormats';
import { getExerciseOrigin } from './describeExercise';

type ExportedSet = Pick<SetEntry, 'setIndex' | 'isWarmup' | 'reps' | 'weightKg'> & {
  exercise: Exercise;
};

type ExportedSession = Session & { sessionNumber: number; sets: ExportedSet[] };

type DecimalSeparator = '.' | ',';

type RowValues = {
  session: ExportedSession;
  set: ExportedSet;
  start: { text: string; utcOffsetMin: number };
  formatDecimal: (value: number) => string;
};

const NEWLINE = '\r\n';
const MINUTES_PER_HOUR = 60;

const COLUMNS: [name: string, getValue: (row: RowValues) => string | number | null][] = [
  [NAMES.start, ({ start }) => start.text],
  [NAMES.sessionNumber, ({ session }) => session.sessionNumber],
  [NAMES.title, ({ session }) => session.day],
  [NAMES.exercise, ({ set }) => set.exercise.name],
  ['Set', ({ set }) => set.setIndex + 1],
  [NAMES.setType, ({ set }) => (set.isWarmup ? 'warm-up' : 'working')],
  [NAMES.weightKg, ({ set, formatDecimal }) => formatDecimal(set.weightKg)],
  ['Weight (lb)', ({ set, formatDecimal }) => formatDecimal(convertFromKg(set.weightKg, 'lb'))],
  [NAMES.reps, ({ set }) => set.reps],
  [NAMES.duration, ({ session }) => session.durationSec],
  [NAMES.sessionNote, ({ session, set }) => (set === session.sets[0] ? session.note : '')],
  [NAMES.category, ({ set }) => set.exercise.category],
  [NAMES.equipment, ({ set }) => set.exercise.equipment],
  [NAMES.loadType, ({ set }) => set.exercise.loadType],
  [NAMES.muscles, ({ set }) => set.exercise.muscles.join(' ')],
  [NAMES.secondaryMuscles, ({ set }) => set.exercise.secondaryMuscles.join(' ')],
  [NAMES.origin, ({ set }) => getExerciseOrigin(set.exercise)],
  [NAMES.utcOffset, ({ start }) => start.utcOffsetMin],
];

/** Formats `startedAt` in the device's time zone, or in the nearest one where it is on `localDate`. */
function formatStart({ startedAt, localDate }: Session): RowValues['start'] {
  const deviceOffsetMin = moment(startedAt).utcOffset();
  const getWallClock = (offsetMin: number) => moment.utc(startedAt).add(offsetMin, 'minutes');
  const hour = Math.floor(getWallClock(deviceOffsetMin).diff(moment.utc(localDate), 'hours', true));
  const shiftMin = (clamp(hour, { min: 0, max: 23 }) - hour) * MINUTES_PER_HOUR;
  const utcOffsetMin = deviceOffsetMin + shiftMin;
  return { text: getWallClock(utcOffsetMin).format('YYYY-MM-DD HH:mm:ss'), utcOffsetMin };
}

/** Spreadsheets in regions with a decimal comma expect semicolons between cells. */
function formatRows(rows: unknown[][], decimalSeparator: DecimalSeparator): string {
  const delimiter = decimalSeparator === ',' ? ';' : ',';
  return (
    Papa.unparse(rows, { delimiter, newline: NEWLINE, escapeFormulae: FORMULA_PATTERN }) + NEWLINE
  );
}

/** Returns the header line. Without the byte order mark, Excel does not decode the file as UTF-8. */
export function formatCsvHeader(decimalSeparator: DecimalSeparator): string {
  return Papa.BYTE_ORDER_MARK + formatRows([COLUMNS.map(([name]) => name)], decimalSeparator);
}

/** Returns one line per set of `sessions`. */
export function formatCsvSessions(
  sessions: ExportedSession[],
  decimalSeparator: DecimalSeparator,
): string {
  const formatDecimal = (value: number) => String(value).replace('.', decimalSeparator);
  const rows = sessions.flatMap((session) => {
    const start = formatStart(session);
    return session.sets.map((set) => {
      const values = { session, set, start, formatDecimal };
      return COLUMNS.map(([, getValue]) => getValue(values));
    });
  });
  return formatRows(rows, decimalSeparator);
}
