import {
  FOREGROUND_HEARTBEAT_MS,
  type Incident,
  type IncidentRequest,
  type LatLng,
} from '@adey/core';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { ignoreApiError } from '../api/apiError';
import { fetchLatestOpenSos, postIncident, putSosPosition } from '../api/safety';
import { getServerNow } from '../api/serverClock';
import { subscribeToServerEvent } from '../api/socket';
import { coalesceCalls } from '../utils/coalesceCalls';
import { combineSubscriptions, startInterval, type Unsubscribe } from '../utils/emitter';
import { onResync } from './connectionStore';
import { getFreshFix, getOwnPosition, watchOwnPosition } from './positionStore';
import { useTripPositionStore } from './tripPositionStore';
import { getStoredTrip } from './tripStore';

interface SosState {
  /** An SOS that the server has not acknowledged. */
  queuedSos: IncidentRequest | null;
  /** The latest SOS that no operator has closed. */
  openSos: Incident | null;
}

export const useSosStore = create<SosState>(() => ({ queuedSos: null, openSos: null }));

export function isSosActive({ queuedSos, openSos }: SosState): boolean {
  return queuedSos !== null || openSos !== null;
}

const refreshOpenSos = coalesceCalls(async () => {
  const openSos = await fetchLatestOpenSos().catch(ignoreApiError);
  if (openSos !== undefined) useSosStore.setState({ openSos });
});

/** Attempts may overlap: the request is idempotent, and a stalled one must not delay the next. */
async function sendQueuedSos(): Promise<void> {
  const { queuedSos } = useSosStore.getState();
  const openSos = queuedSos && (await postIncident(queuedSos).catch(ignoreApiError));
  if (!openSos || useSosStore.getState().queuedSos !== queuedSos) return;
  useSosStore.setState({ queuedSos: null, openSos });
  void refreshOpenSos();
}

async function sendSosPosition(): Promise<void> {
  const fix = getFreshFix();
  if (fix && useSosStore.getState().openSos) await putSosPosition(fix).catch(ignoreApiError);
}

export async function sendSosReports(): Promise<void> {
  await Promise.all([sendQueuedSos(), sendSosPosition()]);
}

/** Prefers a fresh fix, then the car that the user is riding in, then an old fix. */
export function getSosPosition(tripId: string | undefined): LatLng | null {
  const trip = tripId ? getStoredTrip(tripId) : undefined;
  const isInCar = trip?.status === 'in_progress' && !trip.rider;
  const carPosition = isInCar ? useTripPositionStore.getState().positions[trip.id] : null;
  return getFreshFix() ?? carPosition ?? getOwnPosition();
}

/** Queues an SOS and resolves after the first attempt to send it, successful or not. */
export function queueSos(tripId: string | undefined): Promise<void> {
  const { lat, lng } = getSosPosition(tripId) ?? {};
  const at = getServerNow().toISOString();
  useSosStore.setState({ queuedSos: { id: randomUUID(), kind: 'sos', tripId, lat, lng, at } });
  return sendQueuedSos();
}

function startSosReporting(): Unsubscribe {
  return combineSubscriptions(
    watchOwnPosition(),
    startInterval(() => void sendSosReports(), FOREGROUND_HEARTBEAT_MS),
  );
}

/** Call once the store's persisted state is restored. */
export function startSosSync(): Unsubscribe {
  let stopReporting: Unsubscribe | null = null;
  const setReporting = (isActive: boolean): void => {
    if (isActive === (stopReporting !== null)) return;
    stopReporting?.();
    stopReporting = isActive ? startSosReporting() : null;
  };
  const syncSos = (): void => {
    void sendQueuedSos();
    void refreshOpenSos();
  };

  setReporting(isSosActive(useSosStore.getState()));
  syncSos();
  return combineSubscriptions(
    useSosStore.subscribe((state) => setReporting(isSosActive(state))),
    subscribeToServerEvent('incident', () => void refreshOpenSos()),
    onResync(syncSos),
    () => setReporting(false),
  );
}
