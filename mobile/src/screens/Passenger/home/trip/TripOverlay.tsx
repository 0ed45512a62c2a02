import { isFinalStatus, type Trip } from '@adey/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MapSheet } from '../../../../components/MapSheet';
import { openSearch } from '../../../../store/bookingStore';
import { dismissTrip } from '../../../../store/tripStore';
import { HomeTopBar } from '../HomeTopBar';
import { AssignedTrip } from './AssignedTrip';
import { CompletedTrip } from './CompletedTrip';
import { DriverSearch } from './DriverSearch';
import { TripSwitcher } from './TripSwitcher';
import { UnservedTrip } from './UnservedTrip';

interface TripOverlayProps {
  trip: Trip;
  onHeightChange: (height: number) => void;
}

function TripContent({ trip }: Pick<TripOverlayProps, 'trip'>): ReactElement {
  switch (trip.status) {
    case 'scheduled':
    case 'searching':
      return <DriverSearch trip={trip} />;
    case 'completed':
      return <CompletedTrip trip={trip} />;
    case 'cancelled':
    case 'no_driver':
      return <UnservedTrip trip={trip} />;
    default:
      return <AssignedTrip trip={trip} status={trip.status} />;
  }
}

export function TripOverlay({ trip, onHeightChange }: TripOverlayProps): ReactElement {
  const { t } = useTranslation();
  const hasEnded = isFinalStatus(trip.status);

  return (
    <>
      <HomeTopBar onBookAnother={hasEnded ? undefined : () => openSearch('pickup')}>
        <TripSwitcher selectedTrip={trip} />
      </HomeTopBar>
      <MapSheet
        label={t('passenger.trip.title')}
        onClose={hasEnded ? () => dismissTrip(trip.id) : undefined}
        onHeightChange={onHeightChange}
      >
        <TripContent key={trip.id} trip={trip} />
      </MapSheet>
    </>
  );
}
