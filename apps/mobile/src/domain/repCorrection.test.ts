import { getRepCorrectionOptions } from './repCorrection';

it.each([
  ['stays around the target after a correction', 9, 6, [6, 7, 8, 9, 10, 11, 12]],
  ['starts at 0 for a low target', 1, 1, [0, 1, 2, 3, 4, 5, 6]],
  ['moves to reps that are far from the target', 8, 20, [17, 18, 19, 20, 21, 22, 23]],
])('%s', (_, targetReps, reps, expectedOptions) => {
  expect(getRepCorrectionOptions({ targetReps, reps })).toEqual(expectedOptions);
});
