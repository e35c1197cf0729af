import { interpolateLinear } from './math';

/** Cartesian components in a right-handed frame. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

export function computeLength({ x, y, z }: Vector): number {
  return Math.hypot(x, y, z);
}

export function scaleVector({ x, y, z }: Vector, factor: number): Vector {
  return { x: x * factor, y: y * factor, z: z * factor };
}

export function computeDotProduct(first: Vector, second: Vector): number {
  return first.x * second.x + first.y * second.y + first.z * second.z;
}

export function computeCrossProduct(first: Vector, second: Vector): Vector {
  return {
    x: first.y * second.z - first.z * second.y,
    y: first.z * second.x - first.x * second.z,
    z: first.x * second.y - first.y * second.x,
  };
}

export function interpolateVector(start: Vector, end: Vector, fraction: number): Vector {
  return {
    x: interpolateLinear(start.x, end.x, fraction),
    y: interpolateLinear(start.y, end.y, fraction),
    z: interpolateLinear(start.z, end.z, fraction),
  };
}
