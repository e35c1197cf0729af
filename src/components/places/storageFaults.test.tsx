import { screen } from '@testing-library/react-native';

import { findLocation } from '../../../dev/sampleLocations';
import { createFaultyStorage } from '../../../test/faultyStorage';
import version1Items from '../../../test/fixtures/storageVersion1.json';
import { advanceTime, pressButton, renderApp } from '../../../test/renderApp';
import type { Route } from '@/services/navigation/routes';

const CORRUPT_TEXT = '{"version":1,"da';
const NEWER_TEXT = '{"version":99,"data":{}}';
const TOAST_TIMEOUT_MS = 10_000;
const tarifa = findLocation('Tarifa');
const savedPlaces = [{ location: tarifa }];
const tarifaRoutes: Route[] = [{ name: 'PlaceDetail', params: { location: tarifa } }];

test('the app opens data of format version 1', async () => {
  await renderApp({ storageItems: version1Items });

  expect(screen.getByText('Tus lugares')).toBeOnTheScreen();
  for (const label of ['Tarifa', 'الأقصر 🇪🇬', 'Null Island']) {
    expect(screen.getByText(label)).toBeOnTheScreen();
  }
});

test('a place of format version 1, which has no French name, opens in French', async () => {
  const { 'settings/current': _spanishSettings, ...storageItems } = version1Items;
  await renderApp({ storageItems, scenario: { languageCode: 'fr' } });

  await pressButton(/^Tarifa/);

  expect(screen.getByText('Cádiz, Espagne')).toBeOnTheScreen();
});

describe('a corrupt place', () => {
  const options = { savedPlaces, storageItems: { 'places/corrupt': CORRUPT_TEXT } };

  test('is reported at every start, beside the intact places', async () => {
    const app = await renderApp(options);

    await app.restartApp();

    expect(screen.getByText('1 saved item is damaged')).toBeOnTheScreen();
    expect(screen.getByText('Tarifa')).toBeOnTheScreen();
  });

  test('becomes a silent backup once it is acknowledged', async () => {
    const app = await renderApp(options);

    await pressButton('Got it');
    await app.restartApp();

    expect(screen.queryByText(/damaged/)).toBeNull();
    expect(await app.storage.getItem('damaged/places/corrupt')).toBe(CORRUPT_TEXT);
  });
});

test('corrupt settings are still reported after the first-launch sheet replaces them', async () => {
  await renderApp({ storageItems: { 'settings/current': CORRUPT_TEXT } });

  await pressButton('I understand');

  expect(screen.getByText('1 saved item is damaged')).toBeOnTheScreen();
});

test('settings from a newer version are reported and left intact', async () => {
  const app = await renderApp({ storageItems: { 'settings/current': NEWER_TEXT } });

  expect(screen.getByText('Some data needs a newer Umbrario')).toBeOnTheScreen();
  expect(await app.storage.getItem('settings/current')).toBe(NEWER_TEXT);
});

describe('the first-launch sheet', () => {
  async function renderWithUnreadableSettings(items: Record<string, string>) {
    const storage = createFaultyStorage(items);
    storage.unreadableKeys.add('settings/current');
    await renderApp({}, { storage });
    return storage;
  }

  test('stays closed when the settings cannot be read', async () => {
    await renderWithUnreadableSettings(version1Items);

    expect(screen.queryByText('Welcome to Umbrario')).toBeNull();
  });

  test('stays closed when the settings are from a newer version', async () => {
    await renderApp({ storageItems: { 'settings/current': NEWER_TEXT } });

    expect(screen.queryByText('Welcome to Umbrario')).toBeNull();
  });

  test('opens for corrupt settings beside a place from a newer version', async () => {
    await renderApp({ storageItems: { 'settings/current': '{', 'savedPlaces/newer': NEWER_TEXT } });

    expect(screen.getByText('Welcome to Umbrario')).toBeOnTheScreen();
  });

  test('opens once a retried read finds no settings', async () => {
    const storage = await renderWithUnreadableSettings({});
    storage.unreadableKeys.clear();

    await pressButton('Try again');

    expect(screen.getByText('Welcome to Umbrario')).toBeOnTheScreen();
  });
});

test('a failed read is reported', async () => {
  const storage = createFaultyStorage({ 'places/locked': '' });
  storage.unreadableKeys.add('places/locked');

  await renderApp({}, { storage });
  await pressButton('I understand');

  expect(screen.getByText('Some saved data could not be loaded')).toBeOnTheScreen();
});

test('a failed read is retried by the button of its notice', async () => {
  const storage = createFaultyStorage(version1Items);
  storage.unreadableKeys.add('places/1e9a4c77-6b20-4f3d-b1d8-93a5c0e2746f');
  await renderApp({}, { storage });
  storage.unreadableKeys.clear();

  await pressButton('Reintentar');

  expect(screen.getByText('Tarifa')).toBeOnTheScreen();
});

describe('a failed write', () => {
  const options = { scenario: { isStorageWritable: false }, routes: tarifaRoutes };

  test('replaces the confirmation on the current screen', async () => {
    await renderApp(options);

    await pressButton('Save place');

    expect(screen.getByText('That change could not be saved to this phone.')).toBeOnTheScreen();
    expect(screen.queryByText(/^Saved to your places/)).toBeNull();
  });

  test('is reported on Home, where the place is still listed', async () => {
    await renderApp(options);
    await pressButton('Save place');

    await pressButton('Back');

    expect(screen.getByText('Your latest changes are not saved')).toBeOnTheScreen();
    expect(screen.getByText('Tarifa')).toBeOnTheScreen();
  });

  test('is retried when the app returns to the foreground', async () => {
    const app = await renderApp(options);
    await pressButton('Save place');

    await app.changeScenario({ isStorageWritable: true });
    await app.restartApp();

    expect(screen.getByText('Tarifa')).toBeOnTheScreen();
  });

  test('is retried by the button of its notice', async () => {
    const storage = createFaultyStorage();
    storage.unwritableKeys.add('settings/current');
    const app = await renderApp({}, { storage });
    await pressButton('I understand');
    await advanceTime(TOAST_TIMEOUT_MS);
    storage.unwritableKeys.clear();

    await pressButton('Try again');
    await app.restartApp();

    expect(screen.queryByText('Welcome to Umbrario')).toBeNull();
  });
});
