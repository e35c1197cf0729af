import type { MultiPolygon, Polygon, Position } from 'geojson';

import type { GeoBounds } from '@/db/gazetteerFormat';
import {
  MAX_POLYGON_DISTANCE_KM,
  POLYGON_UNITS_PER_DEGREE,
  type PolygonIndex,
} from '@/db/polygonIndex';
import { KM_PER_DEGREE, RADIANS_PER_DEGREE } from '@/utils/geodesy';

import { packColumn, packLists } from './packColumn';

export interface LabelledPolygon {
  label: number;
  /** Closed GeoJSON rings: the outline, then any holes. */
  rings: Position[][];
}

export function listPolygons(geometry: Polygon | MultiPolygon): Position[][][] {
  return geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
}

export function intersectsBounds(first: GeoBounds, second: GeoBounds): boolean {
  return (
    first.west <= second.east &&
    first.east >= second.west &&
    first.south <= second.north &&
    first.north >= second.south
  );
}

export function computeBounds(ring: Position[]): GeoBounds {
  const longitudes = ring.map(([longitude]) => longitude);
  const latitudes = ring.map(([, latitude]) => latitude);
  return {
    west: Math.min(...longitudes),
    south: Math.min(...latitudes),
    east: Math.max(...longitudes),
    north: Math.max(...latitudes),
  };
}

function convertToUnits(degrees: number): number {
  return Math.round(degrees * POLYGON_UNITS_PER_DEGREE);
}

function listCellPolygonIds(grid: PolygonIndex['grid'], boxes: GeoBounds[]): number[][] {
  return Array.from({ length: grid.rowCount * grid.columnCount }, (_, cellId) => {
    const west = grid.west + (cellId % grid.columnCount) * grid.cellSizeDeg;
    const south = grid.south + Math.floor(cellId / grid.columnCount) * grid.cellSizeDeg;
    const north = south + grid.cellSizeDeg;
    const narrowestScale = Math.cos(Math.max(north, -south) * RADIANS_PER_DEGREE);
    const marginDeg = MAX_POLYGON_DISTANCE_KM / KM_PER_DEGREE / narrowestScale;
    const paddedCell = {
      west: west - marginDeg,
      south: south - marginDeg,
      east: west + grid.cellSizeDeg + marginDeg,
      north: north + marginDeg,
    };
    return [...boxes.keys()].filter((polygonId) => intersectsBounds(boxes[polygonId], paddedCell));
  });
}

/** Packs `polygons` for queries inside `bounds`, whose sides are multiples of `cellSizeDeg`. */
export function buildPolygonIndex(
  polygons: LabelledPolygon[],
  bounds: GeoBounds,
  cellSizeDeg: number,
): PolygonIndex {
  const grid = {
    west: bounds.west,
    south: bounds.south,
    cellSizeDeg,
    columnCount: (bounds.east - bounds.west) / cellSizeDeg,
    rowCount: (bounds.north - bounds.south) / cellSizeDeg,
  };
  const boxes = polygons.map(({ rings }) => computeBounds(rings[0]));
  const packSide = (side: keyof GeoBounds): PolygonIndex['labels'] =>
    packColumn(boxes.map((box) => convertToUnits(box[side])));
  const openRings = polygons.flatMap(({ rings }) => rings.map((ring) => ring.slice(1)));
  return {
    grid,
    cellPolygonIds: packLists(listCellPolygonIds(grid, boxes)),
    labels: packColumn(polygons.map(({ label }) => label)),
    boxes: {
      west: packSide('west'),
      south: packSide('south'),
      east: packSide('east'),
      north: packSide('north'),
    },
    ringStarts: packLists(polygons.map(({ rings }) => [...rings.keys()])).starts,
    ringXs: packLists(openRings.map((ring) => ring.map(([x]) => convertToUnits(x)))),
    ringYs: packLists(openRings.map((ring) => ring.map(([, y]) => convertToUnits(y)))),
  };
}
