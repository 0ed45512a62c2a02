import { isFinalStatus, SECOND_MS } from '@adey/core';

import { hasErrorCode, ignoreApiError } from '../api/apiError';
import { serverEventEmitter, subscribeToServerEvent } from '../api/socket';
import { fetchOpenTrips, fetchTrip } from '../api/trips';
import { getCachedToken, loadToken } from '../storage/sessionToken';
import { coalesceCalls } from '../utils/coalesceCalls';
import {
  combineSubscriptions,
  createEmitter,
  startInterval,
  type Unsubscribe,
} from '../utils/emitter';
import { checkConnection, onResync } from './connectionStore';
import { hasLiveTrip } from './tripSelectors';
import { getStoredTrip, receiveTrip, releaseTrip, useTripStore } from './tripStore';

const SILENCE_CHECK_INTERVAL_MS = 8 * SECOND_MS;

const silentSocketEmitter = createEmitter();
let hasSocketActivity = false;

export const onSilentSocket = silentSocketEmitter.subscribe;

export async function refreshTrip(tripId: string): Promise<void> {
  try {
    receiveTrip(await fetchTrip(tripId));
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
    const storedTrip = getStoredTrip(tripId);
    if (storedTrip) releaseTrip({ ...storedTrip, version: storedTrip.version + 1 });
  }
}

async function loadTrips(): Promise<void> {
  const token = await loadToken();
  const storedOpenTrips = useTripStore
    .getState()
    .trips.filter(({ status }) => !isFinalStatus(status));
  const openTrips = await fetchOpenTrips();
  // The session may have ended during the request.
  if (token !== getCachedToken()) return;

  openTrips.forEach(receiveTrip);
  const closedTrips = storedOpenTrips.filter(({ id }) => !openTrips.some((trip) => trip.id === id));
  await Promise.all(closedTrips.map(({ id }) => refreshTrip(id)));
}

export const refreshTrips = coalesceCalls(async () => {
  await loadTrips().catch(ignoreApiError);
  useTripStore.setState({ isLoaded: true });
});

export function recordSocketActivity(): void {
  hasSocketActivity = true;
}

/** A socket can look connected and deliver nothing, so a live trip is polled while it is silent. */
function pollIfSocketIsSilent(): void {
  if (!hasSocketActivity && hasLiveTrip()) {
    void checkConnection();
    void refreshTrips();
    silentSocketEmitter.emit();
  }
  hasSocketActivity = false;
}

export function startTripSync(): Unsubscribe {
  void refreshTrips();
  return combineSubscriptions(
    subscribeToServerEvent('trip', receiveTrip),
    serverEventEmitter.subscribe(recordSocketActivity),
    onResync(() => void refreshTrips()),
    startInterval(pollIfSocketIsSilent, SILENCE_CHECK_INTERVAL_MS),
  );
}
