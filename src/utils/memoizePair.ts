import memoize from 'memoize';

/** Memoises by the identity of two objects. An entry is released when either is collected. */
export function memoizePair<First extends object, Second extends object, Result>(
  compute: (first: First, second: Second) => Result,
): (first: First, second: Second) => Result {
  const bindFirst = memoize(
    (first: First) => memoize((second: Second) => compute(first, second), { cache: new WeakMap() }),
    { cache: new WeakMap() },
  );
  return (first, second) => bindFirst(first)(second);
}
