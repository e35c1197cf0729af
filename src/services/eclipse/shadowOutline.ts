import type { MultiPolygon } from 'geojson';

import type { Eclipse } from '@/db/eclipses';
import { interpolateLinear } from '@/utils/math';
import type { TimeInterval } from '@/utils/time';

import { cutRingAtAntimeridian } from './antimeridian';
import { computeVertical, convertVerticalToPoint, type FundamentalVector } from './earthSurface';
import { findRoot } from './findRoot';
import { SIN_HORIZON_ALTITUDE } from './horizon';
import {
  computeConeRay,
  computeRayPenetration,
  computeShadowCone,
  type ShadowCone,
  type ShadowKind,
  solveShadowInterval,
} from './shadowCone';

const EDGE_SEGMENT_COUNT = 160;
const TERMINATOR_SEGMENT_COUNT = 48;
const ANGLE_TOLERANCE_RAD = 1e-10;

/** Returns `segmentCount` evenly spaced values from `start`, without `end`. */
function sampleRange(start: number, end: number, segmentCount: number): number[] {
  return Array.from({ length: segmentCount }, (_, index) =>
    interpolateLinear(start, end, index / segmentCount),
  );
}

/** The shorter arc of the terminator from `start`, without `end`. */
function traceTerminator(start: FundamentalVector, end: FundamentalVector): FundamentalVector[] {
  const startAngle = Math.atan2(start.eta, start.xi);
  const sweepAngle = Math.atan2(
    start.xi * end.eta - start.eta * end.xi,
    start.xi * end.xi + start.eta * end.eta,
  );
  const cosAltitude = Math.sqrt(1 - SIN_HORIZON_ALTITUDE ** 2);
  return sampleRange(startAngle, startAngle + sweepAngle, TERMINATOR_SEGMENT_COUNT).map(
    (angle) => ({
      xi: cosAltitude * Math.cos(angle),
      eta: cosAltitude * Math.sin(angle),
      zeta: SIN_HORIZON_ALTITUDE,
    }),
  );
}

/** The outline of a cone whose every ray meets the Earth. */
function traceWholeOutline(cone: ShadowCone): FundamentalVector[] {
  return sampleRange(-Math.PI, Math.PI, EDGE_SEGMENT_COUNT).map((angle) =>
    computeVertical(cone.axis, computeConeRay(cone, angle), 1),
  );
}

/**
 * The outline of a cone that overhangs the Earth's limb. Its edge is a loop that runs across the
 * sunlit side, turns at a grazing ray and returns across the dark side, where refraction keeps the
 * Sun in view as far as the terminator.
 */
function traceClippedOutline(cone: ShadowCone): FundamentalVector[] {
  const computePenetration = (angle: number): number => computeRayPenetration(cone, angle);
  const firstAngle = findRoot(computePenetration, -Math.PI, 0, ANGLE_TOLERANCE_RAD);
  const lastAngle = findRoot(computePenetration, 0, Math.PI, ANGLE_TOLERANCE_RAD);

  // The phase goes once around the loop and is ±π/2 at the grazing rays. Taking its sine crowds
  // the rays there, which spaces their points evenly on the ground.
  const computeLoopVertical = (phase: number): FundamentalVector => {
    const angle = interpolateLinear(firstAngle, lastAngle, (1 + Math.sin(phase)) / 2);
    return computeVertical(cone.axis, computeConeRay(cone, angle), Math.cos(phase) > 0 ? 1 : -1);
  };
  const computeClearance = (phase: number): number =>
    computeLoopVertical(phase).zeta - SIN_HORIZON_ALTITUDE;

  if (computeClearance(Math.PI) >= 0) {
    return sampleRange(-Math.PI, Math.PI, EDGE_SEGMENT_COUNT).map(computeLoopVertical);
  }
  const startPhase = findRoot(computeClearance, -Math.PI, -Math.PI / 2, ANGLE_TOLERANCE_RAD);
  const endPhase = findRoot(computeClearance, Math.PI / 2, Math.PI, ANGLE_TOLERANCE_RAD);
  return [
    ...sampleRange(startPhase, endPhase, EDGE_SEGMENT_COUNT).map(computeLoopVertical),
    ...traceTerminator(computeLoopVertical(endPhase), computeLoopVertical(startPhase)),
  ];
}

/**
 * The ground at sea level that is inside `shadow` at `timeMs` and has the Sun above the horizon,
 * cut at the antimeridian. Returns null while that shadow misses the Earth.
 */
export function computeShadowOutline(
  eclipse: Eclipse,
  timeMs: number,
  shadow: ShadowKind,
): MultiPolygon | null {
  if (timeMs < eclipse.firstContactMs || timeMs > eclipse.lastContactMs) return null;
  const cone = computeShadowCone(eclipse.besselianElements, timeMs, shadow);
  if (computeRayPenetration(cone, 0) <= 0) return null;
  const isClipped = computeRayPenetration(cone, Math.PI) < 0;
  const verticals = isClipped ? traceClippedOutline(cone) : traceWholeOutline(cone);
  return cutRingAtAntimeridian(
    verticals.map((vertical) => convertVerticalToPoint(cone.axis, vertical)),
  );
}

/** The umbra's time on the ground, or the penumbra's for a partial eclipse. */
export function getShadowInterval(eclipse: Eclipse): TimeInterval {
  if (eclipse.type === 'partial') {
    return { startMs: eclipse.firstContactMs, endMs: eclipse.lastContactMs };
  }
  const { besselianElements, greatest } = eclipse;
  const { startMs, endMs } = solveShadowInterval(besselianElements, greatest.timeMs, 'umbra');
  return { startMs: Math.ceil(startMs), endMs: Math.floor(endMs) };
}
