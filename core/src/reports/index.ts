export * from './day-range';
export * from './exports';
export * from './types';
