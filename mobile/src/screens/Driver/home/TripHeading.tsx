import {
  estimateEtaMinutes,
  formatStopwatch,
  type IsoTimestamp,
  type LatLng,
  type Trip,
} from '@adey/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Figure } from '../../../components/Figure';
import { Column, Row } from '../../../components/Flex';
import { RatingLabel } from '../../../components/RatingLabel';
import { useNow } from '../../../hooks/useNow';
import { useOwnPosition } from '../../../hooks/useOwnPosition';
import { formatBirr } from '../../../i18n';
import { getNextStop, getTripStage } from './tripProgress';

interface TripHeadingProps {
  trip: Trip;
}

interface EtaProps {
  target: LatLng;
}

interface WaitingTimerProps {
  arrivedAt: IsoTimestamp;
}

export function TripHeading({ trip }: TripHeadingProps): ReactElement {
  const { t } = useTranslation();
  const { passenger, arrivedAt } = trip;
  const stage = getTripStage(trip.status);

  return (
    <Row>
      <Column flex={1} gap="xxs">
        <AppText role="heading" aria-live="polite" variant="heading">
          {t(`driver.trip.${stage}`, { name: passenger.firstName })}
        </AppText>
        <Row gap="xs" wrap>
          <RatingLabel rating={passenger.rating} />
          <AppText variant="caption" color="textMuted">
            · {t('driver.trip.estimate', { fare: formatBirr(trip.estFare) })}
          </AppText>
        </Row>
      </Column>
      {stage === 'atPickup' && arrivedAt ? (
        <WaitingTimer arrivedAt={arrivedAt} />
      ) : (
        <Eta target={getNextStop(trip).stop} />
      )}
    </Row>
  );
}

function Eta({ target }: EtaProps): ReactElement | null {
  const { t } = useTranslation();
  const position = useOwnPosition();
  if (!position) return null;
  return (
    <Figure
      value={estimateEtaMinutes(position, target)}
      unit={t('driver.trip.minuteUnit')}
      color="brand"
    />
  );
}

function WaitingTimer({ arrivedAt }: WaitingTimerProps): ReactElement {
  const { t } = useTranslation();
  const time = formatStopwatch(Math.max(0, useNow().getTime() - Date.parse(arrivedAt)));

  return (
    <AppText
      role="timer"
      aria-label={t('driver.trip.waitingTime', { time })}
      variant="figure"
      color="brand"
    >
      {time}
    </AppText>
  );
}
