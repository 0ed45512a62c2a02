export { CityMap } from './CityMap';
export { DotLayer } from './DotLayer';
export * from './lines';
export { MapCamera } from './MapCamera';
export { MapCard } from './MapCard';
export * from './markers';
export type { MapDot } from './types';
