import { normalizeDegrees, RADIANS_PER_DEGREE } from '../../utils/geodesy';
import {
  computeCrossProduct,
  computeDotProduct,
  computeLength,
  scaleVector,
  type Vector,
} from './vector';

const RIGHT_AXIS: Vector = { x: 1, y: 0, z: 0 };

/** The cosine of 70°. A phone whose x axis is steeper than that lies on its side. */
const MIN_FORWARD_LENGTH = 0.34;

/**
 * The direction that the user faces, clockwise from magnetic north; null for a phone on its side.
 *
 * Forward is the horizontal direction at right angles to the phone's x axis. That is the top edge
 * of a flat phone and the back of an upright one, with no discontinuity at any tilt between them.
 */
export function computeMagneticHeadingDeg(upG: Vector, magneticField: Vector): number | null {
  const upLength = computeLength(upG);
  if (upLength === 0) return null;
  const up = scaleVector(upG, 1 / upLength);
  const forward = computeCrossProduct(up, RIGHT_AXIS);
  if (computeLength(forward) < MIN_FORWARD_LENGTH) return null;

  const east = computeCrossProduct(magneticField, up);
  const north = computeCrossProduct(up, east);
  const heading = Math.atan2(computeDotProduct(forward, east), computeDotProduct(forward, north));
  return normalizeDegrees(heading / RADIANS_PER_DEGREE);
}

/** The angle of the phone's top edge above the horizon: 0 when flat and 90 when upright. */
export function computeTiltDeg(upG: Vector): number {
  return Math.atan2(upG.y, upG.z) / RADIANS_PER_DEGREE;
}
