import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

const APP_DIRECTORY = path.resolve(__dirname, '..');
const NODE_MODULES_DIRECTORY = path.resolve(APP_DIRECTORY, '../../node_modules');

/** Returns the native configuration that the config plugins generate from app.json. */
function introspectConfig() {
  const output = execFileSync(
    process.execPath,
    [path.join(NODE_MODULES_DIRECTORY, 'expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: APP_DIRECTORY,
      encoding: 'utf8',
      stdio: 'pipe',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  return JSON.parse(output)._internal.modResults;
}

/** Returns the permissions in the packages' own manifests, which introspection omits. */
function readLibraryPermissions() {
  return fs
    .readdirSync(NODE_MODULES_DIRECTORY)
    .map((name) => path.join(NODE_MODULES_DIRECTORY, name, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => fs.existsSync(manifestPath))
    .map((manifestPath) => fs.readFileSync(manifestPath, 'utf8'))
    .flatMap((manifest) => [...manifest.matchAll(/<uses-permission\s+android:name="([^"]+)"/g)])
    .map(([, name]) => name);
}

const { android, ios } = introspectConfig();

it('declares only the Android permissions that the app uses', () => {
  const permissions = new Set(readLibraryPermissions());
  for (const { $: attributes } of android.manifest.manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }

  expect([...permissions].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.SCHEDULE_EXACT_ALARM',
    'android.permission.VIBRATE',
    // Camera capture needs it below Android 10.
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});

it('has the iOS entitlement for time-sensitive notifications and none for push', () => {
  expect(ios.entitlements).toEqual({
    'com.apple.developer.usernotifications.time-sensitive': true,
  });
});

it('has iOS usage descriptions only for photos and the development client', () => {
  const entries = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

  expect(Object.fromEntries(entries)).toEqual({
    NSCameraUsageDescription: expect.stringContaining('exercise'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('exercise'),
    NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
  });
});

it('uses the backup rules that include the database, not those of expo-secure-store', () => {
  expect(android.manifest.manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'true',
    'android:fullBackupContent': '@xml/backup_rules',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});
