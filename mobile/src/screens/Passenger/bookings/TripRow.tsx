import type { Trip } from '@adey/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { BirrAmount } from '../../../components/Figure';
import { Column } from '../../../components/Flex';
import { ListRow } from '../../../components/ListRow';
import { canRateTrip, TripStatusBadge } from '../../../components/Trip';
import { useStopFormat } from '../../../hooks/useStopFormat';
import { useTimeFormat } from '../../../hooks/useTimeFormat';

interface TripRowProps {
  trip: Trip;
  onPress: () => void;
}

export function TripRow({ trip, onPress }: TripRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatRoute } = useStopFormat();
  const { formatDateTime } = useTimeFormat();

  return (
    <ListRow
      title={formatRoute(trip)}
      subtitle={formatDateTime(trip.startedAt ?? trip.createdAt)}
      onPress={onPress}
      trailing={
        <Column gap="xxs" align="flex-end">
          {trip.finalFare === null ? (
            <TripStatusBadge status={trip.status} />
          ) : (
            <BirrAmount amount={trip.finalFare} variant="heading" color="text" />
          )}
          {canRateTrip(trip) && <Badge tone="brand" label={t('passenger.bookings.rate')} />}
        </Column>
      }
    />
  );
}
