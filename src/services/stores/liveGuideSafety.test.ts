import fc from 'fast-check';

import { createGuideLaunch, createGuideSample, getSampleInterval } from '../../../dev/guideSamples';
import { startPhone } from '../../../test/guidePhone';
import { getEclipse } from '@/db/eclipses';
import { computeLimbCorrectedInterval } from '@/services/eclipse/limbCorrectedInterval';
import { computeDestination } from '@/utils/geodesy';

const ECLIPSE = getEclipse('2027-08-02');
const SAMPLES = ['Cádiz', 'Málaga', 'El Ejido', 'Ronda'].map((name) => createGuideSample(name));
const UNFILTERED_SPEECH = /^Glasses off|You may look/;

const eventArbitrary = fc.record({
  delayS: fc.noBias(fc.integer({ min: 1, max: 25 })),
  action: fc.noBias(
    fc.constantFrom(
      ...['move', 'move', 'move', 'loseReception', 'enterBackground', 'enterForeground'],
      ...['suspend', 'restart', 'kill', 'mute', 'silenceNotifications'],
    ),
  ),
  bearingDeg: fc.nat(359),
  distanceKm: fc.nat(300).map((distanceM) => distanceM / 1000),
});

const dayArbitrary = fc.record({
  sample: fc.noBias(fc.constantFrom(...SAMPLES)),
  startOffsetS: fc.noBias(fc.integer({ min: -50, max: 30 })),
  clockErrorS: fc.noBias(fc.constantFrom(0, 0, 0, 0, 2, -2, 4, -4, 60, -60)),
  events: fc.array(eventArbitrary, { minLength: 4, maxLength: 10 }),
});

/** Plays one eclipse, and logs what the phone showed, said and scheduled by the true time. */
async function simulateDay({ sample, startOffsetS, clockErrorS, events }) {
  const interval = getSampleInterval(sample);
  const launch = createGuideLaunch(sample, interval.startMs + startOffsetS * 1000, { clockErrorS });
  let { position } = launch.scenario;
  const phone = await startPhone(launch);
  const getTrueTimeMs = () => phone.clock.getTimeMs() - clockErrorS * 1000;
  const log = { ticks: [], speech: [], endAlertCounts: [], reminderTimeMs: null };

  const { speakText } = phone.speechSynthesizer;
  const logSpeech = (text) => log.speech.push({ text, timeMs: getTrueTimeMs(), position });
  phone.getSpokenTexts().forEach(logSpeech);
  phone.speechSynthesizer.speakText = (text, language) => {
    logSpeech(text);
    return speakText(text, language);
  };
  phone.speechSynthesizer.announceText = logSpeech;

  let isKilled = false;
  async function runSeconds(count) {
    for (let index = 0; index < count; index++) {
      const endAlerts = phone.getEndAlerts();
      log.endAlertCounts.push(endAlerts.length);
      // A reminder that has fired is no longer pending; one that was withdrawn is not due yet.
      const hasFired = (log.reminderTimeMs ?? Infinity) <= getTrueTimeMs();
      if (!hasFired)
        log.reminderTimeMs = endAlerts[0] && endAlerts[0].fireAtMs - clockErrorS * 1000;
      await phone.advanceTime(1000);
      const signal = isKilled ? null : phone.getSnapshot().guide?.state.signal;
      log.ticks.push({ signal, timeMs: getTrueTimeMs(), position });
    }
  }

  for (const { delayS, action, bearingDeg, distanceKm } of events) {
    await runSeconds(delayS);
    if (action === 'move') {
      position = { ...position, ...computeDestination(position, bearingDeg, distanceKm) };
      await phone.changeScenario({ position });
    }
    if (action === 'loseReception') await phone.changeScenario({ position: null });
    if (action === 'enterBackground') await phone.changeScenario({ isForeground: false });
    if (action === 'enterForeground') await phone.changeScenario({ isForeground: true });
    if (action === 'silenceNotifications')
      await phone.changeScenario({ notificationSound: 'soundOff' });
    if (action === 'mute')
      phone.stores.userData.getState().updateSettings({ isVoiceEnabled: false });
    if (action === 'suspend') phone.suspendProcess(delayS * 2000);
    if (action === 'kill') phone.killProcess();
    if (action === 'restart') await phone.restartProcess();
    isKilled = action === 'kill' || (isKilled && action !== 'restart');
  }
  await runSeconds((interval.endMs + 20_000 - getTrueTimeMs()) / 1000);
  phone.killProcess();
  return { ...log, finalPosition: position };
}

function getTotality(position) {
  return computeLimbCorrectedInterval(ECLIPSE, position);
}

function isSunCovered({ timeMs, position }) {
  const totality = getTotality(position);
  return timeMs >= totality.startMs && timeMs < totality.endMs;
}

describe('over moving fixes, restarts, wrong clocks and the background', () => {
  const days = [];

  beforeAll(async () => {
    for (const day of fc.sample(dayArbitrary, { seed: 13, numRuns: 80 })) {
      days.push({ ...day, ...(await simulateDay(day)) });
    }
  });

  const listUnfilteredDays = () =>
    days.filter(({ speech }) => speech.some(({ text }) => UNFILTERED_SPEECH.test(text)));

  test('"glasses off" is said on many of the days', () => {
    expect(listUnfilteredDays().length).toBeGreaterThan(25);
  });

  test('"glasses off" is spoken only while the Sun is fully covered', () => {
    const utterances = days.flatMap(({ speech }) => speech);
    const unsafe = utterances.filter(
      (item) => UNFILTERED_SPEECH.test(item.text) && !isSunCovered(item),
    );
    expect(unsafe).toEqual([]);
  });

  test('"glasses off" is shown only while the Sun is fully covered', () => {
    const boundaryTicks = days.flatMap(({ ticks }) => {
      const unfiltered = ticks.filter(
        ({ signal }) => signal === 'unfiltered' || signal === 'ending',
      );
      return [...unfiltered.slice(0, 1), ...unfiltered.slice(-1)];
    });
    expect(boundaryTicks.filter((tick) => !isSunCovered(tick))).toEqual([]);
  });

  test('"glasses off" is never said with a clock more than 3 s wrong', () => {
    expect(listUnfilteredDays().filter(({ clockErrorS }) => Math.abs(clockErrorS) > 3)).toEqual([]);
  });

  test('"glasses on" follows, by voice or notification, before the sunlight returns', () => {
    const unwarnedDays = listUnfilteredDays().filter(
      ({ speech, reminderTimeMs, finalPosition }) => {
        const { endMs } = getTotality(finalPosition);
        const index = speech.findLastIndex(({ text }) => UNFILTERED_SPEECH.test(text));
        const spoken = speech.slice(index).find(({ text }) => text.startsWith('Glasses on!'));
        const isNotified = reminderTimeMs > speech[index].timeMs && reminderTimeMs < endMs;
        return !(spoken?.timeMs < endMs) && !isNotified;
      },
    );
    expect(unwarnedDays).toEqual([]);
  });

  test('"glasses off" is never said after the end warning', () => {
    const offendingDays = days.filter(({ speech }) => {
      const index = speech.findIndex(({ text }) => text.endsWith('Get ready.'));
      return index >= 0 && speech.slice(index).some(({ text }) => UNFILTERED_SPEECH.test(text));
    });
    expect(offendingDays).toEqual([]);
  });

  test('at most one "glasses on" notification is pending', () => {
    expect(Math.max(...days.flatMap(({ endAlertCounts }) => endAlertCounts))).toBe(1);
  });
});
