import { normalizeText } from './typed-text';

const SEPARATORS = /[\s./·፡።\p{Pd}]/gu;
// 2 to 10 digits, Latin letters, Ethiopic syllables or Ethiopic numerals.
const PLATE_KEY_PATTERN = /^[\dA-Z\u1200-\u135a\u1369-\u137c]{2,10}$/;
const MAX_LENGTH_WITH_SEPARATORS = 30;

/** Returns the plate as it is displayed, separators included, or null when it is invalid. */
export function normalizePlate(text: string): string | null {
  const plate = normalizeText(text).toUpperCase().replace(/\s+/g, ' ');
  const isValid =
    plate.length <= MAX_LENGTH_WITH_SEPARATORS &&
    PLATE_KEY_PATTERN.test(plate.replace(SEPARATORS, ''));
  return isValid ? plate : null;
}
