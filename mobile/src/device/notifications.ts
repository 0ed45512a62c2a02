import { SECOND_MS } from '@adey/core';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '../i18n';
import {
  VIBRATION_PATTERN_MS,
  type LocalNotification,
  type LocalNotifications,
  type NotificationChannel,
} from './notificationTypes';

const CHANNEL_SOUNDS: Record<NotificationChannel, string> = {
  offers: 'offer.wav',
  trips: 'chime.wav',
};

// Without a handler, a reminder that falls due while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function createChannel(channel: NotificationChannel): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(channel, {
    name: i18n.t(`background.channels.${channel}`),
    importance: Notifications.AndroidImportance.MAX,
    sound: CHANNEL_SOUNDS[channel],
    enableVibrate: true,
    vibrationPattern: VIBRATION_PATTERN_MS,
  });
}

function createTrigger({
  channel,
  delayMs,
}: LocalNotification): Notifications.NotificationTriggerInput {
  if (delayMs === undefined) return { channelId: channel };
  return {
    type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
    seconds: Math.ceil(delayMs / SECOND_MS),
    channelId: channel,
  };
}

export const localNotifications: LocalNotifications = {
  isSupported: true,
  requestPermission: async () => {
    // Android shows the prompt only once a channel exists.
    await createChannel('trips');
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
  },
  areBlocked: async () => (await Notifications.getPermissionsAsync()).status === 'denied',
  show: async (notification) => {
    const { id, channel, title, body } = notification;
    await createChannel(channel);
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: CHANNEL_SOUNDS[channel] },
      trigger: createTrigger(notification),
    });
  },
  dismiss: (id) => Notifications.dismissNotificationAsync(id),
  cancelScheduled: () => Notifications.cancelAllScheduledNotificationsAsync(),
};
