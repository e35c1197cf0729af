import { useState } from 'react';

import { createSearchStore, type SearchStore } from '@/services/stores/searchStore';

/** Each part of the screen selects its own state, so a keystroke renders only the text that changes. */
export function useSearchStore(filterEclipseId: string | undefined): SearchStore {
  const [store] = useState(() => createSearchStore(filterEclipseId));
  return store;
}
