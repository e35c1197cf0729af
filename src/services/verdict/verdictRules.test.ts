import { decideVerdict, getSymbolVerdict } from './verdictRules';

test.each([
  ['an invisible eclipse overrides the official row', 'none', null, 'total', 'none', 'computed'],
  ['2 km inside a limit overrides the official row', 'total', 2, 'total', 'limit', 'computed'],
  ['2 km outside a limit is on the limit', 'partial', -2, null, 'limit', 'computed'],
  ['an official limit row applies far from the line', 'total', 4, 'limit', 'limit', 'official'],
  ['the official row overrides the computation', 'total', 3, 'partial', 'partial', 'official'],
  ['the computation applies without an official row', 'annular', 2.01, null, 'annular', 'computed'],
])('%s', (_title, visibleType, limitDistanceKm, officialVerdict, verdict, source) => {
  expect(decideVerdict({ visibleType, limitDistanceKm, officialVerdict })).toMatchObject({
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
  expect(decideVerdict({ visibleType, limitDistanceKm: null, officialVerdict }).mismatch).toBe(
    mismatch,
  );
});

test('an officially total location outside the path does not get the symbol of totality', () => {
  expect(getSymbolVerdict({ verdict: 'total', mismatch: 'locationOutsidePath' })).toBe('limit');
});
