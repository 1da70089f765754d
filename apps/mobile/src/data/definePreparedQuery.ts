import type { Database } from './database';

/**
 * Returns a function that calls `prepareQuery` once per database. Building a query's SQL costs
 * Drizzle more than running it costs SQLite, so queries on frequent paths are prepared.
 */
export function definePreparedQuery<Query>(
  prepareQuery: (database: Database) => Query,
): (database: Database) => Query {
  const queries = new WeakMap<Database, Query>();
  return (database) => {
    const query = queries.get(database) ?? prepareQuery(database);
    queries.set(database, query);
    return query;
  };
}
