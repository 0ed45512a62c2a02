import { divIcon, Marker } from 'leaflet';
import { useEffect, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { useLeafletMap } from './leafletContext';
import { MarkerFrame } from './MarkerFrame';
import type { MapMarkerProps } from './types';

/** Leaflet adds a marker's y pixel to its z-index, so each level must exceed the map's height. */
const Z_INDEX_STEP = 10_000;

export function MapMarker({
  position: { lat, lng },
  size,
  rotation = 0,
  zIndex,
  testID,
  children,
}: MapMarkerProps): ReactElement {
  const map = useLeafletMap();
  const [element] = useState(() => document.createElement('div'));
  const [marker] = useState(() => new Marker([lat, lng], { interactive: false, keyboard: false }));

  useEffect(() => {
    marker
      .setIcon(divIcon({ html: element, className: '', iconSize: [size, size] }))
      .setZIndexOffset(zIndex * Z_INDEX_STEP)
      .addTo(map);
    return () => {
      marker.remove();
    };
  }, [map, marker, element, size, zIndex]);

  useEffect(() => {
    marker.setLatLng([lat, lng]);
  }, [marker, lat, lng]);

  return createPortal(
    <MarkerFrame size={size} rotation={rotation} testID={testID}>
      {children}
    </MarkerFrame>,
    element,
  );
}
