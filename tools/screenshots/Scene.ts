import type { Page } from 'playwright-core';

/** One state of the app. */
export type Scene = {
  /** A scenario of dev/scenarios; `six-months` by default. */
  scenario?: string;
  /** A condition of dev/preview/conditions.ts. */
  condition?: string;
  /** Drives the app from its first screen to the state. */
  prepare?: (page: Page) => Promise<unknown>;
  /** Text that proves the state was reached. The capture fails when it is not visible. */
  expectedText: string | RegExp;
};

export type Scenes = Record<string, Scene>;
