import { screen } from '@testing-library/react-native';

import { createGuideLaunch, createGuideSample, getSampleInterval } from '../../../dev/guideSamples';
import type { Scenario } from '../../../dev/scenario';
import { advanceTime, pressButton, renderApp } from '../../../test/renderApp';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_SECOND } from '@/utils/time';

const tarifa = createGuideSample('Tarifa');
const { endMs } = getSampleInterval(tarifa);

function openPlaceDetail(timeMs: number, scenario: Partial<Scenario> = {}) {
  return renderApp(createGuideLaunch(tarifa, timeMs, scenario, 'PlaceDetail'));
}

function getBanner() {
  return screen.getByTestId('live-banner');
}

it('is absent on the day before', async () => {
  await openPlaceDetail(tarifa.startMs - MS_PER_DAY);
  expect(screen.queryByTestId('live-banner')).toBeNull();
});

it('counts down on the morning of the eclipse', async () => {
  await openPlaceDetail(tarifa.startMs - 5 * MS_PER_HOUR + 500);
  expect(getBanner()).toHaveTextContent(/Today · Tarifa.*Eclipse begins in5:00:00/);
});

it('leads Home with the state of the primary place', async () => {
  const launch = createGuideLaunch(tarifa, tarifa.peakMs);
  await renderApp({ ...launch, routes: [], savedPlaces: [{ location: tarifa.location }] });
  expect(getBanner()).toHaveTextContent(/Totality · Tarifa.*Glasses off/);
});

it('schedules the filter reminder when it says "glasses off"', async () => {
  const app = await openPlaceDetail(tarifa.peakMs);
  expect(app.alertScheduler.getScheduledAlerts()).toMatchObject([{ kind: 'filterReminder' }]);
});

it('tells the user to keep the screen open when notifications are denied', async () => {
  await openPlaceDetail(tarifa.peakMs, { notificationPermission: 'denied' });
  expect(getBanner()).toHaveTextContent(/Keep this screen open/);
});

it('changes to "glasses on" when the interval ends', async () => {
  await openPlaceDetail(endMs - 300);
  await advanceTime(300);
  expect(getBanner()).toHaveTextContent(/Glasses on now/);
});

it('prompts for no permission', async () => {
  const app = await openPlaceDetail(tarifa.peakMs, {
    locationPermission: 'undetermined',
    notificationPermission: 'undetermined',
  });
  expect(await app.locationProvider.getPermissionStatus()).toBe('undetermined');
  expect(await app.alertScheduler.getPermissionStatus()).toBe('undetermined');
});

it('shares "I am here" with the guide', async () => {
  await openPlaceDetail(tarifa.peakMs, { position: null });
  await pressButton(/Open the live guide/);
  await pressButton('I am here');
  await pressButton('Back');
  expect(getBanner()).toHaveTextContent(/Glasses off/);
});

it('returns to an open guide, so that each cue is spoken once', async () => {
  const launch = createGuideLaunch(tarifa, endMs - MS_PER_SECOND);
  const { location, eclipseId } = tarifa;
  const app = await renderApp({
    ...launch,
    routes: [...launch.routes!, { name: 'PlaceDetail', params: { location, eclipseId } }],
  });
  await pressButton(/Open the live guide/);
  app.speechSynthesizer.utterances.length = 0;
  await advanceTime(MS_PER_SECOND);
  expect(app.speechSynthesizer.utterances).toHaveLength(1);
});
