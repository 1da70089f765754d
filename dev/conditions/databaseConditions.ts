import { DATABASE_VERSION, NewerDatabaseError } from '@/data/migrateDatabase';
import type { Conditions } from './Conditions';

export const DATABASE_CONDITIONS: Conditions = {
  'database-corrupt'({ connection }) {
    const error = new Error('database disk image is malformed');
    // Home runs this aggregate while it renders, so the error reaches the error boundary.
    connection.onExecute = (source) => {
      if (source.includes('avg(')) throw error;
    };
    // React logs each error that a boundary catches, and a console error fails a scene.
    const logError = console.error;
    console.error = (...args: unknown[]) => {
      if (!args.includes(error)) logError(...args);
    };
  },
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
