import type { Trip } from '@adey/core';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getServerNow } from '../../../../api/serverClock';
import { toStop } from '../../../../api/stops';
import { Button } from '../../../../components/Button';
import { getDefaultPickupTime, PickupTime } from '../../../../components/DateTime';
import { ErrorNotice } from '../../../../components/Notice';
import { OverlayHeader } from '../../../../components/OverlayHeader';
import { StopsCard } from '../../../../components/Trip';
import { copyTripToBooking } from '../../../../store/bookingStore';
import { useIsOffline } from '../../../../store/connectionStore';
import { createTrip } from '../../../../store/tripActions';
import { dismissTrip } from '../../../../store/tripStore';
import { getCancellationMessage } from '../../tripMessages';

interface UnservedTripProps {
  trip: Trip;
}

async function repeatTrip(trip: Trip, newTripId: string): Promise<void> {
  await createTrip({
    id: newTripId,
    pickup: toStop(trip.pickup),
    destination: toStop(trip.destination),
    withPin: trip.withPin,
    note: trip.note ?? undefined,
    rider: trip.rider,
  });
  dismissTrip(trip.id);
}

function reopenBooking(trip: Trip, pickupTime: Date | null): void {
  copyTripToBooking(trip, pickupTime?.toISOString() ?? null);
  dismissTrip(trip.id);
}

function NoDriverActions({ trip }: UnservedTripProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [newTripId] = useState(() => randomUUID());
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => repeatTrip(trip, newTripId),
  });

  return (
    <>
      <ErrorNotice error={error} />
      <Button
        label={t('common.retry')}
        disabled={isOffline}
        loading={isPending}
        onPress={() => mutate()}
      />
      <Button
        variant="secondary"
        icon={CalendarClock}
        label={t('passenger.trip.scheduleInstead')}
        onPress={() => reopenBooking(trip, getDefaultPickupTime(getServerNow()))}
      />
    </>
  );
}

/** A trip that found no driver, or that someone other than the passenger cancelled. */
export function UnservedTrip({ trip }: UnservedTripProps): ReactElement {
  const { t } = useTranslation();
  const isCancelled = trip.status === 'cancelled';

  return (
    <>
      <OverlayHeader
        title={isCancelled ? getCancellationMessage(trip) : t('passenger.trip.noDriver')}
        onClose={() => dismissTrip(trip.id)}
      />
      {trip.scheduledFor !== null && <PickupTime time={trip.scheduledFor} />}
      <StopsCard pickup={trip.pickup} destination={trip.destination} />
      {isCancelled ? (
        <Button label={t('passenger.trip.bookAgain')} onPress={() => reopenBooking(trip, null)} />
      ) : (
        <NoDriverActions trip={trip} />
      )}
    </>
  );
}
