import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Column } from '../../../components/Flex';
import { ListRow } from '../../../components/ListRow';
import { ErrorNotice } from '../../../components/Notice';
import { WIDE_MAP_HEIGHT } from '../../../components/Operator/MapCard';
import { SectionHeading } from '../../../components/Operator/SectionHeading';
import { IncidentCard } from '../../../components/Safety/IncidentCard';
import { LoadingState } from '../../../components/States';
import { useOpenIncidents } from '../../../hooks/useIncidents';
import { useDeskOverview } from '../../../hooks/useOperatorTrips';
import { spacing } from '../../../theme';
import { useOperatorNavigation } from '../routes';
import { TripAlertCard } from './TripAlertCard';

export function AlertList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useOperatorNavigation();
  const incidents = useOpenIncidents();
  const { data: overview, error, isPending, isSuccess } = useDeskOverview();
  const tripAlerts = overview?.alerts ?? [];
  const title = t('operator.live.needsYou');

  return (
    <Column role="region" aria-label={title} gap="sm" style={styles.list}>
      <SectionHeading title={title} />
      <ScrollView nestedScrollEnabled contentContainerStyle={styles.alerts}>
        {incidents.map((incident) => (
          <IncidentCard
            key={incident.id}
            incident={incident}
            onOpen={() => navigation.navigate('Incident', { incidentId: incident.id })}
          />
        ))}
        {tripAlerts.map(({ kind, trip }) => (
          <TripAlertCard
            key={`${kind}:${trip.id}`}
            kind={kind}
            trip={trip}
            onPress={() => navigation.navigate('OperatorTrip', { tripId: trip.id })}
          />
        ))}
        {isPending && <LoadingState />}
        <ErrorNotice error={error} />
        {isSuccess && incidents.length + tripAlerts.length === 0 && (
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
  list: { maxHeight: WIDE_MAP_HEIGHT },
  alerts: { gap: spacing.sm },
});
