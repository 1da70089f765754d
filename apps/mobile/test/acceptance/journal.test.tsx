import { screen } from '@testing-library/react-native';
import { addFinishedSession, configureSlot } from '@test/builders';
import { getButton, pressButton, pressControl, renderApp } from '@test/renderApp';
import { setTimeZone } from '@test/setTimeZone';
import { moveClock } from '@test/testTime';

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
