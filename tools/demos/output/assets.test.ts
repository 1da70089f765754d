import { existsSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { CATALOG } from '@/data/catalog/catalog';
import { sumBy } from '@/domain/collections';
import { ASSET_INDEX_PATH, getAssetPaths } from './paths';

const MAX_TOTAL_BYTE_COUNT = 34_000_000;
const ASSET_PATHS = CATALOG.flatMap(({ slug }) => Object.values(getAssetPaths(slug)));

it('has the loop and the three stills of every catalog entry', () => {
  expect(ASSET_PATHS.filter((assetPath) => !existsSync(assetPath))).toEqual([]);
});

it('imports every file in demoAssets.ts', () => {
  const source = readFileSync(ASSET_INDEX_PATH, 'utf8');

  expect(
    ASSET_PATHS.filter((assetPath) => !source.includes(`/${path.basename(assetPath)}'`)),
  ).toEqual([]);
});

it('stays within 34 MB in all', () => {
  expect(sumBy(ASSET_PATHS, (assetPath) => statSync(assetPath).size)).toBeLessThanOrEqual(
    MAX_TOTAL_BYTE_COUNT,
  );
});
