import { fireEvent, screen, within } from '@testing-library/react-native';

import { findLocation } from '../../../dev/sampleLocations';
import { createGridPlaces } from '../../../test/gridLocations';
import { advanceTime, pressButton, renderApp } from '../../../test/renderApp';
import type { Route } from '@/services/navigation/routes';

const tarifa = findLocation('Tarifa');
const tarifaRoutes: Route[] = [{ name: 'PlaceDetail', params: { location: tarifa } }];
const savedPlaces = [{ location: findLocation('Luxor') }, { location: tarifa }];

function queryHomeRow(name: RegExp) {
  return screen.queryByRole('button', { name });
}

function isPrimaryRow(name: RegExp) {
  return within(screen.getByRole('button', { name })).queryByLabelText('Primary place') !== null;
}

async function openSheetFromHome(title: string) {
  const app = await renderApp({ savedPlaces });
  await pressButton(`Rename or remove ${title}`);
  return app;
}

function typeName(text: string) {
  fireEvent.changeText(screen.getByLabelText('Name'), text);
}

describe('saving', () => {
  test('is confirmed with a haptic and a message', async () => {
    const app = await renderApp({ routes: tarifaRoutes });

    await pressButton('Save place');

    expect(screen.getByText(/^Saved to your places/)).toBeOnTheScreen();
    expect(app.haptics.playedEffects).toEqual(['confirmation']);
  });

  test('hides its message after going back', async () => {
    await renderApp({ routes: tarifaRoutes });
    await pressButton('Save place');

    await pressButton('Back');

    expect(screen.queryByText(/^Saved to your places/)).not.toBeOnTheScreen();
  });

  test('lists the place on Home after going back', async () => {
    await renderApp({ routes: tarifaRoutes });

    await pressButton('Save place');
    await pressButton('Back');

    expect(queryHomeRow(/^Tarifa/)).toBeOnTheScreen();
  });

  test('survives a restart, also at zero latitude and longitude', async () => {
    const location = findLocation('0, 0');
    const app = await renderApp({ routes: [{ name: 'PlaceDetail', params: { location } }] });
    await pressButton('Save place');

    await app.restartApp();

    expect(queryHomeRow(/0\.0000° N, 0\.0000° E/)).toBeOnTheScreen();
  });

  test('turns the bookmark into the opener of the sheet', async () => {
    await renderApp({ routes: tarifaRoutes });
    await pressButton('Save place');

    await pressButton('Edit saved place');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tarifa');
  });

  test('is rejected with a message at 200 places', async () => {
    await renderApp({ savedPlaces: createGridPlaces(200), routes: tarifaRoutes });

    await pressButton('Save place');

    expect(screen.getByText(/You can save up to 200 places/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save place' })).toBeOnTheScreen();
  });
});

describe('renaming', () => {
  test('stores the trimmed name across a restart', async () => {
    const app = await openSheetFromHome('Luxor');
    typeName('  الأقصر 🇪🇬 ');
    await pressButton('Done');

    await app.restartApp();

    expect(screen.getByText('الأقصر 🇪🇬', { normalizer: (text) => text })).toBeOnTheScreen();
  });

  test('shows a name with translation syntax as plain text', async () => {
    await openSheetFromHome('Luxor');
    typeName('<b>{{label}} $t(common.back)');

    await pressButton(/Remove from my places/);

    expect(screen.getByText('Removed <b>{{label}} $t(common.back)')).toBeOnTheScreen();
  });

  test('keeps the typed name when the sheet is closed without Done', async () => {
    await openSheetFromHome('Luxor');
    typeName('Karnak');

    await pressButton('Close');

    expect(queryHomeRow(/^Karnak/)).toBeOnTheScreen();
  });

  test.each([
    ['blank', '   ', 'Give this place a name.'],
    ['too long', 'a'.repeat(41), 'Use 40 characters or fewer.'],
  ])('keeps a %s name in the field with its error', async (_, text, expectedError) => {
    await openSheetFromHome('Luxor');
    typeName(text);

    await pressButton('Close');

    expect(screen.getByLabelText('Name').props.value).toBe(text);
    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  test('can discard an invalid name', async () => {
    await openSheetFromHome('Luxor');
    typeName('');

    await pressButton('Keep the previous name');

    expect(screen.queryByLabelText('Name')).toBeNull();
    expect(queryHomeRow(/^Luxor/)).toBeOnTheScreen();
  });
});

test('a name that was confirmed without a change still follows the language', async () => {
  const app = await renderApp({ savedPlaces: [{ location: findLocation('36.03, -5.61') }] });
  await pressButton('Rename or remove Near Tarifa');
  await pressButton('Done');

  await app.changeScenario({ languageCode: 'es' });

  expect(screen.getByText('Cerca de Tarifa')).toBeOnTheScreen();
});

describe('alerts on Home', () => {
  const options = {
    savedPlaces: [
      { location: findLocation('Tarifa'), alertsEnabled: true },
      { location: findLocation('Luxor') },
    ],
  };

  async function removeTarifa() {
    const app = await renderApp(options);
    await pressButton('Rename or remove Tarifa');
    await pressButton(/Remove from my places/);
    return app;
  }

  test('are marked on the places that have them', async () => {
    await renderApp(options);

    expect(screen.getAllByLabelText('Alerts on')).toHaveLength(1);
  });

  test('are reported as absent once their last place is removed', async () => {
    await removeTarifa();

    expect(screen.getByText('Removed Tarifa. No place has alerts now.')).toBeOnTheScreen();
  });

  test('are then offered for the primary place', async () => {
    const { alertScheduler } = await removeTarifa();

    await pressButton(/Turn them on for Luxor/);

    expect(alertScheduler.getScheduledAlerts()[0].title).toBe('Luxor: eclipse tomorrow');
  });
});

describe('the primary place', () => {
  test('is the chosen place after a restart', async () => {
    const app = await openSheetFromHome('Tarifa');
    await pressButton(/Make this my primary place/);

    await app.restartApp();

    expect([isPrimaryRow(/^Luxor/), isPrimaryRow(/^Tarifa/)]).toEqual([false, true]);
  });

  test('passes to another place when it is removed', async () => {
    await openSheetFromHome('Luxor');

    await pressButton(/Remove from my places/);

    expect(isPrimaryRow(/^Tarifa/)).toBe(true);
  });
});

describe('removing', () => {
  test('lasts across a restart and keeps the other places', async () => {
    const app = await openSheetFromHome('Luxor');
    await pressButton(/Remove from my places/);

    await app.restartApp();

    expect(queryHomeRow(/^Luxor/)).toBeNull();
    expect(queryHomeRow(/^Tarifa/)).toBeOnTheScreen();
  });

  test('can be undone, with the name typed before it', async () => {
    const app = await openSheetFromHome('Luxor');
    typeName('Karnak');
    await pressButton(/Remove from my places/);

    await pressButton('Undo');
    await app.restartApp();

    expect(isPrimaryRow(/^Karnak/)).toBe(true);
  });

  test('can be undone after leaving Place Detail', async () => {
    await renderApp({ savedPlaces, routes: tarifaRoutes });
    await pressButton('Edit saved place');
    await pressButton(/Remove from my places/);
    await pressButton('Back');
    await advanceTime(1000);

    await pressButton('Undo');

    expect(queryHomeRow(/^Tarifa/)).toBeOnTheScreen();
  });
});
