import type { ObserverLocation } from '../src/db/observerLocation';
import { createPlaceLocation, resolveCoordinates } from '../src/services/location/resolveLocation';
import { searchLocations } from '../src/services/search/searchLocations';

/** The first result of Search for a name or for coordinates, such as "36.83, -4.42". */
export function findLocation(text: string): ObserverLocation {
  const result = searchLocations(text);
  if (result.kind === 'coordinates') return resolveCoordinates(result.point);
  if (result.kind === 'places' && result.places.length > 0)
    return createPlaceLocation(result.places[0]);
  throw new Error(`No search result for text "${text}"`);
}
