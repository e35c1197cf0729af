import type { Eclipse } from '../../db/eclipses';
import type { GeoPoint } from '../../utils/geodesy';
import { solveMaximum } from './contacts';
import { computeCrossTrackOffset } from './crossTrack';
import { computeGeocentricPosition } from './geocentricPosition';
import { isSunUp } from './horizon';
import { findNearestLinePoint } from './nearestLinePoint';
import type { LimitSide, Observer } from './types';

/** A spot within this distance of a limit of the visible path is "on the limit". */
export const LIMIT_ZONE_KM = 2;

export interface LimitDistance {
  side: LimitSide;
  /** Ground distance, positive inside the path. */
  distanceKm: number;
  /** The type of the central phase at that point of the limit. */
  centralType: 'total' | 'annular';
}

export function computeLimitDistance(eclipse: Eclipse, observer: Observer): LimitDistance | null {
  if (eclipse.type === 'partial') return null;
  const maximum = solveMaximum(eclipse.besselianElements, computeGeocentricPosition(observer));
  const side = computeCrossTrackOffset(maximum, 'centreLine') > 0 ? 'north' : 'south';
  const nearest = findNearestLinePoint(eclipse.besselianElements, observer, `${side}Limit`);
  if (!nearest || !isSunUp(nearest.maximum)) return null;
  const isInside = computeCrossTrackOffset(maximum, `${side}Limit`) < 0 === (side === 'north');
  return {
    side,
    distanceKm: isInside ? nearest.distanceKm : -nearest.distanceKm,
    centralType: nearest.maximum.umbraRadius < 0 ? 'total' : 'annular',
  };
}

export function findNearestCentreLinePoint(
  eclipse: Eclipse,
  point: GeoPoint,
): { point: GeoPoint; distanceKm: number } | null {
  if (eclipse.type === 'partial') return null;
  const observer = { ...point, elevationM: 0 };
  const nearest = findNearestLinePoint(eclipse.besselianElements, observer, 'centreLine');
  if (!nearest || !isSunUp(nearest.maximum)) return null;
  return { point: nearest.point, distanceKm: nearest.distanceKm };
}
