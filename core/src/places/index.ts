export * from './city-outline';
export * from './operator-places';
export * from './refusals';
export * from './service-area';
export * from './stop-address';
export * from './types';
