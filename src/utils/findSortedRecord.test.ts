import { findSortedRecord } from './findSortedRecord';

const RECORDS = ';01a;03longer;05;07d;';

test.each([
  ['01', 'a'],
  ['03', 'longer'],
  ['05', ''],
  ['07', 'd'],
])('key %s gives "%s"', (key, expected) => {
  expect(findSortedRecord(RECORDS, ';', key)).toBe(expected);
});

test.each(['00', '04', '08'])('the absent key %s gives null', (key) => {
  expect(findSortedRecord(RECORDS, ';', key)).toBeNull();
});

test('an empty string holds no record', () => {
  expect(findSortedRecord('', ';', '01')).toBeNull();
});
