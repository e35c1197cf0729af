import fc from 'fast-check';

import { anywhereArbitrary, createUniformArbitrary } from '../../../test/eclipseArbitraries';
import { getEclipse } from '@/db/eclipses';
import { MS_PER_DAY } from '@/utils/time';

import { computeLocalGeometry } from './localGeometry';
import { computeSkyState } from './skyState';
import type { ContactName, SkyState } from './types';

function computeContactState(
  eclipseId: string,
  [latitude, longitude]: [number, number],
  name: ContactName,
): SkyState {
  const eclipse = getEclipse(eclipseId);
  const observer = { latitude, longitude, elevationM: 0 };
  const contact = computeLocalGeometry(eclipse, observer)!.contacts[name]!;
  return computeSkyState(eclipse, observer, contact.timeMs);
}

const LUXOR: [number, number] = [25.8, 32.75];
const CADIZ: [number, number] = [36.53, -6.29];

describe('orientation', () => {
  test('the Moon crosses from right to left when the Sun is in the south', () => {
    const athens: [number, number] = [37.98, 23.73];

    expect(computeContactState('2027-08-02', athens, 'c1').moonOffsetRight).toBeGreaterThan(0.5);
    expect(computeContactState('2027-08-02', athens, 'c4').moonOffsetRight).toBeLessThan(-0.5);
  });

  test('the Moon crosses from left to right when the Sun is in the north', () => {
    const sydney: [number, number] = [-33.87, 151.21];

    expect(computeContactState('2028-07-22', sydney, 'c1').moonOffsetRight).toBeLessThan(-0.5);
    expect(computeContactState('2028-07-22', sydney, 'c4').moonOffsetRight).toBeGreaterThan(0.5);
  });

  test('the Moon enters from above in the morning', () => {
    expect(computeContactState('2027-08-02', CADIZ, 'c1').moonOffsetUp).toBeGreaterThan(1);
  });

  test('the Moon enters from below in the evening', () => {
    const sevilla: [number, number] = [37.39, -5.98];

    expect(computeContactState('2028-01-26', sevilla, 'c1').moonOffsetUp).toBeLessThan(-1);
  });

  test('the Moon passes below the Sun for an observer north of the path', () => {
    const kyiv: [number, number] = [50.45, 30.52];

    expect(computeContactState('2027-08-02', kyiv, 'max').moonOffsetUp).toBeLessThan(-0.5);
  });
});

test.each<ContactName>(['c1', 'c4'])('the discs touch from outside at %s', (name) => {
  const state = computeContactState('2027-08-02', CADIZ, name);

  expect(Math.hypot(state.moonOffsetRight, state.moonOffsetUp)).toBeCloseTo(
    state.moonRadius + 1,
    5,
  );
});

test.each<ContactName>(['c2', 'c3'])('the discs touch from inside at %s', (name) => {
  const state = computeContactState('2027-08-02', CADIZ, name);

  expect(Math.hypot(state.moonOffsetRight, state.moonOffsetUp)).toBeCloseTo(
    state.moonRadius - 1,
    5,
  );
});

test('the Moon is 1.079 times as wide as the Sun near Luxor in 2027', () => {
  expect(computeContactState('2027-08-02', LUXOR, 'max').moonRadius).toBeCloseTo(1.079, 3);
});

test('every value is finite within a day of the eclipse', () => {
  const offsetArbitrary = createUniformArbitrary(-MS_PER_DAY, MS_PER_DAY);
  const property = fc.property(anywhereArbitrary, offsetArbitrary, (input, offsetMs) => {
    const { eclipse, observer } = input;
    const state = computeSkyState(eclipse, observer, eclipse.greatest.timeMs + offsetMs);

    expect(Object.values(state).every(Number.isFinite)).toBe(true);
  });
  fc.assert(property, { numRuns: 1000 });
});
