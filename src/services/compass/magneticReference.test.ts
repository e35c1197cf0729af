import { computeMagneticBearingDeg, computeMagneticReference } from './magneticReference';

const NOW_MS = Date.UTC(2027, 0, 10);
const CADIZ = { latitude: 36.5, longitude: -6.3 };
const SYDNEY = { latitude: -33.9, longitude: 151.2 };

test('without a position the declination is that of the location', () => {
  expect(computeMagneticReference(SYDNEY, null, NOW_MS).declinationDeg).toBeCloseTo(13, 0);
});

test('with a position the declination is that of the phone', () => {
  expect(computeMagneticReference(CADIZ, SYDNEY, NOW_MS).declinationDeg).toBeCloseTo(13, 0);
});

test('without a position the strength of any place on Earth is accepted', () => {
  const { minStrengthUt, maxStrengthUt } = computeMagneticReference(CADIZ, null, NOW_MS);
  expect(minStrengthUt).toBeLessThan(22);
  expect(maxStrengthUt).toBeGreaterThan(67);
});

test('with a position only strengths near the local 43 µT are accepted', () => {
  expect(computeMagneticReference(CADIZ, CADIZ, NOW_MS)).toMatchObject({
    minStrengthUt: expect.closeTo(32, -0.3),
    maxStrengthUt: expect.closeTo(54, -0.3),
  });
});

test.each([1970, 2035])('a clock in %d, outside the model, still gives a declination', (year) => {
  const { declinationDeg } = computeMagneticReference(SYDNEY, null, Date.UTC(year, 0));
  expect(declinationDeg).toBeCloseTo(13, 0);
});

test('a hand compass reads less than the true azimuth where the declination is east', () => {
  expect(computeMagneticBearingDeg(5, SYDNEY, NOW_MS)).toBe(352);
});
