import { getCountryName } from '../../../src/db/countries';
import { buildPrefixIndex } from '../../../src/db/prefixIndex';
import type { SearchIndex } from '../../../src/db/searchIndex';
import { LANGUAGES } from '../../../src/utils/language';
import { APOSTROPHES, normalizeSearchText } from '../../../src/utils/normalizeSearchText';
import { PATH_COUNTRY_CODES } from './mergeExtracts';
import type { RegionTable } from './packGazetteer';
import type { SourcePlace } from './sourcePlace';

/** GeoNames mixes airport codes and lowercase machine transliterations into its alternate names. */
const NON_NAME_PATTERN = /^(?:[A-Z]{3,4}|[a-z][^A-Z]*)$/;
const LATIN_KEY_PATTERN = /^[a-z\d ]+$/;

/** Names in other scripts take twice the space, so smaller towns off the 2027 path omit them. */
const MIN_POPULATION_FOR_ALL_SCRIPTS = 50_000;

/** The later words of alternate names are indexed in the path countries and for these towns. */
const MIN_POPULATION_FOR_ALL_LATER_WORDS = 50_000;

const COUNTRY_ABBREVIATIONS: Record<string, string[]> = {
  AE: ['UAE', 'EAU'],
  GB: ['UK', 'Great Britain'],
  US: ['USA', 'EEUU', 'EE. UU.'],
};

/** "L'Escala" gives "lescala" and "l escala", so that it matches with or without the apostrophe. */
function listKeys(names: string[]): string[] {
  const spellings = names.flatMap((name) => [name, name.replace(APOSTROPHES, ' ')]);
  return [...new Set(spellings.map(normalizeSearchText))].filter(Boolean);
}

function listAlternateKeys(place: SourcePlace): string[] {
  const keys = listKeys(place.alternateNames.filter((name) => !NON_NAME_PATTERN.test(name)));
  const hasAllScripts =
    place.population >= MIN_POPULATION_FOR_ALL_SCRIPTS ||
    PATH_COUNTRY_CODES.includes(place.countryCode);
  return hasAllScripts ? keys : keys.filter((key) => LATIN_KEY_PATTERN.test(key));
}

/** Omits a word sequence that begins another key of the place, since that key matches as well. */
function listLaterWordKeys(sourceKeys: string[], nameKeys: string[]): string[] {
  const suffixes = sourceKeys.flatMap((key) =>
    [...key.matchAll(/ /g)].map(({ index }) => key.slice(index + 1)),
  );
  return [...new Set(suffixes)].filter(
    (suffix) =>
      !nameKeys.some((key) => key.startsWith(suffix)) &&
      !suffixes.some((other) => other !== suffix && other.startsWith(suffix)),
  );
}

function buildRegionTerms({ region, countryCode }: SourcePlace): string {
  const names = [
    ...(region ? [region.name.en, region.name.es, ...region.alternateNames] : []),
    ...LANGUAGES.map((language) => getCountryName(countryCode, language)),
    ...(COUNTRY_ABBREVIATIONS[countryCode] ?? []),
    countryCode,
  ];
  // ASCII only, which keeps the strings at one byte per character.
  return listKeys(names)
    .filter((key) => LATIN_KEY_PATTERN.test(key))
    .map((key) => ` ${key}`)
    .join(',');
}

/** Indexes `places`, which are in search order. */
export function buildSearchIndex(places: SourcePlace[], regionTable: RegionTable): SearchIndex {
  const keysByPlace = places.map((place) => {
    const displayKeys = listKeys([place.name.en, place.name.es]);
    const nameKeys = [...new Set([...displayKeys, ...listAlternateKeys(place)])];
    const hasAllLaterWords =
      place.population >= MIN_POPULATION_FOR_ALL_LATER_WORDS ||
      PATH_COUNTRY_CODES.includes(place.countryCode);
    const laterWordKeys = listLaterWordKeys(hasAllLaterWords ? nameKeys : displayKeys, nameKeys);
    return { nameKeys, laterWordKeys };
  });
  return {
    names: buildPrefixIndex(
      keysByPlace.flatMap(({ nameKeys }, id) => nameKeys.map((key) => ({ key, id }))),
    ),
    laterWords: buildPrefixIndex(
      keysByPlace.flatMap(({ laterWordKeys }, id) => laterWordKeys.map((key) => ({ key, id }))),
    ),
    regionTerms: regionTable.samplePlaces.map(buildRegionTerms),
  };
}
