import type { OperatorIncident, TripAlert } from '@adey/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Column, Row } from '../../../components/Flex';
import { ListRow } from '../../../components/ListRow';
import { LARGE_MAP_CARD_HEIGHT } from '../../../components/Map';
import { ErrorNotice } from '../../../components/Notice';
import { SectionHeading } from '../../../components/Operator/SectionHeading';
import { IncidentCard } from '../../../components/Safety/IncidentCard';
import { LoadingState } from '../../../components/States';
import { useOpenIncidents } from '../../../hooks/useIncidents';
import { useIsWideScreen } from '../../../hooks/useIsWideScreen';
import { useDeskOverview } from '../../../hooks/useOperatorTrips';
import { spacing } from '../../../theme';
import { useOperatorNavigation } from '../routes';
import { TripAlertCard } from './TripAlertCard';

const COLLAPSED_ALERT_COUNT = 3;

/** Scrolls beside the map on a wide screen. A phone shows the most urgent alerts until expanded. */
export function AlertList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useOperatorNavigation();
  const isWideScreen = useIsWideScreen();
  const [isExpanded, setIsExpanded] = useState(false);
  const incidents = useOpenIncidents();
  const { data: overview, error, isPending, isSuccess } = useDeskOverview();

  function renderIncident(incident: OperatorIncident): ReactElement {
    const openIncident = (): void => navigation.navigate('Incident', { incidentId: incident.id });
    return <IncidentCard key={incident.id} incident={incident} onOpen={openIncident} />;
  }

  function renderTripAlert({ kind, trip }: TripAlert): ReactElement {
    const openTrip = (): void => navigation.navigate('OperatorTrip', { tripId: trip.id });
    return <TripAlertCard key={`${kind}:${trip.id}`} kind={kind} trip={trip} onPress={openTrip} />;
  }

  // Lost property can wait longer than a passenger without a car.
  const cards = [
    ...incidents.filter(({ category }) => category !== 'lost_property').map(renderIncident),
    ...(overview?.alerts ?? []).map(renderTripAlert),
    ...incidents.filter(({ category }) => category === 'lost_property').map(renderIncident),
  ];
  const shownCards = isWideScreen || isExpanded ? cards : cards.slice(0, COLLAPSED_ALERT_COUNT);
  const title = t('operator.live.needsYou');

  return (
    <Column role="region" aria-label={title} gap="sm" style={isWideScreen && styles.wideList}>
      <Row gap="sm">
        <SectionHeading title={title} />
        {cards.length > 0 && <Badge label={`${cards.length}`} />}
      </Row>
      <ScrollView nestedScrollEnabled contentContainerStyle={styles.cards}>
        {shownCards}
        {shownCards.length < cards.length && (
          <Button
            size="small"
            variant="secondary"
            label={t('operator.live.showAll', { value: cards.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
        {isPending && <LoadingState />}
        <ErrorNotice error={error} />
        {isSuccess && cards.length === 0 && (
          <ListRow
            icon={CircleCheck}
            iconColor="online"
            title={t('operator.live.allClear')}
            subtitle={t('operator.live.allClearHint')}
          />
        )}
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  wideList: { maxHeight: LARGE_MAP_CARD_HEIGHT },
  cards: { gap: spacing.sm },
});
