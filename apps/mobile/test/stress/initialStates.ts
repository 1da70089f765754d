// The stored data that sequences start from. With data, most commands have a target at once.
import { APP_COMMANDS } from '../commands/appCommands';
import { runSteps } from '../commands/steps';
import { createTestContext } from '../createTestContext';

const CUSTOM_EXERCISE_FIELDS = {
  name: 'Log Press',
  category: 'push',
  muscles: [],
  equipment: null,
  loadType: 'external',
  photoFileName: null,
  newPhotoBase64: btoa('photo'),
};

const IMPORTED_WORKOUT = {
  localDate: '2026-12-25',
  sets: [
    { exerciseName: 'Bench Press (Barbell)', isWarmup: true, reps: 10, weightKg: 20 },
    { exerciseName: 'Bench Press (Barbell)', isWarmup: false, reps: 8, weightKg: 60 },
    { exerciseName: 'Keg Toss', isWarmup: false, reps: 5, weightKg: 15 },
  ],
};

/** The default target is the first: Push, its first slot or chip, or the oldest custom exercise. */
function createStep(commandName, input?, targetIndex = 0) {
  return { commandName, input, targetIndex, delayMs: 1000 };
}

// Indices among the pending chips of Push, whose exercises have three sets each.
const OVERHEAD_PRESS_CHIP_INDEX = 3;
const LOG_PRESS_CHIP_INDEX = 18;

const HISTORY_STEPS = [
  createStep('createCustomExercise', CUSTOM_EXERCISE_FIELDS),
  createStep('importWorkout', IMPORTED_WORKOUT),
  createStep('startSession'),
  createStep('addSlot', 'push'),
  createStep('addAlternative', 'push'),
  createStep('addAlternative', 'push'),
  createStep('logSetEntry', { reps: 8, weightKg: 40 }, OVERHEAD_PRESS_CHIP_INDEX),
  createStep('saveBackupFile'),
  createStep('finishSession', 'now'),
  createStep('toggleDriveSignIn'),
];

const STEPS_BY_STATE_NAME = {
  freshInstall: [],
  history: HISTORY_STEPS,
  resting: [
    ...HISTORY_STEPS,
    createStep('startSession'),
    createStep('logSetEntry', { reps: 5, weightKg: 50 }, LOG_PRESS_CHIP_INDEX),
    createStep('logSetEntry', { reps: 8, weightKg: 40 }, LOG_PRESS_CHIP_INDEX),
    createStep('logSetEntry'),
    createStep('logSetEntry', { reps: 8, weightKg: 62.5 }),
    createStep('addPendingSet'),
  ],
};

/** Returns the database file, photos and model of each initial state, by its name. */
export async function buildInitialStates() {
  const statesByName = {};
  for (const [name, steps] of Object.entries(STEPS_BY_STATE_NAME)) {
    const context = await createTestContext();
    const { sets, backupFiles } = await runSteps(context, APP_COMMANDS, steps);
    statesByName[name] = {
      databaseBytes: context.services.connection.exportBytes(),
      base64ByFileName: context.services.photoStore.base64ByFileName,
      timeMs: Date.now(),
      sets,
      backupFiles,
    };
  }
  return statesByName;
}
