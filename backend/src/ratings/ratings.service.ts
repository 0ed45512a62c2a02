import { isRatingWindowOpen, type RatingRequest } from '@adey/core';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Refusal } from '../common/refusal';
import { DatabaseService } from '../database/database.service';
import { createTripNotFound } from '../trips/trip.queries';
import { addRatingQuery, lockRecipientQuery } from './rating.queries';

@Injectable()
export class RatingsService {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
  ) {}

  rateTrip(fromUser: string, tripId: string, { stars, comment }: RatingRequest): Promise<void> {
    return this.database.runTransaction(async ({ db }) => {
      const [trip] = await lockRecipientQuery(db).execute({ tripId, fromUser });
      if (!trip) throw createTripNotFound(tripId);
      if (trip.status !== 'completed' || !trip.endedAt) {
        throw new Refusal('trip_not_completed', `Trip ${tripId} has status ${trip.status}`);
      }
      const now = this.clock.now();
      if (!isRatingWindowOpen(trip.endedAt, now)) {
        throw new Refusal(
          'rating_window_closed',
          `Trip ${tripId} ended at ${trip.endedAt.toISOString()}`,
        );
      }
      const { rowCount } = await addRatingQuery(db).execute({
        tripId,
        fromUser,
        toUser: trip.recipientId,
        stars,
        // A comment can name the recipient.
        comment: trip.recipientStatus === 'deleted' ? null : comment,
        createdAt: now,
      });
      if (rowCount === 0)
        throw new Refusal('already_rated', `User ${fromUser} already rated trip ${tripId}`);
    });
  }
}
