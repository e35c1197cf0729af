import { screen } from '@testing-library/react-native';

import { createGuideLaunch, createGuideSample, getSampleInterval } from '../../../dev/guideSamples';
import { advanceTime, pressButton, renderApp } from '../../../test/renderApp';
import * as guideLabels from '@/services/guide/guideLabels';
import * as guideState from '@/services/guide/guideState';

jest.mock('@/services/guide/guideLabels', () => {
  const actual = jest.requireActual('@/services/guide/guideLabels');
  return { ...actual, formatCountdown: jest.fn(actual.formatCountdown) };
});
jest.mock('@/services/guide/guideState', () => {
  const actual = jest.requireActual('@/services/guide/guideState');
  return { ...actual, computeGuideState: jest.fn(actual.computeGuideState) };
});

const tarifa = createGuideSample('Tarifa');
const { endMs } = getSampleInterval(tarifa);

function openPlaceDetail(timeMs, scenario = {}) {
  return renderApp(createGuideLaunch(tarifa, timeMs, scenario, 'PlaceDetail'));
}

function getBanner() {
  return screen.getByTestId('live-banner');
}

it('is absent on the day before', async () => {
  await openPlaceDetail(tarifa.startMs - 20 * 3_600_000);
  expect(screen.queryByTestId('live-banner')).toBeNull();
});

it('is only a countdown on the morning of the eclipse', async () => {
  await openPlaceDetail(tarifa.startMs - 5 * 3_600_000 + 500);
  expect(getBanner()).toHaveTextContent(/Today · Tarifa.*Eclipse begins in5 h 00 min$/);
});

it('tells the user to keep the screen open when notifications are denied', async () => {
  await openPlaceDetail(tarifa.peakMs, { notificationPermission: 'denied' });
  expect(getBanner()).toHaveTextContent(/Keep this screen open/);
});

it('asks for the position where only that is missing', async () => {
  await openPlaceDetail(tarifa.peakMs, { position: null });
  expect(getBanner()).toHaveTextContent(/Tap to confirm it/);
});

it('offers no confirmation where only a fix can give an interval', async () => {
  const nearLimit = createGuideSample('34.67, -5.5');
  await renderApp(
    createGuideLaunch(nearLimit, nearLimit.peakMs, { position: null }, 'PlaceDetail'),
  );
  expect(getBanner()).toHaveTextContent(/only GPS can confirm a safe moment\.$/);
});

it('prompts for no permission', async () => {
  const app = await openPlaceDetail(tarifa.peakMs, {
    locationPermission: 'undetermined',
    notificationPermission: 'undetermined',
  });
  expect(await app.locationProvider.getPermissionStatus()).toBe('undetermined');
  expect(await app.alertScheduler.getPermissionStatus()).toBe('undetermined');
});

describe('with Home, Place Detail and the guide stacked', () => {
  async function stackScreens() {
    const launch = createGuideLaunch(tarifa, endMs - 130_000);
    const app = await renderApp({
      ...launch,
      routes: [],
      savedPlaces: [{ location: tarifa.location }],
    });
    await pressButton(/^Tarifa/);
    await pressButton(/Open the live guide/);
    jest.mocked(guideState.computeGuideState).mockClear();
    jest.mocked(guideLabels.formatCountdown).mockClear();
    return app;
  }

  async function runTicks(count) {
    for (let index = 0; index < count; index++) await advanceTime(1000);
  }

  it('there is one position watch', async () => {
    expect((await stackScreens()).locationProvider.getWatchModes()).toEqual(['background']);
  });

  it('there is one guide computation per tick', async () => {
    await stackScreens();
    await runTicks(5);
    expect(guideState.computeGuideState).toHaveBeenCalledTimes(5);
  });

  it('only the screen in front formats a countdown', async () => {
    await stackScreens();
    await runTicks(5);
    expect(guideLabels.formatCountdown).toHaveBeenCalledTimes(5);
  });

  it.each(['live-banner', 'guide-bar'])('no covered %s says "glasses off"', async (testId) => {
    await stackScreens();
    const elements = screen.getAllByTestId(testId, { includeHiddenElements: true });
    expect(elements).toHaveLength(2);
    for (const element of elements) expect(element).toHaveTextContent(/Glasses on/);
  });

  it('the banner is current again after going back', async () => {
    await stackScreens();
    await pressButton('Back');
    expect(getBanner()).toHaveTextContent(/2:10.*Glasses off/);
  });
});
