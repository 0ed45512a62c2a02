import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsWideScreen } from '../../hooks/useIsWideScreen';
import { cardSurface, radii } from '../../theme';
import { CityMap } from '../Map';

interface MapCardProps {
  /** The map's layers. */
  children: ReactNode;
}

export const WIDE_MAP_HEIGHT = 390;
const PHONE_MAP_HEIGHT = 260;

export function MapCard({ children }: MapCardProps): ReactElement {
  const height = useIsWideScreen() ? WIDE_MAP_HEIGHT : PHONE_MAP_HEIGHT;

  return (
    <View style={[styles.card, { height }]}>
      <CityMap>{children}</CityMap>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...cardSurface, overflow: 'hidden', borderRadius: radii.card },
});
