import { FOREGROUND_HEARTBEAT_MS, SECOND_MS } from '@adey/core';
import * as Location from 'expo-location';

import { convertToFix, type LocationSource } from './locationSource';

export const deviceLocationSource: LocationSource = {
  maxFixAgeMs: 30 * SECOND_MS,
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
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
