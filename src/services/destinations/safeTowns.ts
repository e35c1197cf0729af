import type { Eclipse } from '@/db/eclipses';
import { getPlace } from '@/db/gazetteer';
import type { ObserverLocation } from '@/db/observerLocation';
import { getSafeTownRows } from '@/db/safeTowns';
import { createPlaceLocation } from '@/services/location/resolveLocation';
import { computeDistanceKm, type GeoPoint, KM_PER_DEGREE } from '@/utils/geodesy';
import { memoizePair } from '@/utils/memoizePair';

import { getRelocationReason, type RelocationReason } from './relocationReason';
import { findTerritory, isBorderClosed, isCountryDivided, isReachableByLand } from './territory';

/** A safe town relative to a location. */
export interface NearbySafeTown extends GeoPoint {
  placeId: number;
  distanceKm: number;
  centralDurationS: number;
  isAbroad: boolean;
  isReachableByLand: boolean;
}

const MAX_DISTANCE_KM = 500;
const MAX_DISTANCE_FROM_LIMIT_KM = 300;

/** The safe towns within `MAX_DISTANCE_KM` and behind no closed border, in no particular order. */
function listNearbySafeTowns(
  eclipse: Eclipse,
  location: ObserverLocation,
  scope: 'domestic' | 'international',
): NearbySafeTown[] {
  const territory = findTerritory(location);
  if (!territory) return [];
  const towns: NearbySafeTown[] = [];
  for (const row of getSafeTownRows(eclipse.id)) {
    const isAbroad = row[4] !== territory.countryCode;
    if (isAbroad && scope === 'domestic') continue;
    if (Math.abs(row[1] - location.latitude) * KM_PER_DEGREE > MAX_DISTANCE_KM) continue;
    const [placeId, latitude, longitude, centralDurationS, countryCode, landmassId] = row;
    const distanceKm = computeDistanceKm(location, { latitude, longitude });
    if (distanceKm > MAX_DISTANCE_KM) continue;
    if (isAbroad && isBorderClosed(countryCode, territory.countryCode)) continue;
    if (isCountryDivided(countryCode)) continue;
    towns.push({
      placeId,
      latitude,
      longitude,
      distanceKm,
      centralDurationS,
      isAbroad,
      isReachableByLand: isReachableByLand(territory, { countryCode, landmassId }),
    });
  }
  return towns;
}

/** Keeps only the towns that are reachable by land, if there are any. */
function preferReachableByLand(towns: NearbySafeTown[]): NearbySafeTown[] {
  const reachableTowns = towns.filter((town) => town.isReachableByLand);
  return reachableTowns.length > 0 ? reachableTowns : towns;
}

const listDomesticTowns = memoizePair((eclipse: Eclipse, location: ObserverLocation) =>
  preferReachableByLand(listNearbySafeTowns(eclipse, location, 'domestic')),
);

const listTownsNearLimit = memoizePair((eclipse: Eclipse, location: ObserverLocation) =>
  preferReachableByLand(
    listNearbySafeTowns(eclipse, location, 'international').filter(
      (town) => town.distanceKm <= MAX_DISTANCE_FROM_LIMIT_KM,
    ),
  ),
);

/**
 * The safe towns of the location's country within `radiusKm` (at most 500), nearest first. Towns
 * across the sea are included only if none within 500 km is reachable by land.
 */
export function findSafeTownsWithin(
  eclipse: Eclipse,
  location: ObserverLocation,
  radiusKm: number,
): NearbySafeTown[] {
  return listDomesticTowns(eclipse, location)
    .filter((town) => town.distanceKm <= radiusKm)
    .sort((first, second) => first.distanceKm - second.distanceKm);
}

/** The radius within which `findNearestSafeTown` searches. */
export function getSafeTownRadiusKm(reason: RelocationReason): number {
  return reason === 'limit' ? MAX_DISTANCE_FROM_LIMIT_KM : MAX_DISTANCE_KM;
}

/** Null for a good location. Only on the limit can the result be in another country. */
export function findNearestSafeTown(
  eclipse: Eclipse,
  location: ObserverLocation,
): NearbySafeTown | null {
  const reason = getRelocationReason(eclipse, location);
  if (reason === null) return null;
  const towns =
    reason === 'limit'
      ? listTownsNearLimit(eclipse, location)
      : listDomesticTowns(eclipse, location);
  return towns.reduce<NearbySafeTown | null>(
    (nearest, town) => (nearest && nearest.distanceKm <= town.distanceKm ? nearest : town),
    null,
  );
}

export function getSafeTownLocation({ placeId }: NearbySafeTown): ObserverLocation {
  return createPlaceLocation(getPlace(placeId));
}
