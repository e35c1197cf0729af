import type { PathLine } from '@/db/eclipsePaths';
import type { BesselianElements, Eclipse } from '@/db/eclipses';
import {
  computeDestination,
  computeBearingDeg,
  computeDistanceKm,
  type GeoPoint,
  RADIANS_PER_DEGREE,
} from '@/utils/geodesy';

import { type CoarseLinePoint, findCoarseLinePoint } from './coarseLinePoint';
import { solveMaximum } from './contacts';
import { computeCrossTrackGradient, computeCrossTrackOffset } from './crossTrack';
import { computeGeocentricPosition } from './geocentricPosition';
import type { Observer } from './types';

/** Beyond this distance the coarse line alone is accurate to 0.2% at sea level. */
const MAX_REFINEMENT_DISTANCE_KM = 500;
const MAX_ITERATION_COUNT = 8;

/** A step leaves an error of second order, so a step this short is the last one needed. */
const FINAL_STEP_KM = 0.5;
const FINAL_STEP_FRACTION = 0.02;

export interface LinePoint extends CoarseLinePoint {
  /** Great-circle distance from the observer. */
  distanceKm: number;
}

/**
 * Newton's method on the ground. Each step moves across `line` until the cross-track offset is 0,
 * and along it until the along-track offset is 0. Returns null if the steps do not converge.
 */
function refineLinePoint(
  elements: BesselianElements,
  observer: Observer,
  line: PathLine,
  initialPoint: GeoPoint,
): GeoPoint | null {
  let point = initialPoint;
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const position = computeGeocentricPosition({ ...point, elevationM: observer.elevationM });
    const maximum = solveMaximum(elements, position);
    const { leftBearingDeg, offsetPerKm } = computeCrossTrackGradient(maximum);
    const distanceKm = computeDistanceKm(point, observer);
    const observerAngleDeg = computeBearingDeg(point, observer) - leftBearingDeg;

    const leftKm = -computeCrossTrackOffset(maximum, line) / offsetPerKm;
    const forwardKm = distanceKm * Math.sin(observerAngleDeg * RADIANS_PER_DEGREE);
    const stepKm = Math.hypot(leftKm, forwardKm);
    const stepBearingDeg = leftBearingDeg + Math.atan2(forwardKm, leftKm) / RADIANS_PER_DEGREE;
    point = computeDestination(point, stepBearingDeg, stepKm);
    if (stepKm < FINAL_STEP_KM + FINAL_STEP_FRACTION * distanceKm) return point;
  }
  return null;
}

/**
 * The nearest point of the visible part of `line`, which is taken at the observer's elevation.
 * Returns null if the eclipse has no such line.
 */
export function findNearestLinePoint(
  eclipse: Eclipse,
  observer: Observer,
  line: PathLine,
): LinePoint | null {
  const coarse = findCoarseLinePoint(eclipse.id, line, observer);
  if (!coarse) return null;
  const { point, isLineEnd } = coarse;
  const distanceKm = computeDistanceKm(point, observer);
  const refinedPoint =
    isLineEnd || distanceKm > MAX_REFINEMENT_DISTANCE_KM
      ? null
      : refineLinePoint(eclipse.besselianElements, observer, line, point);
  return refinedPoint
    ? { point: refinedPoint, isLineEnd, distanceKm: computeDistanceKm(refinedPoint, observer) }
    : { point, isLineEnd, distanceKm };
}
