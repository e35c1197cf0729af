// Takes the name of every GeoNames country from the CLDR data in Node's ICU.
import type { CountryData } from '@/db/countries';
import type { Language } from '@/utils/language';

import { writeGeneratedJson } from './generatedFiles';
import { readGeoNamesRows } from './geoNames';

/** Their long names are "Hong Kong SAR China", "Macao SAR China" and "Palestinian Territories". */
const SHORT_NAME_COUNTRY_CODES = ['HK', 'MO', 'PS'];

function getCldrName(countryCode: string, language: Language): string {
  const style = SHORT_NAME_COUNTRY_CODES.includes(countryCode) ? 'short' : 'long';
  const names = new Intl.DisplayNames(language, { type: 'region', style, fallback: 'none' });
  const name = names.of(countryCode);
  if (!name) throw new Error(`CLDR has no "${language}" name for countryCode "${countryCode}"`);
  return name;
}

const countryCodes = [...new Set(readGeoNamesRows().map((row) => row.countryCode))].sort();
const data: CountryData = Object.fromEntries(
  countryCodes.map((code) => [code, { en: getCldrName(code, 'en'), es: getCldrName(code, 'es') }]),
);
writeGeneratedJson('countries.json', data);
console.log(`  CLDR ${process.versions.cldr}, ${countryCodes.length} countries`);
