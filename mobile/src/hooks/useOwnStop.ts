import { getDistanceKm, type LatLng, type LocalizedStop } from '@adey/core';
import { useEffect, useState } from 'react';
import { reverseGeocode } from '../api/places';
import { i18n } from '../i18n';
import { getFreshFix, locateOwnPosition, usePositionStore } from '../store/positionStore';
import { useLocationPermission } from './useOwnPosition';
import { useReverseGeocode } from './usePlaces';

/** A shorter move is treated as GPS drift. */
const MIN_MOVE_KM = 0.025;

/** A stop whose address is unknown. The server names the nearest landmark when it is submitted. */
export function createUnnamedStop(
  { lat, lng }: LatLng,
  labelKey: 'passenger.search.currentLocation' | 'passenger.pin.unnamed',
): LocalizedStop {
  return {
    lat,
    lng,
    address: `${lat.toFixed(5)} ${lng.toFixed(5)}`,
    addressEn: i18n.t(labelKey, { lng: 'en' }),
    addressAm: i18n.t(labelKey, { lng: 'am' }),
  };
}

function getPositionWithoutDrift(previous: LatLng | null): LatLng | null {
  const current = getFreshFix();
  return previous && current && getDistanceKm(previous, current) < MIN_MOVE_KM ? previous : current;
}

/** The phone's position as a stop. Null without the permission or a fresh fix. */
export function useOwnStop(): LocalizedStop | null {
  const [lastPosition, setLastPosition] = useState<LatLng | null>(getFreshFix);
  const position = useLocationPermission() === 'granted' ? lastPosition : null;
  const { data: namedStop } = useReverseGeocode(position);

  useEffect(() => {
    setLastPosition(getPositionWithoutDrift);
    return usePositionStore.subscribe(() => setLastPosition(getPositionWithoutDrift));
  }, []);

  if (!position) return null;
  return namedStop ?? createUnnamedStop(position, 'passenger.search.currentLocation');
}

/** Asks for the location permission if needed, and resolves to a fresh position as a stop. */
export async function locateOwnStop(): Promise<LocalizedStop> {
  const position = await locateOwnPosition();
  return reverseGeocode(position).catch(() =>
    createUnnamedStop(position, 'passenger.search.currentLocation'),
  );
}
