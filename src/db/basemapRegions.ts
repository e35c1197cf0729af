import memoize from 'memoize';

import type { GeoPoint } from '@/utils/geodesy';

/** A circle around the people who see an eclipse best, centred on the centre line if it has one. */
export interface PopulatedRegion extends GeoPoint {
  radiusKm: number;
}

const loadRegions = memoize((): Record<string, PopulatedRegion> =>
  require('../../data/generated/basemap/populatedRegions.json'),
);

export function getPopulatedRegion(eclipseId: string): PopulatedRegion {
  const region = loadRegions()[eclipseId];
  if (!region) throw new Error(`No populated region for eclipseId "${eclipseId}"`);
  return region;
}
