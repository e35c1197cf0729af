import { normalizeDegrees, RADIANS_PER_DEGREE } from '@/utils/geodesy';
import {
  computeCrossProduct,
  computeDotProduct,
  computeLength,
  scaleVector,
  type Vector,
} from '@/utils/vector';

const RIGHT_AXIS: Vector = { x: 1, y: 0, z: 0 };

/** The sine of 70°, the steepest slope of the x axis that still gives a steady heading. */
const MAX_SIDEWAYS_SLOPE = 0.94;

/** Also true in free fall, where there is no vertical. */
export function isSideways(upG: Vector): boolean {
  return Math.abs(upG.x) >= MAX_SIDEWAYS_SLOPE * computeLength(upG);
}

/**
 * The direction that the user faces, clockwise from magnetic north; null for a phone on its side.
 *
 * Forward is the horizontal direction at right angles to the phone's x axis. That is the top edge
 * of a flat phone and the back of an upright one, with no discontinuity at any tilt between them.
 */
export function computeMagneticHeadingDeg(upG: Vector, magneticField: Vector): number | null {
  if (isSideways(upG)) return null;
  const up = scaleVector(upG, 1 / computeLength(upG));
  const forward = computeCrossProduct(up, RIGHT_AXIS);
  const east = computeCrossProduct(magneticField, up);
  const north = computeCrossProduct(up, east);
  const heading = Math.atan2(computeDotProduct(forward, east), computeDotProduct(forward, north));
  return normalizeDegrees(heading / RADIANS_PER_DEGREE);
}

/** The angle of the phone's top edge above the horizon: 0 when flat and 90 when upright. */
export function computeTiltDeg(upG: Vector): number {
  return Math.atan2(upG.y, upG.z) / RADIANS_PER_DEGREE;
}
