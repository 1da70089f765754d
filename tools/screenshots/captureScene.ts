import path from 'node:path';
import type { Page } from 'playwright-core';
import sharp from 'sharp';
import type { Preview } from '../browser/withPreview';
import { auditControls } from './auditControls';
import type { Scene } from './Scene';

export const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

const LARGE_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };
const COLOR_SCHEMES = ['light', 'dark'] as const;
const START_TIME = '2027-01-22T18:04:00Z';
const BUNDLE_TIMEOUT_MS = 300_000;
const ACTION_TIMEOUT_MS = 60_000;
const ANIMATION_DURATION_MS = 500;
const THEME_CHANGE_DURATION_MS = 150;
const CONTACT_SHEET_GAP = 12;

type CaptureOptions = { scale: number };

async function openScene(page: Page, previewUrl: string, scene: Scene): Promise<void> {
  const url = new URL(previewUrl);
  url.searchParams.set('scenario', scene.scenario ?? 'six-months');
  if (scene.condition) url.searchParams.set('condition', scene.condition);

  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await page.clock.install({ time: START_TIME });
  await page.goto(url.href, { timeout: BUNDLE_TIMEOUT_MS });
  await scene.prepare?.(page);
  await page.getByText(scene.expectedText).filter({ visible: true }).first().waitFor();
}

async function captureVariants(page: Page, name: string): Promise<Buffer[]> {
  const images: Buffer[] = [];
  for (const viewport of [LARGE_VIEWPORT, SMALL_VIEWPORT]) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(THEME_CHANGE_DURATION_MS);
      images.push(
        await page.screenshot({
          path: path.join(OUTPUT_DIRECTORY, `${colorScheme}-${viewport.width}`, `${name}.png`),
        }),
      );
    }
  }
  return images;
}

/**
 * Captures `scene` in both colour schemes at both sizes, and writes them side by side to
 * `<name>.png`. Rejects on a page error or a console error.
 */
export async function captureScene(
  { browser, url }: Preview,
  name: string,
  scene: Scene,
  { scale }: CaptureOptions,
): Promise<void> {
  const page = await browser.newPage({
    viewport: LARGE_VIEWPORT,
    deviceScaleFactor: scale,
    timezoneId: 'UTC',
  });
  const pageError = new Promise<never>((_, reject) => {
    page.on('pageerror', reject);
    page.on(
      'console',
      (message) => message.type() === 'error' && reject(new Error(message.text())),
    );
  });
  try {
    const images = await Promise.race([
      pageError,
      openScene(page, url, scene).then(() => captureVariants(page, name)),
    ]);
    const join = { across: images.length, shim: CONTACT_SHEET_GAP * scale, background: '#8d8980' };
    await sharp(images, { join }).toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
    await auditControls(page);
  } catch (error) {
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, 'failed', `${name}.png`) });
    throw error;
  } finally {
    await page.close();
  }
}
