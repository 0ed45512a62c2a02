import type { LocalNotifications } from './notificationTypes';

/** The web app raises no system notifications. An open tab rings, also while it is hidden. */
export const localNotifications: LocalNotifications = {
  isSupported: false,
  requestPermission: () => Promise.resolve(),
  areBlocked: () => Promise.resolve(false),
  show: () => Promise.resolve(),
  dismiss: () => Promise.resolve(),
  cancelScheduled: () => Promise.resolve(),
};
