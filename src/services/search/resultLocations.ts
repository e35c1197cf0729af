import type { ObserverLocation } from '@/db/observerLocation';
import { createPlaceLocation, resolveCoordinates } from '@/services/location/resolveLocation';

import type { SearchResult } from './searchLocations';

/** The rows that Search lists for a result. */
export function getResultLocations(result: SearchResult): ObserverLocation[] {
  switch (result.kind) {
    case 'places':
      return result.places.map(createPlaceLocation);
    case 'coordinates':
      return [resolveCoordinates(result.point)];
    case 'invalid':
      return [];
  }
}
