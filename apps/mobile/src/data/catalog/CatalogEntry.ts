import type { Equipment, Exercise } from '@/domain/model';

export type CatalogEntry = Pick<
  Exercise,
  'name' | 'category' | 'loadType' | 'muscles' | 'secondaryMuscles' | 'aliases' | 'instructionSteps'
> & {
  slug: string;
  equipment: Equipment;
  /** Paths of the start and finish drawings, relative to the remote image base URL. */
  remoteImagePaths: string[];
};
