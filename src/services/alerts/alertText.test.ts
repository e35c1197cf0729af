import { findLocation } from '../../../dev/sampleLocations';
import {
  BARCELONA,
  BRIEF_TOTALITY_2026,
  ENGLISH,
  MADRID,
  TARIFA,
} from '../../../test/alertFixtures';
import { NORTH_MALAGA_TEXT } from '../../../test/locations';
import { getEclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';

import { formatAlertTexts } from './alertText';

function formatTexts(eclipseId: string, location: ObserverLocation) {
  return formatAlertTexts(ENGLISH, getEclipse(eclipseId), location, 'Beach');
}

test('the first alert starts with the verdict', () => {
  expect(formatTexts('2027-08-02', TARIFA).dayBefore.body).toMatch(/^Total · 4\smin/);
});

test('an advance alert gives the local start time and the direction as a word', () => {
  expect(formatTexts('2027-08-02', TARIFA).hourBefore.body).toBe(
    'The eclipse begins at 09:40 (UTC+2). Find a clear view to the east.',
  );
});

test('the first alert explains a mismatch', () => {
  expect(formatTexts('2027-08-02', findLocation(NORTH_MALAGA_TEXT)).dayBefore.body).toContain(
    'Treat it as partial',
  );
});

describe.each(['dayBefore', 'hourBefore', 'tenMinBefore'] as const)('the %s alert', (kind) => {
  test('warns of the skyline', () => {
    expect(formatTexts('2028-01-26', BARCELONA)[kind].body).toContain('Hills hide the ring here.');
  });

  test('warns of a low Sun', () => {
    expect(formatTexts('2026-08-12', MADRID)[kind].body).toContain('You need a clear horizon.');
  });
});

test('with an unfiltered interval, the start alert says to wait for full coverage', () => {
  expect(formatTexts('2027-08-02', TARIFA).totalityStart.body).toBe(
    'Keep your glasses on until the Sun is fully covered.',
  );
});

describe('without an unfiltered interval', () => {
  test.each([
    ['a partial eclipse', '2027-08-02', MADRID],
    ['an annular eclipse', '2028-01-26', BARCELONA],
    ['a brief totality', '2026-08-12', BRIEF_TOTALITY_2026],
  ])('the last advance alert of %s says that no moment is safe', (_, eclipseId, location) => {
    expect(formatTexts(eclipseId, location).tenMinBefore.body).toContain('no safe moment');
  });

  test('the start alert says to keep the glasses on throughout', () => {
    expect(formatTexts('2026-08-12', BRIEF_TOTALITY_2026).totalityStart.body).toMatch(
      /^Keep your glasses on throughout\./,
    );
  });

  test('the end alert does not imply that the glasses were off', () => {
    expect(formatTexts('2026-08-12', BRIEF_TOTALITY_2026).totalityEnd.title).toBe(
      'Keep your glasses on · Beach',
    );
  });
});
