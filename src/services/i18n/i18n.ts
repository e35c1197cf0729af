// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance, type i18n, type ParseKeys, type TFunction, type TOptions } from 'i18next';
import memoize from 'memoize';

import type { Settings } from '@/db/settings';
import type { SystemLocale } from '@/services/adapters/deviceLocale';
import { type Language, LANGUAGES } from '@/utils/language';

import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Speakers of Spain's other official languages read Spanish more easily than English. */
const SYSTEM_LANGUAGE_CODES: Record<Language, string[]> = {
  en: ['en'],
  es: ['es', 'ca', 'eu', 'gl'],
  fr: ['fr'],
};

/** Here, a phone set only to Arabic or Tamazight falls back to French instead of English. */
const MAGHREB_REGION_CODES = ['DZ', 'EH', 'MA', 'MR', 'TN'];

function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { en: { translation: en }, es: { translation: es }, fr: { translation: fr } },
    initAsync: false,
    // Without an explicit separator, i18next tests each key for whether it is a sentence.
    keySeparator: '.',
    // Strings go to Text components and notifications, never to HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}

export const i18nByLanguage: Record<Language, i18n> = {
  en: createI18n('en'),
  es: createI18n('es'),
  fr: createI18n('fr'),
};

/** A string without parameters is resolved once. */
export const getTranslator = memoize((language: Language): TFunction => {
  const translate = i18nByLanguage[language].getFixedT(language);
  const translateConstant = memoize((key: ParseKeys) => translate(key));
  return ((key: ParseKeys, options?: TOptions) =>
    options ? translate(key, options) : translateConstant(key)) as TFunction;
});

/** `systemLocales` are the phone's, most preferred first. */
export function resolveLanguage(
  setting: Settings['language'],
  systemLocales: SystemLocale[],
): Language {
  if (setting !== 'system') return setting;
  for (const { languageCode } of systemLocales) {
    const language = LANGUAGES.find((candidate) =>
      SYSTEM_LANGUAGE_CODES[candidate].includes(languageCode ?? ''),
    );
    if (language) return language;
  }
  const isInMaghreb = systemLocales.some(({ regionCode }) =>
    MAGHREB_REGION_CODES.includes(regionCode ?? ''),
  );
  return isInMaghreb ? 'fr' : 'en';
}
