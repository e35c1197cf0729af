import { fireEvent, screen } from '@testing-library/react-native';

import { findLocation } from '../../../../dev/sampleLocations';
import { pressButton, renderApp } from '../../../../test/renderApp';
import type { Route } from '@/services/navigation/routes';
import { darkTheme, lightTheme } from '@/services/theme/colors';
import { APP_VERSION } from '@/utils/appVersion';

const routes: Route[] = [{ name: 'Settings' }];
const tarifa = findLocation('Tarifa');
const savedPlaces = [{ location: tarifa }, { location: findLocation('Luxor') }];

test('12-hour time applies to contact times after a restart', async () => {
  const app = await renderApp({ routes });
  fireEvent.press(screen.getByRole('switch', { name: '24-hour time' }));

  await app.restartApp([{ name: 'PlaceDetail', params: { location: tarifa } }]);

  expect(screen.getByText(/^9:40:5\d\sAM$/i)).toBeOnTheScreen();
});

test('the language changes at once', async () => {
  await renderApp({ routes });

  await pressButton('Español');

  expect(screen.getByRole('heading', { name: 'Ajustes' })).toBeOnTheScreen();
});

test.each([
  ['Español', /lunes, 2 de agosto de 2027/i],
  ['Français', /lundi 2 août 2027/i],
])('%s applies to dates after a restart', async (label, expected) => {
  const app = await renderApp({ savedPlaces, routes });
  await pressButton(label);

  await app.restartApp();

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test.each([
  ['Light', lightTheme],
  ['Dark', darkTheme],
])('the %s theme applies after a restart', async (label, { colors }) => {
  const app = await renderApp({ routes });
  await pressButton(label);

  await app.restartApp(routes);

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: colors.textPrimary,
  });
});

test('the usage-report switch stays off after a restart', async () => {
  const app = await renderApp({ routes });
  fireEvent.press(screen.getByRole('switch', { name: 'Usage reports' }));

  await app.restartApp(routes);

  expect(screen.getByRole('switch', { name: 'Usage reports' })).not.toBeChecked();
});

test('the safety sheet can be reopened', async () => {
  await renderApp({ routes });

  await pressButton(/Eye safety/);

  expect(screen.getByText('Sunglasses are not safe')).toBeOnTheScreen();
});

describe('deleting all places', () => {
  test('is not offered while there is nothing to delete', async () => {
    await renderApp({ routes });

    expect(screen.queryByRole('button', { name: /Delete all places/ })).toBeNull();
  });

  test('is offered for the backup of a corrupt place', async () => {
    await renderApp({ routes, storageItems: { 'damaged/places/a': '{"latitude":25' } });

    await pressButton(/Delete all places/);

    expect(screen.getByText(/copies of damaged data/)).toBeOnTheScreen();
  });

  test('keeps the places when it is cancelled', async () => {
    const app = await renderApp({ savedPlaces, routes });
    await pressButton(/Delete all places/);

    await pressButton('Cancel');
    await app.restartApp(routes);

    expect(screen.getByText('2 places saved')).toBeOnTheScreen();
  });

  test('leaves Home empty after a restart', async () => {
    const app = await renderApp({ savedPlaces, routes });
    await pressButton(/Delete all places/);

    await pressButton('Delete for good');
    await app.restartApp();

    expect(screen.getByText(/No places yet/)).toBeOnTheScreen();
  });

  test('leaves only the settings in storage, with no corrupt place or backup', async () => {
    const storageItems = { 'places/a': '{"latitude":36', 'damaged/places/b': '{"latitude":25' };
    const app = await renderApp({ savedPlaces, storageItems, routes });
    await pressButton(/Delete all places/);

    await pressButton('Delete for good');

    expect(await app.storage.getAllKeys()).toEqual(['settings/current']);
  });
});

describe('About', () => {
  test('opens from Settings with the version', async () => {
    await renderApp({ routes });

    await pressButton(/About Umbrario/);

    expect(screen.getByText(`Version ${APP_VERSION}`)).toBeOnTheScreen();
  });

  test('says that Mapbox sees the viewed area', async () => {
    await renderApp({ routes: [{ name: 'About' }] });

    expect(screen.getByText(/Mapbox sees which area you view/)).toBeOnTheScreen();
  });

  test('carries the credits that the licences require', async () => {
    await renderApp({ routes: [{ name: 'About' }] });

    for (const credit of [
      /Eclipse Predictions by Fred Espenak, NASA’s GSFC/,
      /Official astronomical information provided by the National Geographic Institute/,
      /GeoNames, CC\sBY\s4\.0/,
      /© OpenStreetMap contributors, ODbL/,
      /Weather data by Open-Meteo.com/,
    ]) {
      expect(screen.getByText(credit)).toBeOnTheScreen();
    }
  });

  test('says when a credit link cannot be opened', async () => {
    const { linking } = await renderApp({ routes: [{ name: 'About' }] });
    jest.spyOn(linking, 'openUrl').mockRejectedValueOnce(new Error('No browser'));

    await pressButton(/^GeoNames/);

    expect(linking.openUrl).toHaveBeenCalledWith('https://www.geonames.org/');
    expect(screen.getByText('That link could not be opened.')).toBeOnTheScreen();
  });
});
