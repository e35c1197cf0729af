/** The unsigned area of a closed planar ring, by the shoelace formula. */
export function computeRingArea(ring: { x: number; y: number }[]): number {
  const doubledArea = ring
    .slice(1)
    .reduce((sum, { x, y }, index) => sum + (x - ring[index].x) * (y + ring[index].y), 0);
  return Math.abs(doubledArea) / 2;
}
