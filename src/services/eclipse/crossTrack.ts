import { EARTH_EQUATORIAL_RADIUS_KM } from './geocentricPosition';
import type { LocalShadow } from './localShadow';

/** North is the left of the shadow's motion. */
export type PathLine = 'northLimit' | 'centreLine' | 'southLimit';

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

/** The change in `computeCrossTrackOffset` for each kilometre on the ground. */
export function computeCrossTrackGradient(maximum: LocalShadow): { east: number; north: number } {
  const { uRate, vRate, sinH, cosH } = maximum;
  const { sinD, cosD } = maximum.axis;
  const { sinLatitude, cosLatitude } = maximum.position;
  const scale = Math.sqrt(uRate * uRate + vRate * vRate) * EARTH_EQUATORIAL_RADIUS_KM;
  // The left of the motion is (-v′, u′); project it on the observer's east and north.
  return {
    east: (uRate * sinH * sinD - vRate * cosH) / scale,
    north:
      (uRate * (cosLatitude * cosD + sinLatitude * cosH * sinD) + vRate * sinLatitude * sinH) /
      scale,
  };
}
