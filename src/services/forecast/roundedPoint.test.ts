import fc from 'fast-check';

import { RoundedPoint } from './roundedPoint';

const pointArbitrary = fc.record({
  latitude: fc.double({ min: -90, max: 90, noNaN: true }),
  longitude: fc.double({ min: -180, max: 180, noNaN: true }),
});

test.each([
  [36.5298, -6.2926, '36.5,-6.3'],
  [36, -5.96, '36.0,-6.0'],
  [-0.04, -0.0001, '0.0,0.0'],
])('%d, %d is rounded to %s', (latitude, longitude, expectedKey) => {
  expect(new RoundedPoint({ latitude, longitude }).key).toBe(expectedKey);
});

test('every query parameter has exactly one decimal place', () => {
  fc.assert(
    fc.property(pointArbitrary, (point) => {
      expect(new RoundedPoint(point).key).toMatch(/^-?\d+\.\d,-?\d+\.\d$/);
    }),
  );
});

test('two positions in one cell give indistinguishable objects', () => {
  expect(new RoundedPoint({ latitude: 36.46, longitude: -6.34 })).toStrictEqual(
    new RoundedPoint({ latitude: 36.54, longitude: -6.26 }),
  );
});
