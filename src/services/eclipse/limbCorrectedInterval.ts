import type { Eclipse } from '@/db/eclipses';
import { LIMB_SAMPLE_COUNT } from '@/db/limbProfiles';
import { MS_PER_MINUTE, type TimeInterval } from '@/utils/time';

import { solveMaximum } from './contacts';
import { computeGeocentricPosition, EARTH_EQUATORIAL_RADIUS_KM } from './geocentricPosition';
import { computeLocalShadow, getCentralType, type LocalShadow } from './localShadow';
import {
  computePhotosphereRadius,
  computeUmbralDepthKm,
  getLunarLimb,
  getSampleDirections,
  type LunarLimb,
  MAX_LIMB_RELIEF_KM,
} from './lunarLimb';
import type { Observer } from './types';

/** The shadow's motion is fitted through the maximum and the instants this far from it. */
const FIT_STEP_MS = 3 * MS_PER_MINUTE;

/** The coefficients of t⁰ to t², where t is in units of `FIT_STEP_MS` from the maximum. */
type Quadratic = [number, number, number];

interface ShadowMotion {
  u: Quadratic;
  v: Quadratic;
  /** u² + v² - S², where S is the Sun's radius. */
  w: Quadratic;
}

function fitQuadratic([before, middle, after]: number[]): Quadratic {
  return [middle, (after - before) / 2, (after + before) / 2 - middle];
}

function fitShadowMotion({ besselianElements }: Eclipse, maximum: LocalShadow): ShadowMotion {
  const shadows = [-1, 0, 1].map((step) =>
    computeLocalShadow(besselianElements, maximum.position, maximum.timeMs + step * FIT_STEP_MS),
  );
  const u = fitQuadratic(shadows.map((shadow) => shadow.u));
  const v = fitQuadratic(shadows.map((shadow) => shadow.v));
  const w = fitQuadratic(
    shadows.map((shadow) => shadow.u ** 2 + shadow.v ** 2 - computePhotosphereRadius(shadow) ** 2),
  );
  return { u, v, w };
}

/**
 * A limb sample at radius R and position angle θ is in front of the Sun while
 * w + R² + 2 R (u sin θ + v cos θ) < 0, that is, between the two roots of a quadratic in t.
 * Annularity lasts while every sample is in front of the Sun. Totality lasts from when the last
 * leading sample leaves the Sun until the first trailing sample reaches it.
 */
function solveCentralPhase(
  motion: ShadowMotion,
  limb: LunarLimb,
  isTotal: boolean,
): { start: number; end: number } | null {
  const [[u0, u1, u2], [v0, v1, v2], [w0, w1, w2]] = [motion.u, motion.v, motion.w];
  const { datumRadius, earlierHeights, earlierWeight, laterHeights, laterWeight } = limb;
  const { sines, cosines } = getSampleDirections();
  let start = -Infinity;
  let end = Infinity;
  for (let index = 0; index < LIMB_SAMPLE_COUNT; index++) {
    const radius =
      datumRadius + earlierWeight * earlierHeights[index] + laterWeight * laterHeights[index];
    const east = 2 * radius * sines[index];
    const north = 2 * radius * cosines[index];
    const quadratic = w2 + u2 * east + v2 * north;
    const midpoint = (w1 + u1 * east + v1 * north) / (-2 * quadratic);
    const constant = w0 + u0 * east + v0 * north + radius * radius;
    const halfSpanSquared = midpoint * midpoint - constant / quadratic;
    if (halfSpanSquared < 0) {
      if (isTotal) continue;
      return null;
    }
    const halfSpan = Math.sqrt(halfSpanSquared);
    const ingress = midpoint - halfSpan;
    const egress = midpoint + halfSpan;
    if (!isTotal) {
      if (ingress > start) start = ingress;
      if (egress < end) end = egress;
    } else if (midpoint < 0) {
      if (egress > start) start = egress;
    } else if (ingress < end) {
      end = ingress;
    }
  }
  return start < end ? { start, end } : null;
}

/**
 * The central phase of the real Moon, not clipped to the horizon: from the last sunlight to the
 * first in a total eclipse, and the unbroken annulus in an annular one. Null where there is none.
 * `radiusReductionKm` shrinks the Moon, which shortens totality.
 */
export function computeLimbCorrectedInterval(
  eclipse: Eclipse,
  observer: Observer,
  radiusReductionKm = 0,
): TimeInterval | null {
  if (eclipse.type === 'partial') return null;
  const maximum = solveMaximum(eclipse.besselianElements, computeGeocentricPosition(observer));
  if (computeUmbralDepthKm(maximum) < -MAX_LIMB_RELIEF_KM) return null;

  const limb = getLunarLimb(eclipse, maximum.timeMs);
  const phase = solveCentralPhase(
    fitShadowMotion(eclipse, maximum),
    { ...limb, datumRadius: limb.datumRadius - radiusReductionKm / EARTH_EQUATORIAL_RADIUS_KM },
    getCentralType(maximum) === 'total',
  );
  return (
    phase && {
      startMs: maximum.timeMs + phase.start * FIT_STEP_MS,
      endMs: maximum.timeMs + phase.end * FIT_STEP_MS,
    }
  );
}
