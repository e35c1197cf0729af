import { computeDestination, computeBearingDeg, computeDistanceKm, type GeoPoint, KM_PER_DEGREE, wrapDegrees } from '@/utils/geodesy';

import { findLastMatch, type Region, traceContour, type TraceOptions } from './traceContour';

const SEARCH_STEP_KM = 5;
const MAX_SEARCH_KM = 180 * KM_PER_DEGREE;
const MAX_ARRIVAL_ANGLE_DEG = 20;

/** The first point from `origin` along `bearingDeg` where `isInside` changes, or null. */
export function findBoundaryPoint(
  isInside: Region,
  origin: GeoPoint,
  bearingDeg: number,
): GeoPoint | null {
  const startsInside = isInside(origin);
  const isUnchangedAt = (distanceKm: number): boolean =>
    isInside(computeDestination(origin, bearingDeg, distanceKm)) === startsInside;
  for (let distanceKm = SEARCH_STEP_KM; distanceKm < MAX_SEARCH_KM; distanceKm += SEARCH_STEP_KM) {
    if (isUnchangedAt(distanceKm)) continue;
    const boundaryKm = findLastMatch(isUnchangedAt, distanceKm - SEARCH_STEP_KM, distanceKm);
    return computeDestination(origin, bearingDeg, boundaryKm);
  }
  return null;
}

/** Traces from `start` to `end`, which are on the boundary. With equal points it traces a loop. */
export function traceBoundary(
  isInside: Region,
  start: GeoPoint,
  end: GeoPoint,
  getToleranceKm: TraceOptions['getToleranceKm'],
): GeoPoint[] {
  const findEnd = (previous: GeoPoint, next: GeoPoint): GeoPoint | null => {
    if (previous === start) return null;
    const angleDeg = computeBearingDeg(previous, end) - computeBearingDeg(previous, next);
    const isPassed =
      computeDistanceKm(previous, end) <= computeDistanceKm(previous, next) &&
      Math.abs(wrapDegrees(angleDeg)) <= MAX_ARRIVAL_ANGLE_DEG;
    return isPassed ? end : null;
  };
  return traceContour(isInside, start, { getToleranceKm, findEnd });
}
