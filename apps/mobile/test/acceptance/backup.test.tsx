import { screen } from '@testing-library/react-native';
import { addPersonalData, dumpStorage } from '@test/backupBuilders';
import { openBackupScreen } from '@test/openBackupScreen';
import { pressButton, renderApp } from '@test/renderApp';

async function signInToDrive() {
  await openBackupScreen();
  await pressButton('Sign in to Google Drive');
}

it('acceptance 11: a restore after a reinstall returns all sessions and program edits', async () => {
  const oldInstall = await renderApp(addPersonalData);
  await signInToDrive();
  await pressButton('Back up now');
  screen.unmount();

  const newInstall = await renderApp(({ services }) => {
    services.cloudDrive = oldInstall.services.cloudDrive;
  });
  await signInToDrive();
  await pressButton('Restore latest backup');
  await pressButton('Replace my data');

  expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  expect(dumpStorage(newInstall)).toEqual(dumpStorage(oldInstall));
});

it('acceptance 12: an offline backup shows "No connection" and changes no data', async () => {
  const app = await renderApp(addPersonalData);
  await signInToDrive();
  const storageBefore = dumpStorage(app);
  app.services.cloudDrive.backupStore.behavior.errorReason = 'offline';

  await pressButton('Back up now');

  expect(screen.getByText('No connection, try later')).toBeOnTheScreen();
  expect(dumpStorage(app)).toEqual(storageBefore);
});
