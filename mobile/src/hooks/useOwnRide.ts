import { isTripLive, type Trip } from '@adey/core';
import { useCurrentTrips } from './useTrips';

/** The live or just-ended trip on which the user herself travels, not one booked for a rider. */
export function useOwnRide(): Trip | null {
  const trips = useCurrentTrips().filter((trip) => !trip.rider);
  return trips.find(isTripLive) ?? trips[0] ?? null;
}
