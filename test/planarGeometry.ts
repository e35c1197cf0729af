// Reads GeoJSON as a map renderer does, with straight edges in longitude and latitude.
import type { MultiPolygon, Position } from 'geojson';

import { type GeoPoint, KM_PER_DEGREE, RADIANS_PER_DEGREE, wrapDegrees } from '@/utils/geodesy';
import { clamp } from '@/utils/math';

export function getEdges(lines: Position[][]): [Position, Position][] {
  return lines.flatMap((line) =>
    line.slice(1).map((end, index): [Position, Position] => [line[index], end]),
  );
}

/** The even-odd rule. */
export function containsPoint(polygon: MultiPolygon, { latitude, longitude }: GeoPoint): boolean {
  const crossedEdges = getEdges(polygon.coordinates.flat()).filter(
    ([[startX, startY], [endX, endY]]) =>
      startY > latitude !== endY > latitude &&
      longitude < startX + ((latitude - startY) * (endX - startX)) / (endY - startY),
  );
  return crossedEdges.length % 2 === 1;
}

/** Positive for an anticlockwise ring, in square degrees. */
export function computeSignedArea(ring: Position[]): number {
  return getEdges([ring]).reduce(
    (area, [[startX, startY], [endX, endY]]) => area + ((startX - endX) * (startY + endY)) / 2,
    0,
  );
}

/** On a plane that touches the Earth at `point`, so it is accurate for short distances only. */
export function computeDistanceToLinesKm(lines: Position[][], point: GeoPoint): number {
  const longitudeScale = Math.cos(point.latitude * RADIANS_PER_DEGREE);
  const distancesDeg = getEdges(lines).map(([start, end]) => {
    const x = wrapDegrees(start[0] - point.longitude) * longitudeScale;
    const y = start[1] - point.latitude;
    const deltaX = (end[0] - start[0]) * longitudeScale;
    const deltaY = end[1] - start[1];
    const fraction = clamp(-(x * deltaX + y * deltaY) / (deltaX ** 2 + deltaY ** 2) || 0, 0, 1);
    return Math.hypot(x + fraction * deltaX, y + fraction * deltaY);
  });
  return Math.min(...distancesDeg) * KM_PER_DEGREE;
}
