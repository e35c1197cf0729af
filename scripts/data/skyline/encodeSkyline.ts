import { constants, deflateRawSync } from 'node:zlib';

import {
  CELLS_PER_DEGREE,
  type EncodedTiles,
  getCellKey,
  getSquareOrigin,
  type GridCell,
  type SkylineCell,
  SQUARED_LEVEL_PER_DEGREE,
  TILE_SIZE,
  WATER_FLAG,
} from '@/db/skylineGrid';

import { type CellRaster, listSquareCells, listSquareOrigins } from './cellRaster';

const MAX_LEVEL = WATER_FLAG - 2;

export function encodeSkylineCell({ altitudeDeg, isLand }: SkylineCell): number {
  const level = Math.round(Math.sqrt(altitudeDeg * SQUARED_LEVEL_PER_DEGREE));
  return 1 + Math.min(level, MAX_LEVEL) + (isLand ? 0 : WATER_FLAG);
}

/** The tiles of `raster` that have a value other than 0. */
export function listTiles(raster: CellRaster): { origin: GridCell; bytes: Uint8Array }[] {
  return listSquareOrigins(raster.bounds, TILE_SIZE)
    .map((origin) => ({
      origin,
      bytes: Uint8Array.from(listSquareCells(origin, TILE_SIZE), (cell) => raster.getValue(cell)),
    }))
    .filter(({ bytes }) => bytes.some((byte) => byte > 0));
}

export function deflateTile(bytes: Uint8Array): string {
  return deflateRawSync(bytes, { level: 9, strategy: constants.Z_FILTERED }).toString('base64');
}

/** Groups the tiles by square degree. Differences between neighbours deflate 10% smaller. */
export function encodeSkylineGrid(grid: CellRaster): Record<string, EncodedTiles> {
  const tilesByFileKey: Record<string, EncodedTiles> = {};
  for (const { origin, bytes } of listTiles(grid)) {
    const tiles = (tilesByFileKey[getCellKey(getSquareOrigin(origin, CELLS_PER_DEGREE))] ??= {});
    const differences = bytes.map((byte, index) => byte - (bytes[index - 1] ?? 0));
    tiles[getCellKey(origin)] = deflateTile(differences);
  }
  return tilesByFileKey;
}
