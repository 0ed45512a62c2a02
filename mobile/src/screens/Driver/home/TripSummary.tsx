import type { Trip } from '@adey/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { BirrAmount } from '../../../components/Figure';
import { Column, Row } from '../../../components/Flex';
import { Notice } from '../../../components/Notice';
import { ReportProblemButton } from '../../../components/Safety/ReportProblemButton';
import { SafetyButton } from '../../../components/Safety/SafetyButton';
import { Screen } from '../../../components/Screen';
import { FareBreakdown, RatingForm } from '../../../components/Trip';
import { useHasQueuedTaps } from '../../../hooks/useTrips';
import { useIsOffline } from '../../../store/connectionStore';
import { dismissTrip } from '../../../store/tripStore';
import { colors, spacing } from '../../../theme';

interface TripSummaryProps {
  trip: Trip;
}

export function TripSummary({ trip }: TripSummaryProps): ReactElement {
  const { t } = useTranslation();
  const isProvisional = useHasQueuedTaps(trip.id);
  const isOffline = useIsOffline();
  const closeSummary = (): void => dismissTrip(trip.id);

  function renderAction(): ReactElement {
    if (isProvisional) {
      return <Button variant="secondary" label={t('driver.summary.confirming')} loading />;
    }
    if (trip.givenStars !== null) return <Button label={t('common.done')} onPress={closeSummary} />;
    return <RatingForm tripId={trip.id} name={trip.passenger.firstName} onDone={closeSummary} />;
  }

  return (
    <Screen contentStyle={styles.content}>
      <Row justify="flex-end">
        <SafetyButton />
      </Row>
      <Column align="center" gap="xs">
        <CircleCheck size={52} color={colors.online} />
        <AppText role="heading" color="textMuted" align="center">
          {t('driver.summary.collect')}
        </AppText>
        <BirrAmount amount={trip.finalFare ?? trip.estFare} variant="hero" />
      </Column>
      <Column style={styles.details}>
        <FareBreakdown trip={trip} />
        {isProvisional && isOffline && (
          <Notice
            title={t('driver.summary.provisional')}
            message={t('driver.summary.provisionalDetail')}
          />
        )}
        {trip.statusCause === 'operator' && (
          <Notice message={t('driver.summary.endedByOperator')} />
        )}
      </Column>
      <Column gap="xs">
        {renderAction()}
        <ReportProblemButton trip={trip} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.lg },
  details: { flexGrow: 1 },
});
