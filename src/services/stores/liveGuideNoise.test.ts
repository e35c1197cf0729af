import { createGuideLaunch, createGuideSample, getSampleInterval } from '../../../dev/guideSamples';
import { startPhone } from '../../../test/guidePhone';
import { GLASSES_OFF, GLASSES_ON } from '../../../test/tarifaPhone';
import { computeDestination } from '@/utils/geodesy';

const cadiz = createGuideSample('Cádiz');
const { startMs, endMs } = getSampleInterval(cadiz);
const { position } = createGuideLaunch(cadiz, startMs).scenario;

/** Totality begins later to the east. */
const moveEast = (distanceM) => ({
  ...position,
  ...computeDestination(position, 90, distanceM / 1000),
});

async function startInCadiz(timeMs) {
  const phone = await startPhone(createGuideLaunch(cadiz, timeMs));
  await phone.startGuide();
  return phone;
}

/** The speech of a stationary phone whose fixes alternate between `position` and `noisyPosition`. */
async function listSpeech(noisyPosition) {
  const phone = await startInCadiz(startMs - 70_050);
  for (let index = 0; phone.clock.getTimeMs() < endMs + 5000; index++) {
    await phone.changeScenario({ position: index % 2 ? noisyPosition : position });
    await phone.advanceTime(index % 2 ? 900 : 100);
  }
  phone.killProcess();
  return phone.getSpokenTexts().slice(1);
}

test.each([
  ['jitter of 200 m to the east', { ...moveEast(200), accuracyM: 150 }],
  ['jitter of 200 m to the west', { ...moveEast(-200), accuracyM: 150 }],
  ['altitude noise of 120 m', { ...position, elevationM: position.elevationM + 120 }],
  ['Wi-Fi fixes without altitude', { ...moveEast(90), elevationM: null, accuracyM: 100 }],
  ['cell fixes outside their own circle', { ...moveEast(2500), accuracyM: 1400 }],
])('with %s each cue is spoken once', async (_, noisyPosition) => {
  expect(await listSpeech(noisyPosition)).toEqual([
    'Totality begins in 1 minute. Keep your glasses on until I tell you.',
    'Totality begins in 10 seconds. Keep your glasses on until I tell you.',
    GLASSES_OFF,
    'Turn around once. The whole horizon glows like a sunset.',
    expect.stringContaining('Venus'),
    'Glasses back on in 1 minute.',
    'Glasses back on in 15 seconds. Get ready.',
    GLASSES_ON,
  ]);
});

test('a fix that delays the start by seconds revokes "glasses off"', async () => {
  const phone = await startInCadiz(startMs - 5000);
  await phone.advanceTo(startMs + 100);
  await phone.changeScenario({ position: moveEast(3000) });
  expect(phone.getSpokenTexts().slice(-2)).toEqual([GLASSES_OFF, GLASSES_ON]);
});
