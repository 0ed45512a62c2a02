import {
  addMs,
  isLateCancel,
  NO_SHOW_WAIT_MS,
  SEARCH_TIMEOUT_MS,
  UNCLAIMED_NOTICE_LEAD_MS,
  type Car,
  type StatusCause,
  type TripActor,
  type TripStatus,
} from '@adey/core';
import type { TripRow } from '../database/schema/trips';
import type { MeterReading } from '../meter/meter.service';

/** The columns that a transition can write. */
export const TRANSITION_COLUMNS = [
  'version',
  'status',
  'statusChangedAt',
  'statusCause',
  'driverId',
  'car',
  'claimed',
  'unclaimedNoticeDueAt',
  'searchExpiresAt',
  'noShowAllowedAt',
  'pinFailureCount',
  'pinLockedUntil',
  'actualKm',
  'actualMin',
  'finalFare',
  'reviewFlag',
  'cancelledBy',
  'lateCancel',
  'assignedAt',
  'arrivedAt',
  'startedAt',
  'endedAt',
] as const;
type TransitionFields = Partial<Pick<TripRow, (typeof TRANSITION_COLUMNS)[number]>>;

/** Who causes a transition, and why. */
export interface ChangeOrigin {
  actor: TripActor;
  actorId?: string | null;
  /** Stored for operators only. */
  reason?: string | null;
  /** Shown to both parties. A change by an operator always has the cause `operator`. */
  cause?: StatusCause;
}

export interface TripChange extends ChangeOrigin {
  status: TripStatus;
  /** Defaults to the current time. */
  at?: Date;
  fields?: Pick<TripRow, 'driverId' | 'car'> | MeterReading;
}

const UNASSIGNED_FIELDS: TransitionFields = {
  driverId: null,
  car: null,
  assignedAt: null,
  arrivedAt: null,
  noShowAllowedAt: null,
  pinFailureCount: 0,
  pinLockedUntil: null,
};

export function createAssignment(driverId: string, car: Car): TripChange {
  return { status: 'assigned', actor: 'driver', actorId: driverId, fields: { driverId, car } };
}

/** Clamps the time of a tap between the previous transition and `now`. */
export function clampTapTime(trip: TripRow, tappedAt: Date | undefined, now: Date): Date {
  const latestMs = Math.min((tappedAt ?? now).getTime(), now.getTime());
  return new Date(Math.max(latestMs, trip.statusChangedAt.getTime()));
}

function getNoShowAllowedAt({ scheduledFor }: TripRow, now: Date): Date {
  // The wait counts from receipt, not from the tap, so a backdated Arrived cannot shorten it.
  const waitEnd = addMs(now, NO_SHOW_WAIT_MS);
  return scheduledFor && scheduledFor > waitEnd ? scheduledFor : waitEnd;
}

function getStatusFields(
  trip: TripRow,
  { status, actor }: TripChange,
  at: Date,
  now: Date,
): TransitionFields {
  const { scheduledFor } = trip;
  switch (status) {
    case 'searching':
      return { ...UNASSIGNED_FIELDS, searchExpiresAt: addMs(now, SEARCH_TIMEOUT_MS) };
    case 'scheduled':
      return {
        ...UNASSIGNED_FIELDS,
        unclaimedNoticeDueAt: scheduledFor && addMs(scheduledFor, -UNCLAIMED_NOTICE_LEAD_MS),
      };
    case 'assigned':
      return { assignedAt: at, claimed: trip.status === 'scheduled' };
    case 'arriving':
      return {};
    case 'arrived':
      return { arrivedAt: at, noShowAllowedAt: getNoShowAllowedAt(trip, now) };
    case 'in_progress':
      return { startedAt: at };
    case 'completed':
    case 'no_driver':
      return { endedAt: at };
    case 'cancelled':
      return {
        endedAt: at,
        cancelledBy: actor === 'operator' ? 'system' : actor,
        lateCancel:
          actor === 'passenger' && scheduledFor !== null && isLateCancel(scheduledFor, now),
      };
  }
}

/** Returns the trip as it is after `change`. */
export function applyChange(trip: TripRow, change: TripChange, now: Date): TripRow {
  const at = clampTapTime(trip, change.at, now);
  return {
    ...trip,
    version: trip.version + 1,
    status: change.status,
    statusChangedAt: at,
    statusCause: change.actor === 'operator' ? 'operator' : (change.cause ?? null),
    claimed: false,
    searchExpiresAt: null,
    unclaimedNoticeDueAt: null,
    ...getStatusFields(trip, change, at, now),
    ...change.fields,
  };
}
