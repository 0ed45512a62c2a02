import { getFirstName, type Trip } from '@adey/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../../components/Chip';
import { Row } from '../../../../components/Flex';
import { useCurrentTrips } from '../../../../hooks/useTrips';
import { selectTrip } from '../../../../store/tripStore';
import { ChipScroller } from '../ChipScroller';

interface TripSwitcherProps {
  selectedTrip: Trip;
}

/** A single trip for someone else also gets its chip, which names the rider. */
export function needsTripSwitcher(trips: Trip[]): boolean {
  return trips.length > 1 || trips.some((trip) => trip.rider);
}

/** Switches between the passenger's own trip and one for someone else. */
export function TripSwitcher({ selectedTrip }: TripSwitcherProps): ReactElement | null {
  const { t } = useTranslation();
  const trips = useCurrentTrips();

  function getTripLabel(trip: Trip): string {
    const owner = trip.rider
      ? t('passenger.trip.forRider', { name: getFirstName(trip.rider.name) })
      : t('passenger.trip.mine');
    return trip.id === selectedTrip.id ? owner : `${owner} · ${t(`trip.status.${trip.status}`)}`;
  }

  if (!needsTripSwitcher(trips)) return null;
  return (
    <ChipScroller>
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
    </ChipScroller>
  );
}
