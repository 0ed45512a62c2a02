import { calculateFare, canTransition, isFinalStatus, isTripLive } from '@adey/core';
import { sql } from 'drizzle-orm';
import { DatabaseService } from '../../src/database/database.service';
import { tripOffers } from '../../src/database/schema/offers';
import { driverPresence } from '../../src/database/schema/presence';
import { trips, tripTransitions } from '../../src/database/schema/trips';
import type { TestServer } from '../support';

function readSnapshot(server: TestServer) {
  return server.app.get(DatabaseService).runTransaction(async ({ db }) => {
    await db.execute(sql`set transaction isolation level repeatable read`);
    return {
      tripRows: await db.select().from(trips),
      offers: await db.select().from(tripOffers),
      presences: await db.select().from(driverPresence),
      transitions: await db.select().from(tripTransitions).orderBy(tripTransitions.version),
    };
  });
}

function findDuplicates(values: unknown[]) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

/** Checks what must hold in the database after any sequence of requests and a sweep. */
export async function expectInvariants(server: TestServer) {
  const now = server.clock.now();
  const { tripRows, offers, presences, transitions } = await readSnapshot(server);
  const pendingOffers = offers.filter(({ response }) => response === 'pending');
  const searches = tripRows.filter(({ status }) => status === 'searching');
  const busyDriverIds = tripRows.filter(isTripLive).flatMap(({ driverId }) => driverId ?? []);
  const getHistory = (tripId: string) => transitions.filter((row) => row.tripId === tripId);

  const violations = {
    driversOnTwoTrips: findDuplicates(busyDriverIds),
    driversWithTwoOffers: findDuplicates(pendingOffers.map(({ driverId }) => driverId)),
    tripsWithTwoOffers: findDuplicates(pendingOffers.map(({ tripId }) => tripId)),
    offersWithoutSearch: pendingOffers.filter(
      ({ tripId }) => !searches.some(({ id }) => id === tripId),
    ),
    overdueOffers: pendingOffers.filter(({ expiresAt }) => expiresAt <= now),
    overdueSearches: searches.filter(({ searchExpiresAt }) => searchExpiresAt! <= now),
    wrongBusyFlags: presences.filter(
      ({ busy, driverId }) => busy !== busyDriverIds.includes(driverId),
    ),
    wrongEndTimes: tripRows.filter(
      ({ status, endedAt }) => isFinalStatus(status) !== (endedAt !== null),
    ),
    statusesWithoutHistory: tripRows.filter(
      ({ id, status }) => getHistory(id).at(-1)?.status !== status,
    ),
    illegalTransitions: tripRows.flatMap(({ id }) =>
      getHistory(id).filter(
        (row, index, history) =>
          index > 0 && !canTransition(history[index - 1]!.status, row.status, row.actor),
      ),
    ),
    wrongFares: tripRows.filter(
      (trip) =>
        trip.status === 'completed' &&
        trip.finalFare !== calculateFare(trip.fareRates, trip.actualKm!, trip.actualMin!),
    ),
  };
  expect(Object.entries(violations).filter(([, rows]) => rows.length > 0)).toEqual([]);
}
