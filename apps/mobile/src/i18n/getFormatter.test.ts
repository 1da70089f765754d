import { getFormatter } from './getFormatter';

const GERMANY = { languageTag: 'de-DE', regionCode: 'DE', firstWeekday: 1, uses24HourClock: true };
const UNITED_STATES = {
  languageTag: 'en-US',
  regionCode: 'US',
  firstWeekday: 0,
  uses24HourClock: false,
};

it('uses the decimal separator of the region', () => {
  expect(getFormatter(GERMANY, 'kg').formatWeight(62.5)).toBe('62,5 kg');
});

it('writes English dates in the order of the region', () => {
  expect(getFormatter(GERMANY, 'kg').formatDate('2027-01-22', 'withYear')).toMatch(
    /^22\.? Jan 2027$/,
  );
  expect(getFormatter(UNITED_STATES, 'kg').formatDate('2027-01-22', 'withYear')).toBe(
    'Jan 22, 2027',
  );
});

it.each([
  [0, 'bodyweight', 'Bodyweight'],
  [10, 'bodyweight', '+10 kg'],
  [30, 'assisted', '30 kg assist'],
])('formats %d kg of load type %s as "%s"', (weightKg, loadType, expectedText) => {
  expect(getFormatter(UNITED_STATES, 'kg').formatLoad(weightKg, loadType)).toBe(expectedText);
});

it('uses Latin digits in a locale that has others', () => {
  expect(getFormatter({ ...GERMANY, languageTag: 'ar-EG' }, 'kg').formatWeight(62.5)).toBe(
    '62.5 kg',
  );
});
