// Hermes compiles each position of a nested array to several instructions, so lines are stored as
// encoded polylines of [longitude, latitude] pairs, with five decimals.
import { decode, encode } from '@googlemaps/polyline-codec';
import type { MultiLineString, MultiPolygon, Point } from 'geojson';

type Geometry = Point | MultiLineString | MultiPolygon;

export type EncodedGeometry = { point: string } | { lines: string[] } | { polygons: string[][] };

export function encodeGeometry(geometry: Geometry): EncodedGeometry {
  switch (geometry.type) {
    case 'Point':
      return { point: encode([geometry.coordinates]) };
    case 'MultiLineString':
      return { lines: geometry.coordinates.map((line) => encode(line)) };
    case 'MultiPolygon':
      return { polygons: geometry.coordinates.map((rings) => rings.map((ring) => encode(ring))) };
  }
}

export function decodeGeometry(encoded: EncodedGeometry): Geometry {
  if ('point' in encoded) return { type: 'Point', coordinates: decode(encoded.point)[0] };
  if ('lines' in encoded) {
    return { type: 'MultiLineString', coordinates: encoded.lines.map((line) => decode(line)) };
  }
  return {
    type: 'MultiPolygon',
    coordinates: encoded.polygons.map((rings) => rings.map((ring) => decode(ring))),
  };
}
