import fc from 'fast-check';

import { createGuideSample, getSampleInterval, type GuideSample } from '../../../dev/guideSamples';
import { createStateGetter } from '../../../test/guideStates';
import { Formatter } from '@/services/i18n/formatter';
import type { InstructionInputs } from '@/services/safety/filterInstruction';
import { LANGUAGES } from '@/utils/language';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@/utils/time';

import { planCue } from './cuePlanner';
import { formatCueSpeech } from './cueSpeech';
import { getNextTickMs, type GuideState } from './guideState';

const UNKNOWN_PRESENCE: Partial<InstructionInputs> = { presence: { status: 'unknown' } };

const NEXT_TICK = { hasResumed: false, isReminderMissing: false };

const english = new Formatter('en', true);
const tarifa = createGuideSample('Tarifa');
const { startMs, endMs } = getSampleInterval(tarifa);
const getState = createStateGetter(tarifa);

/** Everything that is said from two minutes before the eclipse until its end. */
function listUtterances(
  sample: GuideSample,
  format: Formatter,
  overrides: Partial<InstructionInputs> = {},
) {
  const getSampleState = createStateGetter(sample);
  const utterances: string[] = [];
  let previous: GuideState | null = null;
  let nowMs = sample.startMs - 2 * MS_PER_MINUTE;
  while (nowMs < sample.endMs + MS_PER_MINUTE) {
    const state = getSampleState(nowMs, overrides);
    const cue = planCue(previous, state, NEXT_TICK);
    if (cue) utterances.push(formatCueSpeech(format, cue, state, false));
    previous = state;
    nowMs = getNextTickMs(state);
  }
  return utterances;
}

describe('an uninterrupted eclipse', () => {
  it('announces each step of totality once and in order', () => {
    expect(listUtterances(tarifa, english)).toEqual([
      'Keep your glasses on until I tell you. Eclipse begins in 2 minutes.',
      'Eclipse begins in 1 minute. Keep your glasses on until I tell you.',
      'Eclipse begins in 10 seconds. Keep your glasses on until I tell you.',
      'The eclipse has begun. Keep your glasses on until I tell you.',
      'Safe totality in 5 minutes. Keep your glasses on until I tell you.',
      'Safe totality in 1 minute. Keep your glasses on until I tell you.',
      'Safe totality in 10 seconds. Keep your glasses on until I tell you.',
      'Glasses off, if the Sun is fully covered.',
      'Glasses back on in 1 minute.',
      'Glasses back on in 15 seconds. Get ready.',
      'Glasses on! Glasses on now.',
      'Eclipse ends in 5 minutes. Keep your glasses on.',
      'Eclipse ends in 1 minute. Keep your glasses on.',
      'Eclipse ends in 10 seconds. Keep your glasses on.',
      'The eclipse is over.',
    ]);
  });

  it.each(LANGUAGES)('tells an annular spot to keep filters on until sunset, in %s', (language) => {
    const format = new Formatter(language, true);
    const utterances = listUtterances(createGuideSample('Sevilla', '2028-01-26'), format);
    expect(utterances.pop()).toBe(format.t('guide.speech.arrival.sunset'));
    const advice = format.t('guide.speech.advice.noSafeMoment');
    expect(utterances.filter((text) => !text.includes(advice))).toEqual([]);
  });

  it('asks an unconfirmed user to check the screen before totality', () => {
    expect(listUtterances(tarifa, english, UNKNOWN_PRESENCE)).toContain(
      'Totality begins in 5 minutes. Keep your glasses on. Your position is not confirmed. Check the screen.',
    );
  });
});

describe('a discontinuity', () => {
  const instantArbitrary = fc.integer({ min: startMs - 60_000, max: endMs + 60_000 });

  it('never replays "glasses off" after a resume', () => {
    fc.assert(
      fc.property(
        instantArbitrary,
        instantArbitrary,
        (previousMs, nowMs) =>
          planCue(getState(previousMs), getState(nowMs), { ...NEXT_TICK, hasResumed: true })
            ?.kind !== 'unfilteredStart',
      ),
      { numRuns: 1000 },
    );
  });

  it('always says "glasses on" when the clock leaves the interval in either direction', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: startMs, max: endMs - 1 }),
        fc.oneof(
          fc.integer({ min: 0, max: startMs - 1 }),
          fc.nat().map((lateMs) => endMs + lateMs),
        ),
        fc.boolean(),
        (previousMs, nowMs, hasResumed) =>
          planCue(getState(previousMs), getState(nowMs), { ...NEXT_TICK, hasResumed })?.kind ===
          'unfilteredEnd',
      ),
    );
  });

  it('gives the present state after a jump into the interval', () => {
    const cue = planCue(getState(startMs - MS_PER_MINUTE), getState(tarifa.peakMs), NEXT_TICK);
    expect(cue).toEqual({ kind: 'status' });
  });

  it('says "glasses on" after a jump over the whole interval', () => {
    const cue = planCue(getState(startMs - 1), getState(endMs + 5 * MS_PER_SECOND), NEXT_TICK);
    expect(cue).toEqual({ kind: 'unfilteredEnd' });
  });
});

describe('a change of presence during totality', () => {
  it('says "glasses on" when the position is lost', () => {
    const cue = planCue(
      getState(tarifa.peakMs),
      getState(tarifa.peakMs, UNKNOWN_PRESENCE),
      NEXT_TICK,
    );
    expect(cue).toEqual({ kind: 'unfilteredEnd' });
  });

  it('says "glasses off" when the position is confirmed', () => {
    const cue = planCue(
      getState(tarifa.peakMs, UNKNOWN_PRESENCE),
      getState(tarifa.peakMs),
      NEXT_TICK,
    );
    expect(cue).toEqual({ kind: 'unfilteredStart' });
  });

  it('gives only the warning when the position is confirmed in the last 15 s', () => {
    const nowMs = endMs - 10 * MS_PER_SECOND;
    const cue = planCue(getState(nowMs, UNKNOWN_PRESENCE), getState(nowMs), NEXT_TICK);
    expect(cue).toEqual({ kind: 'endWarning' });
  });

  it('does not interrupt "glasses on" when a late fix extends the interval', () => {
    const nowMs = endMs - MS_PER_SECOND;
    const previous = getState(nowMs, { presence: { status: 'userConfirmation' } });
    expect(planCue(previous, getState(nowMs), NEXT_TICK)).toBeNull();
  });
});

describe('a guide that is not ready', () => {
  const NOT_READY = { isGuideReady: false };

  it('does not say "glasses off"', () => {
    expect(planCue(getState(startMs - 1), getState(startMs, NOT_READY), NEXT_TICK)).toBeNull();
  });

  it('still says "glasses on"', () => {
    const cue = planCue(getState(endMs - 1, NOT_READY), getState(endMs, NOT_READY), NEXT_TICK);
    expect(cue).toEqual({ kind: 'unfilteredEnd' });
  });
});
