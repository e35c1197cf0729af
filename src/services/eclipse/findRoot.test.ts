import { findRoot } from './findRoot';

test('finds the root of a convex function', () => {
  expect(findRoot((value) => value ** 2 - 2, 0, 10, 1e-12)).toBeCloseTo(Math.SQRT2, 10);
});

test.each([0, 1])('accepts a root at the bound %d', (root) => {
  expect(findRoot((value) => value - root, 0, 1, 1e-12)).toBe(root);
});
