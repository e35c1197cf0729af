// Follows the zero contour of a field on the sphere. Working with bearings and distances makes the
// poles and the antimeridian ordinary cases.
import { computeDestination, computeBearingDeg, computeDistanceKm, type GeoPoint, wrapDegrees } from '@/utils/geodesy';

/** True on one side of the contour. The trace keeps that side on its left. */
export type Region = (point: GeoPoint) => boolean;

export interface TraceOptions {
  /** The greatest distance between a segment near `point` and the contour. */
  getToleranceKm: (point: GeoPoint) => number;
  /** Returns the final point once the segment from `previous` to `next` reaches the end. */
  findEnd: (previous: GeoPoint, next: GeoPoint) => GeoPoint | null;
}

const MIN_STEP_KM = 0.02;
const MAX_STEP_KM = 250;
const STEP_GROWTH = 1.25;
const STEP_REDUCTION = 0.85;
/** A sharper turn is taken only at the smallest step, where it is a corner of the contour. */
const MAX_SMOOTH_TURN_DEG = 20;
const TURN_INCREMENT_DEG = 0.5;
const BISECTION_COUNT = 24;
const MAX_POINT_COUNT = 20_000;
/** Where each segment is compared with the contour, as fractions of its length. */
const PROBE_FRACTIONS = [0.25, 0.5, 0.75];

/** Bisects for the last value for which `isMatch` holds, between one that does and one that does not. */
export function findLastMatch(isMatch: (value: number) => boolean, match: number, mismatch: number): number {
  let [lastMatch, lastMismatch] = [match, mismatch];
  for (let iteration = 0; iteration < BISECTION_COUNT; iteration++) {
    const middle = (lastMatch + lastMismatch) / 2;
    if (isMatch(middle)) lastMatch = middle;
    else lastMismatch = middle;
  }
  return lastMatch;
}

/** The point at `stepKm` from `origin` on the contour, nearest to `bearingDeg`. */
export function findNextPoint(
  isInside: Region,
  origin: GeoPoint,
  bearingDeg: number,
  stepKm: number,
  maxTurnDeg = 360,
): GeoPoint | null {
  const isInsideAt = (candidateDeg: number): boolean =>
    isInside(computeDestination(origin, candidateDeg, stepKm));
  const startsInside = isInsideAt(bearingDeg);
  const incrementDeg = startsInside ? TURN_INCREMENT_DEG : -TURN_INCREMENT_DEG;
  for (let turnDeg = incrementDeg; Math.abs(turnDeg) <= maxTurnDeg; turnDeg += incrementDeg) {
    const candidateDeg = bearingDeg + turnDeg;
    if (isInsideAt(candidateDeg) === startsInside) continue;
    const insideDeg = Math.min(candidateDeg, candidateDeg - incrementDeg);
    const crossingDeg = findLastMatch(isInsideAt, insideDeg, insideDeg + TURN_INCREMENT_DEG);
    return computeDestination(origin, crossingDeg, stepKm);
  }
  return null;
}

/** The bearing at `end` of the great circle from `start`. */
export function computeFinalBearingDeg(start: GeoPoint, end: GeoPoint): number {
  return computeBearingDeg(end, start) + 180;
}

/** A renderer may draw a segment as a great circle or straight in longitude and latitude. */
function isSegmentAccurate(
  isInside: Region,
  start: GeoPoint,
  end: GeoPoint,
  toleranceKm: number,
): boolean {
  const lengthKm = computeDistanceKm(start, end);
  const bearingDeg = computeBearingDeg(start, end);
  const longitudeDelta = wrapDegrees(end.longitude - start.longitude);
  const probes = PROBE_FRACTIONS.flatMap((fraction) => [
    computeDestination(start, bearingDeg, lengthKm * fraction),
    {
      latitude: start.latitude + (end.latitude - start.latitude) * fraction,
      longitude: start.longitude + longitudeDelta * fraction,
    },
  ]);
  // Near a sharp tip both sides are within the tolerance, so the probes stay closer than that.
  const offsetKm = Math.min(toleranceKm, lengthKm / 20);
  return probes.every((probe) => {
    const forwardDeg = computeBearingDeg(probe, end);
    return (
      isInside(computeDestination(probe, forwardDeg - 90, offsetKm)) &&
      !isInside(computeDestination(probe, forwardDeg + 90, offsetKm))
    );
  });
}

/** Traces the boundary of `isInside` from `start`, which is on it, with the longest steps that fit. */
export function traceContour(
  isInside: Region,
  start: GeoPoint,
  { getToleranceKm, findEnd }: TraceOptions,
): GeoPoint[] {
  const points = [start];
  let stepKm = MIN_STEP_KM;
  let bearingDeg = 0;
  while (points.length < MAX_POINT_COUNT) {
    const current = points[points.length - 1];
    const isMinimalStep = stepKm <= MIN_STEP_KM;
    const maxTurnDeg = isMinimalStep ? 360 : MAX_SMOOTH_TURN_DEG;
    const next = findNextPoint(isInside, current, bearingDeg, stepKm, maxTurnDeg);
    const isAccepted =
      next && (isMinimalStep || isSegmentAccurate(isInside, current, next, getToleranceKm(next)));
    if (!isAccepted) {
      if (isMinimalStep) throw new Error(`The contour ends at ${JSON.stringify(current)}`);
      stepKm = Math.max(MIN_STEP_KM, stepKm * STEP_REDUCTION);
      continue;
    }
    const end = findEnd(current, next);
    if (end) return [...points, end];
    points.push(next);
    bearingDeg = computeFinalBearingDeg(current, next);
    stepKm = Math.min(MAX_STEP_KM, stepKm * STEP_GROWTH);
  }
  throw new Error(`The contour from ${JSON.stringify(start)} exceeds ${MAX_POINT_COUNT} points`);
}
