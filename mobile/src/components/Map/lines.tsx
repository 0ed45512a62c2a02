import type { LatLng } from '@adey/core';
import type { ReactElement } from 'react';
import { colors } from '../../theme';
import { MapLine } from './MapLine';

interface LineProps {
  points: LatLng[];
}

/** The dotted line of a route that is still to be driven. */
export function RouteLine({ points }: LineProps): ReactElement | null {
  if (points.length < 2) return null;
  return <MapLine points={points} color={colors.brand} width={4} dotted testID="route-line" />;
}

/** The solid line of a recorded track. */
export function TrackLine({ points }: LineProps): ReactElement | null {
  if (points.length < 2) return null;
  return <MapLine points={points} color={colors.brand} width={4} testID="track-line" />;
}
