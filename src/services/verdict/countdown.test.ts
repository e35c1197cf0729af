import { findLocation } from '../../../dev/sampleLocations';
import { getEclipse } from '@/db/eclipses';

import { getDaysUntilEclipse, getLocalEclipseDateMs } from './countdown';

test.each([
  ['2027-01-10T12:00:00Z', 204],
  ['2027-08-01T21:59:00Z', 1],
  ['2027-08-01T22:00:00Z', 0],
  ['2027-08-02T21:59:00Z', 0],
  ['2027-08-02T22:30:00Z', -1],
])('at %s Cádiz counts %i calendar days', (time, dayCount) => {
  expect(
    getDaysUntilEclipse(getEclipse('2027-08-02'), findLocation('Cádiz'), Date.parse(time)),
  ).toBe(dayCount);
});

test('Wellington sees the eclipse of 2035-03-09 on 10 March', () => {
  const dateMs = getLocalEclipseDateMs(
    getEclipse('2035-03-09'),
    findLocation('Wellington, New Zealand'),
  );
  expect(dateMs).toBe(Date.parse('2035-03-10'));
});

test('an eclipse in progress after local midnight is still today', () => {
  const location = {
    latitude: 77.5,
    longitude: 105,
    elevationM: 0,
    timeZone: 'Asia/Krasnoyarsk',
    municipalityCode: null,
  };
  const nowMs = Date.parse('2026-08-12T17:10:00Z');
  expect(getDaysUntilEclipse(getEclipse('2026-08-12'), location, nowMs)).toBe(0);
});

test('Madrid, which does not see the eclipse of 2035-03-09, dates it 10 March', () => {
  expect(getLocalEclipseDateMs(getEclipse('2035-03-09'), findLocation('Madrid'))).toBe(
    Date.parse('2035-03-10'),
  );
});
