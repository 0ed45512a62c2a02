import { DAY_MS, SECOND_MS } from '@adey/core';
import { Paths } from 'expo-file-system';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { UrlTile, type Region } from 'react-native-maps';
import { fromCoordinate, toCoordinate } from './coordinates';
import type { MapSurfaceProps } from './types';
import { CITY_BOUNDS, MAX_ZOOM } from './viewport';

const CITY_REGION: Region = {
  latitude: (CITY_BOUNDS.southWest.lat + CITY_BOUNDS.northEast.lat) / 2,
  longitude: (CITY_BOUNDS.southWest.lng + CITY_BOUNDS.northEast.lng) / 2,
  latitudeDelta: CITY_BOUNDS.northEast.lat - CITY_BOUNDS.southWest.lat,
  longitudeDelta: CITY_BOUNDS.northEast.lng - CITY_BOUNDS.southWest.lng,
};

/** An older tile is still shown while its replacement downloads. */
const TILE_MAX_AGE_SECONDS = (7 * DAY_MS) / SECOND_MS;

export function MapSurface({
  ref,
  tileUrl,
  label,
  onGesture,
  onPress,
  onCenterChange,
  children,
}: MapSurfaceProps): ReactElement {
  const mapRef = useRef<MapView>(null);

  useImperativeHandle(
    ref,
    () => ({
      fitBounds: ({ southWest, northEast }, edgePadding, animated) =>
        mapRef.current?.fitToCoordinates([southWest, northEast].map(toCoordinate), {
          edgePadding,
          animated,
        }),
    }),
    [],
  );

  return (
    <MapView
      ref={mapRef}
      testID="map"
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      initialRegion={CITY_REGION}
      // Android hides its base map with `mapType`, and iOS with `shouldReplaceMapContent`.
      mapType={Platform.OS === 'android' ? 'none' : 'standard'}
      userInterfaceStyle="dark"
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onPanDrag={onGesture}
      onDoublePress={onGesture}
      onPress={(event) => onPress?.(fromCoordinate(event.nativeEvent.coordinate))}
      onRegionChangeComplete={(region) => onCenterChange?.(fromCoordinate(region))}
    >
      {tileUrl !== '' && (
        <UrlTile
          urlTemplate={tileUrl}
          maximumNativeZ={MAX_ZOOM}
          // Cached tiles are named by coordinates alone, so each tile server gets a directory.
          tileCachePath={`${Paths.cache.uri}tiles/${new URL(tileUrl).hostname}`}
          tileCacheMaxAge={TILE_MAX_AGE_SECONDS}
          shouldReplaceMapContent
          zIndex={-1}
        />
      )}
      {children}
    </MapView>
  );
}
