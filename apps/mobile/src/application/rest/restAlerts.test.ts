import { configureSlot, getActiveExercise, getActiveSession, logNextSet } from '@test/builders';
import { REST_COMMANDS } from '@test/commands/restCommands';
import { SET_COMMANDS } from '@test/commands/setCommands';
import { createStepArbitrary, runSteps } from '@test/commands/steps';
import { createTestContext } from '@test/createTestContext';
import { moveClock } from '@test/testTime';
import fc from 'fast-check';
import { changeSettings } from '../changeSettings';
import {
  discardSession,
  finishSession,
  replaceSession,
  startSession,
} from '../session/sessionLifecycle';
import { unlogSetEntry } from '../session/setOperations';
import { stepWeight } from '../session/weightOperations';
import { dismissAlertBanner, findBannerPermission } from './alertBanner';
import {
  changeNotificationPermission,
  requestExactAlarms,
  watchAlertPermissions,
} from './alertPermissions';
import { adjustRest, skipRest } from './restOperations';
import { sendTestAlert } from './sendTestAlert';
import { syncRestNotification } from './syncRestNotification';
import { watchRestDeadline } from './watchRestDeadline';

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function startRest(permissions = {}) {
  const context = await createTestContext();
  const notifier = context.services.restNotifier;
  Object.assign(notifier.permissions, permissions);
  changeSettings(context, { hasRequestedAlertPermissions: true });
  configureSlot(context, { weightKg: 70 });
  watchAlertPermissions(context);
  syncRestNotification(context);
  startSession(context, 'push');
  logNextSet(context);
  await flushPromises();
  return { context, notifier };
}

describe('the notification', () => {
  it('names the next set with its current weight', async () => {
    const { context, notifier } = await startRest();

    stepWeight(context, getActiveExercise(context).id, 1);
    await flushPromises();

    expect(notifier.scheduledNotification.body).toBe('Bench Press, set 2 of 3, 72.5 kg');
  });

  it('stays scheduled, without signals, when both are switched off mid-rest', async () => {
    const { context, notifier } = await startRest();

    changeSettings(context, { vibrate: false, light: false });
    await flushPromises();

    expect(notifier.scheduledNotification).toMatchObject({ vibrate: false, light: false });
  });

  it.each([
    ['Skip', skipRest],
    ['Finish', (context) => finishSession(context, 'now')],
    ['Discard', discardSession],
    ['unlogging', (context) => unlogSetEntry(context, getActiveExercise(context).workingSets[0])],
  ])('is cancelled by %s', async (_, endRest) => {
    const { context, notifier } = await startRest();

    endRest(context);
    await flushPromises();

    expect(notifier.scheduledNotification).toBeNull();
  });

  it('is not scheduled without the permission', async () => {
    const { notifier } = await startRest({ notifications: 'blocked' });

    expect(notifier.scheduledNotification).toBeNull();
  });

  it('is scheduled when the permission is granted mid-rest', async () => {
    const { context, notifier } = await startRest({ notifications: 'requestable' });

    await changeNotificationPermission(context);
    await flushPromises();

    expect(notifier.scheduledNotification.dueAtMs).toBe(Date.now() + 90_000);
  });

  it('is scheduled again when exact alarms are granted mid-rest', async () => {
    const { context, notifier } = await startRest({ exactAlarms: 'denied' });
    const scheduleNotification = jest.spyOn(notifier, 'scheduleNotification');

    await requestExactAlarms(context);
    await flushPromises();

    expect(scheduleNotification).toHaveBeenCalledTimes(1);
  });

  it('matches the deadline after any sequence of actions with slow native calls', async () => {
    const { context, notifier } = await startRest();
    const { scheduleNotification } = notifier;
    notifier.scheduleNotification = async (notification) => {
      await new Promise((resolve) => setTimeout(resolve, 200));
      await scheduleNotification(notification);
    };
    const commands = { ...REST_COMMANDS, logSetEntry: SET_COMMANDS.logSetEntry };
    const maxDelayMs = 300;

    await fc.assert(
      fc.asyncProperty(fc.array(createStepArbitrary(commands, maxDelayMs)), async (steps) => {
        replaceSession(context, 'push', 'discard');
        await runSteps(context, commands, steps);
        await jest.runAllTimersAsync();

        expect(notifier.scheduledNotification?.dueAtMs).toBe(
          getActiveSession(context).restEndsAt?.getTime(),
        );
      }),
      { numRuns: 30 },
    );
  });
});

describe('after a scheduling error', () => {
  async function failToExtendRest() {
    const { context, notifier } = await startRest();
    jest
      .spyOn(notifier, 'scheduleNotification')
      .mockRejectedValueOnce(new Error('Failed to schedule'));
    adjustRest(context, 15);
    await flushPromises();
    return { context, notifier };
  }

  it('cancels the notification of the previous deadline', async () => {
    const { notifier } = await failToExtendRest();

    expect(notifier.scheduledNotification).toBeNull();
  });

  it('retries when the app leaves the foreground', async () => {
    const { context, notifier } = await failToExtendRest();

    context.services.appLifecycle.setIsInForeground(false);
    await flushPromises();

    expect(notifier.scheduledNotification.dueAtMs).toBe(Date.now() + 105_000);
  });
});

describe('the in-app alert', () => {
  it('plays on return when the rest ended in the background with notifications off', async () => {
    const { context } = await startRest({ notifications: 'blocked' });
    const playInAppAlert = jest.fn();
    watchRestDeadline(context, playInAppAlert);
    context.services.appLifecycle.setIsInForeground(false);
    moveClock(91);

    context.services.appLifecycle.setIsInForeground(true);
    await flushPromises();

    expect(playInAppAlert).toHaveBeenCalledTimes(1);
  });

  it('does not play for a rest that ended before the launch', async () => {
    const { context } = await startRest({ notifications: 'blocked' });
    const playInAppAlert = jest.fn();
    moveClock(91);

    watchRestDeadline(context, playInAppAlert);
    await flushPromises();

    expect(playInAppAlert).not.toHaveBeenCalled();
  });
});

describe('the test alert', () => {
  it('is scheduled in 5 s with the current signals', async () => {
    const { context, notifier } = await startRest();
    changeSettings(context, { light: false });

    await sendTestAlert(context);

    expect(notifier.testNotification).toMatchObject({
      dueAtMs: Date.now() + 5000,
      vibrate: true,
      light: false,
    });
  });

  it('vibrates in the app when notifications are off', async () => {
    const { context } = await startRest({ notifications: 'blocked' });

    expect(await sendTestAlert(context)).toBe('inAppOnly');
    expect(context.services.haptics.restAlertCount).toBe(1);
  });
});

it('opens the system settings to change a blocked notification permission', async () => {
  const { context, notifier } = await startRest({ notifications: 'blocked' });

  await changeNotificationPermission(context);

  expect(notifier).toMatchObject({ promptCount: 0, settingsOpenCount: 1 });
});

it('hides a dismissed banner until the next session', async () => {
  const { context } = await startRest({ notifications: 'blocked' });

  dismissAlertBanner(context, 'notifications');

  expect(findBannerPermission(context.store.getState())).toBeNull();
  replaceSession(context, 'pull', 'finish');
  expect(findBannerPermission(context.store.getState())).toBe('notifications');
});
