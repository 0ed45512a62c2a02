import type { Trip } from '@adey/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { ReportProblemButton } from '../../../components/Safety/ReportProblemButton';
import { Screen } from '../../../components/Screen';
import { QueryFallback } from '../../../components/States';
import {
  canRateTrip,
  FareBreakdown,
  RatingForm,
  StopsCard,
  TripStatusBadge,
} from '../../../components/Trip';
import { usePastTrip } from '../../../hooks/usePastTrip';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import type { DriverScreenProps } from '../routes';

interface TripReceiptProps {
  trip: Trip;
}

export function PastTripScreen({ navigation, route }: DriverScreenProps<'PastTrip'>): ReactElement {
  const { t } = useTranslation();
  const tripQuery = usePastTrip(route.params.tripId);

  return (
    <Screen title={t('driver.earnings.tripTitle')} onBack={navigation.goBack}>
      {tripQuery.data ? <TripReceipt trip={tripQuery.data} /> : <QueryFallback query={tripQuery} />}
    </Screen>
  );
}

function TripReceipt({ trip }: TripReceiptProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useTimeFormat();
  const { firstName } = trip.passenger;

  return (
    <>
      <ListRow
        title={formatDateTime(trip.endedAt ?? trip.createdAt)}
        subtitle={firstName}
        trailing={<TripStatusBadge status={trip.status} />}
      />
      <StopsCard pickup={trip.pickup} destination={trip.destination} />
      {trip.finalFare !== null && <FareBreakdown trip={trip} showTotal />}
      {canRateTrip(trip) && (
        <Card>
          <RatingForm tripId={trip.id} name={firstName} submitLabel={t('common.save')} />
        </Card>
      )}
      <ReportProblemButton trip={trip} />
    </>
  );
}
