import { RATING_AVERAGE_SAMPLE_SIZE } from '@adey/core';
import { and, eq, sql } from 'drizzle-orm';
import { createPlaceholders } from '../database/placeholders';
import { definePreparedQuery } from '../database/prepared-query';
import { ratings } from '../database/schema/ratings';
import { trips } from '../database/schema/trips';
import { users } from '../database/schema/users';

const RATER_ID = sql.placeholder('fromUser');

/**
 * Reads a trip of the rater and locks its other party, so that each average includes the ratings
 * committed just before it. A trip without a driver yields its passenger.
 */
export const lockRecipientQuery = definePreparedQuery('lock_rating_recipient', (db) =>
  db
    .select({
      status: trips.status,
      endedAt: trips.endedAt,
      recipientId: users.id,
      recipientStatus: users.status,
    })
    .from(trips)
    .innerJoin(
      users,
      sql`${users.id} = coalesce(nullif(${trips.driverId}, ${RATER_ID}), ${trips.passengerId})`,
    )
    .where(
      and(
        eq(trips.id, sql.placeholder('tripId')),
        sql`${RATER_ID} in (${trips.passengerId}, ${trips.driverId})`,
      ),
    )
    .for('no key update', { of: users }),
);

/** Inserts a rating and updates its recipient's average. Affects no row if it is a second one. */
export const addRatingQuery = definePreparedQuery('add_rating', (db) => {
  const values = createPlaceholders([
    'tripId',
    'fromUser',
    'toUser',
    'stars',
    'comment',
    'createdAt',
  ]);
  const added = db
    .$with('added')
    .as(db.insert(ratings).values(values).onConflictDoNothing().returning());
  // A statement does not see its own insert, so the new rating is joined to the earlier ones.
  const ratingAvg = sql`(
    select avg(stars) from (
      select ${added.stars} union all (
        select ${ratings.stars} from ${ratings} where ${ratings.toUser} = ${users.id}
        order by ${ratings.createdAt} desc limit ${sql.raw(String(RATING_AVERAGE_SAMPLE_SIZE - 1))}
      )
    ) as latest_ratings
  )`;
  return db
    .with(added)
    .update(users)
    .set({ ratingAvg, ratingCount: sql`${users.ratingCount} + 1` })
    .from(added)
    .where(eq(users.id, added.toUser));
});
