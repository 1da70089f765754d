import type { AppContext } from '@/application/AppContext';
import { runTransaction } from '@/application/runTransaction';
import { insertFinishedSessions, type FinishedSessionDraft } from '@/data/insertFinishedSessions';
import { readProgramSlots, updateProgramSlot } from '@/data/programSlots';
import { updateSettings } from '@/data/settings';
import { getLocalDate } from '@/domain/localDate';
import { DAYS, type Day } from '@/domain/model';
import { STANDARD_INCREMENT_KG } from '@/domain/weight';
import { getByName } from '../getByName';
import { createLiftSimulation } from './createLiftSimulation';
import { createRandom } from './createRandom';

const LIFTS: Record<string, { weightKg: number; incrementKg?: number }> = {
  'barbell-bench-press': { weightKg: 55 },
  'overhead-press': { weightKg: 32.5 },
  'incline-dumbbell-press': { weightKg: 18, incrementKg: 2 },
  'dumbbell-lateral-raise': { weightKg: 7, incrementKg: 1 },
  'triceps-rope-pushdown': { weightKg: 20 },
  'overhead-cable-extension': { weightKg: 15 },
  'barbell-row': { weightKg: 50 },
  'lat-pulldown': { weightKg: 45 },
  'seated-cable-row': { weightKg: 45 },
  'face-pull': { weightKg: 15 },
  'dumbbell-curl': { weightKg: 10, incrementKg: 1 },
  'hammer-curl': { weightKg: 12, incrementKg: 1 },
  'back-squat': { weightKg: 75 },
  'romanian-deadlift': { weightKg: 65 },
  'leg-press': { weightKg: 120, incrementKg: 5 },
  'lying-leg-curl': { weightKg: 30 },
  'leg-extension': { weightKg: 40 },
  'standing-calf-raise': { weightKg: 50 },
};

const MEAN_DURATION_MIN: Record<Day, number> = { push: 52, pull: 48, legs: 57 };

/** Stores a session of 18 sets at each of `startTimes`, in a rotation that ends with Legs. */
export function loadHistory(context: AppContext, startTimes: Date[]): void {
  const { database, services } = context;
  const getRandom = createRandom(2027);
  const lifts = DAYS.flatMap((day) => readProgramSlots(database, day)).map((slot) => {
    const { weightKg, incrementKg = null } = getByName(LIFTS, slot.exercise.slug ?? '', 'slug');
    return {
      slot,
      incrementKg,
      ...createLiftSimulation(weightKg, incrementKg ?? STANDARD_INCREMENT_KG.kg, getRandom),
    };
  });

  function* generateDrafts(): Generator<FinishedSessionDraft> {
    for (const [index, startedAt] of startTimes.entries()) {
      const day = DAYS.at((index - startTimes.length) % DAYS.length) ?? 'push';
      yield {
        day,
        startedAt,
        localDate: getLocalDate(startedAt),
        durationSec: Math.round((MEAN_DURATION_MIN[day] + (getRandom() - 0.5) * 14) * 60),
        note: '',
        sourceFileId: null,
        exercises: lifts
          .filter(({ slot }) => slot.day === day)
          .map(({ slot, performSets }) => ({ exerciseId: slot.exerciseId, sets: performSets() })),
      };
    }
  }

  runTransaction(context, () => {
    insertFinishedSessions(database, generateDrafts(), services.createId);
    for (const { slot, incrementKg, getWeightKg } of lifts)
      updateProgramSlot(database, slot.id, { incrementKg, weightKg: getWeightKg() });
    updateSettings(database, {
      schedule: 'six',
      isSetupDismissed: true,
      hasRequestedAlertPermissions: true,
      lastBackupAt: startTimes.at(-3) ?? null,
    });
  });
}
