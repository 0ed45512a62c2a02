export { filterTrack } from './filter-track';
export * from './measure-trip';
