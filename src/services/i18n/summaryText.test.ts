import { findLocation } from '../../../dev/sampleLocations';
import { EAST_ALMERIA, INSIDE_LIMIT_TEXT, NORTH_MALAGA } from '../../../test/locations';
import { getEclipse } from '@/db/eclipses';
import { resolveCoordinates } from '@/services/location/resolveLocation';
import { getLocationSummary } from '@/services/verdict/locationSummary';

import { Formatter } from './formatter';
import { formatLocationSummary } from './summaryText';

const english = new Formatter('en', true);

/** Non-breaking spaces are replaced, so that the expected texts stay legible. */
function formatSummary(location, eclipseId = '2027-08-02') {
  const text = formatLocationSummary(english, getLocationSummary(getEclipse(eclipseId), location));
  return JSON.parse(JSON.stringify(text).replaceAll('\u00A0', ' '));
}

test.each([
  ['Cádiz', '2027-08-02', 'Total · 2 min 54 s'],
  ['Madrid', '2027-08-02', 'Partial · 86.2% covered'],
  ['Madrid', '2027-02-06', 'Not visible'],
  ['Barcelona', '2028-01-26', 'Annular, but behind hills'],
  ['Castellón', '2028-01-26', 'Annular, partly behind hills'],
])('the headline of %s on %s is "%s"', (name, eclipseId, headline) => {
  expect(formatSummary(findLocation(name), eclipseId).headline).toBe(headline);
});

test('a mismatch is never labelled with the plain verdict', () => {
  expect(formatSummary(resolveCoordinates(NORTH_MALAGA)).verdict).toBe('Total (official)');
});

test('a mismatch inside the path says what to do', () => {
  expect(formatSummary(resolveCoordinates(EAST_ALMERIA)).qualifiers[0]).toMatch(
    /Treat it as partial/,
  );
});

test('an accuracy circle across a limit is explained by its radius', () => {
  const location = { ...findLocation(INSIDE_LIMIT_TEXT), accuracyM: 5000 };
  expect(formatSummary(location)).toMatchObject({
    verdict: 'On the limit',
    explanation: expect.stringMatching(/^Your position may be off by 5\.0 km/),
  });
});

test('annularity that sunset clips to seconds has a sentence and no figure', () => {
  expect(formatSummary(findLocation('Vilamalla'), '2028-01-26')).toMatchObject({
    figure: null,
    explanation: 'The Sun sets as the ring forms.',
  });
});

test('a trace of obscuration does not read 0.0%', () => {
  expect(english.formatObscuration(0)).toBe('<0.1%');
});

test('a hidden Sun has the approximate time at which it is hidden', () => {
  expect(formatSummary(findLocation('Barcelona'), '2028-01-26').view.message).toBe(
    'The Sun goes behind them at about 17:50, before the ring forms.',
  );
});

test('a partly hidden phase has its approximate visible duration', () => {
  expect(formatSummary(findLocation('Castellón'), '2028-01-26').view.message).toMatch(
    /^You see about 6 min of it/,
  );
});

test('a low Sun without a known skyline needs a clear horizon', () => {
  expect(formatSummary(findLocation('Burgos'), '2026-08-12').view).toMatchObject({
    title: 'You need a clear horizon',
    message: expect.stringMatching(/^The Sun is only 8\.\d° high, to the west\.$/),
  });
});

test('a low Sun above a known skyline has no warning', () => {
  expect(formatSummary(findLocation('Sevilla'), '2028-01-26').view).toBeNull();
});

test.each([
  ['Cádiz', { caption: 'Totality begins', time: '10:45:26' }],
  ['Madrid', expect.objectContaining({ caption: 'Eclipse begins' })],
])('the start in %s names its moment', (name, start) => {
  expect(formatSummary(findLocation(name)).start).toEqual(start);
});

test('the note of a mismatch keeps the warning of a low Sun', () => {
  expect(formatSummary(findLocation('40.55, -3.70'), '2026-08-12').note).toBe(
    'Spot inside the path · Low Sun',
  );
});
