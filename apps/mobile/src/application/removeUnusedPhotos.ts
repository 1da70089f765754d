import { readExercises } from '@/data/exercises';
import type { AppContext } from './AppContext';

/** Deletes the photo files that no exercise references. A failure is logged, never thrown. */
export async function removeUnusedPhotos({ database, services }: AppContext): Promise<void> {
  try {
    const storedFileNames = await services.photoStore.listFileNames();
    const usedFileNames = new Set(
      readExercises(database).map((exercise) => exercise.photoFileName),
    );
    for (const fileName of storedFileNames) {
      if (!usedFileNames.has(fileName)) await services.photoStore.removeFile(fileName);
    }
  } catch (error) {
    services.logError(error);
  }
}
