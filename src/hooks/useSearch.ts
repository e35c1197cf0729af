import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { preloadSearchData } from '@/services/search/searchLocations';
import { createSearchStore, type SearchState } from '@/services/stores/searchStore';

export function useSearch(filterEclipseId: string | undefined): SearchState {
  const [store] = useState(() => createSearchStore(filterEclipseId));
  // The data loads while the keyboard opens, before the first keystroke.
  useEffect(() => preloadSearchData(), []);
  return useStore(store);
}
