import type { Eclipse } from '@/db/eclipses';
import { getSkylineAltitudeDeg } from '@/db/skyline';
import { findCoarseLinePoint } from '@/services/eclipse/coarseLinePoint';
import { fitCamera, getPopulatedPathCamera } from '@/services/map/camera';
import { type MapCamera, type MapSize, SKYLINE_KEY_HEIGHT } from '@/services/map/mapView';
import { isNearPath } from '@/services/map/screenFraming';
import { computeDistanceKm, type GeoPoint } from '@/utils/geodesy';

const LIMITS = ['northLimit', 'southLimit'] as const;

const PATH_PREVIEW_MAX_ZOOM = 5.2;
/** The right inset keeps the location clear of the card's pill. */
const PATH_PREVIEW_INSETS = { top: 38, bottom: 16, left: 32, right: 120 };
const LOCATION_MAP_MAX_ZOOM = 8.6;
const LOCATION_MAP_INSETS = { top: 48, bottom: 40, left: 72, right: 72 };
/** Wide enough for a few obscuration contours around a location that is far from any path. */
const LOCATION_MAP_CONTOUR_ZOOM = 3.4;

/** The nearest point of each limit, nearer limit first; empty far from the path. */
function findNearLimitPoints(eclipse: Eclipse, point: GeoPoint): GeoPoint[] {
  if (!isNearPath(eclipse, point)) return [];
  return LIMITS.flatMap((limit) => findCoarseLinePoint(eclipse.id, limit, point)?.point ?? []).sort(
    (first, second) => computeDistanceKm(point, first) - computeDistanceKm(point, second),
  );
}

/** Frames the location with the width of the band where that is near, else the populated part. */
export function getPathPreviewCamera(
  eclipse: Eclipse,
  location: GeoPoint | null,
  size: MapSize,
): MapCamera {
  const limitPoints = location ? findNearLimitPoints(eclipse, location) : [];
  if (!location || limitPoints.length === 0) return getPopulatedPathCamera(eclipse, size);
  return fitCamera([location, ...limitPoints], size, PATH_PREVIEW_INSETS, PATH_PREVIEW_MAX_ZOOM);
}

/**
 * Frames the location with its nearest destination and its nearer limit. Where the skyline is
 * known, the limit is omitted, so that the terrain is shown at a higher zoom.
 */
export function getLocationMapCamera(
  eclipse: Eclipse,
  location: GeoPoint,
  destination: GeoPoint | null,
  size: MapSize,
): MapCamera {
  const hasSkyline = getSkylineAltitudeDeg(eclipse.id, location) !== null;
  const limitPoints = hasSkyline ? [] : findNearLimitPoints(eclipse, location).slice(0, 1);
  const points = [location, ...limitPoints, ...(destination ? [destination] : [])];
  const isFarFromPath = !hasSkyline && points.length === 1;
  const maxZoom = isFarFromPath ? LOCATION_MAP_CONTOUR_ZOOM : LOCATION_MAP_MAX_ZOOM;
  const top = LOCATION_MAP_INSETS.top + (hasSkyline ? SKYLINE_KEY_HEIGHT : 0);
  return fitCamera(points, size, { ...LOCATION_MAP_INSETS, top }, maxZoom);
}
