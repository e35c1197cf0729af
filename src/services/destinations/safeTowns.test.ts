import { findLocation } from '../../../dev/sampleLocations';
import { EAST_ALMERIA, NORTH_MALAGA, NORTHERN_LIMIT } from '../../../test/locations';
import { getEclipse } from '@/db/eclipses';
import { resolveCoordinates } from '@/services/location/resolveLocation';

import { findNearestSafeTown, findSafeTownsWithin, getSafeTownLocation } from './safeTowns';

const ECLIPSE_2027 = getEclipse('2027-08-02');
const BENIDORM = { latitude: 38.53816, longitude: -0.13098 };
const FIGUIG = { latitude: 32.109, longitude: -1.229 };
const LIMIT_IN_PATAGONIA = { latitude: -44.456, longitude: -71.593 };
const LIMIT_NEAR_MANNAR = { latitude: 9.129, longitude: 79.745 };
const LIMIT_NEAR_OUJDA = { latitude: 34.66, longitude: -1.82 };
const SEOUL = { latitude: 37.566, longitude: 126.9784 };
const TARIFA = { latitude: 36.01393, longitude: -5.60695 };

function findNearestPlace(point, eclipseId = '2027-08-02') {
  const town = findNearestSafeTown(getEclipse(eclipseId), resolveCoordinates(point));
  return town && getSafeTownLocation(town).place;
}

test.each([
  ['on the limit', 'Yunquera', NORTHERN_LIMIT],
  ['officially total but outside the path', 'Málaga', NORTH_MALAGA],
  ['officially partial but inside the path', 'Roquetas de Mar', EAST_ALMERIA],
])('the nearest safe town to a location that is %s is %s', (_title, expected, point) => {
  expect(findNearestPlace(point).name.en).toBe(expected);
});

test.each([
  ['Benidorm', 'ES', BENIDORM],
  ['Figuig', 'MA', FIGUIG],
])('the safe town for %s is in %s although Algeria has a closer one', (_name, expected, point) => {
  expect(findNearestPlace(point).countryCode).toBe(expected);
});

test.each([
  ['in Chile, across a land border', 'AR', LIMIT_IN_PATAGONIA, '2027-02-06'],
  ['in Sri Lanka, not across the strait', 'LK', LIMIT_NEAR_MANNAR, '2031-05-21'],
  ['in Morocco, not across the closed border', 'MA', LIMIT_NEAR_OUJDA, '2027-08-02'],
])('on the limit %s, the safe town is in %s', (_title, expected, point, eclipseId) => {
  expect(findNearestPlace(point, eclipseId).countryCode).toBe(expected);
});

test('there is no safe town for Seoul, whose country has none', () => {
  expect(findNearestPlace(SEOUL, '2035-09-02')).toBeNull();
});

test('there is no safe town for Kherson, because a front line divides its country', () => {
  expect(findNearestPlace(findLocation('Kherson'), '2030-06-01')).toBeNull();
});

test('there is no safe town for a good location', () => {
  expect(findNearestPlace(TARIFA)).toBeNull();
});

test('there is no safe town more than 500 km from the path', () => {
  expect(findNearestPlace(findLocation('Bilbao'))).toBeNull();
});

test('a town across the sea is marked where the island has none', () => {
  const town = findNearestSafeTown(getEclipse('2030-06-01'), findLocation('Heraklion'));

  expect(town.isReachableByLand).toBe(false);
});

test('findSafeTownsWithin lists the nearest first', () => {
  const distancesKm = findSafeTownsWithin(ECLIPSE_2027, resolveCoordinates(TARIFA), 60).map(
    ({ distanceKm }) => distanceKm,
  );

  expect(distancesKm).toEqual([...distancesKm].sort((first, second) => first - second));
});

test('findSafeTownsWithin omits Ceuta and Tangier, across the Strait from Tarifa', () => {
  const latitudes = findSafeTownsWithin(ECLIPSE_2027, resolveCoordinates(TARIFA), 60).map(
    ({ latitude }) => latitude,
  );

  expect(Math.min(...latitudes)).toBeCloseTo(36.01, 2);
});
