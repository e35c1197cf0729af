import { z } from 'zod';

import { readSourceCsv } from '../readSourceCsv';
import { removeLinkingWords } from '@/utils/nameVariants';

import { PATH_COUNTRY_CODES } from './mergeExtracts';
import { LATIN_KEY_PATTERN, listKeys } from './searchKeys';
import { groupByKeys, isPointOfInterest, type SourcePlace } from './sourcePlace';

/** GeoNames mixes airport codes and lowercase machine transliterations into its alternate names. */
const NON_NAME_PATTERN = /^(?:[A-Z]{3,4}|[a-z][^A-Z]*)$/;

/** "City of" in other languages, which would make "lu" find Madrid by "Lungsod ng Madrid". */
const GENERIC_PREFIX_PATTERN = /^(?:Lungsod ng|Dakbayan sa|Bandaraya|Gorad|Horad|Thành phố) /i;

/** Names in other scripts take twice the space, so smaller towns off the 2027 path omit them. */
const MIN_POPULATION_FOR_ALL_SCRIPTS = 50_000;

/** A former name of a city this large is well known: Bombay, Madras, Canton. */
const MIN_POPULATION_FOR_ALL_HOMONYMS = 500_000;

/** A town with this share of another's population is too well known to yield its name to it. */
const MIN_RIVAL_POPULATION_RATIO = 0.1;

const MIN_COMMON_SUBSTRING_LENGTH = 4;

const aliasSchema = z.object({ country_code: z.string(), name_en: z.string(), aliases: z.string() });

/** The keys of the place's own name, in both forms if it is bilingual. Any other is alternate. */
export function listPrimaryKeys({ name }: SourcePlace): string[] {
  return listKeys([name.en, ...name.en.split('/')]);
}

export function listDisplayKeys({ name }: SourcePlace): string[] {
  return listKeys(Object.values(name));
}

/** These places keep their alternate names in every script, and are found by their later words. */
export function hasAllAlternateNames(place: SourcePlace): boolean {
  return PATH_COUNTRY_CODES.includes(place.countryCode) || isPointOfInterest(place);
}

/** Forms of one name share their initial (Ghent, Gent) or a substring (Nueva York, New York). */
function isSimilarKey(key: string, otherKey: string): boolean {
  const substrings = [...key]
    .map((_, index) => key.slice(index, index + MIN_COMMON_SUBSTRING_LENGTH))
    .filter(({ length }) => length === MIN_COMMON_SUBSTRING_LENGTH);
  return key[0] === otherKey[0] || substrings.some((substring) => otherKey.includes(substring));
}

/** For each display key, the population of the largest place that has it. */
type PopulationByKey = Map<string, number>;

function indexPopulations(places: SourcePlace[]): PopulationByKey {
  return new Map(
    [...groupByKeys(places, listDisplayKeys)].map(([key, homonyms]) => [
      key,
      Math.max(...homonyms.map(({ population }) => population)),
    ]),
  );
}

/**
 * True for a name unlike the town's own that would outrank a town that really has it: Tallahassee
 * has the alternate name "Villanueva", and Chattogram "Islamabad". For US towns GeoNames lists so
 * many former names that every dissimilar one is omitted.
 */
function isMisleadingKey(key: string, place: SourcePlace, populations: PopulationByKey): boolean {
  const hasRival = (populations.get(key) ?? 0) > place.population * MIN_RIVAL_POPULATION_RATIO;
  const isMinorTown =
    !hasAllAlternateNames(place) && place.population < MIN_POPULATION_FOR_ALL_HOMONYMS;
  const isSuspect =
    populations.has(key) || (place.countryCode === 'US' && LATIN_KEY_PATTERN.test(key));
  return (
    (hasRival || (isMinorTown && isSuspect)) &&
    !listDisplayKeys(place).some((displayKey) => isSimilarKey(key, displayKey))
  );
}

function listAlternateKeys(place: SourcePlace, populations: PopulationByKey): string[] {
  const keys = listKeys(
    place.alternateNames.filter(
      (name) => !NON_NAME_PATTERN.test(name) && !GENERIC_PREFIX_PATTERN.test(name),
    ),
  );
  if (isPointOfInterest(place)) return keys;

  const hasAllScripts =
    hasAllAlternateNames(place) || place.population >= MIN_POPULATION_FOR_ALL_SCRIPTS;
  return keys
    .filter((key) => !isMisleadingKey(key, place, populations))
    .filter((key) => hasAllScripts || LATIN_KEY_PATTERN.test(key));
}

/** Assigns each row of search_aliases.csv to the first of `places` that it names. */
function matchAliases(places: SourcePlace[]): Map<SourcePlace, string[]> {
  return new Map(
    readSourceCsv('search_aliases.csv', aliasSchema).map((row) => {
      const place = places.find(
        ({ countryCode, name }) => countryCode === row.country_code && name.en === row.name_en,
      );
      if (!place) throw new Error(`search_aliases.csv: no place has the name_en "${row.name_en}"`);
      return [place, row.aliases.split('|')];
    }),
  );
}

/** Returns the normalised names by which each of `places` is found. */
export function listNameKeys(places: SourcePlace[]): string[][] {
  const populations = indexPopulations(places);
  const aliasesByPlace = matchAliases(places);
  return places.map((place) => [
    ...new Set([
      ...listPrimaryKeys(place),
      ...listDisplayKeys(place),
      ...listAlternateKeys(place, populations),
      ...listKeys(aliasesByPlace.get(place) ?? []),
    ]),
  ]);
}

/** Names as people shorten them: "puerto santa maria", "velezmalaga", "playa bolonia". */
export function listShortenedKeys(place: SourcePlace): string[] {
  if (place.countryCode !== 'ES' && !isPointOfInterest(place)) return [];
  const forms = isPointOfInterest(place)
    ? [...Object.values(place.name), ...place.alternateNames]
    : [...place.name.es.split('/'), ...place.name.es.replaceAll('-', '').split('/')];
  return listKeys(forms)
    .flatMap((key) => [key, key.replace(/^(?:el|la|los|las) /, '')])
    .map(removeLinkingWords);
}
