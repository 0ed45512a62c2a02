export * from './addis-day';
export * from './durations';
