import { getFirstName, isTripLive, type Trip } from '@adey/core';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../../components/Chip';
import { Row } from '../../../../components/Flex';
import { useCurrentTrips } from '../../../../hooks/useTrips';
import { openSearch } from '../../../../store/bookingStore';
import { selectTrip } from '../../../../store/tripStore';
import { ChipScroller } from '../ChipScroller';

interface TripSwitcherProps {
  selectedTrip: Trip;
}

/** Switches between the passenger's own trip and one for someone else, and starts another booking. */
export function TripSwitcher({ selectedTrip }: TripSwitcherProps): ReactElement {
  const { t } = useTranslation();
  const trips = useCurrentTrips();

  function getTripLabel(trip: Trip): string {
    const owner = trip.rider
      ? t('passenger.trip.forRider', { name: getFirstName(trip.rider.name) })
      : t('passenger.trip.mine');
    return trip.id === selectedTrip.id ? owner : `${owner} · ${t(`trip.status.${trip.status}`)}`;
  }

  return (
    <ChipScroller>
      {(trips.length > 1 || selectedTrip.rider) && (
        <Row role="radiogroup" aria-label={t('passenger.trip.switcher')} gap="sm">
          {trips.map((trip) => (
            <Chip
              key={trip.id}
              label={getTripLabel(trip)}
              selected={trip.id === selectedTrip.id}
              onPress={() => selectTrip(trip.id)}
            />
          ))}
        </Row>
      )}
      {isTripLive(selectedTrip) && (
        <Chip
          icon={Plus}
          label={t('passenger.trip.bookAnother')}
          onPress={() => openSearch('pickup')}
        />
      )}
    </ChipScroller>
  );
}
