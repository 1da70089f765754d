import moment from 'moment';
import { createIndices } from '../collections';
import { detectDateOrder } from './detectDateOrder';
import { parseDates } from './parseDates';

function readDates(...cells: string[]) {
  const dates = parseDates(new Set(cells));
  const { dateOrder } = detectDateOrder(dates);
  return cells.map((cell) => {
    const date = dateOrder && dates.get(cell)![dateOrder];
    return date ? moment.utc(date.wallClockMs).format('YYYY-MM-DD HH:mm') : undefined;
  });
}

it.each([
  '2022-12-25 18:00:00',
  '2022-12-25T18:00:00',
  '2022/12/25 18:00',
  '25.12.2022 18:00',
  '25.12.22 18.00',
  '25. 12. 2022 18:00',
  '12/25/2022 6:00:00 PM',
  '25-Dec-22 18:00',
  'Dec 25, 2022, 6:00\u202fPM',
  'Sun, 25 December 2022 18:00',
  '25 dic 2022, 6:00 p. m.',
  '25 de dez. de 2022, 18:00',
  '25 DÉC. 2022 à 18:00',
  '25 déc. 2022, 18 h 00',
  '25 дек. 2022 г., 18:00',
  '25 12月 2022, 18:00',
  '2022年12月25日 18:00',
  '2022. 12. 25. 오후 6:00',
  '٢٥ ديسمبر ٢٠٢٢، ١٨:٠٠',
  '44920.75',
])('parses %s', (cell) => {
  expect(readDates(cell)).toEqual(['2022-12-25 18:00']);
});

it.each(moment.locales())('parses every month of locale %s', (locale) => {
  const dates = createIndices(12).map((monthIndex) => moment.utc([2023, monthIndex, 7, 9, 5]));
  const cells = dates.map((date) => date.clone().locale(locale).format('D MMM YYYY, HH:mm'));

  expect(readDates(...cells)).toEqual(dates.map((date) => date.format('YYYY-MM-DD HH:mm')));
});

it.each([
  ['sept', '09'],
  ['Mrz', '03'],
])('parses the abbreviation %s, which moment does not list', (abbreviation, month) => {
  expect(readDates(`7 ${abbreviation} 2023, 09:05`)).toEqual([`2023-${month}-07 09:05`]);
});

it('prefers Polish when the file does not tell it from Croatian', () => {
  expect(readDates('7 lip 2023, 09:05')).toEqual(['2023-07-07 09:05']);
});

it('parses 12 AM as midnight', () => {
  expect(readDates('Jul 28, 2026, 12:49 AM')).toEqual(['2026-07-28 00:49']);
});

it.each([
  '',
  'yesterday',
  '2023-02-29',
  '2022-12-25 25:00',
  '25 Xyz 2022',
  '25 Dec',
  '1899-12-30',
  '9999-12-31',
])('rejects "%s"', (cell) => {
  expect(readDates(cell)).toEqual([undefined]);
});

it('applies the order that one date proves to the whole file', () => {
  expect(readDates('1/2/2024', '1/31/2024')).toEqual(['2024-01-02 12:00', '2024-01-31 12:00']);
});

it('leaves the order undecided when no date proves it', () => {
  expect(detectDateOrder(parseDates(new Set(['01/02/2024', '03/02/2024'])))).toEqual({
    dateOrder: null,
    ambiguousDate: {
      text: '01/02/2024',
      options: [
        { dateOrder: 'dayFirst', localDate: '2024-02-01' },
        { dateOrder: 'monthFirst', localDate: '2024-01-02' },
      ],
    },
  });
});

it('offers year first when two-digit years could lead', () => {
  expect(detectDateOrder(parseDates(new Set(['23-06-05', '23-06-28'])))).toMatchObject({
    dateOrder: null,
    ambiguousDate: {
      options: [
        { dateOrder: 'dayFirst', localDate: '2005-06-23' },
        { dateOrder: 'yearFirst', localDate: '2023-06-05' },
      ],
    },
  });
});

it('rules out year first when it would lengthen the history', () => {
  expect(readDates('05/06/23', '28/06/23')).toEqual(['2023-06-05 12:00', '2023-06-28 12:00']);
});

it('preselects day first for ambiguous dotted dates', () => {
  expect(detectDateOrder(parseDates(new Set(['01.02.2024'])))).toMatchObject({
    dateOrder: 'dayFirst',
    ambiguousDate: { text: '01.02.2024' },
  });
});

it('keeps English as the global locale', () => {
  readDates('٢٥ ديسمبر ٢٠٢٢');

  expect(moment([2022, 11, 25]).format('D MMMM YYYY')).toBe('25 December 2022');
});
