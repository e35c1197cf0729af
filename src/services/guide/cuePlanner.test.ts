import fc from 'fast-check';

import { createGuideSample, getSampleInterval } from '../../../dev/guideSamples';
import { createSampleSite, createStateGetter } from '../../../test/guideStates';
import { Formatter } from '@/services/i18n/formatter';
import { LANGUAGES } from '@/utils/language';

import { planCue } from './cuePlanner';
import { formatCueSpeech } from './cueSpeech';
import { getNextTickMs } from './guideState';

const english = new Formatter('en', true);
const tarifa = createGuideSample('Tarifa');
const { startMs, endMs } = getSampleInterval(tarifa);
const getState = createStateGetter(createSampleSite(tarifa));

/** Everything that is said from two minutes before the eclipse until its end. */
function listCues(sample, format = english, source = 'positionFix') {
  const site = createSampleSite(sample, source);
  const getSampleState = createStateGetter(site);
  const cues = [];
  let previous = null;
  for (let nowMs = sample.startMs - 120_000; nowMs < sample.endMs + 1000;) {
    const state = getSampleState(nowMs, previous);
    const cue = planCue(previous, state);
    const text = cue && formatCueSpeech(format, cue, { site, state, isForegroundRequired: false });
    if (text) cues.push({ kind: cue.kind, text, nowMs });
    previous = state;
    nowMs = getNextTickMs(state);
  }
  return cues;
}

const listTexts = (...parameters) => listCues(...parameters).map(({ text }) => text);

/** The cue for a step from an undisturbed state at `previousMs`. */
function planStep(previousMs, nowMs, overrides = {}) {
  const previous = getState(previousMs, getState(startMs));
  return planCue(previous, getState(nowMs, previous, overrides))?.kind ?? null;
}

describe('an uninterrupted eclipse', () => {
  it('announces each step of totality once and in order', () => {
    expect(listTexts(tarifa)).toEqual([
      'Keep your glasses on until I tell you. Eclipse begins in 2 minutes.',
      'Eclipse begins in 1 minute. Keep your glasses on until I tell you.',
      'Eclipse begins in 10 seconds. Keep your glasses on until I tell you.',
      'The eclipse has begun. Keep your glasses on until I tell you.',
      'Look under a tree. Each spot of light has become a little crescent Sun.',
      'Notice the colours fading, the shadows sharpening and the air turning cool.',
      'Totality begins in 5 minutes. Keep your glasses on until I tell you.',
      'Watch a pale wall or the ground for faint, rippling stripes.',
      'Totality begins in 1 minute. Keep your glasses on until I tell you.',
      'Totality begins in 10 seconds. Keep your glasses on until I tell you.',
      'Glasses off, if the Sun is fully covered.',
      'Turn around once. The whole horizon glows like a sunset.',
      'Venus is right beside the Sun. Jupiter is to the east, 17 degrees high.',
      'Glasses back on in 1 minute.',
      'Glasses back on in 15 seconds. Get ready.',
      'Glasses on! Glasses on now.',
      'Eclipse ends in 5 minutes. Keep your glasses on.',
      'Eclipse ends in 1 minute. Keep your glasses on.',
      'Eclipse ends in 10 seconds. Keep your glasses on.',
      'The eclipse is over.',
    ]);
  });

  it.each(['Cádiz', 'Málaga', 'El Ejido', 'Ronda'])(
    'in %s leaves 14 s between an observation and the next cue',
    (name) => {
      const cues = listCues(createGuideSample(name));
      const gapsMs = cues.flatMap(({ kind, nowMs }, index) =>
        kind === 'observation' ? [cues[index + 1].nowMs - nowMs] : [],
      );
      expect(Math.min(...gapsMs)).toBeGreaterThan(14_000);
    },
  );

  it.each(LANGUAGES)('repeats "no safe moment" with each annular cue, in %s', (language) => {
    const format = new Formatter(language, true);
    const cues = listCues(createGuideSample('Sevilla', '2028-01-26'), format).slice(0, -1);
    const advice = format.t('guide.speech.advice.noSafeMoment');
    expect(
      cues.filter(({ kind, text }) => kind !== 'observation' && !text.includes(advice)),
    ).toEqual([]);
  });

  it('asks an unconfirmed user to check the screen before totality', () => {
    expect(listTexts(tarifa, english, 'assumed')).toContain(
      'Totality begins in 5 minutes. Keep your glasses on. Your position is not confirmed. Check the screen.',
    );
  });
});

describe('a gap in the ticks', () => {
  it('never replays "glasses off"', () => {
    const instantArbitrary = fc.integer({ min: startMs - 60_000, max: endMs + 60_000 });
    fc.assert(
      fc.property(instantArbitrary, instantArbitrary, (previousMs, nowMs) => {
        fc.pre(nowMs < previousMs || nowMs - previousMs > 3000);
        return planStep(previousMs, nowMs) !== 'unfilteredStart';
      }),
    );
  });

  it('gives "glasses on" when the clock leaves the interval in either direction', () => {
    const outsideArbitrary = fc.oneof(
      fc.integer({ min: 0, max: startMs - 1 }),
      fc.nat().map((lateMs) => endMs + lateMs),
    );
    fc.assert(
      fc.property(
        fc.integer({ min: startMs, max: endMs - 1 }),
        outsideArbitrary,
        (previousMs, nowMs) => planStep(previousMs, nowMs) === 'unfilteredEnd',
      ),
    );
  });

  it.each([
    ['into the interval', startMs - 60_000, tarifa.peakMs, 'status'],
    ['into the last 15 s', tarifa.peakMs, endMs - 5000, 'endWarning'],
    ['over the interval', startMs - 1, endMs + 5000, 'unfilteredEnd'],
    ['over an approach cue', startMs - 70_000, startMs - 50_000, 'status'],
    ['over nothing', startMs - 50_000, startMs - 40_000, null],
  ])('%s gives the cue %s', (_name, previousMs, nowMs, expectedKind) => {
    expect(planStep(previousMs, nowMs)).toBe(expectedKind);
  });
});

it('gives the approach cue that a fix moves into the past', () => {
  const previous = getState(startMs - 11_000);
  const countdownMilestone = { kind: 'unfilteredStart', timeMs: startMs - 1500 };
  const current = { ...getState(startMs - 10_900, previous), countdownMilestone };
  expect(planCue(previous, current)).toMatchObject({ kind: 'approach', leadMs: 10_000 });
});

describe('an obstacle', () => {
  it.each([{ isClockWrong: true }, { canRevoke: false }])(
    '%j revokes "glasses off"',
    (obstacle) => {
      expect(planStep(tarifa.peakMs, tarifa.peakMs, obstacle)).toBe('unfilteredEnd');
    },
  );

  it('that the user can remove is spoken when it arises', () => {
    const previous = getState(startMs - 400_000);
    const current = getState(startMs - 399_000, previous, { isClockWrong: true });
    expect(planCue(previous, current)).toEqual({ kind: 'status' });
  });

  it('does not suppress "glasses on" at the end of the interval', () => {
    const previous = getState(endMs - 1, null, { canRevoke: false });
    const current = getState(endMs, previous, { canRevoke: false });
    expect(planCue(previous, current)).toEqual({ kind: 'unfilteredEnd' });
  });
});
