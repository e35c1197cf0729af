import { screen } from '@testing-library/react-native';

import {
  createGuideLaunch,
  createGuideSample,
  getSampleInterval,
} from '../../../../dev/guideSamples';
import type { LaunchOptions } from '../../../../dev/launchOptions';
import { advanceTime, pressButton, renderApp } from '../../../../test/renderApp';
import { runClock } from '../../../../test/runClock';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@/utils/time';

const tarifa = createGuideSample('Tarifa');
const { startMs, endMs } = getSampleInterval(tarifa);

/** Opens the guide and discards what it says on opening. */
async function openGuide(timeMs: number, options: LaunchOptions = {}) {
  const app = await renderApp({
    ...options,
    ...createGuideLaunch(tarifa, timeMs, options.scenario),
  });
  app.speechSynthesizer.utterances.length = 0;
  app.haptics.playedEffects.length = 0;
  return { ...app, getSpokenTexts: () => app.speechSynthesizer.utterances.map(({ text }) => text) };
}

it('speaks and vibrates "glasses off" when the interval starts', async () => {
  const app = await openGuide(startMs - MS_PER_SECOND);
  await runClock(2 * MS_PER_SECOND);
  expect(app.getSpokenTexts()).toEqual(['Glasses off, if the Sun is fully covered.']);
  expect(app.haptics.playedEffects).toEqual(['unfilteredStart']);
});

it('warns 15 s before the end and then interrupts with "glasses on"', async () => {
  const app = await openGuide(endMs - 16 * MS_PER_SECOND);
  await runClock(16 * MS_PER_SECOND);
  expect(app.speechSynthesizer.utterances).toMatchObject([
    { text: 'Glasses back on in 15 seconds. Get ready.' },
    { text: 'Glasses on! Glasses on now.', isInterrupting: true },
  ]);
});

it('speaks Spanish with a Spanish voice', async () => {
  const app = await openGuide(endMs - MS_PER_SECOND, { settings: { language: 'es' } });
  await runClock(MS_PER_SECOND);
  expect(app.speechSynthesizer.utterances).toMatchObject([
    { text: '¡Ponte las gafas! Ponte las gafas ya.', language: 'es' },
  ]);
});

it('says the present state after a resume during totality', async () => {
  const app = await openGuide(startMs - MS_PER_MINUTE);
  await app.changeScenario({ time: new Date(endMs - 2 * MS_PER_MINUTE).toISOString() });
  expect(app.getSpokenTexts()).toEqual([
    'Totality is under way. You may look while the Sun is fully covered. Glasses back on in 2 minutes.',
  ]);
});

it('does not replay "glasses off" after the clock jumps past totality', async () => {
  const app = await openGuide(startMs - MS_PER_MINUTE);
  jest.setSystemTime(Date.now() + 8 * MS_PER_MINUTE);
  await runClock(3 * MS_PER_SECOND);
  expect(app.getSpokenTexts()).toEqual([
    expect.stringMatching(/^Keep your glasses on\. Eclipse ends in/),
  ]);
});

it('tells the user to keep the screen open when notifications are denied', async () => {
  const app = await openGuide(startMs - 61 * MS_PER_SECOND, {
    scenario: { notificationPermission: 'denied' },
  });
  await runClock(MS_PER_SECOND);
  expect(app.getSpokenTexts()).toEqual([expect.stringMatching(/Keep this screen open\.$/)]);
});

it('only vibrates while it is muted', async () => {
  const app = await openGuide(endMs - MS_PER_SECOND);
  await pressButton('Mute the voice');
  await runClock(MS_PER_SECOND);
  expect(app.getSpokenTexts()).toEqual([]);
  expect(app.haptics.playedEffects).toEqual(['unfilteredEnd']);
});

it('stops the speech in progress when the guide is closed before totality', async () => {
  const app = await openGuide(startMs - MS_PER_MINUTE);
  const stopSpeech = jest.spyOn(app.speechSynthesizer, 'stopSpeech');
  await pressButton('Back');
  expect(stopSpeech).toHaveBeenCalled();
});

it('keeps speaking while another screen is above the guide', async () => {
  const launch = createGuideLaunch(tarifa, endMs - MS_PER_SECOND);
  const app = await renderApp({ ...launch, routes: [...launch.routes!, { name: 'About' }] });
  await runClock(MS_PER_SECOND);
  expect(app.speechSynthesizer.utterances.at(-1)?.text).toBe('Glasses on! Glasses on now.');
});

it('keeps the display on while another screen is above the guide', async () => {
  const launch = createGuideLaunch(tarifa, tarifa.peakMs);
  const app = await renderApp({ ...launch, routes: [...launch.routes!, { name: 'About' }] });
  expect(app.screenWakeLock.isHeld()).toBe(true);
});

it('plays the voice test without interrupting', async () => {
  const app = await openGuide(tarifa.startMs - 30 * MS_PER_MINUTE);
  await pressButton(/Test the voice/);
  expect(app.speechSynthesizer.utterances).toMatchObject([
    { text: expect.stringContaining('voice of the eclipse guide'), isInterrupting: false },
  ]);
});

it('reports a voice test that fails', async () => {
  const app = await openGuide(tarifa.startMs - 30 * MS_PER_MINUTE);
  jest.spyOn(app.speechSynthesizer, 'speakText').mockResolvedValue('failed');
  await pressButton(/Test the voice/);
  await advanceTime();
  expect(screen.getByText(/This phone could not speak/)).toBeOnTheScreen();
});
