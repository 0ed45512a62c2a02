import type { TripStatus } from '@adey/core';

import { hasErrorCode, ignoreApiError } from '../api/apiError';
import { sessionRefusalEmitter } from '../api/http';
import { subscribeToServerEvent } from '../api/socket';
import { combineSubscriptions, type Unsubscribe } from '../utils/emitter';
import { onResync } from './connectionStore';
import {
  blockSession,
  endSession,
  refreshAccount,
  setCurrentUser,
  useSessionStore,
} from './sessionStore';
import { useTripStore } from './tripStore';
import { refreshTrip } from './tripSync';

let isCheckingTripAccess = false;

function findTripId(status: TripStatus): string | undefined {
  return useTripStore.getState().trips.find((trip) => trip.status === status)?.id;
}

async function hasTripAccess(tripId: string): Promise<boolean> {
  isCheckingTripAccess = true;
  try {
    await refreshTrip(tripId);
    return true;
  } catch (error) {
    return !hasErrorCode(error, 'suspended');
  } finally {
    isCheckingTripAccess = false;
  }
}

/** A user suspended in a moving car keeps the trip and SOS, and then sees the fare. */
async function handleSuspension(): Promise<void> {
  const { status, user } = useSessionStore.getState();
  if (status === 'blocked' || isCheckingTripAccess) return;

  const tripId = findTripId('in_progress');
  if (user && tripId) {
    setCurrentUser({ ...user, status: 'suspended' });
    if (await hasTripAccess(tripId)) return;
  }
  const wasSuspendedOnTrip = useSessionStore.getState().user?.status === 'suspended';
  if (!wasSuspendedOnTrip || !findTripId('completed')) await blockSession();
}

function handleSessionRefusal(code: 'unauthenticated' | 'suspended'): void {
  void (code === 'suspended' ? handleSuspension() : endSession());
}

function syncAccount(): void {
  void refreshAccount().catch(ignoreApiError);
}

export function startSessionMonitor(): Unsubscribe {
  return combineSubscriptions(
    sessionRefusalEmitter.subscribe(handleSessionRefusal),
    subscribeToServerEvent('session:closed', ({ code }) => handleSessionRefusal(code)),
    subscribeToServerEvent('account', setCurrentUser),
    onResync(syncAccount),
    useTripStore.subscribe(({ trips }, previous) => {
      const isSuspended = useSessionStore.getState().user?.status === 'suspended';
      if (isSuspended && trips.length < previous.trips.length) syncAccount();
    }),
  );
}
