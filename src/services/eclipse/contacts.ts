import type { BesselianElements } from '@/db/eclipses';
import { clamp } from '@/utils/math';
import { MS_PER_HOUR } from '@/utils/time';

import { ELEMENTS_RANGE_MS, getReferenceTimeMs } from './besselianElements';
import type { GeocentricPosition } from './geocentricPosition';
import { computeLocalShadow, computeSeparation, type LocalShadow } from './localShadow';

const TIME_TOLERANCE_MS = 1;
const MAX_ITERATION_COUNT = 20;

/**
 * Inside the penumbra the curvature of the separation is always above this value. Far outside it
 * can be negative, which would turn Newton's method towards the greatest separation.
 */
const MIN_SEPARATION_CURVATURE = 0.02;

/** Selects the edge of a shadow by its radius, in Earth radii. */
export type RadiusSelector = (shadow: LocalShadow) => number;

export const getPenumbraRadius: RadiusSelector = (shadow) => shadow.penumbraRadius;
export const getUmbraRadius: RadiusSelector = (shadow) => Math.abs(shadow.umbraRadius);

/** The observer enters a shadow at `start` and leaves it at `end`. */
export interface ContactPair {
  start: LocalShadow;
  end: LocalShadow;
}

/** Applies `computeStepMs` until the step is within the tolerance or leaves the elements' range. */
function iterateTime(
  elements: BesselianElements,
  initialShadow: LocalShadow,
  computeStepMs: (shadow: LocalShadow) => number,
): LocalShadow {
  const referenceTimeMs = getReferenceTimeMs(elements);
  let shadow = initialShadow;
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const timeMs = clamp(
      shadow.timeMs + computeStepMs(shadow),
      referenceTimeMs - ELEMENTS_RANGE_MS,
      referenceTimeMs + ELEMENTS_RANGE_MS,
    );
    if (Math.abs(timeMs - shadow.timeMs) < TIME_TOLERANCE_MS) break;
    shadow = computeLocalShadow(elements, shadow.position, timeMs);
  }
  return shadow;
}

/** Newton's step towards u u′ + v v′ = 0. */
function computeMaximumStepMs(shadow: LocalShadow): number {
  const slope = shadow.u * shadow.uRate + shadow.v * shadow.vRate;
  return (-slope / Math.max(shadow.separationCurvature, MIN_SEPARATION_CURVATURE)) * MS_PER_HOUR;
}

/** The step to the earlier (-1) or later (1) root of u² + v² = radius², expanded to second order. */
function computeContactStepMs(shadow: LocalShadow, radius: number, direction: -1 | 1): number {
  const { u, v } = shadow;
  const slope = u * shadow.uRate + v * shadow.vRate;
  const curvature = Math.max(shadow.separationCurvature, MIN_SEPARATION_CURVATURE);
  const discriminant = slope * slope - curvature * (u * u + v * v - radius * radius);
  // At a grazing contact the discriminant can fall below 0; the step then leads to the maximum.
  return ((direction * Math.sqrt(Math.max(0, discriminant)) - slope) / curvature) * MS_PER_HOUR;
}

/** Finds the instant at which the shadow axis passes closest to the observer. */
export function solveMaximum(
  elements: BesselianElements,
  position: GeocentricPosition,
): LocalShadow {
  const initialShadow = computeLocalShadow(elements, position, getReferenceTimeMs(elements));
  return iterateTime(elements, initialShadow, computeMaximumStepMs);
}

/** Finds the contacts with one shadow edge; null if the observer is outside it at `maximum`. */
export function solveContactPair(
  elements: BesselianElements,
  maximum: LocalShadow,
  getRadius: RadiusSelector,
): ContactPair | null {
  if (computeSeparation(maximum) >= getRadius(maximum)) return null;
  const start = iterateTime(elements, maximum, (shadow) =>
    computeContactStepMs(shadow, getRadius(shadow), -1),
  );
  const end = iterateTime(elements, maximum, (shadow) =>
    computeContactStepMs(shadow, getRadius(shadow), 1),
  );
  // A grazing contact can converge on the wrong side of the maximum.
  return {
    start: start.timeMs < maximum.timeMs ? start : maximum,
    end: end.timeMs > maximum.timeMs ? end : maximum,
  };
}
