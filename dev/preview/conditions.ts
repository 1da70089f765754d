import type { createFakeServices } from '@test/fakes/createFakeServices';
import { DATABASE_VERSION, NewerDatabaseError } from '@/data/migrateDatabase';
import { getByName } from '../getByName';

type FakeServices = ReturnType<typeof createFakeServices>;

/** Device conditions by the value of the `condition` query parameter. They change no stored data. */
const CONDITIONS: Record<string, (services: FakeServices) => void> = {
  'database-newer'(services) {
    services.openSqlConnection = () => {
      throw new NewerDatabaseError(DATABASE_VERSION + 1);
    };
  },
  'database-unreadable'(services) {
    services.openSqlConnection = () => {
      throw new Error('unable to open database file');
    };
  },
  'disk-full'({ connection }) {
    const { onExecute } = connection;
    connection.onExecute = (source) => {
      if (source.startsWith('insert into "set_entries"'))
        throw new Error('database or disk is full');
      onExecute?.(source);
    };
  },
};

export function applyConditions(services: FakeServices, names: string[]): void {
  for (const name of names) getByName(CONDITIONS, name, 'condition')(services);
}
