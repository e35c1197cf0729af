import { findLocation } from '../../../dev/sampleLocations';
import { NEAR_BARBATE, NORTH_MALAGA, NORTHERN_LIMIT } from '../../../test/locations';
import { getEclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { findDestinations } from '@/services/destinations/findDestinations';
import { Formatter } from '@/services/i18n/formatter';
import { resolveCoordinates } from '@/services/location/resolveLocation';
import { getLocationSummary } from '@/services/verdict/locationSummary';

import { formatPinCard, formatPinSubtitle } from './pinCardText';

const format = new Formatter('en', true);
const NORTH_MADRID = { latitude: 40.58, longitude: -3.76 };

function replaceSpaces(text: string) {
  return text.replaceAll('\u00A0', ' ');
}

function formatLines(eclipseId: string, location: ObserverLocation) {
  const eclipse = getEclipse(eclipseId);
  const summary = getLocationSummary(eclipse, location);
  const text = formatPinCard(format, summary, findDestinations(eclipse, location));
  const lines =
    text.kind === 'mismatch' ? [text.official, text.computed] : [text.headline, text.detail ?? ''];
  return lines.map(replaceSpaces);
}

describe('formatPinCard', () => {
  it('gives the duration and the start of totality inside the path', () => {
    expect(formatLines('2027-08-02', resolveCoordinates(NEAR_BARBATE))).toEqual([
      'Total · 4 min 24 s',
      'Totality begins at 10:45:02 · Sun 37° high',
    ]);
  });

  it('gives the obscuration and the first contact outside the path', () => {
    expect(formatLines('2027-08-02', findLocation('Madrid'))).toEqual([
      'Partial · 86.2% covered',
      expect.stringMatching(/^Eclipse begins at 09:4\d:\d\d · Sun 27° high$/),
    ]);
  });

  it('gives the reason and no duration on the limit', () => {
    expect(formatLines('2027-08-02', resolveCoordinates(NORTHERN_LIMIT))).toEqual([
      'On the limit',
      expect.stringContaining('too close to say'),
    ]);
  });

  it('gives both parts of a mismatch', () => {
    expect(formatLines('2027-08-02', resolveCoordinates(NORTH_MALAGA))).toEqual([
      'Málaga: Total (official)',
      expect.stringMatching(/^This spot is 3\.\d km outside the path: no totality here$/),
    ]);
  });

  it('gives the nearest open view where hills hide annularity', () => {
    expect(formatLines('2028-01-26', findLocation('Barcelona'))).toEqual([
      'Annular, but behind hills',
      expect.stringMatching(/^Nearest open view: \d\.\d km S/),
    ]);
  });

  it('warns of a low Sun where the skyline is unknown', () => {
    expect(formatLines('2026-08-12', findLocation('Palma'))[1]).toMatch(
      /^You need a clear horizon/,
    );
  });

  it('warns of a low Sun on the limit', () => {
    expect(formatLines('2026-08-12', findLocation('BIO'))).toEqual([
      'On the limit',
      expect.stringMatching(/\. You need a clear horizon\.$/),
    ]);
  });

  it('warns of a low Sun in a mismatch', () => {
    expect(formatLines('2026-08-12', resolveCoordinates(NORTH_MADRID))).toEqual([
      'Madrid: Partial (official)',
      expect.stringMatching(/inside the path.*\. You need a clear horizon$/),
    ]);
  });

  it('gives the reason where the eclipse is not visible', () => {
    expect(formatLines('2027-08-02', findLocation('Sydney'))).toEqual([
      'Not visible',
      expect.stringMatching(/below the horizon|does not reach/),
    ]);
  });
});

describe('formatPinSubtitle', () => {
  it('says that a pin is at sea', () => {
    const location = resolveCoordinates({ latitude: 36, longitude: -4.5 });
    expect(replaceSpaces(formatPinSubtitle(format, location, true))).toBe(
      'At sea · 36.0000° N, 4.5000° W',
    );
  });

  it('gives the accuracy of an approximate position', () => {
    const location = resolveCoordinates(NEAR_BARBATE, { elevationM: null, accuracyM: 3000 });
    expect(replaceSpaces(formatPinSubtitle(format, location, false))).toMatch(/ · ± 3(\.0)? km$/);
  });
});
