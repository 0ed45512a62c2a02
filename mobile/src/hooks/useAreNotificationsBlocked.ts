import { useEffect, useState } from 'react';

import { onAppForeground } from '../device/appState';
import { localNotifications } from '../device/notifications';

/** Checked again on returning to the app, since the user changes this in the system settings. */
export function useAreNotificationsBlocked(): boolean {
  const [areBlocked, setAreBlocked] = useState(false);
  useEffect(() => {
    const checkPermission = (): void => void localNotifications.areBlocked().then(setAreBlocked);
    checkPermission();
    return onAppForeground(checkPermission);
  }, []);
  return areBlocked;
}
