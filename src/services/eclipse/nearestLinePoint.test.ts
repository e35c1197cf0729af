import { TARIFA_POINT } from '../../../test/locations';
import { computeDistanceToLinesKm } from '../../../test/planarGeometry';
import { getEclipsePath, getPathFeatures } from '@/db/eclipsePaths';
import { getEclipse } from '@/db/eclipses';
import type { GeoPoint } from '@/utils/geodesy';

import { computeLocalGeometry } from './localGeometry';
import { findNearestLinePoint } from './nearestLinePoint';
import { computeSkyState } from './skyState';

function findCentreLinePoint(eclipseId: string, point: GeoPoint) {
  return findNearestLinePoint(getEclipse(eclipseId), { ...point, elevationM: 0 }, 'centreLine');
}

test('the discs are concentric at the maximum on the nearest point of the centre line', () => {
  const eclipse = getEclipse('2027-08-02');
  const observer = { ...findCentreLinePoint('2027-08-02', TARIFA_POINT)!.point, elevationM: 0 };
  const { timeMs } = computeLocalGeometry(eclipse, observer)!.contacts.max;
  const { moonOffsetRight, moonOffsetUp } = computeSkyState(eclipse, observer, timeMs);

  expect(Math.hypot(moonOffsetRight, moonOffsetUp)).toBeLessThan(1e-5);
});

test('the distance is that to the drawn centre line', () => {
  const [{ geometry }] = getPathFeatures(getEclipsePath('2027-08-02'), 'centreLine');

  expect(findCentreLinePoint('2027-08-02', TARIFA_POINT)?.distanceKm).toBeCloseTo(
    computeDistanceToLinesKm(geometry.coordinates, TARIFA_POINT),
    1,
  );
});

test('beyond the sunset end, the nearest point is the end of the line', () => {
  const rome = { latitude: 41.9, longitude: 12.5 };

  expect(findCentreLinePoint('2028-01-26', rome)?.isLineEnd).toBe(true);
});

test('a partial eclipse has no centre line', () => {
  expect(findCentreLinePoint('2029-01-14', TARIFA_POINT)).toBeNull();
});
