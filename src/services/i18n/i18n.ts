// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import type { Settings } from '@/db/settings';
import type { Language } from '@/utils/language';

import { en } from './locales/en';
import { es } from './locales/es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Speakers of Spain's other official languages read Spanish more easily than English. */
const SPANISH_LANGUAGE_CODES = ['es', 'ca', 'eu', 'gl'];

function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { en: { translation: en }, es: { translation: es } },
    initAsync: false,
    // Strings go to Text components and notifications, never to HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}

export const i18nByLanguage: Record<Language, i18n> = {
  en: createI18n('en'),
  es: createI18n('es'),
};

/** `systemLanguageCodes` are the phone's ISO 639-1 codes, most preferred first. */
export function resolveLanguage(
  setting: Settings['language'],
  systemLanguageCodes: (string | null)[],
): Language {
  if (setting !== 'system') return setting;
  for (const code of systemLanguageCodes) {
    if (code === 'en') return 'en';
    if (code !== null && SPANISH_LANGUAGE_CODES.includes(code)) return 'es';
  }
  return 'en';
}
