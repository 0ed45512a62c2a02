import { countCharacters } from '../text';

export interface TextLimits {
  /** Defaults to 1. */
  minLength?: number;
  maxLength: number;
}

// Direction marks and zero-width spaces, which come with text copied from other apps.
const INVISIBLE_MARKS = /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
// Control characters other than line feed, and lone surrogates.
const INVALID_CHARACTER = /(?!\n)[\p{Cc}\p{Cs}]/u;

export function normalizeText(text: string, multiline = false): string {
  return text
    .replace(INVISIBLE_MARKS, '')
    .replace(/\r\n?|[\n\u2028\u2029]/g, multiline ? '\n' : ' ')
    .replace(/\t/g, ' ')
    .normalize('NFC')
    .trim();
}

/** Checks `text` as it will be stored, that is, after `normalizeText`. */
export function getTextError(
  text: string,
  { minLength = 1, maxLength }: TextLimits,
): 'invalid' | 'required' | 'too_short' | 'too_long' | null {
  const normalized = normalizeText(text);
  if (INVALID_CHARACTER.test(normalized)) return 'invalid';
  const length = countCharacters(normalized);
  if (length < minLength) return length === 0 ? 'required' : 'too_short';
  return length > maxLength ? 'too_long' : null;
}
