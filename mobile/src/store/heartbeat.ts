import { SECOND_MS, type Position } from '@adey/core';

import { putPresence } from '../api/driver';
import { syncServerClock } from '../api/serverClock';
import { getSocket } from '../api/socket';
import { refreshOffer } from './offerStore';
import { applyPresenceResponse, refreshPresence } from './presenceActions';
import { usePresenceStore } from './presenceStore';
import { hasLiveTrip } from './tripSelectors';
import { recordSocketActivity, refreshTrips } from './tripSync';

/** With the 15 s background interval, this detects a silent socket within 20 s. */
const ACKNOWLEDGEMENT_TIMEOUT_MS = 4 * SECOND_MS;

async function sendOverSocket(position: Position): Promise<boolean> {
  const socket = getSocket();
  if (!socket?.isConnected()) return false;

  const sentAtMs = performance.now();
  const reply = await socket.sendPosition(position, ACKNOWLEDGEMENT_TIMEOUT_MS).catch(() => null);
  if (!reply) {
    if (socket.isConnected()) socket.reconnect();
    return false;
  }
  syncServerClock(reply.serverMs, performance.now() - sentAtMs);
  recordSocketActivity();
  if (reply.online !== usePresenceStore.getState().isOnline) await refreshPresence();
  return true;
}

/** Also fetches what the socket would have delivered. */
async function sendOverHttp(position: Position): Promise<boolean> {
  const online = usePresenceStore.getState().isOnline;
  const request = putPresence({ online, heartbeat: true, ...position });
  const presence = await applyPresenceResponse(request);
  if (!presence) return false;

  if (presence.busy !== hasLiveTrip()) await refreshTrips();
  if (presence.online && !presence.busy) await refreshOffer();
  return true;
}

type HeartbeatResult = 'acknowledged' | 'sent' | 'failed';

/** An acknowledgement doubles a position's cost to the server, so the caller asks only as needed. */
export async function sendHeartbeat(
  { lat, lng, heading }: Position,
  needsAcknowledgement: boolean,
): Promise<HeartbeatResult> {
  const position = { lat, lng, heading };
  const socket = getSocket();
  if (!needsAcknowledgement && socket?.isConnected()) {
    socket.sendUnacknowledgedPosition(position);
    return 'sent';
  }
  if (await sendOverSocket(position)) return 'acknowledged';
  return (await sendOverHttp(position)) ? 'sent' : 'failed';
}
