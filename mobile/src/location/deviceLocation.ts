import { FOREGROUND_HEARTBEAT_MS, SECOND_MS } from '@adey/core';
import * as Location from 'expo-location';

import { convertToFix, type LocationPermission, type LocationSource } from './locationSource';

/** An approximate location is kilometres wide, which suits neither a pickup nor the meter. */
function convertToPermission({
  status,
  android,
  ios,
}: Location.LocationPermissionResponse): LocationPermission {
  const isApproximate = android?.accuracy === 'coarse' || ios?.accuracy === 'reduced';
  return status === 'granted' && isApproximate ? 'denied' : status;
}

export const deviceLocationSource: LocationSource = {
  maxFixAgeMs: 30 * SECOND_MS,
  getPermission: () => Location.getForegroundPermissionsAsync().then(convertToPermission),
  requestPermission: () => Location.requestForegroundPermissionsAsync().then(convertToPermission),
  watchPosition: (onFix, onError) => {
    const subscription = Location.watchPositionAsync(
      {
        accuracy: Location.Accuracy.High,
        timeInterval: FOREGROUND_HEARTBEAT_MS,
        distanceInterval: 0,
        // Closing this Android dialog returns to the app, which reopens the watcher and the dialog.
        mayShowUserSettingsDialog: false,
      },
      ({ coords }) => onFix(convertToFix(coords)),
      onError,
    ).catch(onError);
    return () => void subscription.then((watcher) => watcher?.remove());
  },
};
