import { RATING_AVERAGE_SAMPLE_SIZE } from '@adey/core';
import { sql } from 'drizzle-orm';
import { createPlaceholders } from '../database/placeholders';
import { definePreparedQuery } from '../database/prepared-query';
import { ratings } from '../database/schema/ratings';
import { trips } from '../database/schema/trips';
import { users } from '../database/schema/users';

type RatingRefusalCode = 'trip_not_completed' | 'rating_window_closed' | 'already_rated';

const { tripId, fromUser, stars, comment, createdAt, endedSince } = createPlaceholders([
  'tripId',
  'fromUser',
  'stars',
  'comment',
  'createdAt',
  'endedSince',
]);

/** The other party of a trip of the rater. A trip without a driver yields its passenger. */
const SELECT_RECIPIENT = sql`
  select ${users.id}, ${users.status}, ${users.ratingCount}, case
      when ${trips.status} <> 'completed' then 'trip_not_completed'
      when ${trips.endedAt} < ${endedSince} then 'rating_window_closed'
      when exists (
        select from ${ratings} where ${ratings.tripId} = ${trips.id} and ${ratings.fromUser} = ${fromUser}
      ) then 'already_rated'
    end as refusal_code
  from ${trips}
  join ${users} on ${users.id} = coalesce(nullif(${trips.driverId}, ${fromUser}), ${trips.passengerId})
  where ${trips.id} = ${tripId} and ${fromUser} in (${trips.passengerId}, ${trips.driverId})`;

// A statement does not see its own insert, so the new rating is joined to the earlier ones.
const RATING_AVERAGE = sql`(
  select avg(stars) from (
    select ${stars}::smallint as stars union all (
      select ${ratings.stars} from ${ratings} where ${ratings.toUser} = ${users.id}
      order by ${ratings.createdAt} desc limit ${sql.raw(String(RATING_AVERAGE_SAMPLE_SIZE - 1))}
    )
  ) as latest_ratings
)`;

// An update that had to wait for the row checks its newest version, and then matches nothing.
const UPDATE_RECIPIENT = sql`
  update ${users} set rating_avg = ${RATING_AVERAGE}, rating_count = recipient.rating_count + 1
  from recipient
  where ${users.id} = recipient.id and refusal_code is null
    and ${users.ratingCount} = recipient.rating_count and ${users.status} = recipient.status
  returning ${users.id}, ${users.status}`;

// A comment can name its recipient, so a deleted one gets none.
const INSERT_RATING = sql`
  insert into ${ratings} (trip_id, from_user, to_user, stars, comment, created_at)
  select ${tripId}, ${fromUser}, id, ${stars}, case when status <> 'deleted' then ${comment} end, ${createdAt}
  from updated`;

/**
 * Inserts a rating and updates its recipient's average. Returns no row for someone else's trip.
 * Writes nothing when it is refused, or when the recipient's rating count or status changes meanwhile.
 */
export const addRatingQuery = definePreparedQuery('add_rating', (db) =>
  db
    .with(
      db.$with('recipient', {}).as(SELECT_RECIPIENT),
      db.$with('updated', {}).as(UPDATE_RECIPIENT),
      db.$with('added', {}).as(INSERT_RATING),
    )
    .select({
      refusalCode: sql<RatingRefusalCode | null>`refusal_code`,
      isAdded: sql<boolean>`exists (select from updated)`,
    })
    .from(sql`recipient`),
);
