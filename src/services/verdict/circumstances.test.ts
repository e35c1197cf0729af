import fc from 'fast-check';

import { findLocation } from '../../../dev/sampleLocations';
import { createPointArbitrary } from '../../../test/eclipseArbitraries';
import {
  EAST_ALMERIA_TEXT,
  INSIDE_LIMIT_TEXT,
  NORTH_MALAGA_TEXT,
  NORTHERN_LIMIT_TEXT,
} from '../../../test/locations';
import { getEclipse, getEclipses } from '@/db/eclipses';

import { getCircumstances } from './circumstances';

const computeCircumstancesAt = (text, eclipseId = '2027-08-02') =>
  getCircumstances(getEclipse(eclipseId), findLocation(text));
const getEventNames = ({ visible }) => visible.events.map(({ name }) => name);

test('a total location lists all five contacts', () => {
  expect(getEventNames(computeCircumstancesAt('Cádiz'))).toEqual(['c1', 'c2', 'max', 'c3', 'c4']);
});

test.each([
  ['on the limit', NORTHERN_LIMIT_TEXT],
  ['officially total but outside the path', NORTH_MALAGA_TEXT],
  ['officially partial but inside the path', EAST_ALMERIA_TEXT],
])('a location %s lists no C2 or C3', (_title, text) => {
  expect(getEventNames(computeCircumstancesAt(text))).toEqual(['c1', 'max', 'c4']);
});

test('an officially partial location inside the path does not read 100%', () => {
  expect(computeCircumstancesAt(EAST_ALMERIA_TEXT).visible.obscurationPercent).toBe(99.9);
});

test('the official obscuration replaces the computed one', () => {
  // The computation for this point gives 68.9.
  expect(computeCircumstancesAt('27.8, -15.6', '2026-08-12').visible.obscurationPercent).toBe(69.2);
});

test('sunset shortens annularity in Barcelona to 5 min 44 s', () => {
  expect(
    computeCircumstancesAt('41.3874, 2.1686', '2028-01-26').centralPhase.durationS,
  ).toBeCloseTo(344, -0.3);
});

test('contacts after sunset are reported as below the horizon', () => {
  expect(computeCircumstancesAt('Barcelona', '2028-01-26').visible.belowHorizonContacts).toEqual([
    'c3',
    'c4',
  ]);
});

test('annularity entirely below the horizon is a partial eclipse', () => {
  expect(computeCircumstancesAt('Maó', '2028-01-26')).toMatchObject({
    verdict: 'partial',
    geometricType: 'annular',
  });
});

test('the deepest moment is sunset when the maximum follows it', () => {
  expect(computeCircumstancesAt('Maó', '2028-01-26').visible.peak.name).toBe('sunset');
});

test('sunrise replaces a first contact below the horizon', () => {
  expect(getEventNames(computeCircumstancesAt('Madrid', '2030-06-01'))).toEqual([
    'sunrise',
    'max',
    'c4',
  ]);
});

test('an eclipse is visible when the Sun rises and sets between two contacts', () => {
  expect(getEventNames(computeCircumstancesAt('69.55376, -89.52145', '2029-01-14'))).toEqual([
    'sunrise',
    'sunset',
  ]);
});

test('Tangier is on UTC+0 in August 2027', () => {
  expect(computeCircumstancesAt('Tangier').utcOffsetMinutes).toBe(0);
});

describe('anywhere on Earth', () => {
  const circumstancesArbitrary = fc
    .tuple(fc.constantFrom(...getEclipses()), createPointArbitrary(-90, 90, -180, 180))
    .map(([eclipse, point]) =>
      getCircumstances(eclipse, {
        ...point,
        elevationM: 0,
        timeZone: 'Europe/Madrid',
        municipalityCode: null,
      }),
    );
  const assertProperty = (predicate) =>
    fc.assert(fc.property(circumstancesArbitrary, predicate), { numRuns: 3000 });

  test('there is a visible part exactly when the verdict is not none', () => {
    assertProperty(({ verdict, visible }) => (verdict === 'none') === (visible === null));
  });

  test('every listed event has a finite time and an altitude of at least 0', () => {
    assertProperty(({ visible }) =>
      (visible?.events ?? []).every(
        ({ timeMs, altitudeDeg }) => Number.isFinite(timeMs) && altitudeDeg >= 0,
      ),
    );
  });

  test('only a total verdict reads 100%', () => {
    assertProperty(
      ({ verdict, visible }) => verdict === 'total' || (visible?.obscurationPercent ?? 0) < 100,
    );
  });
});

test('a fix whose accuracy circle crosses a limit is on the limit', () => {
  const location = { ...findLocation(INSIDE_LIMIT_TEXT), accuracyM: 5000 };
  expect(getCircumstances(getEclipse('2027-08-02'), location).verdict).toBe('limit');
});

test('the obscuration is that at sunset when the maximum follows it', () => {
  expect(computeCircumstancesAt('Maó', '2028-01-26').visible.obscurationPercent).toBe(81.7);
});

test('an eclipse in progress at sunset ends there', () => {
  expect(computeCircumstancesAt('Barcelona', '2028-01-26').visible.endsAtSunset).toBe(true);
});
