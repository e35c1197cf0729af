import type { PathLine } from '@/db/eclipsePaths';
import type { Eclipse } from '@/db/eclipses';
import {
  computeCrossTrackGradient,
  computeCrossTrackOffset,
} from '@/services/eclipse/crossTrack';
import { isSunUp } from '@/services/eclipse/horizon';
import {
  computeBearingDeg,
  computeDistanceKm,
  type GeoPoint,
} from '@/utils/geodesy';

import { findBoundaryPoint, traceBoundary } from './regionBoundary';
import { computeVisibleDurationS, solveSeaLevelMaximum } from './seaLevelFields';
import { findLastMatch, findNextPoint, type Region, traceContour } from './traceContour';

/** Each line is empty if no part of it is visible. */
export type PathLines = Record<PathLine, GeoPoint[]>;

const LINE_TOLERANCE_KM = 0.025;

const getToleranceKm = (): number => LINE_TOLERANCE_KM;

/** Follows the boundary of `isLeft` from `start` for as long as `isVisible` holds. */
function traceToHorizon(isLeft: Region, isVisible: Region, start: GeoPoint): GeoPoint[] {
  const findEnd = (previous: GeoPoint, next: GeoPoint): GeoPoint | null => {
    if (isVisible(next)) return null;
    const bearingDeg = computeBearingDeg(previous, next);
    const findPointAt = (stepKm: number): GeoPoint =>
      findNextPoint(isLeft, previous, bearingDeg, stepKm) ?? previous;
    const stepKm = computeDistanceKm(previous, next);
    return findPointAt(findLastMatch((candidateKm) => isVisible(findPointAt(candidateKm)), 0, stepKm));
  };
  return traceContour(isLeft, start, { getToleranceKm, findEnd });
}

function tracePathLine(eclipse: Eclipse, line: PathLine): GeoPoint[] {
  const isLeft: Region = (point) =>
    computeCrossTrackOffset(solveSeaLevelMaximum(eclipse, point), line) > 0;
  // The central phase lasts no time on a limit, so there the Sun must be up at the maximum.
  const isVisible: Region = (point) =>
    line === 'centreLine'
      ? computeVisibleDurationS(eclipse, point) > 0
      : isSunUp(solveSeaLevelMaximum(eclipse, point));

  const { greatest } = eclipse;
  const { leftBearingDeg } = computeCrossTrackGradient(solveSeaLevelMaximum(eclipse, greatest));
  const start = findBoundaryPoint(isLeft, greatest, leftBearingDeg + (isLeft(greatest) ? 180 : 0));
  if (!start || !isVisible(start)) return [];

  const earlierPoints = traceToHorizon((point) => !isLeft(point), isVisible, start);
  const laterPoints = traceToHorizon(isLeft, isVisible, start);
  return [...earlierPoints.reverse(), ...laterPoints.slice(1)];
}

/** Traces the visible part of each line in the direction of the shadow's motion. */
export function tracePathLines(eclipse: Eclipse): PathLines {
  return {
    northLimit: tracePathLine(eclipse, 'northLimit'),
    centreLine: tracePathLine(eclipse, 'centreLine'),
    southLimit: tracePathLine(eclipse, 'southLimit'),
  };
}

/** The anticlockwise ring of the visible path: its limits, joined by the sunrise and sunset ends. */
export function tracePathRing(eclipse: Eclipse, { northLimit, southLimit }: PathLines): GeoPoint[] {
  const isInPath: Region = (point) => computeVisibleDurationS(eclipse, point) > 0;
  const sides = [southLimit, [...northLimit].reverse()].filter((side) => side.length > 0);
  return sides.flatMap((side, index) => {
    const nextSide = sides[(index + 1) % sides.length];
    const end = traceBoundary(isInPath, side[side.length - 1], nextSide[0], getToleranceKm);
    return [...side, ...end.slice(1, -1)];
  });
}
