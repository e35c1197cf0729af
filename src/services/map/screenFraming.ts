import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { getSkylineAltitudeDeg } from '@/db/skyline';
import { findCoarseLinePoint } from '@/services/eclipse/coarseLinePoint';
import { getLocationSummary } from '@/services/verdict/locationSummary';
import { computeDistanceKm, type GeoPoint } from '@/utils/geodesy';
import { clamp } from '@/utils/math';

import { fitCamera, getPopulatedPathCamera, REGIONAL_ZOOM } from './camera';
import type { MapCamera, MapSize } from './mapView';
import { getWorldWidth, projectPoint, unprojectPoint, wrapWorldOffset } from './mercator';
import {
  convertScreenToWorld,
  convertWorldToScreen,
  projectCamera,
  type ScreenPoint,
} from './offline/worldCamera';

/** The map screen in points: its size, and what its controls cover at the top and the bottom. */
export interface MapViewport {
  size: MapSize;
  insets: { top: number; bottom: number };
}

/** The least distance between a pin's tip and a control or the screen edge. */
const PIN_MARGINS = { top: 40, bottom: 20, side: 20 };
/** The top margin leaves room for a notice. */
const FRAMING_MARGINS = { top: 76, bottom: 28, side: 48 };
const MARKER_HIT_RADIUS = 22;
/** At a low zoom, `MARKER_HIT_RADIUS` covers other towns and countries. */
const MAX_MARKER_HIT_DISTANCE_KM = 30;
/** About 100 km across a phone, at which single ridges can be told apart. */
const SKYLINE_ZOOM = 7.9;
/** About 50 km across a phone, at which the strip along a limit is drawn. */
const LIMIT_ZOOM = 8.9;
/** Beyond it, one view cannot show both a location and the band's width. */
const MAX_NEAR_PATH_DISTANCE_KM = 800;
/** Shows several obscuration contours, which are all that a partial eclipse has. */
const PARTIAL_ECLIPSE_ZOOM = 2.5;

function projectToScreen(point: GeoPoint, camera: MapCamera, size: MapSize): ScreenPoint {
  return convertWorldToScreen(projectCamera(camera), size, projectPoint(point));
}

export function unprojectFromScreen(
  point: ScreenPoint,
  camera: MapCamera,
  size: MapSize,
): GeoPoint {
  return unprojectPoint(convertScreenToWorld(projectCamera(camera), size, point));
}

/** True if `point` is on screen and outside the insets. */
export function isPointInView(
  point: GeoPoint,
  camera: MapCamera,
  { size, insets }: MapViewport,
): boolean {
  const { x, y } = projectToScreen(point, camera, size);
  return x >= 0 && x <= size.width && y >= insets.top && y <= size.height - insets.bottom;
}

/** Pans as little as possible to clear `point` of the insets. Returns `camera` if it is clear. */
export function panPointIntoView(
  point: GeoPoint,
  camera: MapCamera,
  { size, insets }: MapViewport,
): MapCamera {
  const { x, y } = projectToScreen(point, camera, size);
  const offsetX = x - clamp(x, PIN_MARGINS.side, size.width - PIN_MARGINS.side);
  const offsetY =
    y - clamp(y, insets.top + PIN_MARGINS.top, size.height - insets.bottom - PIN_MARGINS.bottom);
  if (offsetX === 0 && offsetY === 0) return camera;
  const centre = { x: size.width / 2 + offsetX, y: size.height / 2 + offsetY };
  return { ...unprojectFromScreen(centre, camera, size), zoom: camera.zoom };
}

/** Whether Home's preview and the map open on `point` instead of the path's populated part. */
export function isNearPath(eclipse: Eclipse, point: GeoPoint): boolean {
  const centreLine = findCoarseLinePoint(eclipse.id, 'centreLine', point);
  return (
    centreLine !== null && computeDistanceKm(point, centreLine.point) <= MAX_NEAR_PATH_DISTANCE_KM
  );
}

/**
 * Frames `point` with its surroundings where the skyline is known, else with the nearest part of
 * the centre line, at regional zoom or less.
 */
function getRegionCamera(eclipse: Eclipse, point: GeoPoint, viewport: MapViewport): MapCamera {
  const { size, insets } = viewport;
  if (getSkylineAltitudeDeg(eclipse.id, point) !== null) {
    return fitCamera([point], size, insets, SKYLINE_ZOOM);
  }
  const centreLine = findCoarseLinePoint(eclipse.id, 'centreLine', point);
  if (!centreLine) return fitCamera([point], size, insets, PARTIAL_ECLIPSE_ZOOM);
  const margins = {
    top: insets.top + FRAMING_MARGINS.top,
    bottom: insets.bottom + FRAMING_MARGINS.bottom,
    left: FRAMING_MARGINS.side,
    right: FRAMING_MARGINS.side,
  };
  const camera = fitCamera([point, centreLine.point], size, margins, REGIONAL_ZOOM);
  // Two points on opposite sides of the world do not both fit, even at the least zoom.
  return panPointIntoView(point, camera, viewport);
}

/** Frames a pin: closely where it matters which side of a limit it is on, else with its region. */
export function getPinCamera(
  eclipse: Eclipse,
  pin: ObserverLocation,
  viewport: MapViewport,
): MapCamera {
  return getLocationSummary(eclipse, pin).symbolVerdict === 'limit'
    ? fitCamera([pin], viewport.size, viewport.insets, LIMIT_ZOOM)
    : getRegionCamera(eclipse, pin, viewport);
}

/** The first view without a pin. */
export function getOpeningCamera(
  eclipse: Eclipse,
  primaryPoint: GeoPoint | null,
  viewport: MapViewport,
): MapCamera {
  return primaryPoint && isNearPath(eclipse, primaryPoint)
    ? getRegionCamera(eclipse, primaryPoint, viewport)
    : getPopulatedPathCamera(eclipse, viewport.size, viewport.insets);
}

/** The candidate nearest to a tap, if it is near both on the screen and on the ground. */
export function findTappedPoint<Candidate extends GeoPoint>(
  candidates: Candidate[],
  tapPoint: GeoPoint,
  zoom: number,
): Candidate | null {
  const tap = projectPoint(tapPoint);
  let nearest: Candidate | null = null;
  let nearestDistance = MARKER_HIT_RADIUS / getWorldWidth(zoom);
  for (const candidate of candidates) {
    if (computeDistanceKm(candidate, tapPoint) > MAX_MARKER_HIT_DISTANCE_KM) continue;
    const { x, y } = projectPoint(candidate);
    const distance = Math.hypot(wrapWorldOffset(x - tap.x), y - tap.y);
    if (distance <= nearestDistance) {
      nearest = candidate;
      nearestDistance = distance;
    }
  }
  return nearest;
}
