import type { Eclipse } from '@/db/eclipses';
import { solveMaximum } from '@/services/eclipse/contacts';
import { computeGeocentricPosition } from '@/services/eclipse/geocentricPosition';
import { computeLimbCorrectedInterval } from '@/services/eclipse/limbCorrectedInterval';
import { computeLocalGeometry } from '@/services/eclipse/localGeometry';
import { computeUmbralDepthKm, MAX_LIMB_RELIEF_KM } from '@/services/eclipse/lunarLimb';
import { memoizePair } from '@/utils/memoizePair';
import type { TimeInterval } from '@/utils/time';

import { getCircumstances, type VerdictLocation } from './circumstances';
import type { Circumstances } from './types';

/** The real central phase does not occur, or lasts less than half as long as the smooth Moon's. */
export type LimbShortfall = 'absent' | 'short';

/** The central phase of the real Moon beside that of the smooth one. Neither is clipped. */
export interface LimbCorrectedPhase {
  type: 'total' | 'annular';
  /** C2 to C3. */
  smoothInterval: TimeInterval;
  /** Null exactly when `shortfall` is `absent`. */
  interval: TimeInterval | null;
  shortfall: LimbShortfall | null;
}

const MIN_DURATION_RATIO = 0.5;

/** Deeper in the shadow than this, the greatest relief still leaves `MIN_DURATION_RATIO`. */
const MAX_SHORTFALL_DEPTH_KM = MAX_LIMB_RELIEF_KM / (1 - MIN_DURATION_RATIO);

/** The span around the central phase with the Sun up. An end with no sunrise or sunset is infinite. */
export function getSunUpInterval({ visible, centralPhase }: Circumstances): TimeInterval {
  const interval = { startMs: -Infinity, endMs: Infinity };
  if (!visible || !centralPhase) return interval;
  for (const { name, timeMs } of visible.events) {
    if (name === 'sunrise' && timeMs <= centralPhase.startMs) interval.startMs = timeMs;
    if (name === 'sunset' && timeMs >= centralPhase.endMs) interval.endMs = timeMs;
  }
  return interval;
}

function decideShortfall(real: TimeInterval | null, smooth: TimeInterval): LimbShortfall | null {
  if (!real) return 'absent';
  const durationRatio = (real.endMs - real.startMs) / (smooth.endMs - smooth.startMs);
  return durationRatio < MIN_DURATION_RATIO ? 'short' : null;
}

function computeLimbCorrectedPhase(
  eclipse: Eclipse,
  location: VerdictLocation,
): LimbCorrectedPhase | null {
  const { centralPhase } = getCircumstances(eclipse, location);
  const { c2, c3 } = computeLocalGeometry(eclipse, location)?.contacts ?? {};
  if (!centralPhase || !c2 || !c3) return null;
  const smoothInterval = { startMs: c2.timeMs, endMs: c3.timeMs };
  const interval = computeLimbCorrectedInterval(eclipse, location);
  const shortfall = decideShortfall(interval, smoothInterval);
  return { type: centralPhase.type, smoothInterval, interval, shortfall };
}

/** Null where C2 and C3 are not listed. It loads the limb profiles, so lists do not call it. */
export const getLimbCorrectedPhase = memoizePair(computeLimbCorrectedPhase);

/** Whether the verdict needs a caveat about the limb. It loads the profiles only near a limit. */
export function findLimbShortfall(
  eclipse: Eclipse,
  location: VerdictLocation,
): LimbShortfall | null {
  if (!getCircumstances(eclipse, location).centralPhase) return null;
  const maximum = solveMaximum(eclipse.besselianElements, computeGeocentricPosition(location));
  if (computeUmbralDepthKm(maximum) > MAX_SHORTFALL_DEPTH_KM) return null;
  return getLimbCorrectedPhase(eclipse, location)?.shortfall ?? null;
}
