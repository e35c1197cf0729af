import { screen } from '@testing-library/react-native';

import { findLocation } from '../../../dev/sampleLocations';
import { TARIFA } from '../../../test/alertFixtures';
import { advanceTime, pressButton, renderApp } from '../../../test/renderApp';
import type { Route } from '@/services/navigation/routes';

const savedPlaces = [{ location: TARIFA, alertsEnabled: true }];
const routes: Route[] = [{ name: 'PlaceDetail', params: { location: TARIFA } }];

test('the end alert is listed as a warning, 15 s before the glasses go back on', async () => {
  await renderApp({ savedPlaces, routes });
  expect(screen.getByText('Totality is ending')).toBeOnTheScreen();
  expect(screen.getByText('10:49:27')).toBeOnTheScreen();
  expect(screen.getByText('Glasses back on at 10:49:42')).toBeOnTheScreen();
});

test('it says so when the totality alerts follow the live guide elsewhere', async () => {
  const location = findLocation('Málaga');
  await renderApp({
    scenario: { time: '2027-08-02T08:00:00Z' },
    savedPlaces: [{ location, alertsEnabled: true }],
    routes: [{ name: 'PlaceDetail', params: { location } }],
  });
  await advanceTime(3000);
  expect(screen.getByText('Totality alerts follow the live guide now')).toBeOnTheScreen();
});

test('a silent alarm channel has a notice', async () => {
  await renderApp({ savedPlaces, scenario: { notificationSound: 'silentChannel' } });
  expect(screen.getByText('The glasses-on alarm is silent')).toBeOnTheScreen();
});

test('Do Not Disturb has no notice outside the checklist and the guide', async () => {
  await renderApp({ savedPlaces, scenario: { notificationSound: 'doNotDisturb' } });
  expect(screen.queryByText('Do Not Disturb is on')).toBeNull();
});

test('the list offers the action for a delivery problem', async () => {
  const scenario = { hasExactAlarmPermission: false };
  const { alertScheduler } = await renderApp({ savedPlaces, routes, scenario });
  await pressButton(/Alarms & reminders/);
  expect(alertScheduler.openedSettingsPages).toEqual(['exactAlarms']);
});
