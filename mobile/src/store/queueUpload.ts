import { isFinalStatus, MAX_POINTS_PER_BATCH } from '@adey/core';

import { ApiError, hasErrorCode, ignoreApiError } from '../api/apiError';
import { probeHealth } from '../api/health';
import { hasIgnoredClockJump } from '../api/serverClock';
import { postPoints, postStatus } from '../api/trips';
import { coalesceCalls } from '../utils/coalesceCalls';
import {
  acknowledgePoints,
  deleteTrack,
  getRecordedTrack,
  removeTaps,
  useQueueStore,
  type QueuedTap,
} from './queueStore';
import { getStoredTrip, receiveTrip, showTripNotice } from './tripStore';
import { refreshTrip } from './tripSync';

/** A request sent while the token was unreadable gets a 401, and succeeds later. */
function isPermanentRefusal(error: unknown): boolean {
  return error instanceof ApiError && !error.isTransient && !hasErrorCode(error, 'unauthenticated');
}

async function uploadPoints(tripId: string): Promise<void> {
  const { points, uploadedCount } = getRecordedTrack(tripId);
  for (let index = uploadedCount; index < points.length; index += MAX_POINTS_PER_BATCH) {
    const batch = points.slice(index, index + MAX_POINTS_PER_BATCH);
    try {
      await postPoints(tripId, batch);
    } catch (error) {
      // A batch that the server will never accept must not block End.
      if (!isPermanentRefusal(error)) throw error;
    }
    acknowledgePoints(tripId, index + batch.length);
  }
}

/** The server's state stands. Later taps are still sent, so that it learns of a started ride. */
async function handleRefusedTap({ tripId, status }: QueuedTap): Promise<void> {
  await refreshTrip(tripId);
  if (status === 'in_progress' && getStoredTrip(tripId)?.status === 'cancelled') {
    showTripNotice(tripId, 'cancelled_before_start');
  }
}

async function uploadTap(tap: QueuedTap): Promise<void> {
  const { tripId, status, at } = tap;
  // The server meters the trip at End, so the points must be there first.
  if (status === 'completed') await uploadPoints(tripId);
  try {
    receiveTrip(await postStatus(tripId, { status, at }));
  } catch (error) {
    if (!isPermanentRefusal(error)) throw error;
    await handleRefusedTap(tap);
  }
  removeTaps((queuedTap) => queuedTap === tap);
}

async function uploadInOrder(): Promise<void> {
  // The queued times are not final until the server's time has explained a jump of the clock.
  if (hasIgnoredClockJump() && !(await probeHealth())) return;

  const { taps, tracks } = useQueueStore.getState();
  for (const tap of taps) await uploadTap(tap);
  for (const tripId of Object.keys(tracks)) {
    const trip = getStoredTrip(tripId);
    await uploadPoints(tripId);
    if (!trip || isFinalStatus(trip.status)) deleteTrack(tripId);
  }
}

/** Sends queued taps and points. After a failure, the rest stays queued for the next call. */
export const uploadQueue = coalesceCalls(() => uploadInOrder().catch(ignoreApiError));
