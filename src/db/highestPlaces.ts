import { findSortedRecord } from '@/utils/findSortedRecord';
import { type GeoPoint, normalizeDegrees } from '@/utils/geodesy';

export const HIGHEST_PLACE_RADIUS_KM = 50;
export const HIGHEST_PLACE_CELL_DEG = 0.25;
export const HIGHEST_PLACE_UNIT_M = 100;
export const HIGHEST_PLACE_SEPARATOR = ' ';

const COLUMN_COUNT = 360 / HIGHEST_PLACE_CELL_DEG;
const KEY_RADIX = 36;
const KEY_LENGTH = 4;

/** The sortable key of the grid cell that contains `point`. */
export function getHighestPlaceCellKey({ latitude, longitude }: GeoPoint): string {
  const row = Math.floor((latitude + 90) / HIGHEST_PLACE_CELL_DEG);
  const column = Math.floor(normalizeDegrees(longitude) / HIGHEST_PLACE_CELL_DEG);
  return (row * COLUMN_COUNT + column).toString(KEY_RADIX).padStart(KEY_LENGTH, '0');
}

/**
 * An upper bound on the elevation of the gazetteer places within `HIGHEST_PLACE_RADIUS_KM` of
 * `point`. It reads a small grid, not the gazetteer. Null outside the paths of totality and where
 * no place is that close.
 */
export function findHighestPlaceElevationM(point: GeoPoint): number | null {
  const records: string = require('../../data/generated/highestPlaces.json');
  const record = findSortedRecord(records, HIGHEST_PLACE_SEPARATOR, getHighestPlaceCellKey(point));
  return record === null ? null : Number(record) * HIGHEST_PLACE_UNIT_M;
}
