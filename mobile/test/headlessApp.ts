import { KM_PER_DEGREE, SECOND_MS } from '@adey/core';
import * as TaskManager from 'expo-task-manager';
import { AppState, type AppStateStatus } from 'react-native';

import type { Fix } from '../src/location/locationSource';
import { startServices } from '../src/store/startServices';
import { createFakeServer, type FakeServer, type FakeServerOptions } from './fakeServer';
import { buildUser } from './fixtures';

// Runs the app's services on fake timers with no screen mounted.

const FIX_INTERVAL_SECONDS = 5;
/** 36 km/h, which is 0.6 km a minute. */
const KM_PER_FIX = 0.05;

const appStateListeners = new Set<(state: AppStateStatus) => void>();
let stopServices: (() => void) | undefined;

export function advanceSeconds(seconds: number) {
  return jest.advanceTimersByTimeAsync(seconds * SECOND_MS);
}

export function flushPromises() {
  return advanceSeconds(0);
}

export async function killApp() {
  stopServices?.();
  stopServices = undefined;
  await flushPromises();
}

export async function launchApp(server: FakeServer) {
  await killApp();
  stopServices = startServices(server.services);
  await flushPromises();
}

export async function launchAs(role: 'driver' | 'passenger', options: FakeServerOptions = {}) {
  const server = createFakeServer({ user: buildUser({ role }), ...options });
  await launchApp(server);
  return server;
}

export async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  [...appStateListeners].forEach((listener) => listener(state));
  await flushPromises();
}

/** Moves the phone's clock and leaves the server's as it is. */
export function changeDeviceClock(server: FakeServer, changeMs: number) {
  jest.setSystemTime(Date.now() + changeMs);
  server.clockOffsetMs -= changeMs;
}

function getNextFix({ location }: FakeServer, km: number): Fix {
  return { ...location.fix!, lat: location.fix!.lat + km / KM_PER_DEGREE };
}

/** Drives north with the app open. */
export async function driveForSeconds(server: FakeServer, seconds: number) {
  for (let elapsed = 0; elapsed < seconds; elapsed += FIX_INTERVAL_SECONDS) {
    await advanceSeconds(FIX_INTERVAL_SECONDS);
    server.location.moveTo(getNextFix(server, KM_PER_FIX));
  }
}

/** Calls the handler that the app gave to the task manager, as the system does. */
export function invokeLocationTask(body: { data: unknown; error: unknown }) {
  const [, handleTask] = jest.mocked(TaskManager.defineTask).mock.lastCall!;
  return handleTask(body as TaskManager.TaskManagerTaskBody);
}

/** Lets 15 s pass, then delivers their three fixes to the location task. */
export async function deliverBackgroundBatch(server: FakeServer, { isParked = false } = {}) {
  const locations = [];
  for (let index = 0; index < 3; index++) {
    await advanceSeconds(FIX_INTERVAL_SECONDS);
    server.location.fix = getNextFix(server, isParked ? 0 : KM_PER_FIX);
    const { lat: latitude, lng: longitude } = server.location.fix;
    locations.push({
      coords: { latitude, longitude, accuracy: 5, heading: -1 },
      timestamp: Date.now(),
    });
  }
  void invokeLocationTask({ data: { locations }, error: null });
  await flushPromises();
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-03-10T07:00:00Z') });
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => void appStateListeners.delete(listener) };
  });

  // Android pauses intervals while the app is in the background.
  const setFakeInterval = setInterval;
  const setPausableInterval = (callback: () => void, intervalMs: number) =>
    setFakeInterval(() => AppState.currentState === 'active' && callback(), intervalMs);
  globalThis.setInterval = Object.assign(setPausableInterval, setFakeInterval);
});

afterEach(async () => {
  await killApp();
  jest.useRealTimers();
});
