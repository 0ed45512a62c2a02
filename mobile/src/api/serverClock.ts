import { MINUTE_MS, SECOND_MS } from '@adey/core';

import { createJsonStorage } from '../storage/jsonStorage';
import { createEmitter } from '../utils/emitter';

/** A jump of the device clock, at `atMs` on the estimated server clock. */
export interface ClockJump {
  atMs: number;
  durationMs: number;
}

const MAX_LAG_MS = SECOND_MS / 4;
/**
 * The monotonic clock stops in deep sleep, which looks like the device clock moving forward. The
 * location task wakes the phone well within this time, so a larger jump is taken for a changed
 * clock, and never billed, unless the server confirms it.
 */
const MAX_SLEEP_MS = MINUTE_MS;
const SLEEP_MATCH_TOLERANCE_MS = 15 * SECOND_MS;

// Stored so that the clock is also right after a restart without a connection.
const offsetStorage = createJsonStorage<number>('adey.clockOffset');
const adjustmentEmitter = createEmitter();
const sleepEmitter = createEmitter<ClockJump[]>();

/** Server time minus device time. */
let offsetMs = 0;
/** Device time minus monotonic time at the previous reading. */
let monotonicOriginMs = getMonotonicOriginMs();
/** The jumps that the estimate has left out since the last sync. */
let ignoredJumps: ClockJump[] = [];
let hasSynced = false;
let isLongSleepPossible = false;

export const onClockAdjusted = adjustmentEmitter.subscribe;
/** Fires when the server's time shows that the ignored jumps were time spent asleep. */
export const onSleepConfirmed = sleepEmitter.subscribe;

function getMonotonicOriginMs(): number {
  return Date.now() - performance.now();
}

function setOffset(newOffsetMs: number): void {
  offsetMs = Math.round(newOffsetMs);
  void offsetStorage.write(offsetMs);
}

function compensateForDeviceClockChange(): void {
  const originMs = getMonotonicOriginMs();
  const jumpMs = originMs - monotonicOriginMs;
  monotonicOriginMs = originMs;
  const isClockChange = jumpMs < -SECOND_MS || (jumpMs > MAX_SLEEP_MS && !isLongSleepPossible);
  if (!isClockChange) return;
  setOffset(offsetMs - jumpMs);
  ignoredJumps.push({ atMs: Date.now() + offsetMs, durationMs: jumpMs });
}

export function sumJumpDurations(jumps: ClockJump[]): number {
  return jumps.reduce((totalMs, { durationMs }) => totalMs + durationMs, 0);
}

export function hasIgnoredClockJump(): boolean {
  return ignoredJumps.length > 0;
}

export function getServerNowMs(): number {
  compensateForDeviceClockChange();
  return Date.now() + offsetMs;
}

export function getServerNow(): Date {
  return new Date(getServerNowMs());
}

/** Set while the app is in the background with no location task to wake the phone. */
export function setLongSleepPossible(isPossible: boolean): void {
  compensateForDeviceClockChange();
  isLongSleepPossible = isPossible;
}

/**
 * The server read `serverMs` during a round trip of `roundTripMs` that has just ended. An estimate
 * that already agrees with the sample is kept, so a slow response cannot make the clock worse.
 * The estimate errs on the early side, because the server clamps a time that is in its future.
 */
export function syncServerClock(serverMs: number, roundTripMs: number): void {
  hasSynced = true;
  const lagMs = serverMs - getServerNowMs();
  if (lagMs > MAX_LAG_MS || lagMs < -roundTripMs) {
    setOffset(offsetMs + lagMs);
    adjustmentEmitter.emit();
  }

  const ignoredMs = sumJumpDurations(ignoredJumps);
  if (ignoredMs > MAX_SLEEP_MS && Math.abs(ignoredMs - lagMs) < SLEEP_MATCH_TOLERANCE_MS) {
    sleepEmitter.emit(ignoredJumps);
  }
  ignoredJumps = [];
}

export async function restoreServerClock(): Promise<void> {
  hasSynced = false;
  ignoredJumps = [];
  monotonicOriginMs = getMonotonicOriginMs();
  const storedOffsetMs = await offsetStorage.read();
  if (!hasSynced) offsetMs = storedOffsetMs ?? 0;
}
