import memoize from 'memoize';

import { readCoarsePathLine } from '@/db/coarsePathLines';
import type { PathLine } from '@/db/eclipsePaths';
import { type GeoPoint, RADIANS_PER_DEGREE } from '@/utils/geodesy';
import { clamp } from '@/utils/math';
import { computeDotProduct, interpolateVector, type Vector } from '@/utils/vector';

export interface CoarseLinePoint {
  point: GeoPoint;
  /** True if `point` is the sunrise or sunset end of the line, not a perpendicular foot. */
  isLineEnd: boolean;
}

function convertToVector({ latitude, longitude }: GeoPoint): Vector {
  const cosLatitude = Math.cos(latitude * RADIANS_PER_DEGREE);
  return {
    x: cosLatitude * Math.cos(longitude * RADIANS_PER_DEGREE),
    y: cosLatitude * Math.sin(longitude * RADIANS_PER_DEGREE),
    z: Math.sin(latitude * RADIANS_PER_DEGREE),
  };
}

function convertToPoint({ x, y, z }: Vector): GeoPoint {
  return {
    latitude: Math.atan2(z, Math.hypot(x, y)) / RADIANS_PER_DEGREE,
    longitude: Math.atan2(y, x) / RADIANS_PER_DEGREE,
  };
}

const getVertices = memoize(
  (eclipseId: string, line: PathLine) => readCoarsePathLine(eclipseId, line).map(convertToVector),
  { cacheKey: ([eclipseId, line]) => `${eclipseId} ${line}` },
);

function findNearestIndex(vertices: Vector[], target: Vector): number {
  let nearestIndex = 0;
  let greatestCosine = -Infinity;
  for (let index = 0; index < vertices.length; index++) {
    const cosine = computeDotProduct(vertices[index], target);
    if (cosine > greatestCosine) {
      nearestIndex = index;
      greatestCosine = cosine;
    }
  }
  return nearestIndex;
}

/** The point nearest to `target` on the arc from `start` to `end`; null if that is `start`. */
function projectOnArc(start: Vector, end: Vector, target: Vector): Vector | null {
  // The projection of `target` on the plane of the arc is a weighted sum of its two ends.
  const arcCosine = computeDotProduct(start, end);
  const startCosine = computeDotProduct(start, target);
  const endCosine = computeDotProduct(end, target);
  const startWeight = startCosine - endCosine * arcCosine;
  const endWeight = endCosine - startCosine * arcCosine;
  if (endWeight <= 0) return null;
  const fraction = clamp(endWeight / (startWeight + endWeight), 0, 1);
  return interpolateVector(start, end, fraction);
}

/** The nearest point of the bundled coarse `line`; null if the eclipse has no such line. */
export function findCoarseLinePoint(
  eclipseId: string,
  line: PathLine,
  origin: GeoPoint,
): CoarseLinePoint | null {
  const vertices = getVertices(eclipseId, line);
  if (vertices.length === 0) return null;
  const target = convertToVector(origin);
  const index = findNearestIndex(vertices, target);
  const isFirst = index === 0;
  const isLast = index === vertices.length - 1;
  const projection =
    (isFirst ? null : projectOnArc(vertices[index], vertices[index - 1], target)) ??
    (isLast ? null : projectOnArc(vertices[index], vertices[index + 1], target));
  return {
    point: convertToPoint(projection ?? vertices[index]),
    isLineEnd: !projection && (isFirst || isLast),
  };
}
