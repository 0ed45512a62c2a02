import { Platform } from 'react-native';
import type { AppServices } from './services';

/** The path under which the server serves the web build. */
export const WEB_BASE_PATH = 'app';

export const MAPBOX_ATTRIBUTION = '© Mapbox';
export const OPENSTREETMAP_ATTRIBUTION = '© OpenStreetMap contributors';

// Expo inlines each `process.env.EXPO_PUBLIC_*` expression when it builds the bundle.

export function getApiUrl(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (apiUrl) return apiUrl.replace(/\/+$/, '');
  if (Platform.OS === 'web') return window.location.origin;
  throw new Error('EXPO_PUBLIC_API_URL must be set for an Android or iOS build.');
}

/** Returns Mapbox's dark raster tiles, or `fallbackTileUrl` without EXPO_PUBLIC_MAPBOX_TOKEN. */
export function getTileSettings(
  fallbackTileUrl = '',
): Pick<AppServices, 'tileUrl' | 'tileAttribution'> {
  const token = process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
  if (!token) return { tileUrl: fallbackTileUrl, tileAttribution: OPENSTREETMAP_ATTRIBUTION };
  return {
    tileUrl: `https://api.mapbox.com/styles/v1/mapbox/dark-v11/tiles/256/{z}/{x}/{y}@2x?access_token=${token}`,
    tileAttribution: `${MAPBOX_ATTRIBUTION} ${OPENSTREETMAP_ATTRIBUTION}`,
  };
}
