import { isTripLive, type Trip, type TripPoint, type TripPosition } from '@adey/core';
import { create } from 'zustand';

import { ignoreApiError } from '../api/apiError';
import { subscribeToServerEvent } from '../api/socket';
import { fetchTrack, fetchTripPosition } from '../api/trips';
import { combineSubscriptions, type Unsubscribe } from '../utils/emitter';
import { onResync } from './connectionStore';
import { resetStore } from './resetStore';
import { onTripChange, useTripStore } from './tripStore';
import { onSilentSocket } from './tripSync';

/** The passenger's view of each moving car. Both records are keyed by trip id. */
interface TripPositionState {
  positions: Record<string, TripPosition | null>;
  tracks: Record<string, TripPoint[]>;
}

export const useTripPositionStore = create<TripPositionState>(() => ({
  positions: {},
  tracks: {},
}));

function getPosition(tripId: string): TripPosition | null {
  return useTripPositionStore.getState().positions[tripId] ?? null;
}

function setPosition(tripId: string, position: TripPosition | null): void {
  useTripPositionStore.setState(({ positions }) => ({
    positions: { ...positions, [tripId]: position },
  }));
}

/** Points can arrive late or twice. They fill the track and never move the marker. */
function mergePoints(tripId: string, newPoints: TripPoint[]): void {
  const { tracks } = useTripPositionStore.getState();
  const points = [...(tracks[tripId] ?? []), ...newPoints];
  const pointsByTime = new Map(points.map((point) => [Date.parse(point.at), point]));
  const track = [...pointsByTime].sort(([a], [b]) => a - b).map(([, point]) => point);
  useTripPositionStore.setState({ tracks: { ...tracks, [tripId]: track } });
}

async function refreshPosition({ id }: Trip): Promise<void> {
  const positionBefore = getPosition(id);
  const position = await fetchTripPosition(id).catch(ignoreApiError);
  // An event that arrived during the request may be newer than the response.
  if (position && getPosition(id) === positionBefore) setPosition(id, position);
}

async function refreshTrack({ id, status }: Trip): Promise<void> {
  const points = status === 'in_progress' && (await fetchTrack(id).catch(ignoreApiError));
  if (points) mergePoints(id, points);
}

function hasMovingCar(trip: Trip): boolean {
  return isTripLive(trip) && trip.driverId !== null;
}

function refreshPositions(): void {
  useTripStore.getState().trips.filter(hasMovingCar).forEach(refreshPosition);
}

function refreshPositionsAndTracks(): void {
  refreshPositions();
  useTripStore.getState().trips.forEach(refreshTrack);
}

function handleTripChange(trip: Trip, previous: Trip | undefined): void {
  if (!hasMovingCar(trip) || trip.driverId !== previous?.driverId) setPosition(trip.id, null);
  // The ETA changes its target with the status.
  if (hasMovingCar(trip) && trip.version !== previous?.version) void refreshPosition(trip);
  if (trip.status !== previous?.status) void refreshTrack(trip);
}

export function startTripPositionSync(): Unsubscribe {
  refreshPositionsAndTracks();
  return combineSubscriptions(
    subscribeToServerEvent('trip:position', (position) => setPosition(position.tripId, position)),
    subscribeToServerEvent('trip:points', ({ tripId, points }) => mergePoints(tripId, points)),
    onTripChange(handleTripChange),
    onResync(refreshPositionsAndTracks),
    onSilentSocket(refreshPositions),
    () => resetStore(useTripPositionStore),
  );
}
