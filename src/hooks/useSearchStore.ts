import { useEffect, useState } from 'react';

import { preloadSearchData } from '@/services/search/searchLocations';
import { createSearchStore, type SearchStore } from '@/services/stores/searchStore';

/** Each part of the screen selects its own state, so a keystroke renders only the text that changes. */
export function useSearchStore(filterEclipseId: string | undefined): SearchStore {
  const [store] = useState(() => createSearchStore(filterEclipseId));
  // The data loads while the keyboard opens, before the first keystroke.
  useEffect(() => preloadSearchData(), []);
  return store;
}
