import { formatRecordKey, type NameIndex, type SearchIndex } from '@/db/searchIndex';
import { normalizeSearchText } from '@/utils/normalizeSearchText';

import { listAreaRegionEntries, listAreaTownEntries } from './areaEntries';
import { buildPrefixIndex, type SourceEntry } from './buildPrefixIndex';
import {
  hasAllAlternateNames,
  listDisplayKeys,
  listNameKeys,
  listPrimaryKeys,
  listShortenedKeys,
} from './nameKeys';
import type { RegionTable } from './packGazetteer';
import { ARABIC_KEY_PATTERN, LATIN_KEY_PATTERN, listWordSuffixes } from './searchKeys';
import { groupByKeys, isPointOfInterest, type SourcePlace } from './sourcePlace';
import { buildVocabulary } from './vocabulary';

interface IndexedPlace {
  id: number;
  place: SourcePlace;
  nameKeys: string[];
}

function isLatinOrArabic(key: string): boolean {
  return LATIN_KEY_PATTERN.test(key) || ARABIC_KEY_PATTERN.test(key);
}

function listNameEntries({ id, place, nameKeys }: IndexedPlace): SourceEntry[] {
  const primaryKeys = listPrimaryKeys(place);
  const shortenedKeys = listShortenedKeys(place);
  return [...new Set([...nameKeys, ...shortenedKeys])].map((key) => ({
    key,
    id,
    isAlternate: !primaryKeys.includes(key) && !shortenedKeys.includes(key),
  }));
}

/** Omits a word sequence that begins another key of the place, since that key matches as well. */
function listLaterWordEntries({ id, place, nameKeys }: IndexedPlace): SourceEntry[] {
  const sourceKeys = hasAllAlternateNames(place)
    ? nameKeys.filter(isLatinOrArabic)
    : listDisplayKeys(place);
  const suffixes = sourceKeys.flatMap(listWordSuffixes);
  const primarySuffixes = listPrimaryKeys(place).flatMap(listWordSuffixes);
  return [...new Set(suffixes)]
    .filter((suffix) => suffix !== place.iataCode?.toLowerCase())
    .filter((suffix) => !nameKeys.some((key) => key.startsWith(suffix)))
    .filter((suffix) => !suffixes.some((other) => other !== suffix && other.startsWith(suffix)))
    .map((key) => ({ key, id, isAlternate: !primarySuffixes.includes(key) }));
}

function buildNameIndex(indexedPlaces: IndexedPlace[]): NameIndex {
  return {
    names: buildPrefixIndex(indexedPlaces.flatMap(listNameEntries)),
    laterWords: buildPrefixIndex(indexedPlaces.flatMap(listLaterWordEntries)),
  };
}

/** The names that a row could not show from their keys: those with accents or with later words. */
function listAlternateSpellings({ place, nameKeys }: IndexedPlace): string[] {
  if (!hasAllAlternateNames(place)) return [];
  const displayKeys = listDisplayKeys(place);
  const namesByKey = groupByKeys(place.alternateNames, (name) => [normalizeSearchText(name)]);
  return [...namesByKey]
    .filter(([key]) => nameKeys.includes(key) && !displayKeys.includes(key) && isLatinOrArabic(key))
    .flatMap(([key, names]) => {
      const accentedName = names.find((name) => name.toLowerCase() !== key);
      return accentedName ?? (key.includes(' ') ? names[0] : []);
    });
}

function packAlternateSpellings(indexedPlaces: IndexedPlace[]): string {
  const records = indexedPlaces.flatMap((indexedPlace) => {
    const names = listAlternateSpellings(indexedPlace);
    return names.length === 0 ? [] : formatRecordKey(indexedPlace.id) + names.join('\t');
  });
  return `\n${records.join('\n')}\n`;
}

/** Indexes `places`, which are in search order. */
export function buildSearchIndex(places: SourcePlace[], regionTable: RegionTable): SearchIndex {
  const nameKeysById = listNameKeys(places);
  const indexedPlaces = places.map((place, id) => ({ id, place, nameKeys: nameKeysById[id] }));
  return {
    towns: buildNameIndex(indexedPlaces.filter(({ place }) => !isPointOfInterest(place))),
    pointsOfInterest: buildNameIndex(indexedPlaces.filter(({ place }) => isPointOfInterest(place))),
    airportCodes: buildPrefixIndex(
      places.flatMap(({ iataCode }, id) => (iataCode ? { key: iataCode.toLowerCase(), id } : [])),
    ),
    areaTowns: buildPrefixIndex(listAreaTownEntries(places, nameKeysById)),
    areaRegions: buildPrefixIndex(listAreaRegionEntries(regionTable)),
    vocabulary: buildVocabulary(places, nameKeysById, regionTable),
    alternateSpellings: packAlternateSpellings(indexedPlaces),
  };
}
