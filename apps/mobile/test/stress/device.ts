// The phone around the app: its process, clock, foreground state and notification permissions.
import fc from 'fast-check';
import initSqlJs from 'sql.js';
import { createAppContext } from '@/application/createAppContext';
import { watchAlertPermissions } from '@/application/rest/alertPermissions';
import { syncRestNotification } from '@/application/rest/syncRestNotification';
import { watchRestDeadline } from '@/application/rest/watchRestDeadline';
import { watchCurrentDate } from '@/application/watchCurrentDate';
import { createFieldArbitrary } from '../commands/arbitraries';
import { createModel } from '../commands/model';
import { createFakeServices } from '../fakes/createFakeServices';
import { createSqlJsConnection } from '../fakes/createSqlJsConnection';
import { moveClock } from '../testTime';

const SECONDS_PER_HOUR = 3600;

/** Within a rest, within a workout, or across dates and daylight saving time changes. */
const clockJumpSecArbitrary = fc.oneof(
  ...[300, 4 * SECONDS_PER_HOUR, 400 * 24 * SECONDS_PER_HOUR].map((maxSec) =>
    fc.integer({ min: -maxSec, max: maxSec }),
  ),
);

export function getRestDeadlineMs({ store }) {
  return store.getState().activeSession?.restEndsAt?.getTime();
}

/** Starts the effects that run on every screen. Returns the stop function. */
function startEffects(context) {
  const stopFunctions = [
    watchCurrentDate(context),
    watchAlertPermissions(context),
    syncRestNotification(context),
    watchRestDeadline(context, () => context.elapsedDeadlinesMs.add(getRestDeadlineMs(context))),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}

/** Launches the app on a copy of `initialState`, and calls `runCommands` with its context. */
export async function withApp(initialState, runCommands) {
  const { databaseBytes, base64ByFileName, timeMs, sets, backupFiles } = initialState;
  jest.clearAllTimers();
  jest.setSystemTime(timeMs);
  const sqlJs = await initSqlJs();
  const database = new sqlJs.Database(databaseBytes.slice());
  const services = createFakeServices(createSqlJsConnection(database));
  for (const [fileName, base64] of base64ByFileName)
    await services.photoStore.writeBase64(fileName, base64);

  const context = {
    ...(await createAppContext(services)),
    model: { ...createModel(), sets, backupFiles: [...backupFiles] },
    /** The deadlines of the rests that have ended, even if the clock has since moved back. */
    elapsedDeadlinesMs: new Set(),
  };
  context.stopEffects = startEffects(context);
  try {
    await advanceTime(context, 0);
    await runCommands(context);
  } finally {
    // The garbage collector does not free a sql.js database.
    database.close();
  }
}

/** Replaces the store and effects of `context` with those of a new process, `deltaSec` later. */
async function restartApp(context, deltaSec) {
  // The export reopens the database file, which drops any uncommitted write.
  context.services.connection.exportBytes();
  const appContext = await createAppContext(context.services);
  context.stopEffects();
  jumpClock(context, deltaSec);
  Object.assign(context, appContext);
  context.stopEffects = startEffects(context);
}

function deliverDueNotification(context) {
  const { restNotifier } = context.services;
  if (restNotifier.scheduledNotification?.dueAtMs <= Date.now())
    restNotifier.scheduledNotification = null;
  const deadlineMs = getRestDeadlineMs(context);
  if (deadlineMs <= Date.now()) context.elapsedDeadlinesMs.add(deadlineMs);
}

function jumpClock(context, deltaSec) {
  moveClock(deltaSec);
  deliverDueNotification(context);
}

export async function advanceTime(context, delayMs) {
  await jest.advanceTimersByTimeAsync(delayMs);
  deliverDueNotification(context);
}

export const DEVICE_COMMANDS = {
  restartApp: {
    frequency: 4,
    input: fc.oneof(fc.constant(0), clockJumpSecArbitrary),
    run: (context, { input }) => restartApp(context, input),
  },
  jumpClock: {
    frequency: 5,
    input: clockJumpSecArbitrary,
    run: (context, { input }) => jumpClock(context, input),
  },
  toggleForeground: {
    frequency: 5,
    run: ({ services: { appLifecycle } }) =>
      appLifecycle.setIsInForeground(!appLifecycle.isInForeground()),
  },
  changeSystemPermission: {
    frequency: 2,
    input: createFieldArbitrary({
      notifications: fc.constantFrom('granted', 'requestable', 'blocked'),
      exactAlarms: fc.constantFrom('granted', 'denied'),
    }),
    run({ services: { appLifecycle, restNotifier } }, { input }) {
      appLifecycle.setIsInForeground(false);
      Object.assign(restNotifier.permissions, input);
      appLifecycle.setIsInForeground(true);
    },
  },
};
