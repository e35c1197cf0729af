import { screen } from '@testing-library/react-native';

import { MADRID, TARIFA } from '../../../test/alertFixtures';
import { pressButton, renderApp } from '../../../test/renderApp';

function openPlaceWithoutPermission(location, alertLocation = location) {
  return renderApp({
    savedPlaces: [{ location: alertLocation, alertsEnabled: true }],
    scenario: { notificationPermission: 'denied' },
    routes: [{ name: 'PlaceDetail', params: { location } }],
  });
}

test('below a verdict without a notice, the problem is a card instead of a link', async () => {
  await openPlaceWithoutPermission(TARIFA);
  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Notifications are off' })).not.toBeOnTheScreen();
});

test('below the notice of a verdict, the problem is a link to its action', async () => {
  const { alertScheduler } = await openPlaceWithoutPermission(MADRID);
  await pressButton('Notifications are off');
  expect(alertScheduler.openedSettingsPages).toEqual(['notifications']);
});

test('a place without alerts does not show the problem of another place', async () => {
  await openPlaceWithoutPermission(MADRID, TARIFA);
  expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
});
