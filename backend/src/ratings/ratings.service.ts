import { addMs, RATING_WINDOW_MS, type RatingRequest } from '@adey/core';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Refusal } from '../common/refusal';
import { DatabaseService } from '../database/database.service';
import { createTripNotFound } from '../trips/trip.queries';
import { addRatingQuery } from './rating.queries';

@Injectable()
export class RatingsService {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
  ) {}

  /** Starts again when another rating of the same person came first, so her average counts both. */
  async rateTrip(fromUser: string, tripId: string, request: RatingRequest): Promise<void> {
    const now = this.clock.now();
    const [result] = await addRatingQuery(this.database.db).execute({
      tripId,
      fromUser,
      stars: request.stars,
      comment: request.comment,
      createdAt: now,
      endedSince: addMs(now, -RATING_WINDOW_MS),
    });
    if (!result) throw createTripNotFound(tripId);
    if (result.refusalCode)
      throw new Refusal(result.refusalCode, `User ${fromUser} cannot rate trip ${tripId}`);
    if (!result.isAdded) await this.rateTrip(fromUser, tripId, request);
  }
}
