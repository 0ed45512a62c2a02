export { CityMap } from './CityMap';
export { DotLayer } from './DotLayer';
export * from './lines';
export { MapCamera } from './MapCamera';
export { LARGE_MAP_CARD_HEIGHT, MapCard } from './MapCard';
export * from './markers';
export type { MapDot } from './types';
