import type { Language } from '@adey/core';
import { createInstance, type TFunction } from 'i18next';
import { resources } from '../../mobile/src/i18n/resources';

export const LANGUAGE: Language = process.env.E2E_LANGUAGE === 'am' ? 'am' : 'en';

const i18n = createInstance();
void i18n.init({
  resources,
  lng: LANGUAGE,
  initAsync: false,
  interpolation: { escapeValue: false },
  parseMissingKeyHandler: (key) => {
    throw new Error(`The app has no string with the key ${key}`);
  },
});

export function getTranslator(language: Language): TFunction {
  return i18n.getFixedT(language);
}

/** The app's own strings, so that one set of locators works in either language. */
export const t = getTranslator(LANGUAGE);
