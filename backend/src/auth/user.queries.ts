import { and, eq, isNull, or, sql } from 'drizzle-orm';
import { Refusal } from '../common/refusal';
import type { Executor, Transaction } from '../database/database.service';
import { definePreparedQuery } from '../database/prepared-query';
import { IS_LIVE_WITH_DRIVER, trips } from '../database/schema/trips';
import { users, type UserRow } from '../database/schema/users';

const lockUserQuery = definePreparedQuery('lock_user', (db) =>
  db
    .select()
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .for('no key update'),
);

export function createSuspendedRefusal(): Refusal {
  return new Refusal('suspended', 'The account is suspended');
}

export async function findUserByContact(db: Executor, contact: string): Promise<UserRow | null> {
  const [user] = await db.select().from(users).where(eq(users.authSubject, contact));
  return user ?? null;
}

/** Locks an account's row. Refuses with `not_found` when it is unknown or deleted. */
export async function lockUser(tx: Transaction, userId: string): Promise<UserRow> {
  const [user] = await lockUserQuery(tx.db).execute({ userId });
  if (!user || user.status === 'deleted') throw new Refusal('not_found', 'No such user');
  return user;
}

/** The caller holds the lock on `user`. */
export async function updateUser(
  tx: Transaction,
  user: UserRow,
  changes: Partial<UserRow>,
): Promise<UserRow> {
  await tx.db.update(users).set(changes).where(eq(users.id, user.id));
  return { ...user, ...changes };
}

/** The trips that a suspended user may still finish: those in progress. */
export async function findFinishableTripIds(db: Executor, user: UserRow): Promise<string[]> {
  // An operator's trips are her callers', so she is not in the car.
  if (user.role === 'operator') return [];
  const rows = await db
    .select({ id: trips.id })
    .from(trips)
    .where(
      and(
        eq(trips.status, 'in_progress'),
        // Each branch matches one partial index of open trips.
        or(
          and(eq(trips.passengerId, user.id), isNull(trips.endedAt)),
          and(eq(trips.driverId, user.id), IS_LIVE_WITH_DRIVER),
        ),
      ),
    );
  return rows.map((row) => row.id);
}
