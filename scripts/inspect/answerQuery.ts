import { getEclipsePath } from '@/db/eclipsePaths';
import { getEclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { findDestinations } from '@/services/destinations/findDestinations';
import { findNearestSafeTown, getSafeTownLocation } from '@/services/destinations/safeTowns';
import { computeLimbCorrectedInterval } from '@/services/eclipse/limbCorrectedInterval';
import { computeLocalGeometry } from '@/services/eclipse/localGeometry';
import { computeLimitDistance } from '@/services/eclipse/pathDistance';
import type { SunPosition } from '@/services/eclipse/sunPosition';
import { CONTACT_NAMES } from '@/services/eclipse/types';
import { resolveCoordinates } from '@/services/location/resolveLocation';
import { getUnfilteredInterval } from '@/services/safety/unfilteredInterval';
import { getResultLocations } from '@/services/search/resultLocations';
import { searchLocations } from '@/services/search/searchLocations';
import { getLocationSummary } from '@/services/verdict/locationSummary';
import type { TimeInterval } from '@/utils/time';

import { parseQuery, type PointQuery, type Query } from './querySchema';

function formatUtc(timeMs: number | undefined): string | null {
  return timeMs === undefined ? null : new Date(Math.round(timeMs)).toISOString();
}

function describeInterval(interval: TimeInterval | null): object | null {
  return interval && { startUtc: formatUtc(interval.startMs), endUtc: formatUtc(interval.endMs) };
}

function describeContact(contact: SunPosition | null | undefined): object | null {
  if (!contact) return null;
  const { timeMs, altitudeDeg, azimuthDeg } = contact;
  return { utc: formatUtc(timeMs), altitudeDeg, azimuthDeg };
}

function describeLocation({ place, latitude, longitude }: ObserverLocation): object {
  return {
    name: place?.name.en ?? null,
    countryCode: place?.countryCode ?? null,
    latitude,
    longitude,
  };
}

function answerGeometry({ eclipseId, latitude, longitude, elevationM }: PointQuery): object {
  const eclipse = getEclipse(eclipseId);
  const observer = { latitude, longitude, elevationM: elevationM ?? 0 };
  const geometry = computeLocalGeometry(eclipse, observer);
  return {
    visibleType: geometry?.visibleType ?? 'none',
    magnitude: geometry?.magnitude ?? null,
    obscuration: geometry?.obscuration ?? null,
    limitDistanceKm: (geometry && computeLimitDistance(eclipse, observer))?.distanceKm ?? null,
    sunriseUtc: formatUtc(geometry?.sunrise?.timeMs),
    sunsetUtc: formatUtc(geometry?.sunset?.timeMs),
    contacts: Object.fromEntries(
      CONTACT_NAMES.map((name) => [name, describeContact(geometry?.contacts[name])]),
    ),
    limbCorrectedInterval: describeInterval(computeLimbCorrectedInterval(eclipse, observer)),
  };
}

function answerVerdict(query: PointQuery): object {
  const eclipse = getEclipse(query.eclipseId);
  const location = resolveCoordinates(query, {
    elevationM: query.elevationM ?? null,
    accuracyM: null,
  });
  const { circumstances, skyline } = getLocationSummary(eclipse, location);
  const { verdict, source, utcOffsetMinutes, visible, centralPhase } = circumstances;
  const safeTown = findNearestSafeTown(eclipse, location);
  return {
    verdict,
    source,
    municipalityCode: location.municipalityCode,
    timeZone: location.timeZone,
    utcOffsetMinutes,
    obscurationPercent: visible?.obscurationPercent ?? null,
    centralDurationS: centralPhase?.durationS ?? null,
    shownContacts: CONTACT_NAMES.filter((name) =>
      visible?.events.some((event) => event.name === name),
    ),
    endsAtSunset: visible?.endsAtSunset ?? false,
    unfilteredInterval: describeInterval(getUnfilteredInterval(eclipse, location)),
    skyline: skyline && { altitudeDeg: skyline.altitudeDeg, view: skyline.view },
    nearestSafeTown: safeTown && {
      ...describeLocation(getSafeTownLocation(safeTown)),
      distanceKm: safeTown.distanceKm,
    },
    destinations: findDestinations(eclipse, location).map((destination) => ({
      ...describeLocation(destination.location),
      distanceKm: destination.distanceKm,
      centralDurationS: destination.centralDurationS,
    })),
  };
}

function answerSearch(text: string): object {
  const result = searchLocations(text);
  // Half-typed coordinates are no error: Search lists nothing and shows a hint.
  if (result.kind === 'invalid' && result.reason !== 'incompleteCoordinates') {
    return { error: `text is invalid (${result.reason}): ${JSON.stringify(result.value)}` };
  }
  return getResultLocations(result).map((location) => ({
    ...describeLocation(location),
    municipalityCode: location.municipalityCode,
  }));
}

function dispatchQuery(query: Query): object {
  switch (query.query) {
    case 'geometry':
      return answerGeometry(query);
    case 'verdict':
      return answerVerdict(query);
    case 'search':
      return answerSearch(query.text);
    case 'path':
      return getEclipsePath(query.eclipseId);
  }
}

export function answerQuery(line: string): object {
  try {
    return dispatchQuery(parseQuery(line));
  } catch (error) {
    return { error: error instanceof Error ? error.message : String(error) };
  }
}
