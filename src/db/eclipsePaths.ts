import { decode } from '@googlemaps/polyline-codec';
import type { Feature, FeatureCollection, MultiLineString, MultiPolygon, Point } from 'geojson';
import memoize from 'memoize';

import pathLoaders from '../../data/generated/paths';

/** North is the left of the shadow's motion. */
export type PathLine = 'northLimit' | 'centreLine' | 'southLimit';

/** Each line runs in the direction of the shadow's motion. */
export type PathLineFeature = {
  [Line in PathLine]: Feature<MultiLineString, { kind: Line }>;
}[PathLine];

/** Where a central phase is visible. */
export type PathPolygonFeature = Feature<MultiPolygon, { kind: 'pathPolygon' }>;

/** The "On the limit" zone along one limit. */
export type LimitStripFeature = Feature<MultiPolygon, { kind: 'limitStrip' }>;

/** A contour of the visible duration of the central phase. */
export type DurationContourFeature = Feature<
  MultiLineString,
  { kind: 'durationContour'; durationS: number }
>;

/** A contour of the greatest visible obscuration. */
export type ObscurationContourFeature = Feature<
  MultiLineString,
  { kind: 'obscurationContour'; obscurationPercent: number }
>;

/** Where the shadow axis is at a whole UTC minute. */
export type TimeMarkFeature = Feature<Point, { kind: 'timeMark'; timeMs: number }>;

export type PathFeature =
  | PathLineFeature
  | PathPolygonFeature
  | LimitStripFeature
  | DurationContourFeature
  | ObscurationContourFeature
  | TimeMarkFeature;

export type PathFeatureProperties = PathFeature['properties'];

export type PathFeatureKind = PathFeatureProperties['kind'];

export type PathFeatureOfKind<Kind extends PathFeatureKind> = Extract<
  PathFeature,
  { properties: { kind: Kind } }
>;

/**
 * The map of one eclipse at sea level, cut at the antimeridian (RFC 7946). A partial eclipse has
 * only obscuration contours.
 */
export interface EclipsePath extends FeatureCollection {
  features: PathFeature[];
}

/**
 * Hermes compiles each position of a nested array to several instructions, so lines are stored as
 * encoded polylines of [longitude, latitude] pairs, with five decimals.
 */
export type EncodedGeometry = { point: string } | { lines: string[] } | { polygons: string[][] };

export interface EncodedPathFeature {
  properties: PathFeatureProperties;
  geometry: EncodedGeometry;
}

function decodeGeometry(encoded: EncodedGeometry): PathFeature['geometry'] {
  if ('point' in encoded) return { type: 'Point', coordinates: decode(encoded.point)[0] };
  if ('lines' in encoded) {
    return { type: 'MultiLineString', coordinates: encoded.lines.map((line) => decode(line)) };
  }
  return {
    type: 'MultiPolygon',
    coordinates: encoded.polygons.map((rings) => rings.map((ring) => decode(ring))),
  };
}

/** Loads the path on first use and returns the same object on every call. */
export const getEclipsePath = memoize((eclipseId: string): EclipsePath => {
  const loadFeatures = pathLoaders.get(eclipseId);
  if (!loadFeatures) throw new Error(`No path for eclipseId "${eclipseId}"`);
  // Decoding keeps the geometry type, which the builder matched to each kind.
  const features = (loadFeatures() as EncodedPathFeature[]).map(
    ({ properties, geometry }) =>
      ({ type: 'Feature', properties, geometry: decodeGeometry(geometry) }) as PathFeature,
  );
  return { type: 'FeatureCollection', features };
});

/** Returns the features of one kind, with their geometry and properties typed. */
export function getPathFeatures<Kind extends PathFeatureKind>(
  path: EclipsePath,
  kind: Kind,
): PathFeatureOfKind<Kind>[] {
  return path.features.filter(
    (feature): feature is PathFeatureOfKind<Kind> => feature.properties.kind === kind,
  );
}
