import { and, eq, inArray, isNotNull, sql } from 'drizzle-orm';
import { Refusal } from '../common/refusal';
import { ADVISORY_LOCKS } from '../database/advisory-locks';
import type { Transaction } from '../database/database.service';
import { outboxMessages } from '../database/schema/outbox';
import { shareLinks } from '../database/schema/sharing';
import { trips } from '../database/schema/trips';
import { users } from '../database/schema/users';

/** Serialises changes to the set of active operators, and returns their ids. */
export async function lockActiveOperators(tx: Transaction): Promise<string[]> {
  await tx.db.execute(sql`select pg_advisory_xact_lock(${ADVISORY_LOCKS.operators}, 0)`);
  const operators = await tx.db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.role, 'operator'), eq(users.status, 'active')));
  return operators.map((operator) => operator.id);
}

/** Returns another active operator's id, or refuses when `operatorId` is the last one. */
export async function requireOtherOperator(tx: Transaction, operatorId: string): Promise<string> {
  const otherOperatorId = (await lockActiveOperators(tx)).find((id) => id !== operatorId);
  if (!otherOperatorId) {
    throw new Refusal('last_operator', `User ${operatorId} is the last active operator`);
  }
  return otherOperatorId;
}

/**
 * Gives the trips that a leaving operator booked for callers to another operator. The callers keep
 * their bookings, links and texts, and she keeps no access to their names and addresses.
 */
export async function reassignCallerTrips(tx: Transaction, operatorId: string): Promise<void> {
  const successorId = await requireOtherOperator(tx, operatorId);
  const isCallerTrip = and(eq(trips.passengerId, operatorId), isNotNull(trips.riderPhone));
  const tripIds = tx.db.select({ id: trips.id }).from(trips).where(isCallerTrip);
  await tx.db
    .update(shareLinks)
    .set({ ownerId: successorId })
    .where(and(eq(shareLinks.ownerId, operatorId), inArray(shareLinks.tripId, tripIds)));
  await tx.db
    .update(outboxMessages)
    .set({ userId: successorId })
    .where(and(eq(outboxMessages.userId, operatorId), inArray(outboxMessages.tripId, tripIds)));
  await tx.db.update(trips).set({ passengerId: successorId }).where(isCallerTrip);
}
