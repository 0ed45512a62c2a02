import {
  addMs,
  RIDE_CHECK_TIMEOUT_MS,
  SECOND_MS,
  type RideCheck,
  type RideCheckAnswer,
  type RideCheckCause,
  type TripParty,
} from '@adey/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { and, desc, eq, isNotNull, isNull, lte, type SQL } from 'drizzle-orm';
import { Clock } from '../../common/clock';
import { SweeperService } from '../../common/sweeper.service';
import { DatabaseService, type Executor, type Transaction } from '../../database/database.service';
import { rideChecks, type RideCheckRow } from '../../database/schema/ride-checks';
import type { TripRow } from '../../database/schema/trips';
import type { UserRow } from '../../database/schema/users';
import { RealtimeService } from '../../realtime/realtime.service';
import { getOwnTrip, lockTrip } from '../../trips/trip.queries';
import { IncidentWriterService } from '../incidents/incident-writer.service';
import { getTripParty, lockOwnTrip } from '../trip-party';

function toRideCheckView({ id, tripId, cause }: RideCheckRow): RideCheck {
  return { id, tripId, cause };
}

function buildUnansweredFilter(trip: TripRow, userId: string): SQL | undefined {
  return and(
    eq(rideChecks.tripId, trip.id),
    eq(rideChecks.party, getTripParty(trip, userId)),
    isNull(rideChecks.answer),
    // A late answer still counts during the trip.
    trip.endedAt ? isNotNull(rideChecks.answerDueAt) : undefined,
  );
}

async function findUnansweredCheck(
  db: Executor,
  trip: TripRow,
  userId: string,
): Promise<RideCheckRow | undefined> {
  const [check] = await db
    .select()
    .from(rideChecks)
    .where(buildUnansweredFilter(trip, userId))
    .orderBy(desc(rideChecks.askedAt))
    .limit(1);
  return check;
}

/** Asks "Are you all right?", and opens an incident when either party says no or nothing. */
@Injectable()
export class RideChecksService implements OnModuleInit {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
    private readonly sweeper: SweeperService,
    private readonly realtime: RealtimeService,
    private readonly incidentWriter: IncidentWriterService,
  ) {}

  onModuleInit(): void {
    this.sweeper.registerTask({
      name: 'expire-ride-checks',
      intervalMs: SECOND_MS,
      run: () => this.expireDueChecks(),
    });
  }

  async askParties(tx: Transaction, trip: TripRow, cause: RideCheckCause): Promise<void> {
    const askedAt = this.clock.now();
    const answerDueAt = addMs(askedAt, RIDE_CHECK_TIMEOUT_MS);
    // Someone who booked for a rider is not in the car.
    const parties: TripParty[] = trip.riderPhone ? ['driver'] : ['passenger', 'driver'];
    const checks = await tx.db
      .insert(rideChecks)
      .values(parties.map((party) => ({ tripId: trip.id, party, cause, askedAt, answerDueAt })))
      .returning();

    tx.afterCommit(() => {
      for (const check of checks) {
        const userId = check.party === 'driver' ? trip.driverId : trip.passengerId;
        if (userId) this.realtime.emitToUser(userId, 'trip:check', toRideCheckView(check));
      }
    });
  }

  async findCheck(userId: string, tripId: string): Promise<RideCheck | null> {
    const { db } = this.database;
    const check = await findUnansweredCheck(db, await getOwnTrip(db, tripId, userId), userId);
    return check ? toRideCheckView(check) : null;
  }

  /** Does nothing without an unanswered check, so it is safe to repeat. */
  answerCheck(user: UserRow, tripId: string, answer: RideCheckAnswer): Promise<void> {
    return this.database.runTransaction(async (tx) => {
      const trip = await lockOwnTrip(tx, tripId, user.id);
      const check = await findUnansweredCheck(tx.db, trip, user.id);
      if (!check) return;
      await tx.db
        .update(rideChecks)
        .set({ answer, answerDueAt: null })
        .where(buildUnansweredFilter(trip, user.id));
      if (answer === 'not_ok') {
        await this.incidentWriter.openIncident(tx, {
          kind: check.cause,
          urgent: true,
          trip,
          reporter: user,
        });
      }
    });
  }

  private async expireDueChecks(): Promise<void> {
    const dueChecks = await this.database.db
      .select()
      .from(rideChecks)
      .where(lte(rideChecks.answerDueAt, this.clock.now()));
    await this.sweeper.processRows(dueChecks, (check) =>
      this.database.runTransaction((tx) => this.expireCheck(tx, check)),
    );
  }

  private async expireCheck(tx: Transaction, { id, tripId, cause }: RideCheckRow): Promise<void> {
    const trip = await lockTrip(tx, tripId);
    const { rowCount } = await tx.db
      .update(rideChecks)
      .set({ answerDueAt: null })
      .where(and(eq(rideChecks.id, id), isNotNull(rideChecks.answerDueAt)));
    if (rowCount) await this.incidentWriter.openTripIncidentOnce(tx, { kind: cause, trip });
  }
}
