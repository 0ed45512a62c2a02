import 'leaflet/dist/leaflet.css';
import { latLngBounds, Map as LeafletMap, tileLayer, type LeafletEventHandlerFnMap } from 'leaflet';
import { useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { colors } from '../../theme';
import { LeafletContext } from './leafletContext';
import type { MapSurfaceProps } from './types';
import { CITY_BOUNDS, MAX_ZOOM, MIN_ZOOM } from './viewport';

export function MapSurface({
  ref,
  tileUrl,
  label,
  onGesture,
  onPress,
  onCenterChange,
  children,
}: MapSurfaceProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<LeafletMap | null>(null);

  useEffect(() => {
    const container = containerRef.current;
    if (!container) return;
    const createdMap = new LeafletMap(container, {
      attributionControl: false,
      zoomControl: false,
      // Leaflet ignores a camera change that arrives during a zoom animation.
      zoomAnimation: false,
      trackResize: false,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
    }).fitBounds(latLngBounds(CITY_BOUNDS.southWest, CITY_BOUNDS.northEast));
    if (tileUrl !== '') tileLayer(tileUrl).addTo(createdMap);
    // A screen below the top of the navigation stack has no size.
    const resizeObserver = new ResizeObserver(() => {
      if (container.clientHeight > 0) createdMap.invalidateSize();
    });
    resizeObserver.observe(container);
    setMap(createdMap);
    return () => {
      resizeObserver.disconnect();
      createdMap.remove();
    };
  }, [tileUrl]);

  useEffect(() => {
    if (!map) return;
    const handlers: LeafletEventHandlerFnMap = {
      dragstart: onGesture,
      dblclick: onGesture,
      keydown: ({ originalEvent }) => originalEvent.key !== 'Tab' && onGesture(),
      click: ({ latlng }) => onPress?.({ lat: latlng.lat, lng: latlng.lng }),
      moveend: () => {
        const { lat, lng } = map.getCenter();
        onCenterChange?.({ lat, lng });
      },
    };
    map.on(handlers);
    return () => {
      map.off(handlers);
    };
  }, [map, onGesture, onPress, onCenterChange]);

  useImperativeHandle(
    ref,
    () => ({
      fitBounds: ({ southWest, northEast }, padding, animate) =>
        map?.invalidateSize().fitBounds(latLngBounds(southWest, northEast), {
          paddingTopLeft: [padding.left, padding.top],
          paddingBottomRight: [padding.right, padding.bottom],
          animate,
        }),
    }),
    [map],
  );

  return (
    <>
      <div
        ref={containerRef}
        data-testid="map"
        role="group"
        aria-label={label}
        onWheel={onGesture}
        style={{ position: 'absolute', inset: 0, zIndex: 0, background: colors.background }}
      />
      {map && <LeafletContext value={map}>{children}</LeafletContext>}
    </>
  );
}
