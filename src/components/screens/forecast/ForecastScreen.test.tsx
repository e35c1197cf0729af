import { fireEvent, screen } from '@testing-library/react-native';

import type { LaunchOptions } from '../../../../dev/launchOptions';
import { createStoredForecast, createStoredHistory } from '../../../../dev/sampleForecasts';
import { findLocation } from '../../../../dev/sampleLocations';
import type { Scenario } from '../../../../dev/scenario';
import { advanceTime, pressButton, renderApp } from '../../../../test/renderApp';
import { MS_PER_MINUTE } from '@/utils/time';

const ECLIPSE_ID = '2027-08-02';
const location = findLocation('Cádiz');

function renderForecast(
  scenario: Partial<Scenario> = {},
  options: LaunchOptions = {},
  eclipseId = ECLIPSE_ID,
) {
  return renderApp({
    ...options,
    scenario: { time: '2027-07-28T10:00:00Z', ...scenario },
    routes: [{ name: 'Forecast', params: { location, eclipseId } }],
  });
}

test('the headline describes the local hour nearest to totality', async () => {
  await renderForecast();
  expect(screen.getByRole('heading', { name: 'Mostly clear' })).toBeOnTheScreen();
  expect(screen.getByText('14% cloud at the time of totality')).toBeOnTheScreen();
});

test('the chart marks the eclipse in local time', async () => {
  await renderForecast();
  expect(screen.getByText('Totality 10:45')).toBeOnTheScreen();
  expect(screen.getByText('Eclipse from 09:40 to 11:59')).toBeOnTheScreen();
});

test.each(['High at 11:00: 10%', 'Middle at 11:00: 2%', 'Low at 11:00: 6%'])(
  'the layer table has "%s"',
  async (label) => {
    await renderForecast();
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  },
);

test('a missing value shows as missing', async () => {
  const storageItems = createStoredForecast(ECLIPSE_ID, location, '2027-07-28T09:50Z', (hour) => ({
    ...hour,
    totalPercent: null,
  }));
  await renderForecast({}, { savedPlaces: [{ location }], storageItems });
  expect(screen.getByLabelText('Total cloud at 11:00: no data')).toHaveTextContent('–');
  expect(screen.getByText('No figure yet')).toBeOnTheScreen();
});

test('the credit opens Open-Meteo', async () => {
  const { linking } = await renderForecast();
  fireEvent.press(screen.getByRole('link', { name: 'Weather data by Open-Meteo.com' }));
  expect(linking.openedUrls).toEqual(['https://open-meteo.com/']);
});

test.each([
  ['Forecast opens on 26 Jul 2027', '2027-07-25T12:00:00Z', ECLIPSE_ID],
  ['This eclipse is over', '2027-08-03T12:00:00Z', ECLIPSE_ID],
  ['Not visible from here', '2028-07-20T12:00:00Z', '2028-07-22'],
])('"%s" requests no forecast', async (title, time, eclipseId) => {
  const { forecastClient } = await renderForecast({ time }, {}, eclipseId);
  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(forecastClient.requests).toEqual([]);
});

test('the forecast loads when the window opens while the screen is showing', async () => {
  await renderForecast({ time: '2027-07-25T23:59:30+02:00' });
  await advanceTime(MS_PER_MINUTE);
  expect(screen.getByText('Mostly clear')).toBeOnTheScreen();
});

test('offline without a snapshot, the forecast needs a connection', async () => {
  await renderForecast({ connectivity: 'offline' });
  expect(screen.getByText('Forecast needs a connection')).toBeOnTheScreen();
});

test('the forecast loads on a return to the app with a connection', async () => {
  const { changeScenario } = await renderForecast({ connectivity: 'offline' });
  await changeScenario({ connectivity: 'online' });
  expect(screen.getByText('Mostly clear')).toBeOnTheScreen();
});

test('a request shows as loading until it times out after 10 s', async () => {
  await renderForecast({ connectivity: 'timeout' });
  expect(screen.getByText('Fetching the forecast…')).toBeOnTheScreen();
  await advanceTime(10_000);
  expect(screen.getByText('Forecast needs a connection')).toBeOnTheScreen();
});

test('after a timeout the user can try again at once', async () => {
  const { changeScenario } = await renderForecast({ connectivity: 'timeout' });
  await advanceTime(10_000);
  await changeScenario({ connectivity: 'online' });
  await pressButton('Try again');
  expect(screen.getByText('Mostly clear')).toBeOnTheScreen();
});

test('status 429 says when the next try is instead of offering one', async () => {
  await renderForecast({ connectivity: 'rateLimited' });
  expect(screen.getByText(/is busy\. Next try in 30 min\./)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
});

test('after a cut response the user can try again at once', async () => {
  const { forecastClient, changeScenario } = await renderForecast({ connectivity: 'offline' });
  jest.spyOn(forecastClient, 'fetchForecasts').mockResolvedValueOnce({ outcome: 'malformed' });
  await changeScenario({ connectivity: 'online' });
  await pressButton('Try again');
  expect(screen.getByText('Mostly clear')).toBeOnTheScreen();
});

describe('nearby towns', () => {
  const TOWN_ROW_NAME = /\d min \d\d s · [\d.]+ km/;

  /** Cádiz with `percent` low cloud. The towns are sampled in a timer after the first render. */
  async function renderTowns(percent: number, scenario: Partial<Scenario> = {}) {
    const storageItems = createStoredForecast(
      ECLIPSE_ID,
      location,
      '2027-07-28T09:50Z',
      (hour) => ({
        ...hour,
        totalPercent: percent,
        lowPercent: percent,
      }),
    );
    const app = await renderForecast(scenario, { savedPlaces: [{ location }], storageItems });
    await advanceTime(1);
    return app;
  }

  async function renderFinalWeekAt(townName: string) {
    const params = { location: findLocation(townName), eclipseId: ECLIPSE_ID };
    await renderApp({
      scenario: { time: '2027-07-28T10:00:00Z' },
      routes: [{ name: 'Forecast', params }],
    });
    await advanceTime(1);
  }

  test('come from one request', async () => {
    const { forecastClient } = await renderTowns(0);
    expect(screen.getAllByText(TOWN_ROW_NAME).length).toBeGreaterThan(3);
    expect(forecastClient.requests).toHaveLength(1);
  });

  test.each([
    [0, /^None of these towns looks much clearer than here/],
    [96, /looks clearer: \d+% low and middle cloud, against 96% here/],
  ])('with %d%% cloud here read %s', async (percent, expectedText) => {
    await renderTowns(percent);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('start with the suggested town, although a farther one is clearer', async () => {
    await renderFinalWeekAt('Marbella');
    expect(screen.getByText(/^Benalmádena looks clearer/)).toBeOnTheScreen();
    expect(screen.getAllByText(TOWN_ROW_NAME)[0]).toHaveTextContent(/29 km ENE/);
  });

  test('have no section far from the path', async () => {
    await renderFinalWeekAt('Madrid');
    expect(screen.getByText('Cloud by height')).toBeOnTheScreen();
    expect(screen.queryByText('Where is it clearer?')).not.toBeOnTheScreen();
  });

  test('open Place Detail', async () => {
    await renderTowns(0);
    fireEvent.press(screen.getAllByText(TOWN_ROW_NAME)[0]);
    await advanceTime();
    expect(screen.getByText('Official municipal verdict')).toBeOnTheScreen();
  });

  test('are not requested again when a failure renders', async () => {
    const { forecastClient } = await renderTowns(0, { connectivity: 'offline' });
    await advanceTime(1000);
    expect(forecastClient.requests).toHaveLength(1);
  });

  test('offer a retry without a connection', async () => {
    await renderTowns(0, { connectivity: 'offline' });
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});

describe('the cloud history', () => {
  const time = '2027-01-10T12:00:00Z';
  const storedHistory = {
    savedPlaces: [{ location }],
    storageItems: createStoredHistory(ECLIPSE_ID, location),
  };

  test('names its local hour, its days and its years before the forecast opens', async () => {
    await renderForecast({ time });
    const period = /of 165 days at 11:00, from 28 July to 7 August, 2012 to 2026$/;
    expect(screen.getByText(period)).toBeOnTheScreen();
  });

  test('shows as loading until its request ends', async () => {
    await renderForecast({ time, connectivity: 'timeout' });
    expect(screen.getByText('Looking up the last 15 years…')).toBeOnTheScreen();
  });

  test('names the cause when there is no connection', async () => {
    await renderForecast({ time, connectivity: 'offline' });
    expect(screen.getByText('There is no connection.')).toBeOnTheScreen();
  });

  test('loads on "Try again" after a failure', async () => {
    const { changeScenario } = await renderForecast({ time, connectivity: 'error' });
    await changeScenario({ connectivity: 'online' });
    await pressButton('Try again');
    expect(screen.getByText(/^Clear \d days in 10$/)).toBeOnTheScreen();
  });

  test.each([time, '2027-07-28T10:00:00Z'])('of a saved place shows offline at %s', async (now) => {
    await renderForecast({ time: now, connectivity: 'offline' }, storedHistory);
    expect(screen.getByText(/^Clear \d days in 10$/)).toBeOnTheScreen();
  });
});

test('a snapshot older than 6 h is marked as out of date', async () => {
  const { changeScenario } = await renderForecast();
  await changeScenario({ connectivity: 'offline', time: '2027-07-28T16:01:00Z' });
  expect(screen.getByText('Out of date')).toBeOnTheScreen();
});

test('a closed screen makes no more requests', async () => {
  const { forecastClient } = await renderForecast();
  await pressButton('Back');
  const expectedCount = forecastClient.requests.length;
  await advanceTime(31 * MS_PER_MINUTE);
  expect(forecastClient.requests).toHaveLength(expectedCount);
});
