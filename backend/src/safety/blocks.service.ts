import { Injectable } from '@nestjs/common';
import { and, desc, eq } from 'drizzle-orm';
import { Clock } from '../common/clock';
import { Refusal } from '../common/refusal';
import { DatabaseService, type Executor } from '../database/database.service';
import { blockedPairs } from '../database/schema/blocks';
import { tripTransitions } from '../database/schema/trips';
import { TripReleaseService } from '../trips/trip-release.service';
import { lockOpenTrips } from '../trips/trip.queries';
import { assertBookedInApp, getReportableTrip } from './trip-party';

async function findLatestDriverId(db: Executor, tripId: string): Promise<string | null> {
  const [assignment] = await db
    .select()
    .from(tripTransitions)
    .where(and(eq(tripTransitions.tripId, tripId), eq(tripTransitions.status, 'assigned')))
    .orderBy(desc(tripTransitions.version))
    .limit(1);
  return assignment?.actorId ?? null;
}

@Injectable()
export class BlocksService {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
    private readonly release: TripReleaseService,
  ) {}

  /** A passenger can also block a driver who has since given the trip up. */
  blockOtherParty(userId: string, tripId: string): Promise<void> {
    return this.database.runTransaction(async (tx) => {
      const now = this.clock.now();
      const trip = await getReportableTrip(tx.db, tripId, userId, now);
      await assertBookedInApp(tx.db, trip);
      const { passengerId } = trip;
      const driverId = trip.driverId ?? (await findLatestDriverId(tx.db, tripId));
      if (!driverId) throw new Refusal('trip_not_matched', `Trip ${tripId} has had no driver`);

      await tx.db
        .insert(blockedPairs)
        .values({ passengerId, driverId, createdAt: now })
        .onConflictDoNothing();

      // An existing claim would bring the pair together again. It ends like a dropped claim.
      for (const openTrip of await lockOpenTrips(tx, passengerId)) {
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
