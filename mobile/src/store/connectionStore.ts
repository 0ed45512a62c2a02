import { SECOND_MS } from '@adey/core';
import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';

import { probeHealth } from '../api/health';
import { reachabilityEmitter } from '../api/http';
import { socketStatusEmitter, subscribeToServerEvent } from '../api/socket';
import { onAppForeground } from '../device/appState';
import { getServices } from '../services';
import { coalesceCalls } from '../utils/coalesceCalls';
import {
  combineSubscriptions,
  createEmitter,
  startInterval,
  type Unsubscribe,
} from '../utils/emitter';
import { resetStore } from './resetStore';

interface ConnectionState {
  /** True when the API does not answer, whatever the system says about the network. */
  isOffline: boolean;
}

const OFFLINE_PROBE_INTERVAL_MS = 3 * SECOND_MS;

export const useConnectionStore = create<ConnectionState>(() => ({ isOffline: false }));

const resyncEmitter = createEmitter();

/** Fires whenever events may have been missed: on reconnecting, and on returning to the app. */
export const onResync = resyncEmitter.subscribe;

export function useIsOffline(): boolean {
  return useConnectionStore((state) => state.isOffline);
}

function setOffline(isOffline: boolean): void {
  if (useConnectionStore.getState().isOffline === isOffline) return;
  useConnectionStore.setState({ isOffline });
  if (!isOffline) resyncEmitter.emit();
}

export const checkConnection = coalesceCalls(async () => setOffline(!(await probeHealth())));

export function startConnectionMonitor(): Unsubscribe {
  // A network change only triggers a probe, so NetInfo's own periodic requests are turned off.
  NetInfo.configure({
    reachabilityUrl: `${getServices().apiUrl}/health`,
    reachabilityShouldRun: () => false,
  });
  void checkConnection();

  return combineSubscriptions(
    NetInfo.addEventListener(() => void checkConnection()),
    reachabilityEmitter.subscribe((hasAnswered) => {
      if (hasAnswered) setOffline(false);
      else if (!useConnectionStore.getState().isOffline) void checkConnection();
    }),
    socketStatusEmitter.subscribe((isConnected) => {
      void checkConnection();
      if (isConnected) resyncEmitter.emit();
    }),
    subscribeToServerEvent('resync', () => resyncEmitter.emit()),
    onAppForeground(() => {
      void checkConnection();
      resyncEmitter.emit();
    }),
    startInterval(() => {
      if (useConnectionStore.getState().isOffline) void checkConnection();
    }, OFFLINE_PROBE_INTERVAL_MS),
    () => resetStore(useConnectionStore),
  );
}
