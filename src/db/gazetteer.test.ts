import fc from 'fast-check';

import { MADRID_POINT } from '../../test/locations';
import { computeDistanceKm, type GeoPoint, normalizeDegrees } from '@/utils/geodesy';
import { getColumnLength } from '@/utils/packedColumn';

import { findLargestPlaces, findNearestPlace, getPlace, loadGazetteer } from './gazetteer';

const POPULATED_KINDS = ['city', 'town', 'village', 'district'];

const allPlaces = Array.from({ length: getColumnLength(loadGazetteer().latitudes) }, (_, id) =>
  getPlace(id),
);
const places = allPlaces.filter(({ kind }) => POPULATED_KINDS.includes(kind));
const anyPoint = fc.record({
  latitude: fc.noBias(fc.integer({ min: -900, max: 900 })).map((units) => units / 10),
  longitude: fc.noBias(fc.integer({ min: -1800, max: 1800 })).map((units) => units / 10),
});

test('every Spanish municipality of the source atlas has a place that is not a district', () => {
  const towns = places.filter((place) => place.countryCode === 'ES' && !place.isDistrict);
  expect(new Set(towns.map((place) => place.municipalityCode)).size).toBe(8131);
});

test('exactly the Spanish places have a municipality', () => {
  const mismatches = allPlaces.filter(
    (place) => (place.countryCode === 'ES') !== (place.municipalityCode !== null),
  );
  expect(mismatches).toEqual([]);
});

describe('findNearestPlace', () => {
  test('agrees with a linear scan, also at the poles and the antimeridian', () => {
    const examples: [GeoPoint][] = [
      [{ latitude: 90, longitude: 0 }],
      [{ latitude: -16.5, longitude: -179.99 }],
      [{ latitude: 66, longitude: 180 }],
      [MADRID_POINT],
    ];
    fc.assert(
      fc.property(anyPoint, (point) => {
        const expectedKm = places.reduce(
          (nearestKm, place) => Math.min(nearestKm, computeDistanceKm(point, place)),
          Infinity,
        );
        expect(findNearestPlace(point, Infinity)?.distanceKm).toBeCloseTo(expectedKm, 6);
      }),
      { examples, numRuns: 20 },
    );
  });

  test('returns null when no place is within range', () => {
    expect(findNearestPlace({ latitude: 30, longitude: -40 }, 300)).toBeNull();
  });

  test('tests every place in range once, nearest first', () => {
    const testedDistancesKm: number[] = [];
    findNearestPlace(MADRID_POINT, 100, (_, distanceKm) => {
      testedDistancesKm.push(distanceKm);
      return false;
    });
    const expectedDistancesKm = places
      .map((place) => computeDistanceKm(MADRID_POINT, place))
      .filter((distanceKm) => distanceKm <= 100)
      .sort((first, second) => first - second);
    expect(testedDistancesKm).toEqual(expectedDistancesKm);
  });
});

describe('findLargestPlaces', () => {
  test('agrees with a linear scan', () => {
    fc.assert(
      fc.property(anyPoint, fc.constantFrom(5, 40, 150, 360), (corner, sizeDeg) => {
        const { longitude: west, latitude: south } = corner;
        const viewport = { west, south, east: west + sizeDeg, north: south + sizeDeg };
        const expectedPopulations = places
          .filter(({ isDistrict }) => !isDistrict)
          .filter(({ latitude }) => latitude >= south && latitude <= viewport.north)
          .filter(({ longitude }) => normalizeDegrees(longitude - west) <= sizeDeg)
          .map(({ population }) => population)
          .sort((first, second) => second - first)
          .slice(0, 15);
        const populations = findLargestPlaces(viewport, 15).map(({ population }) => population);
        expect(populations).toEqual(expectedPopulations);
      }),
      { numRuns: 20 },
    );
  });

  test('a viewport whose west is greater than its east spans the antimeridian', () => {
    const labels = findLargestPlaces({ west: 177, south: -22, east: -171, north: -13 }, 20);
    expect(labels.map(({ name }) => name.en)).toEqual(expect.arrayContaining(['Suva', 'Apia']));
  });

  test('excludes city districts', () => {
    const labels = findLargestPlaces({ west: -3.75, south: 40.38, east: -3.65, north: 40.47 }, 5);
    expect(labels.map(({ name }) => name.en)).toEqual(['Madrid']);
  });
});
