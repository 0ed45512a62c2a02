import type { Trip } from '@adey/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { PickupTime } from '../../../components/DateTime';
import { MapSheet } from '../../../components/MapSheet';
import { Notice } from '../../../components/Notice';
import { StopsCard } from '../../../components/Trip';
import { dismissTrip } from '../../../store/tripStore';

interface CancelledTripSheetProps {
  trip: Trip;
  onHeightChange: (height: number) => void;
}

export function CancelledTripSheet({
  trip,
  onHeightChange,
}: CancelledTripSheetProps): ReactElement {
  const { t } = useTranslation();
  const title = t('driver.cancelled.title');
  const cause = trip.cancelledBy === 'passenger' ? 'byPassenger' : 'byDesk';
  const closeSheet = (): void => dismissTrip(trip.id);

  return (
    <MapSheet label={title} onClose={closeSheet} onHeightChange={onHeightChange}>
      <Notice tone="danger" title={title} message={t(`driver.cancelled.${cause}`)} />
      {trip.scheduledFor && <PickupTime time={trip.scheduledFor} />}
      <StopsCard pickup={trip.pickup} destination={trip.destination} />
      <Button size="large" label={t('common.ok')} onPress={closeSheet} />
    </MapSheet>
  );
}
