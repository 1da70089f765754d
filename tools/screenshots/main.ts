// Usage: npm run screenshots -- [--scale N] [scene name prefix…]
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { errors } from 'playwright-core';
import { withPreview, type Preview } from '../browser/withPreview';
import { SCENES } from './allScenes';
import { captureScene, OUTPUT_DIRECTORY } from './captureScene';
import type { Scene } from './Scene';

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

/** Retries once after a timeout: a busy machine can miss a toast. A page error is not retried. */
async function captureWithRetry(preview: Preview, name: string, scene: Scene): Promise<void> {
  const options = { scale: Number(values.scale) };
  try {
    await captureScene(preview, name, scene, options);
  } catch (error) {
    if (!(error instanceof errors.TimeoutError)) throw error;
    console.log(`retrying ${name} after a timeout`);
    await captureScene(preview, name, scene, options);
  }
}

async function captureScenes(preview: Preview): Promise<void> {
  // The workers share one iterator, so each scene is captured once.
  const queue = scenes.values();
  async function runWorker() {
    for (const [name, scene] of queue) {
      try {
        await captureWithRetry(preview, name, scene);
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
