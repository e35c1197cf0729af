// Converts from the axes of the fundamental plane (ξ east, η north, ζ towards the Sun) to the ground.
import { type GeoPoint, RADIANS_PER_DEGREE, wrapDegrees } from '@/utils/geodesy';

import type { ShadowAxis } from './besselianElements';
import { AXIS_RATIO_SQUARED } from './geocentricPosition';

/** The ellipsoid is ξ² + η² + ζ² + e′² z² = 1, where z = η cos d + ζ sin d points to the pole. */
const SECOND_ECCENTRICITY_SQUARED = 1 / AXIS_RATIO_SQUARED - 1;

export interface FundamentalVector {
  xi: number;
  eta: number;
  zeta: number;
}

/** A straight line through (ξ, η, 0) that moves by the two slopes for each unit of ζ. */
export interface ShadowRay {
  xi: number;
  eta: number;
  xiSlope: number;
  etaSlope: number;
}

/** A ray meets the ellipsoid at ζ = `midpointZeta` ± √`halfChordSquared`, if that is real. */
export interface EarthChord {
  midpointZeta: number;
  halfChordSquared: number;
}

export function getAxisRay({ x, y }: ShadowAxis): ShadowRay {
  return { xi: x, eta: y, xiSlope: 0, etaSlope: 0 };
}

export function computeEarthChord({ sinD, cosD }: ShadowAxis, ray: ShadowRay): EarthChord {
  const { xi, eta, xiSlope, etaSlope } = ray;
  const z = eta * cosD;
  const zSlope = etaSlope * cosD + sinD;
  const quadratic =
    1 + xiSlope * xiSlope + etaSlope * etaSlope + SECOND_ECCENTRICITY_SQUARED * zSlope * zSlope;
  const halfLinear = xi * xiSlope + eta * etaSlope + SECOND_ECCENTRICITY_SQUARED * z * zSlope;
  const constant = xi * xi + eta * eta + SECOND_ECCENTRICITY_SQUARED * z * z - 1;
  const midpointZeta = -halfLinear / quadratic;
  return { midpointZeta, halfChordSquared: midpointZeta * midpointZeta - constant / quadratic };
}

/**
 * The unit vertical where `ray` meets the sunlit (1) or the dark (-1) side of the Earth; its ζ is
 * the sine of the Sun's altitude. A ray that misses gives the vertical at the limb below it.
 */
export function computeVertical(axis: ShadowAxis, ray: ShadowRay, side: 1 | -1): FundamentalVector {
  const { midpointZeta, halfChordSquared } = computeEarthChord(axis, ray);
  const pointZeta = midpointZeta + side * Math.sqrt(Math.max(0, halfChordSquared));
  const pointEta = ray.eta + ray.etaSlope * pointZeta;
  // The vertical is the gradient of the ellipsoid's equation.
  const polarExcess = SECOND_ECCENTRICITY_SQUARED * (pointEta * axis.cosD + pointZeta * axis.sinD);
  const xi = ray.xi + ray.xiSlope * pointZeta;
  const eta = pointEta + polarExcess * axis.cosD;
  const zeta = pointZeta + polarExcess * axis.sinD;
  const length = Math.sqrt(xi * xi + eta * eta + zeta * zeta);
  return { xi: xi / length, eta: eta / length, zeta: zeta / length };
}

/** The geodetic coordinates of the point whose vertical is `vertical`. */
export function convertVerticalToPoint(axis: ShadowAxis, vertical: FundamentalVector): GeoPoint {
  const { xi, eta, zeta } = vertical;
  const towardsPole = eta * axis.cosD + zeta * axis.sinD;
  const towardsMeridian = zeta * axis.cosD - eta * axis.sinD;
  const cosLatitude = Math.sqrt(xi * xi + towardsMeridian * towardsMeridian);
  return {
    latitude: Math.atan2(towardsPole, cosLatitude) / RADIANS_PER_DEGREE,
    longitude: wrapDegrees((Math.atan2(xi, towardsMeridian) - axis.mu) / RADIANS_PER_DEGREE),
  };
}

/** Where the shadow axis meets the ground at sea level, or the point of the limb nearest to it. */
export function computeAxisPoint(axis: ShadowAxis): GeoPoint {
  return convertVerticalToPoint(axis, computeVertical(axis, getAxisRay(axis), 1));
}
