import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import type { SavedPlace } from '@/db/savedPlaces';
import type { PositionFix } from '@/services/adapters/locationProvider';
import { resolveFix } from '@/services/location/resolveLocation';
import {
  computeViewingConditions,
  type ViewingConditions,
} from '@/services/safety/filterInstruction';
import type { Presence } from '@/services/safety/presence';
import { computeDistanceKm, METRES_PER_KM } from '@/utils/geodesy';

/** Horizontal or vertical jitter within this limit keeps the site. The 1 km margin covers it. */
const MAX_JITTER_M = 50;

const NAME_RADIUS_KM = 2;

/** The eclipse and the location that the guide follows. */
export interface GuideSite {
  eclipse: Eclipse;
  location: ObserverLocation;
  /** The altitude that a fix measured. */
  altitudeM: number | null;
  conditions: ViewingConditions;
}

function createSite(
  eclipse: Eclipse,
  location: ObserverLocation,
  source: Presence['source'],
  altitudeM: number | null = null,
): GuideSite {
  const conditions = computeViewingConditions(eclipse, location, source, altitudeM);
  return { eclipse, location, altitudeM, conditions };
}

function isWithinJitter({ location, altitudeM }: GuideSite, fix: PositionFix): boolean {
  const distanceM = computeDistanceKm(location, fix) * METRES_PER_KM;
  if (fix.elevationM === null) {
    // An unknown altitude costs seconds at each end, so a Wi-Fi fix must show that the user moved.
    return distanceM <= Math.max(MAX_JITTER_M, altitudeM === null ? 0 : (fix.accuracyM ?? 0));
  }
  const altitudeChangeM = Math.abs(fix.elevationM - (altitudeM ?? Infinity));
  return distanceM <= MAX_JITTER_M && altitudeChangeM <= MAX_JITTER_M;
}

/**
 * The site for `presence`, or for `assumedLocation` where the position is unknown. It returns
 * `previous` while that still applies, so that a tick or a stationary fix solves nothing again.
 */
export function resolveGuideSite(
  previous: GuideSite | null,
  eclipse: Eclipse,
  presence: Presence,
  assumedLocation: ObserverLocation | null,
): GuideSite | null {
  const { source } = presence;
  const candidate =
    previous?.eclipse === eclipse && previous.conditions.source === source ? previous : null;
  if (source === 'positionFix') {
    const { fix } = presence;
    if (candidate && isWithinJitter(candidate, fix)) return candidate;
    return createSite(eclipse, resolveFix(fix), source, fix.elevationM);
  }
  const location = source === 'userConfirmation' ? presence.location : assumedLocation;
  if (!location) return null;
  return candidate?.location === location ? candidate : createSite(eclipse, location, source);
}

/** The location that names `site`: for a fix the nearest saved place within 2 km, if any. */
export function findNamingLocation(
  { location, conditions }: GuideSite,
  savedPlaces: SavedPlace[],
): ObserverLocation {
  if (conditions.source !== 'positionFix') return location;
  const nearbyPlaces = savedPlaces
    .map((place) => ({ place, distanceKm: computeDistanceKm(place.location, location) }))
    .filter(({ distanceKm }) => distanceKm <= NAME_RADIUS_KM)
    .sort((first, second) => first.distanceKm - second.distanceKm);
  return nearbyPlaces[0]?.place.location ?? location;
}
