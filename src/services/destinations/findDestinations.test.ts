import fc from 'fast-check';

import { findLocation } from '../../../dev/sampleLocations';
import { createPointArbitrary } from '../../../test/eclipseArbitraries';
import { getEclipse } from '@/db/eclipses';
import { readSkylineCell } from '@/db/skyline';
import { findGridCell } from '@/db/skylineGrid';
import { resolveCoordinates } from '@/services/location/resolveLocation';
import { getLocationSummary } from '@/services/verdict/locationSummary';

import { findDestinations } from './findDestinations';

const ECLIPSE_2028 = getEclipse('2028-01-26');
const iberiaArbitrary = createPointArbitrary(36, 42.5, -9, 4.3).map((point) =>
  resolveCoordinates(point),
);

function listRows(text, eclipseId) {
  return findDestinations(getEclipse(eclipseId), findLocation(text)).map(
    ({ kind, location }) => `${kind} ${location.place.name.en}`,
  );
}

/** Calls `check` with the destinations of random locations in and around the 2028 path. */
function assertForIberia(check) {
  const property = fc.property(iberiaArbitrary, (origin) => {
    check(findDestinations(ECLIPSE_2028, origin), origin);
  });
  fc.assert(property, { numRuns: 300 });
}

test('a good location gets longer phases, ending with the longest', () => {
  expect(listRows('Málaga', '2027-08-02')).toEqual([
    'longerPhase Torremolinos',
    'longerPhase Marbella',
    'longerPhase Tarifa',
  ]);
});

test('a partial location gets the nearest safe town first', () => {
  expect(listRows('Sevilla', '2027-08-02')[0]).toBe('safeTown Jerez de la Frontera');
});

test('a hidden location gets the nearest open view and then the nearest safe town', () => {
  expect(listRows('Barcelona', '2028-01-26')).toEqual([
    'openView El Prat de Llobregat',
    'safeTown Sitges',
  ]);
});

test('an island with an open view but no safe town gets no town across the sea', () => {
  expect(listRows('Maó', '2028-01-26')).toEqual(['openView Ciutadella de Menorca']);
});

test.each([
  ['the longest in its area', 'Tarifa', '2027-08-02'],
  ['over 500 km from a safe town of its country', 'Palma', '2027-08-02'],
  ['outside the penumbra', 'Madrid', '2027-02-06'],
  ['under an eclipse that is partial everywhere', 'Chicago', '2029-01-14'],
])('a location that is %s has no destinations', (_title, text, eclipseId) => {
  expect(listRows(text, eclipseId)).toEqual([]);
});

test('there are at most three destinations', () => {
  assertForIberia((destinations) => expect(destinations.length).toBeLessThanOrEqual(3));
});

test('destinations are in order of distance', () => {
  assertForIberia((destinations) => {
    const distancesKm = destinations.map(({ distanceKm }) => distanceKm);
    expect(distancesKm).toEqual([...distancesKm].sort((first, second) => first - second));
  });
});

test('every destination is annular and unobstructed by its own summary', () => {
  assertForIberia((destinations) => {
    for (const { location } of destinations) {
      expect(getLocationSummary(ECLIPSE_2028, location)).toMatchObject({
        symbolVerdict: 'annular',
        view: expect.stringMatching(/clear|lowSun/),
      });
    }
  });
});

test('every open view is on land and has at least 60 s', () => {
  assertForIberia((destinations) => {
    for (const { location, centralDurationS } of destinations.filter(
      ({ kind }) => kind === 'openView',
    )) {
      expect(readSkylineCell('2028-01-26', findGridCell(location)).isLand).toBe(true);
      expect(centralDurationS).toBeGreaterThanOrEqual(60);
    }
  });
});
