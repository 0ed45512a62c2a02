import type { LatLng } from '@adey/core';
import type { ReactNode, Ref } from 'react';

// Props shared by each native component of this directory and its browser implementation.

export interface MapBounds {
  southWest: LatLng;
  northEast: LatLng;
}

/** Pixels of the map that other views cover. */
export interface MapInsets {
  top: number;
  bottom: number;
  left: number;
}

export interface MapPadding extends MapInsets {
  right: number;
}

export interface MapSurfaceHandle {
  fitBounds: (bounds: MapBounds, padding: MapPadding, animated: boolean) => void;
}

export interface MapSurfaceProps {
  ref: Ref<MapSurfaceHandle>;
  /** Empty in a build with no tile source. */
  tileUrl: string;
  label: string;
  /** Called when the user, and not `fitBounds`, moves the camera. */
  onGesture: () => void;
  onPress?: (point: LatLng) => void;
  onCenterChange?: (center: LatLng) => void;
  /** Mounted once the map is ready. */
  children: ReactNode;
}

export interface MapMarkerProps {
  position: LatLng;
  /** The side of the square that is centred on `position`, in pixels. */
  size: number;
  /** Degrees clockwise from north. */
  rotation?: number;
  zIndex: number;
  testID: string;
  children: ReactNode;
}

export interface MapLineProps {
  points: LatLng[];
  color: string;
  width: number;
  dotted?: boolean;
  testID: string;
}

export interface MapDot extends LatLng {
  id: string;
  color: string;
  /** Pixels. */
  radius?: number;
  opacity?: number;
}

export interface DotLayerProps {
  dots: MapDot[];
  onDotPress?: (id: string) => void;
}
