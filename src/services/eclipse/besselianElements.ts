// The formulas in this directory follow Bessel's method, as set out in the Explanatory Supplement
// to the Astronomical Almanac and in Meeus, Elements of Solar Eclipses. See docs/calculation.md.
import type { BesselianElements, Cubic } from '../../db/eclipses';
import { RADIANS_PER_DEGREE } from '../../utils/geodesy';
import { MS_PER_HOUR, MS_PER_SECOND } from '../../utils/time';

/** The polynomials are fitted to this many hours on either side of the reference hour. */
export const ELEMENTS_RANGE_MS = 4 * MS_PER_HOUR;

/** The Earth's rotation in one second of time: 1.002738 × 15″. */
const ROTATION_DEG_PER_SECOND = 0.00417807;

/** The Besselian elements at one instant. Angles are in radians and rates are per hour. */
export interface ShadowAxis {
  x: number;
  y: number;
  xRate: number;
  yRate: number;
  sinD: number;
  cosD: number;
  dRate: number;
  /** Hour angle at Greenwich. */
  mu: number;
  muRate: number;
  l1: number;
  l2: number;
}

function evaluateCubic(cubic: Cubic, t: number): number {
  return cubic[0] + t * (cubic[1] + t * (cubic[2] + t * cubic[3]));
}

function evaluateCubicRate(cubic: Cubic, t: number): number {
  return cubic[1] + t * (2 * cubic[2] + t * 3 * cubic[3]);
}

/** The reference hour in UTC, which stays within 0.9 s of Universal Time. */
export function getReferenceTimeMs(elements: BesselianElements): number {
  return elements.t0Ms - elements.deltaTS * MS_PER_SECOND;
}

/** Evaluates the elements at the UTC instant `timeMs`. */
export function computeShadowAxis(elements: BesselianElements, timeMs: number): ShadowAxis {
  const t = (timeMs - getReferenceTimeMs(elements)) / MS_PER_HOUR;
  const d = evaluateCubic(elements.d, t) * RADIANS_PER_DEGREE;
  // The ephemeris meridian lies east of Greenwich by the Earth's rotation during delta T.
  const muDeg = evaluateCubic(elements.mu, t) - ROTATION_DEG_PER_SECOND * elements.deltaTS;
  return {
    x: evaluateCubic(elements.x, t),
    y: evaluateCubic(elements.y, t),
    xRate: evaluateCubicRate(elements.x, t),
    yRate: evaluateCubicRate(elements.y, t),
    sinD: Math.sin(d),
    cosD: Math.cos(d),
    dRate: evaluateCubicRate(elements.d, t) * RADIANS_PER_DEGREE,
    mu: muDeg * RADIANS_PER_DEGREE,
    muRate: evaluateCubicRate(elements.mu, t) * RADIANS_PER_DEGREE,
    l1: evaluateCubic(elements.l1, t),
    l2: evaluateCubic(elements.l2, t),
  };
}
