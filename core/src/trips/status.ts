export const TRIP_STATUSES = [
  'searching',
  'scheduled',
  'assigned',
  'arriving',
  'arrived',
  'in_progress',
  'completed',
  'cancelled',
  'no_driver',
] as const;
export type TripStatus = (typeof TRIP_STATUSES)[number];

export const TRIP_ACTORS = ['passenger', 'driver', 'operator', 'system'] as const;
export type TripActor = (typeof TRIP_ACTORS)[number];

type AllowedTransitions = Partial<Record<TripStatus, readonly TripActor[]>>;

const DRIVER_REMOVAL_ACTORS = ['driver', 'operator', 'system'] as const;
const UNASSIGNED_CANCEL_ACTORS = ['passenger', 'operator', 'system'] as const;

const BEFORE_PICKUP_TRANSITIONS: AllowedTransitions = {
  searching: DRIVER_REMOVAL_ACTORS,
  scheduled: DRIVER_REMOVAL_ACTORS,
  cancelled: TRIP_ACTORS,
};

/** For each status, the statuses that can follow it and the actors who can cause them. */
const TRANSITIONS: Record<TripStatus, AllowedTransitions> = {
  scheduled: { assigned: ['driver'], searching: ['system'], cancelled: UNASSIGNED_CANCEL_ACTORS },
  searching: { assigned: ['driver'], no_driver: ['system'], cancelled: UNASSIGNED_CANCEL_ACTORS },
  assigned: { arriving: ['driver'], ...BEFORE_PICKUP_TRANSITIONS },
  arriving: { arrived: ['driver'], ...BEFORE_PICKUP_TRANSITIONS },
  arrived: { in_progress: ['driver'], ...BEFORE_PICKUP_TRANSITIONS },
  in_progress: { completed: ['driver', 'operator'] },
  completed: {},
  cancelled: {},
  no_driver: {},
};

export function canTransition(from: TripStatus, to: TripStatus, actor: TripActor): boolean {
  return TRANSITIONS[from][to]?.includes(actor) ?? false;
}

export function isFinalStatus(status: TripStatus): boolean {
  return status === 'completed' || status === 'cancelled' || status === 'no_driver';
}

/** Live is `searching` through `in_progress`, except a claimed pre-order before On my way. */
export function isTripLive({ status, claimed }: { status: TripStatus; claimed: boolean }): boolean {
  return !isFinalStatus(status) && status !== 'scheduled' && !claimed;
}
