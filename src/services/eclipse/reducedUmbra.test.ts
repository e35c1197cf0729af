import { getEclipse } from '@/db/eclipses';

import { computeLocalGeometry } from './localGeometry';
import { computeReducedUmbraInterval } from './reducedUmbra';

const ECLIPSE = getEclipse('2027-08-02');
const LUXOR = { latitude: 25.8, longitude: 32.75, elevationM: 0 };

test('with no reduction the interval is C2 to C3', () => {
  expect(computeReducedUmbraInterval(ECLIPSE, LUXOR, 0)).toEqual(
    computeLocalGeometry(ECLIPSE, LUXOR)?.visibleCentralInterval,
  );
});

test('on the centre line each end moves in by the reduction over the speed of the shadow', () => {
  const full = computeReducedUmbraInterval(ECLIPSE, LUXOR, 0)!;
  const reduced = computeReducedUmbraInterval(ECLIPSE, LUXOR, 4.5)!;

  // The umbra's radius of 127.6 km passes in 191.3 s, so 4.5 km pass in 6.7 s.
  expect((reduced.startMs - full.startMs) / 1000).toBeCloseTo(6.7, 0);
  expect((full.endMs - reduced.endMs) / 1000).toBeCloseTo(6.7, 0);
});

test('a location 1 km inside a limit has no interval', () => {
  const observer = { latitude: 36.77703, longitude: -4.99905, elevationM: 0 };

  expect(computeReducedUmbraInterval(ECLIPSE, observer, 4.5)).toBeNull();
});

test('a reduction larger than the umbra leaves no interval', () => {
  expect(computeReducedUmbraInterval(ECLIPSE, LUXOR, 500)).toBeNull();
});

test('an annular shadow has no interval', () => {
  const sevilla = { latitude: 37.3886, longitude: -5.9823, elevationM: 0 };

  expect(computeReducedUmbraInterval(getEclipse('2028-01-26'), sevilla, 0)).toBeNull();
});
