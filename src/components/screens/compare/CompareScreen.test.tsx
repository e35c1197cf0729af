import { screen, within } from '@testing-library/react-native';

import type { LaunchOptions } from '../../../../dev/launchOptions';
import { findLocation } from '../../../../dev/sampleLocations';
import { createGridPlaces } from '../../../../test/gridLocations';
import { pressButton, renderApp } from '../../../../test/renderApp';

function createPlaces(...texts: string[]) {
  return texts.map((text) => ({ location: findLocation(text) }));
}

function renderCompare(savedPlaces: LaunchOptions['savedPlaces'], settings = {}) {
  return renderApp({
    savedPlaces,
    settings,
    routes: [{ name: 'Compare', params: { eclipseId: '2027-08-02' } }],
  });
}

function getCards() {
  return screen.getAllByTestId('comparison-card');
}

function getCardTexts(index: number) {
  return within(getCards()[index])
    .getAllByText(/\w/)
    .map((text) => text.props.children);
}

function getCardLabels() {
  return getCards().map((_, index) => getCardTexts(index)[0]);
}

test('Home opens Compare, which names the place with the longest totality', async () => {
  await renderApp({ savedPlaces: createPlaces('Tarifa', 'Luxor') });

  await pressButton('Compare');

  expect(screen.getByTestId('best-place')).toHaveTextContent('Longest totalityLuxor');
});

test('a card gives the verdict, duration, local start, Sun height and limit', async () => {
  await renderCompare(createPlaces('Luxor'));

  expect(getCardTexts(0)).toEqual([
    'Luxor',
    'Total',
    '6 min 21 s',
    '11:40',
    'starts, UTC+3',
    '82°',
    'Sun height',
    '115 km',
    'inside the limit',
  ]);
});

test('a location outside the path of a total municipality says so, in Spanish too', async () => {
  await renderCompare(createPlaces('36.83, -4.42'), { language: 'es' });

  expect(getCardTexts(0)).toEqual(
    expect.arrayContaining(['Total', 'Punto fuera de la franja', '3,5 km', 'fuera del límite']),
  );
});

test('choosing a sort key reorders the cards', async () => {
  await renderCompare(createPlaces('Madrid', 'Tarifa', 'Luxor'));

  await pressButton('Sort by: Name');

  expect(getCardLabels()).toEqual(['Luxor', 'Madrid', 'Tarifa']);
});

test('choosing the current sort key reverses the cards', async () => {
  await renderCompare(createPlaces('Tarifa', 'Madrid', 'Luxor'));

  await pressButton('Sorted by: Duration, descending');

  expect(getCardLabels()).toEqual(['Madrid', 'Tarifa', 'Luxor']);
});

test('the switcher compares another eclipse', async () => {
  await renderCompare(createPlaces('Luxor', 'Sevilla'));

  await pressButton(/Change eclipse/);
  await pressButton(/26 Jan 2028/);

  expect(screen.getByTestId('best-place')).toHaveTextContent('Longest ringSevilla');
});

test('a card opens Place Detail on the compared eclipse', async () => {
  await renderApp({
    savedPlaces: createPlaces('Barcelona'),
    routes: [{ name: 'Compare', params: { eclipseId: '2028-01-26' } }],
  });

  await pressButton(/Barcelona/);

  expect(screen.getByText('Ends at sunset')).toBeOnTheScreen();
});

test('of 200 places only the first cards are rendered, best first', async () => {
  await renderCompare(createGridPlaces(200).reverse());

  expect(getCards().length).toBeLessThan(30);
  expect(getCards()[0]).toHaveTextContent(/4 min/);
});

test('without places it offers to add one', async () => {
  await renderCompare([]);

  expect(screen.getByText('Nothing to compare yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add a place' })).toBeOnTheScreen();
});

test('an eclipse that no place sees is explained', async () => {
  await renderCompare(createPlaces('Sydney'));

  expect(screen.getByText('Not visible from your places')).toBeOnTheScreen();
});
