import {
  findNearbyPointsOfInterest,
  getPlace,
  getPlaceKind,
  isInCentralPath,
} from '@/db/gazetteer';
import type { PlaceKind } from '@/db/gazetteerFormat';

import {
  findAirportCodeMatches,
  findNameMatches,
  type NameMatch,
  type NameQuery,
} from './nameMatches';

const AIRPORT_RADIUS_KM = 80;
const POINT_OF_INTEREST_RADIUS_KM = 8;

/** A place that the query does not name, but describes: "aeropuerto de Cádiz". */
export type DescribedMatch = Pick<NameMatch, 'id'>;

function findNearbyMatches(placeId: number, kind: PlaceKind): DescribedMatch[] {
  const place = getPlace(placeId);
  const radiusKm = kind === 'airport' ? AIRPORT_RADIUS_KM : POINT_OF_INTEREST_RADIUS_KM;
  return findNearbyPointsOfInterest(place, radiusKm)
    .filter((id) => getPlaceKind(id) === kind && getPlace(id).countryCode === place.countryCode)
    .map((id) => ({ id }));
}

/**
 * Returns the places of `kind` that have the name or lie near its best match, and that match.
 * An id can occur twice.
 */
export function findKindMatches(query: NameQuery, kind: PlaceKind): (NameMatch | DescribedMatch)[] {
  const codeMatches = kind === 'airport' ? findAirportCodeMatches(query.name, query.filters) : [];
  const [bestMatch, ...otherMatches] = findNameMatches(query);
  if (!bestMatch) return codeMatches;

  const nearbyMatches = findNearbyMatches(bestMatch.id, kind);
  const filters = [...query.filters, (id: number) => getPlaceKind(id) === kind];
  const namedMatches = findNameMatches({ ...query, filters });
  if (kind === 'airport') return [...codeMatches, ...nearbyMatches, ...namedMatches, bestMatch];
  // Only some beaches are listed, so a town precedes its beaches and other towns may be meant.
  const pathMatches = otherMatches.filter(({ id }) => isInCentralPath(id));
  return [...namedMatches, bestMatch, ...nearbyMatches, ...pathMatches];
}
