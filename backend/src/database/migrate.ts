import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { resolve } from 'node:path';
import { ADVISORY_LOCKS } from './advisory-locks';
import { runWithClient } from './connect';

const MIGRATIONS_DIRECTORY = resolve(__dirname, '../../drizzle');

/** Servers that start together take turns. Closing the connection releases the lock. */
export function migrateDatabase(databaseUrl: string): Promise<void> {
  return runWithClient(databaseUrl, async (client) => {
    await client.query('select pg_advisory_lock($1, 0)', [ADVISORY_LOCKS.migration]);
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIRECTORY });
  });
}
