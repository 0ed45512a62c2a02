import {
  formatPickupTime,
  MINUTE_MS,
  ON_MY_WAY_LEAD_MS,
  PRE_ORDER_MATCHING_LEAD_MS,
  type Trip,
} from '@adey/core';

import { getServerNowMs, onClockAdjusted } from '../api/serverClock';
import { localNotifications } from '../device/notifications';
import type { LocalNotification } from '../device/notificationTypes';
import { getLanguage, i18n } from '../i18n';
import { coalesceCalls } from '../utils/coalesceCalls';
import { combineSubscriptions, type Unsubscribe } from '../utils/emitter';
import { useTripStore } from './tripStore';

// Android may deliver a reminder late, so the last one leaves a margin before the claim lapses.
const REMINDERS = [
  { name: 'setOff', leadMs: ON_MY_WAY_LEAD_MS },
  { name: 'lastCall', leadMs: PRE_ORDER_MATCHING_LEAD_MS + 20 * MINUTE_MS },
] as const;

function createReminders({ id, status, claimed, scheduledFor }: Trip): LocalNotification[] {
  if (status !== 'assigned' || !claimed || !scheduledFor) return [];
  const pickupTime = new Date(scheduledFor);
  return REMINDERS.map(({ name, leadMs }) => ({
    id: `${id}:${name}`,
    channel: 'trips' as const,
    title: i18n.t(`background.reminder.${name}`),
    body: i18n.t('background.reminder.body', { time: formatPickupTime(pickupTime, getLanguage()) }),
    delayMs: pickupTime.getTime() - leadMs - getServerNowMs(),
  })).filter(({ delayMs }) => delayMs > 0);
}

const replaceReminders = coalesceCalls(async () => {
  await localNotifications.cancelScheduled();
  const reminders = useTripStore.getState().trips.flatMap(createReminders);
  await Promise.all(reminders.map(localNotifications.show));
});

/** Keeps the scheduled notifications equal to the driver's claimed pre-orders. */
export function startClaimReminders(): Unsubscribe {
  const updateReminders = (): void => void replaceReminders();
  updateReminders();
  i18n.on('languageChanged', updateReminders);
  return combineSubscriptions(
    useTripStore.subscribe(({ trips }, previous) => {
      if (trips !== previous.trips) updateReminders();
    }),
    onClockAdjusted(updateReminders),
    () => i18n.off('languageChanged', updateReminders),
    // The store is empty by the time this runs, so it cancels every reminder.
    updateReminders,
  );
}
