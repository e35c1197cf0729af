import type { MultiLineString, MultiPolygon, Position } from 'geojson';

function isOnWorldEdge([longitude, latitude]: Position): boolean {
  return Math.abs(longitude) === 180 || Math.abs(latitude) === 90;
}

/** The rings of `polygon` without the edges that close it along the antimeridian or a pole. */
export function traceOutline(polygon: MultiPolygon): MultiLineString {
  const lines: Position[][] = [];
  for (const ring of polygon.coordinates.flat()) {
    let line: Position[] = [];
    ring.forEach((position, index) => {
      if (index === 0 || (isOnWorldEdge(position) && isOnWorldEdge(ring[index - 1]))) {
        line = [];
        lines.push(line);
      }
      line.push(position);
    });
  }
  return { type: 'MultiLineString', coordinates: lines.filter((line) => line.length > 1) };
}
