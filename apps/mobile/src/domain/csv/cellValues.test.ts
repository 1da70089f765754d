import { parseDurationSec, parseNumber, truncateText } from './cellValues';

it.each([
  ['62.5', ',', 62.5],
  ['62,5', ';', 62.5],
  ['6,804', ',', 6.804],
  ['1,250', ',', 1250],
  ['1,250', ';', 1.25],
  ['1.002,5', ';', 1002.5],
  ['1 002,5', ';', 1002.5],
  ['1.350E+02', ',', 135],
  ['６０', ',', 60],
  ['Infinity', ',', null],
  ['0x10', ',', null],
  ['about 60', ',', null],
  ['8 8', ',', null],
])('parses the number "%s" with delimiter "%s" as %s', (text, delimiter, expected) => {
  expect(parseNumber(text, delimiter)).toBe(expected);
});

it.each([
  ['55s', 55],
  ['47m', 2820],
  ['1h 5min', 3900],
  ['48h 40m', 175_200],
  ['1 Std. 5 Min.', 3900],
  ['1 ч 5 мин', 3900],
  ['4848', 4848],
  ['4,848', 4848],
  ['1:20:48', 4848],
  ['', null],
  ['3 laps', null],
])('parses the duration "%s" as %s', (text, expected) => {
  expect(parseDurationSec(text)).toBe(expected);
});

it('truncates text without splitting a surrogate pair', () => {
  expect(truncateText('ab💪cd', 4)).toBe('ab…');
});
