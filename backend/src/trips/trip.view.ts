import {
  getDriverRating,
  getFirstName,
  isTripLive,
  type Car,
  type ReleasedTrip,
  type Rider,
  type Trip,
  type TripDriver,
  type TripPassenger,
} from '@adey/core';
import type { TripRow } from '../database/schema/trips';
import { getPhotoUrl } from '../common/photo-url';
import type { TripDetails } from './trip-details';

const ERASED_CAR: Car = { plate: '', carMake: '', carModel: '', carColour: '' };

function toIsoTimestamp(time: Date | null): string | null {
  return time?.toISOString() ?? null;
}

/** The person whom the driver picks up: the rider, when the trip was booked for someone else. */
export function toPassengerSummary({ passenger, riderName }: TripDetails): TripPassenger {
  return {
    firstName: getFirstName(riderName ?? passenger.name),
    // An operator's average mixes the ratings of all her callers.
    rating: passenger.role === 'operator' ? null : passenger.ratingAvg,
  };
}

function toPassengerView(trip: TripDetails): TripPassenger {
  const phone = isTripLive(trip) ? (trip.riderPhone ?? trip.passenger.phone) : undefined;
  return { ...toPassengerSummary(trip), phone };
}

function toDriverView(trip: TripDetails): TripDriver | undefined {
  const { driver } = trip;
  if (!driver) return undefined;
  return {
    name: driver.name,
    photoUrl: getPhotoUrl(driver.photoId),
    rating: getDriverRating(driver),
    ...(trip.car ?? ERASED_CAR),
    phone: isTripLive(trip) ? driver.phone : undefined,
  };
}

function toRider({ riderName, riderPhone }: TripRow): Rider | undefined {
  return riderName && riderPhone ? { name: riderName, phone: riderPhone } : undefined;
}

export function toReleasedTripView({ id, status, version }: TripRow): ReleasedTrip {
  return { id, status, version };
}

/** The trip as the user `readerId` may see it. */
export function toTripView(
  trip: TripDetails,
  readerId: string,
  givenStars: number | null = null,
): Trip {
  const isPassenger = readerId === trip.passengerId;
  return {
    id: trip.id,
    status: trip.status,
    version: trip.version,
    passengerId: trip.passengerId,
    driverId: trip.driverId,
    pickup: trip.pickup,
    destination: trip.destination,
    note: trip.note,
    scheduledFor: toIsoTimestamp(trip.scheduledFor),
    claimed: trip.claimed,
    statusCause: trip.statusCause,
    fareRates: trip.fareRates,
    estFare: trip.estFare,
    estKm: trip.estKm,
    estMin: trip.estMin,
    actualKm: trip.actualKm,
    actualMin: trip.actualMin,
    finalFare: trip.finalFare,
    fareCorrected: trip.fareCorrected,
    cancelledBy: trip.cancelledBy,
    lateCancel: trip.lateCancel,
    createdAt: trip.createdAt.toISOString(),
    searchExpiresAt: toIsoTimestamp(trip.searchExpiresAt),
    assignedAt: toIsoTimestamp(trip.assignedAt),
    arrivedAt: toIsoTimestamp(trip.arrivedAt),
    noShowAllowedAt: toIsoTimestamp(trip.noShowAllowedAt),
    startedAt: toIsoTimestamp(trip.startedAt),
    endedAt: toIsoTimestamp(trip.endedAt),
    withPin: trip.pin !== null,
    pin: isPassenger ? (trip.pin ?? undefined) : undefined,
    rider: isPassenger ? toRider(trip) : undefined,
    givenStars,
    passenger: toPassengerView(trip),
    driver: toDriverView(trip),
  };
}
