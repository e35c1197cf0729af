import { loadGazetteer, type Place } from '@/db/gazetteer';
import { loadSearchIndex } from '@/db/searchIndex';
import type { GeoPoint } from '@/utils/geodesy';
import { containsLink, extractLinkCoordinates } from '@/utils/mapLinks';
import { type CoordinateErrorReason, parseCoordinates } from '@/utils/parseCoordinates';

import { searchPlaces } from './searchPlaces';

export const MAX_QUERY_LENGTH = 100;

export type InvalidQueryReason = CoordinateErrorReason | 'linkWithoutCoordinates' | 'tooLong';

export type SearchResult =
  | { kind: 'places'; places: Place[] }
  | { kind: 'coordinates'; point: GeoPoint }
  /** `value` is the number that is out of range, or else the whole query. */
  | { kind: 'invalid'; reason: InvalidQueryReason; value: string };

/** Loads the data that the first search would otherwise wait for. */
export function preloadSearchIndex(): void {
  loadGazetteer();
  loadSearchIndex();
}

/**
 * Interprets the text of the search field as a place name, coordinates or a maps link. A link is
 * exempt from `MAX_QUERY_LENGTH`, since only its coordinates are the query.
 */
export function searchLocations(text: string): SearchResult {
  const trimmedText = text.trim();
  const query = containsLink(trimmedText) ? extractLinkCoordinates(trimmedText) : trimmedText;
  if (query === null) {
    return { kind: 'invalid', reason: 'linkWithoutCoordinates', value: trimmedText };
  }
  if (query.length > MAX_QUERY_LENGTH) return { kind: 'invalid', reason: 'tooLong', value: query };
  return parseCoordinates(query) ?? { kind: 'places', places: searchPlaces(query) };
}
