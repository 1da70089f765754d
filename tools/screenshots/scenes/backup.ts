import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from 'playwright-core';
import { chooseFile, getControl, pressButtons, pressControl } from '../../browser/actions';
import type { Scene, Scenes } from '../Scene';

const FIXTURE_PATH = path.resolve(__dirname, '../../../apps/mobile/test/fixtures/backup-v1.json');
const SIGN_IN = 'Sign in to Google Drive';
const LATEST_BACKUP = /^Restore backup from/;

async function openBackupScreen(page: Page, ...buttonNames: (string | RegExp)[]) {
  await pressControl(page, 'tab', 'Settings');
  await pressButtons(page, /^Backup and restore/, ...buttonNames);
}

function createDriveScene(
  condition: string,
  expectedText: string,
  ...buttonNames: (string | RegExp)[]
): Scene {
  return {
    condition,
    expectedText,
    prepare: (page) => openBackupScreen(page, SIGN_IN, ...buttonNames),
  };
}

function createFileScene(editText: (fixtureText: string) => string, expectedText: string): Scene {
  return {
    expectedText,
    async prepare(page) {
      const buffer = Buffer.from(editText(readFileSync(FIXTURE_PATH, 'utf8')));
      await openBackupScreen(page);
      await chooseFile(page, /^Restore from a file/, {
        name: 'backup.json',
        mimeType: 'application/json',
        buffer,
      });
    },
  };
}

export const BACKUP_SCENES: Scenes = {
  'backup-reminder': { scenario: 'never-backed-up', expectedText: 'Time for a backup' },
  'backup-signed-out': {
    scenario: 'never-backed-up',
    prepare: (page) => pressButtons(page, 'Back up'),
    expectedText: SIGN_IN,
  },
  'backup-not-set-up': {
    scenario: 'empty',
    condition: 'drive-not-set-up',
    prepare: openBackupScreen,
    expectedText: 'not set up in this build',
  },
  'backup-list': createDriveScene('drive-has-backups', ' KB'),
  'backup-list-end': {
    condition: 'drive-has-backups',
    async prepare(page) {
      await openBackupScreen(page, SIGN_IN);
      await getControl(page, 'button', LATEST_BACKUP).waitFor();
      await getControl(page, 'button', /^Sign out/).scrollIntoViewIfNeeded();
    },
    expectedText: 'Sign out',
  },
  'backup-list-empty': createDriveScene('', 'No backups yet'),
  'backup-list-loading': createDriveScene('drive-slow', 'Looking for your backups'),
  'backup-uploading': createDriveScene('drive-slow', 'Uploading', 'Back up now'),
  'backup-uploaded': createDriveScene('', 'Backed up to Google Drive', 'Back up now'),
  'backup-restore-offer': {
    ...createDriveScene('drive-has-backups', 'Restore your backup first?'),
    scenario: 'empty',
  },
  'backup-restore-confirm': {
    condition: 'drive-has-backups',
    async prepare(page) {
      await pressButtons(page, /^Start Push/, 'Minimize workout');
      await openBackupScreen(page, SIGN_IN, LATEST_BACKUP);
    },
    expectedText: 'workout in progress will be removed',
  },
  'backup-restore-done': createDriveScene(
    'drive-has-backups',
    'Undo restore',
    LATEST_BACKUP,
    'Replace my data',
  ),
  'backup-restore-undo': {
    ...createDriveScene(
      'drive-has-backups',
      'Undo the restore?',
      LATEST_BACKUP,
      'Replace my data',
      /^Undo restore/,
    ),
    scenario: 'daily-1000',
  },
  'backup-error-offline': createDriveScene('drive-offline', 'No connection, try later'),
  'backup-error-drive-full': createDriveScene('drive-full', 'Drive is full'),
  'backup-error-permission': createDriveScene('drive-no-permission', 'Sign in again'),
  'backup-error-drive-down': createDriveScene('drive-down', 'Drive isn’t working'),
  'backup-error-sign-in-expired': createDriveScene('drive-sign-in-expired', 'has expired'),
  'backup-error-unreadable': createFileScene((text) => text.slice(0, 500), 'Backup unreadable'),
  'backup-error-newer-version': createFileScene(
    (text) => text.replace('"schemaVersion":1', '"schemaVersion":2'),
    'Update the app',
  ),
};
