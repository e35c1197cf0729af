import memoize from 'memoize';

import { getBasemapLevel, MAX_BASEMAP_LEVEL } from '@/db/basemap';
import { loadGazetteer } from '@/db/gazetteer';
import { loadSkylineImages } from '@/db/skylineImages';

import { preparePathGeometry } from './offline/pathFrame';
import { hasSkylineLayer } from './skylineTiles';

/** `preview` has no towns, no skyline and a coarser basemap, so that Home loads less. */
export type MapDetail = 'preview' | 'full';

export const MAX_PREVIEW_LEVEL = MAX_BASEMAP_LEVEL - 1;

/** Loads every data set that a map of `eclipseId` reads, and projects its path. */
export const loadMapData = memoize(
  (eclipseId: string, detail: MapDetail): void => {
    preparePathGeometry(eclipseId);
    for (let level = 0; level <= MAX_PREVIEW_LEVEL; level++) getBasemapLevel(level);
    if (detail === 'preview') return;
    getBasemapLevel(MAX_BASEMAP_LEVEL);
    loadGazetteer();
    if (hasSkylineLayer(eclipseId)) loadSkylineImages();
  },
  { cacheKey: ([eclipseId, detail]) => `${eclipseId} ${detail}` },
);
