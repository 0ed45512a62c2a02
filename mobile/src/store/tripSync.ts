import { isFinalStatus, isTripLive, MINUTE_MS, SECOND_MS, type Trip } from '@adey/core';

import { hasErrorCode, ignoreApiError } from '../api/apiError';
import { getServerNowMs } from '../api/serverClock';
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
const AGE_CHECK_INTERVAL_MS = 5 * SECOND_MS;
const MAX_AGE_BEFORE_PICKUP_MS = 30 * SECOND_MS;
const MAX_AGE_IN_PROGRESS_MS = 2 * MINUTE_MS;

const silentSocketEmitter = createEmitter();
let hasSocketActivity = false;
let refreshedAtMs = 0;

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
  refreshedAtMs = getServerNowMs();
  await loadTrips().catch(ignoreApiError);
  useTripStore.setState({ isLoaded: true });
});

function isStale(trip: Trip): boolean {
  const maxAgeMs =
    trip.status === 'in_progress' ? MAX_AGE_IN_PROGRESS_MS : MAX_AGE_BEFORE_PICKUP_MS;
  return isTripLive(trip) && getServerNowMs() - refreshedAtMs >= maxAgeMs;
}

/** A working socket can still miss an event, when a server stops between commit and publish. */
export async function refreshStaleTrips(): Promise<void> {
  if (useTripStore.getState().trips.some(isStale)) await refreshTrips();
}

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
    startInterval(() => void refreshStaleTrips(), AGE_CHECK_INTERVAL_MS),
    startInterval(pollIfSocketIsSilent, SILENCE_CHECK_INTERVAL_MS),
  );
}
