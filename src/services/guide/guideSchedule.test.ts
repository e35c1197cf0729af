import fc from 'fast-check';

import { createGuideSample } from '../../../dev/guideSamples';
import { guideLocationArbitrary } from '../../../test/guideArbitraries';
import { getEclipse } from '@/db/eclipses';
import { getCircumstances } from '@/services/verdict/circumstances';
import { MS_PER_SECOND } from '@/utils/time';

import { getGuideInterval, isEclipseDay, isRehearsalAvailable } from './guideSchedule';

const tarifa = createGuideSample('Tarifa');
const circumstances = getCircumstances(getEclipse(tarifa.eclipseId), tarifa.location);

describe('the day of the eclipse', () => {
  it.each([
    ['2027-08-01T23:59:59+02:00', false],
    ['2027-08-02T00:00:01+02:00', true],
  ])('includes %s: %s', (time, expected) => {
    expect(isEclipseDay(circumstances, Date.parse(time))).toBe(expected);
  });

  it('ends at the last visible moment', () => {
    expect(isEclipseDay(circumstances, tarifa.endMs)).toBe(false);
  });
});

describe('the rehearsal', () => {
  it('is available on the eve of an eclipse', () => {
    expect(isRehearsalAvailable(Date.parse('2027-08-01T20:00:00Z'))).toBe(true);
  });

  it('is unavailable while the guide of any location is live', () => {
    fc.assert(
      fc.property(guideLocationArbitrary, ({ circumstances: { visible } }) => {
        if (!visible) return;
        const { startMs, endMs } = getGuideInterval(visible);
        const instantsMs = [startMs + MS_PER_SECOND, endMs - MS_PER_SECOND];
        expect(instantsMs.map(isRehearsalAvailable)).toEqual([false, false]);
      }),
      { numRuns: 500 },
    );
  });
});
