import fc from 'fast-check';

import { parseCoordinates } from './parseCoordinates';

function expectPoint(text: string, latitude: number, longitude: number) {
  expect(parseCoordinates(text)).toEqual({
    kind: 'coordinates',
    source: 'coordinates',
    point: { latitude: expect.closeTo(latitude, 8), longitude: expect.closeTo(longitude, 8) },
  });
}

function formatDms(arcseconds: number, hemispheres: string) {
  const magnitude = Math.abs(arcseconds);
  const [degrees, minutes] = [Math.floor(magnitude / 3600), Math.floor(magnitude / 60) % 60];
  return `${degrees}°${minutes}'${magnitude % 60}"${hemispheres[arcseconds < 0 ? 1 : 0]}`;
}

test.each([
  '36.5, -6.25',
  '36.5,-6.25',
  '36.5 -6.25',
  '36,5 -6,25',
  '36,5, -6,25',
  '36,5,-6,25',
  '36,5; -6,25',
  '(+36.5, −6.25)',
  '36.5° N, 6.25° W',
  '36.5 N, -6.25 E',
  '36,5n 6,25o',
  'N36.5W6.25',
  '6.25 W 36.5 N',
  '36°30\'00"N 6°15\'00"W',
  '36º 30′ 0″ N, 6º 15′ 0″ O',
  "36°30'0''N 6°15'0''W",
  "N 36° 30.0' W 006° 15.0'",
  '36 30 0 N 6 15 0 W',
  '36:30:00 -6:15:00',
  'lat: 36.5, lng: -6.25',
  'lng -6.25 lat 36.5',
  '{"lat":36.5,"lng":-6.25}',
  '@36.5,-6.25,15z',
  'GPS: 36.5, -6.25',
  '📍 36.5, -6.25',
  '36.5 north 6.25 west',
  '36,5 norte 6,25 oeste',
  '36 deg 30\' 0.00" N, 6 deg 15\' 0.00" W',
  '36d30m00sN 6d15m00sW',
  '36-30-00N 006-15-00W',
  '363000N 0061500W',
  '+36.5-006.25/',
  '٣٦٫٥، -٦٫٢٥',
  '36.5° شمالاً، 6.25° غرباً',
  '36.5 شمال 6.25 غرب',
  '３６.５, -６.２５',
])('%s is 36.5° north and 6.25° west', (text) => {
  expectPoint(text, 36.5, -6.25);
});

test.each([
  "36'5, -6'25",
  "36'5 -6'25",
  "36'5° N 6'25° O",
  "36'5N 6'25W",
  "36°30'00 N 6°15'00 W",
  "36 30'00 N 6 15'00 W",
  'norte 36,5 oeste 6,25',
  'Latitud: 36,5 Longitud: -6,25',
  'Latitude 36.5° N\nLongitude 6.25° W',
  'X: -6.25 Y: 36.5',
  'Lon/Lat: -6.25, 36.5',
  'Longitud, latitud: -6,25 36,5',
  'Longitude -6.25 and Latitude 36.5',
  'Latitud 36,5 y longitud -6,25',
  '36.5 y -6.25',
  '36.5|-6.25',
  `36º30'00'0"N 6º15'00'0"O`,
  "36º 30'000' N 6º 15'000' O",
  'POINT(-6.25 36.5)',
  '{"type":"Point","coordinates":[-6.25,36.5]}',
])('the notation %s is 36.5° north and 6.25° west', (text) => {
  expectPoint(text, 36.5, -6.25);
});

test.each([
  '36.5, -6.25, 12 m',
  '36.5,-6.25,12m',
  '36.5,-6.25,12',
  '36.5 -6.25 12.5',
  '36.5000,-6.2500,-12.345',
  '36,5 -6,25 1.200 msnm',
  '36.5, -6.25 (±8 m)',
  '36.5, -6.25, -3 m',
  "36°30' -6°15' 12 m",
  `36°30'00"N 6°15'00"W 40 ft`,
  'lat 36.5 lon -6.25 alt 12',
  'Elevation: 12 m, Longitude: -6.25, Latitude: 36.5',
])('the altitude or accuracy in %s is ignored', (text) => {
  expectPoint(text, 36.5, -6.25);
});

test.each([
  'Tarifa 36.5, -6.25',
  'Tarifa: 36,5 -6,25',
  'Tarifa,36.5,-6.25',
  'Tarifa - 36.5, -6.25',
  '36.5, -6.25 (Tarifa)',
  '36.5, -6.25 Playa Sur',
  'Playa Sur 36.5, -6.25',
  '36.5, -6.25 este domingo',
  '02.08.2027 Tarifa 36.5, -6.25',
  'Camping 2 36.5, -6.25',
  'Mirador N-340 km 78: 36.5, -6.25',
  "Ana's 36.5, -6.25",
  'Long Beach 36.5, -6.25',
  `Tarifa 36°30'00"N 6°15'00"W`,
  'Tarifa N 36° 30.0 W 6° 15.0',
  'Tarifa 36 30 00 N 6 15 00 W',
  '[2/8/27, 9:15] Ana: nos vemos en 36.5, -6.25 a las 10:30 👍',
  'الأقصر 36.5, -6.25',
])('the label in %s is ignored', (text) => {
  expectPoint(text, 36.5, -6.25);
});

test('of two notations of one position, the more precise is used', () => {
  expectPoint('36°01′N 5°36′W / 36.0143, -5.6044', 36.0143, -5.6044);
});

test('two different positions are rejected', () => {
  expect(parseCoordinates('36.0143, -5.6044 37.3886, -5.9823')).toMatchObject({
    reason: 'severalLocations',
  });
});

test('coordinates beside a label are checked for range', () => {
  expect(parseCoordinates('Sydney 151.2, -33.8')).toMatchObject({ reason: 'latitudeOutOfRange' });
});

test.each([
  'Tarifa 36.0143, 5.6044 oeste',
  '36.0143, 5.6044 oeste de Tarifa',
  'Tarifa S 36.0143, 5.6044',
  '3 6.0143, -5.6044',
  'at 10.30, 36.0143, -5.6044',
])('no part of the position in %s is discarded as a label', (text) => {
  expect(parseCoordinates(text)).toMatchObject({ reason: 'ambiguousCoordinates' });
});

test.each([
  ['36.5297, -6.29z9', '-6.29z9'],
  ['36.5297, -6x', '-6x'],
  ['36.5297,6.29z9', '6.29z9'],
  ['36.5297, -6.29O9', '-6.29o9'],
  ['3x6.5297, -6.2929', '3x6.5297'],
  ['36.52.97, -6.2929', '36.52.97'],
  ['36.5297, -6..2929', '-6..2929'],
  ['Cádiz 36.5297, -6.29?9', '-6.29?9'],
])('%s has the malformed number %s', (text, value) => {
  expect(parseCoordinates(text)).toEqual({ kind: 'invalid', reason: 'malformedNumber', value });
});

test('a minus sign applies to the minutes of an angle under one degree', () => {
  expectPoint("39°30' -0°30'", 39.5, -0.5);
});

test('the zero before a decimal point is optional', () => {
  expectPoint('39.5, -.3', 39.5, -0.3);
});

test('the poles and the antimeridian are in range', () => {
  expectPoint('-90, 180', -90, 180);
});

test.each([
  ['91, 0', 'latitudeOutOfRange', '91'],
  ['10 E 95,5 S', 'latitudeOutOfRange', '95,5 S'],
  ['0, -180.1', 'longitudeOutOfRange', '-180.1'],
  ["36°60'N 6°15'W", 'minutesOutOfRange', '60'],
  ['36°30\'75"N 6°15\'0"W', 'secondsOutOfRange', '75'],
])('%s is rejected as %s with the value %s', (text, reason, value) => {
  expect(parseCoordinates(text)).toEqual({ kind: 'invalid', reason, value });
});

test.each(['36,5,6', '36 N 6 S', '36.5 N -6.25 W'])('%s is ambiguous', (text) => {
  expect(parseCoordinates(text)).toMatchObject({ reason: 'ambiguousCoordinates', value: text });
});

test.each(['36', '36,0143', '36.5, -', '36.5 N 6.25', `36°30'00"N 6°`, '36 30 0 N 6'])(
  '%s is incomplete',
  (text) => {
    expect(parseCoordinates(text)).toMatchObject({ reason: 'incompleteCoordinates' });
  },
);

test.each([
  '',
  'Sos',
  '25 de Mayo',
  'Calle Mayor 3, 11380 Tarifa, Cádiz',
  'Carretera N-340 E-5',
  'N-340, km 78,5, Tarifa',
  'A-7 km 112.5',
  'Avenida de Andalucía 12, 3º 2ª, Cádiz',
  'Calle Real 5, 2º, 11201 Algeciras',
  'Calle Real 12B, km 3,5',
  "L'Hospitalet 08901",
])('"%s" is not taken for coordinates', (text) => {
  expect(parseCoordinates(text)).toBeNull();
});

test('decimal degrees round-trip with any decimal mark and any separator', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -900_000, max: 900_000 }),
      fc.integer({ min: -1_800_000, max: 1_800_000 }),
      fc.constantFrom('.', ',', "'"),
      fc.constantFrom(',', ', ', ' ', ';', ' / ', '\t'),
      (latitudeUnits, longitudeUnits, decimalMark, separator) => {
        const [latitude, longitude] = [latitudeUnits / 10_000, longitudeUnits / 10_000];
        const text = [latitude, longitude]
          .map((degrees) => degrees.toFixed(4).replace('.', decimalMark))
          .join(separator);
        expectPoint(text, latitude, longitude);
      },
    ),
  );
});

test('degrees, minutes and seconds round-trip in either order', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -90 * 3600, max: 90 * 3600 }),
      fc.integer({ min: -180 * 3600, max: 180 * 3600 }),
      fc.boolean(),
      fc.constantFrom('', ' ', ',', ', '),
      (latitudeArcseconds, longitudeArcseconds, isReversed, separator) => {
        const angles = [formatDms(latitudeArcseconds, 'NS'), formatDms(longitudeArcseconds, 'EW')];
        const text = (isReversed ? angles.reverse() : angles).join(separator);
        expectPoint(text, latitudeArcseconds / 3600, longitudeArcseconds / 3600);
      },
    ),
  );
});

test('no mix of digits and symbols yields a point out of range', () => {
  const token = fc.constantFrom('0', '9', '36', '181', '.', ',', ' ', ' ', '-', '°', "'", 'N', 'W');
  fc.assert(
    fc.property(fc.string({ unit: token, maxLength: 8 }), (text) => {
      const result = parseCoordinates(text);
      if (result?.kind !== 'coordinates') return true;
      return Math.abs(result.point.latitude) <= 90 && Math.abs(result.point.longitude) <= 180;
    }),
    { numRuns: 3000 },
  );
});

const decimalPair = fc
  .tuple(
    fc.integer({ min: -900_000, max: 900_000 }),
    fc.integer({ min: -1_800_000, max: 1_800_000 }),
  )
  .map((units) => units.map((value) => value / 10_000));

test('a label before or after decimal degrees never changes the point', () => {
  const label = fc.stringMatching(/^[A-Z][aeiou][bcdfg][a-z]{0,6}(?: [A-Z][aeiou][bcdfg]{1,3})?$/);
  fc.assert(
    fc.property(decimalPair, label, fc.boolean(), ([latitude, longitude], name, isLabelFirst) => {
      fc.pre(!/^(?:sud|deg)\b|\bsud$/i.test(name));
      const parts = [name, `${latitude.toFixed(4)}, ${longitude.toFixed(4)}`];
      expectPoint((isLabelFirst ? parts : parts.reverse()).join(' '), latitude, longitude);
    }),
  );
});

test('a stray character between two digits never yields a point', () => {
  fc.assert(
    fc.property(decimalPair, fc.nat(), fc.constantFrom(...'azxqo?*_#'), (pair, seed, character) => {
      const text = pair.map((angleDeg) => angleDeg.toFixed(4)).join(', ');
      const indices = [...text.matchAll(/(?<=\d)(?=\d)/g)].map(({ index }) => index);
      const index = indices[seed % indices.length];
      expect(parseCoordinates(text.slice(0, index) + character + text.slice(index))).toMatchObject({
        reason: 'malformedNumber',
      });
    }),
  );
});
