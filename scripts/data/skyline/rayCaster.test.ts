import fc from 'fast-check';

import { createTerrain } from '../../../test/syntheticTerrain';

import { createRayCaster } from './rayCaster';

const ORIGIN = { latitude: 40, longitude: 0 };
const KM_PER_DEGREE = 111.195;
const SOUTH_DEG = 180;

/** A strip of terrain due south of `ORIGIN`, whose elevation depends on the distance from it. */
function castSouthwards(getElevationM, azimuthDeg = SOUTH_DEG) {
  const bounds = { west: -0.005, south: 37.9, east: 0.005, north: 40.01 };
  const terrain = createTerrain(bounds, (latitude) =>
    getElevationM((ORIGIN.latitude - latitude) * KM_PER_DEGREE),
  );
  return createRayCaster(terrain)(ORIGIN, azimuthDeg);
}

const createPlateau = (startKm, elevationM) => (distanceKm) =>
  distanceKm >= startKm ? elevationM : 0;

test('a plain has a skyline of 0°', () => {
  expect(castSouthwards(() => 600)).toBe(0);
});

test('a summit has a skyline of 0°, not a negative one', () => {
  expect(castSouthwards((distanceKm) => (distanceKm < 0.1 ? 2000 : 0))).toBe(0);
});

test('a slope of 1 in 10 is 5.6° high', () => {
  // The ray is highest at 8.6 km, where its 5 m of height and the curvature each take 0.03°.
  expect(castSouthwards((distanceKm) => Math.min(3000, 100 * Math.abs(distanceKm)))).toBeCloseTo(
    5.64,
    1,
  );
});

test('1,005 m at 20 km is 2.78° high', () => {
  // atan((1005 - 5 - 27.3) / 20,000), where 27.3 m is 0.87 times the drop of the sphere.
  expect(castSouthwards(createPlateau(20, 1005))).toBeCloseTo(2.78, 1);
});

test('curvature and refraction lower 3,005 m at 150 km from 1.146° to 0.559°', () => {
  expect(castSouthwards(createPlateau(150, 3005))).toBeCloseTo(0.559, 2);
});

test('the ray starts 5 m above the terrain', () => {
  expect(castSouthwards(createPlateau(0.25, 5))).toBe(0);
});

test('terrain within 200 m is ignored', () => {
  expect(castSouthwards((distanceKm) => (distanceKm > 0.05 && distanceKm < 0.15 ? 50 : 0))).toBe(0);
});

test('terrain beyond 200 km is ignored', () => {
  expect(castSouthwards(createPlateau(203, 8000))).toBe(0);
});

test('terrain in another direction is ignored', () => {
  expect(castSouthwards(createPlateau(20, 1005), 170)).toBe(0);
});

test('a far mountain counts behind a near hill that is lower in the sky', () => {
  const getElevationM = (distanceKm) =>
    Math.max(createPlateau(2, 40)(distanceKm), createPlateau(20, 1005)(distanceKm));

  expect(castSouthwards(getElevationM)).toBeCloseTo(2.78, 1);
});

test('a ridge 200 m wide is found at any distance', () => {
  const property = fc.property(fc.double({ min: 10, max: 100, noNaN: true }), (ridgeKm) => {
    const expectedDeg = (Math.atan(2 / ridgeKm - (0.87 * ridgeKm) / 12_742) * 180) / Math.PI;
    const altitudeDeg = castSouthwards((distanceKm) =>
      Math.abs(distanceKm - ridgeKm) < 0.1 ? 2005 : 0,
    );

    expect(Math.abs(altitudeDeg / expectedDeg - 1)).toBeLessThan(0.011);
  });
  fc.assert(property, { numRuns: 15 });
});

test('a ray to the west follows the great circle, 1.5 km south of the parallel at 150 km', () => {
  const bounds = { west: -1.8, south: 39.98, east: 0.01, north: 40.005 };
  const terrain = createTerrain(bounds, (latitude, longitude) =>
    longitude < -1.7608 && latitude < 39.99 ? 3005 : 0,
  );

  expect(createRayCaster(terrain)(ORIGIN, 270)).toBeCloseTo(0.559, 2);
});
