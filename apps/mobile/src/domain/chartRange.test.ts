import { getRangeStartDate } from './chartRange';

it.each([
  ['1M', '2027-01-22', '2026-12-22'],
  ['3M', '2027-01-22', '2026-10-22'],
  ['6M', '2027-01-22', '2026-07-22'],
  ['3M', '2027-05-31', '2027-02-28'],
  ['all', '2027-01-22', null],
] as const)('starts the range %s of %s on %s', (range, today, expectedDate) => {
  expect(getRangeStartDate(range, today)).toBe(expectedDate);
});
