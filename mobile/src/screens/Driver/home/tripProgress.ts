import type { LocalizedStop, TripStatus } from '@adey/core';

export interface NextStop {
  kind: 'pickup' | 'destination';
  stop: LocalizedStop;
}

interface Route {
  pickup: LocalizedStop;
  destination: LocalizedStop;
  /** Absent in an offer. */
  status?: TripStatus;
}

export function getNextStop(route: Route): NextStop {
  const kind = route.status === 'in_progress' ? 'destination' : 'pickup';
  return { kind, stop: route[kind] };
}

/** The stages of a live trip as the driver sees them: `assigned` and `arriving` are one. */
type TripStage = 'toPickup' | 'atPickup' | 'toDestination';

export function getTripStage(status: TripStatus): TripStage {
  if (status === 'in_progress') return 'toDestination';
  return status === 'arrived' ? 'atPickup' : 'toPickup';
}
