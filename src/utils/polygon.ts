/**
 * Whether the edge from (`x1`, `y1`) to (`x2`, `y2`) crosses the positive x axis. By the even-odd
 * rule, a polygon contains the origin if an odd number of its edges do.
 */
export function crossesPositiveXAxis(x1: number, y1: number, x2: number, y2: number): boolean {
  return y1 > 0 !== y2 > 0 && x1 - (y1 * (x2 - x1)) / (y2 - y1) > 0;
}
