const MAX_ITERATION_COUNT = 100;

/**
 * Finds where `evaluate` changes sign between `start` and `end`, to within `tolerance`, by the
 * Illinois variant of regula falsi. The signs at `start` and `end` must differ.
 */
export function findRoot(
  evaluate: (argument: number) => number,
  start: number,
  end: number,
  tolerance: number,
): number {
  let retained = start;
  let retainedValue = evaluate(start);
  let latest = end;
  let latestValue = evaluate(end);
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    if (latestValue === 0 || Math.abs(latest - retained) <= tolerance) break;
    const next = latest - (latestValue * (latest - retained)) / (latestValue - retainedValue);
    const nextValue = evaluate(next);
    if (nextValue > 0 === latestValue > 0) {
      retainedValue /= 2;
    } else {
      retained = latest;
      retainedValue = latestValue;
    }
    latest = next;
    latestValue = nextValue;
  }
  return latest;
}
