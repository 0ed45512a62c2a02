import { getFirstName, type Trip } from '@adey/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/AppText';
import { Button } from '../../../../components/Button';
import { BirrAmount } from '../../../../components/Figure';
import { Column, Row } from '../../../../components/Flex';
import { Notice } from '../../../../components/Notice';
import { ReportProblemButton } from '../../../../components/Safety/ReportProblemButton';
import { canRateTrip, FareBreakdown, RatingForm } from '../../../../components/Trip';
import { useStopFormat } from '../../../../hooks/useStopFormat';
import { dismissTrip } from '../../../../store/tripStore';

interface CompletedTripProps {
  trip: Trip;
}

export function CompletedTrip({ trip }: CompletedTripProps): ReactElement {
  const { t } = useTranslation();
  const { formatRoute } = useStopFormat();
  const closeTrip = (): void => dismissTrip(trip.id);

  return (
    <>
      <Row>
        <Column flex={1} gap="xxs">
          <AppText role="heading" variant="heading">
            {t('passenger.trip.completed')}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {formatRoute(trip)}
          </AppText>
        </Column>
        <BirrAmount amount={trip.finalFare ?? trip.estFare} variant="display" />
      </Row>
      {trip.statusCause === 'operator' && <Notice message={t('passenger.trip.endedByOperator')} />}
      <FareBreakdown trip={trip} />
      {canRateTrip(trip) ? (
        <RatingForm
          tripId={trip.id}
          name={getFirstName(trip.driver?.name ?? '')}
          withComment
          onDone={closeTrip}
        />
      ) : (
        <Button label={t('common.done')} onPress={closeTrip} />
      )}
      <ReportProblemButton trip={trip} />
    </>
  );
}
