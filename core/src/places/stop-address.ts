import type { Language } from '../account';
import type { LocalizedStop, Stop } from './types';

/** The address in the reader's language, or as submitted when the stop is not localized. */
export function getStopAddress(stop: Stop & Partial<LocalizedStop>, language: Language): string {
  return (language === 'am' ? stop.addressAm : stop.addressEn) ?? stop.address;
}
