import type { ForecastHour } from '@/db/forecastSnapshots';
import type { VisibleEclipse } from '@/services/verdict/types';

import { applyForecastResult } from './forecastUpdate';

const VISIBLE = {
  interval: { startMs: Date.parse('2027-08-02T07:40Z'), endMs: Date.parse('2027-08-02T09:59Z') },
  peak: { timeMs: Date.parse('2027-08-02T08:47Z') },
} as VisibleEclipse;

/** Hours from 05:00 to 12:00 UTC, with values only at `utcHours`. */
function createHours(...utcHours: number[]): ForecastHour[] {
  return [5, 6, 7, 8, 9, 10, 11, 12].map((utcHour) => ({
    timeMs: Date.UTC(2027, 7, 2, utcHour),
    totalPercent: utcHours.includes(utcHour) ? 0 : null,
    lowPercent: null,
    midPercent: null,
    highPercent: null,
  }));
}

const GOOD_SNAPSHOT = { fetchedAtMs: 1, hours: createHours(8, 9, 10) };

test.each([
  ['the eclipse’s hours', createHours(5, 6, 7, 11, 12)],
  ['the hour of the maximum', createHours(8, 10)],
])('a response with nulls at %s keeps a good snapshot', (_, value) => {
  expect(applyForecastResult(GOOD_SNAPSHOT, { outcome: 'success', value }, VISIBLE, 2)).toEqual({
    lastRequest: { timeMs: 2, outcome: 'malformed' },
    snapshot: GOOD_SNAPSHOT,
  });
});

test('a response with a value at the maximum replaces a good snapshot', () => {
  const value = createHours(9);
  const { snapshot } = applyForecastResult(
    GOOD_SNAPSHOT,
    { outcome: 'success', value },
    VISIBLE,
    2,
  );
  expect(snapshot).toEqual({ fetchedAtMs: 2, hours: value });
});

test.each([
  [[8], 'success'],
  [[7, 11], 'malformed'],
])('a first response with values at the hours %j is %s', (utcHours, expectedOutcome) => {
  const result = { outcome: 'success', value: createHours(...utcHours) } as const;
  expect(applyForecastResult(null, result, VISIBLE, 2).lastRequest.outcome).toBe(expectedOutcome);
});
