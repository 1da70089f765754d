import { getCalendars } from 'expo-localization';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openDatabaseSync } from 'expo-sqlite';
import { AppState, Vibration } from 'react-native';
import { acquireWakeLock } from './acquireWakeLock';
import { appLifecycle } from './appLifecycle';
import { createId } from './createId';
import { getRegion } from './getRegion';
import { haptics } from './haptics';
import { openSqlConnection } from './openSqlConnection';

jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => bytes.fill(0x11) }));
jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn().mockResolvedValue(undefined),
  deactivateKeepAwake: jest.fn().mockResolvedValue(undefined),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US', regionCode: 'US' }],
  getCalendars: jest.fn(),
}));

it('creates ids from the random bytes of expo-crypto', () => {
  expect(createId()).toMatch(/^[\da-f-]{14}7[\da-f-]{11}1{10}$/);
});

it('converts the first weekday Sunday to 0', () => {
  getCalendars.mockReturnValue([{ firstWeekday: 1, uses24hourClock: false }]);

  expect(getRegion().firstWeekday).toBe(0);
});

it('releases the wake lock with the tag that acquired it', () => {
  acquireWakeLock()();

  expect(deactivateKeepAwake).toHaveBeenCalledWith(activateKeepAwakeAsync.mock.calls[0][0]);
});

it('vibrates for the rest alert', () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate');

  haptics.playRestAlert();

  expect(vibrate).toHaveBeenCalledTimes(1);
});

it('reports only the state "background" as not in the foreground', () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const listener = jest.fn();
  appLifecycle.subscribe(listener);

  for (const state of ['inactive', 'background', 'active'])
    addEventListener.mock.lastCall[1](state);

  expect(listener.mock.calls.flat()).toEqual([true, false, true]);
});

it('returns all rows and the change count of a statement', () => {
  const executeSync = jest.fn(() => ({ changes: 2, getAllSync: () => [{ id: 'a' }] }));
  openDatabaseSync.mockReturnValue({ prepareSync: () => ({ executeSync }) });

  const result = openSqlConnection().prepareStatement('select ?').execute(['a']);

  expect(result).toEqual({ rows: [{ id: 'a' }], changedRowCount: 2 });
});
