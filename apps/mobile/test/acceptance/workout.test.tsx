import { screen } from '@testing-library/react-native';
import { addFinishedSession, BENCH_PRESS, buildSets, configureSlot } from '@test/builders';
import { fillField, getButton, pressButton, pressControl, renderApp } from '@test/renderApp';

it('acceptance 1: a fresh install shows three days with the seeded exercises', async () => {
  await renderApp();

  expect(getButton(/^Start Pull, 6 exercises/)).toBeOnTheScreen();
  expect(getButton(/^Start Legs, 6 exercises/)).toBeOnTheScreen();
  await pressButton(/^Start Push/);
  expect(screen.getByText('Bench Press')).toBeOnTheScreen();
  expect(screen.getByText(/0 of 18 sets/)).toBeOnTheScreen();
});

it('acceptance 2: tapping the first set chip marks it done and starts the 90 s timer', async () => {
  await renderApp();
  await pressButton(/^Start Push/);

  await pressButton(/^Set 1/);

  expect(getButton(/^Set 1, done, 8 reps/)).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent('1:30');
});

it('acceptance 4: + weight raises 60 kg to 62.5 kg', async () => {
  await renderApp((context) => configureSlot(context, { weightKg: 60 }));
  await pressButton(/^Start Push/);

  await pressButton(/^Increase weight of Bench Press/);

  expect(getButton(/^Edit weight/)).toHaveTextContent('62.5 kg');
});

it('acceptance 4: switching the unit to lb shows the raised weight as 138 lb', async () => {
  await renderApp((context) => configureSlot(context, { weightKg: 60 }));
  await pressButton(/^Start Push/);
  await pressButton(/^Increase weight of Bench Press/);
  await pressButton('Minimize workout');
  await pressControl('tab', 'Settings');

  await pressControl('radio', 'lb');

  await pressButton(/^Open workout/);
  expect(getButton(/^Edit weight/)).toHaveTextContent('138 lb');
});

it('acceptance 6: a session shows the previous reps', async () => {
  await renderApp((context) =>
    addFinishedSession(context, { sets: { [BENCH_PRESS]: buildSets(60, [8, 8, 7]) } }),
  );

  await pressButton(/^Start Push/);

  expect(screen.getByText('prev: 8,8,7')).toBeOnTheScreen();
});

it('acceptance 10: Legs sessions of 40 and 60 min show an average of 50 min', async () => {
  await renderApp((context) => {
    addFinishedSession(context, { day: 'legs', durationSec: 40 * 60 });
    addFinishedSession(context, { day: 'legs', durationSec: 60 * 60 });
  });

  expect(getButton(/^Start Legs/)).toHaveTextContent(/avg 50 min/);
});

it('acceptance 7: after editing to 4 sets of 6–8, the next session shows 4 chips with that target', async () => {
  await renderApp();
  await pressControl('tab', 'Program');
  await pressButton(/^Bench Press/);
  await pressControl('tab', 'Sets & reps');

  await pressButton('Increase sets');
  await pressButton('Decrease min reps');
  await pressButton('Decrease min reps');
  await pressButton(/^Edit max reps/);
  fillField('Max reps', '8');
  await pressButton('Save');
  await pressButton('Back');
  await pressControl('tab', 'Home');
  await pressButton(/^Start Push/);

  expect(screen.getByText('4 × 6–8')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Set \d, target 6 reps/ })).toHaveLength(4);
});

it('acceptance 8: after a swap to an alternative, this session and the next list the new exercise', async () => {
  await renderApp();
  await pressButton(/^Start Push/);
  await pressButton(/^Bench Press/);

  await pressButton('Swap');
  await pressButton(/^Dumbbell Bench Press/);

  expect(screen.getByRole('heading', { name: 'Dumbbell Bench Press' })).toBeOnTheScreen();

  await pressButton('Finish');
  await pressButton('Discard workout');
  await pressButton(/^Start Push/);

  expect(screen.getByRole('heading', { name: 'Dumbbell Bench Press' })).toBeOnTheScreen();
  expect(screen.queryByText('Bench Press')).toBeNull();
});
