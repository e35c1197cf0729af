import fc from 'fast-check';

import { createGuideSample, getSampleInterval } from '../../../dev/guideSamples';
import { createStateGetter } from '../../../test/guideStates';
import { MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '@/utils/time';

import { getNextTickMs } from './guideState';

const tarifa = createGuideSample('Tarifa');
const barcelona = createGuideSample('Barcelona', '2028-01-26');
const { startMs, endMs } = getSampleInterval(tarifa);
const getTarifaState = createStateGetter(tarifa);
const getBarcelonaState = createStateGetter(barcelona);

describe('the phase', () => {
  it.each([
    ['early', tarifa.startMs - MS_PER_HOUR - 1],
    ['before', tarifa.startMs - MS_PER_HOUR],
    ['partial', tarifa.startMs],
    ['totality', tarifa.peakMs],
    ['partial', endMs + MS_PER_MINUTE],
    ['after', tarifa.endMs],
  ])('in Tarifa is %s at %d', (expectedPhase, nowMs) => {
    expect(getTarifaState(nowMs).phase).toBe(expectedPhase);
  });

  it('goes from the ring to sunset in Barcelona', () => {
    expect(getBarcelonaState(barcelona.endMs - 1).phase).toBe('ring');
    expect(getBarcelonaState(barcelona.endMs).phase).toBe('sunset');
  });
});

describe('the countdown', () => {
  it('runs to the start and then the end of the unfiltered interval', () => {
    const kinds = getTarifaState(tarifa.startMs - 1).upcomingMilestones.map(({ kind }) => kind);
    expect(kinds).toEqual(['c1', 'unfilteredStart', 'unfilteredEnd', 'c4']);
  });

  it('skips C3 for a user with no unfiltered interval', () => {
    const state = getTarifaState(tarifa.peakMs, { presence: { status: 'unknown' } });
    expect(state.countdownMilestone?.kind).toBe('c4');
  });

  it('omits contacts below the horizon', () => {
    const { upcomingMilestones } = getBarcelonaState(barcelona.startMs - 1);
    expect(upcomingMilestones.map(({ kind }) => kind)).toEqual(['c1', 'annularityStart', 'sunset']);
  });

  it('runs to the maximum of a partial eclipse', () => {
    const madrid = createGuideSample('Madrid');
    expect(createStateGetter(madrid)(madrid.startMs).countdownMilestone?.kind).toBe('max');
  });
});

describe('the safety sheet', () => {
  it('is due before each milestone', () => {
    const milestones = getTarifaState(tarifa.startMs - 1).upcomingMilestones;
    expect(
      milestones.map(({ timeMs }) => getTarifaState(timeMs - 30_000).safetySheetMilestone),
    ).toEqual(milestones);
  });

  it('is no longer due 15 s before the milestone', () => {
    expect(getTarifaState(startMs - 15 * MS_PER_SECOND).safetySheetMilestone).toBeNull();
  });
});

it('ticks within 1 ms of the end of the interval from any starting instant', () => {
  fc.assert(
    fc.property(fc.integer({ min: endMs - 20_000, max: endMs - 1 }), (firstTickMs) => {
      let state = getTarifaState(firstTickMs);
      while (state.instruction.viewing === 'unfiltered') {
        state = getTarifaState(getNextTickMs(state));
      }
      return state.nowMs === endMs;
    }),
  );
});
