import memoize from 'memoize';

import { getLocalizedName, type NameLanguage, type PlaceName } from '@/utils/placeName';

export type CountryData = Record<string, PlaceName>;

export const loadCountries = memoize((): CountryData =>
  require('../../data/generated/countries.json'),
);

/** Returns the name for an ISO 3166-1 alpha-2 code, or the code itself if it is unknown. */
export function getCountryName(countryCode: string, language: NameLanguage): string {
  const name = loadCountries()[countryCode];
  return name ? getLocalizedName(name, language) : countryCode;
}
