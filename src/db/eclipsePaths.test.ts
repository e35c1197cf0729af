import { computeSignedArea, getEdges } from '../../test/planarGeometry';

import { getEclipsePath, getPathFeatures } from './eclipsePaths';
import { getEclipses } from './eclipses';

const FEATURES = getEclipses().flatMap(({ id }) => getEclipsePath(id).features);
const RINGS = FEATURES.flatMap(({ geometry }) =>
  geometry.type === 'MultiPolygon' ? geometry.coordinates.flat() : [],
);
const LINES = FEATURES.flatMap(({ geometry }) =>
  geometry.type === 'MultiLineString' ? geometry.coordinates : [],
);

function getKinds(eclipseId: string): Set<string> {
  return new Set(getEclipsePath(eclipseId).features.map(({ properties }) => properties.kind));
}

test('every central eclipse has every kind of feature', () => {
  for (const { id } of getEclipses().filter(({ type }) => type !== 'partial')) {
    expect([...getKinds(id)].sort()).toEqual([
      'centreLine',
      'durationContour',
      'limitStrip',
      'northLimit',
      'obscurationContour',
      'pathPolygon',
      'southLimit',
      'timeMark',
    ]);
  }
});

test('a partial eclipse has only obscuration contours', () => {
  for (const { id } of getEclipses().filter(({ type }) => type === 'partial')) {
    expect([...getKinds(id)]).toEqual(['obscurationContour']);
  }
});

test('no feature is empty', () => {
  expect(FEATURES.filter(({ geometry }) => geometry.coordinates.length === 0)).toEqual([]);
});

test('no edge jumps across the antimeridian', () => {
  const longEdges = getEdges([...RINGS, ...LINES]).filter(
    ([start, end]) => Math.abs(start[0] - end[0]) > 180,
  );

  expect(longEdges).toEqual([]);
});

test('every ring is closed', () => {
  for (const ring of RINGS) expect(ring[ring.length - 1]).toEqual(ring[0]);
});

test('every ring runs anticlockwise', () => {
  for (const ring of RINGS) expect(computeSignedArea(ring)).toBeGreaterThan(0);
});

test('a path that crosses the antimeridian has a polygon on each side', () => {
  const [{ geometry }] = getPathFeatures(getEclipsePath('2031-11-14'), 'pathPolygon');

  expect(geometry.coordinates).toHaveLength(2);
});

test('the duration contours of 2027-08-02 are whole minutes', () => {
  const contours = getPathFeatures(getEclipsePath('2027-08-02'), 'durationContour');

  expect(contours.map(({ properties }) => properties.durationS)).toEqual([
    60, 120, 180, 240, 300, 360,
  ]);
});

test('a path is decoded once', () => {
  expect(getEclipsePath('2027-08-02')).toBe(getEclipsePath('2027-08-02'));
});

test('an unknown id is named in the error', () => {
  expect(() => getEclipsePath('constructor')).toThrow('No path for eclipseId "constructor"');
});
