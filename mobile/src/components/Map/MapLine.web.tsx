import { Polyline } from 'leaflet';
import { useEffect, useState } from 'react';
import { useLeafletMap } from './leafletContext';
import type { MapLineProps } from './types';

export function MapLine({ points, color, width, dotted, testID }: MapLineProps): null {
  const map = useLeafletMap();
  const [line] = useState(() => new Polyline([], { interactive: false }));

  useEffect(() => {
    line.setStyle({ color, weight: width, dashArray: dotted ? [0, width * 2] : undefined });
    line.addTo(map).getElement()?.setAttribute('data-testid', testID);
    return () => {
      line.remove();
    };
  }, [map, line, color, width, dotted, testID]);

  useEffect(() => {
    line.setLatLngs(points);
  }, [line, points]);

  return null;
}
