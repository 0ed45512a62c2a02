import { normalizeText } from './typed-text';

const SEPARATORS = /[\s./·፡።\p{Pd}]/gu;
// 2 to 10 digits, Latin letters, Ethiopic syllables or Ethiopic numerals.
const PLATE_KEY_PATTERN = /^[\dA-Z\u1200-\u135a\u1369-\u137c]{2,10}$/;
const MAX_LENGTH_WITH_SEPARATORS = 30;

/** The form in which plates and licence numbers are compared: upper case, with no separators. */
export function getPlateKey(text: string): string {
  return normalizeText(text).toUpperCase().replace(SEPARATORS, '');
}

/** Returns the plate as it is displayed, separators included, or null when it is invalid. */
export function normalizePlate(text: string): string | null {
  const plate = normalizeText(text).toUpperCase().replace(/\s+/g, ' ');
  const isValid =
    plate.length <= MAX_LENGTH_WITH_SEPARATORS && PLATE_KEY_PATTERN.test(getPlateKey(plate));
  return isValid ? plate : null;
}
