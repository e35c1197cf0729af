import type { Eclipse } from '@/db/eclipses';
import { getPlace, type Place } from '@/db/gazetteer';
import type { ObserverLocation } from '@/db/observerLocation';
import { getSafeTownRows } from '@/db/safeTowns';
import { createPlaceLocation } from '@/services/location/resolveLocation';
import { computeBearingDeg, computeDistanceKm, KM_PER_DEGREE } from '@/utils/geodesy';

import { getCircumstances, type VerdictLocation } from './circumstances';
import type { Circumstances } from './types';

const MIN_POPULATION = 1000;
const MIN_LIMIT_DISTANCE_KM = 5;
const PARTIAL_SEARCH_RADIUS_KM = 500;

export interface SafeTown {
  location: ObserverLocation;
  distanceKm: number;
  bearingDeg: number;
}

/**
 * Outside Spain, the gazetteer holds a place of unknown population only if GeoNames lists it as
 * having 1,000 people or being an administrative seat. In Spain, most such places are hamlets.
 */
function isPopulous({ population, countryCode }: Place): boolean {
  return population === 0 ? countryCode !== 'ES' : population >= MIN_POPULATION;
}

/** A town at least 5 km inside the path whose whole central phase is above the horizon. */
export function isSafeTown(eclipse: Eclipse, place: Place): boolean {
  if (place.isDistrict || !isPopulous(place)) return false;
  const { centralPhase, limit, visible } = getCircumstances(eclipse, createPlaceLocation(place));
  if (!centralPhase || !visible) return false;
  const isCentralPhaseClipped = visible.belowHorizonContacts.some(
    (name) => name === 'c2' || name === 'c3',
  );
  return !isCentralPhaseClipped && (limit === null || limit.distanceKm >= MIN_LIMIT_DISTANCE_KM);
}

function getSearchRadiusKm({ verdict, mismatch }: Circumstances): number | null {
  if (verdict === 'limit' || mismatch) return Infinity;
  return verdict === 'partial' ? PARTIAL_SEARCH_RADIUS_KM : null;
}

/** Offered on the limit, for a mismatch, and for a partial location within 500 km of such a town. */
export function findNearestSafeTown(eclipse: Eclipse, location: VerdictLocation): SafeTown | null {
  let nearestDistanceKm = getSearchRadiusKm(getCircumstances(eclipse, location));
  if (nearestDistanceKm === null) return null;

  let nearestPlaceId: number | null = null;
  for (const [placeId, latitude, longitude] of getSafeTownRows(eclipse.id)) {
    if (Math.abs(latitude - location.latitude) * KM_PER_DEGREE > nearestDistanceKm) continue;
    const distanceKm = computeDistanceKm(location, { latitude, longitude });
    if (distanceKm <= nearestDistanceKm)
      [nearestPlaceId, nearestDistanceKm] = [placeId, distanceKm];
  }
  if (nearestPlaceId === null) return null;

  const townLocation = createPlaceLocation(getPlace(nearestPlaceId));
  return {
    location: townLocation,
    distanceKm: nearestDistanceKm,
    bearingDeg: computeBearingDeg(location, townLocation),
  };
}
