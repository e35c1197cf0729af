import type { BoundingBox } from 'lineclip';

import {
  type BasemapLayer,
  CUT_EDGE_COMMAND,
  getBasemapLevel,
  selectBasemapLevel,
} from '@/db/basemap';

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
      for (const tile of tiles[isOutline(shape) ? OUTLINED_LAYERS[shape] : shape]) {
        if (!isOverlapping(tile.bounds, unitBounds)) continue;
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
