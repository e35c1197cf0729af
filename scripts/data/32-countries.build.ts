// Takes the name of every GeoNames country from the CLDR data in Node's ICU.
import type { CountryData } from '@/db/countries';

import { getCldrCountryName } from './cldrCountryName';
import { writeGeneratedJson } from './generatedFiles';
import { readGeoNamesRows } from './geoNames';

const countryCodes = [...new Set(readGeoNamesRows().map((row) => row.countryCode))].sort();
const data: CountryData = Object.fromEntries(
  countryCodes.map((code) => [code, {
 en: getCldrCountryName(code, 'en'), es: getCldrCountryName(code, 'es'), fr: getCldrCountryName(code, 'fr') }]),
);
writeGeneratedJson('countries.json', data);
console.log(`  CLDR ${process.versions.cldr}, ${countryCodes.length} countries`);
