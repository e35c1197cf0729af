import {
  EARTH_MEAN_RADIUS_KM,
  type GeoPoint,
  RADIANS_PER_DEGREE,
  wrapDegrees,
} from '@/utils/geodesy';

/** The point at `distanceKm` from `origin` along the great circle with the initial `bearingDeg`. */
export function computeDestination(
  origin: GeoPoint,
  bearingDeg: number,
  distanceKm: number,
): GeoPoint {
  const sinLatitude = Math.sin(origin.latitude * RADIANS_PER_DEGREE);
  const cosLatitude = Math.cos(origin.latitude * RADIANS_PER_DEGREE);
  const angle = distanceKm / EARTH_MEAN_RADIUS_KM;
  const up = Math.cos(angle);
  const east = Math.sin(angle) * Math.sin(bearingDeg * RADIANS_PER_DEGREE);
  const north = Math.sin(angle) * Math.cos(bearingDeg * RADIANS_PER_DEGREE);
  const towardsPole = up * sinLatitude + north * cosLatitude;
  const towardsMeridian = up * cosLatitude - north * sinLatitude;
  const longitudeDeltaDeg = Math.atan2(east, towardsMeridian) / RADIANS_PER_DEGREE;
  return {
    latitude: Math.atan2(towardsPole, Math.hypot(east, towardsMeridian)) / RADIANS_PER_DEGREE,
    longitude: wrapDegrees(origin.longitude + longitudeDeltaDeg),
  };
}
