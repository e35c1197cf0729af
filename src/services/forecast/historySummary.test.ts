import { CADIZ } from '../../../test/locations';
import type { VisibleEvent } from '@/services/verdict/types';

import { summarizeHistory } from './historySummary';
import { applyHistoryResult, buildHistoryRequest, getHistoryPeriod } from './historyUpdate';

const NOW_MS = Date.parse('2027-01-10');
const PERIOD = getHistoryPeriod(Date.parse('2027-08-02T08:47Z'), NOW_MS);

/** The record for an archive whose value at each hour from 25 July to 10 August is `getPercent`. */
function createRecord(getPercent: (date: Date) => number | null) {
  const value = new Map<number, number | null>();
  for (let year = 2012; year <= 2026; year++) {
    for (let hour = 0; hour < 17 * 24; hour++) {
      const date = new Date(Date.UTC(year, 6, 25, hour));
      value.set(date.getTime(), getPercent(date));
    }
  }
  const update = applyHistoryResult({ outcome: 'success', value }, PERIOD, NOW_MS);
  return { pointKey: '36.5,-6.3', eclipseId: '2027-08-02', ...update };
}

function summarizeArchive(getPercent: (date: Date) => number | null, peakTime = '08:47') {
  const peak = { timeMs: Date.parse(`2027-08-02T${peakTime}Z`) } as VisibleEvent;
  return summarizeHistory(createRecord(getPercent), { peak });
}

test('the history covers 11 days in each of the last 15 complete years', () => {
  expect(summarizeArchive(() => 0)).toMatchObject({
    firstYear: 2012,
    lastYear: 2026,
    firstDayMs: Date.parse('2027-07-28T09:00Z'),
    lastDayMs: Date.parse('2027-08-07T09:00Z'),
    knownDayCount: 165,
  });
});

test.each([
  [25, 'clear'],
  [26, 'partlyCloudy'],
  [76, 'cloudy'],
])('a day with %d%% cloud is %s', (percent, expectedCondition) => {
  expect(summarizeArchive(() => percent)?.conditionsByYear[0][0]).toBe(expectedCondition);
});

test.each([
  ['08:47', 100],
  ['08:29', 0],
])('with only 09:00 clear, a maximum at %s has %d%% clear days', (peakTime, expectedPercent) => {
  const summary = summarizeArchive((date) => (date.getUTCHours() === 9 ? 0 : 100), peakTime);
  expect(summary?.clearPercent).toBe(expectedPercent);
});

test('a leap year uses the same calendar date', () => {
  const summary = summarizeArchive((date) => (date.getUTCDate() === 2 ? 0 : 100));
  expect(summary?.conditionsByYear.map((days) => days.indexOf('clear'))).toEqual(Array(15).fill(5));
});

test('a missing value is not a clear day', () => {
  const summary = summarizeArchive((date) => (date.getUTCFullYear() === 2026 ? null : 100));
  expect(summary).toMatchObject({ clearDayCount: 0, knownDayCount: 154 });
});

test('an archive with under half of the values is malformed', () => {
  const record = createRecord((date) => (date.getUTCFullYear() < 2019 ? 0 : null));
  expect(record).toMatchObject({ lastRequest: { outcome: 'malformed' }, series: [] });
});

test('a maximum in the last UTC hour of a day extends the range to the next midnight', () => {
  const period = getHistoryPeriod(Date.parse('2035-03-09T23:40Z'), NOW_MS);
  expect(buildHistoryRequest(CADIZ, period).dateRanges[0]).toEqual({
    startDate: '2012-03-04',
    endDate: '2012-03-15',
  });
});
