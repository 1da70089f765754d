import { MUSCLES } from './model';
import { countSetsPerMuscle, type ExerciseSetCount } from './muscleSets';

function countTrainedMuscles(...exercises: ExerciseSetCount[]) {
  return countSetsPerMuscle(exercises).filter(({ setCount }) => setCount > 0);
}

it('counts a set once for a primary muscle and half for a secondary muscle', () => {
  expect(
    countTrainedMuscles({ muscles: ['chest'], secondaryMuscles: ['triceps'], workingSetCount: 3 }),
  ).toEqual([
    { muscle: 'chest', setCount: 3 },
    { muscle: 'triceps', setCount: 1.5 },
  ]);
});

it('orders the muscles by their sum over all exercises', () => {
  expect(
    countTrainedMuscles(
      { muscles: ['chest'], secondaryMuscles: ['triceps'], workingSetCount: 3 },
      { muscles: ['triceps'], secondaryMuscles: [], workingSetCount: 4 },
    ),
  ).toEqual([
    { muscle: 'triceps', setCount: 5.5 },
    { muscle: 'chest', setCount: 3 },
  ]);
});

it('counts a muscle that is both primary and secondary as primary', () => {
  expect(
    countTrainedMuscles({ muscles: ['abs'], secondaryMuscles: ['abs'], workingSetCount: 2 }),
  ).toEqual([{ muscle: 'abs', setCount: 2 }]);
});

it('returns 0 for every muscle without exercises', () => {
  expect(countSetsPerMuscle([])).toEqual(MUSCLES.map((muscle) => ({ muscle, setCount: 0 })));
});
