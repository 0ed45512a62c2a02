import {
  addMs,
  estimateTrip,
  getPreOrderWindowError,
  SEARCH_TIMEOUT_MS,
  UNCLAIMED_NOTICE_LEAD_MS,
  type FareRates,
  type Trip,
} from '@adey/core';
import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import type { Identity } from '../auth/identity-cache.service';
import { Clock } from '../common/clock';
import { Hook } from '../common/hook';
import { Refusal } from '../common/refusal';
import { DatabaseService, type Transaction } from '../database/database.service';
import { definePreparedQuery } from '../database/prepared-query';
import { buildRowJson } from '../database/row-json';
import { fareConfig } from '../database/schema/fares';
import type { TripRow } from '../database/schema/trips';
import { users, type UserRow } from '../database/schema/users';
import { toFareRates } from '../fares/fares.service';
import { PlacesService } from '../places/places.service';
import { assertInsideServiceArea } from '../places/service-area';
import { generatePin } from './boarding-pin.service';
import { assertWithinBookingLimits, listLimitingTrips } from './booking-limits';
import type { TripDetails } from './trip-details';
import { TripPublisherService } from './trip-publisher.service';
import { loadTripView } from './trip-view-loader';
import { insertTrip, type NewTrip } from './trip-writes';
import { getOwnTrip } from './trip.queries';
import { toTripView } from './trip.view';
import type { CreateTripDto } from './trips.dto';

const lockBookerQuery = definePreparedQuery('lock_booker', (db) =>
  db
    .select({ booker: buildRowJson(users), fares: buildRowJson(fareConfig) })
    .from(users)
    .leftJoin(fareConfig, sql`true`)
    .where(eq(users.id, sql.placeholder('userId')))
    .for('no key update', { of: users }),
);

/**
 * The lock orders a booking against her other bookings, her suspension and her deletion. The same
 * statement reads the current fare rates.
 */
async function lockActiveBooker(
  tx: Transaction,
  userId: string,
): Promise<{ booker: UserRow; fareRates: FareRates }> {
  const [row] = await lockBookerQuery(tx.db).execute({ userId });
  const status = row?.booker.status;
  if (status === 'suspended') throw new Refusal('suspended', `User ${userId} is suspended`);
  if (!row || status !== 'active')
    throw new Refusal('unauthenticated', `User ${userId} is deleted`);
  return { booker: row.booker, fareRates: toFareRates(row.fares) };
}

function assertWithinPreOrderWindow({ scheduledFor, createdAt }: TripRow): void {
  const code = scheduledFor && getPreOrderWindowError(scheduledFor, createdAt);
  if (code)
    throw new Refusal(code, 'scheduledFor must be from 30 minutes to 7 days ahead', {
      scheduledFor: code,
    });
}

@Injectable()
export class TripBookingService {
  /** Called in the transaction that creates a trip, and not for a repeated request. */
  readonly bookingHook = new Hook<[Transaction, TripDetails]>();

  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
    private readonly places: PlacesService,
    private readonly publisher: TripPublisherService,
  ) {}

  /** The booker is the passenger, or an operator who books for a caller. */
  async createTrip({ id: bookerId, role }: Identity, request: CreateTripDto): Promise<Trip> {
    assertInsideServiceArea({ pickup: request.pickup, destination: request.destination });
    return this.database.runTransaction(async (tx) => {
      const [{ booker, fareRates }, limitingTrips] = await Promise.all([
        lockActiveBooker(tx, bookerId),
        // An operator books for many callers, so no limit applies to her.
        role === 'passenger' ? listLimitingTrips(tx, bookerId, this.clock.now()) : [],
      ]);
      const newTrip = this.buildTrip(booker.id, request, fareRates);
      // The insert comes before the checks, so that a repeated request is never refused by them.
      const trip = await insertTrip(tx, newTrip, { actor: booker.role, actorId: booker.id });
      if (!trip)
        return loadTripView(tx.db, await getOwnTrip(tx.db, request.id, booker.id), booker.id);

      assertWithinPreOrderWindow(trip);
      assertWithinBookingLimits(trip, limitingTrips);
      const details = { ...trip, passenger: booker, driver: null };
      this.publisher.publishDetails(tx, details);
      await this.bookingHook.callListeners(tx, details);
      return toTripView(details, booker.id);
    });
  }

  private buildTrip(passengerId: string, request: CreateTripDto, fareRates: FareRates): NewTrip {
    const now = this.clock.now();
    const scheduledFor = request.scheduledFor ?? null;
    const noticeDueAt = scheduledFor && addMs(scheduledFor, -UNCLAIMED_NOTICE_LEAD_MS);
    return {
      id: request.id,
      status: scheduledFor ? 'scheduled' : 'searching',
      statusChangedAt: now,
      passengerId,
      riderName: request.rider?.name ?? null,
      riderPhone: request.rider?.phone ?? null,
      pickup: this.places.localizeStop(request.pickup),
      destination: this.places.localizeStop(request.destination),
      note: request.note ?? null,
      scheduledFor,
      // A passenger who books within the last hour already knows that nobody has claimed it.
      unclaimedNoticeDueAt: noticeDueAt && noticeDueAt > now ? noticeDueAt : null,
      searchExpiresAt: scheduledFor ? null : addMs(now, SEARCH_TIMEOUT_MS),
      pin: request.withPin ? generatePin() : null,
      fareRates,
      ...estimateTrip(fareRates, request.pickup, request.destination),
      createdAt: now,
    };
  }
}
