import { memoizeIsCached } from 'memoize';
import { useEffect, useState } from 'react';

import { loadScreenData } from '@/services/preload';

/** Loads, outside rendering, whichever of the screens' files the preloading has not reached. */
export function useIsScreenDataLoaded(): boolean {
  const [isLoaded, setIsLoaded] = useState(() => memoizeIsCached(loadScreenData));
  useEffect(() => {
    if (isLoaded) return;
    const timer = setTimeout(() => {
      loadScreenData();
      setIsLoaded(true);
    }, 0);
    return () => clearTimeout(timer);
  }, [isLoaded]);
  return isLoaded;
}
