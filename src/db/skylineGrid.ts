import { toByteArray } from 'base64-js';
import { inflateSync } from 'fflate';

import type { GeoPoint } from '@/utils/geodesy';

import type { GeoBounds } from './gazetteerFormat';

/** The only eclipse with a skyline grid. */
export const SKYLINE_ECLIPSE_ID = '2028-01-26';

/** Iberia south of 43° N and the Balearic Islands. */
export const SKYLINE_BOUNDS: GeoBounds = { west: -10, south: 36, east: 5, north: 43 };

/** Cells are 9″ square, about 280 m by 220 m in Spain, and their edges lie on whole degrees. */
export const CELLS_PER_DEGREE = 400;

/** Cells per side of a tile, the unit of compression. It divides `CELLS_PER_DEGREE`. */
export const TILE_SIZE = 50;

/** Counted eastwards from the prime meridian and northwards from the equator. */
export interface GridCell {
  column: number;
  row: number;
}

/**
 * Tiles by the key of their south-west cell. Each has one byte per cell, row by row from that cell,
 * and is deflated and then base64-encoded.
 */
export type EncodedTiles = Record<string, string>;

export interface SkylineCell {
  /** Apparent altitude of the terrain at the Sun's azimuth at maximum, never below 0°. */
  altitudeDeg: number;
  /** False at sea, and where the terrain model is flat, as it is on lakes and marshes. */
  isLand: boolean;
}

/**
 * The byte of a skyline cell is 0 if unknown, else 1 plus a level, plus `WATER_FLAG` if it is not
 * land. The altitude in degrees is level² divided by this constant: steps are 0.2° at 1° and 0.6°
 * at 10°, and 0.1°, below which the horizon counts as level, is the boundary of two levels.
 */
export const SQUARED_LEVEL_PER_DEGREE = 122.5;

export const WATER_FLAG = 128;

export function decodeSkylineCell(byte: number): SkylineCell | null {
  if (byte === 0) return null;
  const level = (byte % WATER_FLAG) - 1;
  return { altitudeDeg: level ** 2 / SQUARED_LEVEL_PER_DEGREE, isLand: byte < WATER_FLAG };
}

export function findGridCell({ latitude, longitude }: GeoPoint): GridCell {
  return {
    column: Math.floor(longitude * CELLS_PER_DEGREE),
    row: Math.floor(latitude * CELLS_PER_DEGREE),
  };
}

export function getCellCentre({ column, row }: GridCell): GeoPoint {
  return { latitude: (row + 0.5) / CELLS_PER_DEGREE, longitude: (column + 0.5) / CELLS_PER_DEGREE };
}

/** The south-west cell of the square of `size` by `size` cells that contains `cell`. */
export function getSquareOrigin({ column, row }: GridCell, size: number): GridCell {
  return { column: Math.floor(column / size) * size, row: Math.floor(row / size) * size };
}

export function getCellKey({ column, row }: GridCell): string {
  return `${row}_${column}`;
}

export function parseCellKey(key: string): GridCell {
  const [row, column] = key.split('_').map(Number);
  return { column, row };
}

export function inflateTile(encodedTile: string): Uint8Array {
  return inflateSync(toByteArray(encodedTile), { out: new Uint8Array(TILE_SIZE ** 2) });
}
