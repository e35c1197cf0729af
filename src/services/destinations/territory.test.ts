import { findLocation } from '../../../dev/sampleLocations';
import { resolveCoordinates } from '@/services/location/resolveLocation';

import { findTerritory, isBorderClosed } from './territory';

const getLandmassId = (text) => findTerritory(findLocation(text)).landmassId;

test.each([
  ['Cádiz', 'Madrid'],
  ['Palma', 'Sóller'],
  ['Es Molinar', 'Palma'],
  ['Fukuoka', 'Tokyo'],
  ['Shosanbetsu', 'Sapporo'],
])('%s and %s are on one landmass', (first, second) => {
  expect(getLandmassId(first)).toBe(getLandmassId(second));
});

test.each([
  ['Ceuta', 'Algeciras'],
  ['Palma', 'Valencia'],
  ['Palma', 'Maó'],
  ['Ibiza', 'Formentera'],
])('%s and %s are on different landmasses', (first, second) => {
  expect(getLandmassId(first)).not.toBe(getLandmassId(second));
});

test('a location in Algeria is in Algeria although its nearest town is Figuig', () => {
  const location = resolveCoordinates({ latitude: 32.15, longitude: -1.1 });

  expect([location.place.countryCode, findTerritory(location).countryCode]).toEqual(['MA', 'DZ']);
});

test('a location in Congo is in Congo although every town near it is in Zambia', () => {
  const location = resolveCoordinates({ latitude: -9, longitude: 28.5 });

  expect(findTerritory(location).countryCode).toBe('CD');
});

test('the middle of the Pacific has no territory', () => {
  expect(findTerritory(resolveCoordinates({ latitude: -48, longitude: -123 }))).toBeNull();
});

test.each([
  ['MA', 'DZ', true],
  ['DZ', 'MA', true],
  ['KR', 'KP', true],
  ['KP', 'KP', false],
  ['ES', 'PT', false],
])('isBorderClosed(%s, %s) is %s', (first, second, expected) => {
  expect(isBorderClosed(first, second)).toBe(expected);
});
