import fc from 'fast-check';
import { find as findReferenceZones } from 'geo-tz/all';

import { correctTimeZone, findTimeZone } from './timeZones';

const NEMURO = { latitude: 43.32361, longitude: 145.575 };

test.each([
  ['Nemuro, beside the Kuril Islands', NEMURO.latitude, NEMURO.longitude, 'Asia/Tokyo'],
  ['southern Queensland', -28.16, 145.047, 'Australia/Brisbane'],
  ['Broken Hill', -31.95, 141.45, 'Australia/Broken_Hill'],
  ['Coolangatta', -28.168, 153.536, 'Australia/Brisbane'],
  ['Tweed Heads, 1 km from Coolangatta', -28.178, 153.54, 'Australia/Sydney'],
  ['Gibraltar airport', 36.1525, -5.347, 'Europe/Gibraltar'],
  ['La Línea, 400 m from Gibraltar', 36.159, -5.348, 'Europe/Madrid'],
  ['Valença', 42.028, -8.643, 'Europe/Lisbon'],
  ['Tui, 2 km from Valença', 42.047, -8.645, 'Europe/Madrid'],
  ['Tornio, outside every central path', 65.849, 24.146, 'Europe/Helsinki'],
  ['Haparanda, 2 km from Tornio', 65.835, 24.13, 'Europe/Stockholm'],
  ['the sea 100 km off Lisbon', 38.7, -10.6, 'Europe/Lisbon'],
  ['the middle of the Atlantic', 30, -45, 'Etc/GMT+3'],
  ['the antimeridian from the west', 30, 180, 'Etc/GMT-12'],
  ['the antimeridian from the east', 30, -180, 'Etc/GMT+12'],
  ['the North Pole', 90, 0, 'Etc/GMT'],
])('%s (%d, %d) is in %s', (_, latitude, longitude, expectedTimeZone) => {
  expect(findTimeZone({ latitude, longitude })).toBe(expectedTimeZone);
});

test('the zone equals that of geo-tz on land 1.5 km or more from a border', () => {
  const latitudeDeg = fc.integer({ min: -55_000, max: 60_000 }).map((units) => units / 1000);
  const longitudeDeg = fc.integer({ min: -179_000, max: 179_000 }).map((units) => units / 1000);
  const offsetsDeg = [-0.03, 0, 0.03];
  fc.assert(
    fc.property(fc.noBias(latitudeDeg), fc.noBias(longitudeDeg), (latitude, longitude) => {
      const [expectedZone, ...nearbyZones] = offsetsDeg.flatMap((north) =>
        offsetsDeg.map((east) => findReferenceZones(latitude + north, longitude + east)[0]),
      );
      fc.pre(
        !expectedZone.startsWith('Etc/') && nearbyZones.every((zone) => zone === expectedZone),
      );
      expect(findTimeZone({ latitude, longitude })).toBe(expectedZone);
    }),
    { numRuns: 300 },
  );
});

test('stored coordinates get the zone of their position', () => {
  const location = { ...NEMURO, kind: 'coordinates', timeZone: 'Asia/Ust-Nera' };
  expect(correctTimeZone(location)).toEqual({ ...location, timeZone: 'Asia/Tokyo' });
});

test('a stored gazetteer place keeps its zone', () => {
  const location = { latitude: 43.8, longitude: 87.6, kind: 'place', timeZone: 'Asia/Urumqi' };
  expect(correctTimeZone(location).timeZone).toBe('Asia/Urumqi');
});
