import fc from 'fast-check';

import { getEclipse, getEclipses } from '@/db/eclipses';
import { getCircumstances } from '@/services/verdict/circumstances';

import { summarizeForecast } from './forecastSummary';
import { buildForecastRequest, getForecastWindow } from './forecastWindow';

const CADIZ = {
  latitude: 36.53,
  longitude: -6.29,
  elevationM: 0,
  timeZone: 'Europe/Madrid',
  municipalityCode: null,
};

test.each([
  ['2027-07-25T23:59:59+02:00', 'notOpen'],
  ['2027-07-26T00:00:00+02:00', 'open'],
  ['2027-08-02T11:59:00+02:00', 'open'],
  ['2027-08-02T12:01:00+02:00', 'past'],
])('at %s the window for Cádiz is %s', (time, expectedStatus) => {
  const circumstances = getCircumstances(getEclipse('2027-08-02'), CADIZ);
  expect(getForecastWindow(circumstances, Date.parse(time)).status).toBe(expectedStatus);
});

test('the window counts back from the local date where it differs from the UTC date', () => {
  const newCaledonia = { ...CADIZ, latitude: -22.3, longitude: 166.4, timeZone: 'Pacific/Noumea' };
  expect(getForecastWindow(getCircumstances(getEclipse('2035-03-09'), newCaledonia), 0)).toEqual({
    status: 'notOpen',
    opensAtMs: Date.parse('2035-03-03T00:00:00+11:00'),
  });
});

test('a location that does not see the eclipse has no window', () => {
  const circumstances = getCircumstances(getEclipse('2028-07-22'), CADIZ);
  expect(getForecastWindow(circumstances, Date.parse('2028-07-20')).status).toBe('notVisible');
});

test('the requested hours contain the chart of every location that sees the eclipse', () => {
  const coordinatesArbitrary = fc.record({
    latitude: fc.integer({ min: -90, max: 90 }),
    longitude: fc.integer({ min: -180, max: 180 }),
  });
  fc.assert(
    fc.property(fc.constantFrom(...getEclipses()), coordinatesArbitrary, (eclipse, coordinates) => {
      const { visible } = getCircumstances(eclipse, { ...CADIZ, ...coordinates });
      if (!visible) return fc.pre(false);
      const { firstHourMs, lastHourMs } = buildForecastRequest(eclipse, [coordinates]);
      const { hours } = summarizeForecast({ fetchedAtMs: 0, hours: [] }, visible, 0);
      expect(hours.filter(({ timeMs }) => timeMs < firstHourMs || timeMs > lastHourMs)).toEqual([]);
    }),
  );
});
