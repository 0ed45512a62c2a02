import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Refusal } from '../common/refusal';
import { DatabaseService } from '../database/database.service';
import { blockedPairs } from '../database/schema/blocks';
import { DispatchService } from '../dispatch/dispatch.service';
import { findPendingTripOffer } from '../dispatch/offer.queries';
import { TripReleaseService } from '../trips/trip-release.service';
import { listAssignedDrivers, lockOpenTrips } from '../trips/trip.queries';
import { assertBookedInApp, getReportableTrip } from './trip-party';

@Injectable()
export class BlocksService {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
    private readonly release: TripReleaseService,
    private readonly dispatch: DispatchService,
  ) {}

  /** A passenger can also block a driver who has since given the trip up. */
  blockOtherParty(userId: string, tripId: string): Promise<void> {
    return this.database.runTransaction(async (tx) => {
      const now = this.clock.now();
      const trip = await getReportableTrip(tx.db, tripId, userId, now);
      await assertBookedInApp(tx.db, trip);
      const { passengerId } = trip;
      const [latestDriver] = await listAssignedDrivers(tx.db, tripId);
      const driverId = trip.driverId ?? latestDriver?.id;
      if (!driverId) throw new Refusal('trip_not_matched', `Trip ${tripId} has had no driver`);

      await tx.db
        .insert(blockedPairs)
        .values({ passengerId, driverId, createdAt: now })
        .onConflictDoNothing();

      // A pending offer or an existing claim would bring the pair together again.
      for (const openTrip of await lockOpenTrips(tx, passengerId)) {
        const offer = await findPendingTripOffer(tx.db, openTrip.id);
        if (offer?.driverId === driverId) await this.dispatch.withdrawDriverOffer(tx, driverId);
        if (!openTrip.claimed || openTrip.driverId !== driverId) continue;
        await this.release.returnToSearch(tx, openTrip, {
          actor: 'system',
          reason: 'blocked',
          cause: 'driver_cancelled',
        });
      }
    });
  }
}
