import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import type { IsoDay } from '../api';
import { addMs, DAY_MS } from './durations';

export const ADDIS_TIME_ZONE = 'Africa/Addis_Ababa';

export function getAddisDay(time: Date): IsoDay {
  return formatInTimeZone(time, ADDIS_TIME_ZONE, 'yyyy-MM-dd');
}

export function getAddisDayStart(day: IsoDay): Date {
  return fromZonedTime(`${day}T00:00:00`, ADDIS_TIME_ZONE);
}

export function addAddisDays(day: IsoDay, dayCount: number): IsoDay {
  // Ethiopia has no daylight saving time, so every day lasts 24 hours.
  return getAddisDay(addMs(getAddisDayStart(day), dayCount * DAY_MS));
}
