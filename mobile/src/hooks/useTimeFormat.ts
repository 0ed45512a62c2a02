import {
  countDaysBetween,
  formatAddisClock,
  formatDay,
  formatEthiopianClock,
  formatWeekday,
  getAddisDay,
  MINUTE_MS,
  type DayFormatOptions,
  type IsoDay,
  type IsoTimestamp,
} from '@adey/core';
import { useTranslation } from 'react-i18next';
import { getServerNow } from '../api/serverClock';
import { formatMinutes, getLanguage, i18n } from '../i18n';

type Time = Date | IsoTimestamp;

const MINUTES_PER_HOUR = 60;
const HOURS_PER_DAY = 24;

function getRelativeDayName(day: IsoDay): string | null {
  const dayOffset = countDaysBetween(getAddisDay(getServerNow()), day);
  if (dayOffset === -1) return i18n.t('time.yesterday');
  if (dayOffset === 0) return i18n.t('time.today');
  if (dayOffset === 1) return i18n.t('time.tomorrow');
  return null;
}

/** "Tomorrow, 8 Jan" or "Sat, 9 Jan". The year is added when it is not the current one. */
function formatNamedDay(day: IsoDay): string {
  const currentYear = getAddisDay(getServerNow()).slice(0, 'YYYY'.length);
  return i18n.t('time.namedDay', {
    name: getRelativeDayName(day) ?? formatWeekday(day, getLanguage()),
    date: formatDay(day, getLanguage(), { withYear: !day.startsWith(currentYear) }),
  });
}

/** "Today" or "Sat, 9 Jan". */
function formatRelativeDay(day: IsoDay): string {
  return getRelativeDayName(day) ?? formatNamedDay(day);
}

/** The Ethiopian clock is the primary one in Amharic, and the 24-hour clock in English. */
function formatClocks(time: Time): { primary: string; secondary: string } {
  const language = getLanguage();
  const international = formatAddisClock(new Date(time));
  const ethiopian = formatEthiopianClock(new Date(time), language);
  return language === 'am'
    ? { primary: ethiopian, secondary: international }
    : { primary: international, secondary: ethiopian };
}

function formatClock(time: Time): string {
  return formatClocks(time).primary;
}

function formatDateTime(time: Time): string {
  return `${formatRelativeDay(getAddisDay(new Date(time)))} · ${formatClock(time)}`;
}

/** The two largest units: "2 days 5 h", "2 h 5 min" or "5 min". */
function formatDuration(totalMinutes: number): string {
  const totalHours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const days = Math.floor(totalHours / HOURS_PER_DAY);
  const hours = totalHours % HOURS_PER_DAY;
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  const parts: string[] = [];
  if (days > 0) parts.push(i18n.t('time.days', { count: days }));
  if (hours > 0) parts.push(i18n.t('time.hours', { value: hours }));
  if (days === 0 && minutes > 0) parts.push(formatMinutes(minutes));
  return parts.join(' ');
}

/** "in 2 h 5 min", "now" or "3 min ago". */
function formatTimeUntil(time: Time): string {
  const minutes = Math.round((new Date(time).getTime() - getServerNow().getTime()) / MINUTE_MS);
  if (minutes === 0) return i18n.t('time.now');
  const duration = formatDuration(Math.abs(minutes));
  return i18n.t(minutes > 0 ? 'time.future' : 'time.past', { duration });
}

/** The day, both clocks and the remaining time, on two lines. */
function describePickupTime(time: Time): { title: string; detail: string } {
  const { primary, secondary } = formatClocks(time);
  return {
    title: `${formatNamedDay(getAddisDay(new Date(time)))} · ${primary}`,
    detail: i18n.t('time.pickupDetail', { clock: secondary, timeUntil: formatTimeUntil(time) }),
  };
}

const timeFormat = {
  describePickupTime,
  formatClock,
  formatDateTime,
  formatRelativeDay,
  formatTimeUntil,
  formatDay: (day: IsoDay, options?: DayFormatOptions) => formatDay(day, getLanguage(), options),
  formatWeekday: (day: IsoDay) => formatWeekday(day, getLanguage()),
};

/** Formatters for Addis time. The component re-renders when the language changes. */
export function useTimeFormat(): typeof timeFormat {
  useTranslation();
  return timeFormat;
}
