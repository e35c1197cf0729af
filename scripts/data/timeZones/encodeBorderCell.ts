import { encode } from '@googlemaps/polyline-codec';
import type { FeatureCollection, MultiPolygon, Polygon, Position } from 'geojson';
import simplify from 'simplify-js';

import { listPolygons } from '../buildPolygonIndex';
import { computeRingArea } from '../ringArea';
import { CELL_HEIGHT_UNITS, CELL_WIDTH_UNITS, computeGridPosition } from '@/db/timeZoneGrid';

export type TileFeatures = FeatureCollection<Polygon | MultiPolygon, { tzid: string }>;

interface Cell {
  column: number;
  row: number;
  isDetailed: boolean;
}

interface Point {
  x: number;
  y: number;
}

/** In cell units of 38 m. `seaward` is for a cell whose only border is that of the open sea. */
const TOLERANCES = { detailed: 1, standard: 6, seaward: 30 };

/** Below this share of a cell, the area outside every zone is a rounding error. */
const MIN_SEA_FRACTION = 1e-4;

function projectRing(ring: Position[], { column, row }: Cell): Point[] {
  return ring.map(([longitude, latitude]) => {
    const [x, y] = computeGridPosition(longitude, latitude);
    return { x: (x - column) * CELL_WIDTH_UNITS, y: (y - row) * CELL_HEIGHT_UNITS };
  });
}


function computePolygonArea([outline, ...holes]: Point[][]): number {
  return holes.reduce((area, hole) => area - computeRingArea(hole), computeRingArea(outline));
}

function isOnCellEdge({ x, y }: Point): boolean {
  return Math.min(x, y, CELL_WIDTH_UNITS - x, CELL_HEIGHT_UNITS - y) < 0.05;
}

/** Vertices on the cell's edge are kept: removing one would open a gap far from any border. */
function simplifyRing(ring: Point[], tolerance: number): Point[] {
  const fixedIndices = [...ring.keys()].filter(
    (index) => index === 0 || index === ring.length - 1 || isOnCellEdge(ring[index]),
  );
  return fixedIndices
    .slice(1)
    .flatMap((endIndex, index) =>
      simplify(ring.slice(fixedIndices[index], endIndex + 1), tolerance, true).slice(1),
    );
}

function encodeRings(rings: Point[][], tolerance: number): string {
  return rings
    .map((ring) => simplifyRing(ring, tolerance))
    .filter((ring) => ring.length >= 3)
    .map((ring) => encode(ring.map(({ x, y }) => [x, y]), 0))
    .join(';');
}

/**
 * Encodes a cell's default zone and its shapes. Where zones cover the whole cell, the last one is
 * the default, so each border is stored once. Where zones overlap, the first has priority.
 */
export function encodeBorderCell(
  { features }: TileFeatures,
  cell: Cell,
  encodeZone: (timeZone: string) => string,
): string {
  const shapes = features.map(({ geometry, properties }) => ({
    zone: encodeZone(properties.tzid),
    polygons: listPolygons(geometry).map((rings) => rings.map((ring) => projectRing(ring, cell))),
  }));
  const coveredArea = shapes
    .flatMap(({ polygons }) => polygons.map(computePolygonArea))
    .reduce((sum, area) => sum + area, 0);
  const hasSea = coveredArea < (1 - MIN_SEA_FRACTION) * CELL_WIDTH_UNITS * CELL_HEIGHT_UNITS;
  const borderKind = cell.isDetailed ? 'detailed' : 'standard';
  const tolerance = TOLERANCES[shapes.length === 1 ? 'seaward' : borderKind];

  const defaultZone = hasSea ? '' : shapes[shapes.length - 1].zone;
  const encodedShapes = (hasSea ? shapes : shapes.slice(0, -1))
    .map(({ zone, polygons }) => [zone, encodeRings(polygons.flat(), tolerance)])
    .filter(([, rings]) => rings !== '');
  return [defaultZone, ...encodedShapes.flat()].join(',');
}
