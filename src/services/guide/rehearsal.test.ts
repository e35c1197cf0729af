import fc from 'fast-check';

import { createGuideSample } from '../../../dev/guideSamples';
import { guideLocationArbitrary } from '../../../test/guideArbitraries';
import { getEclipse } from '@/db/eclipses';
import {
  computeViewingConditions,
  type ViewingConditions,
} from '@/services/safety/filterInstruction';

import { getRehearsalFrame, planRehearsal, REHEARSAL_DURATION_MS } from './rehearsal';

const conditionsArbitrary = guideLocationArbitrary
  .map(({ conditions }) => conditions)
  .filter(({ circumstances }) => circumstances.visible !== null);

function planSteps(conditions: ViewingConditions) {
  return planRehearsal(conditions, conditions.circumstances.visible!);
}

it.each([
  ['Tarifa', '2027-08-02', 'intro partial approach unfiltered endWarning filtered closing'],
  ['Sevilla', '2028-01-26', 'intro partial approach ring closing'],
  ['Barcelona', '2028-01-26', 'intro partial approach ring'],
  ['Madrid', '2027-08-02', 'intro partial peak closing'],
  ['36.77703, -4.99905', '2027-08-02', 'intro partial peak closing'],
])('plays %s on %s as: %s', (searchText, eclipseId, expectedNames) => {
  const { location } = createGuideSample(searchText, eclipseId);
  const steps = planSteps(computeViewingConditions(getEclipse(eclipseId), location));
  expect(steps.map(({ name }) => name).join(' ')).toBe(expectedNames);
});

it('ends within two minutes at any location', () => {
  fc.assert(
    fc.property(conditionsArbitrary, (conditions) => {
      expect(getRehearsalFrame(planSteps(conditions), REHEARSAL_DURATION_MS + 1)).toBeNull();
    }),
  );
});

it('never moves backwards through the eclipse', () => {
  const elapsedArbitrary = fc.nat(REHEARSAL_DURATION_MS);
  fc.assert(
    fc.property(conditionsArbitrary, elapsedArbitrary, elapsedArbitrary, (conditions, ...times) => {
      const steps = planSteps(conditions);
      const [earlierMs, laterMs] = [Math.min(...times), Math.max(...times)].map(
        (elapsedMs) => getRehearsalFrame(steps, elapsedMs)?.eclipseTimeMs ?? Infinity,
      );
      expect(laterMs).toBeGreaterThanOrEqual(earlierMs);
    }),
  );
});

it('rehearses removing the glasses only where there is an unfiltered interval', () => {
  fc.assert(
    fc.property(conditionsArbitrary, (conditions) => {
      fc.pre(conditions.unfilteredIntervals.positionFix === null);
      expect(planSteps(conditions).map(({ name }) => name)).not.toContain('unfiltered');
    }),
  );
});
