import type { Eclipse } from '@/db/eclipses';
import { findNearestLinePoint } from '@/services/eclipse/nearestLinePoint';
import { fitCamera, getPopulatedPathCamera, type MapSize } from '@/services/map/camera';
import type { MapCamera } from '@/services/map/mapView';
import type { GeoPoint } from '@/utils/geodesy';

const LIMITS = ['northLimit', 'southLimit'] as const;

/** A limit further away than this is not framed, because the zoom would be too low. */
const MAX_LIMIT_DISTANCE_KM = 700;
const PATH_PREVIEW_MAX_ZOOM = 5.2;
/** The right inset keeps the location clear of the card's pill. */
const PATH_PREVIEW_INSETS = { top: 20, bottom: 20, left: 32, right: 120 };
const LOCATION_MAP_MAX_ZOOM = 9.2;
const LOCATION_MAP_INSETS = { top: 44, bottom: 44, left: 72, right: 72 };
/** Wide enough for a few obscuration contours around a location that is far from any path. */
const LOCATION_MAP_CONTOUR_ZOOM = 3.4;

/** The nearest point of each limit, nearer limit first; empty if neither is near. */
function findNearLimitPoints(eclipse: Eclipse, { latitude, longitude }: GeoPoint): GeoPoint[] {
  const nearestPoints = LIMITS.flatMap(
    (limit) => findNearestLinePoint(eclipse, { latitude, longitude, elevationM: 0 }, limit) ?? [],
  ).sort((first, second) => first.distanceKm - second.distanceKm);
  const isNear = nearestPoints.length > 0 && nearestPoints[0].distanceKm <= MAX_LIMIT_DISTANCE_KM;
  return isNear ? nearestPoints.map(({ point }) => point) : [];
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

/** Frames the location with its nearer limit and its safe town. */
export function getLocationMapCamera(
  eclipse: Eclipse,
  location: GeoPoint,
  safeTown: GeoPoint | null,
  size: MapSize,
): MapCamera {
  const points = [
    location,
    ...findNearLimitPoints(eclipse, location).slice(0, 1),
    ...(safeTown ? [safeTown] : []),
  ];
  const maxZoom = points.length > 1 ? LOCATION_MAP_MAX_ZOOM : LOCATION_MAP_CONTOUR_ZOOM;
  return fitCamera(points, size, LOCATION_MAP_INSETS, maxZoom);
}
