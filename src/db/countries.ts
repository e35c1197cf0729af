import memoize from 'memoize';

import type { Language } from '@/utils/language';
import { getLocalizedName, type PlaceName } from '@/utils/placeName';

export type CountryData = Record<string, PlaceName>;

const loadCountries = memoize((): CountryData => require('../../data/generated/countries.json'));

/** Returns the name for an ISO 3166-1 alpha-2 code, or the code itself if it is unknown. */
export function getCountryName(countryCode: string, language: Language): string {
  const name = loadCountries()[countryCode];
  return name ? getLocalizedName(name, language) : countryCode;
}
