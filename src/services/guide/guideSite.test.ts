import { findLocation } from '../../../dev/sampleLocations';
import { getEclipse } from '@/db/eclipses';
import { computeDestination } from '@/utils/geodesy';

import { findNamingLocation, resolveGuideSite } from './guideSite';

const ECLIPSE = getEclipse('2027-08-02');
const TARIFA = findLocation('Tarifa');

function resolveFix(previous, distanceM, elevationM, accuracyM = 8) {
  const point = computeDestination(TARIFA, 0, distanceM / 1000);
  const fix = { ...point, elevationM, accuracyM, timeMs: 0 };
  return resolveGuideSite(previous, ECLIPSE, { source: 'positionFix', fix }, null);
}

test.each([
  [49, 100, true],
  [51, 100, false],
  [0, 150, true],
  [0, 151, false],
  [0, null, true],
])('a fix %d m away at %s m keeps a site at 100 m: %s', (distanceM, elevationM, expected) => {
  const site = resolveFix(null, 0, 100);
  expect(resolveFix(site, distanceM, elevationM) === site).toBe(expected);
});

test.each([
  [119, 100],
  [121, null],
])(
  'a fix without altitude, %d m away within 120 m, leaves the altitude %s',
  (distanceM, expected) => {
    expect(resolveFix(resolveFix(null, 0, 100), distanceM, null, 120).altitudeM).toBe(expected);
  },
);

test('the first measured altitude replaces an unknown one', () => {
  expect(resolveFix(resolveFix(null, 0, null), 0, 20).altitudeM).toBe(20);
});

test('an expired fix leaves no interval at the same location', () => {
  const site = resolveFix(null, 0, 20);
  const assumedSite = resolveGuideSite(site, ECLIPSE, { source: 'assumed' }, site.location);
  expect(assumedSite.conditions.unfilteredInterval).toBeNull();
});

test.each([
  [1990, 'place'],
  [2010, 'coordinates'],
])('a fix %d m from a saved place is named by a location of kind %s', (distanceM, expectedKind) => {
  const location = findNamingLocation(resolveFix(null, distanceM, 20), [{ location: TARIFA }]);
  expect(location.kind).toBe(expectedKind);
});
