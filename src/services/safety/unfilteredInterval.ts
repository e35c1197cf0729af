import type { Eclipse } from '@/db/eclipses';
import { computeReducedUmbraInterval } from '@/services/eclipse/reducedUmbra';
import { getCircumstances, type VerdictLocation } from '@/services/verdict/circumstances';
import { MS_PER_SECOND, type TimeInterval } from '@/utils/time';

/** How the app knows that the user is at the location. */
export type PresenceEvidence = 'positionFix' | 'userConfirmation';

/**
 * Lunar valleys let sunlight through inside the textbook interval; the deepest that was sampled
 * needs 3.93 km. A confirmation without a fix also allows for a user who is 3 km from the location.
 */
const UMBRA_REDUCTION_KM: Record<PresenceEvidence, number> = {
  positionFix: 4.5,
  userConfirmation: 7.5,
};

/** Allows for error in the phone's clock and in the observer's elevation. */
const TRIM_MS = 3 * MS_PER_SECOND;

/**
 * The part of totality in which no sunlight passes the Moon, clipped to the horizon. Null unless
 * the verdict is total and the computation agrees, and null close to a limit.
 */
export function computeUnfilteredInterval(
  eclipse: Eclipse,
  location: VerdictLocation,
  evidence: PresenceEvidence,
): TimeInterval | null {
  const { centralPhase } = getCircumstances(eclipse, location);
  if (centralPhase?.type !== 'total') return null;

  const reducedInterval = computeReducedUmbraInterval(
    eclipse,
    location,
    UMBRA_REDUCTION_KM[evidence],
  );
  if (!reducedInterval) return null;

  const startMs = Math.max(reducedInterval.startMs + TRIM_MS, centralPhase.startMs);
  const endMs = Math.min(reducedInterval.endMs - TRIM_MS, centralPhase.endMs);
  return startMs < endMs ? { startMs, endMs } : null;
}
