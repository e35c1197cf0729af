import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  createGuideLaunch,
  createGuideSample,
  getSampleInterval,
} from '../../../../dev/guideSamples';
import type { Scenario } from '../../../../dev/scenario';
import { advanceTime, pressButton, renderApp } from '../../../../test/renderApp';
import { computeDestination } from '@/utils/geodesy';
import { MS_PER_MINUTE } from '@/utils/time';

const tarifa = createGuideSample('Tarifa');
const { startMs } = getSampleInterval(tarifa);
const savedPlaces = [{ location: tarifa.location, alertsEnabled: true }];

describe('a user 1 km from the centre of the saved town', () => {
  const position = { ...computeDestination(tarifa.location, 0, 1), elevationM: 20, accuracyM: 8 };

  function openGuide(timeMs: number, routeName?: 'PlaceDetail') {
    const scenario: Partial<Scenario> = { position };
    return renderApp({ ...createGuideLaunch(tarifa, timeMs, scenario, routeName), savedPlaces });
  }

  it('hears what to do', async () => {
    const app = await openGuide(startMs - 8 * MS_PER_MINUTE);
    expect(app.speechSynthesizer.utterances.at(-1)?.text).toMatch(/Check the screen/);
  });

  it('reads on the banner what to do', async () => {
    await openGuide(startMs - 8 * MS_PER_MINUTE, 'PlaceDetail');
    expect(screen.getByTestId('live-banner')).toHaveTextContent(/Tap to set your position/);
  });

  it("stays on the guide after a tap on the town's alert", async () => {
    const app = await openGuide(tarifa.peakMs);
    await pressButton('Get times for my position');
    const alerts = app.alertScheduler.getScheduledAlerts();
    act(() => app.alertScheduler.tapAlert(alerts.find(({ kind }) => kind === 'totalityEnd')!));
    await advanceTime();
    expect(screen.getByTestId('instruction')).toHaveTextContent(/Glasses off/);
  });
});

it('says "glasses off" on a stationary phone that reports one fix for each watch', async () => {
  const app = await renderApp(
    createGuideLaunch(tarifa, tarifa.peakMs - 11 * MS_PER_MINUTE, {
      locationPermission: 'undetermined',
    }),
  );
  jest.spyOn(app.locationProvider, 'watchFixes').mockImplementation((listener) => {
    listener({ ...tarifa.location, accuracyM: 8, timeMs: app.clock.getTimeMs() });
    return () => undefined;
  });
  await pressButton('Use GPS');
  await advanceTime(11 * MS_PER_MINUTE);
  expect(screen.getByTestId('instruction')).toHaveTextContent(/Glasses off/);
});

it('schedules the filter reminder when the end alert is turned off during totality', async () => {
  const launch = createGuideLaunch(tarifa, tarifa.startMs - 70 * MS_PER_MINUTE);
  const routes = [...launch.routes!, { name: 'Settings' as const }];
  const app = await renderApp({ ...launch, routes, savedPlaces });
  await app.changeScenario({ time: new Date(tarifa.peakMs).toISOString() });
  fireEvent.press(screen.getByRole('switch', { name: /Glasses back on/ }));
  await advanceTime();
  await advanceTime();
  expect(app.alertScheduler.getScheduledAlerts()).toMatchObject([{ kind: 'filterReminder' }]);
});

it('schedules the filter reminder when the place is deleted during totality', async () => {
  const launch = createGuideLaunch(tarifa, tarifa.startMs - 70 * MS_PER_MINUTE);
  const app = await renderApp({ ...launch, routes: [], savedPlaces });
  await app.changeScenario({ time: new Date(tarifa.peakMs).toISOString() });
  await pressButton('Settings');
  await pressButton(/Delete all places/);
  await pressButton('Delete for good');
  await advanceTime();
  expect(app.alertScheduler.getScheduledAlerts()).toMatchObject([{ kind: 'filterReminder' }]);
});

it('offers no permission prompt while the glasses are off', async () => {
  await renderApp(createGuideLaunch(tarifa, tarifa.peakMs, { notificationPermission: 'denied' }));
  expect(screen.queryByRole('button', { name: 'Allow notifications' })).toBeNull();
});
