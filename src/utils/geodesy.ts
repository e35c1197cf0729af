/** A WGS 84 position in degrees: latitude positive north, longitude positive east. */
export interface GeoPoint {
  latitude: number;
  longitude: number;
}

export const METRES_PER_KM = 1000;
export const EARTH_MEAN_RADIUS_KM = 6371.0088;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const KM_PER_DEGREE = EARTH_MEAN_RADIUS_KM * RADIANS_PER_DEGREE;

/** False for a coordinate that is out of range or NaN. */
export function isValidPoint({ latitude, longitude }: GeoPoint): boolean {
  return Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180;
}

/** Maps an angle to the range [0, 360). */
export function normalizeDegrees(angleDeg: number): number {
  'worklet';
  return ((angleDeg % 360) + 360) % 360;
}

/** Maps an angle or a longitude to the range [-180, 180). */
export function wrapDegrees(angleDeg: number): number {
  'worklet';
  return normalizeDegrees(angleDeg + 180) - 180;
}

/** Great-circle distance by the haversine formula. */
export function computeDistanceKm(origin: GeoPoint, destination: GeoPoint): number {
  const originLatitude = origin.latitude * RADIANS_PER_DEGREE;
  const destinationLatitude = destination.latitude * RADIANS_PER_DEGREE;
  const longitudeDelta = (destination.longitude - origin.longitude) * RADIANS_PER_DEGREE;
  const haversine =
    Math.sin((destinationLatitude - originLatitude) / 2) ** 2 +
    Math.cos(originLatitude) * Math.cos(destinationLatitude) * Math.sin(longitudeDelta / 2) ** 2;
  return 2 * EARTH_MEAN_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Initial great-circle bearing, clockwise from north, in the range [0, 360). */
export function computeBearingDeg(origin: GeoPoint, destination: GeoPoint): number {
  const originLatitude = origin.latitude * RADIANS_PER_DEGREE;
  const destinationLatitude = destination.latitude * RADIANS_PER_DEGREE;
  const longitudeDelta = (destination.longitude - origin.longitude) * RADIANS_PER_DEGREE;
  const east = Math.sin(longitudeDelta) * Math.cos(destinationLatitude);
  const north =
    Math.cos(originLatitude) * Math.sin(destinationLatitude) -
    Math.sin(originLatitude) * Math.cos(destinationLatitude) * Math.cos(longitudeDelta);
  return normalizeDegrees(Math.atan2(east, north) / RADIANS_PER_DEGREE);
}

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
