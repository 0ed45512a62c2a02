import type { LatLng } from '@adey/core';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { cardSurface, radii } from '../../theme';
import { CityMap } from './CityMap';

interface MapCardProps {
  onPress?: (point: LatLng) => void;
  children: ReactNode;
}

/** A map of fixed height, for a scrolling screen. */
export function MapCard(props: MapCardProps): ReactElement {
  return (
    <View style={styles.card}>
      <CityMap {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...cardSurface, height: 240, overflow: 'hidden', borderRadius: radii.card },
});
