import { SECOND_MS } from '@adey/core';

import { convertToFix, type LocationSource } from './locationSource';

const PERMISSION_FIX_TIMEOUT_MS = SECOND_MS;

// expo-location's browser watcher reports no errors, so this uses the Geolocation API directly.
export const deviceLocationSource: LocationSource = {
  getPermission: async () => {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'prompt' ? 'undetermined' : state;
  },
  // A browser prompts only when a position is requested. The timeout starts after the answer.
  requestPermission: () =>
    new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        () => resolve('granted'),
        (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
        { timeout: PERMISSION_FIX_TIMEOUT_MS, maximumAge: Infinity },
      );
    }),
  watchPosition: (onFix, onError) => {
    const watchId = navigator.geolocation.watchPosition(
      ({ coords }) => onFix(convertToFix(coords)),
      onError,
      { enableHighAccuracy: true },
    );
    return () => navigator.geolocation.clearWatch(watchId);
  },
};
