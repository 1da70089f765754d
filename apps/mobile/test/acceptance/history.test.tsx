import { screen } from '@testing-library/react-native';
import { addFinishedSession, buildSets, configureSlot, getSlot } from '@test/builders';
import { getButton, pressButton, pressControl, renderApp } from '@test/renderApp';
import { setTimeZone } from '@test/setTimeZone';
import { moveClock } from '@test/testTime';
import moment from 'moment';
import { swapExercise } from '@/application/program/swapExercise';
import { getCatalogExerciseId } from '@/data/catalog/catalog';

const getChart = () => screen.getByRole('adjustable');

afterEach(() => setTimeZone('Europe/Copenhagen'));

it('acceptance 1: the Journal of a fresh install is empty', async () => {
  await renderApp();

  await pressControl('tab', 'Journal');

  expect(screen.getByText('No workouts yet')).toBeOnTheScreen();
});

it('acceptance 5: a finished session marks today and shows its sets and duration', async () => {
  await renderApp((context) => configureSlot(context, { weightKg: 60 }));
  for (const name of [/^Start Push/, /^Set 1/, /^Set 2/, /^Set 3/]) await pressButton(name);
  moveClock(12 * 60);
  for (const name of ['Finish', 'Finish workout', 'Done']) await pressButton(name);

  await pressControl('tab', 'Journal');
  expect(getButton(/^Today, Friday,? 22 January: Push$/)).toBeSelected();
  await pressButton(/^Push, 12 min, 3 sets/);

  expect(
    screen.getAllByRole('button', { name: /^Set \d of Bench Press, 60 kg, 8 reps$/ }),
  ).toHaveLength(3);
  expect(screen.getByText('12 min')).toBeOnTheScreen();
});

it.each([
  ['Europe/Copenhagen', -60],
  ['America/Los_Angeles', 420],
])(
  'keeps sessions logged near midnight in Copenhagen on their dates in %s',
  async (timeZone, expectedOffsetMin) => {
    jest.setSystemTime(new Date('2024-10-30T12:00Z'));
    await renderApp((context) => {
      addFinishedSession(context, { day: 'push', startedAt: new Date('2024-10-05T00:30+02:00') });
      addFinishedSession(context, { day: 'pull', startedAt: new Date('2024-10-27T23:30+01:00') });
      setTimeZone(timeZone);
    });

    await pressControl('tab', 'Journal');

    expect(new Date().getTimezoneOffset()).toBe(expectedOffsetMin);
    expect(getButton(/^Saturday,? 5 October: Push$/)).toHaveTextContent('5');
    expect(getButton(/^Sunday,? 27 October: Pull$/)).toHaveTextContent('27');
  },
);

it('acceptance 8: the chart of a swapped exercise keeps its data', async () => {
  await renderApp((context) => {
    addFinishedSession(context, { startedAt: new Date(2027, 0, 14, 18) });
    swapExercise(context, getSlot(context).id, getCatalogExerciseId('dumbbell-bench-press'));
    addFinishedSession(context, { sets: { 'dumbbell-bench-press': buildSets(24, [10]) } });
  });
  await pressControl('tab', 'Charts');

  await pressButton('Change exercise, Dumbbell Bench Press');
  await pressButton(/^Bench Press/);

  expect(getButton('Change exercise, Bench Press')).toBeOnTheScreen();
  expect(getChart()).toHaveAccessibleName(/^Chart of 1 workout on 14 Jan 2027. Top set 60 kg/);
});

it('acceptance 9: sessions 2 and 5 months ago are one point in 3M and two in 6M', async () => {
  await renderApp((context) => {
    for (const months of [2, 5])
      addFinishedSession(context, { startedAt: moment().subtract({ months }).toDate() });
  });
  await pressControl('tab', 'Charts');

  await pressControl('radio', '3M');
  expect(getChart()).toHaveAccessibleName(/^Chart of 1 workout on 22 Nov 2026/);

  await pressControl('radio', '6M');
  expect(getChart()).toHaveAccessibleName(/^Chart of 2 workouts from 22 Aug 2026 to 22 Nov 2026/);
});

it.each([
  ['Europe/Copenhagen', -60],
  ['America/Los_Angeles', 480],
])(
  'plots sessions from Copenhagen on their own dates in %s',
  async (timeZone, expectedOffsetMin) => {
    await renderApp((context) => {
      for (const startTime of ['2024-10-05T00:30+02:00', '2024-10-27T23:30+01:00'])
        addFinishedSession(context, { startedAt: new Date(startTime) });
      setTimeZone(timeZone);
    });

    await pressControl('tab', 'Charts');

    expect(new Date().getTimezoneOffset()).toBe(expectedOffsetMin);
    expect(getChart()).toHaveAccessibleName(/^Chart of 2 workouts from 5 Oct 2024 to 27 Oct 2024/);
    expect(screen.getByText('5 Oct', { includeHiddenElements: true })).toBeOnTheScreen();
  },
);
