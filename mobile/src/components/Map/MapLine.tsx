import type { ReactElement } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polyline } from 'react-native-maps';
import { toCoordinate } from './coordinates';
import type { MapLineProps } from './types';

export function MapLine({ points, color, width, dotted, testID }: MapLineProps): ReactElement {
  // Android measures the gap between dots in device pixels, and iOS between their centres.
  const gap = Platform.OS === 'android' ? PixelRatio.getPixelSizeForLayoutSize(width) : width * 2;
  return (
    <Polyline
      testID={testID}
      coordinates={points.map(toCoordinate)}
      strokeColor={color}
      strokeWidth={width}
      lineCap="round"
      lineJoin="round"
      lineDashPattern={dotted ? [1, gap] : undefined}
    />
  );
}
