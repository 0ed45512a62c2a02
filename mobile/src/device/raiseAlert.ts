import { isAppInForeground } from './appState';
import { localNotifications } from './notifications';
import type { LocalNotification } from './notificationTypes';
import { playChime } from './sounds';

export function shouldUseNotification(): boolean {
  return localNotifications.isSupported && !isAppInForeground();
}

/** Chimes while the app is in the foreground, and shows a system notification otherwise. */
export function raiseAlert(alert: Pick<LocalNotification, 'id' | 'title' | 'body'>): void {
  if (shouldUseNotification()) void localNotifications.show({ ...alert, channel: 'trips' });
  else playChime();
}
