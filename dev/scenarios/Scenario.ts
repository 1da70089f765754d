import type { AppContext } from '@/application/AppContext';

/** Stores sample data in a fresh install. */
export type Scenario = (context: AppContext) => void | Promise<void>;

export type Scenarios = Record<string, Scenario>;
