import { NEAR_BARBATE } from '../../../test/locations';

import { Formatter } from './formatter';

const english = new Formatter('en', true);
const spanish = new Formatter('es', true);
const french = new Formatter('fr', true);
const TIME_MS = Date.parse('2027-08-02T08:45:25.6Z');

test('a time is rounded to the second in the given offset', () => {
  expect(english.formatTime(TIME_MS, 120)).toBe('10:45:26');
});

test('the 12-hour clock adds the day period', () => {
  expect(new Formatter('en', false).formatTime(TIME_MS, 600)).toBe('6:45:26 PM');
});

test.each([
  ['2027-08-02T21:59:59.5Z', 120, '00:00:00'],
  ['2027-08-02T01:05:09Z', -210, '21:35:09'],
  ['2027-08-02T03:20:00Z', 345, '09:05:00'],
])('%s at an offset of %d min reads %s', (time, utcOffsetMinutes, expectedText) => {
  expect(english.formatTime(Date.parse(time), utcOffsetMinutes)).toBe(expectedText);
});

test.each([
  ['2027-08-02T00:05Z', '12:05 AM'],
  ['2027-08-02T11:59Z', '11:59 AM'],
  ['2027-08-02T12:00Z', '12:00 PM'],
])('%s reads %s on the 12-hour clock', (time, expectedText) => {
  expect(new Formatter('en', false).formatShortTime(Date.parse(time), 0)).toBe(expectedText);
});

test('a Spanish long date is written in Spanish', () => {
  expect(spanish.formatEclipseDate('2027-08-02', 'long')).toBe('lunes, 2 de agosto de 2027');
});

test.each([
  [0, 'UTC+0'],
  [330, 'UTC+5:30'],
  [-210, 'UTC−3:30'],
])('an offset of %i minutes is %s', (minutes, expected) => {
  expect(english.formatUtcOffset(minutes)).toBe(expected);
});

test.each([
  [47.2, '47 s'],
  [59.6, '1 min 00 s'],
  [125, '2 min 05 s'],
])('a duration of %d s is %s', (durationS, expected) => {
  expect(english.formatDuration(durationS)).toBe(expected);
});

test.each([
  [-0.354, '350 m'],
  [0.998, '1.0 km'],
  [9.97, '10 km'],
])('a distance of %d km is %s', (distanceKm, expected) => {
  expect(english.formatDistance(distanceKm)).toBe(expected);
});

test('an azimuth just below 360 degrees is north at 0', () => {
  expect(english.formatAzimuth(359.7)).toBe('N 0°');
});

test('Spanish coordinates use decimal commas and O for west', () => {
  expect(spanish.formatCoordinates(NEAR_BARBATE)).toBe('36,1375° N, 5,8460° O');
});

test.each([
  ['2030-06-01', 'short', '1er juin 2030'],
  ['2030-06-01', 'long', 'samedi 1er juin 2030'],
  ['2027-08-02', 'long', 'lundi 2 août 2027'],
  ['2031-05-21', 'dayLong', '21 mai'],
  ['2028-01-26', 'day', 'mer. 26 janv.'],
] as const)('the French date of %s in style %s is "%s"', (eclipseId, style, expected) => {
  expect(french.formatEclipseDate(eclipseId, style)).toBe(expected);
});

test('a French percentage has a decimal comma and a no-break space', () => {
  expect(french.formatPercent(86.3)).toBe('86,3\u00A0%');
});

test.each([
  [0, 'le nord'],
  [90, 'l’est'],
])('the French direction at %i° has its article', (azimuthDeg, expected) => {
  expect(french.formatDirection(azimuthDeg)).toBe(expected);
});
