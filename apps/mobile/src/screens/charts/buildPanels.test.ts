import { buildExercisePanels } from './buildPanels';
import { listPanelSeries } from './chartPanel';

it.each([
  ['external', 60, ['Top set 60', 'Estimated 1RM 72']],
  ['external', 0, ['Top set 0', 'Best reps 10']],
  ['bodyweight', 10, ['Added weight 10', 'Best reps 10']],
  ['bodyweight', 0, ['Best reps 10']],
  ['assisted', 20, ['Assistance 20', 'Best reps 10']],
] as const)('charts load type %s at %d kg as %j', (loadType, weightKg, expectedSeries) => {
  const point = {
    sessionId: 'session',
    localDate: '2027-01-21',
    topSet: { weightKg, reps: 6 },
    bestOneRepMaxKg: 72,
    bestReps: 10,
  };

  const series = buildExercisePanels([point], loadType, 'kg').flatMap(listPanelSeries);

  expect(series.map(({ label, values }) => `${label} ${values.join()}`)).toEqual(expectedSeries);
});
