/**
 * The world's time zones on a grid of `GRID_SIZE` rows and columns, from the south-west corner.
 *
 * Each row is a space-separated list of runs. A run is a comma-separated list: its first column,
 * its default zone, and then for a cell that a border crosses, pairs of a zone and its rings.
 * Numbers are base 36, a zone is an index into `timeZones`, and an empty zone is the open sea.
 * Rings are encoded polylines of [x, y] in cell units, separated by semicolons.
 */
export interface TimeZoneGrid {
  timeZones: string[];
  rows: string[];
}

export const GRID_SIZE = 512;
export const GRID_RADIX = 36;

/** The extent of geo-tz's tiles, whose smallest size is one cell. */
const GRID_BOUNDS = { west: -179.9999, south: -89.9999, east: 179.9999, north: 89.9999 };

/** A unit is 0.00034° on both axes, about 38 m. */
export const CELL_WIDTH_UNITS = 2048;
export const CELL_HEIGHT_UNITS = 1024;

/** The fractional column and row of a position. */
export function computeGridPosition(longitude: number, latitude: number): [number, number] {
  const { west, south, east, north } = GRID_BOUNDS;
  return [
    ((longitude - west) / (east - west)) * GRID_SIZE,
    ((latitude - south) / (north - south)) * GRID_SIZE,
  ];
}
