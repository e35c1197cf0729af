import type { ObserverLocation } from '@/db/observerLocation';
import { getResultLocations } from '@/services/search/resultLocations';
import { searchLocations } from '@/services/search/searchLocations';

/** The first result of Search for a name or for coordinates, such as "36.83, -4.42". */
export function findLocation(text: string): ObserverLocation {
  const location = getResultLocations(searchLocations(text)).at(0);
  if (!location) throw new Error(`No search result for text "${text}"`);
  return location;
}
