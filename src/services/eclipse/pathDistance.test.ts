import fc from 'fast-check';

import {
  anywhereArbitrary,
  createNearLimitArbitrary,
  getLinePoints,
} from '../../../test/eclipseArbitraries';
import { computeDistanceToLinesKm } from '../../../test/planarGeometry';
import { getEclipsePath, getPathFeatures } from '@/db/eclipsePaths';
import { getEclipse } from '@/db/eclipses';
import { computeDistanceKm } from '@/utils/geodesy';

import { computeLocalGeometry } from './localGeometry';
import { computeLimitDistance, type LimitDistance } from './pathDistance';

const LIMIT_LINES = ['northLimit', 'southLimit'] as const;

function computeLimit(
  eclipseId: string,
  latitude: number,
  longitude: number,
  elevationM = 0,
): LimitDistance | null {
  return computeLimitDistance(getEclipse(eclipseId), { latitude, longitude, elevationM });
}

describe('computeLimitDistance', () => {
  test('is positive inside the path', () => {
    expect(computeLimit('2027-08-02', 36.77703, -4.99905)).toEqual({
      side: 'north',
      distanceKm: expect.closeTo(1, 1),
      centralType: 'total',
    });
  });

  test('is negative outside the path', () => {
    expect(computeLimit('2027-08-02', 36.83, -4.42)?.distanceKm).toBeCloseTo(-3, 0);
  });

  test('names the side and the type of the nearer limit', () => {
    expect(computeLimit('2028-01-26', 36, 0)).toMatchObject({
      side: 'south',
      centralType: 'annular',
    });
  });

  test('is null for a partial eclipse', () => {
    expect(computeLimit('2029-01-14', 60, -110)).toBeNull();
  });

  test('is null beyond the sunset end', () => {
    expect(computeLimit('2028-01-26', 39.8885, 4.2658)).toBeNull();
  });

  test('is 0 where totality begins for an observer on a mountain under a low Sun', () => {
    const eclipse = getEclipse('2026-08-12');
    const createObserver = (latitude: number) => ({ latitude, longitude: -3.7, elevationM: 2000 });
    let [insideLatitude, outsideLatitude] = [42, 39];
    for (let iteration = 0; iteration < 30; iteration++) {
      const latitude = (insideLatitude + outsideLatitude) / 2;
      if (computeLocalGeometry(eclipse, createObserver(latitude))?.visibleCentralInterval) {
        insideLatitude = latitude;
      } else {
        outsideLatitude = latitude;
      }
    }

    expect(computeLimitDistance(eclipse, createObserver(insideLatitude))?.distanceKm).toBeCloseTo(
      0,
      2,
    );
  });

  test('agrees with the drawn limits within 50 m near a limit', () => {
    const property = fc.property(createNearLimitArbitrary(6), ({ eclipse, observer }) => {
      const limit = computeLimitDistance(eclipse, observer);
      fc.pre(limit !== null);
      const lines = LIMIT_LINES.flatMap(
        (line) => getPathFeatures(getEclipsePath(eclipse.id), line)[0].geometry.coordinates,
      );
      const expectedKm = computeDistanceToLinesKm(lines, observer);

      expect(Math.abs(Math.abs(limit.distanceKm) - expectedKm)).toBeLessThan(0.05);
    });
    fc.assert(property, { numRuns: 500 });
  });

  test('agrees with the nearest drawn vertex within 1% far from the path', () => {
    const property = fc.property(createNearLimitArbitrary(3000), ({ eclipse, observer }) => {
      const limit = computeLimitDistance(eclipse, observer);
      fc.pre(limit !== null && limit.distanceKm < -400);
      const expectedKm = Math.min(
        ...LIMIT_LINES.flatMap((line) => getLinePoints(eclipse, line)).map((point) =>
          computeDistanceKm(point, observer),
        ),
      );

      expect(Math.abs(-limit.distanceKm / expectedKm - 1)).toBeLessThan(0.01);
    });
    fc.assert(property, { numRuns: 200 });
  });

  test('is positive exactly where a central phase is visible', () => {
    const inputArbitrary = fc.oneof(anywhereArbitrary, createNearLimitArbitrary(200));
    const property = fc.property(inputArbitrary, ({ eclipse, observer }) => {
      const distanceKm = computeLimitDistance(eclipse, observer)?.distanceKm ?? -Infinity;

      expect(distanceKm).not.toBeNaN();
      expect(distanceKm > 0).toBe(
        Boolean(computeLocalGeometry(eclipse, observer)?.visibleCentralInterval),
      );
    });
    fc.assert(property, { numRuns: 1000 });
  });
});
