import fc from 'fast-check';

import { findLocation } from '../../../dev/sampleLocations';
import { guideLocationArbitrary } from '../../../test/guideArbitraries';
import { getEclipse } from '@/db/eclipses';
import { getCircumstances } from '@/services/verdict/circumstances';
import { MS_PER_SECOND, type TimeInterval } from '@/utils/time';

import { computeUnfilteredInterval } from './unfilteredInterval';

const eclipse = getEclipse('2027-08-02');

function isContained(inner: TimeInterval | null, outer: TimeInterval | null) {
  return !inner || (outer !== null && inner.startMs >= outer.startMs && inner.endMs <= outer.endMs);
}

it('costs about 9 s at each end of totality on the centre line', () => {
  const location = findLocation('25.80, 32.75');
  const totality = getCircumstances(eclipse, location).centralPhase!;
  const interval = computeUnfilteredInterval(eclipse, location, 'positionFix')!;
  for (const marginMs of [interval.startMs - totality.startMs, totality.endMs - interval.endMs]) {
    expect(marginMs / MS_PER_SECOND).toBeGreaterThan(8);
    expect(marginMs / MS_PER_SECOND).toBeLessThan(11);
  }
});

it('is null for a total location 3 km inside a limit', () => {
  const location = findLocation('34.665, -5.5');
  expect(getCircumstances(eclipse, location).verdict).toBe('total');
  expect(computeUnfilteredInterval(eclipse, location, 'positionFix')).toBeNull();
});

it('lies inside the visible totality', () => {
  fc.assert(
    fc.property(guideLocationArbitrary, ({ conditions: { unfilteredIntervals, circumstances } }) =>
      isContained(unfilteredIntervals.positionFix, circumstances.centralPhase),
    ),
    { numRuns: 1000 },
  );
});

it('is never longer for a confirmation than for a position fix', () => {
  fc.assert(
    fc.property(guideLocationArbitrary, ({ conditions: { unfilteredIntervals } }) =>
      isContained(unfilteredIntervals.userConfirmation, unfilteredIntervals.positionFix),
    ),
    { numRuns: 1000 },
  );
});
