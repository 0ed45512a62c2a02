import type { IsoDay } from '../api';
import { addAddisDays, countDaysBetween } from '../time';

export const MAX_REPORT_DAYS = 92;
export const HOURS_PER_DAY = 24;

/** Both days are included. */
export interface DayRange {
  from: IsoDay;
  to: IsoDay;
}

function countDays({ from, to }: DayRange): number {
  return countDaysBetween(from, to) + 1;
}

export function isReportRange(range: DayRange): boolean {
  const dayCount = countDays(range);
  return dayCount >= 1 && dayCount <= MAX_REPORT_DAYS;
}

export function listDays(range: DayRange): IsoDay[] {
  return Array.from({ length: countDays(range) }, (_, index) => addAddisDays(range.from, index));
}
