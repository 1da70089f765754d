import { DEFAULT_PRESCRIPTION } from '@/domain/defaults';
import type { Day, ProgramSlot } from '@/domain/model';
import { getCatalogExerciseId } from './catalog';

const DEFAULT_PROGRAM: Record<Day, { slug: string; alternativeSlugs: string[] }[]> = {
  push: [
    {
      slug: 'barbell-bench-press',
      alternativeSlugs: ['dumbbell-bench-press', 'machine-chest-press'],
    },
    {
      slug: 'overhead-press',
      alternativeSlugs: ['seated-dumbbell-press', 'machine-shoulder-press'],
    },
    {
      slug: 'incline-dumbbell-press',
      alternativeSlugs: ['incline-barbell-press', 'incline-smith-press'],
    },
    { slug: 'dumbbell-lateral-raise', alternativeSlugs: ['cable-lateral-raise', 'upright-row'] },
    { slug: 'triceps-rope-pushdown', alternativeSlugs: ['triceps-bar-pushdown', 'bench-dip'] },
    {
      slug: 'overhead-cable-extension',
      alternativeSlugs: ['overhead-dumbbell-extension', 'skull-crusher'],
    },
  ],
  pull: [
    { slug: 'barbell-row', alternativeSlugs: ['one-arm-dumbbell-row', 't-bar-row'] },
    { slug: 'lat-pulldown', alternativeSlugs: ['pull-up', 'assisted-pull-up'] },
    { slug: 'seated-cable-row', alternativeSlugs: ['machine-row', 'chest-supported-row'] },
    { slug: 'face-pull', alternativeSlugs: ['reverse-pec-deck', 'rear-delt-fly'] },
    { slug: 'dumbbell-curl', alternativeSlugs: ['barbell-curl', 'cable-curl'] },
    { slug: 'hammer-curl', alternativeSlugs: ['rope-hammer-curl', 'reverse-curl'] },
  ],
  legs: [
    { slug: 'back-squat', alternativeSlugs: ['front-squat', 'smith-squat'] },
    { slug: 'romanian-deadlift', alternativeSlugs: ['dumbbell-romanian-deadlift', 'hip-thrust'] },
    { slug: 'leg-press', alternativeSlugs: ['hack-squat', 'bulgarian-split-squat'] },
    { slug: 'lying-leg-curl', alternativeSlugs: ['seated-leg-curl', 'nordic-curl'] },
    { slug: 'leg-extension', alternativeSlugs: ['goblet-squat', 'reverse-lunge'] },
    {
      slug: 'standing-calf-raise',
      alternativeSlugs: ['seated-calf-raise', 'leg-press-calf-raise'],
    },
  ],
};

export function createDefaultSlots(day: Day, createId: () => string): ProgramSlot[] {
  return DEFAULT_PROGRAM[day].map(({ slug, alternativeSlugs }, position) => ({
    ...DEFAULT_PRESCRIPTION,
    id: createId(),
    day,
    position,
    exerciseId: getCatalogExerciseId(slug),
    alternativeIds: alternativeSlugs.map(getCatalogExerciseId),
    weightKg: 0,
    deloadDismissedAt: null,
  }));
}
