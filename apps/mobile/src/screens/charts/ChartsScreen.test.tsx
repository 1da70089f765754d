import { act, fireEvent, screen } from '@testing-library/react-native';
import { addFinishedSession, BENCH_PRESS, buildSets } from '@test/builders';
import { getButton, pressButton, pressControl, renderApp } from '@test/renderApp';
import moment from 'moment';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Circle, Text as SvgText } from 'react-native-svg';
import { changeSettings } from '@/application/changeSettings';
import type { Unit } from '@/domain/model';

type SessionOptions = Parameters<typeof addFinishedSession>[1];

/** Opens Charts on `sessions`, which are a week apart and end yesterday, on 21 January. */
async function openCharts(sessions: SessionOptions[], unit: Unit = 'kg') {
  await renderApp((context) => {
    changeSettings(context, { unit });
    sessions.forEach((session, index) => {
      const age = { days: 1, weeks: sessions.length - 1 - index };
      addFinishedSession(context, { startedAt: moment().subtract(age).toDate(), ...session });
    });
  });
  await pressControl('tab', 'Charts');
}

function buildSession(weightKg: number, reps: number[], slug = BENCH_PRESS) {
  return { sets: { [slug]: buildSets(weightKg, reps) } };
}

const getChart = () => screen.getByRole('adjustable');
const getReadout = () => getButton(/^Open workout/);

function scrubToStart() {
  act(() =>
    fireGestureHandler(getByGestureTestId('chart-pan'), [{ x: 200 }, { x: 200 }, { x: 0 }]),
  );
}

it('leads from an empty history to Home', async () => {
  await openCharts([]);
  expect(screen.getByText('No workouts in this period')).toBeOnTheScreen();

  await pressButton('Start a workout');

  expect(getButton(/^Start Push/)).toBeOnTheScreen();
});

it('leads from an empty range to all workouts', async () => {
  await openCharts([{ startedAt: new Date(2026, 10, 1) }]);
  await pressControl('radio', '1M');
  expect(screen.getByText('No workouts in this period')).toBeOnTheScreen();

  await pressButton('Show all workouts');

  expect(getChart()).toHaveAccessibleName(/^Chart of 1 workout on 1 Nov 2026/);
});

it.each([
  ['kg', /Top set100 kgEstimated 1RM126.5 kg/],
  ['lb', /Top set220.5 lbEstimated 1RM279.5 lb/],
] as const)(
  'takes the top set and the 1RM from different sets, in %s',
  async (unit, expectedText) => {
    const sets = [...buildSets(100, [3]), ...buildSets(95, [10])];

    await openCharts([{ sets: { [BENCH_PRESS]: sets } }], unit);

    expect(getReadout()).toHaveTextContent(expectedText);
  },
);

it('opens the session that a scrub selected', async () => {
  await openCharts([buildSession(60, [7]), buildSession(70, [9])]);

  scrubToStart();
  await pressButton(/^Open workout, 14 Jan 2027, Top set 60 kg/);

  expect(getButton('Set 1 of Bench Press, 60 kg, 7 reps')).toBeOnTheScreen();
});

it('follows an edit of the opened session', async () => {
  await openCharts([{ sets: { [BENCH_PRESS]: [...buildSets(600, [8]), ...buildSets(60, [8])] } }]);
  await pressButton(/^Open workout/);

  await pressButton(/^Set 1 of/);
  await pressButton('Remove set');
  await pressButton('Remove');
  await pressButton('Back');

  expect(getReadout()).toHaveAccessibleName(/Top set 60 kg/);
});

it('draws the cursor on the dot of the selected point', async () => {
  await openCharts([8, 12].map((reps) => buildSession(0, [reps], 'push-up')));

  const { cx, cy } = screen
    .UNSAFE_getAllByProps({ r: 3 })
    .findLast(({ type }) => type === Circle)!.props;
  expect(screen.getByTestId('chart-cursor-dot', { includeHiddenElements: true })).toHaveStyle({
    left: cx,
    top: cy,
  });
});

it('summarizes the chart for a screen reader', async () => {
  await openCharts([8, 14, 12].map((reps) => buildSession(0, [reps], 'push-up')));

  expect(getChart()).toHaveAccessibleName(
    'Chart of 3 workouts from 7 Jan 2027 to 21 Jan 2027. Best reps from 8 to 12, lowest 8, highest 14.',
  );
});

it('steps to the previous session with an accessibility action', async () => {
  await openCharts([buildSession(60, [6]), buildSession(70, [9])]);

  fireEvent(getChart(), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

  expect(getChart()).toHaveAccessibilityValue({
    text: '14 Jan 2027, Top set 60 kg, Estimated 1RM 72 kg',
  });
});

it.each([
  ['Exercise', '+12.5 kg'],
  ['Day', '+100 kg'],
])('measures the %s change from the first session with a weight', async (tab, expectedText) => {
  await openCharts([0, 60, 72.5].map((weightKg) => buildSession(weightKg, [8])));

  await pressControl('tab', tab);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByText('since 14 Jan')).toBeOnTheScreen();
});

it('charts the volume and duration of a day, with the average duration', async () => {
  await openCharts([{ durationSec: 2400 }, { durationSec: null }, { durationSec: 3600 }]);

  await pressControl('tab', 'Day');

  expect(getReadout()).toHaveAccessibleName(/Volume 1,440 kg, Duration 60 min$/);
  expect(getChart()).toHaveAccessibleName(/Average 50 min/);
});

it('relabels the value axis in the render that changes the day', async () => {
  await openCharts([
    { day: 'legs', ...buildSession(100, [8], 'back-squat') },
    buildSession(20, [5]),
  ]);
  await pressControl('tab', 'Day');

  fireEvent.press(screen.getByRole('radio', { name: 'Legs' }));

  expect(screen.UNSAFE_getAllByType(SvgText).map(({ props }) => props.children)).toContain('800');
});

it('shows the sets per muscle of the chosen week', async () => {
  await openCharts([buildSession(60, [8, 8, 8]), buildSession(60, [8])]);
  await pressControl('tab', 'Muscles');

  await pressButton('Previous week');

  expect(screen.getByText('Last week')).toBeOnTheScreen();
  expect(screen.getByRole('listitem', { name: 'Chest, 3 sets' })).toBeOnTheScreen();
  expect(screen.getByRole('listitem', { name: 'Triceps, 1.5 sets' })).toBeOnTheScreen();
});
