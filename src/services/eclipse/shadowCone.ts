import type { BesselianElements } from '@/db/eclipses';
import type { TimeInterval } from '@/utils/time';

import { computeShadowAxis, ELEMENTS_RANGE_MS, type ShadowAxis } from './besselianElements';
import { computeEarthChord, type ShadowRay } from './earthSurface';
import { findRoot } from './findRoot';

const INTERVAL_TOLERANCE_MS = 1;

/** `umbra` includes the antumbra of an annular eclipse. */
export type ShadowKind = 'umbra' | 'penumbra';

/** One of the Moon's shadows at one instant. Its radius at height ζ is `radius` - ζ `tanF`. */
export interface ShadowCone {
  axis: ShadowAxis;
  radius: number;
  tanF: number;
}

export function computeShadowCone(
  elements: BesselianElements,
  timeMs: number,
  shadow: ShadowKind,
): ShadowCone {
  const axis = computeShadowAxis(elements, timeMs);
  if (shadow === 'penumbra') return { axis, radius: axis.l1, tanF: elements.tanF1 };
  // Negating both terms describes the same cone with a positive radius.
  return { axis, radius: Math.abs(axis.l2), tanF: axis.l2 < 0 ? -elements.tanF2 : elements.tanF2 };
}

/** The line on the cone's surface at `angleRad` from the direction of the Earth's centre. */
export function computeConeRay({ axis, radius, tanF }: ShadowCone, angleRad: number): ShadowRay {
  const positionAngle = Math.atan2(-axis.y, -axis.x) + angleRad;
  const cosAngle = Math.cos(positionAngle);
  const sinAngle = Math.sin(positionAngle);
  return {
    xi: axis.x + radius * cosAngle,
    eta: axis.y + radius * sinAngle,
    xiSlope: -tanF * cosAngle,
    etaSlope: -tanF * sinAngle,
  };
}

/** Positive if the ray at `angleRad` meets the Earth, and negative if it misses. */
export function computeRayPenetration(cone: ShadowCone, angleRad: number): number {
  return computeEarthChord(cone.axis, computeConeRay(cone, angleRad)).halfChordSquared;
}

/** From when `shadow` first touches the Earth until it leaves. It must touch at `greatestMs`. */
export function solveShadowInterval(
  elements: BesselianElements,
  greatestMs: number,
  shadow: ShadowKind,
): TimeInterval {
  const computePenetration = (timeMs: number): number =>
    computeRayPenetration(computeShadowCone(elements, timeMs, shadow), 0);
  return {
    startMs: findRoot(
      computePenetration,
      greatestMs - ELEMENTS_RANGE_MS,
      greatestMs,
      INTERVAL_TOLERANCE_MS,
    ),
    endMs: findRoot(
      computePenetration,
      greatestMs,
      greatestMs + ELEMENTS_RANGE_MS,
      INTERVAL_TOLERANCE_MS,
    ),
  };
}
