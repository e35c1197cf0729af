import { getBasemapLevel, MAX_BASEMAP_LEVEL } from '@/db/basemap';
import { type DataLoader, HOME_DATA_LOADERS, SCREEN_DATA_LOADERS } from '@/db/dataSets';
import type { Eclipse } from '@/db/eclipses';

import { loadMapData } from './map/mapData';
import { getPrimaryPlace } from './places/savedPlaceRules';
import type { Stores } from './stores/createStores';
import { selectEclipse } from './verdict/eclipseSchedule';
import { getLocationSummary } from './verdict/locationSummary';

/** How many saved places Home renders in its first frame. */
export const HOME_INITIAL_ROW_COUNT = 4;

/** An idle callback starts no further file after this long. */
const TIME_SLICE_MS = 4;

function selectHomeEclipse({ services, userData }: Stores): Eclipse {
  const primaryLocation = getPrimaryPlace(userData.getState())?.location ?? null;
  return selectEclipse(undefined, primaryLocation, services.clock.getTimeMs());
}

/** Loads what Home's first frame reads, and no more. It runs while the fonts load. */
export function loadHomeData(stores: Stores): void {
  for (const loadData of HOME_DATA_LOADERS) loadData();
  const eclipse = selectHomeEclipse(stores);
  // A summary loads the skyline tile of its location.
  for (const { location } of stores.userData
    .getState()
    .savedPlaces.slice(0, HOME_INITIAL_ROW_COUNT))
    getLocationSummary(eclipse, location);
}

/**
 * Loads the data of the other screens, a few files per idle callback, so that no render has to. A
 * screen that opens sooner loads what it lacks. Returns a function that cancels the rest.
 */
export function preloadDataWhileIdle(stores: Stores): () => void {
  const pendingLoaders: DataLoader[] = [
    ...SCREEN_DATA_LOADERS,
    ...Array.from({ length: MAX_BASEMAP_LEVEL + 1 }, (_, level) => () => getBasemapLevel(level)),
    () => loadMapData(selectHomeEclipse(stores).id, 'full'),
  ];
  let callbackId = requestIdleCallback(runLoaders);

  function runLoaders(): void {
    const endMs = performance.now() + TIME_SLICE_MS;
    while (pendingLoaders.length > 0 && performance.now() < endMs) pendingLoaders.shift()?.();
    if (pendingLoaders.length > 0) callbackId = requestIdleCallback(runLoaders);
  }

  return () => cancelIdleCallback(callbackId);
}
