import { getFirstName, type Trip, type TripDriver } from '@adey/core';
import Phone from 'lucide-react-native/icons/phone';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionTile } from '../../../../components/ActionTile';
import { AppText } from '../../../../components/AppText';
import { Avatar } from '../../../../components/Avatar';
import { Card } from '../../../../components/Card';
import { PickupTime } from '../../../../components/DateTime';
import { Figure } from '../../../../components/Figure';
import { Column, Row } from '../../../../components/Flex';
import { ListRow } from '../../../../components/ListRow';
import { ErrorNotice } from '../../../../components/Notice';
import { DriverDetails } from '../../../../components/Passenger/DriverDetails';
import { EstimateRow } from '../../../../components/Passenger/EstimateRow';
import { RatingLabel } from '../../../../components/RatingLabel';
import { MessageButton } from '../../../../components/Safety/MessageButton';
import { ShareTripButton } from '../../../../components/Safety/ShareTripButton';
import { callPhone } from '../../../../device/links';
import { useStopFormat } from '../../../../hooks/useStopFormat';
import { useDriverEta } from '../../../../hooks/useTripPosition';
import { textVariants } from '../../../../theme';
import { useTripCancellation } from '../../useTripCancellation';
import { BoardingPin } from './BoardingPin';
import { ProgressBar } from './ProgressBar';

const STAGES = ['assigned', 'arriving', 'arrived', 'in_progress'] as const;

interface AssignedTripProps {
  trip: Trip;
  status: (typeof STAGES)[number];
}

/** A component of its own, so that a position update re-renders nothing else in the sheet. */
function DriverEta({ tripId }: { tripId: string }): ReactElement | null {
  const { t } = useTranslation();
  const etaMin = useDriverEta(tripId);
  if (etaMin === null) return null;
  return <Figure value={etaMin} unit={t('passenger.trip.minuteUnit')} color="brand" />;
}

/** Shorter than the full details, which leaves more of the map for the track. */
function DriverRow({ driver }: { driver: TripDriver }): ReactElement {
  return (
    <ListRow
      leading={<Avatar name={driver.name} photoUrl={driver.photoUrl} size={44} highlighted />}
      title={driver.name}
      subtitle={driver.plate}
      trailing={<RatingLabel rating={driver.rating} />}
    />
  );
}

export function AssignedTrip({ trip, status }: AssignedTripProps): ReactElement {
  const { t } = useTranslation();
  const { formatPlaceName } = useStopFormat();
  const { requestCancellation, isPending, error } = useTripCancellation(trip);
  const { driver, pin, scheduledFor } = trip;
  const phone = driver?.phone;
  const isBeforePickup = status !== 'in_progress';
  const statusLine = t(`passenger.trip.status.${status}`, {
    name: getFirstName(driver?.name ?? ''),
    destination: formatPlaceName(trip.destination),
  });

  return (
    <>
      <Row style={styles.header}>
        <Column flex={1} gap="xxs" aria-live="polite">
          <AppText role="heading" variant="heading">
            {statusLine}
          </AppText>
          {status === 'arrived' && (
            <AppText variant="caption" color="textMuted">
              {t('passenger.trip.checkPlate')}
            </AppText>
          )}
        </Column>
        {status !== 'arrived' && <DriverEta tripId={trip.id} />}
      </Row>
      <ProgressBar
        label={t(`trip.status.${status}`)}
        fraction={(STAGES.indexOf(status) + 1) / STAGES.length}
        segmentCount={STAGES.length}
      />
      {isBeforePickup && scheduledFor !== null && <PickupTime time={scheduledFor} />}
      {isBeforePickup && driver && (
        <Card>
          <DriverDetails driver={driver} />
        </Card>
      )}
      {isBeforePickup && pin !== undefined && <BoardingPin pin={pin} />}
      {!isBeforePickup && driver && <DriverRow driver={driver} />}
      {!isBeforePickup && <EstimateRow estimate={trip} />}
      <ErrorNotice error={error} />
      <Row gap="sm" align="stretch">
        {phone !== undefined && (
          <ActionTile icon={Phone} label={t('common.call')} onPress={() => callPhone(phone)} />
        )}
        <MessageButton trip={trip} />
        <ShareTripButton trip={trip} />
        {isBeforePickup && (
          <ActionTile
            icon={X}
            label={t('common.cancel')}
            disabled={isPending}
            onPress={requestCancellation}
          />
        )}
      </Row>
    </>
  );
}

// As tall as the ETA, so that the sheet does not move when the first position arrives.
const styles = StyleSheet.create({ header: { minHeight: textVariants.figure.lineHeight } });
