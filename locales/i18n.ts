import { createInstance, type i18n as I18n } from 'i18next';

import type { Language } from '@/types/api.gen';

import { en } from './en';
import { es } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

const resources: Record<Language, typeof en> = { en, es };

/** Returns the first of `languageCodes` that the app is translated into, or English. */
export function selectLanguage(languageCodes: string[]): Language {
  return languageCodes.find((code): code is Language => code in resources) ?? 'en';
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance({
    resources,
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    // React Native draws strings as text, so HTML escaping would only corrupt names.
    interpolation: { escapeValue: false },
  });
  void i18n.init();
  return i18n;
}
