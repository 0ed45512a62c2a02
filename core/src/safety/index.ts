export * from './coordinates';
export * from './events';
export * from './incident-types';
export * from './limits';
export * from './refusals';
export * from './types';
