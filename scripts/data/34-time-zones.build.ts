// Packs the world's time zone polygons from the tiles of geo-tz. See src/db/timeZoneGrid.ts.
import { decode } from 'geobuf';
import Pbf from 'pbf';

import { type GeoBounds, splitBounds } from '@/db/gazetteerFormat';
import { GRID_RADIX, GRID_SIZE, type TimeZoneGrid } from '@/db/timeZoneGrid';

import { writeGeneratedJson } from './generatedFiles';
import { readPackageFile, readPackageJson } from './geoNames';
import { findDetailedCellIds } from './timeZones/detailedCells';
import { encodeBorderCell, type TileFeatures } from './timeZones/encodeBorderCell';

/** A tile is wholly in the listed zones, has polygons in the data file, or has quadrants. */
type Tile = number[] | { pos: number; len: number } | { [Key in Quadrant]?: Tile };
type Quadrant = (typeof QUADRANTS)[number];

/** The keys that geo-tz gives to the quadrants, in `splitBounds` order. */
const QUADRANTS = ['c', 'd', 'b', 'a'] as const;

const { timezones: timeZones, lookup } = readPackageJson<{ timezones: string[]; lookup: Tile }>(
  'geo-tz/data/timezones.geojson.index.json',
);
const tileData = readPackageFile('geo-tz/data/timezones.geojson.geo.dat');
const detailedCellIds = findDetailedCellIds();

/** Each cell's part of a run, after the column. geo-tz has no tile for the open sea. */
const cells = Array.from({ length: GRID_SIZE }, () => Array<string>(GRID_SIZE).fill(''));

function encodeZone(timeZone: string): string {
  return timeZones.indexOf(timeZone).toString(GRID_RADIX);
}

/** `bounds` are in columns and rows. */
function fillCells(tile: Tile | undefined, bounds: GeoBounds): void {
  if (!tile) return;
  const { west: column, south: row, east, north } = bounds;
  if (Array.isArray(tile)) {
    const zone = tile[0].toString(GRID_RADIX);
    cells.slice(row, north).forEach((rowCells) => rowCells.fill(zone, column, east));
  } else if ('pos' in tile) {
    if (east - column !== 1) throw new Error(`The tile at ${tile.pos} is not one cell wide`);
    const features = decode(new Pbf(tileData.subarray(tile.pos, tile.pos + tile.len)));
    const cell = { column, row, isDetailed: detailedCellIds.has(row * GRID_SIZE + column) };
    cells[row][column] = encodeBorderCell(features as TileFeatures, cell, encodeZone);
  } else {
    splitBounds(bounds).forEach((quadrant, index) => fillCells(tile[QUADRANTS[index]], quadrant));
  }
}

function encodeRow(rowCells: string[]): string {
  return rowCells
    .flatMap((cell, column) =>
      cell === rowCells[column - 1] ? [] : [`${column.toString(GRID_RADIX)},${cell}`],
    )
    .join(' ');
}

fillCells(lookup, { west: 0, south: 0, east: GRID_SIZE, north: GRID_SIZE });
writeGeneratedJson('timeZones.json', { timeZones, rows: cells.map(encodeRow) } satisfies TimeZoneGrid);
console.log(`  ${timeZones.length} zones`);
