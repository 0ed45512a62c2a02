import type { Trip } from '@adey/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card, Divider } from '../../../components/Card';
import { PickupTime } from '../../../components/DateTime';
import { Column, Row } from '../../../components/Flex';
import { ErrorNotice, Notice } from '../../../components/Notice';
import { DriverDetails } from '../../../components/Passenger/DriverDetails';
import { EstimateRow } from '../../../components/Passenger/EstimateRow';
import { StopSymbol, TripStatusBadge } from '../../../components/Trip';
import { useStopFormat } from '../../../hooks/useStopFormat';
import { STOP_KINDS } from '../../../store/bookingStore';
import { getDriverChangeMessage } from '../tripMessages';
import { useTripCancellation } from '../useTripCancellation';

interface PreOrderCardProps {
  trip: Trip;
}

export function PreOrderCard({ trip }: PreOrderCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatAddress } = useStopFormat();
  const { requestCancellation, isPending, error } = useTripCancellation(trip);
  const driverChangeMessage = getDriverChangeMessage(trip);

  return (
    <Card>
      <PickupTime time={trip.scheduledFor ?? trip.createdAt} />
      <Row gap="sm" wrap>
        <TripStatusBadge status={trip.status} />
        {!trip.driver && <Badge label={t('passenger.bookings.unclaimed')} />}
        {trip.rider && <Badge label={t('passenger.trip.forRider', { name: trip.rider.name })} />}
        {trip.pin !== undefined && <Badge label={`${t('passenger.booking.pin')} ${trip.pin}`} />}
      </Row>
      {driverChangeMessage !== null && <Notice tone="brand" message={driverChangeMessage} />}
      <Divider />
      <Column gap="sm">
        {STOP_KINDS.map((kind) => (
          <Row key={kind}>
            <StopSymbol kind={kind} />
            <AppText variant="strong" style={styles.address}>
              {formatAddress(trip[kind])}
            </AppText>
          </Row>
        ))}
        {trip.note !== null && (
          <AppText variant="caption" color="textMuted">
            {trip.note}
          </AppText>
        )}
      </Column>
      <Divider />
      {trip.driver && (
        <>
          <DriverDetails driver={trip.driver} />
          <Divider />
        </>
      )}
      <EstimateRow estimate={trip} />
      <ErrorNotice error={error} />
      <Button
        variant="secondary"
        size="small"
        label={t('common.cancel')}
        loading={isPending}
        onPress={requestCancellation}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ address: { flex: 1 } });
