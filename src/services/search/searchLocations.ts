import type { Place } from '@/db/gazetteer';
import type { ObserverLocation } from '@/db/observerLocation';
import { resolveCoordinates } from '@/services/location/resolveLocation';
import { parseLocationText } from '@/services/locationText/parseLocationText';
import type { LocationTextError } from '@/services/locationText/types';
import { resolveLinkedLocation } from '@/services/sharing/linkedLocation';

import { findPlace, findPlaceOutsideArea, type PlaceMatch, searchPlaces } from './searchPlaces';

/** For a name or an address. Links and coordinates have their own limit. */
export const MAX_QUERY_LENGTH = 100;

export interface CoordinatesResult {
  kind: 'coordinates';
  location: ObserverLocation;
  /** The text was a link with neither a pin nor a destination. */
  isViewport: boolean;
  /** The eclipse that a shared link names. */
  eclipseId?: string;
}

interface PlacesResult {
  kind: 'places';
  matches: PlaceMatch[];
  /** The place that only the query's region or country excluded: Ronda for "Ronda, Cádiz". */
  placeOutsideArea?: Place;
}

export type SearchResult =
  | PlacesResult
  | CoordinatesResult
  | LocationTextError
  | { kind: 'invalid'; reason: 'tooLong'; value: string };

function searchName(query: string): SearchResult {
  if (query.length > MAX_QUERY_LENGTH) return { kind: 'invalid', reason: 'tooLong', value: query };
  const matches = searchPlaces(query);
  const placeOutsideArea = matches.length === 0 ? findPlaceOutsideArea(query) : null;
  return { kind: 'places', matches, placeOutsideArea: placeOutsideArea ?? undefined };
}

function searchLinkedName(query: string): SearchResult {
  // The town is at the end of an address.
  const matches = searchPlaces(query.slice(-MAX_QUERY_LENGTH));
  return matches.length > 0
    ? { kind: 'places', matches }
    : { kind: 'invalid', reason: 'linkWithoutCoordinates', value: query };
}

/** Interprets the text of the search field as coordinates, a link, or else a name. */
export function searchLocations(text: string): SearchResult {
  const parsedText = parseLocationText(text, (name) => findPlace(name.slice(-MAX_QUERY_LENGTH)));
  if (parsedText === null) return searchName(text.trim());
  switch (parsedText.kind) {
    case 'invalid':
      return parsedText;
    case 'placeQuery':
      return searchLinkedName(parsedText.query);
    case 'coordinates':
      return {
        kind: 'coordinates',
        location:
          parsedText.source === 'link'
            ? resolveLinkedLocation(parsedText.point)
            : resolveCoordinates(parsedText.point),
        isViewport: parsedText.source === 'viewport',
        eclipseId: parsedText.eclipseId,
      };
  }
}
