import { act, screen } from '@testing-library/react-native';
import { configureSlot, logNextSet } from '@test/builders';
import { notificationSystem, resetNotificationSystem } from '@test/mocks/expoNotifications';
import { advanceTime, getButton, pressButton, pressControl, renderApp } from '@test/renderApp';
import { AndroidImportance } from 'expo-notifications';
import { AccessibilityInfo, Platform } from 'react-native';
import { createRestNotifier } from '@/adapters/createRestNotifier';
import { changeSettings } from '@/application/changeSettings';
import { startSession } from '@/application/session/sessionLifecycle';
import { findActiveSession } from '@/data/sessionDetails';

jest.mock('expo-notifications', () => require('@test/mocks/expoNotifications').expoNotifications);

/** Launches on Session, with no set logged and with `permissions` in place of the granted ones. */
function renderSession(permissions = {}) {
  return renderApp((context) => {
    Object.assign(context.services.restNotifier.permissions, permissions);
    startSession(context, 'push');
  });
}

async function renderSettingsDuringRest() {
  const app = await renderApp((context) => {
    changeSettings(context, { restHypertrophySec: 15 });
    startSession(context, 'push');
    logNextSet(context);
  });
  await pressButton('Minimize workout');
  await pressControl('tab', 'Settings');
  return app;
}

it('acceptance 3: a 15 s rest ends in the background with a vibrating notification', async () => {
  const { database, services } = await renderApp((context) => {
    resetNotificationSystem({ isAppInForeground: context.services.appLifecycle.isInForeground });
    context.services.restNotifier = createRestNotifier();
    changeSettings(context, { restHypertrophySec: 15 });
    configureSlot(context, { weightKg: 72.5 });
  });
  await pressButton(/^Start Push/);
  await pressButton(/^Set 1/);
  const deadlineMs = findActiveSession(database).restStartedAt.getTime() + 15_000;

  act(() => services.appLifecycle.setIsInForeground(false));
  await advanceTime(16);

  expect(notificationSystem.shownRequests).toHaveLength(1);
  const [{ content, trigger }] = notificationSystem.shownRequests;
  expect(content).toMatchObject({
    title: 'Rest over',
    body: 'Bench Press, set 2 of 3, 72.5 kg',
    vibrate: [0, 400, 200, 400],
    interruptionLevel: 'timeSensitive',
  });
  expect(trigger).toMatchObject({
    type: 'date',
    delivery: 'alarmClock',
    channelId: 'rest-vibrationAndLight-v1',
  });
  const channel = notificationSystem.channels.get(trigger.channelId);
  expect({ date: trigger.date, sound: content.sound, channel }).toMatchObject(
    Platform.select({
      ios: { date: Math.ceil(deadlineMs / 1000) * 1000, sound: true },
      android: {
        date: deadlineMs,
        channel: { importance: AndroidImportance.HIGH, enableVibrate: true, enableLights: true },
      },
    }),
  );
});

describe('the in-app alert', () => {
  it('vibrates, shows and announces "Rest over" once on another tab', async () => {
    const { services } = await renderSettingsDuringRest();
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

    await advanceTime(15);

    expect(services.haptics.restAlertCount).toBe(1);
    expect(screen.getAllByText('Rest over')).toHaveLength(1);
    expect(announce.mock.calls).toEqual([['Rest over']]);
  });

  it('does not vibrate when vibration is switched off mid-rest', async () => {
    const { services } = await renderSettingsDuringRest();

    await pressControl('switch', /^Vibration/);
    await advanceTime(15);

    expect(screen.getByText('Rest over')).toBeOnTheScreen();
    expect(services.haptics.restAlertCount).toBe(0);
  });

  it('leads back to Session from a screen without a rest bar', async () => {
    await renderSettingsDuringRest();
    await pressButton(/^About/);
    await advanceTime(15);

    await pressButton('Resume');

    expect(getButton(/^Set 2/)).toBeOnTheScreen();
  });
});

describe('tapping the notification', () => {
  it('opens Session', async () => {
    const { services } = await renderSettingsDuringRest();

    act(() => services.restNotifier.tapNotification());

    expect(getButton(/^Set 2/)).toBeOnTheScreen();
  });

  it('stays on the current screen when no session is active', async () => {
    const { services } = await renderApp();

    act(() => services.restNotifier.tapNotification());

    expect(getButton(/^Start Push/)).toBeOnTheScreen();
  });
});

describe('permissions', () => {
  it('prompts for notifications at the first rest only', async () => {
    const { services, restartApp } = await renderSession({ notifications: 'requestable' });
    services.restNotifier.promptResult = 'requestable';
    expect(services.restNotifier.promptCount).toBe(0);

    await pressButton(/^Set 1/);
    await restartApp();
    await pressButton(/^Set 2/);

    expect(services.restNotifier.promptCount).toBe(1);
  });

  it('shows a banner until refused notifications are allowed in the system settings', async () => {
    const { services } = await renderSession({ notifications: 'blocked' });
    await pressButton(/^Set 1/);

    await pressButton('Open settings');
    services.restNotifier.permissions.notifications = 'granted';
    await act(async () => services.appLifecycle.setIsInForeground(true));

    expect(services.restNotifier.settingsOpenCount).toBe(1);
    expect(screen.queryByText('Notifications are off')).toBeNull();
  });

  it('offers exact alarms after the notification prompt', async () => {
    const { services } = await renderSession({
      notifications: 'requestable',
      exactAlarms: 'denied',
    });
    await pressButton(/^Set 1/);

    await pressButton('Allow alarms');

    expect(services.restNotifier.permissions).toEqual({
      notifications: 'granted',
      exactAlarms: 'granted',
    });
  });

  it('shows a dismissible banner while exact alarms are denied', async () => {
    await renderApp((context) => {
      context.services.restNotifier.permissions.exactAlarms = 'denied';
      changeSettings(context, { hasRequestedAlertPermissions: true });
      startSession(context, 'push');
    });
    expect(screen.getByText('Rest alerts may be late')).toBeOnTheScreen();

    await pressButton('Hide for this workout');

    expect(screen.queryByText('Rest alerts may be late')).toBeNull();
  });
});

it('logs a set and runs its timer when scheduling fails', async () => {
  const { services } = await renderSession();
  const error = new Error('Failed to schedule');
  jest.spyOn(services.restNotifier, 'scheduleNotification').mockRejectedValue(error);

  await pressButton(/^Set 1/);

  expect(getButton(/^Set 1, done/)).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent('1:30');
  expect(services.loggedErrors).toEqual([error]);
});
