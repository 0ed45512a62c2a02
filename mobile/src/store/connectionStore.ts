import { SECOND_MS } from '@adey/core';
import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';

import { probeHealth } from '../api/health';
import { reachabilityEmitter } from '../api/http';
import { getSocket, socketStatusEmitter, subscribeToServerEvent } from '../api/socket';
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
const SOCKET_WAIT_MS = 2 * SECOND_MS;

export const useConnectionStore = create<ConnectionState>(() => ({ isOffline: false }));

const resyncEmitter = createEmitter();
let resyncTimer: ReturnType<typeof setTimeout> | undefined;

/** Fires whenever events may have been missed: on reconnecting, and on returning to the app. */
export const onResync = resyncEmitter.subscribe;

export function useIsOffline(): boolean {
  return useConnectionStore((state) => state.isOffline);
}

function emitResync(): void {
  clearTimeout(resyncTimer);
  resyncEmitter.emit();
}

/** Waits briefly for the socket, whose connection would otherwise cause a second resync. */
function resyncAfterOutage(): void {
  const socket = getSocket();
  if (!socket || socket.isConnected()) return emitResync();
  clearTimeout(resyncTimer);
  resyncTimer = setTimeout(emitResync, SOCKET_WAIT_MS);
  socket.reconnect();
}

function setOffline(isOffline: boolean): void {
  if (useConnectionStore.getState().isOffline === isOffline) return;
  useConnectionStore.setState({ isOffline });
  if (!isOffline) resyncAfterOutage();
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
      const contradictsState = hasAnswered === useConnectionStore.getState().isOffline;
      if (contradictsState) void checkConnection();
    }),
    socketStatusEmitter.subscribe((isConnected) => {
      void checkConnection();
      if (!isConnected) return;
      useConnectionStore.setState({ isOffline: false });
      emitResync();
    }),
    subscribeToServerEvent('resync', emitResync),
    onAppForeground(() => {
      void checkConnection();
      emitResync();
    }),
    startInterval(() => {
      if (useConnectionStore.getState().isOffline) void checkConnection();
    }, OFFLINE_PROBE_INTERVAL_MS),
    () => clearTimeout(resyncTimer),
    () => resetStore(useConnectionStore),
  );
}
