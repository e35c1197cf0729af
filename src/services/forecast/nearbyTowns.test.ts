import { findLocation } from '../../../dev/sampleLocations';
import { getEclipse } from '@/db/eclipses';

import type { PeakCloud } from './forecastState';
import {
  findClearerTown,
  type NearbyTown,
  type TownCloud,
  sampleNearbyTowns,
  selectClearestTowns,
} from './nearbyTowns';
import { RoundedPoint } from './roundedPoint';

const ECLIPSE = getEclipse('2027-08-02');

function getSampleKeys(text: string) {
  return sampleNearbyTowns(ECLIPSE, findLocation(text)).map(
    ({ location }) => new RoundedPoint(location).key,
  );
}

function createCloud(blockingPercent: number) {
  return { blockingPercent } as PeakCloud;
}

/** Each pair is a distance in km and a cloud percentage. Returns the distances of the result. */
function selectDistances(pairs: [number, number | null][]) {
  const towns = pairs.map(([distanceKm]) => ({ distanceKm, location: {} }) as NearbyTown);
  return selectClearestTowns(towns, (location) => {
    const [, percent] = pairs[towns.findIndex((town) => town.location === location)];
    return percent === null ? null : createCloud(percent);
  }).map(({ distanceKm }) => distanceKm);
}

test('each sampled town has a rounded point of its own, apart from the location’s', () => {
  const keys = ['36.4,-5.1', ...getSampleKeys('36.43, -5.14')];
  expect(keys).toEqual([...new Set(keys)]);
});

test('the sample reaches from the neighbouring towns to the edge of the circle', () => {
  const distancesKm = sampleNearbyTowns(ECLIPSE, findLocation('Estepona')).map(
    ({ distanceKm }) => distanceKm,
  );
  expect(Math.min(...distancesKm)).toBeLessThan(20);
  expect(Math.max(...distancesKm)).toBeGreaterThan(75);
});

test('two positions with one rounded point give the same sample', () => {
  expect(getSampleKeys('36.46, -5.74')).toEqual(getSampleKeys('36.54, -5.66'));
});

test('a location far from the path has no towns', () => {
  expect(getSampleKeys('Madrid')).toEqual([]);
});

test('towns are ordered by cloud, then by distance', () => {
  expect(
    selectDistances([
      [10, 50],
      [60, 0],
      [30, 0],
    ]),
  ).toEqual([30, 60, 10]);
});

test('a town without a forecast or beyond 100 km is omitted', () => {
  expect(
    selectDistances([
      [10, null],
      [101, 0],
      [100, 90],
    ]),
  ).toEqual([100]);
});

test('at most eight towns are listed', () => {
  expect(selectDistances(Array(9).fill([10, 0]))).toHaveLength(8);
});

test.each([
  ['20 points clearer is suggested', [[80, 30]], 80],
  ['19 points clearer is not suggested', [[80, 31]], undefined],
  [
    'nearer and almost as clear is preferred',
    [
      [80, 0],
      [20, 10],
    ],
    20,
  ],
  [
    'nearer but clearly cloudier is not preferred',
    [
      [80, 0],
      [20, 11],
    ],
    80,
  ],
])('with 50%% cloud at the location, a town that is %s', (_, pairs, expectedDistanceKm) => {
  const towns = pairs.map(
    ([distanceKm, percent]) => ({ distanceKm, cloud: createCloud(percent) }) as TownCloud,
  );
  expect(findClearerTown(towns, createCloud(50))?.distanceKm).toBe(expectedDistanceKm);
});
