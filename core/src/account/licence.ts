import type { IsoDay } from '../api';
import { getAddisDay } from '../time/addis-day';
import { DAY_MS } from '../time/durations';

/** True for a YYYY-MM-DD day that exists, in the years 1900 to 2999. */
export function isIsoDay(text: string): boolean {
  if (!/^(19|2\d)\d{2}-\d{2}-\d{2}$/.test(text)) return false;
  // `Date` rolls 30 February over into March, which changes the day of the month.
  return new Date(text).getUTCDate() === Number(text.slice(-2));
}

/** 0 on the expiry day, and negative after it. */
export function getLicenceDaysLeft(expiry: IsoDay, now: Date): number {
  return (Date.parse(expiry) - Date.parse(getAddisDay(now))) / DAY_MS;
}

/** A licence is valid through its expiry day in Addis Ababa. */
export function isLicenceValid(expiry: IsoDay, now: Date): boolean {
  return getLicenceDaysLeft(expiry, now) >= 0;
}

export function getLicenceExpiryError(
  expiry: string,
  now: Date,
): 'invalid_date' | 'licence_expired' | null {
  if (!isIsoDay(expiry)) return 'invalid_date';
  return isLicenceValid(expiry, now) ? null : 'licence_expired';
}
