import { screen } from '@testing-library/react-native';

import { createGuideLaunch, createGuideSample } from '../../../../dev/guideSamples';
import { pressButton, renderApp } from '../../../../test/renderApp';
import { runClock } from '../../../../test/runClock';
import { getEclipse } from '@/db/eclipses';
import { darkTheme } from '@/services/theme/colors';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_SECOND } from '@/utils/time';

const tarifa = createGuideSample('Tarifa');
const ORDINARY_DAY_MS = tarifa.startMs - 30 * MS_PER_DAY;

async function startRehearsal(timeMs = ORDINARY_DAY_MS) {
  const app = await renderApp(createGuideLaunch(tarifa, timeMs, {}, 'Rehearsal'));
  await pressButton('Start the rehearsal');
  return { ...app, getSpokenTexts: () => app.speechSynthesizer.utterances.map(({ text }) => text) };
}

it('marks every utterance as a rehearsal and never gives the real instruction', async () => {
  const app = await startRehearsal();
  await runClock(120_000);
  expect(app.getSpokenTexts()).toEqual([
    'This is a rehearsal. Do not look at the Sun.',
    'Rehearsal. The Moon moves across the Sun. You would keep your glasses on.',
    'Rehearsal. The last seconds. You would still be wearing your glasses.',
    'Rehearsal. The Sun is fully covered. This is when you would remove them.',
    'Rehearsal. This is the warning. You would get your glasses ready.',
    'Rehearsal. This is when you would put them back on, straight away.',
    'Rehearsal. The Moon moves away. You would keep them on to the end.',
  ]);
});

it('shows the warning and no real instruction during its totality', async () => {
  await startRehearsal();
  await runClock(55 * MS_PER_SECOND);
  expect(screen.getByText(/This is when you would remove them/)).toBeOnTheScreen();
  expect(screen.getByText('Rehearsal · Do not look at the Sun')).toBeOnTheScreen();
  expect(screen.queryByText(/glasses off/i)).toBeNull();
});

it('does not use the colour of "glasses off" during its totality', async () => {
  await startRehearsal();
  await runClock(55 * MS_PER_SECOND);
  const backgroundColor = darkTheme.colors.unfilteredViewing;
  for (const view of screen.root.findAll(({ type }) => typeof type === 'string')) {
    expect(view).not.toHaveStyle({ backgroundColor });
  }
});

it('can be played again once it has finished', async () => {
  await startRehearsal();
  jest.setSystemTime(Date.now() + 120_000);
  await runClock(MS_PER_SECOND);
  await pressButton('Play it again');
  expect(screen.getByText(/when you would put on your eclipse glasses/)).toBeOnTheScreen();
});

it('says nothing more after it is stopped', async () => {
  const app = await startRehearsal();
  await pressButton('Stop');
  await runClock(15 * MS_PER_SECOND);
  expect(app.getSpokenTexts()).toHaveLength(1);
});

it('is muted without muting the live guide', async () => {
  const app = await startRehearsal();
  await pressButton('Mute the voice');
  await runClock(15 * MS_PER_SECOND);
  expect(app.getSpokenTexts()).toHaveLength(1);
  expect(await app.storage.getItem('settings/current')).toContain('"isVoiceEnabled":true');
});

it('stops when the real eclipse is about to begin', async () => {
  const unavailableFromMs = getEclipse(tarifa.eclipseId).firstContactMs - MS_PER_HOUR;
  const app = await startRehearsal(unavailableFromMs - 3 * MS_PER_SECOND);
  await runClock(15 * MS_PER_SECOND);
  expect(screen.getByText('No rehearsal right now')).toBeOnTheScreen();
  expect(app.getSpokenTexts()).toHaveLength(1);
});

it('is unavailable for a later eclipse during a real one', async () => {
  const laterEclipse = { ...tarifa, eclipseId: '2028-01-26' };
  await renderApp(createGuideLaunch(laterEclipse, tarifa.peakMs, {}, 'Rehearsal'));
  expect(screen.getByText('No rehearsal right now')).toBeOnTheScreen();
});

it('opens from Place Detail', async () => {
  await renderApp(createGuideLaunch(tarifa, ORDINARY_DAY_MS, {}, 'PlaceDetail'));
  await pressButton(/Rehearse the eclipse/);
  expect(screen.getByRole('button', { name: 'Start the rehearsal' })).toBeOnTheScreen();
});

it('is not offered on Place Detail during the real eclipse', async () => {
  await renderApp(createGuideLaunch(tarifa, tarifa.peakMs, {}, 'PlaceDetail'));
  expect(screen.queryByText('Rehearse the eclipse')).toBeNull();
});
