import fc from 'fast-check';
import {
  calculateSlotWeightKg,
  convertFromKg,
  convertToKg,
  getDefaultIncrementForUnit,
  getDisplayWeight,
  isWeightIncrease,
} from './weight';

it('shows 62.5 kg as 138 lb', () => {
  expect(getDisplayWeight(62.5, 'lb')).toBe(138);
});

it('reads back every weight typed in lb with two decimals', () => {
  fc.assert(
    fc.property(fc.nat(220_462), (hundredths) => {
      expect(convertFromKg(convertToKg(hundredths / 100, 'lb'), 'lb')).toBe(hundredths / 100);
    }),
  );
});

it('keeps a custom default increment when the unit changes', () => {
  expect(getDefaultIncrementForUnit({ unit: 'kg', defaultIncrementKg: 1.25 }, 'lb')).toBe(1.25);
});

it('keeps the least assistance as the slot weight of an assisted exercise', () => {
  expect(calculateSlotWeightKg(30, [{ reps: 8, weightKg: 20 }], 'assisted')).toBe(20);
});

it.each([
  [60, 62.5, 'external', true],
  [0, 60, 'external', false],
  [0, 5, 'bodyweight', true],
  [30, 25, 'assisted', true],
  [30, 35, 'assisted', false],
])('%d to %d kg with load type %s is an increase: %s', (fromKg, toKg, loadType, expected) => {
  expect(isWeightIncrease(fromKg, toKg, loadType)).toBe(expected);
});
