import { screen } from '@testing-library/react-native';

import { SAMPLE_POSITIONS } from '../../../../dev/scenario';
import { advanceTime, pressButton, renderApp } from '../../../../test/renderApp';

async function requestPosition(scenario) {
  const app = await renderApp({ scenario });
  await pressButton('Use my location');
  return app;
}

test('a cold fix that takes 45 s opens its location', async () => {
  const app = await requestPosition({ position: null });
  await advanceTime(45_000);
  await app.changeScenario({ position: SAMPLE_POSITIONS.tarifa });
  expect(screen.getByRole('heading', { name: 'Near Tarifa' })).toBeOnTheScreen();
});

test('a second tap does not cancel the request', async () => {
  const app = await requestPosition({ position: null });
  await pressButton('Locating…');
  await app.changeScenario({ position: SAMPLE_POSITIONS.tarifa });
  expect(screen.getByRole('heading', { name: 'Near Tarifa' })).toBeOnTheScreen();
});

test('a fix that arrives after the user has left opens nothing', async () => {
  const app = await requestPosition({ position: null });
  await pressButton('Settings');
  await app.changeScenario({ position: SAMPLE_POSITIONS.tarifa });
  expect(screen.queryByRole('heading', { name: 'Near Tarifa' })).toBeNull();
});

test('the notice of a disabled service disappears when the service is enabled', async () => {
  const app = await requestPosition({ isLocationServiceEnabled: false });
  expect(screen.getByText('Location is switched off')).toBeOnTheScreen();
  await app.changeScenario({ isLocationServiceEnabled: true });
  expect(screen.queryByText('Location is switched off')).toBeNull();
});

test('a denied permission leads to the system settings', async () => {
  const app = await renderApp({ scenario: { locationPermission: 'denied' } });
  await pressButton('Open settings');
  expect(app.linking.settingsOpenCount).toBe(1);
});

test('a refusal that the system lets the app repeat offers the prompt again', async () => {
  const app = await renderApp({ scenario: { locationPermission: 'undetermined' } });
  jest.spyOn(app.locationProvider, 'requestPermission').mockResolvedValueOnce('undetermined');
  await pressButton('Use my location');
  await pressButton('Allow location');
  expect(await app.locationProvider.getPermissionStatus()).toBe('granted');
});
