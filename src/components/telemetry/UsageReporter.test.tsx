import { fireEvent, screen } from '@testing-library/react-native';

import { findLocation } from '../../../dev/sampleLocations';
import { createMemoryStorage } from '../../../dev/standIns/fakeStorage';
import type { FakeTelemetry } from '../../../dev/standIns/fakeTelemetry';
import { advanceTime, pressButton, renderApp } from '../../../test/renderApp';
import { MS_PER_MINUTE } from '@/utils/time';

function getEvents(telemetry: FakeTelemetry) {
  return telemetry.deliveredReports.flatMap((report) =>
    report.kind === 'event' ? [report.event] : [],
  );
}

test('a visit is reported as events without a name or a coordinate', async () => {
  const location = findLocation('Tarifa');
  const app = await renderApp({ routes: [{ name: 'PlaceDetail', params: { location } }] });

  await pressButton('Save place');
  await pressButton('Edit saved place');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Our beach');
  await pressButton('Done');
  await pressButton('Edit saved place');
  await pressButton(/Remove from my places/);
  await pressButton('Back');
  await pressButton('Settings');
  await pressButton('Light');

  expect(getEvents(app.telemetry)).toEqual([
    { name: 'app_opened', savedPlaceCount: 0 },
    { name: 'screen_viewed', screen: 'PlaceDetail' },
    { name: 'place_saved', savedPlaceCount: 1 },
    { name: 'place_renamed' },
    { name: 'places_removed', savedPlaceCount: 0 },
    { name: 'screen_viewed', screen: 'Home' },
    { name: 'screen_viewed', screen: 'Settings' },
    { name: 'setting_changed', setting: 'theme' },
  ]);
});

test('a fresh install keeps one install id across a restart', async () => {
  const app = await renderApp({}, { storage: createMemoryStorage() });
  await pressButton('I understand');

  await app.restartApp();

  const [firstReport, ...laterReports] = app.telemetry.deliveredReports;
  expect(laterReports).not.toHaveLength(0);
  for (const { installId } of laterReports) expect(installId).toBe(firstReport.installId);
});

test('an event that failed offline is delivered by a retry', async () => {
  const app = await renderApp({ scenario: { connectivity: 'offline' } });

  await app.changeScenario({ connectivity: 'online' });
  await advanceTime(MS_PER_MINUTE);

  expect(getEvents(app.telemetry)).toContainEqual({ name: 'app_opened', savedPlaceCount: 0 });
});

test('switching reports off drops pending retries and later events', async () => {
  const app = await renderApp({
    scenario: { connectivity: 'offline' },
    routes: [{ name: 'Settings' }],
  });

  fireEvent.press(screen.getByRole('switch', { name: 'Usage reports' }));
  await app.changeScenario({ connectivity: 'online' });
  await pressButton('Back');
  await advanceTime(MS_PER_MINUTE);

  expect(app.telemetry.deliveredReports).toEqual([]);
});

describe('an uncaught fatal error', () => {
  const error = new TypeError('No verdict for Tarifa');
  const previousHandler = jest.fn();

  beforeEach(() => {
    previousHandler.mockClear();
    ErrorUtils.setGlobalHandler(previousHandler);
  });

  test('is reported before the previous handler ends the app', async () => {
    const app = await renderApp();
    previousHandler.mockImplementationOnce(() => app.telemetry.deliveredReports.at(-1));

    ErrorUtils.getGlobalHandler()(error, true);
    await advanceTime();

    expect(previousHandler).toHaveReturnedWith(
      expect.objectContaining({ kind: 'error', source: 'uncaught' }),
    );
  });

  test('reaches the previous handler even when the report cannot be sent', async () => {
    await renderApp({ scenario: { connectivity: 'offline' } });

    ErrorUtils.getGlobalHandler()(error, true);
    await advanceTime(2000);

    expect(previousHandler).toHaveBeenCalledWith(error, true);
  });
});
