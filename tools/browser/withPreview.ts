import type { Browser } from 'playwright-core';
import { launchChromium } from './launchChromium';
import { startPreviewServer } from './startPreviewServer';

export type Preview = { browser: Browser; url: string };

/** Runs `task` with Chromium and a preview server, and stops both afterwards. */
export async function withPreview(task: (preview: Preview) => Promise<void>): Promise<void> {
  const { url, stopServer } = await startPreviewServer();
  let browser: Browser | undefined;
  try {
    browser = await launchChromium();
    await task({ browser, url });
  } finally {
    stopServer();
    await browser?.close();
  }
}
