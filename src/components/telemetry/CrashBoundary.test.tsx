import { screen } from '@testing-library/react-native';

import type { LaunchOptions } from '../../../dev/launchOptions';
import { findLocation } from '../../../dev/sampleLocations';
import { createSchedulerFixture } from '../../../test/alertFixtures';
import { pressButton, renderApp } from '../../../test/renderApp';
import { loadScreenData } from '@/services/preload';

/** Starts the app with a service that throws once, while the navigator mounts. */
function renderCrashingApp(options: LaunchOptions = {}) {
  const { scheduler } = createSchedulerFixture();
  jest.spyOn(scheduler, 'subscribeToAlertTaps').mockImplementationOnce(() => {
    throw new TypeError('No verdict for Tarifa at 36.0139');
  });
  return renderApp(options, { alertScheduler: scheduler });
}

beforeEach(() => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

afterEach(() => {
  jest.mocked(console.error).mockRestore();
});

test('a crash is reported once, without its message', async () => {
  const { deliveredReports } = (await renderCrashingApp()).telemetry;

  expect(deliveredReports.filter(({ kind }) => kind === 'error')).toMatchObject([
    { source: 'render', error: { type: 'TypeError' } },
  ]);
  expect(JSON.stringify(deliveredReports)).not.toMatch(/Tarifa|36\.0139/);
});

test('a crash before the usage reporter mounts is still reported', async () => {
  // The screen then renders in the first commit.
  loadScreenData();
  const app = await renderApp({ routes: [{ name: 'Compare', params: { eclipseId: 'unknown' } }] });

  expect(app.telemetry.deliveredReports).toMatchObject([{ kind: 'error' }]);
});

test('a crash is not reported while reporting is off', async () => {
  const app = await renderCrashingApp({ settings: { analyticsEnabled: false } });

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(app.telemetry.deliveredReports).toEqual([]);
});

test('the crash screen leads back to Home with the saved places', async () => {
  await renderCrashingApp({ savedPlaces: [{ location: findLocation('Luxor') }] });

  await pressButton('Back to Home');

  expect(screen.getByRole('button', { name: /^Luxor/ })).toBeOnTheScreen();
});
