import type { BesselianElements } from '@/db/eclipses';

import { computeShadowAxis, type ShadowAxis } from './besselianElements';
import type { GeocentricPosition } from './geocentricPosition';

/**
 * The shadow relative to one observer at one instant, on the plane through the observer that is
 * parallel to the fundamental plane. Lengths are in Earth radii and rates are per hour.
 */
export interface LocalShadow {
  timeMs: number;
  position: GeocentricPosition;
  axis: ShadowAxis;
  /** Of the local hour angle H of the shadow axis. */
  sinH: number;
  cosH: number;
  /** The shadow axis from the observer, positive east. */
  u: number;
  /** The shadow axis from the observer, positive north. */
  v: number;
  uRate: number;
  vRate: number;
  /** Half the second derivative of u² + v². */
  separationCurvature: number;
  /** L1. */
  penumbraRadius: number;
  /** L2: negative for a total eclipse and positive for an annular one. */
  umbraRadius: number;
}

/** Bessel's local circumstances, from the observer's coordinates ξ, η and ζ along the axes. */
export function computeLocalShadow(
  elements: BesselianElements,
  position: GeocentricPosition,
  timeMs: number,
): LocalShadow {
  const axis = computeShadowAxis(elements, timeMs);
  const { sinD, cosD, muRate } = axis;
  const { rhoSinPhi, rhoCosPhi } = position;
  const sinH = Math.sin(axis.mu + position.longitudeRad);
  const cosH = Math.cos(axis.mu + position.longitudeRad);

  const xi = rhoCosPhi * sinH;
  const eta = rhoSinPhi * cosD - rhoCosPhi * cosH * sinD;
  const zeta = rhoSinPhi * sinD + rhoCosPhi * cosH * cosD;
  const u = axis.x - xi;
  const v = axis.y - eta;
  const uRate = axis.xRate - muRate * rhoCosPhi * cosH;
  const vRate = axis.yRate - (muRate * xi * sinD - zeta * axis.dRate);
  // The Earth's rotation dominates the accelerations, which affect only the speed of convergence.
  const accelerationTerm = muRate * muRate * (u * xi - v * rhoCosPhi * cosH * sinD);

  return {
    timeMs,
    position,
    axis,
    sinH,
    cosH,
    u,
    v,
    uRate,
    vRate,
    separationCurvature: uRate * uRate + vRate * vRate + accelerationTerm,
    penumbraRadius: axis.l1 - zeta * elements.tanF1,
    umbraRadius: axis.l2 - zeta * elements.tanF2,
  };
}

/** The observer's distance m from the shadow axis, in Earth radii. */
export function computeSeparation({ u, v }: LocalShadow): number {
  return Math.sqrt(u * u + v * v);
}

/** The type of the central phase for an observer inside the umbral cone. */
export function getCentralType(shadow: LocalShadow): 'total' | 'annular' {
  return shadow.umbraRadius < 0 ? 'total' : 'annular';
}
