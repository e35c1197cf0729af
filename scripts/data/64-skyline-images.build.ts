import { CELLS_PER_DEGREE, SKYLINE_BOUNDS } from '@/db/skylineGrid';
import type { SkylineImages, SkylineTile } from '@/db/skylineImages';
import type { SkylineView } from '@/services/skyline/skylineView';
import { darkTheme, lightTheme, type Theme } from '@/services/theme/colors';
import { getMapColors } from '@/services/theme/mapColors';

import { writeGeneratedJson } from './generatedFiles';
import { BLOCK_SIZE, classifyBlock } from './skylineImages/classifyCells';
import { encodePngBody, encodePngHeader, encodePngPalette } from './skylineImages/encodePng';

/** A renderer stretches a tile linearly, which at this height is within 50 m of Mercator. */
const TILE_HEIGHT = 200;
const TILE_WIDTH = 400;
const PALETTE_INDICES: Record<SkylineView, number> = { clear: 1, partlyHidden: 2, hidden: 3 };

/** Palette indices row by row from the north-west corner of `SKYLINE_BOUNDS`. */
interface Raster {
  pixelsPerDegree: number;
  width: number;
  height: number;
  indices: Uint8Array;
}

const { west, south, east, north } = SKYLINE_BOUNDS;

function createRaster(pixelsPerDegree: number): Raster {
  const width = (east - west) * pixelsPerDegree;
  const height = (north - south) * pixelsPerDegree;
  return { pixelsPerDegree, width, height, indices: new Uint8Array(width * height) };
}

function findMostFrequent(indices: number[]): number {
  const countIndex = (index: number): number => indices.filter((other) => other === index).length;
  return Object.values(PALETTE_INDICES).reduce((best, index) =>
    countIndex(index) > countIndex(best) ? index : best,
  );
}

function encodeTiles({ pixelsPerDegree, width, height, indices }: Raster): SkylineTile[] {
  const tiles: SkylineTile[] = [];
  for (let top = 0; top < height; top += TILE_HEIGHT) {
    for (let left = 0; left < width; left += TILE_WIDTH) {
      const tile = new Uint8Array(TILE_WIDTH * TILE_HEIGHT);
      for (let y = top; y < Math.min(height, top + TILE_HEIGHT); y++) {
        const right = Math.min(width, left + TILE_WIDTH);
        tile.set(indices.subarray(y * width + left, y * width + right), (y - top) * TILE_WIDTH);
      }
      if (!tile.some((index) => index > 0)) continue;
      tiles.push({
        id: `${pixelsPerDegree}-${left}-${top}`,
        bounds: {
          west: west + left / pixelsPerDegree,
          south: north - (top + TILE_HEIGHT) / pixelsPerDegree,
          east: west + (left + TILE_WIDTH) / pixelsPerDegree,
          north: north - top / pixelsPerDegree,
        },
        body: encodePngBody(tile, TILE_WIDTH),
      });
    }
  }
  return tiles;
}

function encodePalette(theme: Theme): string {
  const { bandLand, skyline } = getMapColors(theme);
  return encodePngPalette([bandLand, skyline.clear, skyline.partlyHidden, skyline.hidden]);
}

const detail = createRaster(CELLS_PER_DEGREE);
const overview = createRaster(CELLS_PER_DEGREE / BLOCK_SIZE);
const westColumn = west * CELLS_PER_DEGREE;
const northRow = north * CELLS_PER_DEGREE - 1;

for (let y = 0; y < overview.height; y++) {
  for (let x = 0; x < overview.width; x++) {
    const cells = classifyBlock({
      column: westColumn + x * BLOCK_SIZE,
      row: northRow + 1 - (y + 1) * BLOCK_SIZE,
    });
    if (cells.length === 0) continue;
    for (const { cell, view } of cells) {
      const pixel = (northRow - cell.row) * detail.width + cell.column - westColumn;
      detail.indices[pixel] = PALETTE_INDICES[view];
    }
    overview.indices[y * overview.width + x] = findMostFrequent(
      cells.map(({ view }) => PALETTE_INDICES[view]),
    );
  }
}

writeGeneratedJson('skylineImages.json', {
  header: encodePngHeader(TILE_WIDTH, TILE_HEIGHT),
  palettes: { dark: encodePalette(darkTheme), light: encodePalette(lightTheme) },
  levels: { overview: encodeTiles(overview), detail: encodeTiles(detail) },
} satisfies SkylineImages);
