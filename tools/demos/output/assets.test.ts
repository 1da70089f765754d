import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { CATALOG } from '@/data/catalog/catalog';
import { sumBy } from '@/domain/collections';

const APP_DIRECTORY = path.resolve(__dirname, '../../../apps/mobile');
const ASSET_DIRECTORY = path.join(APP_DIRECTORY, 'assets/demos');
const MAX_TOTAL_BYTE_COUNT = 34_000_000;

const EXPECTED_FILE_NAMES = CATALOG.flatMap(({ slug }) =>
  ['', '-still', '-start', '-finish'].map((suffix) => `${slug}${suffix}.webp`),
);

it('has the loop and the three stills of every catalog entry', () => {
  expect(
    EXPECTED_FILE_NAMES.filter((name) => !existsSync(path.join(ASSET_DIRECTORY, name))),
  ).toEqual([]);
});

it('bundles every file through demoAssets.ts', () => {
  const source = readFileSync(
    path.join(APP_DIRECTORY, 'src/components/exercise/demoAssets.ts'),
    'utf8',
  );

  expect(EXPECTED_FILE_NAMES.filter((name) => !source.includes(`/${name}'`))).toEqual([]);
});

it('stays within 34 MB in all', () => {
  const byteCount = sumBy(
    readdirSync(ASSET_DIRECTORY),
    (name) => statSync(path.join(ASSET_DIRECTORY, name)).size,
  );

  expect(byteCount).toBeLessThanOrEqual(MAX_TOTAL_BYTE_COUNT);
});
