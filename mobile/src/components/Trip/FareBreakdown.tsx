import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatInteger, formatMinutes } from '../../i18n';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card, Divider } from '../Card';
import { BirrAmount } from '../Figure';
import { Row } from '../Flex';
import { itemizeFare, type MeteredTrip } from './fareItems';

interface FareBreakdownProps {
  trip: MeteredTrip;
  showTotal?: boolean;
}

// The billed distance has two decimals. With one, the row's product could be off by a birr.
const billedKmFormat = new Intl.NumberFormat('en-US', {
  minimumFractionDigits: 1,
  maximumFractionDigits: 2,
});

export function FareBreakdown({ trip, showTotal }: FareBreakdownProps): ReactElement {
  const { t } = useTranslation();
  const { base, distance, time, minimumSurcharge, correction, total } = itemizeFare(trip);
  const km = t('common.km', { value: billedKmFormat.format(trip.actualKm ?? 0) });
  const rows = [
    { label: t('trip.fare.base'), amount: base },
    { label: `${km} × ${trip.fareRates.perKm}`, amount: distance },
    { label: `${formatMinutes(trip.actualMin ?? 0)} × ${trip.fareRates.perMin}`, amount: time },
  ];
  if (minimumSurcharge > 0) rows.push({ label: t('trip.fare.minimum'), amount: minimumSurcharge });
  if (correction !== 0) rows.push({ label: t('trip.fare.correction'), amount: correction });

  return (
    <Card style={styles.card}>
      {rows.map(({ label, amount }, index) => (
        <Fragment key={label}>
          {index > 0 && <Divider />}
          <Row accessible>
            <AppText variant="caption" color="textMuted" style={styles.label}>
              {label}
            </AppText>
            <AppText variant="strong">{formatInteger(amount)}</AppText>
          </Row>
        </Fragment>
      ))}
      {showTotal && (
        <>
          <Divider />
          <Row accessible>
            <AppText variant="strong" style={styles.label}>
              {t('trip.fare.total')}
            </AppText>
            <BirrAmount amount={total} variant="title" />
          </Row>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.md }, label: { flex: 1 } });
