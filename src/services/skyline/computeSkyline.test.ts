import fc from 'fast-check';

import { createPointArbitrary } from '../../../test/eclipseArbitraries';
import { getEclipse } from '@/db/eclipses';
import { resolveCoordinates } from '@/services/location/resolveLocation';
import { getCircumstances } from '@/services/verdict/circumstances';

import { computeSkyline } from './computeSkyline';

const BARCELONA = { latitude: 41.38879, longitude: 2.15899 };
const CASTELLON = { latitude: 39.98567, longitude: -0.04935 };
const CIUTADELLA = { latitude: 40.00112, longitude: 3.84144 };
const GRANADA = { latitude: 37.18817, longitude: -3.60667 };
const MANAUS = { latitude: -3.1, longitude: -60.02 };
const MAO = { latitude: 39.88853, longitude: 4.26583 };
const SOLLER = { latitude: 39.76623, longitude: 2.71521 };
/** The first contact is at 15:41 UTC, with the Sun 12° high. */
const TRAMUNTANA_GORGE = { latitude: 39.835, longitude: 2.838 };

function getSkyline(point, eclipseId = '2028-01-26') {
  const eclipse = getEclipse(eclipseId);
  const location = resolveCoordinates(point);
  return computeSkyline(eclipse, location, getCircumstances(eclipse, location));
}

test('terrain 1.2° high hides the annularity in Barcelona from about 16:50 UTC', () => {
  expect(getSkyline(BARCELONA)).toEqual({
    altitudeDeg: expect.closeTo(1.2, 1),
    view: 'hidden',
    hiddenFromMs: Date.parse('2028-01-26T16:50Z'),
    visibleDurationS: 0,
  });
});

test('about 6 of the 7 minutes in Castellón are above the skyline', () => {
  expect(getSkyline(CASTELLON)).toMatchObject({
    view: 'partlyHidden',
    visibleDurationS: expect.closeTo(360, -1),
  });
});

test('a clear view keeps the whole duration', () => {
  expect(getSkyline(GRANADA)).toMatchObject({
    view: 'clear',
    visibleDurationS: expect.closeTo(324, 0),
  });
});

test('a level horizon has no hiddenFromMs', () => {
  expect(getSkyline(CIUTADELLA)).toMatchObject({ altitudeDeg: 0, hiddenFromMs: null });
});

test('hiddenFromMs is the first contact where the Sun is already hidden then', () => {
  expect(getSkyline(TRAMUNTANA_GORGE).hiddenFromMs).toBe(Date.parse('2028-01-26T15:41Z'));
});

test('the skyline of Sóller is over 10° high', () => {
  expect(getSkyline(SOLLER).altitudeDeg).toBeGreaterThan(10);
});

test.each([
  ['outside Iberia', MANAUS, '2028-01-26'],
  ['for another eclipse', CASTELLON, '2026-08-12'],
  ['without a visible central phase', MAO, '2028-01-26'],
])('the skyline is null %s', (_title, point, eclipseId) => {
  expect(getSkyline(point, eclipseId)).toBeNull();
});

test('visibleDurationS is 0 exactly when the view is hidden', () => {
  const property = fc.property(createPointArbitrary(38.5, 40, -3, -0.5), (point) => {
    const { view, visibleDurationS } = getSkyline(point);

    expect(visibleDurationS === 0).toBe(view === 'hidden');
  });
  fc.assert(property, { numRuns: 200 });
});
