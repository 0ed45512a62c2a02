import { getFirstName, isLateCancel, type Trip } from '@adey/core';
import { useMutation } from '@tanstack/react-query';
import { getServerNow } from '../../api/serverClock';
import { confirmAction } from '../../components/ConfirmDialog';
import { i18n } from '../../i18n';
import { cancelTrip } from '../../store/tripActions';

interface TripCancellation {
  requestCancellation: () => Promise<void>;
  isPending: boolean;
  error: unknown;
}

function getWarning({ scheduledFor, driver }: Trip): string | undefined {
  if (scheduledFor && isLateCancel(new Date(scheduledFor), getServerNow())) {
    return i18n.t('passenger.cancel.late');
  }
  return driver && i18n.t('passenger.cancel.driverIsTold', { name: getFirstName(driver.name) });
}

function confirmCancellation(trip: Trip): Promise<boolean> {
  return confirmAction({
    title: i18n.t('passenger.cancel.title'),
    message: getWarning(trip),
    confirmLabel: i18n.t('passenger.cancel.confirm'),
    cancelLabel: i18n.t('passenger.cancel.keep'),
    destructive: true,
  });
}

/** Asks for confirmation first, unless `trip` is a ride now that has no driver yet. */
export function useTripCancellation(trip: Trip): TripCancellation {
  const { mutate, isPending, error } = useMutation({ mutationFn: () => cancelTrip(trip.id) });

  async function requestCancellation(): Promise<void> {
    const needsConfirmation = Boolean(trip.driver || trip.scheduledFor);
    if (!needsConfirmation || (await confirmCancellation(trip))) mutate();
  }

  return { requestCancellation, isPending, error };
}
