import { screen } from '@testing-library/react-native';

import {
  createGuideLaunch,
  createGuideSample,
  getSampleInterval,
} from '../../../../dev/guideSamples';
import { advanceTime, pressButton, renderApp } from '../../../../test/renderApp';

const tarifa = createGuideSample('Tarifa');
const { startMs, endMs } = getSampleInterval(tarifa);

/** Opens the guide and discards what it says on opening. */
async function openGuide(timeMs, { scenario, settings } = {}) {
  const app = await renderApp({ ...createGuideLaunch(tarifa, timeMs, scenario), settings });
  app.speechSynthesizer.utterances.length = 0;
  app.haptics.playedEffects.length = 0;
  return { ...app, getSpokenTexts: () => app.speechSynthesizer.utterances.map(({ text }) => text) };
}

it('vibrates for each change of filter', async () => {
  const app = await openGuide(endMs - 16_000);
  await advanceTime(16_000);
  expect(app.haptics.playedEffects).toEqual(['endWarning', 'unfilteredEnd']);
});

it('interrupts any speech with "glasses on"', async () => {
  const app = await openGuide(endMs - 16_000);
  await advanceTime(16_000);
  expect(app.speechSynthesizer.utterances.at(-1)).toMatchObject({
    text: 'Glasses on! Glasses on now.',
    isInterrupting: true,
  });
});

it('speaks Spanish with a Spanish voice', async () => {
  const app = await openGuide(endMs - 16_000, { settings: { language: 'es' } });
  await advanceTime(16_000);
  expect(app.speechSynthesizer.utterances).toMatchObject([
    { text: 'Ponte las gafas en 15 segundos. Prepárate.', language: 'es' },
    { text: '¡Ponte las gafas! Ponte las gafas ya.', language: 'es' },
  ]);
});

it('tells the user to keep the screen open when notifications are denied', async () => {
  const app = await openGuide(startMs - 61_000, { scenario: { notificationPermission: 'denied' } });
  await advanceTime(1000);
  expect(app.getSpokenTexts()).toEqual([expect.stringMatching(/Keep this screen open\.$/)]);
});

it('passes its cues to the screen reader while it is muted', async () => {
  const app = await openGuide(endMs - 16_000);
  await pressButton('Mute the voice');
  await advanceTime(16_000);
  expect(app.getSpokenTexts()).toEqual([]);
  expect(app.speechSynthesizer.announcements.at(-1)).toBe('Glasses on! Glasses on now.');
});

it('plays the voice test without interrupting', async () => {
  const app = await openGuide(tarifa.startMs - 1_800_000);
  await pressButton(/Test the voice/);
  expect(app.speechSynthesizer.utterances).toMatchObject([
    { text: expect.stringContaining('voice of the eclipse guide'), isInterrupting: false },
  ]);
});

it('reports a voice test that fails', async () => {
  const app = await openGuide(tarifa.startMs - 1_800_000);
  jest.spyOn(app.speechSynthesizer, 'speakText').mockResolvedValue('failed');
  await pressButton(/Test the voice/);
  expect(screen.getByText(/This phone could not speak/)).toBeOnTheScreen();
});
