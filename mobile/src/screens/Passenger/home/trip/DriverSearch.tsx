import { formatStopwatch, SEARCH_TIMEOUT_MS, type IsoTimestamp, type Trip } from '@adey/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { Button } from '../../../../components/Button';
import { PickupTime } from '../../../../components/DateTime';
import { Column, Row } from '../../../../components/Flex';
import { ErrorNotice, Notice } from '../../../../components/Notice';
import { EstimateRow } from '../../../../components/Passenger/EstimateRow';
import { StopsCard } from '../../../../components/Trip';
import { useNow } from '../../../../hooks/useNow';
import { getDriverChangeMessage } from '../../tripMessages';
import { useTripCancellation } from '../../useTripCancellation';
import { ProgressBar } from './ProgressBar';

interface DriverSearchProps {
  trip: Trip;
}

function SearchProgress({ expiresAt }: { expiresAt: IsoTimestamp | null }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const remainingMs = expiresAt ? Date.parse(expiresAt) - now.getTime() : SEARCH_TIMEOUT_MS;
  const elapsedMs = SEARCH_TIMEOUT_MS - Math.min(SEARCH_TIMEOUT_MS, Math.max(0, remainingMs));

  return (
    <>
      <Row>
        <Column flex={1} gap="xxs">
          <AppText role="heading" variant="heading">
            {t('passenger.trip.searching')}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {t('passenger.trip.searchingHint')}
          </AppText>
        </Column>
        <AppText variant="title" color="brand" style={styles.stopwatch}>
          {formatStopwatch(elapsedMs)}
        </AppText>
      </Row>
      <ProgressBar label={t('passenger.trip.searching')} fraction={elapsedMs / SEARCH_TIMEOUT_MS} />
    </>
  );
}

export function DriverSearch({ trip }: DriverSearchProps): ReactElement {
  const { t } = useTranslation();
  const { requestCancellation, isPending, error } = useTripCancellation(trip);
  const driverChangeMessage = getDriverChangeMessage(trip);

  return (
    <>
      <SearchProgress expiresAt={trip.searchExpiresAt} />
      {driverChangeMessage !== null && <Notice tone="brand" message={driverChangeMessage} />}
      {trip.scheduledFor !== null && <PickupTime time={trip.scheduledFor} />}
      <StopsCard
        pickup={trip.pickup}
        destination={trip.destination}
        pickupDetail={trip.note ?? undefined}
      />
      <EstimateRow estimate={trip} />
      <ErrorNotice error={error} />
      <Button
        variant="secondary"
        label={t('common.cancel')}
        loading={isPending}
        onPress={requestCancellation}
      />
    </>
  );
}

const styles = StyleSheet.create({ stopwatch: { fontVariant: ['tabular-nums'] } });
