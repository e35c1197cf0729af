import type { BesselianElements } from '../../db/eclipses';
import {
  computeBearingDeg,
  computeDistanceKm,
  type GeoPoint,
  RADIANS_PER_DEGREE,
} from '../../utils/geodesy';
import { solveMaximum } from './contacts';
import { computeCrossTrackGradient, computeCrossTrackOffset, type PathLine } from './crossTrack';
import { computeGeocentricPosition } from './geocentricPosition';
import { computeDestination } from './greatCircle';
import type { LocalShadow } from './localShadow';
import type { Observer } from './types';

export interface LinePoint {
  point: GeoPoint;
  distanceKm: number;
  maximum: LocalShadow;
}

export function findNearestLinePoint(
  elements: BesselianElements,
  observer: Observer,
  line: PathLine,
): LinePoint | null {
  let point: GeoPoint = observer;
  let timeMs: number | undefined;
  for (let iteration = 0; iteration < 12; iteration++) {
    const position = computeGeocentricPosition({ ...point, elevationM: observer.elevationM });
    const maximum = solveMaximum(elements, position, timeMs);
    const { east, north } = computeCrossTrackGradient(maximum);
    const distanceKm = computeDistanceKm(point, observer);
    const leftBearingDeg = Math.atan2(east, north) / RADIANS_PER_DEGREE;
    const angle = (computeBearingDeg(point, observer) - leftBearingDeg) * RADIANS_PER_DEGREE;
    const leftKm = -computeCrossTrackOffset(maximum, line) / Math.hypot(east, north);
    const alongKm = distanceKm * Math.sin(angle);
    const stepKm = Math.hypot(leftKm, alongKm);
    const bearingDeg = leftBearingDeg + Math.atan2(alongKm, leftKm) / RADIANS_PER_DEGREE;
    point = computeDestination(point, bearingDeg, Math.min(stepKm, 2000));
    timeMs = maximum.timeMs;
    if (stepKm < 0.01 + 0.02 * distanceKm) {
      return { point, distanceKm: computeDistanceKm(point, observer), maximum };
    }
  }
  return null;
}
