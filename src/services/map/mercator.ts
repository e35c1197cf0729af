import { type GeoPoint, RADIANS_PER_DEGREE, wrapDegrees } from '@/utils/geodesy';
import { clamp } from '@/utils/math';

/**
 * A Web Mercator position in world widths: x runs east from the antimeridian and y runs south from
 * 85.05° N. Values of x outside [0, 1) lie in another copy of the world.
 */
export interface WorldPoint {
  x: number;
  y: number;
}

/** Web maps end at 85.05°, but the path of 2026-08-12 reaches 89.07° N. */
const MAX_LATITUDE_DEG = 89.9;

const WORLD_WIDTH_AT_ZOOM_ZERO = 512;

/** The width of the world in points. */
export function getWorldWidth(zoom: number): number {
  'worklet';
  return WORLD_WIDTH_AT_ZOOM_ZERO * 2 ** zoom;
}

export function projectPoint({ latitude, longitude }: GeoPoint): WorldPoint {
  'worklet';
  const latitudeRad = clamp(latitude, -MAX_LATITUDE_DEG, MAX_LATITUDE_DEG) * RADIANS_PER_DEGREE;
  return {
    x: longitude / 360 + 0.5,
    y: 0.5 - Math.log(Math.tan(Math.PI / 4 + latitudeRad / 2)) / (2 * Math.PI),
  };
}

export function unprojectPoint({ x, y }: WorldPoint): GeoPoint {
  'worklet';
  return {
    latitude: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    longitude: wrapDegrees((x - 0.5) * 360),
  };
}

/** Maps a difference of two x values to the shorter way round the world, in [-0.5, 0.5). */
export function wrapWorldOffset(offsetX: number): number {
  'worklet';
  return offsetX - Math.round(offsetX);
}

export const WORLD_TOP = projectPoint({ latitude: MAX_LATITUDE_DEG, longitude: 0 }).y;
export const WORLD_BOTTOM = 1 - WORLD_TOP;
