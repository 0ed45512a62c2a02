import { isRatingWindowOpen, type RatingRequest } from '@adey/core';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Refusal } from '../common/refusal';
import { DatabaseService } from '../database/database.service';
import { createTripNotFound } from '../trips/trip.queries';
import { addRatingQuery, findRatedTripQuery } from './rating.queries';

@Injectable()
export class RatingsService {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
  ) {}

  /** Starts again when another rating of the same person came first, so her average counts both. */
  async rateTrip(fromUser: string, tripId: string, request: RatingRequest): Promise<void> {
    const { db } = this.database;
    const [trip] = await findRatedTripQuery(db).execute({ tripId, fromUser });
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
    if (trip.isRated)
      throw new Refusal('already_rated', `User ${fromUser} already rated trip ${tripId}`);

    const [recipient] = await addRatingQuery(db).execute({
      ...trip,
      tripId,
      fromUser,
      stars: request.stars,
      // A comment can name the recipient.
      comment: trip.toUserStatus === 'deleted' ? null : request.comment,
      createdAt: now,
    });
    if (!recipient) await this.rateTrip(fromUser, tripId, request);
  }
}
