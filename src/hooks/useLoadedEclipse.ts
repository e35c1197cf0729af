import { memoizeIsCached } from 'memoize';
import { useEffect, useState } from 'react';

import type { Eclipse } from '@/db/eclipses';
import { loadMapData, type MapDetail } from '@/services/map/mapData';

/**
 * Loads the map data of `eclipse` outside rendering. Until then it returns the previous eclipse,
 * or null for the first one.
 */
export function useLoadedEclipse(eclipse: Eclipse, detail: MapDetail): Eclipse | null {
  const [loadedEclipse, setLoadedEclipse] = useState(() =>
    memoizeIsCached(loadMapData, eclipse.id, detail) ? eclipse : null,
  );
  useEffect(() => {
    if (loadedEclipse === eclipse) return;
    const timer = setTimeout(() => {
      loadMapData(eclipse.id, detail);
      setLoadedEclipse(eclipse);
    }, 0);
    return () => clearTimeout(timer);
  }, [eclipse, loadedEclipse, detail]);
  return loadedEclipse;
}
