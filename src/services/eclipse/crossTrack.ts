import type { PathLine } from '@/db/eclipsePaths';
import { RADIANS_PER_DEGREE } from '@/utils/geodesy';

import { EARTH_EQUATORIAL_RADIUS_KM } from './geocentricPosition';
import type { LocalShadow } from './localShadow';

export interface CrossTrackGradient {
  leftBearingDeg: number;
  offsetPerKm: number;
}

const UMBRA_RADII_FROM_AXIS: Record<PathLine, number> = {
  northLimit: 1,
  centreLine: 0,
  southLimit: -1,
};

/**
 * How far the observer is to the left of `line` at the `maximum`, in Earth radii. It is measured at
 * right angles to the shadow axis, so it is shorter than the distance on the ground.
 */
export function computeCrossTrackOffset(maximum: LocalShadow, line: PathLine): number {
  const { u, v, uRate, vRate } = maximum;
  const offsetFromAxis = (u * vRate - v * uRate) / Math.sqrt(uRate * uRate + vRate * vRate);
  return offsetFromAxis - UMBRA_RADII_FROM_AXIS[line] * Math.abs(maximum.umbraRadius);
}

/** The direction on the ground in which `computeCrossTrackOffset` grows fastest, and its rate. */
export function computeCrossTrackGradient(maximum: LocalShadow): CrossTrackGradient {
  const { uRate, vRate, sinH, cosH } = maximum;
  const { sinD, cosD } = maximum.axis;
  const { sinLatitude, cosLatitude } = maximum.position;
  // The left of the motion is (-v′, u′); these are its components along the ground.
  const east = uRate * sinH * sinD - vRate * cosH;
  const north =
    uRate * (cosLatitude * cosD + sinLatitude * cosH * sinD) + vRate * sinLatitude * sinH;
  return {
    leftBearingDeg: Math.atan2(east, north) / RADIANS_PER_DEGREE,
    offsetPerKm: Math.hypot(east, north) / Math.hypot(uRate, vRate) / EARTH_EQUATORIAL_RADIUS_KM,
  };
}
