import fc from 'fast-check';

import { createGuideSample } from '../../../dev/guideSamples';
import { guideLocationArbitrary } from '../../../test/guideArbitraries';
import { NORTHERN_LIMIT_TEXT } from '../../../test/locations';
import { getEclipse } from '@/db/eclipses';
import { getUnfilteredInterval } from '@/services/safety/unfilteredInterval';
import { getCircumstances } from '@/services/verdict/circumstances';

import { getRehearsalFrame, planRehearsal } from './rehearsal';

const sampleArbitrary = guideLocationArbitrary.filter(({ circumstances }) => circumstances.visible);

function planSteps({ eclipse, location }) {
  const { visible, centralPhase } = getCircumstances(eclipse, location);
  return planRehearsal(visible, centralPhase, getUnfilteredInterval(eclipse, location));
}

it.each([
  ['Tarifa', '2027-08-02', 'intro partial approach unfiltered endWarning filtered closing'],
  ['Sevilla', '2028-01-26', 'intro partial approach annularity closing'],
  ['Barcelona', '2028-01-26', 'intro partial approach annularity'],
  ['Madrid', '2027-08-02', 'intro partial peak closing'],
  [NORTHERN_LIMIT_TEXT, '2027-08-02', 'intro partial peak closing'],
])('plays %s on %s as: %s', (searchText, eclipseId, expectedNames) => {
  const { location } = createGuideSample(searchText, eclipseId);
  const steps = planSteps({ eclipse: getEclipse(eclipseId), location });
  expect(steps.map(({ name }) => name).join(' ')).toBe(expectedNames);
});

it('ends within two minutes at any location', () => {
  fc.assert(
    fc.property(sampleArbitrary, (sample) => {
      expect(getRehearsalFrame(planSteps(sample), 120_001)).toBeNull();
    }),
  );
});

it('never moves backwards through the eclipse', () => {
  const elapsedArbitrary = fc.nat(120_000);
  fc.assert(
    fc.property(sampleArbitrary, elapsedArbitrary, elapsedArbitrary, (sample, ...times) => {
      const steps = planSteps(sample);
      const [earlierMs, laterMs] = [Math.min(...times), Math.max(...times)].map(
        (elapsedMs) => getRehearsalFrame(steps, elapsedMs)?.eclipseTimeMs ?? Infinity,
      );
      expect(laterMs).toBeGreaterThanOrEqual(earlierMs);
    }),
  );
});

it('rehearses removing the glasses only where there is an unfiltered interval', () => {
  fc.assert(
    fc.property(sampleArbitrary, (sample) => {
      fc.pre(getUnfilteredInterval(sample.eclipse, sample.location) === null);
      expect(planSteps(sample).map(({ name }) => name)).not.toContain('unfiltered');
    }),
  );
});
