import {
  DRIVING_MINUTES_PER_STRAIGHT_KM,
  estimateEtaMinutes,
  estimateRoute,
  type Offer,
} from '@adey/core';
import { useMutation } from '@tanstack/react-query';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { CountdownRing } from '../../../components/Driver/CountdownRing';
import { BirrAmount } from '../../../components/Figure';
import { Column, Row } from '../../../components/Flex';
import { ErrorNotice } from '../../../components/Notice';
import { RatingLabel } from '../../../components/RatingLabel';
import { StaticSheet } from '../../../components/StaticSheet';
import { StopsCard } from '../../../components/Trip';
import { formatKm, formatMinutes } from '../../../i18n';
import { acceptOffer, declineOffer } from '../../../store/offerStore';
import { ACCEPT_MUTATION_KEY } from './LateAcceptNotice';

interface OfferSheetProps {
  offer: Offer;
  onHeightChange: (height: number) => void;
}

/** Memoised, because reporting its height re-renders its parent. */
export const OfferSheet = memo(function OfferSheet({
  offer,
  onHeightChange,
}: OfferSheetProps): ReactElement {
  const { t } = useTranslation();
  const { id, pickup, destination, pickupKm, passenger } = offer;
  const acceptance = useMutation({
    mutationKey: ACCEPT_MUTATION_KEY,
    mutationFn: () => acceptOffer(id),
  });
  const pickupDistance = t('driver.offer.distance', { km: formatKm(pickupKm) });
  const pickupMinutes = Math.max(1, Math.round(pickupKm * DRIVING_MINUTES_PER_STRAIGHT_KM));
  const tripKm = estimateRoute(pickup, destination).km;
  const tripMinutes = estimateEtaMinutes(pickup, destination);

  return (
    <StaticSheet label={t('driver.offer.title')} onHeightChange={onHeightChange}>
      <Row>
        <CountdownRing expiresAt={offer.expiresAt} />
        <Column flex={1} gap="xxs">
          <AppText role="heading" variant="button">
            {t('driver.offer.title')}
          </AppText>
          <Row gap="sm">
            <AppText variant="caption" color="textMuted" numberOfLines={1} style={styles.name}>
              {passenger.firstName}
            </AppText>
            <RatingLabel rating={passenger.rating} />
          </Row>
        </Column>
        <BirrAmount amount={offer.estFare} />
      </Row>
      <StopsCard
        pickup={pickup}
        destination={destination}
        pickupDetail={`${pickupDistance} · ${formatMinutes(pickupMinutes)}`}
        destinationDetail={`${formatKm(tripKm)} · ${formatMinutes(tripMinutes)}`}
      />
      <ErrorNotice error={acceptance.error} />
      <Row align="stretch">
        <Button
          variant="danger"
          size="large"
          label={t('driver.offer.decline')}
          disabled={acceptance.isPending}
          onPress={() => declineOffer(id)}
          style={styles.decline}
        />
        <Button
          size="large"
          label={t('driver.offer.accept')}
          loading={acceptance.isPending}
          onPress={() => acceptance.mutate()}
          style={styles.accept}
        />
      </Row>
    </StaticSheet>
  );
});

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
  decline: { flex: 1 },
  accept: { flex: 2 },
});
