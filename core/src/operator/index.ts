export * from './audit-types';
export * from './corrections';
export * from './events';
export * from './limits';
export * from './live-types';
export * from './people-types';
export * from './refusals';
export * from './trip-types';
