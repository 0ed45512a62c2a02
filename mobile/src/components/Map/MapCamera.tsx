import type { LatLng } from '@adey/core';
import { createContext, useContext, useEffect } from 'react';
import type { MapBounds } from './types';
import { getBounds } from './viewport';

interface MapCameraProps {
  points: LatLng[];
  /** A new value resumes following after the user has moved the map. */
  fitKey?: string;
}

export interface CameraControls {
  /** Its identity changes whenever the bounds must be fitted again. */
  followBounds: (bounds: MapBounds) => void;
  resumeFollowing: () => void;
}

export const CameraContext = createContext<CameraControls | null>(null);

/** Keeps `points` in the uncovered part of the map until the user moves it. */
export function MapCamera({ points, fitKey }: MapCameraProps): null {
  const controls = useContext(CameraContext);
  if (!controls) throw new Error('MapCamera must be a descendant of CityMap.');
  const { followBounds, resumeFollowing } = controls;
  const {
    southWest: { lat: south, lng: west },
    northEast: { lat: north, lng: east },
  } = getBounds(points);

  useEffect(resumeFollowing, [resumeFollowing, fitKey]);

  useEffect(() => {
    followBounds({ southWest: { lat: south, lng: west }, northEast: { lat: north, lng: east } });
  }, [followBounds, south, west, north, east]);

  return null;
}
