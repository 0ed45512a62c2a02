import { RATING_AVERAGE_SAMPLE_SIZE } from '@adey/core';
import { and, eq, sql } from 'drizzle-orm';
import { createPlaceholders } from '../database/placeholders';
import { definePreparedQuery } from '../database/prepared-query';
import { ratings } from '../database/schema/ratings';
import { trips } from '../database/schema/trips';
import { users } from '../database/schema/users';

const { tripId, fromUser, toUser, toUserStatus, ratingCount, stars, comment, createdAt } =
  createPlaceholders([
    'tripId',
    'fromUser',
    'toUser',
    'toUserStatus',
    'ratingCount',
    'stars',
    'comment',
    'createdAt',
  ]);

/** Reads a trip of the rater with its other party. A trip without a driver yields its passenger. */
export const findRatedTripQuery = definePreparedQuery('find_rated_trip', (db) =>
  db
    .select({
      status: trips.status,
      endedAt: trips.endedAt,
      isRated: sql<boolean>`exists (
        select from ${ratings} where ${ratings.tripId} = ${trips.id} and ${ratings.fromUser} = ${fromUser}
      )`,
      toUser: users.id,
      toUserStatus: users.status,
      ratingCount: users.ratingCount,
    })
    .from(trips)
    .innerJoin(
      users,
      sql`${users.id} = coalesce(nullif(${trips.driverId}, ${fromUser}), ${trips.passengerId})`,
    )
    .where(
      and(eq(trips.id, tripId), sql`${fromUser} in (${trips.passengerId}, ${trips.driverId})`),
    ),
);

/**
 * Updates the recipient's average and inserts the rating. Returns no row, and writes nothing, when
 * her rating count or status has changed since `findRatedTripQuery` read them.
 */
export const addRatingQuery = definePreparedQuery('add_rating', (db) => {
  // A statement does not see its own insert, so the new rating is joined to the earlier ones.
  const ratingAvg = sql`(
    select avg(stars) from (
      select ${stars}::smallint as stars union all (
        select ${ratings.stars} from ${ratings} where ${ratings.toUser} = ${users.id}
        order by ${ratings.createdAt} desc limit ${sql.raw(String(RATING_AVERAGE_SAMPLE_SIZE - 1))}
      )
    ) as latest_ratings
  )`;
  const recipient = db.$with('recipient').as(
    db
      .update(users)
      .set({ ratingAvg, ratingCount: sql`${users.ratingCount} + 1` })
      .where(
        and(
          eq(users.id, toUser),
          eq(users.ratingCount, ratingCount),
          eq(users.status, toUserStatus),
        ),
      )
      .returning({ id: users.id }),
  );
  const added = db.$with('added', {}).as(
    sql`insert into ${ratings} (trip_id, from_user, to_user, stars, comment, created_at)
      select ${tripId}, ${fromUser}, id, ${stars}, ${comment}, ${createdAt} from recipient`,
  );
  return db.with(recipient, added).select().from(recipient);
});
