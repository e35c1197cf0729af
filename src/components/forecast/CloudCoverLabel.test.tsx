import { screen } from '@testing-library/react-native';

import { findLocation } from '../../../dev/sampleLocations';
import type { Scenario } from '../../../dev/scenario';
import { renderApp } from '../../../test/renderApp';

const CREDIT = 'Weather data by Open-Meteo.com';
const savedPlaces = [{ location: findLocation('Cádiz') }];

function renderHome(scenario: Partial<Scenario> = {}) {
  return renderApp({ savedPlaces, scenario: { time: '2027-07-28T10:00:00Z', ...scenario } });
}

test('in the final week Home shows the cloud at maximum with the credit', async () => {
  await renderHome();
  expect(screen.getByLabelText('14% cloud at maximum')).toHaveTextContent(/14% cloud/);
  expect(screen.getByText(CREDIT)).toBeOnTheScreen();
});

test('a stale value is marked', async () => {
  const { changeScenario } = await renderHome();
  await changeScenario({ connectivity: 'offline', time: '2027-07-29T10:00:00Z' });
  expect(screen.getByLabelText('14% cloud at maximum, out of date')).toHaveTextContent(
    /14% cloud · old/,
  );
});

test('without data there is neither a value nor a credit', async () => {
  await renderHome({ connectivity: 'offline' });
  expect(screen.queryByLabelText(/cloud at maximum/)).toBeNull();
  expect(screen.queryByText(CREDIT)).toBeNull();
});

test('before the final week Home makes no request', async () => {
  const { forecastClient } = await renderHome({ time: '2027-07-20T10:00:00Z' });
  expect(forecastClient.requests).toEqual([]);
});

test('a restart within 30 minutes makes no second request', async () => {
  const { forecastClient, restartApp } = await renderHome();
  await restartApp();
  expect(forecastClient.requests).toHaveLength(1);
});
