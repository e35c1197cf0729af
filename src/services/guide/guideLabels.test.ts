import { Formatter } from '@/services/i18n/formatter';

import { formatClockProblem, formatRemainingTime, formatSpokenDuration } from './guideLabels';

const english = new Formatter('en', true);

it.each([
  [1, '0:01'],
  [59_001, '1:00'],
  [139_000, '2:19'],
  [599_000, '9:59'],
  [600_000, '10 min'],
  [3_723_000, '1 h 02 min'],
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

it('speaks Spanish durations with the grammatical gender of the unit', () => {
  expect(formatSpokenDuration(new Formatter('es', true), 3_660_000)).toBe('una hora y un minuto');
});

it.each([
  [60_200, 'This phone’s clock is 1 minute fast'],
  [-8000, 'This phone’s clock is 8 seconds slow'],
])('describes a clock error of %d ms as "%s"', (errorMs, expectedTitle) => {
  expect(formatClockProblem(english, errorMs).title).toBe(expectedTitle);
});
