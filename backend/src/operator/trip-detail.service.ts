import {
  isTripLive,
  type OfferRecord,
  type OperatorTripDetail,
  type Position,
  type TransitionRecord,
} from '@adey/core';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { DatabaseService } from '../database/database.service';
import { tripOffers } from '../database/schema/offers';
import { ratings } from '../database/schema/ratings';
import { tripTransitions, type TripRow } from '../database/schema/trips';
import { users } from '../database/schema/users';
import { MeterService } from '../meter/meter.service';
import { PresenceService } from '../presence/presence.service';
import { createTripNotFound, findTrip } from '../trips/trip.queries';
import { loadOperatorTripViewer } from './operator-trip.view';
import { listRatings } from './rating.queries';

@Injectable()
export class TripDetailService {
  constructor(
    private readonly database: DatabaseService,
    private readonly meter: MeterService,
    private readonly presence: PresenceService,
  ) {}

  async getTripDetail(tripId: string): Promise<OperatorTripDetail> {
    const { db } = this.database;
    const trip = await findTrip(db, tripId);
    if (!trip) throw createTripNotFound(tripId);
    const toView = await loadOperatorTripViewer(db, [trip]);
    return {
      ...toView(trip),
      offers: await this.listOffers(tripId),
      transitions: await this.listTransitions(tripId),
      ratings: (await listRatings(db, eq(ratings.tripId, tripId))).items,
      track: await this.meter.getTrack(trip),
      carPosition: await this.findCarPosition(trip),
    };
  }

  private async listOffers(tripId: string): Promise<OfferRecord[]> {
    const rows = await this.database.db
      .select({
        id: tripOffers.id,
        driver: { id: users.id, name: users.name },
        pickupKm: tripOffers.pickupKm,
        sentAt: tripOffers.sentAt,
        response: tripOffers.response,
      })
      .from(tripOffers)
      .innerJoin(users, eq(users.id, tripOffers.driverId))
      .where(eq(tripOffers.tripId, tripId))
      .orderBy(tripOffers.sentAt);
    return rows.map((row) => ({ ...row, sentAt: row.sentAt.toISOString() }));
  }

  private async listTransitions(tripId: string): Promise<TransitionRecord[]> {
    const rows = await this.database.db
      .select({
        version: tripTransitions.version,
        status: tripTransitions.status,
        at: tripTransitions.at,
        actor: tripTransitions.actor,
        actorName: users.name,
        reason: tripTransitions.reason,
      })
      .from(tripTransitions)
      .leftJoin(users, eq(users.id, tripTransitions.actorId))
      .where(eq(tripTransitions.tripId, tripId))
      .orderBy(tripTransitions.version);
    return rows.map((row) => ({ ...row, at: row.at.toISOString() }));
  }

  private async findCarPosition(trip: TripRow): Promise<Position | null> {
    if (!trip.driverId || !isTripLive(trip)) return null;
    const presence = await this.presence.findPresence(trip.driverId);
    return presence
      ? { lat: presence.lat, lng: presence.lng, heading: presence.heading ?? undefined }
      : null;
  }
}
