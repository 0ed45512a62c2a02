import { SECOND_MS } from '@adey/core';
import { create } from 'zustand';

import { ApiError } from '../api/apiError';
import { getServerNowMs } from '../api/serverClock';
import { onAppForeground } from '../device/appState';
import type { BatchedFix, Fix, LocationPermission, TimedFix } from '../location/locationSource';
import { getServices } from '../services';
import { combineSubscriptions, type Unsubscribe } from '../utils/emitter';
import { resetStore } from './resetStore';

interface PositionState {
  permission: LocationPermission;
  /** The last known position, however old. */
  fix: TimedFix | null;
  /** When the watcher stopped confirming `fix`. Null while it does. */
  signalLostAtMs: number | null;
}

const FIX_TIMEOUT_MS = 15 * SECOND_MS;
/** Watchers report brief errors between good fixes. */
const SIGNAL_LOSS_TOLERANCE_MS = 5 * SECOND_MS;

export const usePositionStore = create<PositionState>(() => ({
  permission: 'undetermined',
  fix: null,
  signalLostAtMs: null,
}));

let subscriberCount = 0;
let stopWatcher: Unsubscribe | null = null;

function receiveFix(fix: TimedFix): void {
  usePositionStore.setState({ fix, signalLostAtMs: null });
}

export function receiveFixBatch(oldestFirst: BatchedFix[]): void {
  const nowMs = getServerNowMs();
  const watchedUntilMs = usePositionStore.getState().fix?.atMs ?? 0;
  for (const { ageMs, ...fix } of oldestFirst) {
    // The watcher may have delivered the older fixes of the batch already.
    const atMs = nowMs - ageMs;
    if (ageMs === 0 || atMs > watchedUntilMs) receiveFix({ ...fix, atMs });
  }
}

/** The last known position, however old. */
export function getOwnPosition(): Fix | null {
  return usePositionStore.getState().fix;
}

export function getFreshFix(): TimedFix | null {
  const { fix, signalLostAtMs } = usePositionStore.getState();
  const { maxFixAgeMs = Infinity } = getServices().locationSource;
  const nowMs = getServerNowMs();
  const hasSignal = signalLostAtMs === null || nowMs - signalLostAtMs < SIGNAL_LOSS_TOLERANCE_MS;
  return fix && hasSignal && nowMs - fix.atMs <= maxFixAgeMs ? fix : null;
}

function markSignalLost(): void {
  usePositionStore.setState(({ signalLostAtMs }) => ({
    signalLostAtMs: signalLostAtMs ?? getServerNowMs(),
  }));
}

function handleWatcherError(): void {
  markSignalLost();
  void refreshPermission();
}

function closeWatcher(): void {
  stopWatcher?.();
  stopWatcher = null;
}

/** Keeps one watcher open while it is both needed and permitted. */
function updateWatcher(): void {
  if (subscriberCount > 0 && usePositionStore.getState().permission === 'granted') {
    stopWatcher ??= getServices().locationSource.watchPosition(
      (fix) => receiveFix({ ...fix, atMs: getServerNowMs() }),
      handleWatcherError,
    );
  } else if (stopWatcher) {
    closeWatcher();
    markSignalLost();
  }
}

function setPermission(permission: LocationPermission): LocationPermission {
  usePositionStore.setState({ permission });
  updateWatcher();
  return permission;
}

async function refreshPermission(): Promise<LocationPermission> {
  return setPermission(await getServices().locationSource.getPermission());
}

/** A watcher that failed to open, as with location turned off, does not recover by itself. */
function retryWatcher(): Promise<LocationPermission> {
  if (!getFreshFix()) closeWatcher();
  return refreshPermission();
}

export async function requestLocationPermission(): Promise<LocationPermission> {
  if ((await retryWatcher()) === 'granted') return 'granted';
  return setPermission(await getServices().locationSource.requestPermission());
}

export function watchOwnPosition(): Unsubscribe {
  subscriberCount += 1;
  updateWatcher();
  return () => {
    subscriberCount -= 1;
    updateWatcher();
  };
}

function waitForFix(): Promise<Fix> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      unsubscribe();
      reject(new ApiError('location_unavailable', `No fix within ${FIX_TIMEOUT_MS} ms.`));
    }, FIX_TIMEOUT_MS);
    const unsubscribe = usePositionStore.subscribe(() => {
      const fix = getFreshFix();
      if (!fix) return;
      clearTimeout(timer);
      unsubscribe();
      resolve(fix);
    });
  });
}

/** Asks for permission if needed, and resolves to a fresh fix. */
export async function locateOwnPosition(): Promise<Fix> {
  const permission = await requestLocationPermission();
  if (permission !== 'granted') {
    throw new ApiError('location_denied', `The location permission is ${permission}.`);
  }
  const stopWatching = watchOwnPosition();
  try {
    return getFreshFix() ?? (await waitForFix());
  } finally {
    stopWatching();
  }
}

export function startPermissionMonitor(): Unsubscribe {
  void refreshPermission();
  return combineSubscriptions(
    onAppForeground(() => void retryWatcher()),
    closeWatcher,
    () => resetStore(usePositionStore),
  );
}
