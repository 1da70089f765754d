import { buildStrongCsv, CSV_BY_LAYOUT } from '@test/fixtures/csvFixtures';
import { importCsv } from '@test/importCsv';
import { generateStrongRows } from './generateStrongRows';
import type { Scenarios } from './Scenario';

export const CSV_SCENARIOS: Scenarios = {
  async imports(context) {
    await importCsv(context, buildStrongCsv(generateStrongRows(120, '2026-12-20')), {
      name: 'strong.csv',
    });
    await importCsv(context, CSV_BY_LAYOUT['fitnotes, unit column'], {
      name: 'FitNotes_Export_2026_12_26_09_41_07 (copy from my old phone).csv',
    });
  },
};
