import lookUpCoarseTimeZone from '@photostructure/tz-lookup';
import memoize from 'memoize';

import type { GeoPoint } from '@/utils/geodesy';

import { findCellId, findContainingLabel, type PolygonIndex } from './polygonIndex';

export interface TimeZoneData {
  timeZones: string[];
  /** The label of each polygon is an index into `timeZones`. */
  polygons: PolygonIndex;
}

/**
 * One string per degree of latitude from 90° S, with one character per degree of longitude from
 * 180° W: "1" if the cell holds any land or territorial waters, else "0".
 */
export type TerritoryMask = string[];

const DEGREES_PER_HOUR = 15;

const loadData = memoize((): TimeZoneData => require('../../data/generated/timeZonePolygons.json'));

const loadTerritoryMask = memoize((): TerritoryMask =>
  require('../../data/generated/territoryMask.json'),
);

/** The coarse lookup extends land zones hundreds of kilometres out to sea, so this precedes it. */
function isOpenSea({ latitude, longitude }: GeoPoint): boolean {
  const row = loadTerritoryMask()[Math.min(179, Math.floor(latitude + 90))];
  return row[Math.floor(longitude + 180) % 360] === '0';
}

/**
 * Returns the IANA zone of the land or territorial waters at `point`, or null on the open sea.
 * Borders are accurate to about 60 m from 20° W to 56° E and 8° to 46° N, and coarse elsewhere.
 */
export function findTerritorialTimeZone(point: GeoPoint): string | null {
  const { timeZones, polygons } = loadData();
  if (findCellId(polygons.grid, point) === null) {
    if (isOpenSea(point)) return null;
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
