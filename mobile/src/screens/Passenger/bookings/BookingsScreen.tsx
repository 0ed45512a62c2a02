import { isTripLive } from '@adey/core';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Flex';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { EmptyState } from '../../../components/States';
import { usePastTrips } from '../../../hooks/usePastTrips';
import { useCurrentTrips, useUpcomingTrips } from '../../../hooks/useTrips';
import { selectTrip } from '../../../store/tripStore';
import { spacing } from '../../../theme';
import type { PassengerScreenProps } from '../routes';
import { PreOrderCard } from './PreOrderCard';
import { TripRow } from './TripRow';

function SectionHeading({ title }: { title: string }): ReactElement {
  return (
    <AppText role="heading" variant="button" style={styles.heading}>
      {title}
    </AppText>
  );
}

export function BookingsScreen({ navigation }: PassengerScreenProps<'Bookings'>): ReactElement {
  const { t } = useTranslation();
  const liveTrips = useCurrentTrips().filter(isTripLive);
  const upcomingTrips = useUpcomingTrips();
  const pastTrips = usePastTrips();
  const hasOpenTrips = liveTrips.length + upcomingTrips.length > 0;

  function showLiveTrip(tripId: string): void {
    selectTrip(tripId);
    navigation.popTo('Home');
  }

  const header = (
    <Column style={styles.header}>
      {liveTrips.length > 0 && <SectionHeading title={t('passenger.bookings.live')} />}
      {liveTrips.map((trip) => (
        <TripRow key={trip.id} trip={trip} onPress={() => showLiveTrip(trip.id)} />
      ))}
      {upcomingTrips.length > 0 && <SectionHeading title={t('passenger.bookings.upcoming')} />}
      {upcomingTrips.map((trip) => (
        <PreOrderCard key={trip.id} trip={trip} />
      ))}
      {pastTrips.items.length > 0 && <SectionHeading title={t('passenger.bookings.past')} />}
    </Column>
  );

  return (
    <Screen title={t('passenger.bookings.title')} onBack={navigation.goBack} scrollable={false}>
      <PagedList
        query={pastTrips}
        keyExtractor={(trip) => trip.id}
        renderItem={({ item: trip }) => (
          <TripRow
            trip={trip}
            onPress={() => navigation.navigate('PastTrip', { tripId: trip.id })}
          />
        )}
        ListHeaderComponent={header}
        emptyState={
          hasOpenTrips ? (
            <></>
          ) : (
            <EmptyState
              icon={Route}
              title={t('passenger.bookings.empty')}
              message={t('passenger.bookings.emptyHint')}
            >
              <Button
                size="small"
                label={t('passenger.home.title')}
                onPress={() => navigation.popTo('Home')}
              />
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  heading: { paddingTop: spacing.xs },
});
