import path from 'node:path';

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../../..');

const ASSET_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'apps/mobile/assets/demos');
export const ASSET_INDEX_PATH = path.join(
  REPOSITORY_DIRECTORY,
  'apps/mobile/src/components/exercise/demoAssets.ts',
);
export const PREVIEW_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'screenshots');

export function getAssetPaths(slug: string) {
  const getPath = (suffix: string) => path.join(ASSET_DIRECTORY, `${slug}${suffix}.webp`);
  return {
    loop: getPath(''),
    still: getPath('-still'),
    start: getPath('-start'),
    finish: getPath('-finish'),
  };
}
