import fc from 'fast-check';

import { parseCoordinates } from './parseCoordinates';

function expectPoint(text: string, latitude: number, longitude: number) {
  expect(parseCoordinates(text)).toEqual({
    kind: 'coordinates',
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
  '３６.５, -６.２５',
])('%s is 36.5° north and 6.25° west', (text) => {
  expectPoint(text, 36.5, -6.25);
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

test.each(['36', '36,0143', '36.5, -', '36.5 N 6.25', '36.5 6.25 12'])(
  '%s is incomplete',
  (text) => {
    expect(parseCoordinates(text)).toMatchObject({ reason: 'incompleteCoordinates' });
  },
);

test.each(['', 'Sos', '25 de Mayo'])('"%s" is not taken for coordinates', (text) => {
  expect(parseCoordinates(text)).toBeNull();
});

test('decimal degrees round-trip with either decimal mark and any separator', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -900_000, max: 900_000 }),
      fc.integer({ min: -1_800_000, max: 1_800_000 }),
      fc.constantFrom('.', ','),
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
