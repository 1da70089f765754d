import { parseNumberInput } from './numberInput';

const WEIGHT_RULE = { min: 0, max: 1000, isInteger: false };

it.each([
  ['65,5', 65.5],
  [' 65.25 ', 65.25],
  ['65.', 65],
  [',5', 0.5],
  ['1000', 1000],
  ['٦٥٫٥', 65.5],
  ['۶۵', 65],
])('reads "%s" as %d', (text, expectedValue) => {
  expect(parseNumberInput(text, WEIGHT_RULE)).toBe(expectedValue);
});

it.each(['', 'abc', '-1', '1e2', '1,000', '6.5.5', '1000.01'])('refuses "%s"', (text) => {
  expect(parseNumberInput(text, WEIGHT_RULE)).toBeNull();
});

it('refuses decimals for an integer rule', () => {
  expect(parseNumberInput('8.5', { ...WEIGHT_RULE, isInteger: true })).toBeNull();
});
