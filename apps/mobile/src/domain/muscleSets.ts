import { sumBy } from './collections';
import { MUSCLES, type Exercise, type Muscle } from './model';

const SECONDARY_MUSCLE_FACTOR = 0.5;

export type ExerciseSetCount = Pick<Exercise, 'muscles' | 'secondaryMuscles'> & {
  workingSetCount: number;
};

export type MuscleSetCount = { muscle: Muscle; setCount: number };

function getMuscleFactor({ muscles, secondaryMuscles }: ExerciseSetCount, muscle: Muscle): number {
  if (muscles.includes(muscle)) return 1;
  return secondaryMuscles.includes(muscle) ? SECONDARY_MUSCLE_FACTOR : 0;
}

/** Returns the working sets of every muscle in descending order. A secondary muscle counts half. */
export function countSetsPerMuscle(exercises: ExerciseSetCount[]): MuscleSetCount[] {
  return MUSCLES.map((muscle) => ({
    muscle,
    setCount: sumBy(
      exercises,
      (exercise) => exercise.workingSetCount * getMuscleFactor(exercise, muscle),
    ),
  })).sort((first, second) => second.setCount - first.setCount);
}
