import type { Map as LeafletMap } from 'leaflet';
import { createContext, useContext } from 'react';

export const LeafletContext = createContext<LeafletMap | null>(null);

export function useLeafletMap(): LeafletMap {
  const map = useContext(LeafletContext);
  if (!map) throw new Error('A map layer must be a descendant of CityMap.');
  return map;
}
