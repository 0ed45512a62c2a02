import { useEffect } from 'react';

import type { Fix, LocationPermission } from '../location/locationSource';
import { usePositionStore, watchOwnPosition } from '../store/positionStore';

/** Keeps the shared watcher open while the component is mounted, without re-rendering it. */
export function useWatchOwnPosition(): void {
  useEffect(() => watchOwnPosition(), []);
}

export function useOwnPosition(): Fix | null {
  return usePositionStore((state) => state.fix);
}

export function useLocationPermission(): LocationPermission {
  return usePositionStore((state) => state.permission);
}
