import { logNextSet } from '@test/builders';
import { createTestContext } from '@test/createTestContext';
import { notificationSystem, resetNotificationSystem } from '@test/mocks/expoNotifications';
import { dismissNotificationAsync, requestPermissionsAsync } from 'expo-notifications';
import fc from 'fast-check';
import { Platform } from 'react-native';
import { changeSettings } from '@/application/changeSettings';
import { adjustRest } from '@/application/rest/restOperations';
import { syncRestNotification } from '@/application/rest/syncRestNotification';
import { watchRestDeadline } from '@/application/rest/watchRestDeadline';
import { discardSession, startSession } from '@/application/session/sessionLifecycle';
import { createRestNotifier } from './createRestNotifier';

jest.mock('expo-notifications', () => require('@test/mocks/expoNotifications').expoNotifications);

const notifier = createRestNotifier();
const advanceTimeMs = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);
const setPlatform = (name) => jest.replaceProperty(Platform, 'OS', name);

function buildNotification(changes = {}) {
  return {
    title: 'Rest over',
    body: '',
    dueAtMs: Date.now() + 15_000,
    vibrate: true,
    light: true,
    ...changes,
  };
}

async function scheduleRequest(changes) {
  await notifier.scheduleNotification(buildNotification(changes));
  const [request] = notificationSystem.pendingRequests.values();
  return request;
}

beforeEach(() => resetNotificationSystem());
afterEach(() => jest.restoreAllMocks());

describe('on Android', () => {
  beforeEach(() => void setPlatform('android'));

  it.each([
    { vibrate: true, light: true },
    { vibrate: true, light: false },
    { vibrate: false, light: true },
    { vibrate: false, light: false },
  ])('uses a channel with vibration $vibrate and light $light', async ({ vibrate, light }) => {
    const { trigger } = await scheduleRequest({ vibrate, light });

    expect(notificationSystem.channels.get(trigger.channelId)).toMatchObject({
      enableVibrate: vibrate,
      enableLights: light,
      sound: null,
    });
  });

  it('keeps content without vibration from silencing the channel', async () => {
    const { content } = await scheduleRequest({ vibrate: false });

    expect(content.vibrate).toEqual([0]);
  });

  it('creates the channels before the permission prompt', async () => {
    requestPermissionsAsync.mockImplementationOnce(() => notificationSystem.channels.size);

    await notifier.requestNotificationPermission();

    expect(requestPermissionsAsync).toHaveLastReturnedWith(4);
  });

  it('reports a missing exact alarm permission', async () => {
    notificationSystem.hasExactAlarms = false;

    expect(await notifier.getPermissions()).toMatchObject({ exactAlarms: 'denied' });
  });
});

describe('on iOS', () => {
  beforeEach(() => void setPlatform('ios'));

  it.each([true, false])('sets the sound to the vibration setting %s', async (vibrate) => {
    const { content } = await scheduleRequest({ vibrate });

    expect(content.sound).toBe(vibrate);
  });

  it('rounds the trigger date up to a whole second', async () => {
    const { trigger } = await scheduleRequest({ dueAtMs: Date.now() + 15_200 });

    expect(trigger.date).toBe(Date.now() + 16_000);
  });
});

it.each([
  { status: 'granted', canAskAgain: true, expected: 'granted' },
  { status: 'undetermined', canAskAgain: true, expected: 'requestable' },
  { status: 'denied', canAskAgain: true, expected: 'requestable' },
  { status: 'denied', canAskAgain: false, expected: 'blocked' },
])(
  'reports $status with canAskAgain $canAskAgain as $expected',
  async ({ expected, ...permission }) => {
    notificationSystem.permission = permission;

    expect(await notifier.getPermissions()).toMatchObject({ notifications: expected });
  },
);

it('dismisses a delivered notification on cancellation', async () => {
  const { identifier } = await scheduleRequest();

  await notifier.cancelNotification();

  expect(dismissNotificationAsync).toHaveBeenLastCalledWith(identifier);
});

it('shows a test notification in the foreground', async () => {
  notifier.setDeliveryHandler(() => false);

  await notifier.scheduleTestNotification(buildNotification());
  await advanceTimeMs(15_000);

  expect(notificationSystem.shownRequests).toHaveLength(1);
});

it('keeps the rest notification when a test notification is scheduled', async () => {
  await scheduleRequest();

  await notifier.scheduleTestNotification(buildNotification());

  expect(notificationSystem.pendingRequests.size).toBe(2);
});

it('reports a tap on the rest notification but not on the test notification', async () => {
  const listener = jest.fn();
  notifier.subscribeToTap(listener);
  await scheduleRequest();
  await notifier.scheduleTestNotification(buildNotification());

  for (const request of notificationSystem.pendingRequests.values()) {
    notificationSystem.responseListener({ notification: { request } });
  }

  expect(listener).toHaveBeenCalledTimes(1);
});

describe('with the rest timer', () => {
  async function startRest() {
    const context = await createTestContext();
    const { appLifecycle } = context.services;
    const playInAppAlert = jest.fn();
    context.services.restNotifier = notifier;
    notificationSystem.isAppInForeground = appLifecycle.isInForeground;
    syncRestNotification(context);
    watchRestDeadline(context, playInAppAlert);
    startSession(context, 'push');
    logNextSet(context);

    /** Returns the total number of alerts of each kind, once no more can arrive. */
    async function countAlerts() {
      await jest.runAllTimersAsync();
      return {
        inApp: playInAppAlert.mock.calls.length,
        notification: notificationSystem.shownRequests.length,
      };
    }

    return { context, appLifecycle, countAlerts };
  }

  it('alerts only by notification when the app returns after the deadline', async () => {
    const { appLifecycle, countAlerts } = await startRest();
    appLifecycle.setIsInForeground(false);
    await advanceTimeMs(90_500);

    appLifecycle.setIsInForeground(true);

    expect(await countAlerts()).toEqual({ inApp: 0, notification: 1 });
  });

  it('alerts only in the app when it returns before a late notification', async () => {
    notificationSystem.deliveryDelayMs = 60_000;
    const { appLifecycle, countAlerts } = await startRest();
    appLifecycle.setIsInForeground(false);
    await advanceTimeMs(100_000);

    appLifecycle.setIsInForeground(true);

    expect(await countAlerts()).toEqual({ inApp: 1, notification: 0 });
  });

  it('shows a notification that is delivered to the app after it left the foreground', async () => {
    const { appLifecycle, countAlerts } = await startRest();
    notificationSystem.isAppInForeground = () => true;
    await advanceTimeMs(89_700);

    appLifecycle.setIsInForeground(false);

    expect(await countAlerts()).toEqual({ inApp: 0, notification: 1 });
  });

  it('notifies for a rest that is shortened to under a second before leaving', async () => {
    const { context, appLifecycle, countAlerts } = await startRest();
    await advanceTimeMs(74_800);

    adjustRest(context, -15);
    appLifecycle.setIsInForeground(false);

    expect(await countAlerts()).toEqual({ inApp: 0, notification: 1 });
  });

  it('alerts exactly once for any transitions and edits around the deadline', async () => {
    const { context, appLifecycle, countAlerts } = await startRest();
    const actions = {
      leave: () => appLifecycle.setIsInForeground(false),
      return: () => appLifecycle.setIsInForeground(true),
      edit: () => changeSettings(context, { light: !context.store.getState().settings.light }),
    };
    const stepArbitrary = fc.tuple(fc.nat(1500), fc.constantFrom(...Object.keys(actions)));
    const countAllAlerts = () =>
      countAlerts().then(({ inApp, notification }) => inApp + notification);

    await fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, { maxLength: 6 }),
        fc.nat(1500),
        async (steps, deliveryDelayMs) => {
          const initialCount = await countAllAlerts();
          notificationSystem.deliveryDelayMs = deliveryDelayMs;
          discardSession(context);
          actions.return();
          startSession(context, 'push');
          logNextSet(context);
          await advanceTimeMs(88_000);

          for (const [delayMs, actionName] of steps) {
            await advanceTimeMs(delayMs);
            actions[actionName]();
          }

          expect(await countAllAlerts()).toBe(initialCount + 1);
        },
      ),
      { numRuns: 40 },
    );
  });
});
