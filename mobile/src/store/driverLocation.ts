import { isAppInForeground, onAppForeground } from '../device/appState';
import { i18n } from '../i18n';
import { backgroundLocation } from '../location/backgroundLocation';
import { coalesceCalls } from '../utils/coalesceCalls';
import { combineSubscriptions, type Unsubscribe } from '../utils/emitter';
import { isDriverOnDuty } from './driverReporting';
import { usePositionStore, watchOwnPosition } from './positionStore';
import { setPresenceProblem, usePresenceStore } from './presenceStore';
import { useTripStore } from './tripStore';

let stopWatching: Unsubscribe | null = null;
/** Undefined at start-up, when a task from the previous run may still be registered. */
let shouldTaskRun: boolean | undefined;

const applyTaskState = coalesceCalls(async () => {
  const notification = i18n.t('background.service', { returnObjects: true });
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
  if (!isDriverOnDuty()) return stopLocationUpdates();
  stopWatching ??= watchOwnPosition();
  // Android refuses to start the task from the background.
  if (isAppInForeground()) setTaskState(usePositionStore.getState().permission === 'granted');
}

/** Runs the position watcher and the background location task while the driver is on duty. */
export function startDriverLocation(): Unsubscribe {
  shouldTaskRun = undefined;
  updateLocationUpdates();
  return combineSubscriptions(
    usePresenceStore.subscribe(updateLocationUpdates),
    useTripStore.subscribe(updateLocationUpdates),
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
