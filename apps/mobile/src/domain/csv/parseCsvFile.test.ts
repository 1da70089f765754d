import { buildStrongCsv, CSV_BY_LAYOUT } from '@test/fixtures/csvFixtures';
import { createIndices } from '../collections';
import { convertToKg } from '../weight';
import { collectSessions } from './collectSessions';
import { parseCsvFile } from './parseCsvFile';

const FITNOTES_HEADER = 'Date,Exercise,Category,Weight (kgs),Reps,Distance,Distance Unit,Time';

async function parseText(text: string) {
  const file = await parseCsvFile(text, () => Promise.resolve());
  const { sessions, skippedRowNumbers } = collectSessions(file, 'kg', file.dateOrder!);
  return { file, sessions, skippedRowNumbers, sets: sessions.flatMap(({ sets }) => sets) };
}

describe('layouts', () => {
  it.each(Object.entries(CSV_BY_LAYOUT))('parses %s', async (layout, text) => {
    const { file, sessions } = await parseText(text);

    expect(file.source).toBe(layout.split(',')[0]);
    expect(sessions).toMatchObject([
      { localDate: '2026-12-25', sets: [{ reps: 8, weightKg: 62.5, isWarmup: false }] },
    ]);
  });

  it.each<[string, (text: string) => string]>([
    ['a byte order mark and CRLF', (text) => `\ufeff${text.replaceAll('\n', '\r\n')}`],
    ['semicolons and decimal commas', (text) => text.replaceAll(',', ';').replaceAll('.', ',')],
    ['tabs', (text) => text.replaceAll(',', '\t')],
    ['an uppercase header', (text) => text.replace(/.*/, (line) => line.toUpperCase())],
    ['blank rows', (text) => text.replaceAll('\n', '\n\n,,,\n')],
    ['a title above the header', (text) => `My log, 2026\n\n${text}`],
    ['a unit in the weight cells', (text) => text.replaceAll('62.5', '62.5 kg')],
    ['dotted dates', (text) => text.replaceAll('2026-12-25', '25.12.2026')],
  ])('gives the same result with %s', async (_, resaveText) => {
    const text = buildStrongCsv([{ setOrder: 'W' }, {}]);
    const { sessions } = await parseText(text);

    const result = await parseText(resaveText(text));

    expect(result.sessions).toEqual(sessions);
    expect(result.skippedRowNumbers).toEqual({});
  });

  it('keeps multiline cells and row numbers across chunks', async () => {
    const rows = createIndices(5000).map(() => ({ note: 'first,\n"second"' }));

    const { sets, skippedRowNumbers } = await parseText(buildStrongCsv([...rows, { reps: 'x' }]));

    expect(sets).toHaveLength(5000);
    expect(skippedRowNumbers).toEqual({ invalidReps: [5002] });
  });

  it.each([
    ['as exported', `${FITNOTES_HEADER}\n2026-12-25,Row, Wide Grip,Back,40,9,,,`],
    ['before the category 5x5', `${FITNOTES_HEADER}\n2026-12-25,Row, Wide Grip,5x5,40,9,,,`],
    [
      'as padded by a spreadsheet',
      `${FITNOTES_HEADER.replaceAll(',', ';')};\n2026-12-25;Row; Wide Grip;Back;40;9;;;`,
    ],
  ])('joins a FitNotes exercise name with an unquoted comma, %s', async (_, text) => {
    const { sets } = await parseText(text);

    expect(sets).toMatchObject([{ exercise: { name: 'Row, Wide Grip' }, weightKg: 40, reps: 9 }]);
  });
});

describe('unusable files', () => {
  it.each([
    ['', { code: 'empty' }],
    ['PK\u0003\u0004\ufffd', { code: 'missingColumns' }],
    [buildStrongCsv([{ exercise: 'D\ufffdvelopp\ufffd' }]), { code: 'notUtf8' }],
    [buildStrongCsv([]), { code: 'noRows' }],
    [
      'Name,Amount\nRent,900',
      { code: 'missingColumns', columnNames: ['Date', 'Exercise', 'Weight', 'Reps'] },
    ],
    [
      buildStrongCsv([{}]).replace('Reps', 'Count'),
      { code: 'missingColumns', columnNames: ['Reps'] },
    ],
    [buildStrongCsv([{}, {}]).replace('Push', '"Push'), { code: 'unclosedQuote', rowNumber: 2 }],
  ])('rejects file %#', async (text, failure) => {
    await expect(parseText(text)).rejects.toMatchObject({ failure });
  });
});

describe('rows', () => {
  it.each([
    [{ date: '2026-02-30 10:00:00' }, 'invalidDate'],
    [{ exercise: '' }, 'missingExercise'],
    [{ reps: '3310' }, 'repsOutOfRange'],
    [{ reps: '8.5' }, 'invalidReps'],
    [{ reps: '0' }, 'noReps'],
    [{ weight: '1000.5' }, 'weightOutOfRange'],
    [{ weight: '-5' }, 'weightOutOfRange'],
    [{ weight: '#N/A' }, 'invalidWeight'],
  ])('skips %j as %s', async (row, reason) => {
    const { sets, skippedRowNumbers } = await parseText(buildStrongCsv([{}, row]));

    expect(sets).toHaveLength(1);
    expect(skippedRowNumbers).toEqual({ [reason]: [3] });
  });

  it('skips a row that an unquoted decimal comma shifts', async () => {
    const { skippedRowNumbers } = await parseText(buildStrongCsv([{}]).replace('62.5', '62,5'));

    expect(skippedRowNumbers).toEqual({ malformedRow: [2] });
  });

  it('separates workouts with one start and different titles', async () => {
    const { sessions } = await parseText(buildStrongCsv([{}, { title: 'Abs' }, {}]));

    expect(sessions.map(({ sets }) => sets.length)).toEqual([2, 1]);
  });

  it.each([
    [
      ['W', '1', 'D', 'F', ''],
      [true, false, false, false, false],
    ],
    [
      ['1', '2', 'É'],
      [false, false, false],
    ],
    [
      ['A', 'A', '1'],
      [true, true, false],
    ],
    [
      ['É', 'É', '1', 'É'],
      [true, true, false, false],
    ],
    [
      ['A', '1', '2', 'A', '1'],
      [true, false, false, true, false],
    ],
  ])('reads the set orders %j as warm-ups %j', async (setOrders, expected) => {
    const { sets } = await parseText(buildStrongCsv(setOrders.map((setOrder) => ({ setOrder }))));

    expect(sets.map((set) => set.isWarmup)).toEqual(expected);
  });

  it('reads a light leading set as a warm-up although its tag mostly marks failure', async () => {
    const { sets } = await parseText(
      buildStrongCsv([
        { setOrder: 'É', weight: '20' },
        { setOrder: '1' },
        { setOrder: 'É' },
        { setOrder: 'É' },
      ]),
    );

    expect(sets.map((set) => set.isWarmup)).toEqual([true, false, false, false]);
  });

  it('keeps the equipment of a truncated exercise name', async () => {
    const { sets } = await parseText(buildStrongCsv([{ exercise: `${'x'.repeat(90)} (Cable)` }]));

    expect(sets[0]!.exercise.name).toBe(`${'x'.repeat(71)}… (Cable)`);
  });
});

describe('units', () => {
  it('converts a row in pounds without rounding', async () => {
    const { sets } = await parseText(
      CSV_BY_LAYOUT['strong, unit column'].replace('62.5;kg', '115;lbs'),
    );

    expect(sets[0]!.weightKg).toBe(convertToKg(115, 'lb'));
  });

  it('takes the typed weight of a row in both units', async () => {
    const { sets } = await parseText(
      CSV_BY_LAYOUT['fitnotes, both units'].replace('62.5,137.79', '102.06,225'),
    );

    expect(sets[0]!.weightKg).toBe(convertToKg(225, 'lb'));
  });

  it('ignores the answered unit when the file states one', async () => {
    const { file, sessions } = await parseText(CSV_BY_LAYOUT['strong, legacy']);

    expect(file.heaviestUnitlessSet).toBeNull();
    expect(collectSessions(file, 'lb', 'dayFirst').sessions).toEqual(sessions);
  });
});

describe('durations', () => {
  it.each([
    ['234h 2m', 3 * 3600],
    ['', null],
    ['0s', null],
  ])('stores "%s" as %s', async (duration, durationSec) => {
    const { sessions } = await parseText(buildStrongCsv([{ duration }]));

    expect(sessions).toMatchObject([{ durationSec }]);
  });

  it('subtracts the start from the end of a Hevy workout', async () => {
    const { sessions } = await parseText(CSV_BY_LAYOUT['hevy, Spanish']);

    expect(sessions).toMatchObject([{ durationSec: 3900 }]);
  });
});

describe('notes', () => {
  it('joins the title and each distinct note, also from a row without reps', async () => {
    const title = 'Chest day';
    const { sessions } = await parseText(
      buildStrongCsv([
        { title, exercise: 'Running', reps: '0', workoutNote: 'Slept well\\nBusy gym' },
        { title, note: 'Paused' },
        { title, note: 'Paused' },
      ]),
    );

    expect(sessions[0]!.note).toBe(
      'Chest day\nSlept well\nBusy gym\nBench Press (Barbell): Paused',
    );
  });

  it('flags a note that exceeds the limit', async () => {
    const { sessions } = await parseText(buildStrongCsv([{ workoutNote: 'x'.repeat(2001) }]));

    expect(sessions).toMatchObject([{ isNoteTruncated: true, note: `${'x'.repeat(1999)}…` }]);
  });
});
