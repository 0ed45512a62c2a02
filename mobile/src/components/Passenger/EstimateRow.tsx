import type { TripEstimate } from '@adey/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatKm, formatMinutes } from '../../i18n';
import { AppText } from '../AppText';
import { BirrAmount } from '../Figure';
import { Row } from '../Flex';

interface EstimateRowProps {
  estimate: TripEstimate;
  /** A further line, below the distance. */
  children?: ReactNode;
}

export function EstimateRow({ estimate, children }: EstimateRowProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Row>
      <View style={styles.text}>
        <AppText variant="caption" color="textMuted">
          {t('passenger.booking.estimate')}
        </AppText>
        <AppText variant="strong">{`${formatKm(estimate.estKm)} · ${formatMinutes(estimate.estMin)}`}</AppText>
        {children}
      </View>
      <BirrAmount amount={estimate.estFare} />
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
