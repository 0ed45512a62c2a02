import { getDistanceKm, isInsideServiceArea, moveToward, type LatLng } from '@adey/core';
import { create } from 'zustand';
import type { Fix, LocationSource } from '../src/location/locationSource';
import { createUserStorage } from '../src/storage/userStorage';
import { useSessionStore } from '../src/store/sessionStore';
import { fetchIsDemoEnabled } from './demoApi';

// Both are in Bole, about 700 m apart, so that a demo driver has a short drive to the pickup.
const PASSENGER_START: Fix = { lat: 8.9971, lng: 38.7868, accuracy: 5 };
const DRIVER_START: Fix = { lat: 9.0014, lng: 38.7822, accuracy: 5 };

/** Keeps a simulated car from jumping back to its start when the page reloads. */
const fixStorage = createUserStorage<Fix>('simulatedFix');

/** `fix` is null while the browser's own position is in use. */
export const useSimulatedLocation = create<{ fix: Fix | null }>(() => ({ fix: null }));

async function readStartFix(): Promise<Fix> {
  const isDriver = useSessionStore.getState().user?.role === 'driver';
  return (await fixStorage.read()) ?? (isDriver ? DRIVER_START : PASSENGER_START);
}

/** Moves the simulated position `stepKm` toward `target`, and returns whether it has arrived. */
export function moveSimulatedFix(target: LatLng, stepKm: number): boolean {
  const { fix: current } = useSimulatedLocation.getState();
  if (!current) return true;

  const fix = { ...current, ...moveToward(current, target, stepKm) };
  useSimulatedLocation.setState({ fix });
  void fixStorage.write(fix);
  return getDistanceKm(current, target) <= stepKm;
}

/**
 * Passes a position inside Addis Ababa through, and replaces any other with a simulated one.
 * While the demo is on, it also simulates a position for a browser that provides none.
 */
export function createSimulatedLocationSource(browser: LocationSource): LocationSource {
  async function isPositionAvailable(): Promise<boolean> {
    return (await browser.getPermission()) === 'granted' || fetchIsDemoEnabled();
  }

  const watchPosition: LocationSource['watchPosition'] = (onFix, onError) => {
    let hasBrowserFixInCity = false;

    async function startSimulation(): Promise<void> {
      const fix = await readStartFix();
      if (!hasBrowserFixInCity) useSimulatedLocation.setState({ fix });
    }

    function handleBrowserFix(fix: Fix): void {
      hasBrowserFixInCity = isInsideServiceArea(fix);
      if (hasBrowserFixInCity) {
        useSimulatedLocation.setState({ fix: null });
        onFix(fix);
      } else {
        void startSimulation();
      }
    }

    async function handleBrowserError(): Promise<void> {
      hasBrowserFixInCity = false;
      // A newer fix can arrive during this request, and then the error is out of date.
      if (await fetchIsDemoEnabled()) await startSimulation();
      else if (!hasBrowserFixInCity) onError();
    }

    // The browser reports nothing while its permission prompt is unanswered.
    async function simulateDuringPrompt(): Promise<void> {
      const isPrompting = (await browser.getPermission()) === 'undetermined';
      if (isPrompting && (await fetchIsDemoEnabled())) await startSimulation();
    }

    const unsubscribe = useSimulatedLocation.subscribe(({ fix }) => fix && onFix(fix));
    const stopBrowserWatcher = browser.watchPosition(handleBrowserFix, handleBrowserError);
    void simulateDuringPrompt();
    return () => {
      unsubscribe();
      stopBrowserWatcher();
    };
  };

  return {
    getPermission: async () =>
      (await isPositionAvailable()) ? 'granted' : browser.getPermission(),
    requestPermission: async () =>
      (await isPositionAvailable()) ? 'granted' : browser.requestPermission(),
    watchPosition,
  };
}
