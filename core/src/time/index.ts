export * from './addis-day';
export * from './addis-time';
export * from './calendars';
export * from './durations';
export * from './format';
