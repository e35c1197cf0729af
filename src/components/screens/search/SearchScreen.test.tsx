import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../../../../test/renderApp';
import { searchFromHome } from '../../../../test/searchSteps';

test('a row names its region and country', async () => {
  await renderApp();
  await searchFromHome('  TARIFA ');
  expect(screen.getAllByRole('button', { name: 'Tarifa' })[0]).toHaveTextContent(/Cádiz, Spain/);
});

test('rows have no verdict until an eclipse is chosen', async () => {
  await renderApp();
  await searchFromHome('tarifa');
  expect(screen.queryByText(/^(Total|Partial|Not visible)$/)).not.toBeOnTheScreen();
});

test('rows show the verdict for a chosen eclipse', async () => {
  await renderApp();
  await pressButton(/^2 Aug 2027/);
  await searchFromHome('tarifa');
  expect(screen.getByText('4 min 39 s')).toBeOnTheScreen();
});

test('an out-of-range latitude is named', async () => {
  await renderApp();
  await searchFromHome('96.5, -5.6');
  expect(screen.getByText(/Latitude 96.5 is out of range/)).toBeOnTheScreen();
});

test('a query of 101 characters shows the length limit', async () => {
  await renderApp();
  await searchFromHome('a'.repeat(101));
  expect(screen.getByText('A search can have up to 100 characters.')).toBeOnTheScreen();
});

test('with no match the user can pick on the map', async () => {
  await renderApp();
  await searchFromHome('qqqzzz');
  expect(screen.getByText(/Nothing matches “qqqzzz”/)).toBeOnTheScreen();
  await pressButton('Pick on the map');
  expect(screen.getByText(/^Tap anywhere/)).toBeOnTheScreen();
});
