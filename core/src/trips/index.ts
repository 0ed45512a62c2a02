export * from './driver-types';
export * from './events';
export * from './limits';
export * from './refusals';
export * from './status';
export * from './trip-rules';
export * from './types';
