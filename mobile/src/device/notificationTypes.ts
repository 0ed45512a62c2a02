export const VIBRATION_PATTERN_MS = [0, 600, 300, 600, 1500];

export type NotificationChannel = 'offers' | 'trips';

export interface LocalNotification {
  /** A later notification with the same id replaces this one. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  /** A delay, unlike a date, is right on a phone whose clock is wrong. */
  delayMs?: number;
}

export interface LocalNotifications {
  isSupported: boolean;
  requestPermission: () => Promise<void>;
  /** Whether the user has refused or turned off the app's notifications. */
  areBlocked: () => Promise<boolean>;
  show: (notification: LocalNotification) => Promise<void>;
  dismiss: (id: string) => Promise<void>;
  cancelScheduled: () => Promise<void>;
}
