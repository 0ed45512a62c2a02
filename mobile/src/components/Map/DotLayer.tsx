import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import { CENTER_ANCHOR, toCoordinate } from './coordinates';
import type { DotLayerProps, MapDot } from './types';
import { DEFAULT_DOT_RADIUS } from './viewport';

type DotProps = MapDot & Pick<DotLayerProps, 'onDotPress'>;

const Dot = memo(function Dot({
  id,
  lat,
  lng,
  color,
  radius = DEFAULT_DOT_RADIUS,
  opacity,
  onDotPress,
}: DotProps): ReactElement {
  const size = radius * 2;
  return (
    <Marker
      // The view is rasterized once, so a new appearance needs a new marker.
      key={`${color}:${radius}`}
      tracksViewChanges={false}
      coordinate={toCoordinate({ lat, lng })}
      anchor={CENTER_ANCHOR}
      opacity={opacity}
      onPress={() => onDotPress?.(id)}
    >
      <View style={{ width: size, height: size, borderRadius: radius, backgroundColor: color }} />
    </Marker>
  );
});

export function DotLayer({ dots, onDotPress }: DotLayerProps): ReactElement {
  return (
    <>
      {dots.map((dot) => (
        <Dot key={dot.id} {...dot} onDotPress={onDotPress} />
      ))}
    </>
  );
}
