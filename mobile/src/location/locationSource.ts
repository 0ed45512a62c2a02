import type { Position } from '@adey/core';

export interface Fix extends Position {
  /** Horizontal accuracy in metres. */
  accuracy?: number;
}

export interface TimedFix extends Fix {
  /** When the fix was taken, on the server's clock. */
  atMs: number;
}

export type LocationPermission = 'undetermined' | 'granted' | 'denied';

export interface LocationSource {
  getPermission: () => Promise<LocationPermission>;
  requestPermission: () => Promise<LocationPermission>;
  /** Returns a function that stops the watcher. */
  watchPosition: (onFix: (fix: Fix) => void, onError: () => void) => () => void;
  /** The age at which a fix is stale. Absent for a source that reports only when it moves. */
  maxFixAgeMs?: number;
}

export interface BatchedFix extends Fix {
  /** The time from this fix to the newest fix of its batch. */
  ageMs: number;
}

export interface BackgroundLocation {
  /** Must be called at module scope, since the system can start the app without any screen. */
  defineTask: (handleFixes: (oldestFirst: BatchedFix[]) => Promise<void>) => void;
  /** Rejects on Android unless the app is in the foreground. */
  start: (notification: { title: string; body: string }) => Promise<void>;
  stop: () => Promise<void>;
}

interface Coordinates {
  latitude: number;
  longitude: number;
  heading: number | null;
  accuracy: number | null;
}

/** Platforms report an unknown heading or accuracy as null, NaN or a negative number. */
function roundIfKnown(value: number | null): number | undefined {
  return value !== null && value >= 0 ? Math.floor(value) : undefined;
}

/** Coordinates are rounded to about 10 cm, since further digits only cost mobile data. */
export function convertToFix({ latitude, longitude, heading, accuracy }: Coordinates): Fix {
  return {
    lat: Number(latitude.toFixed(6)),
    lng: Number(longitude.toFixed(6)),
    heading: roundIfKnown(heading),
    accuracy: roundIfKnown(accuracy),
  };
}
