import { Formatter } from '@/services/i18n/formatter';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@/utils/time';

import { formatHighCloudNote, formatHistoryHeadline, formatSnapshotAge } from './forecastLabels';
import type { PeakCloud } from './forecastState';
import type { HistorySummary } from './historySummary';

test.each([
  [MS_PER_MINUTE - 1, 'Updated just now'],
  [MS_PER_HOUR - 1, 'Updated 59 min ago'],
  [MS_PER_HOUR, 'Updated 1 h ago'],
  [47 * MS_PER_HOUR, 'Updated 47 h ago'],
  [2 * MS_PER_DAY, 'Updated 2 days ago'],
  [71 * MS_PER_HOUR, 'Updated 3 days ago'],
  [null, 'Updated before the clock was changed'],
])('an age of %s ms reads "%s"', (ageMs, expectedText) => {
  expect(formatSnapshotAge(new Formatter('en', true), ageMs)).toBe(expectedText);
});

test.each([
  [4, 'Hardly ever clear'],
  [12, 'Clear 1 day in 10'],
  [71, 'Clear 7 days in 10'],
  [96, 'Clear almost every day'],
])('%d%% of clear days reads "%s"', (clearPercent, expectedText) => {
  const history = { clearPercent } as HistorySummary;
  expect(formatHistoryHeadline(new Formatter('en', true), history)).toBe(expectedText);
});

test.each([
  [27, '+23 high'],
  [4, null],
])(
  '%d%% total cloud over 4%% low and middle cloud has the note %j',
  (totalPercent, expectedNote) => {
    const cloud = { totalPercent, blockingPercent: 4 } as PeakCloud;
    expect(formatHighCloudNote(new Formatter('en', true), cloud)).toBe(expectedNote);
  },
);
