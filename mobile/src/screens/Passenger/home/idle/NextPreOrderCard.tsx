import { getFirstName } from '@adey/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../../components/Card';
import { PickupTime } from '../../../../components/DateTime';
import { Touchable } from '../../../../components/Touchable';
import { useStopFormat } from '../../../../hooks/useStopFormat';
import { useUpcomingTrips } from '../../../../hooks/useTrips';
import { colors, sizes, spacing } from '../../../../theme';
import { usePassengerNavigation } from '../../routes';

export function NextPreOrderCard(): ReactElement | null {
  const { t } = useTranslation();
  const { formatPlaceName } = useStopFormat();
  const navigation = usePassengerNavigation();
  const [trip] = useUpcomingTrips();
  if (!trip) return null;

  const driverName = trip.driver
    ? getFirstName(trip.driver.name)
    : t('passenger.bookings.unclaimed');
  return (
    <Touchable onPress={() => navigation.navigate('Bookings')}>
      <Card style={styles.card}>
        <PickupTime
          time={trip.scheduledFor ?? trip.createdAt}
          summary={`${formatPlaceName(trip.destination)} · ${driverName}`}
          trailing={<ChevronRight size={sizes.icon} color={colors.textMuted} />}
        />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm, paddingVertical: spacing.md },
});
