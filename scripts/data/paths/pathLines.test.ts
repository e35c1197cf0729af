import fc from 'fast-check';

import { createNearbyArbitrary } from '../../../test/eclipseArbitraries';
import { computeDistanceToLinesKm, containsPoint } from '../../../test/planarGeometry';
import { type Eclipse, getEclipse } from '@/db/eclipses';
import { cutRingAtAntimeridian } from '@/services/eclipse/antimeridian';
import { computeShadowAxis } from '@/services/eclipse/besselianElements';
import { computeAxisPoint } from '@/services/eclipse/earthSurface';

import { tracePathLines, tracePathRing } from './pathLines';
import { computeVisibleDurationS } from './seaLevelFields';

/** No eclipse of the catalogue has a single limit, so this moves one towards the Earth's limb. */
function createGrazingEclipse(northwardShift: number): Eclipse {
  const eclipse = getEclipse('2033-03-30');
  const [y0, y1, y2, y3] = eclipse.besselianElements.y;
  const besselianElements: Eclipse['besselianElements'] = {
    ...eclipse.besselianElements,
    y: [y0 + northwardShift, y1, y2, y3],
  };
  const axisPoint = computeAxisPoint(computeShadowAxis(besselianElements, eclipse.greatest.timeMs));
  return { ...eclipse, besselianElements, greatest: { ...eclipse.greatest, ...axisPoint } };
}

describe.each([
  { name: 'whose axis meets the Earth', northwardShift: 0.015, hasCentreLine: true },
  { name: 'whose axis misses the Earth', northwardShift: 0.026, hasCentreLine: false },
])('a path with one limit, $name', ({ northwardShift, hasCentreLine }) => {
  const eclipse = createGrazingEclipse(northwardShift);
  const lines = tracePathLines(eclipse);

  test('has only the lines that are on the Earth', () => {
    expect(lines.northLimit).toEqual([]);
    expect(lines.centreLine.length > 0).toBe(hasCentreLine);
    expect(lines.southLimit.length).toBeGreaterThan(0);
  });

  test('is closed along the horizon', () => {
    const ring = tracePathRing(eclipse, lines);
    const polygon = cutRingAtAntimeridian(ring);
    const property = fc.property(
      createNearbyArbitrary(ring, 50),
      (observer) =>
        containsPoint(polygon, observer) === computeVisibleDurationS(eclipse, observer) > 0 ||
        computeDistanceToLinesKm(polygon.coordinates.flat(), observer) < 0.05,
    );

    expect(fc.check(property, { numRuns: 300 }).counterexample).toBeNull();
  });
});
