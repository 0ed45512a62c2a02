import {
  getDistanceKm,
  MINUTE_MS,
  SILENT_PHONE_MS,
  SECOND_MS,
  type LatLng,
  type RideCheckCause,
} from '@adey/core';
import type { RideMonitorState, RideSample } from '../../database/schema/ride-checks';

const LONG_STOP_MS = 8 * MINUTE_MS;
const STOP_RADIUS_KM = 0.05;
const OFF_ROUTE_KM = 3;
/** Bounds the stored state of a stationary car. */
const STATIONARY_SAMPLE_INTERVAL_MS = 15 * SECOND_MS;

interface RideObservation {
  destination: LatLng;
  /** The car's positions since the previous observation, oldest first. */
  samples: RideSample[];
  /** The time of the driver's latest heartbeat. */
  heartbeatAtMs: number;
  nowMs: number;
}

interface RideAssessment {
  state: RideMonitorState;
  /** Set when both parties should be asked whether they are all right. */
  cause: RideCheckCause | null;
}

export function createMonitorState(start: RideSample, destination: LatLng): RideMonitorState {
  return {
    latestSamples: [start, start],
    stationarySamples: [],
    closestKm: getDistanceKm(start, destination),
    silent: false,
  };
}

function getMedian(first: number, second: number, third: number): number {
  return Math.max(Math.min(first, second), Math.min(Math.max(first, second), third));
}

function isWithinStopRadius(from: LatLng, to: LatLng): boolean {
  return getDistanceKm(from, to) < STOP_RADIUS_KM;
}

function addSample(
  state: RideMonitorState,
  sample: RideSample,
  destination: LatLng,
): RideMonitorState {
  const [oldest, middle] = state.latestSamples;
  // A median of three removes a single wild fix and reduces drift.
  const filtered = {
    lat: getMedian(oldest.lat, middle.lat, sample.lat),
    lng: getMedian(oldest.lng, middle.lng, sample.lng),
    atMs: middle.atMs,
  };

  const stopStartIndex = state.stationarySamples.findIndex((earlier) =>
    isWithinStopRadius(earlier, filtered),
  );
  const stationarySamples = stopStartIndex < 0 ? [] : state.stationarySamples.slice(stopStartIndex);
  const previousAtMs = stationarySamples.at(-1)?.atMs ?? -Infinity;
  if (filtered.atMs - previousAtMs >= STATIONARY_SAMPLE_INTERVAL_MS)
    stationarySamples.push(filtered);

  return {
    ...state,
    latestSamples: [middle, sample],
    stationarySamples,
    closestKm: Math.min(state.closestKm, getDistanceKm(filtered, destination)),
  };
}

function isLongStop({
  stationarySamples: [stopStart],
  latestSamples: [, latest],
}: RideMonitorState): boolean {
  return (
    stopStart !== undefined &&
    latest.atMs - stopStart.atMs >= LONG_STOP_MS &&
    isWithinStopRadius(stopStart, latest)
  );
}

function isOffRoute(
  { latestSamples: [previous, latest], closestKm }: RideMonitorState,
  destination: LatLng,
): boolean {
  const getExcessKm = (sample: RideSample): number =>
    getDistanceKm(sample, destination) - closestKm;
  // The previous sample must confirm the trend, so that one wild fix is not enough.
  return getExcessKm(latest) >= OFF_ROUTE_KM && getExcessKm(previous) >= OFF_ROUTE_KM / 2;
}

/** After a cause is reported, its measurement restarts from the car's latest position. */
export function assessRide(
  previousState: RideMonitorState,
  observation: RideObservation,
): RideAssessment {
  const { destination, samples, heartbeatAtMs, nowMs } = observation;
  let state = previousState;
  for (const sample of samples) state = addSample(state, sample, destination);

  const [, latest] = state.latestSamples;
  state = { ...state, silent: nowMs - Math.max(latest.atMs, heartbeatAtMs) >= SILENT_PHONE_MS };

  if (isOffRoute(state, destination)) {
    return {
      cause: 'off_route',
      state: { ...state, closestKm: getDistanceKm(latest, destination) },
    };
  }
  if (isLongStop(state)) return { cause: 'long_stop', state: { ...state, stationarySamples: [] } };
  return { cause: null, state };
}
