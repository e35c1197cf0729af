import { type GeoPoint, KM_PER_DEGREE, RADIANS_PER_DEGREE } from '@/utils/geodesy';
import { clamp } from '@/utils/math';
import { type PackedColumn, type PackedLists, readColumn, readList } from '@/utils/packedColumn';
import { crossesPositiveXAxis } from '@/utils/polygon';

/** Labelled polygons with a grid of one list of polygon ids per cell. None crosses 180°. */
export interface PolygonIndex {
  grid: { west: number; south: number; cellSizeDeg: number; columnCount: number; rowCount: number };
  /** Row by row from the south-west corner. */
  cellPolygonIds: PackedLists;
  /** Per polygon: its label, its bounding box, and its ring ids as a range up to the next start. */
  labels: PackedColumn;
  boxes: Record<'west' | 'south' | 'east' | 'north', PackedColumn>;
  ringStarts: PackedColumn;
  /** Per ring: the x and y of its vertices. The last vertex connects back to the first. */
  ringXs: PackedLists;
  ringYs: PackedLists;
}

/** Boxes and vertices are integers in units of 0.0001°, about 11 m. */
export const POLYGON_UNITS_PER_DEGREE = 10_000;

/** Each polygon is listed in all the cells within this distance, which bounds proximity queries. */
export const MAX_POLYGON_DISTANCE_KM = 3;

const KM_PER_UNIT = KM_PER_DEGREE / POLYGON_UNITS_PER_DEGREE;

export interface PolygonMatch {
  label: number;
  /** Distance to the boundary; 0 inside the polygon. */
  distanceKm: number;
}

/** A query point in polygon units; `xScale` makes an x unit as long as a y unit. */
interface QueryPoint {
  x: number;
  y: number;
  xScale: number;
}

/** Returns the id of the grid cell that holds `point`, or null outside the grid. */
function findCellId(grid: PolygonIndex['grid'], point: GeoPoint): number | null {
  const column = Math.floor((point.longitude - grid.west) / grid.cellSizeDeg);
  const row = Math.floor((point.latitude - grid.south) / grid.cellSizeDeg);
  const isInside = column >= 0 && column < grid.columnCount && row >= 0 && row < grid.rowCount;
  return isInside ? row * grid.columnCount + column : null;
}

function computeSegmentDistance(x1: number, y1: number, x2: number, y2: number): number {
  const deltaX = x2 - x1;
  const deltaY = y2 - y1;
  const fraction = clamp(-(x1 * deltaX + y1 * deltaY) / (deltaX ** 2 + deltaY ** 2 || 1), 0, 1);
  return Math.hypot(x1 + fraction * deltaX, y1 + fraction * deltaY);
}

/** Calls `visitEdge` for each edge of each ring, in scaled coordinates relative to the query point. */
function forEachEdge(
  index: PolygonIndex,
  polygonId: number,
  { x, y, xScale }: QueryPoint,
  visitEdge: (x1: number, y1: number, x2: number, y2: number) => void,
): void {
  const ringEnd = readColumn(index.ringStarts, polygonId + 1);
  for (let ringId = readColumn(index.ringStarts, polygonId); ringId < ringEnd; ringId++) {
    const xs = readList(index.ringXs, ringId);
    const ys = readList(index.ringYs, ringId);
    for (let end = 0, start = xs.length - 1; end < xs.length; start = end++) {
      visitEdge((xs[start] - x) * xScale, ys[start] - y, (xs[end] - x) * xScale, ys[end] - y);
    }
  }
}

function containsQueryPoint(
  index: PolygonIndex,
  polygonId: number,
  queryPoint: QueryPoint,
): boolean {
  let isInside = false;
  forEachEdge(index, polygonId, queryPoint, (x1, y1, x2, y2) => {
    if (crossesPositiveXAxis(x1, y1, x2, y2)) isInside = !isInside;
  });
  return isInside;
}

function computePolygonDistanceKm(
  index: PolygonIndex,
  polygonId: number,
  queryPoint: QueryPoint,
): number {
  if (containsQueryPoint(index, polygonId, queryPoint)) return 0;
  let distance = Infinity;
  forEachEdge(index, polygonId, queryPoint, (x1, y1, x2, y2) => {
    distance = Math.min(distance, computeSegmentDistance(x1, y1, x2, y2));
  });
  return distance * KM_PER_UNIT;
}

function createQueryPoint({ latitude, longitude }: GeoPoint): QueryPoint {
  return {
    x: longitude * POLYGON_UNITS_PER_DEGREE,
    y: latitude * POLYGON_UNITS_PER_DEGREE,
    xScale: Math.cos(latitude * RADIANS_PER_DEGREE),
  };
}

function findCandidateIds(index: PolygonIndex, point: GeoPoint, marginKm: number): number[] {
  const cellId = findCellId(index.grid, point);
  if (cellId === null) return [];
  const { x, y, xScale } = createQueryPoint(point);
  const yMargin = marginKm / KM_PER_UNIT;
  const xMargin = yMargin / xScale;
  const { west, south, east, north } = index.boxes;
  return readList(index.cellPolygonIds, cellId).filter(
    (polygonId) =>
      x >= readColumn(west, polygonId) - xMargin &&
      x <= readColumn(east, polygonId) + xMargin &&
      y >= readColumn(south, polygonId) - yMargin &&
      y <= readColumn(north, polygonId) + yMargin,
  );
}

/** Returns the polygons within `maxDistanceKm` of `point`, nearest first. */
export function findNearbyPolygons(
  index: PolygonIndex,
  point: GeoPoint,
  maxDistanceKm: number,
): PolygonMatch[] {
  if (maxDistanceKm > MAX_POLYGON_DISTANCE_KM) {
    throw new RangeError(`maxDistanceKm ${maxDistanceKm} exceeds ${MAX_POLYGON_DISTANCE_KM}`);
  }
  const queryPoint = createQueryPoint(point);
  return findCandidateIds(index, point, maxDistanceKm)
    .map((polygonId) => ({
      label: readColumn(index.labels, polygonId),
      distanceKm: computePolygonDistanceKm(index, polygonId, queryPoint),
    }))
    .filter(({ distanceKm }) => distanceKm <= maxDistanceKm)
    .sort((first, second) => first.distanceKm - second.distanceKm);
}
