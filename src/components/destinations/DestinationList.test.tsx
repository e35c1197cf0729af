import { screen } from '@testing-library/react-native';

import { findLocation } from '../../../dev/sampleLocations';
import { pressButton, renderApp } from '../../../test/renderApp';

async function openPlace(text, eclipseId) {
  const params = { location: findLocation(text), eclipseId };
  await renderApp({ routes: [{ name: 'PlaceDetail', params }] });
}

test('a row opens its location at the same eclipse', async () => {
  await openPlace('Barcelona', '2028-01-26');
  await pressButton(/^Sitges/);

  expect(screen.getByRole('heading', { name: 'Annular' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Sitges' })).toBeOnTheScreen();
});

test('the terrain caveat opens the compass, also where there is no destination', async () => {
  await openPlace('Sevilla', '2028-01-26');
  await pressButton(/terrain model/);

  expect(screen.getByText(/Check this direction for trees and buildings/)).toBeOnTheScreen();
});

test('there is no terrain caveat where the skyline is unknown', async () => {
  await openPlace('Cádiz', '2027-08-02');

  expect(screen.getByText('For a longer totality')).toBeOnTheScreen();
  expect(screen.queryByText(/terrain model/)).toBeNull();
});

test('a poor location without a destination says so', async () => {
  await openPlace('Palma', '2027-08-02');

  expect(
    screen.getByText(/There is no town to recommend for totality in this country within 500\skm/),
  ).toBeOnTheScreen();
});

test('the sentence about a missing destination opens the map', async () => {
  await openPlace('Palma', '2027-08-02');
  await pressButton(/See the path on the map/);

  expect(screen.getByRole('button', { name: 'Show the whole path' })).toBeOnTheScreen();
});
