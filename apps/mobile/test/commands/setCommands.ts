import fc from 'fast-check';
import { logWarmupSet } from '@/application/session/logWarmupSet';
import {
  addPendingSet,
  correctSetEntry,
  logSetEntry,
  removePendingSet,
  unlogSetEntry,
} from '@/application/session/setOperations';
import {
  changeWeight,
  correctZeroWeightSets,
  stepWeight,
} from '@/application/session/weightOperations';
import { buildSetChips } from '@/domain/setChips';
import { buildWarmupSets, mergeWarmupSets } from '@/domain/warmup';
import {
  createRecordArbitrary,
  repsArbitrary,
  setValuesArbitrary,
  weightKgArbitrary,
} from './arbitraries';
import { correctModelSet, deleteModelSet, editModelSets } from './model';
import { listActiveExercises, listActiveSessions, listSetTargets } from './targets';

function buildWarmupChips({ weightKg, warmupSets }) {
  return mergeWarmupSets(buildWarmupSets(weightKg, { incrementKg: 2.5 }), warmupSets);
}

function listPendingChips(context, buildChips) {
  return listActiveExercises(context)
    .flatMap((row) => buildChips(row).map((chip) => ({ row, chip })))
    .filter(({ chip }) => !chip.entry);
}

const listLoggedSets = (context) => listActiveSessions(context).flatMap(listSetTargets);
const hasZeroWeight = (set) => set.weightKg === 0;
const countSetsBefore = (entries, setIndex) =>
  entries.filter((entry) => entry.setIndex < setIndex).length;

export const SET_COMMANDS = {
  logSetEntry: {
    frequency: 16,
    // A tap passes no values, and logs those that the chip shows.
    input: fc.option(setValuesArbitrary, { nil: undefined, freq: 2 }),
    listTargets: (context) => listPendingChips(context, buildSetChips),
    run: (context, { target: { row, chip }, input }) =>
      logSetEntry(context, row.id, chip.setIndex, input),
    updateModel({ model }, { target: { row, chip }, input }) {
      const { reps, weightKg } = input ?? chip;
      const index = countSetsBefore(row.workingSets, chip.setIndex);
      editModelSets(model, row, (sets) => sets.splice(index, 0, { reps, weightKg }));
    },
  },
  logWarmupSet: {
    frequency: 4,
    listTargets: (context) => listPendingChips(context, buildWarmupChips),
    run: (context, { target: { row, chip } }) => logWarmupSet(context, row.id, chip),
    updateModel({ model }, { target: { row, chip } }) {
      const { reps, weightKg } = chip;
      const index = countSetsBefore(row.warmupSets, chip.setIndex);
      editModelSets(model, { ...row, isWarmup: true }, (sets) =>
        sets.splice(index, 0, { reps, weightKg }),
      );
    },
  },
  correctSetEntry: {
    frequency: 2,
    input: fc.oneof(setValuesArbitrary, createRecordArbitrary({ reps: repsArbitrary })),
    listTargets: (context) => listLoggedSets(context).filter(({ entry }) => !entry.isWarmup),
    run: (context, { target, input }) => correctSetEntry(context, target.entry, input),
    updateModel: correctModelSet,
  },
  unlogSetEntry: {
    frequency: 2,
    listTargets: listLoggedSets,
    run: (context, { target }) => unlogSetEntry(context, target.entry),
    updateModel: deleteModelSet,
  },
  addPendingSet: {
    listTargets: listActiveExercises,
    run: (context, { target }) => addPendingSet(context, target.id),
  },
  removePendingSet: {
    frequency: 3,
    listTargets: (context) => listActiveExercises(context).filter((row) => row.addedSetCount > 0),
    run: (context, { target }) => removePendingSet(context, target.id),
  },
  changeWeight: {
    frequency: 2,
    input: weightKgArbitrary,
    listTargets: listActiveExercises,
    run: (context, { target, input }) => changeWeight(context, target.id, input),
  },
  stepWeight: {
    frequency: 2,
    input: fc.constantFrom(1, -1),
    listTargets: listActiveExercises,
    run: (context, { target, input }) => stepWeight(context, target.id, input),
  },
  correctZeroWeightSets: {
    frequency: 3,
    listTargets: (context) =>
      listActiveExercises(context).filter(
        (row) => row.weightKg > 0 && row.workingSets.some(hasZeroWeight),
      ),
    run: (context, { target }) => correctZeroWeightSets(context, target.id),
    updateModel: ({ model }, { target }) =>
      editModelSets(model, target, (sets) => {
        for (const set of sets.filter(hasZeroWeight)) set.weightKg = target.weightKg;
      }),
  },
};
