import type { Feature, FeatureCollection, MultiLineString, MultiPolygon, Point } from 'geojson';

import { decodeGeometry, type EncodedGeometry } from './encodedGeometry';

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

/** A feature as it is stored. */
export interface EncodedPathFeature {
  properties: PathFeatureProperties;
  geometry: EncodedGeometry;
}

// The bundler needs a literal path in each call.
const PATH_LOADERS = new Map<string, () => EncodedPathFeature[]>([
  ['2026-02-17', () => require('../../data/generated/paths/2026-02-17.json')],
  ['2026-08-12', () => require('../../data/generated/paths/2026-08-12.json')],
  ['2027-02-06', () => require('../../data/generated/paths/2027-02-06.json')],
  ['2027-08-02', () => require('../../data/generated/paths/2027-08-02.json')],
  ['2028-01-26', () => require('../../data/generated/paths/2028-01-26.json')],
  ['2028-07-22', () => require('../../data/generated/paths/2028-07-22.json')],
  ['2029-01-14', () => require('../../data/generated/paths/2029-01-14.json')],
  ['2029-06-12', () => require('../../data/generated/paths/2029-06-12.json')],
  ['2029-07-11', () => require('../../data/generated/paths/2029-07-11.json')],
  ['2029-12-05', () => require('../../data/generated/paths/2029-12-05.json')],
  ['2030-06-01', () => require('../../data/generated/paths/2030-06-01.json')],
  ['2030-11-25', () => require('../../data/generated/paths/2030-11-25.json')],
  ['2031-05-21', () => require('../../data/generated/paths/2031-05-21.json')],
  ['2031-11-14', () => require('../../data/generated/paths/2031-11-14.json')],
  ['2032-05-09', () => require('../../data/generated/paths/2032-05-09.json')],
  ['2032-11-03', () => require('../../data/generated/paths/2032-11-03.json')],
  ['2033-03-30', () => require('../../data/generated/paths/2033-03-30.json')],
  ['2033-09-23', () => require('../../data/generated/paths/2033-09-23.json')],
  ['2034-03-20', () => require('../../data/generated/paths/2034-03-20.json')],
  ['2034-09-12', () => require('../../data/generated/paths/2034-09-12.json')],
  ['2035-03-09', () => require('../../data/generated/paths/2035-03-09.json')],
  ['2035-09-02', () => require('../../data/generated/paths/2035-09-02.json')],
]);

const pathsByEclipseId = new Map<string, EclipsePath>();

function loadPath(eclipseId: string): EclipsePath {
  const loadFeatures = PATH_LOADERS.get(eclipseId);
  if (!loadFeatures) throw new Error(`No path for eclipseId "${eclipseId}"`);
  // Decoding keeps the geometry type, which the builder matched to each kind.
  const features = loadFeatures().map(
    ({ properties, geometry }) =>
      ({ type: 'Feature', properties, geometry: decodeGeometry(geometry) }) as PathFeature,
  );
  return { type: 'FeatureCollection', features };
}

/** Loads the path on first use and returns the same object on every call. */
export function getEclipsePath(eclipseId: string): EclipsePath {
  const path = pathsByEclipseId.get(eclipseId) ?? loadPath(eclipseId);
  pathsByEclipseId.set(eclipseId, path);
  return path;
}

/** Returns the features of one kind, with their geometry and properties typed. */
export function getPathFeatures<Kind extends PathFeatureKind>(
  path: EclipsePath,
  kind: Kind,
): PathFeatureOfKind<Kind>[] {
  return path.features.filter(
    (feature): feature is PathFeatureOfKind<Kind> => feature.properties.kind === kind,
  );
}
