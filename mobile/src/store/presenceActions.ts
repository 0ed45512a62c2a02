import type { DriverPresence } from '@adey/core';

import { ignoreApiError } from '../api/apiError';
import { fetchPresence, putPresence } from '../api/driver';
import { subscribeToServerEvent } from '../api/socket';
import { localNotifications } from '../device/notifications';
import { combineSubscriptions, type Unsubscribe } from '../utils/emitter';
import { onResync } from './connectionStore';
import { locateOwnPosition, watchOwnPosition } from './positionStore';
import { receivePresence, usePresenceStore } from './presenceStore';

export async function goOnline(): Promise<void> {
  // Keeps the watcher open until the heartbeat takes it over.
  const stopWatching = watchOwnPosition();
  try {
    const { lat, lng, heading } = await locateOwnPosition();
    // Asked now, because Android does not start the location task behind a permission prompt.
    await localNotifications.requestPermission();
    receivePresence(await putPresence({ online: true, lat, lng, heading }));
  } finally {
    stopWatching();
  }
}

export async function goOffline(): Promise<void> {
  receivePresence(await putPresence({ online: false }));
}

/** Applies the response to an automatic request, unless the driver has used the toggle since. */
export async function applyPresenceResponse(
  request: Promise<DriverPresence>,
): Promise<DriverPresence | undefined> {
  const wasOnline = usePresenceStore.getState().isOnline;
  const presence = await request.catch(ignoreApiError);
  if (presence && wasOnline === usePresenceStore.getState().isOnline) receivePresence(presence);
  return presence;
}

export async function refreshPresence(): Promise<void> {
  await applyPresenceResponse(fetchPresence());
}

export function startPresenceSync(): Unsubscribe {
  void refreshPresence();
  return combineSubscriptions(
    subscribeToServerEvent('presence', receivePresence),
    onResync(() => void refreshPresence()),
  );
}
