import type { Language } from '../account/types';
import type { IsoDay } from '../api';
import { getAddisDay } from './addis-day';
import { formatAddisClock, getAddisHour } from './addis-time';
import { toDateParts, type CalendarName } from './calendars';
import { DAY_PERIOD_NAMES, MONTH_NAMES, WEEKDAY_NAMES } from './date-names';

export interface DayFormatOptions {
  withYear?: boolean;
  calendar?: CalendarName;
}

export const DEFAULT_CALENDARS: Record<Language, CalendarName> = {
  en: 'gregorian',
  am: 'ethiopian',
};

const DAWN_HOUR = 6;
const HOURS_PER_DAY_PERIOD = 6;

export function formatDay(
  isoDay: IsoDay,
  language: Language,
  { withYear = false, calendar = DEFAULT_CALENDARS[language] }: DayFormatOptions = {},
): string {
  const { year, month, day } = toDateParts(isoDay, calendar);
  const monthName = MONTH_NAMES[calendar][language][month - 1];
  if (language === 'en' && calendar === 'gregorian') {
    return withYear ? `${day} ${monthName} ${year}` : `${day} ${monthName}`;
  }
  const comma = language === 'am' ? '፣' : ',';
  return withYear ? `${monthName} ${day}${comma} ${year}` : `${monthName} ${day}`;
}

export function formatWeekday(isoDay: IsoDay, language: Language): string {
  return WEEKDAY_NAMES[language][new Date(isoDay).getUTCDay()] ?? '';
}

/** The Ethiopian clock counts twelve hours from dawn and twelve from dusk: 07:00 is 1:00. */
export function formatEthiopianClock(time: Date, language: Language): string {
  const hour = getAddisHour(time);
  const minutes = formatAddisClock(time).slice(-2);
  const clock = `${(hour + DAWN_HOUR) % 12 || 12}:${minutes}`;
  const period = DAY_PERIOD_NAMES[language][Math.floor(hour / HOURS_PER_DAY_PERIOD)];
  return language === 'am' ? `${period} ${clock}` : `${clock} ${period}`;
}

/** The day and both clocks on one line, for an SMS or an e-mail. */
export function formatPickupTime(time: Date, language: Language): string {
  const isoDay = getAddisDay(time);
  const day = `${formatWeekday(isoDay, language)} ${formatDay(isoDay, language)}`;
  const clock = formatAddisClock(time);
  const ethiopianClock = formatEthiopianClock(time, language);
  return language === 'am'
    ? `${day}፣ ${ethiopianClock} (${clock})`
    : `${day}, ${clock} (${ethiopianClock}, Ethiopian time)`;
}
