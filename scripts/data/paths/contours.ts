import type { Eclipse } from '@/db/eclipses';
import { computeDestination, computeBearingDeg, computeDistanceKm, type GeoPoint } from '@/utils/geodesy';

import { findBoundaryPoint, traceBoundary } from './regionBoundary';
import { computeVisibleDurationS, computeVisibleObscurationPercent } from './seaLevelFields';
import type { Region } from './traceContour';

export interface Contour {
  level: number;
  lines: GeoPoint[][];
}

const DURATION_INTERVALS_S = [10, 30, 60, 120];
const MAX_DURATION_LEVEL_COUNT = 7;
const OBSCURATION_LEVELS_PERCENT = [10, 20, 30, 40, 50, 60, 70, 80, 90, 95, 99];

/** Contours are finer where the offline map has town-level detail. */
const DETAILED_REGION = { west: -20, east: 56, south: 8, north: 46 };
const DURATION_TOLERANCE_KM = { detailed: 0.03, elsewhere: 0.1 };
const OBSCURATION_TOLERANCE_KM = { detailed: 0.05, elsewhere: 0.3 };

function selectToleranceKm(
  { detailed, elsewhere }: { detailed: number; elsewhere: number },
  { latitude, longitude }: GeoPoint,
): number {
  const { west, east, south, north } = DETAILED_REGION;
  const isDetailed = longitude > west && longitude < east && latitude > south && latitude < north;
  return isDetailed ? detailed : elsewhere;
}

function selectDurationLevelsS(longestDurationS: number): number[] {
  const countLevels = (intervalS: number): number => Math.floor(longestDurationS / intervalS);
  const intervalS =
    DURATION_INTERVALS_S.find((candidate) => countLevels(candidate) <= MAX_DURATION_LEVEL_COUNT) ??
    Math.max(...DURATION_INTERVALS_S);
  return Array.from({ length: countLevels(intervalS) }, (_, index) => (index + 1) * intervalS);
}

/** The points at which `line` enters the region. */
function findEntryPoints(isInside: Region, line: GeoPoint[]): GeoPoint[] {
  return line.slice(1).flatMap((point, index) => {
    const previous = line[index];
    if (isInside(previous) || !isInside(point)) return [];
    return findBoundaryPoint(isInside, point, computeBearingDeg(point, previous)) ?? [];
  });
}

/** Each contour is one or more loops around sections of `centreLine`. */
export function traceDurationContours(eclipse: Eclipse, centreLine: GeoPoint[]): Contour[] {
  const durationsS = centreLine.map((point) => computeVisibleDurationS(eclipse, point));
  return selectDurationLevelsS(Math.max(0, ...durationsS)).map((level) => {
    const isInside: Region = (point) => computeVisibleDurationS(eclipse, point) >= level;
    const lines = findEntryPoints(isInside, centreLine).map((start) =>
      traceBoundary(isInside, start, start, (point) =>
        selectToleranceKm(DURATION_TOLERANCE_KM, point),
      ),
    );
    return { level, lines };
  });
}

/** At the edge of the polar night the obscuration drops to 0 at once, so that edge is no contour. */
function removePolarNightEdge(eclipse: Eclipse, loop: GeoPoint[]): GeoPoint[][] {
  const lines: GeoPoint[][] = [[loop[0]]];
  loop.slice(1).forEach((point, index) => {
    const previous = loop[index];
    const bearingDeg = computeBearingDeg(previous, point);
    const midpoint = computeDestination(previous, bearingDeg, computeDistanceKm(previous, point) / 2);
    const outsideKm = 2 * OBSCURATION_TOLERANCE_KM.elsewhere;
    const outside = computeDestination(midpoint, bearingDeg + 90, outsideKm);
    if (computeVisibleObscurationPercent(eclipse, outside) === 0) lines.push([]);
    lines[lines.length - 1].push(point);
  });
  return lines.filter((line) => line.length > 1);
}

/** Traces the levels that are below the obscuration at greatest eclipse and along `limitPoints`. */
export function traceObscurationContours(eclipse: Eclipse, limitPoints: GeoPoint[]): Contour[] {
  const ceilingPercent = Math.min(
    ...[eclipse.greatest, ...limitPoints].map((point) =>
      computeVisibleObscurationPercent(eclipse, point),
    ),
  );
  const equatorBearingDeg = eclipse.greatest.latitude > 0 ? 180 : 0;
  return OBSCURATION_LEVELS_PERCENT.filter((level) => level < ceilingPercent).map((level) => {
    const isInside: Region = (point) => computeVisibleObscurationPercent(eclipse, point) >= level;
    const start = findBoundaryPoint(isInside, eclipse.greatest, equatorBearingDeg);
    if (!start) throw new Error(`No contour of ${level}% for eclipseId "${eclipse.id}"`);
    const loop = traceBoundary(isInside, start, start, (point) =>
      selectToleranceKm(OBSCURATION_TOLERANCE_KM, point),
    );
    return { level, lines: removePolarNightEdge(eclipse, loop) };
  });
}
