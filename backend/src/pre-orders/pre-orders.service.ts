import {
  addMs,
  CLAIM_BUFFER_MS,
  MINUTE_MS,
  PRE_ORDER_RADIUS_KM,
  roundKm,
  snapToPrivacyGrid,
  type LatLng,
  type LocalizedStop,
  type OpenPreOrder,
  type Page,
  type Trip,
} from '@adey/core';
import { Injectable } from '@nestjs/common';
import { and, eq, lte, sql, type SQL } from 'drizzle-orm';
import { Clock } from '../common/clock';
import { Keyset, PAGE_QUERY_LIMIT, toPage, type PageQueryDto } from '../common/pagination';
import { Refusal } from '../common/refusal';
import { DatabaseService, type Transaction } from '../database/database.service';
import { driverPresence } from '../database/schema/presence';
import { trips, type TripRow } from '../database/schema/trips';
import { PlacesService } from '../places/places.service';
import { lockEligibleDriver } from '../presence/driver-eligibility';
import { buildDriverDistanceKm } from '../presence/presence.sql';
import { createAssignment } from '../trips/trip-change';
import { TripTransitionService } from '../trips/trip-transition.service';
import { loadTripView } from '../trips/trip-view-loader';
import { buildOpenTripsFilter, lockTrip } from '../trips/trip.queries';
import { buildPairingFilter, buildSnappedDegrees, PICKUP_LAT, PICKUP_LNG } from '../trips/trip.sql';
import { toTripView } from '../trips/trip.view';

const SOONEST_FIRST = new Keyset(trips.scheduledFor, trips.id, 'asc');

// Measured to the snapped pickup, so that a driver cannot locate the house by moving around it.
const SNAPPED_PICKUP_KM = buildDriverDistanceKm(
  buildSnappedDegrees(PICKUP_LAT),
  buildSnappedDegrees(PICKUP_LNG),
);

function buildClaimableFilter(driverId: string): SQL {
  return sql`${trips.endedAt} is null and ${trips.scheduledFor} is not null
    and ${trips.status} = 'scheduled' and ${buildPairingFilter(driverId)}`;
}

/** Whether `later` starts before `earlier`'s estimated duration and the buffer have passed. */
function startsBeforeEndOf(later: TripRow, earlier: TripRow): boolean {
  if (!later.scheduledFor || !earlier.scheduledFor) return false;
  return (
    later.scheduledFor < addMs(earlier.scheduledFor, earlier.estMin * MINUTE_MS + CLAIM_BUFFER_MS)
  );
}

async function assertClaimAllowed(
  { db }: Transaction,
  trip: TripRow,
  driverId: string,
): Promise<void> {
  const claimableCount = await db.$count(
    trips,
    and(eq(trips.id, trip.id), buildClaimableFilter(driverId)),
  );
  if (claimableCount === 0)
    throw new Refusal('pre_order_unavailable', `Trip ${trip.id} is not open for claims`);

  const openTrips = await db.select().from(trips).where(buildOpenTripsFilter(driverId));
  const overlapping = openTrips.find(
    (claim) => startsBeforeEndOf(trip, claim) && startsBeforeEndOf(claim, trip),
  );
  if (overlapping)
    throw new Refusal('claim_overlaps', `Trip ${trip.id} overlaps claimed trip ${overlapping.id}`);
}

@Injectable()
export class PreOrdersService {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
    private readonly places: PlacesService,
    private readonly transitions: TripTransitionService,
  ) {}

  async listOpenPreOrders(driverId: string, { cursor }: PageQueryDto): Promise<Page<OpenPreOrder>> {
    const rows = await this.database.runTransaction(async (tx) => {
      await lockEligibleDriver(tx, driverId, this.clock.now());
      return tx.db
        .select({
          trip: trips,
          scheduledFor: sql`${trips.scheduledFor}`.mapWith(trips.scheduledFor),
          pickupKm: SNAPPED_PICKUP_KM,
        })
        .from(trips)
        .innerJoin(driverPresence, eq(driverPresence.driverId, driverId))
        .where(
          and(
            buildClaimableFilter(driverId),
            lte(SNAPPED_PICKUP_KM, PRE_ORDER_RADIUS_KM),
            SOONEST_FIRST.getCondition(cursor),
          ),
        )
        .orderBy(...SOONEST_FIRST.order)
        .limit(PAGE_QUERY_LIMIT);
    });
    return toPage(
      rows,
      ({ trip, scheduledFor }) => ({ time: scheduledFor, id: trip.id }),
      ({ trip, scheduledFor, pickupKm }) => ({
        id: trip.id,
        scheduledFor: scheduledFor.toISOString(),
        pickup: this.toApproximateStop(trip.pickup),
        destination: this.toApproximateStop(trip.destination),
        pickupKm: roundKm(pickupKm),
        estFare: trip.estFare,
        estKm: trip.estKm,
        estMin: trip.estMin,
      }),
    );
  }

  claimPreOrder(driverId: string, tripId: string): Promise<Trip> {
    return this.database.runTransaction(async (tx) => {
      const car = await lockEligibleDriver(tx, driverId, this.clock.now());
      const trip = await lockTrip(tx, tripId);
      if (trip.driverId === driverId) return loadTripView(tx.db, trip, driverId);

      await assertClaimAllowed(tx, trip, driverId);
      const claimedTrip = await this.transitions.applyTransition(
        tx,
        trip,
        createAssignment(driverId, car),
      );
      return toTripView(claimedTrip, driverId);
    });
  }

  private toApproximateStop(stop: LatLng): LocalizedStop {
    const position = snapToPrivacyGrid(stop);
    const area = this.places.describeArea(position);
    return { ...position, address: area.en, addressEn: area.en, addressAm: area.am };
  }
}
