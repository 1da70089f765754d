import fc from 'fast-check';
import { dumpStorage } from '../backupBuilders';
import { APP_COMMANDS } from '../commands/appCommands';
import { bindStep, createStepArbitrary } from '../commands/steps';
import { advanceTime, DEVICE_COMMANDS, withApp } from './device';
import {
  expectConsistentData,
  expectNotificationAtRestDeadline,
  expectValidBackup,
} from './expectInvariants';
import { buildInitialStates } from './initialStates';

const DEFAULT_SEQUENCE_COUNT = 50;
const SEQUENCE_COUNT = Number(process.env.STRESS_SEQUENCE_COUNT ?? DEFAULT_SEQUENCE_COUNT);
const SEED = Number(process.env.STRESS_SEED ?? fc.readConfigureGlobal().seed);
/** Runs longer sequences, and validates a backup after each step instead of each sequence. */
const IS_EXTENDED = process.env.STRESS_EXTENDED === '1';
const MAX_STEP_COUNT = IS_EXTENDED ? 120 : 20;
/** Includes the time to shrink a counterexample. */
const TIMEOUT_MS = 300_000 + SEQUENCE_COUNT * MAX_STEP_COUNT * 100;

const COMMANDS = { ...APP_COMMANDS, ...DEVICE_COMMANDS };

/** The ranges suit a short transaction, a program edit during a session, and a restore. */
const failingStatementIndexArbitrary = fc.oneof(
  { weight: 20, arbitrary: fc.constant(null) },
  { weight: 3, arbitrary: fc.nat(10) },
  { weight: 1, arbitrary: fc.nat(60) },
  { weight: 1, arbitrary: fc.nat(200) },
);

const stepsArbitrary = fc.array(
  fc
    .tuple(createStepArbitrary(COMMANDS), failingStatementIndexArbitrary)
    .map(([step, failingStatementIndex]) => ({ ...step, failingStatementIndex })),
  { minLength: 1, maxLength: MAX_STEP_COUNT, size: 'max' },
);

const stateNameArbitrary = fc.oneof(
  { weight: 1, arbitrary: fc.constantFrom('freshInstall', 'history') },
  { weight: 2, arbitrary: fc.constant('resting') },
);

function dumpState(context) {
  const { revision, settings, activeSession } = context.store.getState();
  return JSON.stringify([dumpStorage(context), revision, settings, activeSession], null, 1);
}

/** Fails the SQL statement at `statementIndex`. If `command` then rejects, nothing may change. */
async function runWithFailure(context, command, statementIndex) {
  const { connection } = context.services;
  const expectedState = dumpState(context);
  let statementCount = 0;
  connection.onExecute = () => {
    if (statementCount++ === statementIndex) throw new Error('database or disk is full');
  };
  const [outcome] = await Promise.allSettled([command.run()]);
  connection.onExecute = undefined;

  if (outcome.status === 'fulfilled') command.updateModel(outcome.value);
  else if (statementCount > statementIndex) expect(dumpState(context)).toBe(expectedState);
  else throw outcome.reason;
}

async function runSequence(context, steps) {
  for (const step of steps) {
    const command = bindStep(context, COMMANDS, step);
    if (!command) continue;
    if (step.failingStatementIndex === null) command.updateModel(await command.run());
    else await runWithFailure(context, command, step.failingStatementIndex);
    await advanceTime(context, step.delayMs);

    expectConsistentData(context);
    expectNotificationAtRestDeadline(context);
    if (IS_EXTENDED) await expectValidBackup(context);
  }
  await expectValidBackup(context);
}

it(
  'keeps the data consistent through any sequence of operations, restarts and failed writes',
  async () => {
    expect.hasAssertions();
    const initialStates = await buildInitialStates();
    const property = fc.asyncProperty(stateNameArbitrary, stepsArbitrary, (stateName, steps) =>
      withApp(initialStates[stateName], (context) => runSequence(context, steps)),
    );

    await fc.assert(property, { numRuns: SEQUENCE_COUNT, seed: SEED, unbiased: true });
  },
  TIMEOUT_MS,
);
