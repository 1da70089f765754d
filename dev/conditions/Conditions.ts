import type { createFakeServices } from '@test/fakes/createFakeServices';

export type FakeServices = ReturnType<typeof createFakeServices>;

/** States of the phone, by the value of the `condition` query parameter. They change no stored data. */
export type Conditions = Record<string, (services: FakeServices) => void | Promise<void>>;
