import fc from 'fast-check';

import { findExactRange, findLowestIds, findPrefixRange } from '@/db/prefixIndex';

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
      expect(findLowestIds(index, findPrefixRange(index, prefix), count, isEven)).toEqual(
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
      expect(findLowestIds(index, findExactRange(index, query), 20, isEven)).toEqual(
        listLowestEvenIds(matches, 20),
      );
    }),
  );
});

test('keys that share more characters than a length marker can count stay distinct', () => {
  const stem = 'x'.repeat(40);
  const index = buildPrefixIndex(['a', 'b', 'c'].map((letter, id) => ({ key: stem + letter, id })));
  expect(findExactRange(index, `${stem}b`)).toEqual({ start: 1, end: 2 });
});
