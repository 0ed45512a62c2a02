import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Marker } from 'react-native-maps';
import { CENTER_ANCHOR, toCoordinate } from './coordinates';
import { MarkerFrame } from './MarkerFrame';
import type { MapMarkerProps } from './types';

export function MapMarker({
  position,
  size,
  rotation = 0,
  zIndex,
  testID,
  children,
}: MapMarkerProps): ReactElement {
  return (
    <Marker
      testID={testID}
      coordinate={toCoordinate(position)}
      anchor={CENTER_ANCHOR}
      rotation={rotation}
      zIndex={zIndex}
    >
      {/* Apple Maps ignores the marker's `rotation`, so the view is rotated there. */}
      <MarkerFrame size={size} rotation={Platform.OS === 'ios' ? rotation : 0}>
        {children}
      </MarkerFrame>
    </Marker>
  );
}
