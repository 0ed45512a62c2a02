import type { IsoDay } from '../api';
import { fromAddisWallTime, toAddisWallTime } from './addis-time';
import { addMs, DAY_MS } from './durations';

export function getAddisDay(time: Date): IsoDay {
  return toAddisWallTime(time).slice(0, 'YYYY-MM-DD'.length);
}

export function getAddisDayStart(day: IsoDay): Date {
  return fromAddisWallTime(`${day}T00:00`);
}

export function addAddisDays(day: IsoDay, dayCount: number): IsoDay {
  // Ethiopia has no daylight saving time, so every day lasts 24 hours.
  return getAddisDay(addMs(getAddisDayStart(day), dayCount * DAY_MS));
}

/** Negative when `toDay` precedes `fromDay`. */
export function countDaysBetween(fromDay: IsoDay, toDay: IsoDay): number {
  return (Date.parse(toDay) - Date.parse(fromDay)) / DAY_MS;
}
