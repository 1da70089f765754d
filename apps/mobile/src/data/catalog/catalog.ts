import { v5 } from 'uuid';
import type { CatalogEntry } from './CatalogEntry';
import { CORE_EXERCISES } from './coreExercises';
import { LEGS_EXERCISES } from './legsExercises';
import { PULL_EXERCISES } from './pullExercises';
import { PUSH_EXERCISES } from './pushExercises';

/** Changing this namespace or a slug changes exercise ids and orphans stored history. */
const CATALOG_UUID_NAMESPACE = '7c1f0b52-93d4-4e6a-b8a1-5d20c6f4e937';

export const CATALOG: CatalogEntry[] = [
  ...PUSH_EXERCISES,
  ...PULL_EXERCISES,
  ...LEGS_EXERCISES,
  ...CORE_EXERCISES,
];

/** Returns the exercise id of the catalog entry `slug`, which is equal on every install. */
export function getCatalogExerciseId(slug: string): string {
  return v5(slug, CATALOG_UUID_NAMESPACE);
}
