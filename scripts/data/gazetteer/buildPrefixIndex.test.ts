import fc from 'fast-check';

import { findLowestEntries, findRanges, readKey } from '@/db/prefixIndex';

import { buildPrefixIndex } from './buildPrefixIndex';

// Few letters and many entries, so that ranges span several blocks.
const anyKey = fc.string({ unit: fc.constantFrom('a', 'b', ' ', 'ق'), minLength: 1, maxLength: 4 });
const anyEntries = fc.array(fc.record({ key: anyKey, id: fc.nat(500) }), {
  maxLength: 600,
  size: 'max',
});
const isEven = (id: number) => id % 2 === 0;

function listLowestEvenIds(entries: { id: number }[], count: number) {
  const ids = [...new Set(entries.map(({ id }) => id))].filter(isEven);
  return ids.sort((first, second) => first - second).slice(0, count);
}

test('a prefix query agrees with a linear scan', () => {
  fc.assert(
    fc.property(anyEntries, anyKey, fc.nat(20), (entries, prefix, count) => {
      const index = buildPrefixIndex(entries);
      const matches = entries.filter(({ key }) => key.startsWith(prefix));
      expect(findLowestEntries(index, findRanges(index, prefix).prefix, count, isEven).map(({ id }) => id)).toEqual(
        listLowestEvenIds(matches, count),
      );
    }),
  );
});

test('an exact query agrees with a linear scan', () => {
  fc.assert(
    fc.property(anyEntries, anyKey, (entries, query) => {
      const index = buildPrefixIndex(entries);
      const matches = entries.filter(({ key }) => key === query);
      expect(findLowestEntries(index, findRanges(index, query).exact, 20, isEven).map(({ id }) => id)).toEqual(
        listLowestEvenIds(matches, 20),
      );
    }),
  );
});

test('keys that share more characters than a length marker can count stay distinct', () => {
  const stem = 'x'.repeat(40);
  const index = buildPrefixIndex(['a', 'b', 'c'].map((letter, id) => ({ key: stem + letter, id })));
  expect(findRanges(index, `${stem}b`).exact).toEqual({ start: 1, end: 2 });
});

test('an id with a primary and an alternate key in range gives the primary entry', () => {
  const index = buildPrefixIndex([
    { key: 'cadis', id: 4, isAlternate: true },
    { key: 'cadiz', id: 4 },
  ]);
  const entries = findLowestEntries(index, findRanges(index, 'cad').prefix, 1, isEven);
  expect(entries).toEqual([{ id: 4, isAlternate: false, entryIndex: 1 }]);
});

test('every key is read back in sorted order', () => {
  fc.assert(
    fc.property(anyEntries, (entries) => {
      const index = buildPrefixIndex(entries);
      const keys = entries.map((_, entryIndex) => readKey(index, entryIndex));
      expect(keys).toEqual(entries.map(({ key }) => key).sort());
    }),
    { numRuns: 10 },
  );
});
