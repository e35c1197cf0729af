import { buildCrescentPath } from './crescentPath';

const countSubpaths = (path) => path.split('M').length - 1;

test('a covered Sun has an empty path', () => {
  expect(buildCrescentPath(10, { x: 0.2, y: 0, radius: 10.5 })).toBe('');
});

test('an annulus is two circles', () => {
  expect(countSubpaths(buildCrescentPath(10, { x: 0, y: 0, radius: 9 }))).toBe(2);
});

test('a crescent starts where the two limbs cross', () => {
  expect(buildCrescentPath(5, { x: 6, y: 0, radius: 5 })).toMatch(/^M3 4A/);
});
