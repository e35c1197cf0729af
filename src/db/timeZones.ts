import lookUpCoarseTimeZone from '@photostructure/tz-lookup';

import { createLazyLoader } from '../utils/createLazyLoader';
import type { GeoPoint } from '../utils/geodesy';
import { findCellId, findContainingLabel, type PolygonIndex } from './polygonIndex';

export interface TimeZoneData {
  timeZones: string[];
  /** The label of each polygon is an index into `timeZones`. */
  polygons: PolygonIndex;
}

const DEGREES_PER_HOUR = 15;

const loadData = createLazyLoader<TimeZoneData>(() =>
  require('../../data/generated/timeZonePolygons.json'),
);

/**
 * Returns the IANA zone of the land or territorial waters at `point`, or null on the open sea.
 * Borders are accurate to about 60 m from 20° W to 56° E and 8° to 46° N, and coarse elsewhere.
 */
export function findTerritorialTimeZone(point: GeoPoint): string | null {
  const { timeZones, polygons } = loadData();
  if (findCellId(polygons.grid, point) === null) {
    const timeZone = lookUpCoarseTimeZone(point.latitude, point.longitude);
    return timeZone.startsWith('Etc/') ? null : timeZone;
  }
  const label = findContainingLabel(polygons, point);
  return label === null ? null : timeZones[label];
}

/** Returns the nautical zone. IANA inverts its sign: `Etc/GMT+3` is three hours behind UTC. */
export function getNauticalTimeZone(longitude: number): string {
  const offsetHours = Math.round(longitude / DEGREES_PER_HOUR);
  if (offsetHours === 0) return 'Etc/GMT';
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}
