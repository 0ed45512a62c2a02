import { isAppInForeground, onAppForeground } from '../device/appState';
import { i18n } from '../i18n';
import { backgroundLocation } from '../location/backgroundLocation';
import { coalesceCalls } from '../utils/coalesceCalls';
import { combineSubscriptions, type Unsubscribe } from '../utils/emitter';
import { isDriverOnDuty } from './driverReporting';
import { usePositionStore, watchOwnPosition } from './positionStore';
import { setPresenceProblem, usePresenceStore } from './presenceStore';
import { useSessionStore } from './sessionStore';
import { isSosActive, useSosStore } from './sosStore';
import { hasLiveTrip } from './tripSelectors';
import { useTripStore } from './tripStore';

let stopWatching: Unsubscribe | null = null;
/** Undefined at start-up, when a task from the previous run may still be registered. */
let shouldTaskRun: boolean | undefined;

/** Only the location task keeps the app running, with its socket and retries, on a locked phone. */
export function needsBackgroundActivity(): boolean {
  return isDriverOnDuty() || hasLiveTrip() || isSosActive(useSosStore.getState());
}

const applyTaskState = coalesceCalls(async () => {
  const role = useSessionStore.getState().user?.role === 'driver' ? 'driver' : 'passenger';
  // The text never mentions an SOS, because the other person in the car may see it.
  const notification = {
    title: i18n.t('background.service.title'),
    body: i18n.t(`background.service.${role}`),
  };
  try {
    if (shouldTaskRun) await backgroundLocation.start(notification);
    else await backgroundLocation.stop();
  } catch (error) {
    console.warn(`Location task update failed (shouldTaskRun=${shouldTaskRun}).`, error);
    if (shouldTaskRun) setPresenceProblem('background_stopped');
  }
});

function setTaskState(shouldRun: boolean): void {
  if (shouldRun === shouldTaskRun) return;
  shouldTaskRun = shouldRun;
  void applyTaskState();
}

function stopLocationUpdates(): void {
  stopWatching?.();
  stopWatching = null;
  setTaskState(false);
}

function updateLocationUpdates(): void {
  if (!needsBackgroundActivity()) return stopLocationUpdates();
  stopWatching ??= watchOwnPosition();
  // Android refuses to start the task from the background.
  if (isAppInForeground()) setTaskState(usePositionStore.getState().permission === 'granted');
}

/** Runs the position watcher and the background location task while they are needed. */
export function startBackgroundActivity(): Unsubscribe {
  shouldTaskRun = undefined;
  updateLocationUpdates();
  return combineSubscriptions(
    usePresenceStore.subscribe(updateLocationUpdates),
    useTripStore.subscribe(updateLocationUpdates),
    useSosStore.subscribe(updateLocationUpdates),
    usePositionStore.subscribe(({ permission }, previous) => {
      if (permission !== previous.permission) updateLocationUpdates();
    }),
    onAppForeground(() => {
      // Starts the task again, in case the system stopped it.
      shouldTaskRun = undefined;
      updateLocationUpdates();
    }),
    stopLocationUpdates,
  );
}
