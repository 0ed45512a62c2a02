import type { Trip } from '@adey/core';
import { useMutation } from '@tanstack/react-query';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { confirmAction } from '../../components/ConfirmDialog';
import { OnMyWayButton } from '../../components/Driver/OnMyWayButton';
import { PreOrderCard } from '../../components/Driver/PreOrderCard';
import { ErrorNotice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { EmptyState, LoadingState } from '../../components/States';
import { useAreTripsLoaded, useUpcomingTrips } from '../../hooks/useTrips';
import { cancelTrip } from '../../store/tripActions';
import type { DriverScreenProps } from './routes';

interface ClaimCardProps {
  trip: Trip;
}

export function ScheduleScreen({ navigation }: DriverScreenProps<'Schedule'>): ReactElement {
  const { t } = useTranslation();
  const trips = useUpcomingTrips();
  const areTripsLoaded = useAreTripsLoaded();

  function renderEmptyList(): ReactElement {
    if (!areTripsLoaded) return <LoadingState />;
    return (
      <EmptyState
        icon={CalendarCheck}
        title={t('driver.schedule.empty.title')}
        message={t('driver.schedule.empty.message')}
      >
        <Button
          variant="secondary"
          size="small"
          label={t('driver.preOrders.title')}
          onPress={() => navigation.replace('ScheduledOffers')}
        />
      </EmptyState>
    );
  }

  return (
    <Screen title={t('driver.schedule.title')} onBack={navigation.goBack}>
      {trips.length === 0 && renderEmptyList()}
      {trips.map((trip) => (
        <ClaimCard key={trip.id} trip={trip} />
      ))}
    </Screen>
  );
}

function ClaimCard({ trip }: ClaimCardProps): ReactElement {
  const { t } = useTranslation();
  const release = useMutation({ mutationFn: () => cancelTrip(trip.id) });
  const pickupDetail = [trip.passenger.firstName, trip.note].filter(Boolean).join(' · ');

  async function dropClaim(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('driver.schedule.confirmDrop.title'),
      message: t('driver.schedule.confirmDrop.message'),
      confirmLabel: t('driver.schedule.confirmDrop.confirm'),
      destructive: true,
    });
    if (isConfirmed) release.mutate();
  }

  return (
    <PreOrderCard preOrder={trip} pickupDetail={pickupDetail}>
      {trip.scheduledFor && <OnMyWayButton tripId={trip.id} scheduledFor={trip.scheduledFor} />}
      <ErrorNotice error={release.error} />
      <Button
        variant="secondary"
        size="small"
        label={t('driver.schedule.drop')}
        loading={release.isPending}
        onPress={dropClaim}
      />
    </PreOrderCard>
  );
}
