import { CENTRAL_ECLIPSES } from '../../test/eclipseArbitraries';

import { getLimbHeights, getLimbProfiles } from './limbProfiles';

test('a profile decodes to the heights of its source row, in units of 20 m', () => {
  const [profile] = getLimbProfiles('2026-02-17');

  expect([...getLimbHeights(profile).slice(0, 5)]).toEqual([28, 32, 45, 52, 51]);
});

test('the heights of all central eclipses run from -4,420 m to 6,540 m', () => {
  const heights = CENTRAL_ECLIPSES.flatMap(({ id }) => getLimbProfiles(id).map(getLimbHeights));

  expect(Math.min(...heights.map((row) => Math.min(...row))) * 20).toBe(-4420);
  expect(Math.max(...heights.map((row) => Math.max(...row))) * 20).toBe(6540);
});

test('the error for a partial eclipse names it', () => {
  expect(() => getLimbProfiles('2029-01-14')).toThrow(
    'No limb profiles for eclipseId "2029-01-14"',
  );
});
