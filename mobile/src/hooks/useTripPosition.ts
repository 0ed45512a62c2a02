import { filterTrack, type TripPoint, type TripPosition } from '@adey/core';
import { useMemo } from 'react';

import { useTripPositionStore } from '../store/tripPositionStore';

export function useDriverPosition(tripId: string): TripPosition | null {
  return useTripPositionStore((state) => state.positions[tripId] ?? null);
}

export function useDriverEta(tripId: string): number | null {
  return useTripPositionStore((state) => state.positions[tripId]?.etaMin ?? null);
}

/** The track so far in time order, without the fixes that the meter rejects. */
export function useTripTrack(tripId: string): TripPoint[] {
  const points = useTripPositionStore((state) => state.tracks[tripId]);
  return useMemo(() => filterTrack(points ?? []), [points]);
}
