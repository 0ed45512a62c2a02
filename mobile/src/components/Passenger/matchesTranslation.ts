import { LANGUAGES } from '@adey/core';
import type { ParseKeys } from 'i18next';
import { i18n } from '../../i18n';

/** Whether `text` is the string of `key` in either language, ignoring case. */
export function matchesTranslation(text: string, key: ParseKeys): boolean {
  return LANGUAGES.some(
    (language) => i18n.t(key, { lng: language }).toLowerCase() === text.toLowerCase(),
  );
}
