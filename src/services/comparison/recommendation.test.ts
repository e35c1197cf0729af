import { comparePlaces, compareWithoutCloud, type Weather } from '../../../test/comparisonFixtures';
import { Formatter } from '@/services/i18n/formatter';

import { formatReason } from './comparisonText';
import { recommendPlace } from './recommendation';

const format = new Formatter('en', true);

/** The winner's title, or null, and the reason. */
function getHeadline(weatherByName: Record<string, Weather>, eclipseId?: string) {
  const recommendation = recommendPlace(comparePlaces(weatherByName, eclipseId));
  if (!recommendation) throw new Error('recommendPlace returned null');
  const reason = formatReason(format, recommendation).replaceAll('\u00A0', ' ');
  return [recommendation.hasWinner ? recommendation.row.title : null, reason];
}

test.each<[Record<string, Weather>, string, string]>([
  [{ Cádiz: null, Tarifa: null }, 'Tarifa', '1 min 45 s more than Cádiz, 84 km away'],
  [
    { Cádiz: null, 'North Málaga': null },
    'Cádiz',
    'The only one of your places that is sure of totality',
  ],
  [{ Madrid: null, Sydney: null }, 'Madrid', 'The only one of your places that sees this eclipse'],
  [{ Madrid: null, Sevilla: null }, 'Sevilla', '98.3% of the Sun covered, against 86.2% at Madrid'],
  [
    { Tarifa: { low: 96 }, Cádiz: { low: 5 }, Málaga: { low: 5 } },
    'Cádiz',
    '5% cloud forecast, against 96% at Tarifa',
  ],
  [
    { Tarifa: { clearDays: 40 }, Cádiz: { clearDays: 85 } },
    'Cádiz',
    'Clear on 85% of past days, against 40% at Tarifa',
  ],
])('%j recommends %s: "%s"', (weatherByName, expectedTitle, expectedReason) => {
  expect(getHeadline(weatherByName)).toEqual([expectedTitle, expectedReason]);
});

test('a low Sun over an unknown skyline is not called an open view', () => {
  expect(getHeadline({ Sóller: null, Ceuta: null }, '2028-01-26')).toEqual([
    'Ceuta',
    'Hills are in the way at Sóller. Here you need a clear horizon.',
  ]);
});

test('an open view is the reason against a place behind hills', () => {
  expect(getHeadline({ Sóller: null, 'West Ibiza': null }, '2028-01-26')).toEqual([
    'West Ibiza',
    'An open view, where Sóller has hills in the way',
  ]);
});

test.each<[string, Record<string, Weather>, RegExp]>([
  ['durations within 10 s', { '36.03, -5.62': null, Tarifa: null }, /about as good/],
  ['a close trade-off', { Tarifa: { clearDays: 68 }, Cádiz: { clearDays: 84 } }, /about as good/],
  [
    'only uncertain verdicts',
    { 'North Málaga': null, 'East Almería': null },
    /^East Almería comes closest/,
  ],
  [
    'an overcast totality',
    { Tarifa: { low: 96 }, Madrid: { low: 0 } },
    /^Tarifa has totality, but/,
  ],
  ['overcast everywhere', { Tarifa: { low: 96 }, Cádiz: { low: 90 } }, /^Thick cloud/],
])('with %s there is no clear winner', (_, weatherByName, expectedReason) => {
  expect(getHeadline(weatherByName)).toEqual([null, expect.stringMatching(expectedReason)]);
});

test('with every place behind hills there is no clear winner', () => {
  expect(getHeadline({ Sóller: null, Barcelona: null }, '2028-01-26')).toEqual([
    null,
    expect.stringMatching(/^Hills hide the Sun/),
  ]);
});

test('a winner by cloud is not called the longest', () => {
  const rows = comparePlaces({ Tarifa: { low: 80 }, Cádiz: { low: 0 } });
  expect(recommendPlace(rows)).toMatchObject({ hasWinner: true, isLongest: false });
});

test.each([[['Tarifa']], [['Sydney', 'Perth']]])('%j gives no recommendation', (names) => {
  expect(recommendPlace(compareWithoutCloud(names))).toBeNull();
});
