import type { Executor } from './database.service';

/**
 * Defines a query for a hot path. Drizzle builds its SQL once per executor, and PostgreSQL parses
 * and plans it once per connection. `name` must be unique across the server.
 */
export function definePreparedQuery<Prepared>(
  name: string,
  buildQuery: (db: Executor) => { prepare(name: string): Prepared },
): (db: Executor) => Prepared {
  const queriesByExecutor = new WeakMap<Executor, Prepared>();
  return (db) => {
    let query = queriesByExecutor.get(db);
    if (!query) {
      query = buildQuery(db).prepare(name);
      queriesByExecutor.set(db, query);
    }
    return query;
  };
}
