/** Their long names are "Hong Kong SAR China", "Macao SAR China" and "Palestinian Territories". */
const SHORT_NAME_COUNTRY_CODES = ['HK', 'MO', 'PS'];

/** Returns the name of a country from the CLDR data in Node's ICU. */
export function getCldrCountryName(countryCode: string, language: string): string {
  const style = SHORT_NAME_COUNTRY_CODES.includes(countryCode) ? 'short' : 'long';
  const names = new Intl.DisplayNames(language, { type: 'region', style, fallback: 'none' });
  const name = names.of(countryCode);
  if (!name) throw new Error(`CLDR has no "${language}" name for countryCode "${countryCode}"`);
  return name;
}
