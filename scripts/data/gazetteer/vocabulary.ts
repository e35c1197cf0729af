import { GENERIC_WORDS } from '@/services/search/genericWords';
import { MIN_CORRECTED_WORD_LENGTH } from '@/services/search/spellingCorrection';

import { listNotableAreaKeys } from './areaEntries';
import { hasCentralPhase } from './centralPaths';
import { hasAllAlternateNames, listDisplayKeys } from './nameKeys';
import type { RegionTable } from './packGazetteer';
import { ARABIC_KEY_PATTERN, LATIN_KEY_PATTERN } from './searchKeys';
import { getWeightedPopulation, groupByKeys, isPointOfInterest, type SourcePlace } from './sourcePlace';

// A term's weight is a population, or its equivalent for what has none.
const MIN_TERM_WEIGHT = 15_000;
const POINT_OF_INTEREST_WEIGHT = 50_000;
const AREA_WEIGHT = 200_000;
const CENTRAL_PATH_FACTOR = 10;

/** The alternate names of a place of this weight are terms too, ranked below its own name. */
const MIN_WEIGHT_FOR_ALTERNATE_NAMES = 300_000;
const ALTERNATE_NAME_FACTOR = 0.02;

/** Inside a path, and elsewhere from this weight, the whole name is a term beside its words. */
const MIN_WEIGHT_FOR_WHOLE_NAME = 50_000;

interface WeightedTerm {
  term: string;
  weight: number;
}

/** Every place in a country of the 2027 path has terms, however small it is. */
function computeWeight(place: SourcePlace): number {
  if (place.kind === 'airport') return 0;
  if (isPointOfInterest(place)) return POINT_OF_INTEREST_WEIGHT;
  const weight = getWeightedPopulation(place) * (hasCentralPhase(place) ? CENTRAL_PATH_FACTOR : 1);
  return hasAllAlternateNames(place) ? Math.max(weight, MIN_TERM_WEIGHT) : weight;
}

function listWords(keys: string[], weight: number): WeightedTerm[] {
  return keys.flatMap((key) => key.split(' ')).map((term) => ({ term, weight }));
}

function listPlaceTerms(place: SourcePlace, nameKeys: string[]): WeightedTerm[] {
  const weight = computeWeight(place);
  if (weight < MIN_TERM_WEIGHT) return [];
  const displayKeys = listDisplayKeys(place);
  const terms = listWords(displayKeys, weight);
  if (!hasAllAlternateNames(place)) return terms;

  const wholeNames = hasCentralPhase(place) || weight >= MIN_WEIGHT_FOR_WHOLE_NAME ? displayKeys : [];
  const hasAlternateTerms = weight >= MIN_WEIGHT_FOR_ALTERNATE_NAMES || isPointOfInterest(place);
  const alternateKeys = nameKeys.filter((key) => hasAlternateTerms || ARABIC_KEY_PATTERN.test(key));
  return [
    ...terms,
    ...wholeNames.map((term) => ({ term, weight })),
    ...listWords(alternateKeys, weight * ALTERNATE_NAME_FACTOR),
  ];
}

/** Builds `SearchIndex.vocabulary` from the names of the places that users are likeliest to mean. */
export function buildVocabulary(
  places: SourcePlace[],
  nameKeysById: string[][],
  { samplePlaces }: RegionTable,
): Record<string, string> {
  const terms = [
    ...listWords(GENERIC_WORDS, AREA_WEIGHT),
    ...listWords(samplePlaces.flatMap(listNotableAreaKeys), AREA_WEIGHT),
    ...places.flatMap((place, id) => listPlaceTerms(place, nameKeysById[id])),
  ]
    .sort((first, second) => second.weight - first.weight)
    .map(({ term }) => term)
    .filter((term) => term.length >= MIN_CORRECTED_WORD_LENGTH)
    .filter((term) => LATIN_KEY_PATTERN.test(term) || ARABIC_KEY_PATTERN.test(term));
  const termsByInitial = groupByKeys([...new Set(terms)], (term) => [term[0]]);
  return Object.fromEntries(
    [...termsByInitial].map(([initial, group]) => [initial, `\n${group.join('\n')}\n`]),
  );
}
