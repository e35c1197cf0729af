import { computeObscuration } from './coverage';

test('discs that touch from outside do not overlap', () => {
  expect(computeObscuration(1.05, 2.05)).toBe(0);
});

test('a larger Moon that contains the Sun covers all of it', () => {
  expect(computeObscuration(1.05, 0.04)).toBe(1);
});

test('a smaller Moon inside the Sun covers its own area', () => {
  expect(computeObscuration(0.9, 0)).toBeCloseTo(0.81, 12);
});

test('equal discs one radius apart overlap by 2/3 - √3/2π', () => {
  expect(computeObscuration(1, 1)).toBeCloseTo(2 / 3 - Math.sqrt(3) / (2 * Math.PI), 12);
});

test('the obscuration is continuous at the start of annularity', () => {
  expect(computeObscuration(0.9, 0.1 + 1e-12)).toBeCloseTo(0.81, 6);
});
