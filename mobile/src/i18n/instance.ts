// Hermes has no Intl.PluralRules, which i18next needs to choose a plural form.
import 'intl-pluralrules';

import { LANGUAGES, type Language } from '@adey/core';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { createJsonStorage } from '../storage/jsonStorage';
import { resources } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof resources.en;
  }
}

const languageStorage = createJsonStorage<Language>('language');

/** Each language's name in its own script, the same in every translation. */
export const LANGUAGE_NAMES: Record<Language, string> = { am: 'አማርኛ', en: 'English' };

function parseLanguage(languageCode: string | null): Language | undefined {
  return LANGUAGES.find((language) => language === languageCode);
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: parseLanguage(getLocales()[0].languageCode) ?? 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React renders strings as text, so they need no HTML escaping.
  interpolation: { escapeValue: false },
});

export function getLanguage(): Language {
  return parseLanguage(i18n.language) ?? 'en';
}

/** Returns the current language and re-renders the component when it changes. */
export function useLanguage(): Language {
  useTranslation();
  return getLanguage();
}

export async function setLanguage(language: Language): Promise<void> {
  await i18n.changeLanguage(language);
  await languageStorage.write(language);
}

/** Applies the language that was last chosen on this device, if any. */
export async function restoreLanguage(): Promise<void> {
  const storedLanguage = await languageStorage.read();
  if (storedLanguage) await i18n.changeLanguage(storedLanguage);
}
