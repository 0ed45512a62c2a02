export * from './city-outline';
export * from './refusals';
export * from './service-area';
export * from './stop-address';
export * from './types';
