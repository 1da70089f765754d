import {
  findLatestExerciseId,
  readDayPoints,
  readExercisePoints,
  readPerformedExerciseIds,
} from '@/data/chartQueries';
import type { Database } from '@/data/database';
import { readRecentSessions } from '@/data/dayStatistics';
import { readExercise } from '@/data/exercises';
import type { ChartPoint, DayPoint, ExercisePoint } from '@/domain/chartPoints';
import { getRangeStartDate, type ChartRange } from '@/domain/chartRange';
import type { Day, Exercise, LocalDate } from '@/domain/model';

export const CHART_TABS = ['exercise', 'day', 'muscles'] as const;

const DEFAULT_RANGES = ['3M', '6M', 'all'] as const;

/** The lifter's choices. Each one that is unset defaults to a value that has data. */
export type ChartSelection = {
  tab: (typeof CHART_TABS)[number];
  range?: ChartRange;
  exerciseId?: string;
  day?: Day;
};

export type RangeData<Point = ChartPoint> = {
  range: ChartRange;
  points: Point[];
  /** Whether any range has a point. */
  hasHistory: boolean;
};

export type ExerciseChart = RangeData<ExercisePoint> & {
  tab: 'exercise';
  /** Undefined until a session is finished. */
  exercise: Exercise | undefined;
  performedExerciseIds: string[];
};

export type DayChart = RangeData<DayPoint> & { tab: 'day'; day: Day };

/** Reads `selectedRange` or, when it is unset, the first of `DEFAULT_RANGES` that has a point. */
function readRangeData<Point>(
  selectedRange: ChartRange | undefined,
  readPoints: (range: ChartRange) => Point[],
): RangeData<Point> {
  for (const range of selectedRange ? [selectedRange] : DEFAULT_RANGES) {
    const points = readPoints(range);
    if (points.length > 0) return { range, points, hasHistory: true };
  }
  const range = selectedRange ?? DEFAULT_RANGES[0];
  return { range, points: [], hasHistory: readPoints('all').length > 0 };
}

function readExerciseChart(
  database: Database,
  selection: ChartSelection,
  today: LocalDate,
): ExerciseChart {
  const performedExerciseIds = readPerformedExerciseIds(database);
  const exerciseId =
    performedExerciseIds.find((id) => id === selection.exerciseId) ??
    findLatestExerciseId(database);
  return {
    tab: 'exercise',
    exercise: exerciseId ? readExercise(database, exerciseId) : undefined,
    performedExerciseIds,
    ...readRangeData(selection.range, (range) =>
      exerciseId ? readExercisePoints(database, exerciseId, getRangeStartDate(range, today)) : [],
    ),
  };
}

function readDayChart(database: Database, selection: ChartSelection, today: LocalDate): DayChart {
  const day = selection.day ?? readRecentSessions(database).at(-1)?.day ?? 'push';
  return {
    tab: 'day',
    day,
    ...readRangeData(selection.range, (range) =>
      readDayPoints(database, day, getRangeStartDate(range, today)),
    ),
  };
}

/** Returns the line chart of `selection.tab`, or null for the tab that has none. */
export function readChart(
  database: Database,
  selection: ChartSelection,
  today: LocalDate,
): ExerciseChart | DayChart | null {
  if (selection.tab === 'exercise') return readExerciseChart(database, selection, today);
  return selection.tab === 'day' ? readDayChart(database, selection, today) : null;
}
