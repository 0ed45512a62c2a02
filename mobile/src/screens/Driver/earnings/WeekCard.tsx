import { addAddisDays, getDriverRating, type DailyEarnings } from '@adey/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { BarChart } from '../../../components/BarChart';
import { Card } from '../../../components/Card';
import { BirrAmount } from '../../../components/Figure';
import { Row } from '../../../components/Flex';
import { RatingLabel } from '../../../components/RatingLabel';
import { getEarningsOfDay, useToday } from '../../../hooks/useEarnings';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { formatBirr } from '../../../i18n';
import { useCurrentUser } from '../../../store/sessionStore';
import { cardSurface, radii, spacing } from '../../../theme';

interface WeekCardProps {
  earnings: DailyEarnings[];
}

const DAY_OFFSETS = [-6, -5, -4, -3, -2, -1, 0];

export function WeekCard({ earnings }: WeekCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDay, formatWeekday } = useTimeFormat();
  const user = useCurrentUser();
  const today = useToday();
  const week = DAY_OFFSETS.map((offset) => getEarningsOfDay(earnings, addAddisDays(today, offset)));
  const tripCount = week.reduce((sum, { trips }) => sum + trips, 0);
  const totalFares = week.reduce((sum, { fares }) => sum + fares, 0);

  return (
    <Card style={styles.card}>
      <Row>
        <View style={styles.total}>
          <AppText variant="caption" color="textMuted">
            {t('driver.earnings.lastWeek')} · {t('driver.earnings.tripCount', { count: tripCount })}
          </AppText>
          <BirrAmount amount={totalFares} />
        </View>
        <View style={styles.rating}>
          <RatingLabel rating={user && getDriverRating(user)} variant="strong" color="text" />
        </View>
      </Row>
      <BarChart
        bars={week.map(({ day, fares }) => ({
          label: formatWeekday(day),
          value: fares,
          description: `${formatRelativeDay(day)}: ${formatBirr(fares)}`,
          highlighted: day === today,
        }))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
  total: { flex: 1 },
  rating: {
    ...cardSurface,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.pill,
  },
});
