import type { LatLng, Position } from '@adey/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';
import { MapMarker } from './MapMarker';

interface MarkerProps {
  position: LatLng;
}

interface HaloMarkerProps extends MarkerProps {
  color: string;
  haloColor: string;
  zIndex: number;
  testID: string;
}

interface CarMarkerProps {
  position: Position;
  /** The car faces this point while `position` has no heading. */
  towards?: LatLng;
  /** Adds a halo, for the driver's own car. */
  highlighted?: boolean;
}

const Z_INDEXES = { ownPosition: 1, stop: 2, car: 3, alert: 4 };

function HaloMarker({ color, haloColor, ...markerProps }: HaloMarkerProps): ReactElement {
  return (
    <MapMarker size={44} {...markerProps}>
      <View style={[styles.halo, { backgroundColor: haloColor }]} />
      <View style={[styles.symbol, { backgroundColor: color }]} />
    </MapMarker>
  );
}

const BLUE_DOT_COLORS = { color: colors.pickup, haloColor: colors.pickupHalo };

export function PickupMarker({ position }: MarkerProps): ReactElement {
  return (
    <HaloMarker
      position={position}
      zIndex={Z_INDEXES.stop}
      testID="pickup-marker"
      {...BLUE_DOT_COLORS}
    />
  );
}

export function OwnPositionMarker({ position }: MarkerProps): ReactElement {
  return (
    <HaloMarker
      position={position}
      zIndex={Z_INDEXES.ownPosition}
      testID="own-position-marker"
      {...BLUE_DOT_COLORS}
    />
  );
}

export function AlertMarker({ position }: MarkerProps): ReactElement {
  return (
    <HaloMarker
      position={position}
      zIndex={Z_INDEXES.alert}
      testID="alert-marker"
      color={colors.danger}
      haloColor={colors.dangerHalo}
    />
  );
}

export function DestinationMarker({ position }: MarkerProps): ReactElement {
  return (
    <MapMarker position={position} size={20} zIndex={Z_INDEXES.stop} testID="destination-marker">
      <View style={[styles.symbol, styles.destination]} />
    </MapMarker>
  );
}

/** Degrees clockwise from north. Near the equator, both axes have almost the same scale. */
function getBearing(from: LatLng, to: LatLng): number {
  return (Math.atan2(to.lng - from.lng, to.lat - from.lat) * 180) / Math.PI;
}

export function CarMarker({
  position,
  towards = position,
  highlighted,
}: CarMarkerProps): ReactElement {
  return (
    <MapMarker
      position={position}
      size={highlighted ? 60 : 36}
      rotation={position.heading ?? getBearing(position, towards)}
      zIndex={Z_INDEXES.car}
      testID="car-marker"
    >
      {highlighted && <View style={[styles.halo, { backgroundColor: colors.brandHalo }]} />}
      <View style={styles.car}>
        <View style={styles.windscreen} />
        <View style={styles.rearWindow} />
      </View>
    </MapMarker>
  );
}

const styles = StyleSheet.create({
  halo: { position: 'absolute', inset: 0, borderRadius: radii.pill },
  symbol: {
    width: 20,
    height: 20,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.white,
  },
  destination: { borderRadius: 4, backgroundColor: colors.destination },
  car: {
    width: 18,
    height: 31,
    alignItems: 'center',
    gap: 8,
    paddingTop: 6,
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: colors.background,
    backgroundColor: colors.brand,
  },
  windscreen: { width: 11, height: 5, borderRadius: 2, backgroundColor: colors.background },
  rearWindow: { width: 10, height: 4, borderRadius: 2, backgroundColor: colors.background },
});
