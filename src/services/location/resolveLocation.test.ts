import fc from 'fast-check';

import { MADRID_POINT } from '../../../test/locations';
import { observerLocationSchema } from '@/db/observerLocation';
import { findPlace } from '@/services/search/searchPlaces';

import { createPlaceLocation, resolveCoordinates } from './resolveLocation';

const BESIDE_VELETA = { latitude: 37.056, longitude: -3.365 };
const PUIG_MAJOR = { latitude: 39.8075, longitude: 2.7933 };
const MID_ATLANTIC = { latitude: 30, longitude: -40 };

describe('municipality', () => {
  test.each([
    ['central Madrid', 40.4168, -3.7038, '28079'],
    ['the hills of Málaga, nearer to another town', 36.83, -4.42, '29067'],
    ['the seafront of Ceuta, outside its polygon', 35.88919, -5.32042, '51001'],
    ['the exclave of Llívia', 42.464, 1.98, '17094'],
    ['Las Palmas', 28.1, -15.43, '35016'],
    ['the centre of Mislata, inside the polygon of a neighbour', 39.475, -0.418, '46169'],
  ])('%s has its code', (_, latitude, longitude, expectedCode) => {
    expect(resolveCoordinates({ latitude, longitude }).municipalityCode).toBe(expectedCode);
  });

  test.each([
    ['Gibraltar airport', 36.151, -5.347],
    ['Morocco beside Melilla', 35.266, -2.935],
    ['Portugal across the river from Tui', 42.033, -8.645],
    ['the sea 5 km off Cádiz', 36.53, -6.37],
  ])('%s has none', (_, latitude, longitude) => {
    expect(resolveCoordinates({ latitude, longitude })).toMatchObject({
      municipalityCode: null,
      municipalityName: null,
    });
  });
});

describe('time zone', () => {
  test.each([
    ['Badajoz', 38.88, -6.97, 'Europe/Madrid'],
    ['Elvas', 38.88, -7.16, 'Europe/Lisbon'],
    ['Fnideq', 35.85, -5.35, 'Africa/Casablanca'],
    ['Sydney', -33.87, 151.21, 'Australia/Sydney'],
    ['the sea between València and Mallorca', 39.924, 1.4271, 'Europe/Madrid'],
    ['the mid-Atlantic', 30, -40, 'Etc/GMT+3'],
    ['the southern Indian Ocean', -35, 90, 'Etc/GMT-6'],
    ['the sea 650 km off Namibia', -28.9, 9.7, 'Etc/GMT-1'],
    ['the sea south of the Azores', 33.5, -28.3, 'Etc/GMT+2'],
    ['the Great Victoria Desert, far from any town', -28, 126, 'Australia/Perth'],
    ['the origin of the coordinates', 0, 0, 'Etc/GMT'],
  ])('%s has its zone', (_, latitude, longitude, expectedZone) => {
    expect(resolveCoordinates({ latitude, longitude }).timeZone).toBe(expectedZone);
  });
});

describe('elevation', () => {
  test('comes from the position fix, even when that is 0', () => {
    expect(resolveCoordinates(MADRID_POINT, { elevationM: 0, accuracyM: 12 })).toMatchObject({
      elevationM: 0,
      elevationSource: 'fix',
    });
  });

  test('is estimated from a nearby place when the fix has none', () => {
    const { elevationM } = resolveCoordinates(MADRID_POINT, { elevationM: null, accuracyM: 900 });
    expect(Math.abs(elevationM - 650)).toBeLessThan(40);
  });

  test('of a searched point of interest is its own', () => {
    expect(createPlaceLocation(findPlace('Veleta'))).toMatchObject({
      elevationM: 3381,
      elevationSource: 'gazetteer',
    });
  });

  test('is estimated from a point of interest that is nearer than any town', () => {
    expect(resolveCoordinates(BESIDE_VELETA)).toMatchObject({
      elevationM: 3381,
      elevationSource: 'estimate',
    });
  });

  test.each([
    ['Puig Major', 1436],
    ['Mulhacén', 3479],
    ['Teide', 3718],
    ['Toubkal', 4167],
  ])('of the summit %s is its own %d m', (text, elevationM) => {
    expect(createPlaceLocation(findPlace(text))).toMatchObject({
      elevationM,
      elevationSource: 'gazetteer',
    });
  });

  test('of coordinates on a summit is marked as an estimate', () => {
    expect(resolveCoordinates(PUIG_MAJOR)).toMatchObject({
      elevationM: 1436,
      elevationSource: 'estimate',
    });
  });

  test('is the default of 0 with no place within 10 km', () => {
    expect(resolveCoordinates({ latitude: 25.5, longitude: 31.5 })).toMatchObject({
      elevationM: 0,
      elevationSource: 'default',
    });
  });
});

describe('title', () => {
  test('is the city and not one of its districts', () => {
    const { place } = resolveCoordinates({ latitude: 40.434, longitude: -3.704 });
    expect(place?.name.en).toBe('Madrid');
  });

  test('is absent with no town within 50 km', () => {
    expect(resolveCoordinates(MID_ATLANTIC).place).toBeNull();
  });
});

test('any valid point resolves to a valid location', () => {
  const anyPoint = fc.record({
    latitude: fc.double({ min: -90, max: 90, noNaN: true }),
    longitude: fc.double({ min: -180, max: 180, noNaN: true }),
  });
  fc.assert(
    fc.property(
      anyPoint,
      (point) => observerLocationSchema.safeParse(resolveCoordinates(point)).success,
    ),
  );
});

test('a point out of range is named in the error', () => {
  expect(() => resolveCoordinates({ latitude: 91, longitude: 0 })).toThrow('latitude 91');
});

test('a searched place keeps its name, municipality and time zone', () => {
  expect(createPlaceLocation(findPlace('Cádiz'))).toMatchObject({
    kind: 'place',
    place: { name: { en: 'Cádiz', es: 'Cádiz' }, countryCode: 'ES' },
    municipalityCode: '11012',
    municipalityName: 'Cádiz',
    timeZone: 'Europe/Madrid',
  });
});
