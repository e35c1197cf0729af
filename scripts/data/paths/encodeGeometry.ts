import { encode } from '@googlemaps/polyline-codec';

import type { EncodedGeometry, PathFeature } from '@/db/eclipsePaths';

export function encodeGeometry(geometry: PathFeature['geometry']): EncodedGeometry {
  switch (geometry.type) {
    case 'Point':
      return { point: encode([geometry.coordinates]) };
    case 'MultiLineString':
      return { lines: geometry.coordinates.map((line) => encode(line)) };
    case 'MultiPolygon':
      return { polygons: geometry.coordinates.map((rings) => rings.map((ring) => encode(ring))) };
  }
}
