// Extracts the time zone polygons around the 2026 to 2028 paths from the tiles of geo-tz, and a
// world mask of the cells that hold any land or territorial waters.
import { decode } from 'geobuf';
import type { FeatureCollection, MultiPolygon, Polygon, Position } from 'geojson';
import Pbf from 'pbf';
import simplify from 'simplify-js';

import { type GeoBounds, splitBounds } from '@/db/gazetteerFormat';
import type { TerritoryMask, TimeZoneData } from '@/db/timeZones';

import {
  buildPolygonIndex,
  intersectsBounds,
  type LabelledPolygon,
  listPolygons,
} from './buildPolygonIndex';
import { writeGeneratedJson } from './generatedFiles';
import { readPackageFile, readPackageJson } from './geoNames';

/** A tile is wholly in the listed zones, has polygons in the data file, or has quadrants. */
type Tile = number[] | { pos: number; len: number } | { [Key in Quadrant]?: Tile };
type Quadrant = (typeof QUADRANTS)[number];
type TileFeatures = FeatureCollection<Polygon | MultiPolygon, { tzid: string }>;

/** The keys that geo-tz gives to the quadrants, in `splitBounds` order. */
const QUADRANTS = ['c', 'd', 'b', 'a'] as const;
const ROOT_TILE_BOUNDS = { west: -179.9999, south: -89.9999, east: 179.9999, north: 89.9999 };
const REGION_BOUNDS = { west: -20, south: 8, east: 56, north: 46 };
const CELL_SIZE_DEG = 1;
const TOLERANCE_DEG = 0.0005;

const tileIndex = readPackageJson<{ timezones: string[]; lookup: Tile }>(
  'geo-tz/data/timezones.geojson.index.json',
);
const tileData = readPackageFile('geo-tz/data/timezones.geojson.geo.dat');

function simplifyRing(ring: Position[]): Position[] {
  const points = ring.map(([x, y]) => ({ x, y }));
  return simplify(points, TOLERANCE_DEG, true).map(({ x, y }) => [x, y]);
}

function createRectangle({ west, south, east, north }: GeoBounds): Position[] {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

/** The label of each polygon is an index into `tileIndex.timezones`. */
function collectPolygons(tile: Tile | undefined, bounds: GeoBounds): LabelledPolygon[] {
  if (!tile || !intersectsBounds(bounds, REGION_BOUNDS)) return [];
  if (Array.isArray(tile)) return [{ label: tile[0], rings: [createRectangle(bounds)] }];
  if ('pos' in tile) {
    const buffer = tileData.subarray(tile.pos, tile.pos + tile.len);
    return (decode(new Pbf(buffer)) as TileFeatures).features.flatMap(({ geometry, properties }) =>
      listPolygons(geometry).map((rings) => ({
        label: tileIndex.timezones.indexOf(properties.tzid),
        rings: rings.map(simplifyRing),
      })),
    );
  }
  return splitBounds(bounds).flatMap((quadrantBounds, index) =>
    collectPolygons(tile[QUADRANTS[index]], quadrantBounds),
  );
}

const polygons = collectPolygons(tileIndex.lookup, ROOT_TILE_BOUNDS);
const usedLabels = [...new Set(polygons.map(({ label }) => label))];
const data: TimeZoneData = {
  timeZones: usedLabels.map((label) => tileIndex.timezones[label]),
  polygons: buildPolygonIndex(
    polygons.map(({ label, rings }) => ({ label: usedLabels.indexOf(label), rings })),
    REGION_BOUNDS,
    CELL_SIZE_DEG,
  ),
};
writeGeneratedJson('timeZonePolygons.json', data);
console.log(`  ${data.timeZones.length} zones, ${polygons.length} polygons`);

/** Lists the bounds of the leaf tiles. geo-tz has no tile for the open sea. */
function listTileBounds(tile: Tile | undefined, bounds: GeoBounds): GeoBounds[] {
  if (!tile) return [];
  if (Array.isArray(tile) || 'pos' in tile) return [bounds];
  return splitBounds(bounds).flatMap((quadrantBounds, index) =>
    listTileBounds(tile[QUADRANTS[index]], quadrantBounds),
  );
}

function buildTerritoryMask(): TerritoryMask {
  const rows = Array.from({ length: 180 }, () => Array<string>(360).fill('0'));
  for (const { west, south, east, north } of listTileBounds(tileIndex.lookup, ROOT_TILE_BOUNDS)) {
    for (const row of rows.slice(Math.floor(south + 90), Math.ceil(north + 90))) {
      row.fill('1', Math.floor(west + 180), Math.ceil(east + 180));
    }
  }
  return rows.map((row) => row.join(''));
}

writeGeneratedJson('territoryMask.json', buildTerritoryMask());
