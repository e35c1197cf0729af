import { findLocation } from '../../../dev/sampleLocations';
import { NORTH_MALAGA_TEXT, NORTHERN_LIMIT_TEXT } from '../../../test/locations';
import { getEclipse } from '@/db/eclipses';

import { getRelocationReason } from './relocationReason';

test.each([
  ['Cádiz', '2027-08-02', null],
  ['Sevilla', '2028-01-26', null],
  ['Madrid', '2027-02-06', null],
  ['Sevilla', '2027-08-02', 'partial'],
  [NORTHERN_LIMIT_TEXT, '2027-08-02', 'limit'],
  [NORTH_MALAGA_TEXT, '2027-08-02', 'mismatch'],
  ['Bilbao', '2026-08-12', 'shortPhase'],
  ['Begur', '2028-01-26', 'obstructedView'],
  ['Barcelona', '2028-01-26', 'obstructedView'],
  ['Tarragona', '2028-01-26', 'obstructedView'],
])('the reason for %s on %s is %s', (text, eclipseId, expected) => {
  expect(getRelocationReason(getEclipse(eclipseId), findLocation(text))).toBe(expected);
});

test.each([
  ['Maó', 1.8, 'obstructedView'],
  ['Palma', 2.6, null],
])('with no skyline, the reason for %s, whose Sun is %d° high, is %s', (text, _deg, expected) => {
  expect(getRelocationReason(getEclipse('2026-08-12'), findLocation(text))).toBe(expected);
});
