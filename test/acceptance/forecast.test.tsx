import { screen } from '@testing-library/react-native';

import { findLocation } from '../../dev/sampleLocations';
import { pressButton, renderApp } from '../renderApp';
import type { Route } from '@/services/navigation/routes';

const FIVE_DAYS_BEFORE = '2027-07-28T10:00:00Z';
const location = findLocation('36.52981, -6.29264');
const routes: Route[] = [{ name: 'PlaceDetail', params: { location } }];

test('acceptance check 8: five days before, hourly cloud loads for coordinates with one decimal place', async () => {
  const { forecastClient } = await renderApp({ scenario: { time: FIVE_DAYS_BEFORE }, routes });

  await pressButton('Cloud');

  expect(screen.getAllByLabelText(/^Total cloud at \d\d:00: \d+%$/)).toHaveLength(7);
  expect(forecastClient.requests[0].points.map((point) => point.queryParameters)).toEqual([
    { latitude: '36.5', longitude: '-6.3' },
  ]);
});

test('acceptance check 9: offline after one fetch, the cached forecast appears with its age', async () => {
  const app = await renderApp({
    scenario: { time: FIVE_DAYS_BEFORE },
    savedPlaces: [{ location }],
    routes,
  });
  await pressButton('Cloud');

  await app.changeScenario({ connectivity: 'offline', time: '2027-07-28T12:00:30Z' });
  await app.restartApp(routes);
  await pressButton('Cloud');

  expect(screen.getAllByLabelText(/^Total cloud at \d\d:00: \d+%$/)).toHaveLength(7);
  expect(screen.getByText('Updated 2 h ago. There is no connection.')).toBeOnTheScreen();
});
