import { getByName } from '../getByName';
import { ALERT_CONDITIONS } from './alertConditions';
import { BACKUP_CONDITIONS } from './backupConditions';
import { DATABASE_CONDITIONS } from './databaseConditions';
import { IMAGE_CONDITIONS } from './imageConditions';
import { PHOTO_CONDITIONS } from './photoConditions';
import type { Conditions, FakeServices } from './Conditions';

const CONDITIONS: Conditions = {
  ...ALERT_CONDITIONS,
  ...BACKUP_CONDITIONS,
  ...DATABASE_CONDITIONS,
  ...IMAGE_CONDITIONS,
  ...PHOTO_CONDITIONS,
};

export async function applyConditions(services: FakeServices, names: string[]): Promise<void> {
  for (const name of names) await getByName(CONDITIONS, name, 'condition')(services);
}
