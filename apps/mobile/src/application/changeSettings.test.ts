import { configureSlot, getSlot } from '@test/builders';
import { createTestContext } from '@test/createTestContext';
import { convertToKg, getDisplayWeight } from '@/domain/weight';
import { changeSettings } from './changeSettings';
import { createAppContext } from './createAppContext';

it('keeps 115 lb through ten unit switches', async () => {
  const context = await createTestContext();
  changeSettings(context, { unit: 'lb' });
  configureSlot(context, { weightKg: convertToKg(115, 'lb') });

  for (let index = 0; index < 10; index++)
    changeSettings(context, { unit: index % 2 === 0 ? 'kg' : 'lb' });

  expect(getDisplayWeight(getSlot(context).weightKg, 'lb')).toBe(115);
});

it('keeps a custom default increment when the unit changes', async () => {
  const context = await createTestContext();
  changeSettings(context, { defaultIncrementKg: 1.25 });

  changeSettings(context, { unit: 'lb' });

  expect(context.store.getState().settings.defaultIncrementKg).toBe(1.25);
});

it('restores every setting after a restart', async () => {
  const context = await createTestContext();
  const changes = {
    unit: 'lb',
    schedule: 'six',
    restHypertrophySec: 15,
    restPowerSec: 600,
    vibrate: false,
    light: false,
    defaultIncrementKg: 1,
    colorScheme: 'dark',
  };
  changeSettings(context, changes);

  const { store } = await createAppContext(context.services);

  expect(store.getState().settings).toMatchObject(changes);
});
