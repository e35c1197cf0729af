import type { ForecastHour } from '@/db/forecastSnapshots';
import { MS_PER_HOUR } from '@/utils/time';

import { classifySky, summarizeForecast } from './forecastSummary';

const NINE_UTC_MS = Date.parse('2027-08-02T09:00Z');
const VISIBLE = {
  interval: { startMs: Date.parse('2027-08-02T07:30Z'), endMs: Date.parse('2027-08-02T10:30Z') },
  peak: { name: 'max', timeMs: Date.parse('2027-08-02T08:47Z'), altitudeDeg: 37, azimuthDeg: 95 },
} as const;

function createHour(totalPercent: number | null, lowPercent = totalPercent): ForecastHour {
  return { timeMs: NINE_UTC_MS, totalPercent, lowPercent, midPercent: 0, highPercent: 0 };
}

function summarizeAtAge(ageMs: number) {
  return summarizeForecast({ fetchedAtMs: 0, hours: [createHour(14)] }, VISIBLE, ageMs);
}

test.each([
  [0, 'clear'],
  [14, 'mostlyClear'],
  [50, 'partlyCloudy'],
  [80, 'mostlyCloudy'],
  [100, 'overcast'],
  [null, 'unknown'],
])('a total of %s is %s', (totalPercent, expectedCondition) => {
  expect(classifySky(createHour(totalPercent))).toBe(expectedCondition);
});

test('a covered sky without low or mid cloud is high cloud', () => {
  expect(classifySky(createHour(90, 0))).toBe('highCloud');
});

test('a missing low value is not taken as an absence of low cloud', () => {
  expect(classifySky(createHour(90, null))).toBe('overcast');
});

test('the peak hour is the one nearest to the maximum', () => {
  expect(summarizeAtAge(0).peakHour).toEqual(createHour(14));
});

test('hours that the snapshot lacks are missing and not zero', () => {
  const totals = summarizeAtAge(0).hours.map(({ totalPercent }) => totalPercent);
  expect(totals).toEqual([null, null, null, 14, null, null, null]);
});

test('a half hour lies on the boundary between two columns', () => {
  expect(summarizeAtAge(0).eclipseFractions).toMatchObject({ start: 2 / 7, end: 5 / 7 });
});

test.each([
  [6 * MS_PER_HOUR, false],
  [6 * MS_PER_HOUR + 1, true],
])('at an age of %d ms isStale is %s', (ageMs, expectedStaleness) => {
  expect(summarizeAtAge(ageMs).isStale).toBe(expectedStaleness);
});

test('a snapshot from the future is stale and has no age', () => {
  expect(summarizeAtAge(-MS_PER_HOUR)).toMatchObject({ ageMs: null, isStale: true });
});

test('a clock correction of a few seconds leaves a snapshot fresh', () => {
  expect(summarizeAtAge(-5000)).toMatchObject({ ageMs: 0, isStale: false });
});
