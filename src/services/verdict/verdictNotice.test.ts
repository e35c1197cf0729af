import { findLocation } from '../../../dev/sampleLocations';
import { NORTH_MALAGA_TEXT } from '../../../test/locations';
import { getEclipse } from '@/db/eclipses';

import { getLocationSummary } from './locationSummary';
import { selectVerdictNotices } from './verdictNotice';

function selectNotices(text, eclipseId, accuracyM = null) {
  const eclipse = getEclipse(eclipseId);
  return selectVerdictNotices(
    eclipse,
    getLocationSummary(eclipse, { ...findLocation(text), accuracyM }),
  );
}

test.each([
  ['Cádiz', '2027-08-02', []],
  ['Sevilla', '2027-08-02', ['nearTotal']],
  ['Badajoz', '2027-08-02', ['nearTotal']],
  ['40.424, -3', '2028-01-26', ['limbAbsent']],
  ['Madrid', '2027-08-02', ['alwaysFiltered']],
  [NORTH_MALAGA_TEXT, '2027-08-02', ['alwaysFiltered']],
  ['Sevilla', '2028-01-26', ['alwaysFiltered']],
  ['Barcelona', '2028-01-26', ['view', 'alwaysFiltered']],
  ['Madrid', '2028-01-26', ['view', 'alwaysFiltered']],
  ['Burgos', '2026-08-12', ['view']],
])('%s on %s has the notices %j', (text, eclipseId, kinds) => {
  expect(selectNotices(text, eclipseId)).toEqual(kinds);
});

test.each([
  [250, []],
  [251, ['approximatePosition']],
])('a position accurate to %i m has the notices %j', (accuracyM, kinds) => {
  expect(selectNotices('Tarifa', '2027-08-02', accuracyM)).toEqual(kinds);
});

test('an obstructed view takes precedence over an approximate position', () => {
  expect(selectNotices('Barcelona', '2028-01-26', 1000)).toEqual([
    'view',
    'approximatePosition',
    'alwaysFiltered',
  ]);
});

test('an approximate position keeps the warning of a low Sun', () => {
  expect(selectNotices('Burgos', '2026-08-12', 1000)).toEqual(['approximatePosition', 'view']);
});
