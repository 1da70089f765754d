import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressControl, renderApp } from '@test/renderApp';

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
