import { findLocation } from '../../../dev/sampleLocations';
import { EAST_ALMERIA_TEXT, NORTH_MALAGA_TEXT } from '../../../test/locations';
import { getEclipse } from '@/db/eclipses';

import { getLocationSummary } from './locationSummary';

const getSummaryAt = (text, eclipseId = '2027-08-02') =>
  getLocationSummary(getEclipse(eclipseId), findLocation(text));

test('a mismatch takes the symbol of an uncertain verdict', () => {
  expect(getSummaryAt(NORTH_MALAGA_TEXT)).toMatchObject({
    verdict: 'total',
    symbolVerdict: 'limit',
  });
});

test.each([
  ['Cádiz', '2027-08-02', { kind: 'duration', extent: 'whole' }],
  ['Barcelona', '2028-01-26', { kind: 'duration', extent: 'beforeSunset' }],
  ['Vilamalla', '2028-01-26', { kind: 'clippedPhase', extent: 'beforeSunset' }],
  ['Bàscara', '2028-01-26', { kind: 'clippedPhase' }],
  ['Cervià de Ter', '2028-01-26', { kind: 'duration', durationS: expect.closeTo(45, -1.45) }],
  ['30.0, 1.8', '2030-06-01', { extent: 'afterSunrise' }],
  ['Madrid', '2027-08-02', { kind: 'obscuration', moment: 'max', percent: 86.2 }],
  ['Maó', '2028-01-26', { kind: 'obscuration', moment: 'sunset' }],
])('the figure of %s on %s is %j', (text, eclipseId, figure) => {
  expect(getSummaryAt(text, eclipseId).figure).toMatchObject(figure);
});

test.each([
  ['Cádiz', '2027-08-02', null],
  ['A Coruña', '2026-08-12', null],
  ['Burgos', '2026-08-12', 'lowSun'],
  ['Sevilla', '2028-01-26', 'clear'],
  ['Sóller', '2028-01-26', 'hidden'],
])('the view of %s on %s is %s', (text, eclipseId, view) => {
  expect(getSummaryAt(text, eclipseId).view).toBe(view);
});

test.each([
  ['Cádiz', '2027-08-02', 174],
  ['Barcelona', '2028-01-26', 0],
  [EAST_ALMERIA_TEXT, '2027-08-02', 0],
])('%s on %s sees %i s of the central phase', (text, eclipseId, durationS) => {
  expect(Math.round(getSummaryAt(text, eclipseId).seenDurationS)).toBe(durationS);
});
