import {
  computeBearingDeg,
  computeDestination,
  computeDistanceKm,
  KM_PER_DEGREE,
  normalizeDegrees,
  wrapDegrees,
} from './geodesy';

test('one degree of latitude is 111.2 km', () => {
  const distanceKm = computeDistanceKm(
    { latitude: 0, longitude: 0 },
    { latitude: 1, longitude: 0 },
  );
  expect(distanceKm).toBeCloseTo(111.195, 2);
});

test('distance takes the short way across the antimeridian', () => {
  const west = { latitude: 0, longitude: 179.5 };
  const east = { latitude: 0, longitude: -179.5 };
  expect(computeDistanceKm(west, east)).toBeCloseTo(111.195, 2);
});

test('the bearing to a point due west is 270 degrees', () => {
  const bearingDeg = computeBearingDeg(
    { latitude: 0, longitude: 0 },
    { latitude: 0, longitude: -1 },
  );
  expect(bearingDeg).toBeCloseTo(270);
});

test('normalizeDegrees maps a negative angle into 0 to 360', () => {
  expect(normalizeDegrees(-10)).toBe(350);
});

test('wrapDegrees maps an angle above 180 to a negative one', () => {
  expect(wrapDegrees(350)).toBe(-10);
});

test('travelling east across the antimeridian wraps the longitude', () => {
  const destination = computeDestination({ latitude: 0, longitude: 179 }, 90, 2 * KM_PER_DEGREE);

  expect(destination.longitude).toBeCloseTo(-179, 9);
});

test('travelling north over the pole arrives on the opposite meridian', () => {
  const destination = computeDestination({ latitude: 89, longitude: 10 }, 0, 3 * KM_PER_DEGREE);

  expect(destination.latitude).toBeCloseTo(88, 9);
  expect(destination.longitude).toBeCloseTo(-170, 9);
});
