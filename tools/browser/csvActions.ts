import type { Page } from 'playwright-core';
import { chooseFile, pressButtons, pressControl } from './actions';

export async function openImportScreen(page: Page): Promise<void> {
  await pressControl(page, 'tab', 'Settings');
  await pressButtons(page, /^Import workouts/);
}

/** Opens the import screen from a tab and chooses a file with `text`. */
export async function chooseCsv(page: Page, text: string): Promise<void> {
  await openImportScreen(page);
  await chooseFile(page, 'Choose file', {
    name: 'strong.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(text),
  });
}
