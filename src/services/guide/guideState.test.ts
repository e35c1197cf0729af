import fc from 'fast-check';

import { createGuideSample, getSampleInterval } from '../../../dev/guideSamples';
import { createSampleSite, createStateGetter } from '../../../test/guideStates';
import { NORTH_MALAGA_TEXT } from '../../../test/locations';

import { getNextTickMs } from './guideState';

const tarifa = createGuideSample('Tarifa');
const barcelona = createGuideSample('Barcelona', '2028-01-26');
const { startMs, endMs } = getSampleInterval(tarifa);
const tarifaSite = createSampleSite(tarifa);
const getTarifaState = createStateGetter(tarifaSite);
const getBarcelonaState = createStateGetter(createSampleSite(barcelona));
const unfilteredState = getTarifaState(tarifa.peakMs);

describe('the phase', () => {
  it.each([
    ['early', tarifa.startMs - 3_600_001],
    ['before', tarifa.startMs - 3_600_000],
    ['partial', tarifa.startMs],
    ['totality', tarifa.peakMs],
    ['partial', endMs + 60_000],
    ['after', tarifa.endMs],
  ])('in Tarifa is %s at %d', (expectedPhase, nowMs) => {
    expect(getTarifaState(nowMs).phase).toBe(expectedPhase);
  });

  it.each([
    ['annularity', barcelona.endMs - 1],
    ['sunset', barcelona.endMs],
  ])('in Barcelona is %s at %d', (expectedPhase, nowMs) => {
    expect(getBarcelonaState(nowMs).phase).toBe(expectedPhase);
  });
});

describe('the signal', () => {
  it.each([
    [-15_001, 'unfiltered'],
    [-15_000, 'ending'],
    [-1, 'ending'],
    [0, 'urgent'],
    [29_999, 'urgent'],
    [30_000, 'filtered'],
  ])('%d ms from the end of the interval is %s', (offsetMs, expectedSignal) => {
    expect(getTarifaState(endMs + offsetMs, unfilteredState).signal).toBe(expectedSignal);
  });

  it('is urgent for a guide that starts in the last 15 s', () => {
    expect(getTarifaState(endMs - 10_000).signal).toBe('urgent');
  });

  it('is urgent after a revocation', () => {
    expect(getTarifaState(tarifa.peakMs, unfilteredState, { canRevoke: false }).signal).toBe(
      'urgent',
    );
  });

  it.each([
    ['overlapping', { startMs, endMs: endMs + 60_000 }],
    ['later', { startMs: endMs + 1000, endMs: endMs + 60_000 }],
  ])('stays urgent when a fix after the end gives an %s interval', (_name, unfilteredInterval) => {
    const conditions = { ...tarifaSite.conditions, unfilteredInterval };
    const previous = getTarifaState(endMs, unfilteredState);
    expect(getTarifaState(endMs + 2000, previous, { conditions }).signal).toBe('urgent');
  });
});

describe('the countdown', () => {
  it('runs to the start and then the end of the unfiltered interval', () => {
    const kinds = getTarifaState(tarifa.startMs - 1).upcomingMilestones.map(({ kind }) => kind);
    expect(kinds).toEqual(['c1', 'unfilteredStart', 'unfilteredEnd', 'c4']);
  });

  it('skips C3 for a user with no unfiltered interval', () => {
    const state = createStateGetter(createSampleSite(tarifa, 'assumed'))(tarifa.peakMs);
    expect(state.countdownMilestone?.kind).toBe('c4');
  });

  it('does not run to "glasses back on" while they must stay on', () => {
    const state = getTarifaState(tarifa.peakMs, null, { isClockWrong: true });
    expect(state.countdownMilestone?.kind).toBe('c4');
  });

  it('omits contacts below the horizon', () => {
    const { upcomingMilestones } = getBarcelonaState(barcelona.startMs - 1);
    expect(upcomingMilestones.map(({ kind }) => kind)).toEqual(['c1', 'annularityStart', 'sunset']);
  });

  it('runs to the maximum of a partial eclipse', () => {
    const madrid = createGuideSample('Madrid');
    const state = createStateGetter(createSampleSite(madrid))(madrid.startMs);
    expect(state.countdownMilestone?.kind).toBe('max');
  });
});

it.each([
  [60_001, undefined],
  [60_000, 'unfilteredStart'],
  [15_001, 'unfilteredStart'],
  [15_000, undefined],
])('the safety panel %d ms before the interval is for %s', (leadMs, expectedKind) => {
  expect(getTarifaState(startMs - leadMs).safetyMilestone?.kind).toBe(expectedKind);
});

it('mentions shadow bands only where there is totality', () => {
  const northMalaga = createGuideSample(NORTH_MALAGA_TEXT);
  const state = createStateGetter(createSampleSite(northMalaga))(northMalaga.peakMs - 100_000);
  expect(state.observation).toBeNull();
});

it('ticks within 1 ms of the end of the interval from any starting instant', () => {
  fc.assert(
    fc.property(fc.integer({ min: endMs - 20_000, max: endMs - 1 }), (firstTickMs) => {
      let state = getTarifaState(firstTickMs, unfilteredState);
      while (state.instruction === 'totality') state = getTarifaState(getNextTickMs(state), state);
      return state.nowMs === endMs;
    }),
  );
});
