import fc from 'fast-check';

import { MAX_QUERY_LENGTH, searchLocations } from './searchLocations';

const TARIFA = { latitude: 36.0143, longitude: -5.6044 };

test('a name gives places', () => {
  expect(searchLocations('ceuta')).toMatchObject({
    kind: 'places',
    places: expect.arrayContaining([expect.objectContaining({ municipalityCode: '51001' })]),
  });
});

test('blank text gives no places', () => {
  expect(searchLocations('   ')).toEqual({ kind: 'places', places: [] });
});

test('coordinates give a point', () => {
  expect(searchLocations('36,0143 -5,6044')).toEqual({ kind: 'coordinates', point: TARIFA });
});

test('a maps link gives its point, however long it is', () => {
  const link = `https://www.google.com/maps/place/${'a'.repeat(200)}/data=!3d36.0143!4d-5.6044`;
  expect(searchLocations(link)).toEqual({ kind: 'coordinates', point: TARIFA });
});

test('the coordinates of a link are checked like typed ones', () => {
  expect(searchLocations('geo:95,0')).toMatchObject({ reason: 'latitudeOutOfRange', value: '95' });
});

test('a shortened link is rejected', () => {
  expect(searchLocations('https://maps.app.goo.gl/abc')).toMatchObject({
    reason: 'linkWithoutCoordinates',
  });
});

test('a query is rejected from one character over the limit', () => {
  expect(searchLocations('a'.repeat(MAX_QUERY_LENGTH)).kind).toBe('places');
  expect(searchLocations('a'.repeat(MAX_QUERY_LENGTH + 1))).toMatchObject({ reason: 'tooLong' });
});

test('no text makes the search throw', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (text) => {
      expect(() => searchLocations(text)).not.toThrow();
    }),
  );
});
