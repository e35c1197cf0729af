import memoize from 'memoize';

export const BASEMAP_LAYERS = [
  'urbanAreas',
  'minorRoads',
  'majorRoads',
  'rivers',
  'lakes',
  'borders',
  'disputedBorders',
  'sea',
] as const;

export type BasemapLayer = (typeof BASEMAP_LAYERS)[number];

/**
 * In `BasemapTile.pathData`, the command for an edge that exists only because a polygon was cut at
 * the tile's boundary. Replace it with "l" to fill the polygon and with "m" to stroke its outline.
 */
export const CUT_EDGE_COMMAND = '|';

/** One rectangle of one layer. Dense areas have smaller tiles. */
export interface BasemapTile {
  /** Web Mercator, in the level's units. */
  bounds: [left: number, top: number, right: number, bottom: number];
  vertexCount: number;
  /**
   * Relative SVG path commands that start at the tile's top left corner, so that drawing a tile
   * costs no work per vertex. Polygons use the even-odd rule.
   */
  pathData: string;
}

/** The whole basemap at one level of detail. Level 0 is the coarsest. */
export interface BasemapLevel {
  unitsPerWorld: number;
  tiles: Record<BasemapLayer, BasemapTile[]>;
}

// The bundler needs a literal path in each call.
const LEVEL_LOADERS: (() => BasemapLevel)[] = [
  () => require('../../data/generated/basemap/level0.json'),
  () => require('../../data/generated/basemap/level1.json'),
  () => require('../../data/generated/basemap/level2.json'),
  () => require('../../data/generated/basemap/level3.json'),
  () => require('../../data/generated/basemap/level4.json'),
  () => require('../../data/generated/basemap/level5.json'),
  () => require('../../data/generated/basemap/level6.json'),
];

/** The zoom from which each level is drawn. Only a backdrop has a negative zoom. */
const LEVEL_MIN_ZOOMS = [-Infinity, -1, 0.7, 1.6, 2.6, 3.9, 5.8];

export const MAX_BASEMAP_LEVEL = LEVEL_LOADERS.length - 1;

export function selectBasemapLevel(zoom: number): number {
  return LEVEL_MIN_ZOOMS.filter((minZoom) => zoom >= minZoom).length - 1;
}

/** Loads that level alone, on first use. */
export const getBasemapLevel = memoize((level: number): BasemapLevel => {
  const loadLevel = LEVEL_LOADERS[level];
  if (!loadLevel) throw new Error(`level ${level} is not an integer in [0, ${MAX_BASEMAP_LEVEL}]`);
  return loadLevel();
});
