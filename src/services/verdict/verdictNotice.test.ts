import { findLocation } from '../../../dev/sampleLocations';
import { NORTH_MALAGA_TEXT } from '../../../test/locations';
import { getEclipse } from '@/db/eclipses';

import { getLocationSummary } from './locationSummary';
import { selectVerdictNotice } from './verdictNotice';

function selectNotice(text, eclipseId, accuracyM = null) {
  const eclipse = getEclipse(eclipseId);
  return selectVerdictNotice(
    eclipse,
    getLocationSummary(eclipse, { ...findLocation(text), accuracyM }),
  );
}

test.each([
  ['Cádiz', '2027-08-02', null],
  ['Sevilla', '2027-08-02', 'nearTotal'],
  ['Badajoz', '2027-08-02', 'nearTotal'],
  ['40.424, -3', '2028-01-26', 'limbAbsent'],
  ['Madrid', '2027-08-02', 'alwaysFiltered'],
  [NORTH_MALAGA_TEXT, '2027-08-02', 'alwaysFiltered'],
  ['Sevilla', '2028-01-26', 'alwaysFiltered'],
  ['Barcelona', '2028-01-26', 'view'],
  ['Burgos', '2026-08-12', 'view'],
])('%s on %s has the notice %s', (text, eclipseId, kind) => {
  expect(selectNotice(text, eclipseId)).toBe(kind);
});

test.each([
  [250, null],
  [251, 'approximatePosition'],
])('a position accurate to %i m has the notice %s', (accuracyM, kind) => {
  expect(selectNotice('Tarifa', '2027-08-02', accuracyM)).toBe(kind);
});

test('an obstructed view takes precedence over an approximate position', () => {
  expect(selectNotice('Barcelona', '2028-01-26', 1000)).toBe('view');
});
