import type { Feature, FeatureCollection, MultiLineString, MultiPolygon, Position } from 'geojson';

import type { MapShadow } from '../mapView';

function isOnWorldEdge([longitude, latitude]: Position): boolean {
  return Math.abs(longitude) === 180 || Math.abs(latitude) === 90;
}

/** The rings of `polygon` without the edges that close it along the antimeridian or a pole. */
function traceOutline(polygon: MultiPolygon): MultiLineString {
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

/** The fill and the outline of each shadow that is on the ground, told apart by `kind`. */
export function buildShadowSource(shadow: MapShadow | null): FeatureCollection {
  const features = (['penumbra', 'umbra'] as const).flatMap((kind): Feature[] => {
    const polygon = shadow?.[kind];
    if (!polygon) return [];
    return [
      { type: 'Feature', geometry: polygon, properties: { kind } },
      { type: 'Feature', geometry: traceOutline(polygon), properties: { kind: `${kind}Outline` } },
    ];
  });
  return { type: 'FeatureCollection', features };
}
