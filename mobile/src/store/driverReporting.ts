import {
  BACKGROUND_HEARTBEAT_MS,
  FOREGROUND_HEARTBEAT_MS,
  IDLE_ACKNOWLEDGEMENT_INTERVAL_MS,
  POINT_UPLOAD_INTERVAL_MS,
  PRESENCE_MAX_AGE_MS,
  SECOND_MS,
} from '@adey/core';

import { getServerNowMs, onSleepConfirmed } from '../api/serverClock';
import { isAppInForeground, onAppStateChange } from '../device/appState';
import { combineSubscriptions, startInterval, type Unsubscribe } from '../utils/emitter';
import { onResync, useConnectionStore } from './connectionStore';
import { sendHeartbeat } from './heartbeat';
import { closeExpiredOffer } from './offerStore';
import { getFreshFix, usePositionStore } from './positionStore';
import { setPresenceProblem, usePresenceStore, type PresenceProblem } from './presenceStore';
import { correctQueuedTimes, enqueuePoint, getRecordedTrack, useQueueStore } from './queueStore';
import { uploadQueue } from './queueUpload';
import { useSessionStore } from './sessionStore';
import { hasLiveTrip } from './tripSelectors';
import { onTripChange, useTripStore } from './tripStore';

const TICK_INTERVAL_MS = SECOND_MS;
const POINT_INTERVAL_MS = FOREGROUND_HEARTBEAT_MS;
const TAP_RETRY_INTERVAL_MS = 5 * SECOND_MS;
/** A fix or timer that comes slightly early counts, or it would wait a whole further interval. */
const JITTER_RATIO = 0.85;

const INITIAL_STATE = {
  heartbeatAtMs: 0,
  acknowledgedAtMs: 0,
  uploadAtMs: 0,
  hasHeartbeatFailed: false,
  /** The time of the previous report, if the app was then in the background. */
  backgroundReportAtMs: null as number | null,
};

let state = { ...INITIAL_STATE };

function isDue(previousMs: number, nowMs: number, intervalMs: number): boolean {
  return Math.abs(nowMs - previousMs) >= intervalMs * JITTER_RATIO;
}

export function isDriverOnDuty(): boolean {
  const isDriver = useSessionStore.getState().user?.role === 'driver';
  return isDriver && (usePresenceStore.getState().isOnline || hasLiveTrip());
}

/** The trip between the taps on Start and End, whether or not the server has heard of them. */
function getMeteredTripId(): string | undefined {
  const lastTap = useQueueStore.getState().taps.at(-1);
  if (lastTap) return lastTap.status === 'in_progress' ? lastTap.tripId : undefined;
  return useTripStore.getState().trips.find(({ status }) => status === 'in_progress')?.id;
}

function recordPoint(): void {
  const { fix } = usePositionStore.getState();
  const tripId = getMeteredTripId();
  if (!fix || !tripId) return;
  const lastPoint = getRecordedTrack(tripId).points.at(-1);
  const lastPointMs = lastPoint ? Date.parse(lastPoint.at) : 0;
  if (isDue(lastPointMs, fix.atMs, POINT_INTERVAL_MS)) enqueuePoint(tripId, fix);
}

function findPresenceProblem(nowMs: number): PresenceProblem | null {
  const { isOnline, problem } = usePresenceStore.getState();
  const wasFrozen = nowMs - (state.backgroundReportAtMs ?? nowMs) > PRESENCE_MAX_AGE_MS;
  if (!isOnline) return null;
  if (usePositionStore.getState().permission === 'denied') return 'location_denied';
  if (wasFrozen || problem === 'background_stopped') return 'background_stopped';
  if (!getFreshFix()) return 'no_fix';
  if (state.hasHeartbeatFailed || useConnectionStore.getState().isOffline) {
    return 'server_unreachable';
  }
  return null;
}

async function sendHeartbeatIfDue(nowMs: number): Promise<void> {
  const fix = getFreshFix();
  const intervalMs = isAppInForeground() ? FOREGROUND_HEARTBEAT_MS : BACKGROUND_HEARTBEAT_MS;
  if (!fix || !isDriverOnDuty() || !isDue(state.heartbeatAtMs, nowMs, intervalMs)) return;
  state.heartbeatAtMs = nowMs;
  const needsAcknowledgement =
    hasLiveTrip() || isDue(state.acknowledgedAtMs, nowMs, IDLE_ACKNOWLEDGEMENT_INTERVAL_MS);
  const result = await sendHeartbeat(fix, needsAcknowledgement);
  state.hasHeartbeatFailed = result === 'failed';
  if (result === 'acknowledged') state.acknowledgedAtMs = nowMs;
}

async function uploadQueueIfDue(nowMs: number): Promise<void> {
  const hasTaps = useQueueStore.getState().taps.length > 0;
  const intervalMs = hasTaps ? TAP_RETRY_INTERVAL_MS : POINT_UPLOAD_INTERVAL_MS;
  if (!isDue(state.uploadAtMs, nowMs, intervalMs)) return;
  state.uploadAtMs = nowMs;
  await uploadQueue();
}

/**
 * Does whatever is due. A timer calls it in the foreground. Android pauses timers in the
 * background, where the location task calls it instead.
 */
export async function sendDueReports(): Promise<void> {
  const nowMs = getServerNowMs();
  closeExpiredOffer();
  setPresenceProblem(findPresenceProblem(nowMs));
  state.backgroundReportAtMs = isAppInForeground() ? null : nowMs;
  await Promise.all([sendHeartbeatIfDue(nowMs), uploadQueueIfDue(nowMs)]);
}

function sendReportsNow(): void {
  state.heartbeatAtMs = 0;
  state.acknowledgedAtMs = 0;
  state.uploadAtMs = 0;
  void sendDueReports();
}

export function startDriverReporting(): Unsubscribe {
  state = { ...INITIAL_STATE };
  return combineSubscriptions(
    startInterval(() => void sendDueReports(), TICK_INTERVAL_MS),
    onAppStateChange(() => void sendDueReports()),
    onResync(sendReportsNow),
    onSleepConfirmed((sleeps) => {
      correctQueuedTimes(sleeps);
      if (usePresenceStore.getState().isOnline) setPresenceProblem('background_stopped');
    }),
    usePositionStore.subscribe(({ fix }, previous) => {
      if (fix === previous.fix) return;
      recordPoint();
      if (usePresenceStore.getState().problem === 'no_fix') setPresenceProblem(null);
    }),
    // Her first position after accepting shows the passenger the car.
    onTripChange((trip, previous) => {
      if (trip.status === 'assigned' && !previous) sendReportsNow();
    }),
  );
}
