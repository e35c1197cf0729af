import lineclip, { type BoundingBox, type Point } from 'lineclip';

import { type BasemapTile, CUT_EDGE_COMMAND } from '@/db/basemap';
import { WORLD_BOTTOM, WORLD_TOP, type WorldPoint } from '@/services/map/mercator';

/** `inversePolygon` is everything outside the rings: the sea, given the land. */
export type ShapeKind = 'line' | 'polygon' | 'inversePolygon';

const MAX_TILE_VERTEX_COUNT = 160;
/** Bounds the coordinates that a renderer handles, in 32-bit floats, at the highest zoom. */
const MAX_TILE_SIZE = 65_536;

function getCorners([left, top, right, bottom]: BoundingBox): Point[] {
  return [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
  ];
}

function isOnBoundary(start: Point, end: Point, [left, top, right, bottom]: BoundingBox): boolean {
  return (
    (start[0] === end[0] && (start[0] === left || start[0] === right)) ||
    (start[1] === end[1] && (start[1] === top || start[1] === bottom))
  );
}

function roundShape(shape: Point[]): Point[] {
  return shape
    .map(([x, y]): Point => [Math.round(x), Math.round(y)])
    .filter(([x, y], index, all) => index === 0 || x !== all[index - 1][0] || y !== all[index - 1][1]);
}

function encodeTile(shapes: Point[][], bounds: BoundingBox, kind: ShapeKind): BasemapTile {
  const allShapes = kind === 'inversePolygon' ? [getCorners(bounds), ...shapes] : shapes;
  const roundedShapes = allShapes
    .map((shape) => roundShape(kind === 'line' ? shape : [...shape, shape[0]]))
    .filter((shape) => shape.length > 1);

  let pathData = '';
  let pen: Point = [bounds[0], bounds[1]];
  let previousCommand = '';
  for (const shape of roundedShapes) {
    for (const [index, point] of shape.entries()) {
      const isCutEdge = kind !== 'line' && isOnBoundary(pen, point, bounds);
      const command = index === 0 ? 'm' : isCutEdge ? CUT_EDGE_COMMAND : 'l';
      const prefix = command === 'l' && previousCommand === 'l' ? ' ' : command;
      pathData += `${prefix}${point[0] - pen[0]} ${point[1] - pen[1]}`;
      pen = point;
      previousCommand = command;
    }
  }
  return {
    bounds,
    vertexCount: roundedShapes.flat().length,
    pathData: pathData.replaceAll(' -', '-'),
  };
}

function clipShapes(shapes: Point[][], bounds: BoundingBox, kind: ShapeKind): Point[][] {
  return kind === 'line'
    ? shapes.flatMap((line) => lineclip.polyline(line, bounds))
    : shapes.map((ring) => lineclip.polygon(ring, bounds)).filter((ring) => ring.length > 2);
}

function splitLongerSide([left, top, right, bottom]: BoundingBox): BoundingBox[] {
  const middleX = Math.round((left + right) / 2);
  const middleY = Math.round((top + bottom) / 2);
  return right - left >= bottom - top
    ? [
        [left, top, middleX, bottom],
        [middleX, top, right, bottom],
      ]
    : [
        [left, top, right, middleY],
        [left, middleY, right, bottom],
      ];
}

function splitIntoTiles(shapes: Point[][], bounds: BoundingBox, kind: ShapeKind): BasemapTile[] {
  const clippedShapes = clipShapes(shapes, bounds, kind);
  if (clippedShapes.length === 0 && kind !== 'inversePolygon') return [];
  const vertexCount = clippedShapes.reduce((sum, shape) => sum + shape.length, 0);
  const size = Math.max(bounds[2] - bounds[0], bounds[3] - bounds[1]);
  if (vertexCount <= MAX_TILE_VERTEX_COUNT && (size <= MAX_TILE_SIZE || vertexCount === 0)) {
    return [encodeTile(clippedShapes, bounds, kind)];
  }
  return splitLongerSide(bounds).flatMap((half) => splitIntoTiles(clippedShapes, half, kind));
}

/** Cuts one layer into tiles by halving the world until each part holds few vertices. */
export function buildTiles(
  shapes: WorldPoint[][],
  kind: ShapeKind,
  unitsPerWorld: number,
): BasemapTile[] {
  return splitIntoTiles(
    shapes.map((shape) => shape.map(({ x, y }) => [x * unitsPerWorld, y * unitsPerWorld])),
    [0, Math.ceil(WORLD_TOP * unitsPerWorld), unitsPerWorld, Math.floor(WORLD_BOTTOM * unitsPerWorld)],
    kind,
  );
}
