import fc from 'fast-check';

import { isWithinEditDistance } from './editDistance';

/** The optimal string alignment distance, by its definition. */
function computeDistance(first: string, second: string): number {
  if (first === '' || second === '') return first.length + second.length;
  const isTransposed = first.length > 1 && first[0] === second[1] && first[1] === second[0];
  return Math.min(
    computeDistance(first.slice(1), second.slice(1)) + (first[0] === second[0] ? 0 : 1),
    computeDistance(first.slice(1), second) + 1,
    computeDistance(first, second.slice(1)) + 1,
    isTransposed ? computeDistance(first.slice(2), second.slice(2)) + 1 : Infinity,
  );
}

test('a transposition is one edit', () => {
  expect(isWithinEditDistance('tarfia', 'tarifa', 1)).toBe(true);
});

test('agrees with the definition of the distance', () => {
  const anyWord = fc.string({ unit: fc.constantFrom('a', 'b', 'c'), maxLength: 5 });
  fc.assert(
    fc.property(anyWord, anyWord, fc.nat(2), (first, second, editCount) => {
      expect(isWithinEditDistance(first, second, editCount)).toBe(
        computeDistance(first, second) <= editCount,
      );
    }),
    { numRuns: 500 },
  );
});
