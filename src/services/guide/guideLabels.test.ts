import { Formatter } from '@/services/i18n/formatter';
import { MS_PER_DAY } from '@/utils/time';

import { formatRemainingTime, formatSpokenDuration } from './guideLabels';

const english = new Formatter('en', true);

it.each([
  [1, '0:01'],
  [59_001, '1:00'],
  [139_000, '2:19'],
  [3_723_000, '1:02:03'],
  [12 * MS_PER_DAY, '12 days'],
])('shows %d ms as %s', (remainingMs, expectedText) => {
  expect(formatRemainingTime(english, remainingMs)).toBe(expectedText);
});

it.each([
  [1000, '1 second'],
  [60_000, '1 minute'],
  [139_000, '2 minutes 19 seconds'],
  [1_479_000, '24 minutes'],
  [3_723_000, '1 hour 2 minutes'],
])('speaks %d ms as %s', (durationMs, expectedText) => {
  expect(formatSpokenDuration(english, durationMs)).toBe(expectedText);
});

it('speaks Spanish durations with the right gender', () => {
  expect(formatSpokenDuration(new Formatter('es', true), 3_660_000)).toBe('una hora y un minuto');
});
