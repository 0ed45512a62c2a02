import {
  CalendarDate,
  EthiopicCalendar,
  GregorianCalendar,
  parseDate,
  toCalendar,
} from '@internationalized/date';
import type { IsoDay } from '../api';

export type CalendarName = 'gregorian' | 'ethiopian';

/** `month` counts from 1. The Ethiopian month 13 is Pagume. */
export interface DateParts {
  year: number;
  month: number;
  day: number;
}

const CALENDARS = { gregorian: new GregorianCalendar(), ethiopian: new EthiopicCalendar() };

export function toDateParts(isoDay: IsoDay, calendar: CalendarName): DateParts {
  const { year, month, day } = toCalendar(parseDate(isoDay), CALENDARS[calendar]);
  return { year, month, day };
}

/** Returns null when the date does not exist in `calendar`. */
export function toIsoDay({ year, month, day }: DateParts, calendar: CalendarName): IsoDay | null {
  // The constructor clamps an out-of-range field instead of throwing.
  const date = new CalendarDate(CALENDARS[calendar], year, month, day);
  const exists = date.year === year && date.month === month && date.day === day;
  return exists ? date.toString() : null;
}
