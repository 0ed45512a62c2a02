import { queryClient } from '../api/queryClient';
import { restoreServerClock, setLongSleepPossible } from '../api/serverClock';
import { isAppInForeground, onAppStateChange } from '../device/appState';
import { backgroundLocation } from '../location/backgroundLocation';
import type { BatchedFix } from '../location/locationSource';
import { setServices, type AppServices } from '../services';
import { unloadToken } from '../storage/sessionToken';
import { combineSubscriptions, type Unsubscribe } from '../utils/emitter';
import { needsBackgroundActivity } from './backgroundActivity';
import { onResync, startConnectionMonitor } from './connectionStore';
import { isDriverOnDuty, sendDueReports } from './driverReporting';
import { waitForStoreWrites } from './persistStore';
import { receiveFixBatch, startPermissionMonitor } from './positionStore';
import { startSessionMonitor } from './sessionMonitor';
import { restoreSession, unloadSession, useSessionStore } from './sessionStore';
import { sendSosReports } from './sosStore';
import { refreshStaleTrips } from './tripSync';
import { connectUserSocket, startUserServices, type UserServices } from './userServices';

async function handleBackgroundFixes(fixes: BatchedFix[]): Promise<void> {
  // The system keeps a task registered across restarts, also after the session has ended.
  if (!needsBackgroundActivity()) return backgroundLocation.stop();

  receiveFixBatch(fixes);
  await connectUserSocket();
  await Promise.all([sendSosReports(), refreshStaleTrips(), isDriverOnDuty() && sendDueReports()]);
  await waitForStoreWrites();
}

/**
 * Starts everything that runs without a screen. Call it at module scope, so that the location task
 * also works when the system starts the app in the background.
 *
 * @returns A function that stops it all and clears memory but not storage, as killing the app does.
 */
export function startServices(services: AppServices): Unsubscribe {
  setServices(services);
  let userServices: UserServices | null = null;
  const sessionRestored = restoreServerClock().then(restoreSession);

  backgroundLocation.defineTask(async (fixes) => {
    await sessionRestored;
    await userServices?.started;
    await handleBackgroundFixes(fixes);
  });

  return combineSubscriptions(
    () => unloadSession('restoring'),
    unloadToken,
    useSessionStore.subscribe(({ user }, previous) => {
      if (user?.id === previous.user?.id && user?.role === previous.user?.role) return;
      userServices?.stop();
      userServices = user && startUserServices(user);
    }),
    onAppStateChange(() =>
      setLongSleepPossible(!isAppInForeground() && !needsBackgroundActivity()),
    ),
    startConnectionMonitor(),
    startSessionMonitor(),
    startPermissionMonitor(),
    onResync(() => {
      // Returning to the foreground is a resync too, so lists need no mobile data until then.
      if (isAppInForeground() || !isDriverOnDuty()) void queryClient.invalidateQueries();
    }),
  );
}
