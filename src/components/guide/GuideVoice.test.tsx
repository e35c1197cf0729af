import { screen } from '@testing-library/react-native';

import { createGuideLaunch, createGuideSample, getSampleInterval } from '../../../dev/guideSamples';
import type { LaunchOptions } from '../../../dev/launchOptions';
import { changeAppState } from '../../../test/changeAppState';
import { advanceTime, pressButton, renderApp } from '../../../test/renderApp';
import { runClock } from '../../../test/runClock';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@/utils/time';

const GLASSES_ON = 'Glasses on! Glasses on now.';

const tarifa = createGuideSample('Tarifa');
const { endMs } = getSampleInterval(tarifa);
const LAST_SECONDS_MS = endMs - 2 * MS_PER_SECOND;

async function launchApp(options: LaunchOptions) {
  const app = await renderApp(options);
  const { utterances } = app.speechSynthesizer;
  return { ...app, getLastSpokenText: () => utterances.at(-1)?.text };
}

describe('after "glasses off"', () => {
  it('says "glasses on" although the guide was closed', async () => {
    const app = await launchApp(createGuideLaunch(tarifa, LAST_SECONDS_MS));
    await pressButton('Back');
    await runClock(2 * MS_PER_SECOND);
    expect(app.getLastSpokenText()).toBe(GLASSES_ON);
  });

  it('keeps the display on although the guide was closed', async () => {
    const app = await launchApp(createGuideLaunch(tarifa, tarifa.peakMs));
    await pressButton('Back');
    expect(app.screenWakeLock.isHeld()).toBe(true);
  });

  it('says "glasses on" to a user who saw only the banner', async () => {
    const app = await launchApp(createGuideLaunch(tarifa, LAST_SECONDS_MS, {}, 'PlaceDetail'));
    await runClock(2 * MS_PER_SECOND);
    expect(app.getLastSpokenText()).toBe(GLASSES_ON);
  });

  it('says "glasses on" although the guide of another place was opened', async () => {
    const launch = createGuideLaunch(tarifa, LAST_SECONDS_MS);
    const savedPlaces = [{ location: createGuideSample('Madrid').location }];
    const app = await launchApp({ ...launch, savedPlaces });
    await pressButton('Back');
    await pressButton(/Open the live guide/);
    await runClock(2 * MS_PER_SECOND);
    expect(app.getLastSpokenText()).toBe(GLASSES_ON);
  });

  it('releases the display once the interval is over', async () => {
    const app = await launchApp(createGuideLaunch(tarifa, LAST_SECONDS_MS));
    await pressButton('Back');
    await runClock(40 * MS_PER_SECOND);
    expect(app.screenWakeLock.isHeld()).toBe(false);
  });
});

describe('leaving the foreground after "glasses off"', () => {
  afterEach(() => changeAppState('active'));

  it('says that a notification will follow', async () => {
    const app = await launchApp(createGuideLaunch(tarifa, endMs - 2 * MS_PER_MINUTE));
    changeAppState('inactive');
    expect(app.getLastSpokenText()).toBe(
      'Glasses back on in 2 minutes. A notification will remind you.',
    );
  });

  it('says "glasses on" when no notification will follow', async () => {
    const app = await launchApp(
      createGuideLaunch(tarifa, tarifa.peakMs, { notificationPermission: 'denied' }),
    );
    changeAppState('inactive');
    expect(app.getLastSpokenText()).toBe(GLASSES_ON);
  });
});

it('does not say "keep your glasses on" when it starts inside the interval', async () => {
  const app = await launchApp(createGuideLaunch(tarifa, tarifa.peakMs, {}, 'PlaceDetail'));
  expect(app.speechSynthesizer.utterances).toMatchObject([
    { text: 'Glasses off, if the Sun is fully covered.' },
  ]);
});

it('tells a user without a position in totality what withholds "glasses off"', async () => {
  const app = await launchApp(createGuideLaunch(tarifa, tarifa.peakMs, { position: null }));
  expect(app.getLastSpokenText()).toMatch(/Your position is not confirmed/);
});

it('shows a notice when a cue could not be spoken', async () => {
  const app = await launchApp(createGuideLaunch(tarifa, tarifa.startMs - 61 * MS_PER_SECOND));
  jest.spyOn(app.speechSynthesizer, 'speakText').mockResolvedValue('failed');
  await runClock(2 * MS_PER_SECOND);
  await advanceTime();
  expect(screen.getByText('The voice is not working')).toBeOnTheScreen();
});
