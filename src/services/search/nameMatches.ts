import { getPlaceKind, isInCentralPath } from '@/db/gazetteer';
import { findLowestEntries, findRanges, type IndexEntry, type PrefixIndex } from '@/db/prefixIndex';
import { loadSearchIndex, type NameIndex } from '@/db/searchIndex';
import { expandAbbreviations, removeLinkingWords } from '@/utils/nameVariants';

export const MAX_RESULT_COUNT = 20;

/** A filter tests every entry, so it is not applied to a prefix as common as "san". */
const MAX_FILTERED_ENTRY_COUNT = 500;

const ARABIC_ARTICLE = 'ال';
const ARABIC_LETTER_PATTERN = /^[\u0621-\u064A]/;

export type PlaceFilter = (placeId: number) => boolean;

export interface NameMatch extends IndexEntry {
  index: PrefixIndex;
  isLaterWord: boolean;
}

export interface NameQuery {
  /** Normalised. */
  name: string;
  /** A match must satisfy all of them. */
  filters: PlaceFilter[];
  /** Matches only the whole name of a place: no prefix, later word or area. */
  isExactOnly: boolean;
}

type RangeType = 'exact' | 'prefix';

type Lookup = (rangeType: RangeType, count: number, excludedIds: Set<number>) => NameMatch[];

/** Finds `spellings` in `index` once, for both range types. */
function createLookup(index: PrefixIndex, spellings: string[], filters: PlaceFilter[]): Lookup {
  const { towns, pointsOfInterest } = loadSearchIndex();
  const isLaterWord = index === towns.laterWords || index === pointsOfInterest.laterWords;
  const ranges = spellings.map((spelling) => findRanges(index, spelling));
  return (rangeType, count, excludedIds) => {
    const isMatch: PlaceFilter = (id) =>
      !excludedIds.has(id) && filters.every((filter) => filter(id));
    return ranges
      .map((range) => range[rangeType])
      .filter(({ start, end }) => filters.length === 0 || end - start <= MAX_FILTERED_ENTRY_COUNT)
      .flatMap((range) => findLowestEntries(index, range, count, isMatch))
      .map((entry) => ({ ...entry, index, isLaterWord }));
  };
}

function isAlternateNameElsewhere({ id, isAlternate }: NameMatch): boolean {
  return isAlternate && !isInCentralPath(id);
}

/**
 * Ids ascend in search order. The exception is that a town outside the paths that matches by an
 * alternate name follows the points of interest inside them: Bologna follows Bolonia in Cádiz.
 */
function sortTier(towns: NameMatch[], points: NameMatch[]): NameMatch[] {
  const matches = [...towns, ...points]
    .sort((first, second) => first.id - second.id || +first.isAlternate - +second.isAlternate)
    .filter(({ id }, position, sorted) => id !== sorted[position - 1]?.id);
  const lastPathPointId = Math.max(...points.map(({ id }) => id).filter(isInCentralPath));
  const leadingMatches = matches.filter(({ id }) => id <= lastPathPointId);
  return [
    ...leadingMatches.filter((match) => !isAlternateNameElsewhere(match)),
    ...leadingMatches.filter(isAlternateNameElsewhere),
    ...matches.slice(leadingMatches.length),
  ];
}

/** True for a match that the name of an area is unlikely to mean: the US town called Egypt. */
function isMinorNamesake({ id }: NameMatch, areaMatches: NameMatch[]): boolean {
  return (
    areaMatches.length > 0 &&
    id > areaMatches[0].id &&
    !areaMatches.some((areaMatch) => areaMatch.id === id) &&
    !isInCentralPath(id) &&
    getPlaceKind(id) !== 'city'
  );
}

function findSpellingMatches(spellings: string[], query: NameQuery): NameMatch[] {
  const { towns, pointsOfInterest, areaTowns } = loadSearchIndex();
  const matches: NameMatch[] = [];
  const matchedIds = new Set<number>();
  const countMissing = (): number => MAX_RESULT_COUNT - matches.length;

  function addMatches(tierMatches: NameMatch[]): void {
    const newMatches = tierMatches.filter(({ id }) => !matchedIds.has(id));
    for (const match of newMatches.slice(0, countMissing())) {
      matches.push(match);
      matchedIds.add(match.id);
    }
  }

  function createTierFinder(field: keyof NameIndex): (rangeType: RangeType) => NameMatch[] {
    const findTowns = createLookup(towns[field], spellings, query.filters);
    const findPoints = createLookup(pointsOfInterest[field], spellings, query.filters);
    return (rangeType) =>
      sortTier(
        findTowns(rangeType, countMissing(), matchedIds),
        findPoints(rangeType, countMissing(), matchedIds),
      );
  }

  const findNameTier = createTierFinder('names');
  const exactMatches = findNameTier('exact');
  if (query.isExactOnly) return exactMatches.slice(0, MAX_RESULT_COUNT);
  const findAreaTowns = createLookup(areaTowns, [query.name], query.filters);
  const areaMatches = findAreaTowns('exact', MAX_RESULT_COUNT, matchedIds);
  addMatches(exactMatches.filter((match) => !isMinorNamesake(match, areaMatches)));
  addMatches(areaMatches);
  addMatches(exactMatches);
  addMatches(findNameTier('prefix'));
  if (countMissing() > 0) addMatches(createTierFinder('laterWords')('prefix'));
  return matches;
}

/** "jerez de frontera", "torre molinos", and an Arabic name without its article. */
function listLenientSpellings(name: string): string[] {
  const spellings = [removeLinkingWords(name), name.replaceAll(' ', '')];
  if (ARABIC_LETTER_PATTERN.test(name)) spellings.push(ARABIC_ARTICLE + name);
  return [...new Set(spellings)].filter((spelling) => spelling !== name);
}

/**
 * Returns the best matches for one name: exact matches, then the largest towns of an island,
 * region or country of that name and its minor namesakes, then prefixes of a name, then prefixes of
 * a later word.
 */
export function findNameMatches(query: NameQuery): NameMatch[] {
  const matches = findSpellingMatches(expandAbbreviations(query.name), query);
  const lenientSpellings = matches.length === 0 ? listLenientSpellings(query.name) : [];
  return lenientSpellings.length > 0 ? findSpellingMatches(lenientSpellings, query) : matches;
}

/** Returns the airport whose IATA code is the normalised `name`, if there is one. */
export function findAirportCodeMatches(name: string, filters: PlaceFilter[]): NameMatch[] {
  return createLookup(loadSearchIndex().airportCodes, [name], filters)('exact', 1, new Set());
}
