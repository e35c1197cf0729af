import fc from 'fast-check';

/** Uniform over a box. fc.double is not: it favours values near zero. */
export function createPointArbitrary(
  south: number,
  north: number,
  west: number,
  east: number,
): fc.Arbitrary<{ latitude: number; longitude: number }> {
  const createAxis = (min: number, max: number) =>
    fc.noBias(fc.integer({ min: min * 1e5, max: max * 1e5 })).map((value) => value / 1e5);
  return fc.record({ latitude: createAxis(south, north), longitude: createAxis(west, east) });
}
