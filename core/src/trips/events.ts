import type { DriverPresence, Offer } from './driver-types';
import type { ReleasedTrip, Trip, TripPoint, TripPosition } from './types';

export interface TripEvents {
  offer: Offer;
  'offer:closed': { id: string };
  /** The server set the driver offline. */
  presence: DriverPresence;
  trip: Trip | ReleasedTrip;
  'trip:position': TripPosition;
  'trip:points': { tripId: string; points: TripPoint[] };
}
