import type { IsoTimestamp, TripPoint } from '@adey/core';
import { create } from 'zustand';

import { sumJumpDurations, type ClockJump } from '../api/serverClock';
import type { TimedFix } from '../location/locationSource';

/** A driver's tap on Arrived, Start or End that the server has not acknowledged. */
export interface QueuedTap {
  tripId: string;
  status: 'arrived' | 'in_progress' | 'completed';
  at: IsoTimestamp;
}

export interface RecordedTrack {
  /** Includes uploaded points, because the provisional fare needs the whole track. */
  points: TripPoint[];
  /** The number of leading points that the server has acknowledged. */
  uploadedCount: number;
}

interface QueueState {
  taps: QueuedTap[];
  /** Keyed by trip id. */
  tracks: Record<string, RecordedTrack>;
}

const EMPTY_TRACK: RecordedTrack = { points: [], uploadedCount: 0 };

export const useQueueStore = create<QueueState>(() => ({ taps: [], tracks: {} }));

export function getRecordedTrack(tripId: string): RecordedTrack {
  return useQueueStore.getState().tracks[tripId] ?? EMPTY_TRACK;
}

export function hasQueuedUploads(): boolean {
  const { taps, tracks } = useQueueStore.getState();
  const hasPoints = Object.values(tracks).some(
    (track) => track.uploadedCount < track.points.length,
  );
  return taps.length > 0 || hasPoints;
}

function setTrack(tripId: string, track: RecordedTrack): void {
  useQueueStore.setState(({ tracks }) => ({ tracks: { ...tracks, [tripId]: track } }));
}

export function enqueuePoint(tripId: string, { lat, lng, accuracy, atMs }: TimedFix): void {
  const track = getRecordedTrack(tripId);
  const point = { lat, lng, accuracy, at: new Date(atMs).toISOString() };
  setTrack(tripId, { ...track, points: [...track.points, point] });
}

export function acknowledgePoints(tripId: string, uploadedCount: number): void {
  setTrack(tripId, { ...getRecordedTrack(tripId), uploadedCount });
}

export function deleteTrack(tripId: string): void {
  const { [tripId]: deletedTrack, ...tracks } = useQueueStore.getState().tracks;
  useQueueStore.setState({ tracks });
}

export function enqueueTap(tap: QueuedTap): void {
  useQueueStore.setState(({ taps }) => ({ taps: [...taps, tap] }));
}

export function removeTaps(shouldRemove: (tap: QueuedTap) => boolean): void {
  useQueueStore.setState(({ taps }) => ({ taps: taps.filter((tap) => !shouldRemove(tap)) }));
}

/** Adds to each queued time the sleeps before it, which the clock had left out. */
export function correctQueuedTimes(sleeps: ClockJump[]): void {
  const correctTime = <Item extends { at: IsoTimestamp }>(item: Item): Item => {
    const itemMs = Date.parse(item.at);
    const sleptMs = sumJumpDurations(sleeps.filter(({ atMs }) => atMs <= itemMs));
    return sleptMs === 0 ? item : { ...item, at: new Date(itemMs + sleptMs).toISOString() };
  };

  const { taps, tracks } = useQueueStore.getState();
  for (const [tripId, track] of Object.entries(tracks)) {
    setTrack(tripId, { ...track, points: track.points.map(correctTime) });
  }
  useQueueStore.setState({ taps: taps.map(correctTime) });
}
