import { addFinishedSession, BENCH_PRESS, buildSets, configureSlot } from '@test/builders';
import moment from 'moment';
import type { AppContext } from '@/application/AppContext';
import { changeSettings } from '@/application/changeSettings';
import { saveExerciseNote } from '@/application/exercises/saveExerciseNote';
import { getCatalogExerciseId } from '@/data/catalog/catalog';
import type { Scenarios } from './Scenario';

/** The bench press is ready for more, and the overhead press has stalled. */
const LIFTS = [
  { slug: BENCH_PRESS, weightKg: 102.5, reps: [12, 12, 12] },
  { slug: 'overhead-press', weightKg: 60, reps: [8, 7, 6] },
  { slug: 'incline-dumbbell-press', weightKg: 30, reps: [12, 12, 12] },
];

function loadSuggestions(context: AppContext): void {
  const sets = Object.fromEntries(
    LIFTS.map(({ slug, weightKg, reps }) => [slug, buildSets(weightKg, reps)]),
  );
  for (const weekCount of [3, 2, 1]) {
    addFinishedSession(context, {
      startedAt: moment().subtract(weekCount, 'weeks').toDate(),
      sets,
    });
  }
  for (const { slug, weightKg } of LIFTS) configureSlot(context, { weightKg }, slug);
  saveExerciseNote(context, getCatalogExerciseId('overhead-press'), 'Rack pins at 14, narrow grip');
  changeSettings(context, { hasRequestedAlertPermissions: true, isSetupDismissed: true });
}

export const GUIDANCE_SCENARIOS: Scenarios = { suggestions: loadSuggestions };
