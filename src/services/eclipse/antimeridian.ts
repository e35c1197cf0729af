// Converts shapes on the sphere to GeoJSON that can be drawn on a longitude-latitude plane.
import { geoClipAntimeridian, type GeoStream } from 'd3-geo';
import type { MultiLineString, MultiPolygon, Position } from 'geojson';

import { type GeoPoint, RADIANS_PER_DEGREE } from '@/utils/geodesy';

function convertToPosition({ longitude, latitude }: GeoPoint): Position {
  return [longitude, latitude];
}

function crossesAntimeridian(points: GeoPoint[]): boolean {
  return points.some(
    (point, index) => index > 0 && Math.abs(point.longitude - points[index - 1].longitude) > 180,
  );
}

function closeRing<Vertex>(vertices: Vertex[]): Vertex[] {
  return [...vertices, vertices[0]];
}

/** Streams `points` through d3's clipper, which works in radians, and collects the parts. */
function clipAtAntimeridian(points: GeoPoint[], isRing: boolean): Position[][] {
  const parts: Position[][] = [];
  const sink: GeoStream = {
    lineStart: () => parts.push([]),
    point: (longitudeRad, latitudeRad) =>
      parts[parts.length - 1].push([
        longitudeRad / RADIANS_PER_DEGREE,
        latitudeRad / RADIANS_PER_DEGREE,
      ]),
    lineEnd: () => {},
    polygonStart: () => {},
    polygonEnd: () => {},
  };
  const stream = geoClipAntimeridian(sink);
  if (isRing) stream.polygonStart();
  stream.lineStart();
  for (const { longitude, latitude } of points) {
    stream.point(longitude * RADIANS_PER_DEGREE, latitude * RADIANS_PER_DEGREE);
  }
  stream.lineEnd();
  if (isRing) stream.polygonEnd();
  return parts;
}

export function cutLinesAtAntimeridian(lines: GeoPoint[][]): MultiLineString {
  return {
    type: 'MultiLineString',
    coordinates: lines
      .flatMap((line) => clipAtAntimeridian(line, false))
      .filter((part) => part.length > 1),
  };
}

/**
 * `ring` runs anticlockwise and does not repeat its first point. A ring around a pole is closed
 * along the antimeridian and the latitude of that pole.
 */
export function cutRingAtAntimeridian(ring: GeoPoint[]): MultiPolygon {
  const closedRing = closeRing(ring);
  if (!crossesAntimeridian(closedRing)) {
    return { type: 'MultiPolygon', coordinates: [[closedRing.map(convertToPosition)]] };
  }
  // d3 winds an outer ring clockwise and RFC 7946 winds it anticlockwise.
  const parts = clipAtAntimeridian([...ring].reverse(), true);
  return { type: 'MultiPolygon', coordinates: parts.map((part) => [closeRing(part).reverse()]) };
}
