import type { Page } from 'playwright-core';

type Role = Parameters<Page['getByRole']>[0];

const LONG_PRESS_DURATION_MS = 700;

/** Returns the first visible control with `role` whose accessible name equals or matches `name`. */
export function getControl(page: Page, role: Role, name: string | RegExp) {
  return page.getByRole(role, { name, exact: true }).first();
}

export async function pressControl(
  page: Page,
  role: Role,
  name: string | RegExp,
  durationMs = 0,
): Promise<void> {
  const control = getControl(page, role, name);
  // This waits for animations to end. A click on a moving control would retry by scrolling to it.
  await control.scrollIntoViewIfNeeded();
  await control.click({ delay: durationMs });
}

/** Presses each of the buttons `names` in order. */
export async function pressButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await pressControl(page, 'button', name);
}

export function longPressButton(page: Page, name: string | RegExp): Promise<void> {
  return pressControl(page, 'button', name, LONG_PRESS_DURATION_MS);
}

export function fillField(page: Page, name: string, text: string): Promise<void> {
  return getControl(page, 'textbox', name).fill(text);
}

/** Moves the page's clock forward and fires the timers that become due. */
export function advanceClock(page: Page, durationSec: number): Promise<void> {
  return page.clock.fastForward(durationSec * 1000);
}

/** Presses the button `name` and answers the file chooser that it opens with `file`. */
export async function chooseFile(
  page: Page,
  name: string | RegExp,
  file: { name: string; mimeType: string; buffer: Buffer },
): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressControl(page, 'button', name),
  ]);
  await fileChooser.setFiles(file);
}
