import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { resolveCoordinates } from '@/services/location/resolveLocation';
import { getCircumstances } from '@/services/verdict/circumstances';
import { getLocationSummary } from '@/services/verdict/locationSummary';
import type { CentralPhase } from '@/services/verdict/types';
import { computeBearingDeg, computeDistanceKm } from '@/utils/geodesy';
import { memoizePair } from '@/utils/memoizePair';

import { selectLongerPhases } from './longerPhase';
import { findNearestOpenView } from './openView';
import { getRelocationReason } from './relocationReason';
import {
  findNearestSafeTown,
  findSafeTownsWithin,
  getSafeTownLocation,
  type NearbySafeTown,
} from './safeTowns';
import { findTerritory } from './territory';

export interface Destination {
  kind: 'openView' | 'safeTown' | 'longerPhase';
  location: ObserverLocation;
  distanceKm: number;
  bearingDeg: number;
  centralType: CentralPhase['type'];
  centralDurationS: number;
  isAbroad: boolean;
  isReachableByLand: boolean;
}

type Candidate = Pick<Destination, 'kind' | 'location' | 'isAbroad' | 'isReachableByLand'>;

const MAX_DESTINATION_COUNT = 3;
const OPEN_VIEW_RADIUS_KM = 100;
const LONGER_PHASE_RADIUS_KM = 150;

function createTownCandidate(kind: Candidate['kind'], town: NearbySafeTown): Candidate {
  const { isAbroad, isReachableByLand } = town;
  return { kind, location: getSafeTownLocation(town), isAbroad, isReachableByLand };
}

/** The figures are those that the candidate's own screen shows, not those of the build. */
function createDestinations(
  eclipse: Eclipse,
  origin: ObserverLocation,
  candidates: Candidate[],
): Destination[] {
  return candidates.flatMap((candidate) => {
    const { centralPhase } = getCircumstances(eclipse, candidate.location);
    if (!centralPhase) return [];
    return {
      ...candidate,
      distanceKm: computeDistanceKm(origin, candidate.location),
      bearingDeg: computeBearingDeg(origin, candidate.location),
      centralType: centralPhase.type,
      centralDurationS: centralPhase.durationS,
    };
  });
}

/** For a poor location, the nearest safe town, after the nearest open view if that is closer. */
function findNearestCandidates(eclipse: Eclipse, origin: ObserverLocation): Candidate[] {
  const territory = findTerritory(origin);
  if (!territory || getRelocationReason(eclipse, origin) === null) return [];
  const town = findNearestSafeTown(eclipse, origin);
  const townCandidates = town ? [createTownCandidate('safeTown', town)] : [];

  const radiusKm = Math.min(
    OPEN_VIEW_RADIUS_KM,
    town?.isReachableByLand ? town.distanceKm : Infinity,
  );
  const point = findNearestOpenView(eclipse.id, territory, origin, radiusKm);
  if (!point) return townCandidates;
  const location = resolveCoordinates(point);
  return [
    { kind: 'openView', location, isAbroad: false, isReachableByLand: true },
    ...townCandidates.filter(({ isReachableByLand }) => isReachableByLand),
  ];
}

function computeDestinations(eclipse: Eclipse, origin: ObserverLocation): Destination[] {
  const { verdict, seenDurationS } = getLocationSummary(eclipse, origin);
  if (verdict === 'none') return [];
  const nearest = createDestinations(eclipse, origin, findNearestCandidates(eclipse, origin));
  const previous = nearest.at(-1);

  const towns = findSafeTownsWithin(eclipse, origin, LONGER_PHASE_RADIUS_KM).filter(
    ({ distanceKm, isReachableByLand }) =>
      !previous ||
      (distanceKm > previous.distanceKm && isReachableByLand === previous.isReachableByLand),
  );
  const longerCandidates = selectLongerPhases(
    towns,
    Math.max(seenDurationS, previous?.centralDurationS ?? 0),
    MAX_DESTINATION_COUNT - nearest.length,
  ).map((town) => createTownCandidate('longerPhase', town));
  return [...nearest, ...createDestinations(eclipse, origin, longerCandidates)];
}

/** Up to three locations with a better or longer central phase, nearest first. Memoised. */
export const findDestinations = memoizePair(computeDestinations);
