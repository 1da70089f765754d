import { DATABASE_VERSION, NewerDatabaseError } from '@/data/migrateDatabase';
import type { Conditions } from './Conditions';

export const DATABASE_CONDITIONS: Conditions = {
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
