import fc from 'fast-check';

import { TARIFA_POINT } from '../../../test/locations';

import { getResultLocations } from './resultLocations';
import { searchLocations } from './searchLocations';

const findFirstLocation = (text: string) => getResultLocations(searchLocations(text))[0];

test('a name gives places', () => {
  expect(findFirstLocation('ceuta').municipalityCode).toBe('51001');
});

test('blank text gives no places', () => {
  expect(searchLocations('   ')).toEqual({ kind: 'places', matches: [] });
});

test.each([
  ['Ronda, Cádiz', 'Ronda'],
  ['ronda cadiz españa', 'Ronda'],
  ['Calle Mayor 3, Ronda, Italia', 'Ronda'],
  ['Francia Tarifa', 'Tarifa'],
  ['Toledo, Sevilla', 'Toledo'],
])('"%s" has no match and names %s as outside its area', (text, expectedName) => {
  expect(searchLocations(text)).toMatchObject({
    matches: [],
    placeOutsideArea: { name: { en: expectedName } },
  });
});

test('unknown words name no place outside an area', () => {
  expect(searchLocations('qqqzzz xxxwww')).toEqual({ kind: 'places', matches: [] });
});

test('coordinates give a point', () => {
  expect(findFirstLocation('36,0143 -5,6044')).toMatchObject(TARIFA_POINT);
});

test('a maps link is exempt from the length limit of a name', () => {
  const link = `https://www.google.com/maps/place/${'a'.repeat(200)}/data=!3d36.0143!4d-5.6044`;
  expect(findFirstLocation(link)).toMatchObject(TARIFA_POINT);
});

test('the viewport of a link is marked', () => {
  expect(searchLocations('https://www.google.com/maps/@36.0143,-5.6044,12z')).toMatchObject({
    isViewport: true,
  });
});

test('a link that names a place searches that name', () => {
  expect(findFirstLocation('https://maps.google.com/?q=Ceuta').municipalityCode).toBe('51001');
});

test('a link that names an unknown place is rejected', () => {
  expect(searchLocations('https://maps.google.com/?q=qqqzzz')).toMatchObject({
    reason: 'linkWithoutCoordinates',
  });
});

test('a bare postcode is rejected as such', () => {
  expect(searchLocations('11380')).toMatchObject({ reason: 'postcode' });
});

test('a query of 100 characters is searched', () => {
  expect(searchLocations('a'.repeat(100)).kind).toBe('places');
});

test('a query of 101 characters is rejected', () => {
  expect(searchLocations('a'.repeat(101))).toMatchObject({ reason: 'tooLong' });
});

test('no text makes the search throw', () => {
  const anyWord = fc.constantFrom(
    ...['calle', 'de', 'la', 'playa', 'airport', 'Cádiz', 'tarrifa', 'constructor', '3', ',', '('],
  );
  const anyPhrase = fc.array(anyWord).map((words) => words.join(' '));
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' }), anyPhrase), (text) => {
      expect(() => searchLocations(text)).not.toThrow();
    }),
    { numRuns: 300 },
  );
});
