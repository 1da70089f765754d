// Usage: npm run screenshots -- [--scale N] [scene name prefix…]
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { withPreview, type Preview } from '../browser/withPreview';
import { SCENES } from './allScenes';
import { captureScene, OUTPUT_DIRECTORY } from './captureScene';

const CONCURRENT_PAGE_COUNT = Math.min(availableParallelism(), 4);

const { values, positionals: prefixes } = parseArgs({
  allowPositionals: true,
  options: { scale: { type: 'string', default: '1' } },
});

const scenes = Object.entries(SCENES).filter(
  ([name]) => prefixes.length === 0 || prefixes.some((prefix) => name.startsWith(prefix)),
);
if (scenes.length === 0)
  throw new Error(`No scene name starts with any of: ${prefixes.join(', ')}`);

async function captureScenes(preview: Preview): Promise<void> {
  // The workers share one iterator, so each scene is captured once.
  const queue = scenes.values();
  async function runWorker() {
    for (const [name, scene] of queue) {
      try {
        await captureScene(preview, name, scene, { scale: Number(values.scale) });
        console.log(`captured ${name}`);
      } catch (error) {
        console.error(`FAILED ${name}:`, error);
        process.exitCode = 1;
      }
    }
  }
  await Promise.all(Array.from({ length: CONCURRENT_PAGE_COUNT }, runWorker));
  console.log(`Output directory: ${OUTPUT_DIRECTORY}`);
}

void withPreview(captureScenes);
