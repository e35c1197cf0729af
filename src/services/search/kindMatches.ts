import {
  findNearbyPointsOfInterest,
  getPlace,
  getPlaceKind,
  isInCentralPath,
} from '@/db/gazetteer';
import type { PlaceKind } from '@/db/gazetteerFormat';
import { normalizeSearchText } from '@/utils/normalizeSearchText';

import {
  findAirportCodeMatches,
  findNameMatches,
  type NameMatch,
  type NameQuery,
} from './nameMatches';

const AIRPORT_RADIUS_KM = 80;
const POINT_OF_INTEREST_RADIUS_KM = 8;

/** Only some beaches are listed, so a lower town without one may still be on the coast. */
const MIN_INLAND_ELEVATION_M = 200;

/** A place that the query does not name, but describes: "aeropuerto de Cádiz". */
export type DescribedMatch = Pick<NameMatch, 'id'>;

function findNearbyMatches(placeId: number, kind: PlaceKind): DescribedMatch[] {
  const place = getPlace(placeId);
  const radiusKm = kind === 'airport' ? AIRPORT_RADIUS_KM : POINT_OF_INTEREST_RADIUS_KM;
  return findNearbyPointsOfInterest(place, radiusKm)
    .filter((id) => getPlaceKind(id) === kind && getPlace(id).countryCode === place.countryCode)
    .map((id) => ({ id }));
}

function hasNearbyBeach(placeId: number): boolean {
  return findNearbyMatches(placeId, 'beach').length > 0;
}

/** If the best match is inland, puts first a namesake with a beach: Zahara de los Atunes for Zahara. */
function preferCoastalNamesake(matches: NameMatch[], name: string): NameMatch[] {
  if (matches.length === 0) return matches;
  const { id: bestId, elevationM } = getPlace(matches[0].id);
  if ((elevationM ?? 0) < MIN_INLAND_ELEVATION_M || hasNearbyBeach(bestId)) return matches;
  const coastalMatch = matches.find(
    ({ id }) =>
      ` ${normalizeSearchText(getPlace(id).name.en)} `.includes(` ${name} `) && hasNearbyBeach(id),
  );
  return coastalMatch
    ? [coastalMatch, ...matches.filter((match) => match !== coastalMatch)]
    : matches;
}

/**
 * Returns the places of `kind` that have the name or lie near its best match, and that match.
 * An id can occur twice.
 */
export function findKindMatches(query: NameQuery, kind: PlaceKind): (NameMatch | DescribedMatch)[] {
  const codeMatches = kind === 'airport' ? findAirportCodeMatches(query.name, query.filters) : [];
  const nameMatches = findNameMatches(query);
  const [bestMatch, ...otherMatches] =
    kind === 'beach' ? preferCoastalNamesake(nameMatches, query.name) : nameMatches;
  if (!bestMatch) return codeMatches;

  const nearbyMatches = findNearbyMatches(bestMatch.id, kind);
  const filters = [...query.filters, (id: number) => getPlaceKind(id) === kind];
  const namedMatches = findNameMatches({ ...query, filters });
  if (kind === 'airport') return [...codeMatches, ...nearbyMatches, ...namedMatches, bestMatch];
  // Only some beaches are listed, so a town precedes its beaches and other towns may be meant.
  const pathMatches = otherMatches.filter(({ id }) => isInCentralPath(id));
  return [...namedMatches, bestMatch, ...nearbyMatches, ...pathMatches];
}
