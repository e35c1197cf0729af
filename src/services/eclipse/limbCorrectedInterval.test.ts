import fc from 'fast-check';

import { createCentralObserverArbitrary } from '../../../test/eclipseArbitraries';
import { CADIZ } from '../../../test/locations';
import { getEclipse } from '@/db/eclipses';

import { computeLimbCorrectedInterval } from './limbCorrectedInterval';
import { computeLocalGeometry } from './localGeometry';

const ECLIPSE_2027 = getEclipse('2027-08-02');
const CADIZ_OBSERVER = { ...CADIZ, elevationM: 0 };

// The expected times are solved from JPL DE421 and the LOLA limb at full resolution.
test.each([
  ['totality', '2027-08-02', 34.8261, -2.5265, '08:49:36.0', '08:52:17.3'],
  ['totality', '2030-11-25', -39.9964, 55.907, '06:17:37.0', '06:21:00.1'],
  ['annularity', '2026-02-17', -64.5883, 87.9479, '12:11:01.1', '12:13:14.5'],
])('%s in %s agrees with the ephemeris within 0.5 s', (_, id, latitude, longitude, start, end) => {
  const observer = { latitude, longitude, elevationM: 0 };

  expect(computeLimbCorrectedInterval(getEclipse(id), observer)).toEqual({
    startMs: expect.closeTo(Date.parse(`${id}T${start}Z`), -3),
    endMs: expect.closeTo(Date.parse(`${id}T${end}Z`), -3),
  });
});

test('sunlight returns 8 s before C3 in Cádiz in 2027', () => {
  const { c3 } = computeLocalGeometry(ECLIPSE_2027, CADIZ_OBSERVER).contacts;

  const { endMs } = computeLimbCorrectedInterval(ECLIPSE_2027, CADIZ_OBSERVER);

  expect((c3.timeMs - endMs) / 1000).toBeCloseTo(8, 0);
});

test('a location outside the path has no interval', () => {
  const madrid = { latitude: 40.42, longitude: -3.7, elevationM: 0 };

  expect(computeLimbCorrectedInterval(ECLIPSE_2027, madrid)).toBeNull();
});

test('a partial eclipse has no interval', () => {
  expect(computeLimbCorrectedInterval(getEclipse('2029-01-14'), CADIZ_OBSERVER)).toBeNull();
});

test('a reduction larger than the umbra leaves no interval', () => {
  expect(computeLimbCorrectedInterval(ECLIPSE_2027, CADIZ_OBSERVER, 500)).toBeNull();
});

test('an interval is positive and under 11 minutes in every central eclipse', () => {
  const property = fc.property(createCentralObserverArbitrary(), ({ eclipse, observer }) => {
    const interval = computeLimbCorrectedInterval(eclipse, observer);
    fc.pre(interval !== null);

    expect(interval.endMs - interval.startMs).toBeGreaterThan(0);
    expect(interval.endMs - interval.startMs).toBeLessThan(660_000);
  });
  fc.assert(property, { numRuns: 500 });
});
