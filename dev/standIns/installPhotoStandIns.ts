import type { FakeServices } from '../conditions/Conditions';

export const installPhotoStandIns: (services: FakeServices) => Promise<void> = () =>
  Promise.resolve();
