import { canTransition } from '../trips';
import type { OperatorTrip } from './trip-types';

/** Each is the last segment of `POST /operator/trips/:id/…`. */
const TRIP_CORRECTIONS = ['review', 'fare', 'return-to-search', 'cancel', 'end'] as const;
export type TripCorrection = (typeof TRIP_CORRECTIONS)[number];

export function getAvailableCorrections({
  status,
  reviewFlag,
}: Pick<OperatorTrip, 'status' | 'reviewFlag'>): TripCorrection[] {
  const isAvailable: Record<TripCorrection, boolean> = {
    review: reviewFlag !== null,
    fare: status === 'completed',
    'return-to-search': canTransition(status, 'searching', 'operator'),
    cancel: canTransition(status, 'cancelled', 'operator'),
    end: canTransition(status, 'completed', 'operator'),
  };
  return TRIP_CORRECTIONS.filter((correction) => isAvailable[correction]);
}
