import type { SearchIndex } from '@/db/searchIndex';

import { listAreaEntries, listCountryNames, listRegionNames } from './areaEntries';
import { buildPrefixIndex } from './buildPrefixIndex';
import { PATH_COUNTRY_CODES } from './mergeExtracts';
import { listDisplayKeys, listNameKeys, listShortenedKeys } from './nameKeys';
import type { RegionTable } from './packGazetteer';
import { LATIN_KEY_PATTERN, listKeys } from './searchKeys';
import type { SourcePlace } from './sourcePlace';

/** The later words of alternate names are indexed in the path countries and for these towns. */
const MIN_POPULATION_FOR_ALL_LATER_WORDS = 50_000;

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

function buildRegionTerms(place: SourcePlace): string {
  const names = [...listRegionNames(place), ...listCountryNames(place), place.countryCode];
  // ASCII only, which keeps the strings at one byte per character.
  return listKeys(names)
    .filter((key) => LATIN_KEY_PATTERN.test(key))
    .map((key) => ` ${key}`)
    .join(',');
}

/** Indexes `places`, which are in search order. */
export function buildSearchIndex(places: SourcePlace[], regionTable: RegionTable): SearchIndex {
  const nameKeysById = listNameKeys(places);
  const keysByPlace = places.map((place, id) => {
    const nameKeys = nameKeysById[id];
    const hasAllLaterWords =
      place.population >= MIN_POPULATION_FOR_ALL_LATER_WORDS ||
      PATH_COUNTRY_CODES.includes(place.countryCode);
    const sourceKeys = hasAllLaterWords ? nameKeys : listDisplayKeys(place);
    return {
      nameKeys: [...new Set([...nameKeys, ...listShortenedKeys(place)])],
      laterWordKeys: listLaterWordKeys(sourceKeys, nameKeys),
    };
  });
  return {
    names: buildPrefixIndex(
      keysByPlace.flatMap(({ nameKeys }, id) => nameKeys.map((key) => ({ key, id }))),
    ),
    laterWords: buildPrefixIndex(
      keysByPlace.flatMap(({ laterWordKeys }, id) => laterWordKeys.map((key) => ({ key, id }))),
    ),
    areas: buildPrefixIndex(listAreaEntries(places, nameKeysById)),
    regionTerms: regionTable.samplePlaces.map(buildRegionTerms),
  };
}
