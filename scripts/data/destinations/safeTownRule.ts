import type { Eclipse } from '@/db/eclipses';
import type { Place } from '@/db/gazetteer';
import { getRelocationReason } from '@/services/destinations/relocationReason';
import { computeLocalGeometry } from '@/services/eclipse/localGeometry';
import { createPlaceLocation } from '@/services/location/resolveLocation';
import { getCircumstances } from '@/services/verdict/circumstances';

const MIN_POPULATION = 1000;

/** Every destination is at least this far inside the path. */
export const MIN_LIMIT_DISTANCE_KM = 5;

/**
 * Outside Spain, the gazetteer holds a place of unknown population only if GeoNames lists it as
 * having 1,000 people or being an administrative seat. In Spain, most such places are hamlets.
 */
function isPopulous({ population, countryCode }: Place): boolean {
  return population === 0 ? countryCode !== 'ES' : population >= MIN_POPULATION;
}

/** The central duration of `place` if it is a safe town, else null. */
export function findSafeTownDurationS(eclipse: Eclipse, place: Place): number | null {
  if (place.isDistrict || !isPopulous(place)) return null;
  // The contacts alone reject nearly every town, at a fraction of the cost of a verdict.
  const observer = { ...place, elevationM: place.elevationM ?? 0 };
  if (!computeLocalGeometry(eclipse, observer)?.visibleCentralInterval) return null;

  const location = createPlaceLocation(place);
  const { centralPhase, limit, visible } = getCircumstances(eclipse, location);
  if (!centralPhase || !visible || getRelocationReason(eclipse, location) !== null) return null;
  const isClipped = visible.belowHorizonContacts.some((name) => name === 'c2' || name === 'c3');
  const isNearLimit = limit !== null && limit.distanceKm < MIN_LIMIT_DISTANCE_KM;
  return isClipped || isNearLimit ? null : centralPhase.durationS;
}
