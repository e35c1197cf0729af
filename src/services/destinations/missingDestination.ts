import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { getCircumstances } from '@/services/verdict/circumstances';
import type { CentralPhase } from '@/services/verdict/types';

import { findDestinations } from './findDestinations';
import { getRelocationReason } from './relocationReason';
import { getSafeTownRadiusKm } from './safeTowns';
import { findTerritory } from './territory';

/** A search for a safe town that had no result. */
export interface MissingDestination {
  centralType: CentralPhase['type'];
  radiusKm: number;
}

/** Farther from the path than this, users do not expect a destination. */
const MAX_PATH_DISTANCE_KM = 1000;

/** Null unless the location is poor, is near a central path and has no destination. */
export function findMissingDestination(
  eclipse: Eclipse,
  location: ObserverLocation,
): MissingDestination | null {
  const reason = getRelocationReason(eclipse, location);
  if (reason === null || findDestinations(eclipse, location).length > 0) return null;
  if (!findTerritory(location)) return null;

  const { limit, computedCentralPhase } = getCircumstances(eclipse, location);
  const nearbyLimit = limit && limit.distanceKm >= -MAX_PATH_DISTANCE_KM ? limit : null;
  const centralType = computedCentralPhase?.type ?? nearbyLimit?.centralType;
  return centralType ? { centralType, radiusKm: getSafeTownRadiusKm(reason) } : null;
}
