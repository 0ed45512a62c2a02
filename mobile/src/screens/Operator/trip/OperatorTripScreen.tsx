import type { OperatorTripDetail } from '@adey/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { PickupTime } from '../../../components/DateTime';
import { Row } from '../../../components/Flex';
import { Notice } from '../../../components/Notice';
import { Columns } from '../../../components/Operator/Columns';
import { DetailList } from '../../../components/Operator/DetailList';
import { OperatorPage } from '../../../components/Operator/OperatorPage';
import { Panel } from '../../../components/Operator/Panel';
import { TripTimeline } from '../../../components/Operator/TripTimeline';
import { QueryFallback } from '../../../components/States';
import { FareBreakdown, StopsCard, TripStatusBadge } from '../../../components/Trip';
import { TripTrackLayers } from '../../../components/Trip/TripTrackMap';
import { CarMarker, MapCard } from '../../../components/Map';
import { useOperatorTrip } from '../../../hooks/useOperatorTrips';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { formatBirr, formatKm, formatMinutes } from '../../../i18n';
import { AuditHistory } from '../audit/AuditHistory';
import { RatingEntry } from '../people/RatingEntry';
import type { OperatorScreenProps } from '../routes';
import { TripCorrections } from './TripCorrections';
import { TripParties } from './TripParties';

interface TripSectionProps {
  trip: OperatorTripDetail;
}

export function OperatorTripScreen({
  navigation,
  route,
}: OperatorScreenProps<'OperatorTrip'>): ReactElement {
  const { t } = useTranslation();
  const tripQuery = useOperatorTrip(route.params.tripId);
  const trip = tripQuery.data;

  return (
    <OperatorPage title={t('operator.trip.title')} onBack={navigation.goBack}>
      {trip ? (
        <>
          <TripSummary trip={trip} />
          <Columns>
            <TripRoute trip={trip} />
            <TripHistory trip={trip} />
          </Columns>
        </>
      ) : (
        <QueryFallback query={tripQuery} />
      )}
    </OperatorPage>
  );
}

function TripSummary({ trip }: TripSectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useTimeFormat();

  return (
    <>
      <Row wrap>
        <Row wrap gap="sm" style={styles.status}>
          <TripStatusBadge status={trip.status} />
          {trip.lateCancel && <Badge tone="danger" label={t('operator.trip.lateCancel')} />}
          <AppText variant="caption" color="textMuted">
            {formatDateTime(trip.statusChangedAt)}
          </AppText>
        </Row>
        <TripCorrections trip={trip} />
      </Row>
      {trip.reviewFlag && (
        <Notice
          tone="brand"
          title={t(`operator.trip.flags.${trip.reviewFlag}`)}
          message={t('operator.trip.flagHint')}
        />
      )}
    </>
  );
}

function TripRoute({ trip }: TripSectionProps): ReactElement {
  const { t } = useTranslation();
  const estimate = [formatBirr(trip.estFare), formatKm(trip.estKm), formatMinutes(trip.estMin)];
  const details = [{ label: t('operator.labels.estimate'), value: estimate.join(' · ') }];
  if (trip.note) details.push({ label: t('operator.trip.note'), value: trip.note });

  return (
    <>
      <StopsCard pickup={trip.pickup} destination={trip.destination} />
      {trip.finalFare !== null && <FareBreakdown trip={trip} showTotal />}
      <Card>
        {trip.scheduledFor && <PickupTime time={trip.scheduledFor} />}
        <DetailList details={details} />
      </Card>
      <MapCard large>
        <TripTrackLayers trip={trip} points={trip.track} />
        {trip.carPosition && <CarMarker position={trip.carPosition} />}
      </MapCard>
    </>
  );
}

function TripHistory({ trip }: TripSectionProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <TripParties trip={trip} />
      <Panel title={t('operator.trip.timeline')}>
        <TripTimeline trip={trip} />
      </Panel>
      {trip.ratings.length > 0 && (
        <Panel title={t('operator.trip.ratings')}>
          {trip.ratings.map((rating) => (
            <RatingEntry key={rating.id} rating={rating} />
          ))}
        </Panel>
      )}
      <AuditHistory filter={{ tripId: trip.id }} />
    </>
  );
}

const styles = StyleSheet.create({
  // Takes nearly all spare width, so that the buttons grow only on a line of their own.
  status: { flexGrow: 100, maxWidth: '100%' },
});
