import { pressButton, pressControl } from './renderApp';

export async function openBackupScreen() {
  await pressControl('tab', 'Settings');
  await pressButton(/^Backup and restore/);
}
