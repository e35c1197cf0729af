import { decideVerdict, getCentralContactName } from './verdictRules';

test.each([
  ['an invisible eclipse overrides the official row', 'none', null, 'total', 'none', 'computed'],
  ['2 km inside a limit overrides the official row', 'total', 2, 'total', 'limit', 'computed'],
  ['2 km outside a limit is on the limit', 'partial', -2, null, 'limit', 'computed'],
  ['an official limit row applies far from the line', 'total', 4, 'limit', 'limit', 'official'],
  ['the official row overrides the computation', 'total', 3, 'partial', 'partial', 'official'],
  ['the computation applies without an official row', 'annular', 2.01, null, 'annular', 'computed'],
])('%s', (_title, visibleType, limitDistanceKm, officialVerdict, verdict, source) => {
  expect(
    decideVerdict({ visibleType, limitDistanceKm, accuracyKm: 0, officialVerdict }),
  ).toMatchObject({
    verdict,
    source,
  });
});

test.each([
  ['total', 'partial', 'locationOutsidePath'],
  ['annular', 'partial', 'locationOutsidePath'],
  ['partial', 'total', 'locationInsidePath'],
  ['total', 'total', null],
  ['partial', 'partial', null],
])('official %s with computed %s has mismatch %s', (officialVerdict, visibleType, mismatch) => {
  expect(
    decideVerdict({ visibleType, limitDistanceKm: null, accuracyKm: 0, officialVerdict }).mismatch,
  ).toBe(mismatch);
});

test.each([
  [4.9, 'limit'],
  [-4.9, 'limit'],
  [5.1, 'total'],
])('a position accurate to 5 km and %d km inside a limit is %s', (limitDistanceKm, verdict) => {
  const inputs = { visibleType: 'total', officialVerdict: 'total', accuracyKm: 5, limitDistanceKm };
  expect(decideVerdict(inputs).verdict).toBe(verdict);
});

test('an official limit row is no mismatch', () => {
  const inputs = {
    visibleType: 'total',
    limitDistanceKm: 4,
    accuracyKm: 0,
    officialVerdict: 'limit',
  };
  expect(decideVerdict(inputs).mismatch).toBeNull();
});

test.each([
  ['c2', 'total', 'totalityStart'],
  ['c3', 'annular', 'annularityEnd'],
])('%s of a %s phase is named %s', (contact, type, name) => {
  expect(getCentralContactName(contact, { type })).toBe(name);
});
