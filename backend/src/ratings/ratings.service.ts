import { isRatingWindowOpen, RATING_AVERAGE_SAMPLE_SIZE, type RatingRequest } from '@adey/core';
import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { Clock } from '../common/clock';
import { Refusal } from '../common/refusal';
import { DatabaseService } from '../database/database.service';
import { createPlaceholders } from '../database/placeholders';
import { definePreparedQuery } from '../database/prepared-query';
import { ratings } from '../database/schema/ratings';
import { users } from '../database/schema/users';
import { getOwnTrip, lockUserStatus } from '../trips/trip.queries';

const insertRatingQuery = definePreparedQuery('insert_rating', (db) =>
  db
    .insert(ratings)
    .values(createPlaceholders(['tripId', 'fromUser', 'toUser', 'stars', 'comment', 'createdAt']))
    .onConflictDoNothing(),
);

const updateAverageQuery = definePreparedQuery('update_rating_average', (db) =>
  db
    .update(users)
    .set({
      ratingCount: sql`${users.ratingCount} + 1`,
      ratingAvg: sql`(
        select avg(stars) from (
          select ${ratings.stars} from ${ratings} where ${ratings.toUser} = ${users.id}
          order by ${ratings.createdAt} desc limit ${sql.raw(String(RATING_AVERAGE_SAMPLE_SIZE))}
        ) as latest_ratings
      )`,
    })
    .where(eq(users.id, sql.placeholder('toUser'))),
);

@Injectable()
export class RatingsService {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
  ) {}

  async rateTrip(
    fromUser: string,
    tripId: string,
    { stars, comment }: RatingRequest,
  ): Promise<void> {
    const now = this.clock.now();
    const trip = await getOwnTrip(this.database.db, tripId, fromUser);
    if (trip.status !== 'completed' || !trip.endedAt || !trip.driverId) {
      throw new Refusal('trip_not_completed', `Trip ${tripId} has status ${trip.status}`);
    }
    if (!isRatingWindowOpen(trip.endedAt, now)) {
      throw new Refusal(
        'rating_window_closed',
        `Trip ${tripId} ended at ${trip.endedAt.toISOString()}`,
      );
    }
    const toUser = fromUser === trip.passengerId ? trip.driverId : trip.passengerId;

    await this.database.runTransaction(async (tx) => {
      // The lock makes each average include the ratings committed just before it.
      const isRecipientDeleted = (await lockUserStatus(tx, toUser)) === 'deleted';
      const { rowCount } = await insertRatingQuery(tx.db).execute({
        tripId,
        fromUser,
        toUser,
        stars,
        comment: isRecipientDeleted ? null : comment,
        createdAt: now,
      });
      if (rowCount === 0)
        throw new Refusal('already_rated', `User ${fromUser} already rated trip ${tripId}`);
      await updateAverageQuery(tx.db).execute({ toUser });
    });
  }
}
