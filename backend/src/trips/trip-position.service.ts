import { estimateEtaMinutes, isTripLive, type Position, type TripPosition } from '@adey/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { and, sql } from 'drizzle-orm';
import { SweeperService } from '../common/sweeper.service';
import { DatabaseService } from '../database/database.service';
import { matchAny } from '../database/placeholders';
import { definePreparedQuery } from '../database/prepared-query';
import { IS_LIVE_WITH_DRIVER, trips, type TripRow } from '../database/schema/trips';
import { parsePosition } from '../presence/parse-position';
import { PositionWriterService } from '../presence/position-writer.service';
import type { DriverPosition } from '../presence/position.queries';
import { PresenceService } from '../presence/presence.service';
import { RealtimeService } from '../realtime/realtime.service';
import { TripProgressService } from './trip-progress.service';
import { getOwnTrip, lockTrip } from './trip.queries';

type TrackedTrip = Pick<TripRow, 'id' | 'status' | 'pickup' | 'destination'>;

const listTrackedTripsQuery = definePreparedQuery('list_tracked_trips', (db) =>
  db
    .select({
      id: trips.id,
      status: trips.status,
      pickup: trips.pickup,
      destination: trips.destination,
      passengerId: trips.passengerId,
      driverId: sql<string>`${trips.driverId}`,
    })
    .from(trips)
    .where(and(IS_LIVE_WITH_DRIVER, matchAny(trips.driverId, 'driverIds', 'uuid'))),
);

export function toTripPosition(trip: TrackedTrip, position: Position): TripPosition {
  const nextStop = trip.status === 'in_progress' ? trip.destination : trip.pickup;
  const etaMin = trip.status === 'arrived' ? 0 : estimateEtaMinutes(position, nextStop);
  return { tripId: trip.id, ...position, etaMin };
}

/** Shares the driver's position with the passenger while the trip is live. */
@Injectable()
export class TripPositionService implements OnModuleInit {
  constructor(
    private readonly database: DatabaseService,
    private readonly sweeper: SweeperService,
    private readonly realtime: RealtimeService,
    private readonly presence: PresenceService,
    private readonly positionWriter: PositionWriterService,
    private readonly progress: TripProgressService,
  ) {}

  onModuleInit(): void {
    this.positionWriter.busyPositionsHook.addListener((positions) =>
      this.relayPositions(positions),
    );
  }

  async findTripPosition(userId: string, tripId: string): Promise<TripPosition | null> {
    const trip = await getOwnTrip(this.database.db, tripId, userId);
    if (!trip.driverId || !isTripLive(trip)) return null;
    const position = parsePosition(await this.presence.findPresence(trip.driverId));
    return position && toTripPosition(trip, position);
  }

  private async relayPositions(positions: DriverPosition[]): Promise<void> {
    const positionsByDriver = new Map(
      positions.map(({ driverId, position }) => [driverId, position]),
    );
    const trackedTrips = await listTrackedTripsQuery(this.database.db).execute({
      driverIds: [...positionsByDriver.keys()],
    });
    for (const trip of trackedTrips) {
      const position = positionsByDriver.get(trip.driverId);
      if (position)
        this.realtime.emitToUser(trip.passengerId, 'trip:position', toTripPosition(trip, position));
    }
    const acceptedTrips = trackedTrips.filter(({ status }) => status === 'assigned');
    await this.sweeper.processRows(acceptedTrips, ({ id, driverId }) =>
      this.markArriving(id, driverId),
    );
  }

  private async markArriving(tripId: string, driverId: string): Promise<void> {
    await this.database.runTransaction(async (tx) => {
      const trip = await lockTrip(tx, tripId);
      if (trip.status === 'assigned' && trip.driverId === driverId)
        await this.progress.markArriving(tx, trip);
    });
  }
}
