import { StartupError } from '../src/common/startup-error';
import { runWithClient } from '../src/database/connect';
import type { Executor } from '../src/database/database.service';
import { users } from '../src/database/schema/users';

export const DEV_OPERATOR_CONTACT = 'operator@adey.test';

/**
 * Marks an empty database as a dev database, with an empty schema named `adey_dev`. Refuses an
 * unmarked one that has accounts, because the dev routes let anyone sign in as anyone.
 */
export function claimDevDatabase(databaseUrl: string): Promise<void> {
  return runWithClient(databaseUrl, async (client) => {
    const hasRows = async (query: string): Promise<boolean> =>
      (await client.query(query)).rows.length > 0;
    if (await hasRows(`select from pg_namespace where nspname = 'adey_dev'`)) return;
    const hasUsersTable = await hasRows(`select where to_regclass('users') is not null`);
    if (hasUsersTable && (await hasRows('select from users limit 1'))) {
      throw new StartupError(
        `The database ${client.database} has accounts that the dev server did not seed: ` +
          'set DATABASE_URL to another database.',
      );
    }
    await client.query('select pg_advisory_lock(0); create schema if not exists adey_dev');
  });
}

export async function seedDevOperator(db: Executor, now: Date): Promise<void> {
  await db
    .insert(users)
    .values({
      authSubject: DEV_OPERATOR_CONTACT,
      role: 'operator',
      name: 'Meron Alemu',
      phone: '+251911000000',
      language: 'en',
      createdAt: now,
    })
    .onConflictDoNothing();
}
