import { getPlace, isInCentralPath, type Place } from '@/db/gazetteer';
import { readKey } from '@/db/prefixIndex';

import { type Interpretation, iterateInterpretations } from './interpretations';
import { findKindMatches } from './kindMatches';
import { findAirportCodeMatches, findNameMatches, MAX_RESULT_COUNT } from './nameMatches';
import { findPartialInterpretation } from './partialInterpretation';
import { findAreaFilter } from './qualifiers';
import { moveTrailingArticle, removeStreet, type Segment, splitSegments } from './queryWords';
import { listCorrections } from './spellingCorrection';

/** `corrected` matches a respelt query; `partial` matches it without a street or an unknown word. */
export type MatchQuality = 'asTyped' | 'corrected' | 'partial';

export interface PlaceMatch {
  placeId: number;
  quality: MatchQuality;
  /** The normalised part of the query that names the place. */
  nameQuery: string;
  /** The index key that matched, if it is not that of the place's own name. */
  alternateKey: string | null;
  /** The key begins inside a name. */
  isLaterWord: boolean;
}

/** Bounds the work for a query in which every word is the name of a town. */
const MAX_INTERPRETATION_COUNT = 16;

/** Below this many matches, a misspelt name may have matched by chance: "Malga" finds Málgara. */
const MIN_CONCLUSIVE_MATCH_COUNT = 5;

const MAX_MATCH_COUNT_PER_CORRECTION = 3;

const IATA_CODE_PATTERN = /^[a-z]{3}$/i;

function removeDuplicates(matches: PlaceMatch[]): PlaceMatch[] {
  return matches
    .filter(
      ({ placeId }, index) => matches.findIndex((other) => other.placeId === placeId) === index,
    )
    .slice(0, MAX_RESULT_COUNT);
}

/** True for a place that users of this app are likely to mean. */
function isNotable({ placeId, alternateKey }: PlaceMatch): boolean {
  if (isInCentralPath(placeId)) return true;
  const { kind, countryCode } = getPlace(placeId);
  return alternateKey === null && (kind === 'city' || countryCode === 'ES');
}

function findMatches(interpretation: Interpretation, quality: MatchQuality): PlaceMatch[] {
  const { kind, name } = interpretation;
  const matches = kind ? findKindMatches(interpretation, kind) : findNameMatches(interpretation);
  return matches.map((match) => ({
    placeId: match.id,
    quality,
    nameQuery: name,
    alternateKey:
      'index' in match && match.isAlternate ? readKey(match.index, match.entryIndex) : null,
    isLaterWord: 'index' in match && match.isLaterWord,
  }));
}

/**
 * Returns the matches of the first interpretation of `segments` that has any. A match inside an
 * alternate name is the last resort: "Sóller Mallorca" is not "Port de Sóller (Mallorca)".
 */
function searchSegments(segments: Segment[], quality: MatchQuality): PlaceMatch[] {
  if (segments.length === 0) return [];
  let weakMatches: PlaceMatch[] = [];
  let interpretationCount = 0;
  for (const interpretation of iterateInterpretations(segments.flat(), segments[0].length)) {
    const matches = findMatches(interpretation, quality);
    const bestMatch = matches.at(0);
    if (bestMatch && (!bestMatch.isLaterWord || bestMatch.alternateKey === null)) return matches;
    if (weakMatches.length === 0) weakMatches = matches;
    if (++interpretationCount === MAX_INTERPRETATION_COUNT) break;
  }
  return weakMatches;
}

function searchCorrections(words: string[]): PlaceMatch[] {
  return listCorrections(words).flatMap((correctedWords) =>
    searchSegments([correctedWords], 'corrected').slice(0, MAX_MATCH_COUNT_PER_CORRECTION),
  );
}

function searchPartially(words: string[]): PlaceMatch[] {
  const interpretation = words.length > 1 ? findPartialInterpretation(words) : null;
  return interpretation ? findMatches(interpretation, 'partial') : [];
}

function appendCorrections(matches: PlaceMatch[], words: string[]): PlaceMatch[] {
  const isDoubtful =
    words.length === 1 &&
    matches.length > 0 &&
    matches.length < MIN_CONCLUSIVE_MATCH_COUNT &&
    !matches.some(isNotable);
  return isDoubtful ? [...matches, ...searchCorrections(words).filter(isNotable)] : matches;
}

function searchNames(text: string): PlaceMatch[] {
  const segments = splitSegments(text);
  const reorderedSegments = moveTrailingArticle(segments);
  const addressSegments = removeStreet(segments);
  const words = (addressSegments ?? segments).flat();
  const strategies = [
    () => searchSegments(reorderedSegments ?? [], 'asTyped'),
    () => appendCorrections(searchSegments(segments, 'asTyped'), words),
    () => searchSegments(addressSegments ?? [], 'partial'),
    () => searchCorrections(words),
    () => searchPartially(words),
  ];
  for (const runStrategy of strategies) {
    const matches = runStrategy();
    if (matches.length > 0) return matches;
  }
  return [];
}

/** "MAD" is the airport's code, while "mad" is more often the start of "Madrid". */
function insertAirport(matches: PlaceMatch[], code: string): PlaceMatch[] {
  const nameQuery = code.toLowerCase();
  const airports = findAirportCodeMatches(nameQuery, []).map(({ id }): PlaceMatch => ({
    placeId: id,
    quality: 'asTyped',
    nameQuery,
    alternateKey: null,
    isLaterWord: false,
  }));
  const position =
    code === code.toUpperCase()
      ? 0
      : matches.findIndex((match) => match.quality === 'asTyped' && isNotable(match)) + 1;
  return [...matches.slice(0, position), ...airports, ...matches.slice(position)];
}

/** Returns the best matches for a typed name, address or IATA code. docs/search.md has the rules. */
export function searchPlaces(text: string): PlaceMatch[] {
  const matches = searchNames(text);
  const code = text.trim();
  return removeDuplicates(IATA_CODE_PATTERN.test(code) ? insertAirport(matches, code) : matches);
}

/** For a query with no match: the place that it names exactly once its qualifiers are ignored. */
export function findPlaceOutsideArea(text: string): Place | null {
  const segments = splitSegments(text);
  const nameSegments = removeStreet(segments) ?? segments;
  const words = nameSegments.flat();
  if (words.length < 2) return null;
  // A name that is also an area is the last resort: "Francia Tarifa" is not the village of Francia.
  let areaNamesake: Place | null = null;
  let interpretationCount = 0;
  for (const { name, filters } of iterateInterpretations(words, nameSegments[0].length)) {
    if (filters.length === 0) continue;
    const match = findNameMatches({ name, filters: [], isExactOnly: true }).at(0);
    if (match && !findAreaFilter(name, 'exact')) return getPlace(match.id);
    if (match) areaNamesake ??= getPlace(match.id);
    if (++interpretationCount === MAX_INTERPRETATION_COUNT) break;
  }
  return areaNamesake;
}

/** Returns the best match for `text`, unless that needs a spelling correction. */
export function findPlace(text: string): Place | null {
  const match = searchPlaces(text).at(0);
  return match && match.quality !== 'corrected' ? getPlace(match.placeId) : null;
}
