import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../../../components/AppText';
import { Row } from '../../../../components/Flex';
import { StopRows } from '../../../../components/Trip';
import { useOwnStop } from '../../../../hooks/useOwnStop';
import { usePastTrips } from '../../../../hooks/usePastTrips';
import { useStopFormat } from '../../../../hooks/useStopFormat';
import { chooseStop, openSearch, useBookingStore } from '../../../../store/bookingStore';
import { colors, sizes, spacing } from '../../../../theme';
import { HomeTopBar } from '../HomeTopBar';
import { FavouriteChips } from './FavouriteChips';
import { NextPreOrderCard } from './NextPreOrderCard';

interface IdleOverlayProps {
  onHeightChange: (height: number) => void;
}

export function IdleOverlay({ onHeightChange }: IdleOverlayProps): ReactElement {
  const { t } = useTranslation();
  const { formatAddress } = useStopFormat();
  const insets = useSafeAreaInsets();
  const ownStop = useOwnStop();
  const pickup = useBookingStore((state) => state.pickup) ?? ownStop;
  const pickupText = pickup ? formatAddress(pickup) : t('passenger.home.enterPickup');
  // Loads the history into the cache, so that it and the recent destinations are readable offline.
  usePastTrips();

  return (
    <>
      <HomeTopBar>
        <StopRows
          pickup={{
            label: `${t('trip.stops.pickup')}: ${pickupText}`,
            onPress: () => openSearch('pickup'),
            content: (
              <AppText variant="strong" color={pickup ? 'text' : 'textMuted'}>
                {pickupText}
              </AppText>
            ),
          }}
          destination={{
            label: t('passenger.home.whereTo'),
            onPress: () => openSearch('destination'),
            content: (
              <Row justify="space-between">
                <AppText variant="heading">{t('passenger.home.whereTo')}</AppText>
                <Search size={22} color={colors.textMuted} />
              </Row>
            ),
          }}
        />
        <FavouriteChips onChoose={(favourite) => chooseStop('destination', favourite, ownStop)} />
      </HomeTopBar>
      <View
        onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
        style={[styles.footer, { paddingBottom: insets.bottom + spacing.sm }]}
      >
        <NextPreOrderCard />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    bottom: 0,
    left: spacing.lg,
    right: spacing.lg,
    maxWidth: sizes.sheetMaxWidth,
    pointerEvents: 'box-none',
  },
});
