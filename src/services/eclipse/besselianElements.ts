// The formulas in this directory follow Bessel's method. See docs/calculation.md.
import type { BesselianElements } from '@/db/eclipses';
import { RADIANS_PER_DEGREE } from '@/utils/geodesy';
import { MS_PER_HOUR, MS_PER_SECOND } from '@/utils/time';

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

/** The reference hour in UTC, which stays within 0.9 s of Universal Time. */
export function getReferenceTimeMs(elements: BesselianElements): number {
  return elements.t0Ms - elements.deltaTS * MS_PER_SECOND;
}

/**
 * Evaluates the elements at the UTC instant `timeMs`. This is the solver's innermost function, and
 * a call for each polynomial would cost more than the arithmetic, so they are written out.
 */
export function computeShadowAxis(elements: BesselianElements, timeMs: number): ShadowAxis {
  const { x, y, d, mu, l1, l2 } = elements;
  const t = (timeMs - getReferenceTimeMs(elements)) / MS_PER_HOUR;
  const declination = (d[0] + t * (d[1] + t * d[2])) * RADIANS_PER_DEGREE;
  // The ephemeris meridian lies east of Greenwich by the Earth's rotation during delta T.
  const meridianShiftDeg = ROTATION_DEG_PER_SECOND * elements.deltaTS;
  return {
    x: x[0] + t * (x[1] + t * (x[2] + t * x[3])),
    y: y[0] + t * (y[1] + t * (y[2] + t * y[3])),
    xRate: x[1] + t * (2 * x[2] + t * 3 * x[3]),
    yRate: y[1] + t * (2 * y[2] + t * 3 * y[3]),
    sinD: Math.sin(declination),
    cosD: Math.cos(declination),
    dRate: (d[1] + t * 2 * d[2]) * RADIANS_PER_DEGREE,
    mu: (mu[0] + t * (mu[1] + t * mu[2]) - meridianShiftDeg) * RADIANS_PER_DEGREE,
    muRate: (mu[1] + t * 2 * mu[2]) * RADIANS_PER_DEGREE,
    l1: l1[0] + t * (l1[1] + t * l1[2]),
    l2: l2[0] + t * (l2[1] + t * l2[2]),
  };
}
