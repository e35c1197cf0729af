import { METRES_PER_KM, RADIANS_PER_DEGREE } from '@/utils/geodesy';

import type { Observer } from './types';

/** The WGS 84 equatorial radius, which is the solver's unit of length. */
export const EARTH_EQUATORIAL_RADIUS_KM = 6378.137;

/** The square of the ratio of the WGS 84 polar radius to the equatorial radius. */
export const AXIS_RATIO_SQUARED = (1 - 1 / 298.257223563) ** 2;

/** An observer in the form that the solver uses. */
export interface GeocentricPosition {
  /** Of the geodetic latitude φ. */
  sinLatitude: number;
  cosLatitude: number;
  longitudeRad: number;
  /** ρ sin φ′: the distance from the plane of the equator, in Earth radii. */
  rhoSinPhi: number;
  /** ρ cos φ′: the distance from the Earth's axis, in Earth radii. */
  rhoCosPhi: number;
}

/** Geodetic to geocentric coordinates on the WGS 84 ellipsoid. */
export function computeGeocentricPosition(observer: Observer): GeocentricPosition {
  const sinLatitude = Math.sin(observer.latitude * RADIANS_PER_DEGREE);
  const cosLatitude = Math.cos(observer.latitude * RADIANS_PER_DEGREE);
  const primeVerticalRadius =
    1 / Math.sqrt(cosLatitude * cosLatitude + AXIS_RATIO_SQUARED * sinLatitude * sinLatitude);
  const elevation = observer.elevationM / (EARTH_EQUATORIAL_RADIUS_KM * METRES_PER_KM);
  return {
    sinLatitude,
    cosLatitude,
    longitudeRad: observer.longitude * RADIANS_PER_DEGREE,
    rhoSinPhi: (AXIS_RATIO_SQUARED * primeVerticalRadius + elevation) * sinLatitude,
    rhoCosPhi: (primeVerticalRadius + elevation) * cosLatitude,
  };
}
