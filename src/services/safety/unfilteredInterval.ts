import type { Eclipse } from '@/db/eclipses';
import { findHighestPlaceElevationM } from '@/db/highestPlaces';
import type { ObserverLocation } from '@/db/observerLocation';
import { computeLimbCorrectedInterval } from '@/services/eclipse/limbCorrectedInterval';
import type { Observer } from '@/services/eclipse/types';
import { getCircumstances, type VerdictLocation } from '@/services/verdict/circumstances';
import { memoizePair } from '@/utils/memoizePair';
import { MS_PER_SECOND, type TimeInterval } from '@/utils/time';

import { MAX_CLOCK_ERROR_MS } from './clockEvidence';

/** How the app knows that the user is at the location. */
export type PresenceEvidence = 'positionFix' | 'userConfirmation';

/**
 * Subtracted from the Moon's radius. 1 km covers the error of the profile, of the solar radius and
 * of a fix. A confirmation also allows for a user who is 3 km from the location.
 */
const RADIUS_REDUCTION_KM: Record<PresenceEvidence, number> = {
  positionFix: 1,
  userConfirmation: 4,
};

const MIN_DURATION_MS = 15 * MS_PER_SECOND;

/** How far a summit may rise above the highest place near it. */
const SUMMIT_ALLOWANCE_M = 2000;
/** Applies where no place is near, which includes uninhabited high ground. */
const DEFAULT_HIGHEST_PLACE_M = 4000;

/** The lowest and the highest altitude that a user at `location` can have. */
function getAltitudeBoundsM(location: Observer): number[] {
  const highestPlaceM = findHighestPlaceElevationM(location) ?? DEFAULT_HIGHEST_PLACE_M;
  return [
    Math.min(0, location.elevationM),
    Math.max(highestPlaceM + SUMMIT_ALLOWANCE_M, location.elevationM),
  ];
}

/**
 * The time in which no sunlight passes the Moon, with safety margins, clipped to the listed totality
 * and so to the horizon. Null unless the verdict is total and the computation agrees, and null
 * close to a limit.
 *
 * `altitudeM` is the measured altitude. If it is null, the result holds at every possible altitude:
 * the umbra is convex, so what holds at both bounds holds between them.
 */
export function computeUnfilteredInterval(
  eclipse: Eclipse,
  location: VerdictLocation,
  evidence: PresenceEvidence,
  altitudeM: number | null,
): TimeInterval | null {
  const { centralPhase } = getCircumstances(eclipse, location);
  if (centralPhase?.type !== 'total') return null;

  const { latitude, longitude } = location;
  let { startMs, endMs } = centralPhase;
  for (const elevationM of altitudeM === null ? getAltitudeBoundsM(location) : [altitudeM]) {
    const totality = computeLimbCorrectedInterval(
      eclipse,
      { latitude, longitude, elevationM },
      RADIUS_REDUCTION_KM[evidence],
    );
    if (!totality) return null;
    startMs = Math.max(startMs, totality.startMs + MAX_CLOCK_ERROR_MS);
    endMs = Math.min(endMs, totality.endMs - MAX_CLOCK_ERROR_MS);
  }
  return endMs - startMs >= MIN_DURATION_MS ? { startMs, endMs } : null;
}

/**
 * The interval that the guide would give a user with a position fix at `location`, for planning.
 * Any elevation but that of a fix or of the place itself counts as unknown. Memoised.
 */
export const getUnfilteredInterval = memoizePair(
  (
    eclipse: Eclipse,
    location: VerdictLocation & Partial<Pick<ObserverLocation, 'elevationSource'>>,
  ) =>
    computeUnfilteredInterval(
      eclipse,
      location,
      'positionFix',
      location.elevationSource === 'fix' || location.elevationSource === 'gazetteer'
        ? location.elevationM
        : null,
    ),
);
