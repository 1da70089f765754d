import initSqlJs from 'sql.js';
import { createAppContext } from '@/application/createAppContext';
import { createFakeServices } from './fakes/createFakeServices';
import { createSqlJsConnection } from './fakes/createSqlJsConnection';

/** Creates fake services over an empty in-memory database. */
export async function createTestServices() {
  const sqlJs = await initSqlJs();
  return createFakeServices(createSqlJsConnection(new sqlJs.Database()));
}

/** Creates the context of a fresh install. */
export async function createTestContext() {
  const services = await createTestServices();
  return { ...(await createAppContext(services)), services };
}

export type TestContext = Awaited<ReturnType<typeof createTestContext>>;
