import {
  getFirstName,
  isTripLive,
  SECOND_MS,
  SHARE_LINK_GRACE_MS,
  type Car,
  type FollowState,
  type FollowStatus,
  type Language,
  type LatLng,
  type TripStatus,
} from '@adey/core';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Clock } from '../../common/clock';
import { DatabaseService } from '../../database/database.service';
import { shareLinks } from '../../database/schema/sharing';
import { trips, type TripRow } from '../../database/schema/trips';
import { users, type UserRow } from '../../database/schema/users';
import { PresenceService } from '../../presence/presence.service';
import { loadTripDetails } from '../../trips/trip-details';
import { toTripPosition } from '../../trips/trip-position.service';
import { isTripParty } from '../../trips/trip.queries';
import { getIncident } from '../incidents/incident.queries';
import { formatCar } from '../safety-texts';

const FOLLOW_STATUSES: Record<TripStatus, FollowStatus> = {
  searching: 'searching',
  scheduled: 'searching',
  assigned: 'to_pickup',
  arriving: 'to_pickup',
  arrived: 'at_pickup',
  in_progress: 'in_progress',
  completed: 'arrived',
  cancelled: 'cancelled',
  no_driver: 'cancelled',
};

function toFollowedDriver(name: string | undefined, car: Car | null): FollowState['driver'] {
  return name && car
    ? { firstName: getFirstName(name), plate: car.plate, car: formatCar(car) }
    : undefined;
}

/** Decides what the holder of a share link sees. */
@Injectable()
export class FollowService {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
    private readonly presence: PresenceService,
  ) {}

  /** Returns null for a link that is unknown, revoked or expired. */
  async findLinkState(
    token: string,
  ): Promise<{ state: FollowState; ownerLanguage: Language } | null> {
    // PostgreSQL rejects a NUL byte in a text parameter.
    if (!/^[\w-]+$/.test(token)) return null;
    const [link] = await this.database.db
      .select({ owner: users, trip: trips, incidentId: shareLinks.incidentId })
      .from(shareLinks)
      .innerJoin(users, eq(users.id, shareLinks.ownerId))
      .leftJoin(trips, eq(trips.id, shareLinks.tripId))
      .where(eq(shareLinks.token, token));
    if (!link) return null;

    const { owner, trip, incidentId } = link;
    const state = incidentId
      ? await this.getSosState(owner, incidentId)
      : trip && (await this.getTripState(owner, trip));
    return state && { state, ownerLanguage: owner.language };
  }

  private async getTripState(owner: UserRow, trip: TripRow): Promise<FollowState | null> {
    // A driver who gave the trip up must not follow it through her own link.
    if (!isTripParty(trip, owner.id)) return null;
    const status = trip.claimed ? 'claimed' : FOLLOW_STATUSES[trip.status];
    if (trip.endedAt) return this.getFinalState(status, trip.endedAt);

    const { driver } = await loadTripDetails(this.database.db, trip);
    const presence =
      driver && isTripLive(trip) ? await this.presence.findPresence(driver.id) : undefined;
    const position = presence && this.toFollowedPosition(presence, presence.updatedAt);
    const riderName = owner.id === trip.passengerId ? trip.riderName : null;
    return {
      status,
      firstName: getFirstName(riderName ?? owner.name),
      driver: toFollowedDriver(driver?.name, trip.car),
      position,
      etaMin: position && toTripPosition(trip, position).etaMin,
    };
  }

  private async getSosState(owner: UserRow, incidentId: string): Promise<FollowState | null> {
    const { closedAt, people, car, position, positionAt } = await getIncident(
      this.database.db,
      incidentId,
    );
    if (closedAt) return this.getFinalState('sos_closed', closedAt);
    return {
      status: 'sos',
      firstName: getFirstName(owner.name),
      driver: toFollowedDriver(people.find(({ role }) => role === 'driver')?.name, car),
      position: position && positionAt ? this.toFollowedPosition(position, positionAt) : undefined,
    };
  }

  private getFinalState(status: FollowStatus, endedAt: Date): FollowState | null {
    return this.getAgeMs(endedAt) < SHARE_LINK_GRACE_MS ? { status } : null;
  }

  private toFollowedPosition({ lat, lng }: LatLng, at: Date): FollowState['position'] {
    return { lat, lng, ageSeconds: Math.round(this.getAgeMs(at) / SECOND_MS) };
  }

  private getAgeMs(time: Date): number {
    return Math.max(0, this.clock.now().getTime() - time.getTime());
  }
}
