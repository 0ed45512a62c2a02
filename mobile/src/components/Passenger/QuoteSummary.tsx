import type { Quote } from '@adey/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ErrorNotice } from '../Notice';
import { EstimateRow } from './EstimateRow';
import { formatMinutes } from '../../i18n';
import { colors } from '../../theme';

interface QuoteSummaryProps {
  quote: UseQueryResult<Quote>;
  showPickupEta: boolean;
}

export function QuoteSummary({ quote, showPickupEta }: QuoteSummaryProps): ReactElement {
  const { t } = useTranslation();

  if (quote.data) {
    const { pickupEtaMin } = quote.data;
    return (
      <EstimateRow estimate={quote.data}>
        {showPickupEta && (
          <AppText variant="caption" color={pickupEtaMin === null ? 'textMuted' : 'online'}>
            {pickupEtaMin === null
              ? t('passenger.booking.noCarNearby')
              : t('passenger.booking.pickupEta', { duration: formatMinutes(pickupEtaMin) })}
          </AppText>
        )}
      </EstimateRow>
    );
  }
  if (quote.error) {
    return (
      <>
        <ErrorNotice error={quote.error} />
        <Button
          variant="secondary"
          size="small"
          label={t('common.retry')}
          onPress={() => quote.refetch()}
        />
      </>
    );
  }
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.brand}
      style={styles.spinner}
    />
  );
}

// As tall as the estimate, so that the sheet does not move when the quote arrives.
const styles = StyleSheet.create({ spinner: { height: 62 } });
