import type { Eclipse } from '@/db/eclipses';

import { solveMaximum } from './contacts';
import { computeCrossTrackOffset } from './crossTrack';
import { computeGeocentricPosition } from './geocentricPosition';
import { computeLocalGeometry } from './localGeometry';
import { getCentralType, type LocalShadow } from './localShadow';
import { findNearestLinePoint, type LinePoint } from './nearestLinePoint';
import type { LimitSide, Observer } from './types';

/** A location within this distance of a limit of the visible path is "on the limit". */
export const LIMIT_ZONE_KM = 2;

export interface LimitDistance {
  side: LimitSide;
  /** Ground distance, positive where a central phase is visible. */
  distanceKm: number;
  /** The type of the central phase at that point of the limit. */
  centralType: 'total' | 'annular';
}

interface LimitPoint {
  side: LimitSide;
  nearest: LinePoint;
}

function solveMaximumAt(eclipse: Eclipse, observer: Observer): LocalShadow {
  return solveMaximum(eclipse.besselianElements, computeGeocentricPosition(observer));
}

function findNearerLimit(eclipse: Eclipse, observer: Observer): LimitPoint | null {
  const north = findNearestLinePoint(eclipse, observer, 'northLimit');
  const south = findNearestLinePoint(eclipse, observer, 'southLimit');
  if (north && (!south || north.distanceKm <= south.distanceKm)) {
    return { side: 'north', nearest: north };
  }
  return south && { side: 'south', nearest: south };
}

/** True if it is the horizon, and not this limit, that keeps a location out of the visible path. */
function isBeyondPathEnd(eclipse: Eclipse, observer: Observer, limit: LimitPoint): boolean {
  if (limit.nearest.isLineEnd) return true;
  const maximum = solveMaximumAt(eclipse, observer);
  return limit.side === 'north'
    ? computeCrossTrackOffset(maximum, 'northLimit') < 0
    : computeCrossTrackOffset(maximum, 'southLimit') > 0;
}

/**
 * The ground distance to the nearer limit of the visible path. Returns null for a partial eclipse,
 * and beyond the sunrise and sunset ends unless a limit is within `LIMIT_ZONE_KM`. A caller that
 * has the observer's `geometry` passes it, which saves solving the contacts again.
 */
export function computeLimitDistance(
  eclipse: Eclipse,
  observer: Observer,
  geometry = computeLocalGeometry(eclipse, observer),
): LimitDistance | null {
  const limit = findNearerLimit(eclipse, observer);
  if (!limit) return null;
  const { point, distanceKm } = limit.nearest;
  const isInside = Boolean(geometry?.visibleCentralInterval);
  if (!isInside && distanceKm > LIMIT_ZONE_KM && isBeyondPathEnd(eclipse, observer, limit)) {
    return null;
  }
  return {
    side: limit.side,
    distanceKm: isInside ? distanceKm : -distanceKm,
    centralType: getCentralType(
      solveMaximumAt(eclipse, { ...point, elevationM: observer.elevationM }),
    ),
  };
}
