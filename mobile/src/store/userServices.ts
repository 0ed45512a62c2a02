import type { Role, User } from '@adey/core';

import { closeSocket, openSocket } from '../api/socket';
import { loadToken } from '../storage/sessionToken';
import { combineSubscriptions, type Unsubscribe } from '../utils/emitter';
import { startDriverAlerts, startPassengerAlerts } from './alerts';
import { startBackgroundActivity } from './backgroundActivity';
import { onResync } from './connectionStore';
import { startDriverReporting } from './driverReporting';
import { startOfferSync } from './offerStore';
import { persistStore } from './persistStore';
import { startPresenceSync } from './presenceActions';
import { usePresenceStore } from './presenceStore';
import { useQueueStore } from './queueStore';
import { startClaimReminders } from './reminders';
import { startSafetyAlerts } from './safetyStore';
import { useSessionStore } from './sessionStore';
import { startSosSync, useSosStore } from './sosStore';
import { startTripPositionSync } from './tripPositionStore';
import { useTripStore } from './tripStore';
import { startTripSync } from './tripSync';

export interface UserServices {
  /** Resolves once the stored state is restored and the services run. */
  started: Promise<void>;
  stop: Unsubscribe;
}

const TRIP_PARTY_SERVICES = [
  startTripSync,
  startSosSync,
  startSafetyAlerts,
  startBackgroundActivity,
];

const SERVICES_BY_ROLE: Record<Role, (() => Unsubscribe)[]> = {
  passenger: [...TRIP_PARTY_SERVICES, startTripPositionSync, startPassengerAlerts],
  driver: [
    ...TRIP_PARTY_SERVICES,
    startPresenceSync,
    startOfferSync,
    startDriverReporting,
    startDriverAlerts,
    startClaimReminders,
  ],
  operator: [],
};

/** Safe to repeat. The token may be unreadable at first, as on a locked phone. */
export async function connectUserSocket(): Promise<void> {
  const token = await loadToken();
  if (token && useSessionStore.getState().user) openSocket(token);
}

/** Starts everything that runs while `user` is signed in. */
export function startUserServices({ id, role }: User): UserServices {
  // Keyed by user id, because the tabs of a browser share one storage.
  const persistedStores = [
    persistStore(useTripStore, `${id}.trips`, ({ trips, notice, selectedTripId, isLoaded }) => ({
      trips,
      notice,
      selectedTripId,
      isLoaded,
    })),
    persistStore(useQueueStore, `${id}.queue`),
    persistStore(useSosStore, `${id}.sos`),
    persistStore(usePresenceStore, `${id}.presence`, ({ isOnline }) => ({ isOnline })),
  ];
  let isStopped = false;
  let stopServices: Unsubscribe | undefined;

  const startRoleServices = async (): Promise<void> => {
    await Promise.all(persistedStores.map(({ restored }) => restored));
    if (isStopped) return;
    stopServices = combineSubscriptions(
      ...SERVICES_BY_ROLE[role].map((startService) => startService()),
      onResync(() => void connectUserSocket()),
    );
    await connectUserSocket();
  };

  return {
    started: startRoleServices(),
    stop: () => {
      isStopped = true;
      stopServices?.();
      closeSocket();
      persistedStores.forEach(({ stop }) => stop());
    },
  };
}
