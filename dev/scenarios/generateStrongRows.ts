import type { StrongRow } from '@test/fixtures/csvFixtures';
import moment from 'moment';
import { createIndices } from '@/domain/collections';

const ROUTINES: { title: string; weightsByExercise: Record<string, number> }[] = [
  {
    title: 'Push',
    weightsByExercise: {
      'Bench Press (Barbell)': 80,
      'Overhead Press (Barbell)': 47.5,
      'Chest Fly': 55,
      'Lateral Raise (Dumbbell)': 10,
      'Triceps Extension (Cable)': 30,
    },
  },
  {
    title: 'Back and biceps',
    weightsByExercise: {
      'Bent Over Row (Barbell)': 70,
      'Lat Pulldown (Cable)': 62.5,
      'Seated Wide-Grip Row (Cable)': 55,
      'Reverse Fly (Cable)': 10,
      'Bicep Curl (Dumbbell)': 15,
    },
  },
  {
    title: 'Leg day',
    weightsByExercise: {
      'Squat (Barbell)': 105,
      'Romanian Deadlift (Barbell)': 90,
      'Pendulum Squat': 60,
      'Lying Leg Curl (Machine)': 45,
      'Standing Calf Raise (Smith Machine)': 70,
    },
  },
  {
    title: 'Upper',
    weightsByExercise: {
      'Incline Bench Press (Dumbbell)': 27.5,
      'Seated Row (Cable)': 60,
      'Shoulder Press (Plate Loaded)': 50,
      'Hammer Curl (Dumbbell)': 17.5,
      'Cable Crunch': 40,
    },
  },
];
const SET_ORDERS = ['W', '1', '2', '3'];

export const ROWS_PER_SESSION = 20;

/** Returns the rows of `sessionCount` daily workouts with rising weights, the last on `lastDate`. */
export function generateStrongRows(sessionCount: number, lastDate: string): StrongRow[] {
  return createIndices(sessionCount).flatMap((index) => {
    const { title, weightsByExercise = {} } = ROUTINES[index % ROUTINES.length] ?? {};
    const start = moment.utc(`${lastDate} 07:05`).subtract(sessionCount - 1 - index, 'days');
    const session = {
      title,
      date: start.format('YYYY-MM-DD HH:mm:ss'),
      duration: `${45 + (index % 14)}m`,
    };
    const progress = 0.7 + (0.3 * (index + 1)) / sessionCount;
    return Object.entries(weightsByExercise).flatMap(([exercise, finalWeight]) =>
      SET_ORDERS.map((setOrder, setIndex) => {
        const weight = finalWeight * progress * (setOrder === 'W' ? 0.5 : 1);
        return {
          ...session,
          exercise,
          setOrder,
          weight: String(Math.round(weight / 2.5) * 2.5),
          reps: String(11 - setIndex),
        };
      }),
    );
  });
}
