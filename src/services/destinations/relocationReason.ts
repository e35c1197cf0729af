import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { computeSkyline } from '@/services/skyline/computeSkyline';
import { computeSunAltitudeRange } from '@/services/skyline/skylineView';
import { getCircumstances } from '@/services/verdict/circumstances';
import type { CentralPhase } from '@/services/verdict/types';

/** Why a location is not a good one for the central phase. */
export type RelocationReason = 'limit' | 'mismatch' | 'partial' | 'shortPhase' | 'obstructedView';

const MIN_CENTRAL_DURATION_S = 30;

/** Where the skyline is unknown, a lower Sun is assumed to be behind it. */
const MIN_SUN_ALTITUDE_DEG = 2;

function isSunObstructed(
  eclipse: Eclipse,
  location: ObserverLocation,
  centralPhase: CentralPhase,
): boolean {
  const skyline = computeSkyline(eclipse, location, getCircumstances(eclipse, location));
  if (skyline) return skyline.view !== 'clear';
  const { startDeg, endDeg } = computeSunAltitudeRange(eclipse, location, centralPhase);
  return Math.min(startDeg, endDeg) < MIN_SUN_ALTITUDE_DEG;
}

/** Null for a good location, and where the eclipse is not visible. */
export function getRelocationReason(
  eclipse: Eclipse,
  location: ObserverLocation,
): RelocationReason | null {
  const { verdict, mismatch, centralPhase } = getCircumstances(eclipse, location);
  if (verdict === 'none') return null;
  if (verdict === 'limit') return 'limit';
  if (mismatch) return 'mismatch';
  if (!centralPhase) return 'partial';
  if (isSunObstructed(eclipse, location, centralPhase)) return 'obstructedView';
  return centralPhase.durationS < MIN_CENTRAL_DURATION_S ? 'shortPhase' : null;
}
