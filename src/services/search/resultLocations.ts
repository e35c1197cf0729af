import { getPlace } from '@/db/gazetteer';
import type { ObserverLocation } from '@/db/observerLocation';
import { createPlaceLocation } from '@/services/location/resolveLocation';

import type { SearchResult } from './searchLocations';

/** The locations that the rows of a result open. */
export function getResultLocations(result: SearchResult): ObserverLocation[] {
  switch (result.kind) {
    case 'places':
      return result.matches.map(({ placeId }) => createPlaceLocation(getPlace(placeId)));
    case 'coordinates':
      return [result.location];
    case 'invalid':
      return [];
  }
}
