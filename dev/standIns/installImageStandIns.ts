import type { FakeServices } from '../conditions/Conditions';

export const installImageStandIns: (services: FakeServices) => void = () => undefined;
