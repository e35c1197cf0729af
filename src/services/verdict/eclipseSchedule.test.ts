import { findLocation } from '../../../dev/sampleLocations';
import { getEclipse } from '@/db/eclipses';

import {
  findLaterCentralEclipse,
  findNextEclipse,
  getEclipseStatus,
  groupEclipses,
  selectEclipse,
} from './eclipseSchedule';

const JANUARY_2027_MS = Date.parse('2027-01-10T12:00:00Z');
const AFTER_CATALOGUE_MS = Date.parse('2036-01-01T00:00:00Z');

test.each(['Madrid', 'Tarifa', 'Luxor'])(
  'in January 2027 the next eclipse for %s is in August',
  (name) => {
    expect(findNextEclipse(findLocation(name), JANUARY_2027_MS).id).toBe('2027-08-02');
  },
);

test('without a location the next eclipse is the current one', () => {
  expect(findNextEclipse(null, JANUARY_2027_MS).id).toBe('2027-02-06');
});

test('a location that sees no remaining eclipse gets the current one', () => {
  expect(findNextEclipse(findLocation('Madrid'), Date.parse('2035-01-01')).id).toBe('2035-03-09');
});

test('there is no next eclipse after the catalogue', () => {
  expect(findNextEclipse(null, AFTER_CATALOGUE_MS)).toBeNull();
});

test('screens show the last eclipse after the catalogue', () => {
  expect(selectEclipse(undefined, null, AFTER_CATALOGUE_MS).id).toBe('2035-09-02');
});

test.each([
  ['2027-08-02T07:00:00Z', 'upcoming'],
  ['2027-08-02T07:31:00Z', 'active'],
  ['2027-08-02T23:59:59Z', 'active'],
  ['2027-08-03T00:00:00Z', 'past'],
])('at %s the eclipse of 2027-08-02 is %s', (time, status) => {
  expect(getEclipseStatus(getEclipse('2027-08-02'), Date.parse(time))).toBe(status);
});

test('an eclipse that runs past midnight UTC stays active until its last contact', () => {
  expect(getEclipseStatus(getEclipse('2035-03-09'), Date.parse('2035-03-10T01:00:00Z'))).toBe(
    'active',
  );
});

test.each([
  ['Marrakesh', 8.7, '2027-08-02'],
  ['Agadir', 10.1, '2027-02-06'],
])('%s, with %d per cent on 2027-02-06, next sees %s', (name, _percent, eclipseId) => {
  expect(findNextEclipse(findLocation(name), JANUARY_2027_MS).id).toBe(eclipseId);
});

test('a later central eclipse follows the shown one', () => {
  const location = findLocation('Cádiz');
  expect(findLaterCentralEclipse(getEclipse('2027-08-02'), location, JANUARY_2027_MS).id).toBe(
    '2028-01-26',
  );
});

test('an eclipse that a location cannot see is grouped as not visible', () => {
  expect(groupEclipses(findLocation('Madrid'), JANUARY_2027_MS).notVisible[0].id).toBe(
    '2027-02-06',
  );
});
