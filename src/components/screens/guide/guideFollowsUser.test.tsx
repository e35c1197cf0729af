import { act, screen } from '@testing-library/react-native';

import {
  createGuideLaunch,
  createGuideSample,
  getSampleInterval,
} from '../../../../dev/guideSamples';
import { findLocation } from '../../../../dev/sampleLocations';
import { SAMPLE_POSITIONS } from '../../../../dev/scenario';
import { advanceTime, pressButton, renderApp } from '../../../../test/renderApp';

const GLASSES_ON = 'Glasses on! Glasses on now.';
/** A beach 1.7 km from the centre of Cádiz. */
const CADIZ_BEACH = { latitude: 36.516, longitude: -6.283, elevationM: 3, accuracyM: 8 };
const CADIZ_TOTALITY = { time: '2027-08-02T10:47:35+02:00', position: CADIZ_BEACH };
const CADIZ_APPROACH = { ...CADIZ_TOTALITY, time: '2027-08-02T10:35:00+02:00' };

const cadiz = createGuideSample('Cádiz');
const { startMs } = getSampleInterval(cadiz);

function createSavedPlaces(name) {
  return [{ location: findLocation(name), alertsEnabled: true }];
}

function queryConfirmButton() {
  return screen.queryByRole('button', { name: 'I am here' });
}

describe('on a beach in the totality of Cádiz', () => {
  it('Home gives the instruction under the name of the saved town', async () => {
    await renderApp({ scenario: CADIZ_TOTALITY, savedPlaces: createSavedPlaces('Cádiz') });
    expect(screen.getByTestId('live-banner')).toHaveTextContent(/Totality · Cádiz.*Glasses off/);
  });

  it('the voice gives the end cues without a tap', async () => {
    const app = await renderApp({
      scenario: CADIZ_TOTALITY,
      savedPlaces: createSavedPlaces('Cádiz'),
    });
    await advanceTime(45_000);
    expect(app.speechSynthesizer.utterances.map(({ text }) => text)).toEqual([
      'Glasses off, if the Sun is fully covered.',
      'Glasses back on in 15 seconds. Get ready.',
      GLASSES_ON,
    ]);
  });

  it.each([
    ['Madrid as the primary place', createSavedPlaces('Madrid')],
    ['no saved place', []],
  ])('Home gives the instruction with %s', async (_name, savedPlaces) => {
    await renderApp({ scenario: CADIZ_TOTALITY, savedPlaces });
    expect(screen.getByTestId('live-banner')).toHaveTextContent(/Glasses off/);
  });

  it("Málaga's totality alerts are not scheduled", async () => {
    const app = await renderApp({
      scenario: CADIZ_APPROACH,
      savedPlaces: createSavedPlaces('Málaga'),
    });
    const titles = app.alertScheduler
      .getScheduledAlerts()
      .filter(({ fireAtMs }) => fireAtMs < cadiz.endMs)
      .map(({ title }) => title);
    expect(titles).toEqual([expect.stringMatching(/Cádiz/), expect.stringMatching(/Cádiz/)]);
  });

  it('a tap on the reminder does not cover the guide', async () => {
    const app = await renderApp(createGuideLaunch(cadiz, cadiz.peakMs, { position: CADIZ_BEACH }));
    act(() => app.alertScheduler.tapAlert(app.alertScheduler.getScheduledAlerts()[0]));
    await advanceTime();
    expect(screen.getByTestId('instruction')).toHaveTextContent(/Glasses off/);
  });
});

describe('"I am here"', () => {
  async function confirmInCadiz() {
    const app = await renderApp(createGuideLaunch(cadiz, cadiz.peakMs, { position: null }));
    await pressButton('I am here');
    return app;
  }

  it('survives a restart', async () => {
    await (await confirmInCadiz()).restartApp();
    expect(screen.getByTestId('live-banner')).toHaveTextContent(/Glasses off/);
  });

  it('can be undone', async () => {
    await confirmInCadiz();
    await pressButton('I am not here');
    expect(screen.getByTestId('instruction')).toHaveTextContent(/Glasses on now/);
  });

  it('is not offered for a position known to 15 km', async () => {
    const sample = { ...cadiz, location: { ...cadiz.location, accuracyM: 15_000 } };
    await renderApp(createGuideLaunch(sample, cadiz.peakMs, { position: null }));
    expect(screen.getByText(/Waiting for GPS/)).toBeOnTheScreen();
    expect(queryConfirmButton()).toBeNull();
  });

  it('is not offered 11 minutes after a fix 488 km away', async () => {
    const scenario = { position: SAMPLE_POSITIONS.madrid };
    const launch = createGuideLaunch(cadiz, startMs - 900_000, scenario, 'PlaceDetail');
    const app = await renderApp(launch);
    await app.changeScenario({ position: null, time: new Date(startMs - 240_000).toISOString() });
    await pressButton(/Open the live guide/);
    expect(screen.getByText(/GPS last found you too far from here/)).toBeOnTheScreen();
    expect(queryConfirmButton()).toBeNull();
  });
});

describe('after going back from the guide', () => {
  async function leaveGuide() {
    const app = await renderApp(createGuideLaunch(cadiz, startMs - 302_000));
    await pressButton('Back');
    return app;
  }

  it('the voice continues', async () => {
    const app = await leaveGuide();
    await advanceTime(3000);
    expect(app.speechSynthesizer.utterances.at(-1).text).toMatch(/^Totality begins in 5 minutes\./);
  });

  it('the display stays on', async () => {
    expect((await leaveGuide()).screenWakeLock.isHeld()).toBe(true);
  });

  it('any screen shows that it runs, and leads back to it', async () => {
    await leaveGuide();
    await pressButton('Settings');
    await pressButton(/The live guide is running/);
    expect(screen.getByTestId('instruction')).toBeOnTheScreen();
  });
});

it('Jerez says that location services are off', async () => {
  const jerez = createGuideSample('Jerez de la Frontera');
  const app = await renderApp(
    createGuideLaunch(jerez, jerez.peakMs, { isLocationServiceEnabled: false }),
  );
  expect(screen.getByText('Location is switched off')).toBeOnTheScreen();
  await pressButton('Turn on location');
  expect(app.locationProvider.serviceSettingsOpenCount).toBe(1);
});
