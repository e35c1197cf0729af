import { useDeferredValue, useEffect } from 'react';

import type { ObserverLocation } from '@/db/observerLocation';
import { getResultLocations } from '@/services/search/resultLocations';
import {
  preloadSearchIndex,
  searchLocations,
  type SearchResult,
} from '@/services/search/searchLocations';

interface Search {
  /** The trimmed text that produced `result`. It is deferred, so a search never blocks input. */
  query: string;
  result: SearchResult;
  locations: ObserverLocation[];
}

export function useSearch(text: string): Search {
  // The data loads while the keyboard opens, before the first keystroke.
  useEffect(() => preloadSearchIndex(), []);
  const query = useDeferredValue(text.trim());
  const result = searchLocations(query);
  return { query, result, locations: getResultLocations(result) };
}
