import memoize from 'memoize';

import { getBasemapLevel, MAX_BASEMAP_LEVEL } from '@/db/basemap';
import { type DataLoader, HOME_DATA_LOADERS, SCREEN_DATA_LOADERS } from '@/db/dataSets';
import type { Eclipse } from '@/db/eclipses';
import { loadSkylineFile } from '@/db/skyline';

import { loadMapData } from './map/mapData';
import { getPrimaryPlace } from './places/savedPlaceRules';
import type { Stores } from './stores/createStores';
import { getUpcomingEclipses, selectEclipse } from './verdict/eclipseSchedule';

/** An idle callback starts no further file after this long. */
const TIME_SLICE_MS = 4;
/** A searched place opens on its own next eclipse, which is often not Home's. */
const PRELOADED_MAP_COUNT = 3;

function selectHomeEclipse({ services, userData }: Stores): Eclipse {
  const primaryLocation = getPrimaryPlace(userData.getState())?.location ?? null;
  return selectEclipse(undefined, primaryLocation, services.clock.getTimeMs());
}

/** Loads what Home reads, and no more. It runs while the fonts load. */
export function loadHomeData(stores: Stores): void {
  for (const loadData of HOME_DATA_LOADERS) loadData();
  const eclipse = selectHomeEclipse(stores);
  for (const { location } of stores.userData.getState().savedPlaces) {
    loadSkylineFile(eclipse.id, location);
  }
}

/** Loads the files of the screens other than Home at once. */
export const loadScreenData = memoize((): void => {
  for (const loadData of SCREEN_DATA_LOADERS) loadData();
});

/**
 * Loads the data of the other screens, a few files per idle callback, so that no tap waits for it.
 * Returns a function that cancels the rest.
 */
export function preloadDataWhileIdle(stores: Stores): () => void {
  const upcomingEclipses = getUpcomingEclipses(stores.services.clock.getTimeMs());
  const mapEclipses = [
    selectHomeEclipse(stores),
    ...upcomingEclipses.slice(0, PRELOADED_MAP_COUNT),
  ];
  const pendingLoaders: DataLoader[] = [
    ...SCREEN_DATA_LOADERS,
    // Records that the files above are loaded.
    loadScreenData,
    ...Array.from({ length: MAX_BASEMAP_LEVEL + 1 }, (_, level) => () => getBasemapLevel(level)),
    ...mapEclipses.map(
      ({ id }) =>
        () =>
          loadMapData(id, 'full'),
    ),
  ];
  let callbackId = requestIdleCallback(runLoaders);

  function runLoaders(): void {
    const endMs = performance.now() + TIME_SLICE_MS;
    while (pendingLoaders.length > 0 && performance.now() < endMs) pendingLoaders.shift()?.();
    if (pendingLoaders.length > 0) callbackId = requestIdleCallback(runLoaders);
  }

  return () => cancelIdleCallback(callbackId);
}
