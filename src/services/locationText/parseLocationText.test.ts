import fc from 'fast-check';

import { TARIFA_POINT } from '../../../test/locations';

import { parseLocationText } from './parseLocationText';

const PIN_LINK = 'https://maps.google.com/?q=36.0143,-5.6044';

function parseText(text: string) {
  return parseLocationText(text, () => null);
}

test.each([
  `[2/8/27, 9:15] Ana: nos vemos aquí ${PIN_LINK} a las 10.30`,
  `ubicación: ${PIN_LINK}.`,
  `Mira (${PIN_LINK})`,
  `«${PIN_LINK}»`,
  `*${PIN_LINK}*`,
  `_${PIN_LINK}_`,
  `<${PIN_LINK}>`,
  `[Tarifa](${PIN_LINK})`,
  `aquí${PIN_LINK}📍`,
  `\u200E${PIN_LINK}\n`,
  'https://maps.google.com/?q=36.0143, -5.6044',
  'https://www.openstreetmap.org/?mlat=36.0143&amp;mlon=-5.6044',
  'HTTPS://MAPS.GOOGLE.COM/?Q=36.0143,-5.6044',
  'maps.google.com/?q=36.0143,-5.6044',
  'google.es/maps/place/Playa Chica/@36.2,-5.9,9z/data=!3d36.0143!4d-5.6044',
  `https://example.org/eclipse ${PIN_LINK} https://maps.app.goo.gl/abc`,
  'Tarifa\ngeo:36.0143,-5.6044?z=15\nhttps://osmand.net/map?pin=36.0143,-5.6044',
])('the link in %j is read', (text) => {
  expect(parseText(text)).toEqual({ kind: 'coordinates', source: 'link', point: TARIFA_POINT });
});

test.each(['https://maps.app.goo.gl/abc', 'https://www.google.com/maps/@36.7,-5.8,9z'])(
  'coordinates beside %s have priority',
  (link) => {
    expect(parseText(`36.0143, -5.6044 ${link}`)).toMatchObject({ point: TARIFA_POINT });
  },
);

test('a name beside a short link does not hide the cause', () => {
  expect(parseText('Bar Tarifa 2\nhttps://maps.app.goo.gl/abc')).toMatchObject({
    reason: 'shortLink',
  });
});

test('links to two different pins are rejected', () => {
  expect(parseText(`${PIN_LINK} geo:37.3886,-5.9823`)).toMatchObject({
    reason: 'severalLocations',
  });
});

test.each(['Tarifa', 'S.Sebastian/Donostia', 'Alacant/Alicante', 'C/ Mayor 3, Tarifa', 'Vigeo:1'])(
  '"%s" is not a location text',
  (text) => {
    expect(parseText(text)).toBeNull();
  },
);

test('a text of 4,000 characters is read', () => {
  expect(parseText(`${PIN_LINK}&a=`.padEnd(4000, 'a'))).toMatchObject({ point: TARIFA_POINT });
});

test('a text of 4,001 characters is rejected', () => {
  expect(parseText(`${PIN_LINK}&a=`.padEnd(4001, 'a'))).toMatchObject({ reason: 'textTooLong' });
});

describe('umbrario:// links', () => {
  test('a link gives its point and its eclipse', () => {
    expect(parseText('umbrario://place?lat=36.0143&lon=-5.6044&eclipse=2027-08-02')).toMatchObject({
      point: TARIFA_POINT,
      eclipseId: '2027-08-02',
    });
  });

  test.each([
    ['umbrario://place?lat=36.0143', 'malformedLink'],
    ['umbrario://place?lat=36.0143&lon=west', 'malformedLink'],
    ['umbrario://other?lat=36.0143&lon=-5.6044', 'malformedLink'],
    ['umbrario://place?lat=96&lon=-5.6044', 'latitudeOutOfRange'],
    ['umbrario://place?lat=36&lon=-5&eclipse=2027-08-03', 'unknownEclipse'],
  ])('%s is rejected as %s', (link, reason) => {
    expect(parseText(link)).toMatchObject({ reason });
  });
});

describe('properties', () => {
  const point = fc.record({
    latitude: fc.integer({ min: -9_000_000, max: 9_000_000 }).map((units) => units / 100_000),
    longitude: fc.integer({ min: -18_000_000, max: 18_000_000 }).map((units) => units / 100_000),
  });

  /** A and B are the pin's latitude and longitude; C and D those of an origin or a viewport. */
  const template = fc.constantFrom(
    'https://www.google.com/maps/dir/{C},{D}/{A},{B}/@{C},{D},9z',
    'https://www.google.com/maps/place/X/@{C},{D},9z/data=!3d{C}!4d{D}!3m1!3d{A}!4d{B}',
    'https://www.google.com/maps/dir/X/Y/data=!1m3!2m2!1d{D}!2d{C}!1m3!2m2!1d{B}!2d{A}',
    'https://maps.apple.com/?saddr={C},{D}&daddr={A},{B}',
    'https://www.openstreetmap.org/?mlat={A}&mlon={B}#map=9/{C}/{D}',
    'https://www.waze.com/live-map/directions?from=ll.{C}%2C{D}&to=ll.{A}%2C{B}',
    'https://www.bing.com/maps?cp={C}~{D}&sp=point.{A}_{B}_X',
    'https://osmand.net/map?pin={A},{B}#9/{C}/{D}',
    'geo:{C},{D}?q={A},{B}(X)',
    'umbrario://place?lat={A}&lon={B}',
  );

  function fillTemplate(link: string, pin, other) {
    const values = { A: pin.latitude, B: pin.longitude, C: other.latitude, D: other.longitude };
    return link.replace(/{(\w)}/g, (_, key) => String(values[key]));
  }

  test('the pin is read whatever other position the link holds', () => {
    fc.assert(
      fc.property(template, point, point, (link, pin, other) => {
        expect(parseText(`Ana: ${fillTemplate(link, pin, other)} ok?`)).toMatchObject({
          point: pin,
        });
      }),
      { numRuns: 500 },
    );
  });

  test('a link with arbitrary characters inserted gives an error or a point in range', () => {
    const insertion = fc.oneof(fc.string(), fc.string({ unit: 'binary' }), fc.constant('%E0%'));
    fc.assert(
      fc.property(template, point, insertion, fc.nat(90), (link, pin, characters, index) => {
        const text = fillTemplate(link, pin, pin);
        const result = parseText(text.slice(0, index) + characters + text.slice(index));
        if (result?.kind !== 'coordinates') return true;
        return Math.abs(result.point.latitude) <= 90 && Math.abs(result.point.longitude) <= 180;
      }),
      { numRuns: 1000 },
    );
  });
});
