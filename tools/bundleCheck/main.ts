// Checks the output of `expo export` against the release limits.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { sumBy } from '@/domain/collections';

const EXPORT_DIRECTORY = path.resolve(__dirname, '../../apps/mobile/dist');
const BYTES_PER_MB = 1_000_000;
const MAX_BUNDLE_MB = 9;
const MAX_ASSETS_MB = 36;
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|tools|apps\/mobile\/test|node_modules\/sql\.js)\/|\.test\.tsx?$/;
const ENTRY_SOURCE = '/apps/mobile/index.ts';

type PlatformFiles = { bundle: string; assets: { path: string }[] };

function readJson(relativePath: string): unknown {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, relativePath), 'utf8'));
}

function getSizeMb(relativePath: string): number {
  return statSync(path.join(EXPORT_DIRECTORY, relativePath)).size / BYTES_PER_MB;
}

function findViolations(platform: string, { bundle, assets }: PlatformFiles): string[] {
  const bundleMb = getSizeMb(bundle);
  const assetsMb = sumBy([...new Set(assets.map((asset) => asset.path))], getSizeMb);
  const { sources } = readJson(`${bundle}.map`) as { sources: string[] };
  console.log(
    `${platform}: bundle ${bundleMb.toFixed(2)} MB, assets ${assetsMb.toFixed(2)} MB, ${sources.length} modules`,
  );

  const violations = sources
    .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map((source) => `contains ${source}`);
  if (!sources.includes(ENTRY_SOURCE)) violations.push(`has a source map without ${ENTRY_SOURCE}`);
  if (bundleMb > MAX_BUNDLE_MB) violations.push(`exceeds ${MAX_BUNDLE_MB} MB`);
  if (assetsMb > MAX_ASSETS_MB) violations.push(`has more than ${MAX_ASSETS_MB} MB of assets`);
  return violations;
}

const { fileMetadata } = readJson('metadata.json') as {
  fileMetadata: Record<string, PlatformFiles>;
};
for (const [platform, files] of Object.entries(fileMetadata)) {
  for (const violation of findViolations(platform, files)) {
    console.error(`The ${platform} bundle ${violation}`);
    process.exitCode = 1;
  }
}
