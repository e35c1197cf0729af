import fc from 'fast-check';

import { findLocation } from '../../../dev/sampleLocations';
import { anywhereArbitrary } from '../../../test/eclipseArbitraries';
import { NORTH_MALAGA, NORTHERN_LIMIT } from '../../../test/locations';
import { getEclipse } from '@/db/eclipses';
import { Formatter } from '@/services/i18n/formatter';
import { resolveCoordinates } from '@/services/location/resolveLocation';
import { parseLocationText } from '@/services/locationText/parseLocationText';
import { LANGUAGES } from '@/utils/language';

import { resolveLinkedLocation } from './linkedLocation';
import { buildCalendarEvent, formatShareMessage } from './sharedText';

const ENGLISH = new Formatter('en', true);
const TARIFA = findLocation('Tarifa');

const SPECIAL_LABELS = [
  '{{link}} $t(sharing.share) $& $1',
  '<b>A & B</b>?q=1#2',
  '40.4168, -3.7038',
  'geo:40.4168,-3.7038',
  'https://maps.google.com/?q=40.4,-3.7',
  'umbrario://place?lat=40.4&lon=-3.7',
];

function createSharedLocation(location, eclipseId = '2027-08-02', title = 'Tarifa') {
  return { eclipse: getEclipse(eclipseId), location, title };
}

describe('the message', () => {
  test('has the name, date, verdict, times, direction, filter rule and links', () => {
    expect(
      formatShareMessage(ENGLISH, createSharedLocation(TARIFA))
        .replaceAll('\u00A0', ' ')
        .split('\n'),
    ).toEqual([
      'Tarifa',
      'Solar eclipse, Monday 2 August 2027',
      'Total · 4 min 39 s',
      '',
      'Local times (UTC+2):',
      '09:40:54 Eclipse begins',
      '10:45:09 Totality begins',
      '10:47:28 Maximum',
      '10:49:48 Totality ends',
      '12:00:46 Eclipse ends',
      '',
      'Where to look: east (E 95°), 38° high.',
      'Look only through ISO 12312-2 eclipse glasses, except while the Sun is completely covered. Put them back on before it reappears.',
      '',
      'Map: https://www.google.com/maps/search/?api=1&query=36.01393%2C-5.60695',
      'In Umbrario: umbrario://place?lat=36.01393&lon=-5.60695&eclipse=2027-08-02',
    ]);
  });

  test.each([
    ['a mismatch', resolveCoordinates(NORTH_MALAGA), '2027-08-02', /3\.5\skm outside the path/],
    ['the skyline', findLocation('Barcelona'), '2028-01-26', /Hills hide the ring here/],
    ['the local date', findLocation('Anchorage'), '2029-06-12', /Monday 11 June 2029/],
    ['an invisible eclipse', findLocation('Madrid'), '2027-02-06', /Not visible/],
  ])('reports %s', (_, location, eclipseId, expectedText) => {
    expect(formatShareMessage(ENGLISH, createSharedLocation(location, eclipseId))).toMatch(
      expectedText,
    );
  });

  test.each([
    ['a partial eclipse', findLocation('Madrid'), '2027-08-02'],
    ['an annular eclipse', findLocation('Sevilla'), '2028-01-26'],
    ['a mismatch', resolveCoordinates(NORTH_MALAGA), '2027-08-02'],
    ['the limit', resolveCoordinates(NORTHERN_LIMIT), '2027-08-02'],
  ])('allows no unfiltered viewing for %s', (_, location, eclipseId) => {
    expect(formatShareMessage(ENGLISH, createSharedLocation(location, eclipseId))).toContain(
      'no safe moment',
    );
  });

  test.each(SPECIAL_LABELS)('differs only in its first line with the label %s', (label) => {
    expect(formatShareMessage(ENGLISH, createSharedLocation(TARIFA, '2027-08-02', label))).toBe(
      label + formatShareMessage(ENGLISH, createSharedLocation(TARIFA, '2027-08-02', '')),
    );
  });
});

describe.each(LANGUAGES)('a message in language %s', (language) => {
  const label = fc.oneof(fc.constantFrom(...SPECIAL_LABELS), fc.string({ unit: 'grapheme' }));
  /** A single-line field replaces or removes line breaks. */
  const lineBreak = fc.constantFrom('\n', '\r\n', ' ', '');

  test('parses back to its location and eclipse', () => {
    fc.assert(
      fc.property(
        anywhereArbitrary,
        label,
        lineBreak,
        ({ eclipse, observer }, title, separator) => {
          const shared = { eclipse, location: resolveCoordinates(observer), title };
          const message = formatShareMessage(new Formatter(language, true), shared);
          expect(parseLocationText(message.replaceAll('\n', separator), () => null)).toMatchObject({
            eclipseId: eclipse.id,
            point: {
              latitude: expect.closeTo(observer.latitude, 4),
              longitude: expect.closeTo(observer.longitude, 4),
            },
          });
        },
      ),
    );
  });

  test('parses back from its map link when the app link is cut off', () => {
    const lines = formatShareMessage(
      new Formatter(language, true),
      createSharedLocation(TARIFA),
    ).split('\n');
    expect(parseLocationText(lines.slice(0, -1).join('\n'), () => null)).toMatchObject({
      point: { latitude: TARIFA.latitude, longitude: TARIFA.longitude },
    });
  });
});

describe('the calendar event', () => {
  test('spans the eclipse in the time zone of the location', () => {
    expect(buildCalendarEvent(ENGLISH, createSharedLocation(TARIFA))).toMatchObject({
      startMs: expect.closeTo(Date.parse('2027-08-02T07:40:54Z'), -3),
      endMs: expect.closeTo(Date.parse('2027-08-02T10:00:46Z'), -3),
      timeZone: 'Europe/Madrid',
    });
  });

  test.each(SPECIAL_LABELS)('has the label %s in its title as text', (label) => {
    expect(
      buildCalendarEvent(ENGLISH, createSharedLocation(TARIFA, '2027-08-02', label)).title,
    ).toBe(`Solar eclipse · ${label} · Total · 4\u00A0min\u00A039\u00A0s`);
  });

  test('has no label in its notes', () => {
    const { notes } = buildCalendarEvent(
      ENGLISH,
      createSharedLocation(TARIFA, '2027-08-02', '<b>Camp</b>'),
    );
    expect(notes).not.toContain('Camp');
  });

  test('is null where the eclipse is not visible', () => {
    expect(
      buildCalendarEvent(ENGLISH, createSharedLocation(findLocation('Madrid'), '2027-02-06')),
    ).toBeNull();
  });
});

test('the position of a shared town resolves to that town', () => {
  expect(resolveLinkedLocation({ latitude: TARIFA.latitude, longitude: TARIFA.longitude })).toEqual(
    TARIFA,
  );
});

test('a position 20 m from a town resolves to coordinates', () => {
  const point = { latitude: TARIFA.latitude + 0.0002, longitude: TARIFA.longitude };
  expect(resolveLinkedLocation(point).kind).toBe('coordinates');
});

test('a link to a beach opens as that beach', () => {
  const location = resolveLinkedLocation({ latitude: 36.0845, longitude: -5.767 });
  expect(location).toEqual(findLocation('Playa de Bolonia'));
});
