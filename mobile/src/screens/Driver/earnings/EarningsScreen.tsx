import type { DailyEarnings, IsoDay, Trip } from '@adey/core';
import { useNavigation } from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Row } from '../../../components/Flex';
import { ListRow } from '../../../components/ListRow';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { EmptyState } from '../../../components/States';
import { TripStatusBadge } from '../../../components/Trip';
import { hasLoadedEarnings, useEarnings } from '../../../hooks/useEarnings';
import { useStopFormat } from '../../../hooks/useStopFormat';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { formatBirr, formatInteger, formatKm } from '../../../i18n';
import { spacing } from '../../../theme';
import type { DriverNavigation, DriverScreenProps } from '../routes';
import { useHistoryRows, type HistoryRow } from './useHistoryRows';
import { WeekCard } from './WeekCard';

interface DayHeadingProps {
  day: IsoDay;
  totals?: DailyEarnings;
}

interface TripRowProps {
  trip: Trip;
}

export function EarningsScreen({ navigation }: DriverScreenProps<'Earnings'>): ReactElement {
  const { t } = useTranslation();
  const earnings = useEarnings();
  const rows = useHistoryRows(earnings);

  return (
    <Screen title={t('driver.earnings.title')} onBack={navigation.goBack} scrollable={false}>
      <PagedList
        query={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        ListHeaderComponent={
          hasLoadedEarnings(earnings) ? <WeekCard earnings={earnings.items} /> : null
        }
        emptyState={
          <EmptyState
            icon={Wallet}
            title={t('driver.earnings.empty.title')}
            message={t('driver.earnings.empty.message')}
          />
        }
      />
    </Screen>
  );
}

function renderRow({ item }: { item: HistoryRow }): ReactElement {
  if (item.type === 'day') return <DayHeading day={item.key} totals={item.totals} />;
  return <TripRow trip={item.trip} />;
}

function DayHeading({ day, totals }: DayHeadingProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDay } = useTimeFormat();

  return (
    <Row justify="space-between" gap="xs" wrap style={styles.dayHeading}>
      <AppText role="heading" variant="button">
        {formatRelativeDay(day)}
      </AppText>
      {totals && (
        <AppText variant="strong" color="textMuted">
          {t('driver.earnings.tripCount', { count: totals.trips })} · {formatBirr(totals.fares)}
        </AppText>
      )}
    </Row>
  );
}

function TripRow({ trip }: TripRowProps): ReactElement {
  const navigation = useNavigation<DriverNavigation>();
  const { formatRoute } = useStopFormat();
  const { actualKm, finalFare } = trip;
  const endTime = useTimeFormat().formatClock(trip.endedAt ?? trip.createdAt);

  return (
    <ListRow
      title={formatRoute(trip)}
      subtitle={actualKm === null ? endTime : `${endTime} · ${formatKm(actualKm)}`}
      trailing={
        finalFare === null ? (
          <TripStatusBadge status={trip.status} />
        ) : (
          <AppText variant="heading">{formatInteger(finalFare)}</AppText>
        )
      }
      onPress={() => navigation.navigate('PastTrip', { tripId: trip.id })}
    />
  );
}

const styles = StyleSheet.create({ dayHeading: { paddingTop: spacing.sm } });
