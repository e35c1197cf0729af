import { computeSignedArea, containsPoint } from '../../../test/planarGeometry';
import type { GeoPoint } from '@/utils/geodesy';

import { cutLinesAtAntimeridian, cutRingAtAntimeridian } from './antimeridian';

function createPoints(...positions: [number, number][]): GeoPoint[] {
  return positions.map(([longitude, latitude]) => ({ latitude, longitude }));
}

test('a line across the antimeridian becomes two lines that end on it', () => {
  const { coordinates } = cutLinesAtAntimeridian([createPoints([170, 0], [-170, 0])]);

  expect(coordinates.map((line) => line.map(([longitude]) => Math.round(longitude)))).toEqual([
    [170, 180],
    [-180, -170],
  ]);
});

test('a ring across the antimeridian becomes two anticlockwise rings', () => {
  const ring = createPoints([179, -1], [-179, -1], [-179, 1], [179, 1]);

  const areas = cutRingAtAntimeridian(ring).coordinates.map(([part]) => computeSignedArea(part));

  expect(areas).toEqual([expect.closeTo(2, 2), expect.closeTo(2, 2)]);
});

test('a ring around a pole covers that pole only', () => {
  const polygon = cutRingAtAntimeridian(createPoints([-135, 80], [-45, 80], [45, 80], [135, 80]));

  expect(containsPoint(polygon, { latitude: 89, longitude: 20 })).toBe(true);
  expect(containsPoint(polygon, { latitude: 70, longitude: 20 })).toBe(false);
});
