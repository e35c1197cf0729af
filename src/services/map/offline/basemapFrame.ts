import type { BoundingBox, Point } from 'lineclip';
import memoize from 'memoize';

import {
  type BasemapLayer,
  type BasemapTile,
  CUT_EDGE_COMMAND,
  getBasemapLevel,
  selectBasemapLevel,
} from '@/db/basemap';

import { computeBounds } from './screenGeometry';
import { getWorldWindows, isOverlapping, type Viewport } from './viewport';
import { getZoom } from './worldCamera';

export type BasemapShape = BasemapLayer | 'coast' | 'lakeShores';

export interface BasemapFrame {
  /** The points that one unit of `pathData` covers. */
  scale: number;
  /** SVG path data; a shape with nothing in view is absent. */
  pathData: Partial<Record<BasemapShape, string>>;
  vertexCount: number;
}

export interface BasemapOptions {
  shapes: readonly BasemapShape[];
  maxLevel: number;
  /** A denser view is drawn from a coarser level. */
  maxVertexCount: number;
}

/** The shapes that are outlines of a polygon layer. */
const OUTLINED_LAYERS = { coast: 'sea', lakeShores: 'lakes' } as const;

const MIN_ZOOM_BY_SHAPE: Partial<Record<BasemapShape, number>> = {
  lakeShores: 4,
  majorRoads: 4.4,
  urbanAreas: 4.8,
};

const CUT_EDGE_PATTERN = new RegExp(`[${CUT_EDGE_COMMAND}]`, 'g');

function isOutline(shape: BasemapShape): shape is keyof typeof OUTLINED_LAYERS {
  return shape in OUTLINED_LAYERS;
}

/** Runs of this many tiles share one bounding box, so that a frame tests few of a level's thousands. */
const TILES_PER_GROUP = 32;

const groupTiles = memoize((tiles: BasemapTile[]) =>
  Array.from({ length: Math.ceil(tiles.length / TILES_PER_GROUP) }, (_, index) => {
    const members = tiles.slice(index * TILES_PER_GROUP, (index + 1) * TILES_PER_GROUP);
    const corners = members.flatMap(({ bounds }): Point[] => [
      [bounds[0], bounds[1]],
      [bounds[2], bounds[3]],
    ]);
    return { members, bounds: computeBounds(corners) };
  }),
);

function findOverlappingTiles(tiles: BasemapTile[], bounds: BoundingBox): BasemapTile[] {
  return groupTiles(tiles)
    .filter((group) => isOverlapping(group.bounds, bounds))
    .flatMap(({ members }) => members.filter((tile) => isOverlapping(tile.bounds, bounds)));
}

function buildLevelFrame(viewport: Viewport, shapes: BasemapShape[], level: number): BasemapFrame {
  const { unitsPerWorld, tiles } = getBasemapLevel(level);
  const windows = getWorldWindows(viewport);
  const frame: BasemapFrame = {
    scale: 1 / (viewport.camera.resolution * unitsPerWorld),
    pathData: {},
    vertexCount: 0,
  };

  for (const shape of shapes) {
    let pathData = '';
    for (const { bounds, originX, originY } of windows) {
      const unitBounds = bounds.map((value) => value * unitsPerWorld) as BoundingBox;
      const layer = isOutline(shape) ? OUTLINED_LAYERS[shape] : shape;
      for (const tile of findOverlappingTiles(tiles[layer], unitBounds)) {
        const left = (tile.bounds[0] - originX * unitsPerWorld).toFixed(2);
        const top = (tile.bounds[1] - originY * unitsPerWorld).toFixed(2);
        pathData += `M${left} ${top}${tile.pathData}`;
        frame.vertexCount += tile.vertexCount;
      }
    }
    if (pathData) {
      frame.pathData[shape] = pathData.replace(CUT_EDGE_PATTERN, isOutline(shape) ? 'm' : 'l');
    }
  }
  return frame;
}

/** Joins the tiles in view into one SVG path per shape. */
export function buildBasemapFrame(viewport: Viewport, options: BasemapOptions): BasemapFrame {
  const zoom = getZoom(viewport.camera);
  const shapes = options.shapes.filter((shape) => zoom >= (MIN_ZOOM_BY_SHAPE[shape] ?? -Infinity));
  for (let level = Math.min(selectBasemapLevel(zoom), options.maxLevel); ; level--) {
    const frame = buildLevelFrame(viewport, shapes, level);
    if (frame.vertexCount <= options.maxVertexCount || level === 0) return frame;
  }
}
