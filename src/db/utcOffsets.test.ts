import timeZoneGrid from '../../data/generated/timeZones.json';

import { loadGazetteer } from './gazetteer';
import { getUtcOffsetMinutes, hasUtcOffsets } from './utcOffsets';

const AUGUST_2027_MS = Date.UTC(2027, 7, 2);

test.each([
  ['Europe/Madrid', '2027-08-02', 120],
  ['Europe/Madrid', '2028-01-26', 60],
  ['Europe/Madrid', '2035-09-02', 120],
  ['Africa/Casablanca', '2026-08-12', 60],
  ['Africa/Casablanca', '2027-08-02', 0],
  ['Africa/Cairo', '2027-08-02', 180],
  ['Asia/Kathmandu', '2027-08-02', 345],
  ['Etc/GMT+3', '2027-08-02', -180],
])('%s on %s is %i minutes ahead of UTC', (timeZone, date, expectedMinutes) => {
  expect(getUtcOffsetMinutes(timeZone, Date.parse(date))).toBe(expectedMinutes);
});

test('a new offset applies from the millisecond of the transition', () => {
  const transitionMs = Date.parse('2027-03-28T01:00:00Z');
  expect(getUtcOffsetMinutes('Europe/Madrid', transitionMs - 1)).toBe(60);
  expect(getUtcOffsetMinutes('Europe/Madrid', transitionMs)).toBe(120);
});

test('an unknown zone is named in the error', () => {
  expect(() => getUtcOffsetMinutes('Europe/Atlantis', AUGUST_2027_MS)).toThrow('Europe/Atlantis');
});

test('every zone of the gazetteer, of the zone grid and of the sea has an offset', () => {
  const nauticalZones = Array.from({ length: 12 }, (_, index) => [
    `Etc/GMT+${index + 1}`,
    `Etc/GMT-${index + 1}`,
  ]);
  const timeZones = new Set([
    ...loadGazetteer().regions.map(([, timeZone]) => timeZone),
    ...timeZoneGrid.timeZones,
    ...nauticalZones.flat(),
  ]);
  for (const timeZone of timeZones) {
    expect(Math.abs(getUtcOffsetMinutes(timeZone, AUGUST_2027_MS))).toBeLessThanOrEqual(14 * 60);
  }
});

test.each([
  ['Europe/Madrid', true],
  ['Europe/Atlantis', false],
  ['constructor', false],
])('hasUtcOffsets(%s) is %s', (timeZone, expectedResult) => {
  expect(hasUtcOffsets(timeZone)).toBe(expectedResult);
});
