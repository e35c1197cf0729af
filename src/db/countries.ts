import memoize from 'memoize';

import type { Language, LocalizedText } from '@/utils/language';

export type CountryData = Record<string, LocalizedText>;

const loadData = memoize((): CountryData => require('../../data/generated/countries.json'));

/** Returns the name for an ISO 3166-1 alpha-2 code, or the code itself if it is unknown. */
export function getCountryName(countryCode: string, language: Language): string {
  return loadData()[countryCode]?.[language] ?? countryCode;
}
