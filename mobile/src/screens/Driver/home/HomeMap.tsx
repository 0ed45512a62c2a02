import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  CarMarker,
  CityMap,
  DestinationMarker,
  MapCamera,
  PickupMarker,
  RouteLine,
} from '../../../components/Map';
import { useOwnPosition } from '../../../hooks/useOwnPosition';
import { sizes, spacing } from '../../../theme';
import type { NextStop } from './tripProgress';

interface OwnCarProps {
  nextStop: NextStop | null;
}

interface HomeMapProps extends OwnCarProps {
  sheetHeight: number;
}

export function HomeMap({ nextStop, sheetHeight }: HomeMapProps): ReactElement {
  const topBarHeight = useSafeAreaInsets().top + spacing.lg + sizes.touchTarget;

  return (
    <CityMap insets={{ top: topBarHeight, bottom: sheetHeight }}>
      {nextStop?.kind === 'pickup' && <PickupMarker position={nextStop.stop} />}
      {nextStop?.kind === 'destination' && <DestinationMarker position={nextStop.stop} />}
      <OwnCar nextStop={nextStop} />
    </CityMap>
  );
}

/** The only part of the map that re-renders on each fix. */
function OwnCar({ nextStop }: OwnCarProps): ReactElement {
  const position = useOwnPosition();
  const points = [position, nextStop?.stop].filter((point) => point != null);

  return (
    <>
      {position && nextStop && <RouteLine points={points} />}
      {position && (
        <CarMarker position={position} towards={nextStop?.stop} highlighted={!nextStop} />
      )}
      <MapCamera points={points} fitKey={nextStop?.kind} />
    </>
  );
}
