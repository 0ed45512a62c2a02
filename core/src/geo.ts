export interface LatLng {
  lat: number;
  lng: number;
}

export interface Position extends LatLng {
  /** Degrees clockwise from north. */
  heading?: number;
}

export const KM_PER_DEGREE = 111.195;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** About 500 m at the latitude of Addis Ababa. */
export const PRIVACY_GRID_DEGREES = 0.0045;

export function getKmPerLngDegree(lat: number): number {
  return KM_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Straight-line distance on a local flat projection, within 1 m of haversine across the city. */
export function getDistanceKm(from: LatLng, to: LatLng): number {
  const northKm = (to.lat - from.lat) * KM_PER_DEGREE;
  const eastKm = (to.lng - from.lng) * getKmPerLngDegree((from.lat + to.lat) / 2);
  return Math.hypot(northKm, eastKm);
}

/** Returns the position `km` from `from` on the straight line to `to`, and never past `to`. */
export function moveToward(from: LatLng, to: LatLng, km: number): Position {
  const share = km >= getDistanceKm(from, to) ? 1 : km / getDistanceKm(from, to);
  const latDelta = to.lat - from.lat;
  const lngDelta = to.lng - from.lng;
  const heading = (Math.atan2(lngDelta, latDelta) / RADIANS_PER_DEGREE + 360) % 360;
  return { lat: from.lat + latDelta * share, lng: from.lng + lngDelta * share, heading };
}

export function snapToPrivacyGrid({ lat, lng }: LatLng): LatLng {
  const snapDegrees = (degrees: number): number =>
    Math.round(Math.round(degrees / PRIVACY_GRID_DEGREES) * PRIVACY_GRID_DEGREES * 1e4) / 1e4;
  return { lat: snapDegrees(lat), lng: snapDegrees(lng) };
}
