import type { FakeServices } from '../conditions/Conditions';

export const installBackupStandIns: (services: FakeServices) => Promise<void> = () =>
  Promise.resolve();
