import fc from 'fast-check';

import { CENTRAL_ECLIPSES, createUniformArbitrary } from '../../../test/eclipseArbitraries';
import { computeSignedArea, containsPoint } from '../../../test/planarGeometry';
import { type Eclipse, getEclipse, getEclipses } from '@/db/eclipses';
import { interpolateLinear } from '@/utils/math';

import type { ShadowKind } from './shadowCone';
import { computeShadowOutline, getShadowInterval } from './shadowOutline';
import { computeSkyState } from './skyState';

const ECLIPSE = getEclipse('2027-08-02');

/** Fractions of a shadow's time on the ground, with its arrival and departure drawn often. */
const fractionArbitrary = fc.oneof(
  createUniformArbitrary(0.0001, 0.9999),
  createUniformArbitrary(0.0001, 0.02),
  createUniformArbitrary(0.98, 0.9999),
);

function getTimeMs(eclipse: Eclipse, shadow: ShadowKind, fraction: number): number {
  const { startMs, endMs } =
    shadow === 'umbra'
      ? getShadowInterval(eclipse)
      : { startMs: eclipse.firstContactMs, endMs: eclipse.lastContactMs };
  return interpolateLinear(startMs, endMs, fraction);
}

describe.each<[ShadowKind, Eclipse[]]>([
  ['umbra', CENTRAL_ECLIPSES],
  ['penumbra', getEclipses()],
])('the outline of the %s', (shadow, eclipses) => {
  const outlineArbitrary = fc
    .tuple(fc.constantFrom(...eclipses), fractionArbitrary)
    .map(([eclipse, fraction]) => ({ eclipse, timeMs: getTimeMs(eclipse, shadow, fraction) }));

  test('has every vertex at a contact or on the terminator', () => {
    const property = fc.property(outlineArbitrary, ({ eclipse, timeMs }) => {
      const vertices = computeShadowOutline(eclipse, timeMs, shadow)!.coordinates.flat(2);
      const strayVertices = vertices.filter(([longitude, latitude]) => {
        const isOnCut = Math.abs(longitude) > 179.9999 || Math.abs(latitude) > 89.9999;
        const state = computeSkyState(eclipse, { latitude, longitude, elevationM: 0 }, timeMs);
        const contactSeparation = Math.abs(state.moonRadius + (shadow === 'umbra' ? -1 : 1));
        const gap = Math.hypot(state.moonOffsetRight, state.moonOffsetUp) - contactSeparation;
        const clearanceDeg = state.altitudeDeg + 0.83;
        const isAtContact = Math.abs(gap) < 1e-5 && clearanceDeg > -1e-4;
        const isOnTerminator = Math.abs(clearanceDeg) < 1e-4 && gap < 1e-5;
        return !isOnCut && !isAtContact && !isOnTerminator;
      });

      expect(strayVertices).toEqual([]);
    });
    fc.assert(property, { numRuns: 300 });
  });

  test('runs anticlockwise and covers less than half of the map', () => {
    const property = fc.property(outlineArbitrary, ({ eclipse, timeMs }) => {
      for (const [ring] of computeShadowOutline(eclipse, timeMs, shadow)!.coordinates) {
        expect(computeSignedArea(ring)).toBeGreaterThan(0);
        expect(computeSignedArea(ring)).toBeLessThan((360 * 180) / 2);
      }
    });
    fc.assert(property, { numRuns: 300 });
  });
});

test('the umbra covers the point of greatest eclipse at that time', () => {
  for (const eclipse of CENTRAL_ECLIPSES) {
    const outline = computeShadowOutline(eclipse, eclipse.greatest.timeMs, 'umbra')!;

    expect(containsPoint(outline, eclipse.greatest)).toBe(true);
  }
});

test('the penumbra covers the North Pole on 2026-08-12', () => {
  const eclipse = getEclipse('2026-08-12');
  const outline = computeShadowOutline(eclipse, Date.parse('2026-08-12T17:05Z'), 'penumbra')!;

  expect(containsPoint(outline, { latitude: 89.9, longitude: 170 })).toBe(true);
});

test('the umbra has no outline outside its interval', () => {
  const { startMs, endMs } = getShadowInterval(ECLIPSE);

  expect(computeShadowOutline(ECLIPSE, startMs - 1000, 'umbra')).toBeNull();
  expect(computeShadowOutline(ECLIPSE, endMs + 1000, 'umbra')).toBeNull();
});

test('a partial eclipse has no umbra', () => {
  const eclipse = getEclipse('2029-01-14');

  expect(computeShadowOutline(eclipse, eclipse.greatest.timeMs, 'umbra')).toBeNull();
});

test('the interval of a partial eclipse runs from its first contact to its last', () => {
  const eclipse = getEclipse('2029-01-14');

  expect(getShadowInterval(eclipse)).toEqual({
    startMs: eclipse.firstContactMs,
    endMs: eclipse.lastContactMs,
  });
});
