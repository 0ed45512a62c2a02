export * from './refusals';
export * from './types';
