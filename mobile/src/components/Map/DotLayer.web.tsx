import { canvas, CircleMarker, layerGroup } from 'leaflet';
import { useEffect, useRef, useState } from 'react';
import { colors } from '../../theme';
import { useLeafletMap } from './leafletContext';
import type { DotLayerProps, MapDot } from './types';
import { DEFAULT_DOT_RADIUS } from './viewport';

function updateCircle(circle: CircleMarker, dot: MapDot): void {
  const { lat, lng, color, radius = DEFAULT_DOT_RADIUS, opacity = 1 } = dot;
  circle
    .setLatLng([lat, lng])
    .setStyle({ radius, fillColor: color, fillOpacity: opacity, stroke: opacity === 1 });
}

/** Draws every dot on one canvas, which Leaflet repaints once per animation frame. */
export function DotLayer({ dots, onDotPress }: DotLayerProps): null {
  const map = useLeafletMap();
  const [{ group, renderer, circlesById }] = useState(() => ({
    group: layerGroup(),
    renderer: canvas(),
    circlesById: new Map<string, CircleMarker>(),
  }));
  const onDotPressRef = useRef(onDotPress);

  useEffect(() => {
    onDotPressRef.current = onDotPress;
  }, [onDotPress]);

  useEffect(() => {
    group.addTo(map);
    return () => {
      group.remove();
      renderer.remove();
    };
  }, [map, group, renderer]);

  useEffect(() => {
    function addCircle({ id, lat, lng }: MapDot): CircleMarker {
      const circle = new CircleMarker([lat, lng], {
        renderer,
        radius: DEFAULT_DOT_RADIUS,
        color: colors.background,
        weight: 1.5,
        interactive: onDotPressRef.current !== undefined,
        bubblingMouseEvents: false,
      });
      circlesById.set(id, circle);
      return circle.on('click', () => onDotPressRef.current?.(id)).addTo(group);
    }

    const currentIds = new Set(dots.map((dot) => dot.id));
    for (const [id, circle] of circlesById) {
      if (currentIds.has(id)) continue;
      group.removeLayer(circle);
      circlesById.delete(id);
    }
    for (const dot of dots) updateCircle(circlesById.get(dot.id) ?? addCircle(dot), dot);
  }, [dots, group, renderer, circlesById]);

  return null;
}
