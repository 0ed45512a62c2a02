import type { LatLng } from '@adey/core';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsWideScreen } from '../../hooks/useIsWideScreen';
import { cardSurface, radii } from '../../theme';
import { CityMap } from './CityMap';

interface MapCardProps {
  /** Makes the card taller on a wide screen. */
  large?: boolean;
  onPress?: (point: LatLng) => void;
  children: ReactNode;
}

export const LARGE_MAP_CARD_HEIGHT = 390;
const MAP_CARD_HEIGHT = 250;

/** A map of fixed height, for a scrolling screen. */
export function MapCard({ large, ...mapProps }: MapCardProps): ReactElement {
  const height = useIsWideScreen() && large ? LARGE_MAP_CARD_HEIGHT : MAP_CARD_HEIGHT;

  return (
    <View style={[styles.card, { height }]}>
      <CityMap {...mapProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...cardSurface, overflow: 'hidden', borderRadius: radii.card },
});
