import { BACKGROUND_HEARTBEAT_MS, FOREGROUND_HEARTBEAT_MS, SECOND_MS } from '@adey/core';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { convertToFix, type BackgroundLocation } from './locationSource';

const TASK_NAME = 'adey-driver-location';

export const backgroundLocation: BackgroundLocation = {
  defineTask: (handleFixes) => {
    TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
      TASK_NAME,
      ({ data, error }) => {
        const locations = error ? [] : data.locations;
        // The timestamps may come from a wrong device clock, so only their differences are used.
        const newestMs = Math.max(...locations.map(({ timestamp }) => timestamp));
        const fixes = locations.map(({ coords, timestamp }) => ({
          ...convertToFix(coords),
          ageMs: newestMs - timestamp,
        }));
        return handleFixes(fixes.sort((a, b) => b.ageMs - a.ageMs));
      },
    );
  },

  start: ({ title, body }) =>
    Location.startLocationUpdatesAsync(TASK_NAME, {
      accuracy: Location.Accuracy.High,
      activityType: Location.ActivityType.AutomotiveNavigation,
      // The meter gets a fix every 5 s, in batches of three. The margin allows for jitter.
      timeInterval: FOREGROUND_HEARTBEAT_MS,
      deferredUpdatesInterval: BACKGROUND_HEARTBEAT_MS - SECOND_MS / 2,
      // A parked driver must keep sending heartbeats.
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      // A foreground service needs only the while-in-use permission.
      foregroundService: { notificationTitle: title, notificationBody: body },
    }),

  stop: async () => {
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },
};
