import { getPopulatedRegion } from '@/db/basemapRegions';
import { getEclipsePath, getPathFeatures } from '@/db/eclipsePaths';
import type { Eclipse } from '@/db/eclipses';
import { type GeoPoint, KM_PER_DEGREE, METRES_PER_KM, RADIANS_PER_DEGREE } from '@/utils/geodesy';
import { clamp } from '@/utils/math';

import type { MapCamera, MapSize } from './mapView';
import { getWorldWidth, projectPoint, unprojectPoint, type WorldPoint } from './mercator';

export const MIN_ZOOM = 0;
/** About 9 km across a phone in Spain. */
export const MAX_ZOOM = 11.5;
/** About 350 km across a phone in Spain, which holds both limits of a typical path. */
export const REGIONAL_ZOOM = 6.2;

/** Points along each edge that the framed content stays out of. */
export interface MapInsets {
  top?: number;
  bottom?: number;
  left?: number;
  right?: number;
}

const WHOLE_PATH_MARGIN = 20;
/** Nearer the poles, Mercator stretches a few contours over most of the screen. */
const MAX_FRAMED_CONTOUR_LATITUDE_DEG = 80;

/** The ground distance that one point covers at the camera's centre. */
export function getMetresPerPoint({ latitude, zoom }: MapCamera): number {
  'worklet';
  const parallelLengthM =
    360 * KM_PER_DEGREE * METRES_PER_KM * Math.cos(latitude * RADIANS_PER_DEGREE);
  return parallelLengthM / getWorldWidth(zoom);
}

/** A ground distance near `point`, in world widths. */
export function convertMetresToWorld(distanceM: number, point: GeoPoint): number {
  return distanceM / getMetresPerPoint({ ...point, zoom: 0 }) / getWorldWidth(0);
}

/** The shortest range of x that holds every point: the complement of the widest gap. */
function findRangeX(points: WorldPoint[]): { left: number; right: number } {
  const xValues = points.map(({ x }) => x - Math.floor(x)).sort((first, second) => first - second);
  let range = { left: xValues[0], right: xValues[xValues.length - 1] };
  for (let index = 1; index < xValues.length; index++) {
    const candidate = { left: xValues[index], right: xValues[index - 1] + 1 };
    if (candidate.right - candidate.left < range.right - range.left) range = candidate;
  }
  return range;
}

function fitWorldPoints(
  points: WorldPoint[],
  size: MapSize,
  { top = 0, bottom = 0, left = 0, right = 0 }: MapInsets,
  maxZoom: number,
): MapCamera {
  const rangeX = findRangeX(points);
  const minY = points.reduce((lowest, { y }) => Math.min(lowest, y), Infinity);
  const maxY = points.reduce((highest, { y }) => Math.max(highest, y), -Infinity);
  const fittedWorldWidth = Math.min(
    Math.max(1, size.width - left - right) / (rangeX.right - rangeX.left),
    Math.max(1, size.height - top - bottom) / (maxY - minY),
  );
  const zoom = clamp(Math.log2(fittedWorldWidth / getWorldWidth(0)), MIN_ZOOM, maxZoom);
  const worldWidth = getWorldWidth(zoom);
  const centre = unprojectPoint({
    x: (rangeX.left + rangeX.right + (right - left) / worldWidth) / 2,
    y: (minY + maxY + (bottom - top) / worldWidth) / 2,
  });
  return { ...centre, zoom };
}

/**
 * The closest camera, up to `maxZoom`, that centres `points` between the insets. It crosses the
 * antimeridian where that is shorter. A single point is centred at `maxZoom`.
 */
export function fitCamera(
  points: GeoPoint[],
  size: MapSize,
  insets: MapInsets = {},
  maxZoom = MAX_ZOOM,
): MapCamera {
  if (points.length === 0) throw new Error('points is empty');
  return fitWorldPoints(points.map(projectPoint), size, insets, maxZoom);
}

/** Frames the band, or the obscuration contours of a partial eclipse. */
export function getWholePathCamera(
  eclipse: Eclipse,
  size: MapSize,
  { top = 0, bottom = 0, left = 0, right = 0 }: MapInsets = {},
): MapCamera {
  const path = getEclipsePath(eclipse.id);
  const positions =
    eclipse.type === 'partial'
      ? getPathFeatures(path, 'obscurationContour')
          .flatMap(({ geometry }) => geometry.coordinates.flat())
          .filter(([, latitude]) => Math.abs(latitude) <= MAX_FRAMED_CONTOUR_LATITUDE_DEG)
      : getPathFeatures(path, 'pathPolygon').flatMap(({ geometry }) =>
          geometry.coordinates.flat(2),
        );
  return fitCamera(
    positions.map(([longitude, latitude]) => ({ latitude, longitude })),
    size,
    {
      top: top + WHOLE_PATH_MARGIN,
      bottom: bottom + WHOLE_PATH_MARGIN,
      left: left + WHOLE_PATH_MARGIN,
      right: right + WHOLE_PATH_MARGIN,
    },
  );
}

/** Frames the part of the path where most people live. It does not load the gazetteer. */
export function getPopulatedPathCamera(
  eclipse: Eclipse,
  size: MapSize,
  insets: MapInsets = {},
): MapCamera {
  const region = getPopulatedRegion(eclipse.id);
  const { x, y } = projectPoint(region);
  const radius = convertMetresToWorld(region.radiusKm * METRES_PER_KM, region);
  const corners = [-radius, 0, radius].map((offset) => ({ x: x + offset, y: y + offset }));
  return fitWorldPoints(corners, size, insets, MAX_ZOOM);
}
