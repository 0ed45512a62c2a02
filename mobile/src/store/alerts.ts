import { getStopAddress, type Offer, type Trip } from '@adey/core';

import { onAppStateChange } from '../device/appState';
import { localNotifications } from '../device/notifications';
import { raiseAlert, shouldUseNotification } from '../device/raiseAlert';
import { startOfferRing } from '../device/sounds';
import { formatBirr, formatKm, getLanguage, i18n } from '../i18n';
import { combineSubscriptions, type Unsubscribe } from '../utils/emitter';
import { useOfferStore } from './offerStore';
import { onTripChange, useTripStore } from './tripStore';

type TripAlert = 'arrived' | 'noDriver' | 'cancelled' | 'released';

function startOfferAlert({ id, pickup, pickupKm, estFare }: Offer): Unsubscribe {
  if (!shouldUseNotification()) return startOfferRing();

  const details = [getStopAddress(pickup, getLanguage()), formatKm(pickupKm), formatBirr(estFare)];
  const shown = localNotifications.show({
    id,
    channel: 'offers',
    title: i18n.t('background.offer'),
    body: details.join(' · '),
  });
  return () => void shown.then(() => localNotifications.dismiss(id));
}

function raiseTripAlert(tripId: string, alert: TripAlert, plate = ''): void {
  raiseAlert({
    id: tripId,
    title: i18n.t(`background.${alert}.title`),
    body: i18n.t(`background.${alert}.body`, { plate }),
  });
}

function onStatusChange(listener: (trip: Trip) => void): Unsubscribe {
  return onTripChange((trip, previous) => {
    if (previous && previous.status !== trip.status) listener(trip);
  });
}

export function startPassengerAlerts(): Unsubscribe {
  return onStatusChange(({ id, status, driver }) => {
    if (status === 'arrived') raiseTripAlert(id, 'arrived', driver?.plate);
    if (status === 'no_driver') raiseTripAlert(id, 'noDriver');
    if (status === 'cancelled') raiseTripAlert(id, 'cancelled');
  });
}

export function startDriverAlerts(): Unsubscribe {
  let stopOfferAlert: Unsubscribe | null = null;
  const updateOfferAlert = (): void => {
    const { offer } = useOfferStore.getState();
    stopOfferAlert?.();
    stopOfferAlert = offer && startOfferAlert(offer);
  };

  return combineSubscriptions(
    useOfferStore.subscribe(({ offer }, previous) => {
      if (offer !== previous.offer) updateOfferAlert();
    }),
    onAppStateChange(updateOfferAlert),
    () => stopOfferAlert?.(),
    // She is often in the maps app on the way to a pickup.
    onStatusChange(({ id, status }) => {
      if (status === 'cancelled') raiseTripAlert(id, 'cancelled');
    }),
    useTripStore.subscribe(({ notice }, previous) => {
      if (notice && notice !== previous.notice && notice.kind !== 'cancelled_before_start') {
        raiseTripAlert(notice.tripId, 'released');
      }
    }),
  );
}
