import fc from 'fast-check';

import { getEclipsePath, getPathFeatures, type PathLine } from '@/db/eclipsePaths';
import { type Eclipse, getEclipses } from '@/db/eclipses';
import type { Observer } from '@/services/eclipse/types';
import { computeDestination, type GeoPoint } from '@/utils/geodesy';

export interface EclipseObserver {
  eclipse: Eclipse;
  observer: Observer;
}

const RESOLUTION = 1_000_000;

export const CENTRAL_ECLIPSES = getEclipses().filter(({ type }) => type !== 'partial');

/** Uniformly distributed, whereas `fc.double` favours values near 0. */
export function createUniformArbitrary(minimum: number, maximum: number): fc.Arbitrary<number> {
  return fc
    .noBias(fc.integer({ min: 0, max: RESOLUTION }))
    .map((step) => minimum + ((maximum - minimum) * step) / RESOLUTION);
}

export function createPointArbitrary(
  south: number,
  north: number,
  west: number,
  east: number,
): fc.Arbitrary<GeoPoint> {
  return fc.record({
    latitude: createUniformArbitrary(south, north),
    longitude: createUniformArbitrary(west, east),
  });
}

export function getLinePoints(eclipse: Eclipse, line: PathLine): GeoPoint[] {
  return getPathFeatures(getEclipsePath(eclipse.id), line)
    .flatMap(({ geometry }) => geometry.coordinates.flat())
    .map(([longitude, latitude]) => ({ latitude, longitude }));
}

/** Observers at sea level within `radiusKm` of one of `points`. */
export function createNearbyArbitrary(
  points: GeoPoint[],
  radiusKm: number,
): fc.Arbitrary<Observer> {
  return fc
    .tuple(
      fc.noBias(fc.integer({ min: 0, max: points.length - 1 })),
      createUniformArbitrary(0, 360),
      createUniformArbitrary(0, radiusKm),
    )
    .map(([index, bearingDeg, distanceKm]) => ({
      ...computeDestination(points[index], bearingDeg, distanceKm),
      elevationM: 0,
    }));
}

/** Observers at sea level within `radiusKm` of a limit of any central eclipse. */
export function createNearLimitArbitrary(radiusKm: number): fc.Arbitrary<EclipseObserver> {
  return fc.oneof(
    ...CENTRAL_ECLIPSES.map((eclipse) => {
      const limitPoints = [
        ...getLinePoints(eclipse, 'northLimit'),
        ...getLinePoints(eclipse, 'southLimit'),
      ];
      return createNearbyArbitrary(limitPoints, radiusKm).map((observer) => ({
        eclipse,
        observer,
      }));
    }),
  );
}

/** Any eclipse from anywhere, with the poles and the antimeridian drawn often. */
export const anywhereArbitrary: fc.Arbitrary<EclipseObserver> = fc.record({
  eclipse: fc.constantFrom(...getEclipses()),
  observer: fc.record({
    latitude: fc.oneof(
      { arbitrary: createUniformArbitrary(-90, 90), weight: 9 },
      { arbitrary: fc.constantFrom(-90, 0, 90), weight: 1 },
    ),
    longitude: fc.oneof(
      { arbitrary: createUniformArbitrary(-180, 180), weight: 9 },
      { arbitrary: fc.constantFrom(-180, 0, 180), weight: 1 },
    ),
    elevationM: createUniformArbitrary(-400, 8800),
  }),
});

/** Observers at sea level within 150 km of the centre line of one of `eclipses`. */
export function createCentralObserverArbitrary(
  eclipses = CENTRAL_ECLIPSES,
): fc.Arbitrary<EclipseObserver> {
  return fc.oneof(
    ...eclipses.map((eclipse) =>
      createNearbyArbitrary(getLinePoints(eclipse, 'centreLine'), 150).map((observer) => ({
        eclipse,
        observer,
      })),
    ),
  );
}
