import { createExercise } from '@/domain/defaults';
import type { Database } from '../database';
import { readExercises, updateExercise } from '../exercises';
import { hasChanges } from '../hasChanges';
import { prepareInsert } from '../prepareInsert';
import { recalculateExerciseTotals } from '../recalculateTotals';
import { exercises } from '../schema';
import { getCatalogExerciseId } from './catalog';
import type { CatalogEntry } from './CatalogEntry';

const REMOTE_IMAGE_BASE_URL = 'https://cdn.jsdelivr.net/npm/@bryllim/workout-guide@1.0.0/assets/';

/** Inserts new `entries` and corrects changed ones, leaving the fields that the user owns. */
export function applyCatalog(database: Database, entries: CatalogEntry[], now: Date): void {
  const storedBySlug = new Map(
    readExercises(database).map((exercise) => [exercise.slug, exercise]),
  );
  const insertExerciseRow = prepareInsert(database, exercises);

  for (const { remoteImagePaths, ...entry } of entries) {
    const fields = {
      ...entry,
      imageUrls: remoteImagePaths.map((path) => REMOTE_IMAGE_BASE_URL + path),
    };
    const stored = storedBySlug.get(entry.slug);
    if (!stored) {
      insertExerciseRow(
        createExercise({
          ...fields,
          id: getCatalogExerciseId(entry.slug),
          isCustom: false,
          createdAt: now,
        }),
      );
    } else if (hasChanges(stored, fields)) {
      updateExercise(database, stored.id, fields);
      if (stored.loadType !== fields.loadType) recalculateExerciseTotals(database, stored.id);
    }
  }
}
