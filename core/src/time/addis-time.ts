import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';
import { addMs } from './durations';

export const ADDIS_TIME_ZONE = 'Africa/Addis_Ababa';

// Constant, because Ethiopia has no daylight saving time.
const ADDIS_UTC_OFFSET_MS = getTimezoneOffset(ADDIS_TIME_ZONE);

/**
 * Returns YYYY-MM-DDTHH:mm. `formatInTimeZone` is unsuitable: it converts through the device's
 * zone, and is one hour off for a wall time inside that zone's daylight saving gap.
 */
export function toAddisWallTime(time: Date): string {
  return addMs(time, ADDIS_UTC_OFFSET_MS).toISOString().slice(0, 'YYYY-MM-DDTHH:mm'.length);
}

/** Parses YYYY-MM-DDTHH:mm. */
export function fromAddisWallTime(wallTime: string): Date {
  return fromZonedTime(wallTime, ADDIS_TIME_ZONE);
}

export function formatAddisClock(time: Date): string {
  return toAddisWallTime(time).slice(-'HH:mm'.length);
}

export function getAddisHour(time: Date): number {
  return addMs(time, ADDIS_UTC_OFFSET_MS).getUTCHours();
}
