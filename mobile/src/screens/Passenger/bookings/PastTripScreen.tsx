import { getFirstName, type Trip } from '@adey/core';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { PickupTime } from '../../../components/DateTime';
import { Row } from '../../../components/Flex';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { DriverDetails } from '../../../components/Passenger/DriverDetails';
import { RatingLabel } from '../../../components/RatingLabel';
import { ReportProblemButton } from '../../../components/Safety/ReportProblemButton';
import { Screen } from '../../../components/Screen';
import { QueryFallback } from '../../../components/States';
import {
  canRateTrip,
  FareBreakdown,
  RatingForm,
  StopsCard,
  TripStatusBadge,
  TripTrackMap,
} from '../../../components/Trip';
import { usePastTrip, useRecordedTrack } from '../../../hooks/usePastTrip';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { copyTripToBooking } from '../../../store/bookingStore';
import { usePassengerNavigation, type PassengerScreenProps } from '../routes';
import { getCancellationMessage } from '../tripMessages';

function PastTripDetails({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useTimeFormat();
  const navigation = usePassengerNavigation();
  const track = useRecordedTrack(trip);
  const isCompleted = trip.status === 'completed';

  function bookAgain(): void {
    copyTripToBooking(trip, null);
    navigation.popTo('Home');
  }

  return (
    <>
      <Row gap="sm" wrap>
        <AppText variant="strong">{formatDateTime(trip.startedAt ?? trip.createdAt)}</AppText>
        <TripStatusBadge status={trip.status} />
        {trip.lateCancel && <Badge tone="danger" label={t('passenger.bookings.lateCancel')} />}
        {trip.rider && <Badge label={t('passenger.trip.forRider', { name: trip.rider.name })} />}
      </Row>
      {trip.status === 'cancelled' && <Notice message={getCancellationMessage(trip)} />}
      {isCompleted && trip.statusCause === 'operator' && (
        <Notice message={t('passenger.trip.endedByOperator')} />
      )}
      <TripTrackMap trip={trip} points={track} />
      {canRateTrip(trip) && (
        <Card>
          <RatingForm
            tripId={trip.id}
            name={getFirstName(trip.driver?.name ?? '')}
            withComment
            submitLabel={t('passenger.bookings.rate')}
          />
        </Card>
      )}
      {trip.scheduledFor !== null && (
        <Card>
          <PickupTime time={trip.scheduledFor} />
        </Card>
      )}
      <StopsCard
        pickup={trip.pickup}
        destination={trip.destination}
        pickupDetail={trip.note ?? undefined}
      />
      {isCompleted && <FareBreakdown trip={trip} showTotal />}
      {trip.driver && trip.driver.name !== '' && (
        <Card>
          <DriverDetails driver={trip.driver} />
        </Card>
      )}
      {trip.givenStars !== null && (
        <ListRow
          title={t('passenger.trip.rated')}
          trailing={<RatingLabel rating={trip.givenStars} variant="strong" color="text" />}
        />
      )}
      <Button
        variant="secondary"
        icon={Repeat}
        label={t('passenger.trip.bookAgain')}
        onPress={bookAgain}
      />
      <ReportProblemButton trip={trip} />
    </>
  );
}

export function PastTripScreen({
  navigation,
  route,
}: PassengerScreenProps<'PastTrip'>): ReactElement {
  const { t } = useTranslation();
  const query = usePastTrip(route.params.tripId);

  return (
    <Screen title={t('passenger.bookings.detail')} onBack={() => navigation.popTo('Bookings')}>
      {query.data ? <PastTripDetails trip={query.data} /> : <QueryFallback query={query} />}
    </Screen>
  );
}
