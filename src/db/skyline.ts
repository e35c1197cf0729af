import memoize from 'memoize';

import tileLoaders from '../../data/generated/skyline';
import type { GeoPoint } from '@/utils/geodesy';

import {
  CELLS_PER_DEGREE,
  decodeSkylineCell,
  type EncodedTiles,
  findGridCell,
  getCellKey,
  getSquareOrigin,
  type GridCell,
  inflateTile,
  parseCellKey,
  SKYLINE_ECLIPSE_ID,
  type SkylineCell,
  TILE_SIZE,
} from './skylineGrid';

/** Each file holds the tiles of one square degree. */
function loadTiles(cell: GridCell): EncodedTiles | undefined {
  const fileKey = getCellKey(getSquareOrigin(cell, CELLS_PER_DEGREE));
  return tileLoaders.get(fileKey)?.() as EncodedTiles | undefined;
}

/** Loads the file that a lookup of `point` reads, and decompresses nothing. */
export function loadSkylineFile(eclipseId: string, point: GeoPoint): void {
  if (eclipseId === SKYLINE_ECLIPSE_ID) loadTiles(findGridCell(point));
}

const readTile = memoize((tileKey: string): Uint8Array | null => {
  const encodedTile = loadTiles(parseCellKey(tileKey))?.[tileKey];
  if (!encodedTile) return null;
  // Each byte is stored as its difference from the byte before it, modulo 256.
  const tile = inflateTile(encodedTile);
  for (let index = 1; index < tile.length; index++) tile[index] += tile[index - 1];
  return tile;
});

/** Null where the skyline is unknown. */
export function readSkylineCell(eclipseId: string, cell: GridCell): SkylineCell | null {
  if (eclipseId !== SKYLINE_ECLIPSE_ID) return null;
  const origin = getSquareOrigin(cell, TILE_SIZE);
  const tile = readTile(getCellKey(origin));
  if (!tile) return null;
  return decodeSkylineCell(tile[(cell.row - origin.row) * TILE_SIZE + cell.column - origin.column]);
}

/** The apparent altitude of the terrain at the Sun's azimuth at maximum, or null if unknown. */
export function getSkylineAltitudeDeg(eclipseId: string, point: GeoPoint): number | null {
  return readSkylineCell(eclipseId, findGridCell(point))?.altitudeDeg ?? null;
}
