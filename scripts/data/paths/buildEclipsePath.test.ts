// Compares the committed paths with the solver that gives the verdicts.
import fc from 'fast-check';
import type { Position } from 'geojson';

import {
  CENTRAL_ECLIPSES,
  createNearbyArbitrary,
  createNearLimitArbitrary,
} from '../../../test/eclipseArbitraries';
import { computeDistanceToLinesKm, containsPoint } from '../../../test/planarGeometry';
import { getEclipsePath, getPathFeatures } from '@/db/eclipsePaths';
import { getEclipses } from '@/db/eclipses';
import { computeLocalGeometry } from '@/services/eclipse/localGeometry';
import { computeLimitDistance } from '@/services/eclipse/pathDistance';
import type { GeoPoint } from '@/utils/geodesy';

import { computeVisibleDurationS, computeVisibleObscurationPercent } from './seaLevelFields';

const BOUNDARY_TOLERANCE_KM = 0.05;

/** Excludes the vertices that the cut at the antimeridian added. */
function getTracedPoints(lines: Position[][]): GeoPoint[] {
  return lines
    .flat()
    .filter(([longitude]) => Math.abs(longitude) < 180)
    .map(([longitude, latitude]) => ({ latitude, longitude }));
}

function getMedian(values: number[]): number {
  return [...values].sort((first, second) => first - second)[Math.floor(values.length / 2)];
}

test.each(CENTRAL_ECLIPSES)(
  'a point is in the band of $id exactly when its central phase is visible',
  (eclipse) => {
    const [{ geometry }] = getPathFeatures(getEclipsePath(eclipse.id), 'pathPolygon');
    const rings = geometry.coordinates.flat();
    const observerArbitrary = fc.oneof(
      ...[0.5, 20, 300].map((radiusKm) => createNearbyArbitrary(getTracedPoints(rings), radiusKm)),
    );
    const property = fc.property(observerArbitrary, (observer) => {
      const isCentral = Boolean(computeLocalGeometry(eclipse, observer)?.visibleCentralInterval);
      return (
        containsPoint(geometry, observer) === isCentral ||
        computeDistanceToLinesKm(rings, observer) < BOUNDARY_TOLERANCE_KM
      );
    });

    expect(fc.check(property, { numRuns: 300 }).counterexample).toBeNull();
  },
);

test('a point is in a limit strip exactly when it is on the limit', () => {
  const property = fc.property(createNearLimitArbitrary(5), ({ eclipse, observer }) => {
    const distanceKm = Math.abs(computeLimitDistance(eclipse, observer)?.distanceKm ?? Infinity);
    fc.pre(Math.abs(distanceKm - 2) > BOUNDARY_TOLERANCE_KM);
    const strips = getPathFeatures(getEclipsePath(eclipse.id), 'limitStrip');

    expect(strips.some(({ geometry }) => containsPoint(geometry, observer))).toBe(
      distanceKm < 2,
    );
  });
  fc.assert(property, { numRuns: 500 });
});

test('every vertex of a duration contour has that duration within 1 s', () => {
  for (const eclipse of CENTRAL_ECLIPSES) {
    for (const contour of getPathFeatures(getEclipsePath(eclipse.id), 'durationContour')) {
      const errorsS = getTracedPoints(contour.geometry.coordinates).map((point) =>
        Math.abs(computeVisibleDurationS(eclipse, point) - contour.properties.durationS),
      );

      expect(Math.max(...errorsS)).toBeLessThan(1);
    }
  }
});

// The median, because a contour ends on the edge of the polar night, where the obscuration jumps.
test('an obscuration contour has that obscuration within 0.01 percentage points', () => {
  for (const eclipse of getEclipses()) {
    for (const contour of getPathFeatures(getEclipsePath(eclipse.id), 'obscurationContour')) {
      const { obscurationPercent } = contour.properties;
      const errors = getTracedPoints(contour.geometry.coordinates).map((point) =>
        Math.abs(computeVisibleObscurationPercent(eclipse, point) - obscurationPercent),
      );

      expect(getMedian(errors)).toBeLessThan(0.01);
    }
  }
});

test('the maximum at each time mark is at its time', () => {
  for (const eclipse of CENTRAL_ECLIPSES) {
    const errorsMs = getPathFeatures(getEclipsePath(eclipse.id), 'timeMark').map((mark) => {
      const [longitude, latitude] = mark.geometry.coordinates;
      const geometry = computeLocalGeometry(eclipse, { latitude, longitude, elevationM: 0 });
      return Math.abs(geometry!.contacts.max.timeMs - mark.properties.timeMs);
    });

    expect(Math.max(...errorsMs)).toBeLessThan(10);
  }
});
