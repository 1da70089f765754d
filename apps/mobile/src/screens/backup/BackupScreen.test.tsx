import { fireEvent, screen } from '@testing-library/react-native';
import { addPersonalData, buildBackupText, dumpStorage } from '@test/backupBuilders';
import { addFinishedSession } from '@test/builders';
import { openBackupScreen } from '@test/openBackupScreen';
import { advanceTime, getButton, pressButton, renderApp } from '@test/renderApp';
import { signInToDrive } from '@/application/backup/driveOperations';
import { startSession } from '@/application/session/sessionLifecycle';

async function renderSignedIn(prepareDrive = () => {}) {
  const app = await renderApp(async (context) => {
    await addPersonalData(context);
    await signInToDrive(context);
  });
  const { backupStore } = app.services.cloudDrive;
  prepareDrive(backupStore);
  await openBackupScreen();
  return { ...app, backupStore };
}

async function pickFile({ services }, text) {
  services.documentExchange.queueDocument('backup.json', text);
  await pressButton(/^Restore from a file/);
}

function addSessions(context, count) {
  for (let index = 0; index < count; index++) addFinishedSession(context);
}

describe('a backup file', () => {
  it('is passed to the share sheet', async () => {
    const { services } = await renderApp();
    await openBackupScreen();

    await pressButton(/^Save to a file/);

    expect(services.documentExchange.sharedDocuments).toMatchObject([
      { name: 'ppl-backup-20270122T170000Z.json', mimeType: 'application/json' },
    ]);
  });

  it.each([
    ['Not yet', 'Never'],
    ['Yes, it’s saved', 'Today'],
  ])('after the answer "%s" shows the last backup as "%s"', async (answer, expectedText) => {
    await renderApp();
    await openBackupScreen();

    await pressButton(/^Save to a file/);
    await pressButton(answer);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('is compared with the phone before a restore', async () => {
    const app = await renderApp((context) => addSessions(context, 2));
    await openBackupScreen();

    await pickFile(app, await buildBackupText());

    expect(screen.getByLabelText('On this phone, 2 workouts, Last: yesterday')).toBeOnTheScreen();
    expect(screen.getByLabelText('Backup, 1 workout, Today, 18:00')).toBeOnTheScreen();
  });

  it('warns that its restore removes the active session', async () => {
    const app = await renderApp((context) => startSession(context, 'pull'));
    await pressButton('Minimize workout');
    await openBackupScreen();

    await pickFile(app, await buildBackupText());

    expect(screen.getByText('Your Pull workout in progress will be removed')).toBeOnTheScreen();
  });

  it('from a newer version asks to update the app', async () => {
    await pickFile(await renderSignedIn(), '{"schemaVersion":2}');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Backup unreadable.*Update the app/);
  });
});

describe('a restore', () => {
  it('paints a spinner before the transaction', async () => {
    const app = await renderSignedIn();
    const storageBefore = dumpStorage(app);
    await pickFile(app, await buildBackupText());
    app.services.waitForPaint = () => new Promise((resolve) => setTimeout(resolve, 16));

    fireEvent.press(getButton('Replace my data'));
    await advanceTime(0.02);

    expect(screen.getByRole('progressbar', { name: 'Restoring…' })).toBeOnTheScreen();
    expect(dumpStorage(app)).toEqual(storageBefore);
  });

  it('can be undone after a restart', async () => {
    const app = await renderSignedIn();
    const storageBefore = dumpStorage(app);
    await pickFile(app, await buildBackupText());
    await pressButton('Replace my data');
    await app.restartApp();
    await openBackupScreen();

    await pressButton(/^Undo restore/);
    await pressButton('Bring it back');

    expect(dumpStorage(app)).toEqual(storageBefore);
  });
});

describe('Drive', () => {
  it('is reported as not set up in a build without client ids', async () => {
    await renderApp(({ services }) => (services.cloudDrive = null));

    await openBackupScreen();

    expect(screen.getByText(/^Google Drive is not set up in this build/)).toBeOnTheScreen();
  });

  it('stays signed out, without an error, when the sign-in is cancelled', async () => {
    await renderApp(({ services }) => (services.cloudDrive.account.signIn = async () => false));
    await openBackupScreen();

    await pressButton('Sign in to Google Drive');

    expect(getButton('Sign in to Google Drive')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('lists one new backup after a double tap', async () => {
    await renderSignedIn();
    const button = getButton('Back up now');

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime(1);

    expect(getButton(/^Restore backup from today, 18:00, \d+ KB$/)).toBeOnTheScreen();
  });

  it('asks before it adds an empty backup to existing ones', async () => {
    const { services } = await renderApp(signInToDrive);
    const { addFile, filesById } = services.cloudDrive.backupStore;
    addFile('ppl-backup-1.json', '{}');
    await openBackupScreen();

    await pressButton('Back up now');
    expect(filesById.size).toBe(1);

    await pressButton('Back up anyway');
    expect(filesById.size).toBe(2);
  });

  it('shows "No connection, try later" after 15 s without progress', async () => {
    const { backupStore } = await renderSignedIn();
    backupStore.behavior.delayMs = 60_000;
    await pressButton('Back up now');

    await advanceTime(15);

    expect(screen.getByText('No connection, try later')).toBeOnTheScreen();
  });

  it('prompts for a sign-in when the tokens are rejected', async () => {
    await renderSignedIn(({ behavior }) => (behavior.errorReason = 'signInRequired'));

    expect(screen.getByRole('alert')).toHaveTextContent(/Sign in again/);
    expect(getButton('Sign in to Google Drive')).toBeOnTheScreen();
  });

  it('removes a vanished backup from the list', async () => {
    const { backupStore } = await renderSignedIn(({ addFile }) =>
      addFile('ppl-backup-1.json', '{}'),
    );
    backupStore.filesById.clear();

    await pressButton(/^Restore backup from/);

    expect(screen.getByText('That backup is no longer on Drive')).toBeOnTheScreen();
    expect(screen.getByText('No backups yet')).toBeOnTheScreen();
  });
});

describe('the reminder on Home', () => {
  it.each([
    [11, 0],
    [12, 1],
  ])('after %i sessions without a backup has the count %i', async (sessionCount, expectedCount) => {
    await renderApp((context) => addSessions(context, sessionCount));

    expect(screen.queryAllByText('Time for a backup')).toHaveLength(expectedCount);
  });

  it('stays dismissed after a restart', async () => {
    const { restartApp } = await renderApp((context) => addSessions(context, 12));

    await pressButton('Dismiss backup reminder');
    await restartApp();

    expect(screen.queryByText('Time for a backup')).toBeNull();
  });
});
