import { screen } from '@testing-library/react-native';

import type { LaunchOptions } from '../../../../dev/launchOptions';
import { findLocation } from '../../../../dev/sampleLocations';
import { createGridPlaces } from '../../../../test/gridLocations';
import { NORTH_MALAGA_TEXT } from '../../../../test/locations';
import { pressButton, renderApp } from '../../../../test/renderApp';

const FINAL_WEEK_TIME = '2027-07-28T10:00:00Z';

function renderCompare(texts: string[], options: LaunchOptions = {}, eclipseId = '2027-08-02') {
  return renderApp({
    savedPlaces: texts.map((text) => ({ location: findLocation(text) })),
    routes: [{ name: 'Compare', params: { eclipseId } }],
    ...options,
  });
}

function getRows() {
  return screen.getAllByTestId('comparison-row');
}

test('Home opens Compare, which recommends the place with the longest totality', async () => {
  await renderCompare(['Cádiz', 'Tarifa'], { routes: [] });
  await pressButton('Compare');
  expect(screen.getByTestId('recommendation')).toHaveTextContent(
    /^Longest totalityTarifa1 min 45 s/,
  );
});

test('a row gives the start of totality, its duration, the Sun’s height and the distance', async () => {
  await renderCompare(['Cádiz', 'Tarifa']);
  expect(getRows()[0]).toHaveTextContent('Tarifafrom 10:45:094:3938°84 km');
});

test('a start time in another zone names its offset', async () => {
  await renderCompare(['Tarifa', 'Luxor']);
  expect(getRows()[1]).toHaveTextContent(/10:45 UTC\+2/);
});

test('a mismatch shows the official verdict and the computation', async () => {
  await renderCompare([NORTH_MALAGA_TEXT]);
  expect(getRows()[0]).toHaveTextContent(/Total \(official\), but this spot is outside the path/);
});

test('two places with one title show their coordinates', async () => {
  await renderCompare(['36.03, -5.62', '36.02, -5.58']);
  expect(screen.getByText('36.0300° N, 5.6200° W')).toBeOnTheScreen();
  expect(screen.getByText('36.0200° N, 5.5800° W')).toBeOnTheScreen();
});

test('a tie between two places with one title does not repeat the title', async () => {
  await renderCompare(['36.03, -5.62', '36.02, -5.58']);
  expect(
    screen.getByText('Your two best places are about as good as each other'),
  ).toBeOnTheScreen();
});

test("a rival with the winner's title is named by its coordinates", async () => {
  await renderCompare(['36.7, -5.16', '36.76, -5.17']);
  expect(screen.getByText(/more than 36\.7600° N, 5\.1700° W/)).toBeOnTheScreen();
});

test('a header sorts the rows', async () => {
  await renderCompare(['Madrid', 'Tarifa']);
  await pressButton('Sort by: Away');
  expect(getRows()[0]).toHaveTextContent(/^Madrid/);
});

test('no history is requested until the user asks', async () => {
  const { forecastClient } = await renderCompare(['Cádiz', 'Tarifa']);
  expect(forecastClient.historyRequests).toEqual([]);
});

test('the cloud column is hidden while no place has a figure', async () => {
  await renderCompare(['Cádiz', 'Tarifa']);
  expect(screen.queryByRole('button', { name: 'Sort by: Clear' })).not.toBeOnTheScreen();
});

test('the history request fills the cloud column', async () => {
  await renderCompare(['Cádiz', 'Tarifa']);
  await pressButton('Check cloud in past years');
  expect(screen.getAllByRole('button', { name: /Clear on \d+% of past days/ })).toHaveLength(2);
});

test('with one place the only action is to add another', async () => {
  await renderCompare(['Tarifa']);
  expect(screen.getByRole('button', { name: 'Add a place' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Check cloud in past years' })).not.toBeOnTheScreen();
});

test('a failed history request says why', async () => {
  await renderCompare(['Cádiz', 'Tarifa'], { scenario: { connectivity: 'offline' } });
  await pressButton('Check cloud in past years');
  expect(screen.getByText('There is no connection.')).toBeOnTheScreen();
});

test('in the final week one request fills the cloud column with the forecast', async () => {
  const app = await renderCompare(['Cádiz', 'Tarifa'], { scenario: { time: FINAL_WEEK_TIME } });
  expect(screen.getByRole('button', { name: /^Cádiz.*8% low and middle cloud/ })).toBeOnTheScreen();
  expect(app.forecastClient.requests).toHaveLength(1);
});

test('the switcher compares another eclipse', async () => {
  await renderCompare(['Sevilla', 'Luxor']);
  await pressButton(/Change eclipse/);
  await pressButton(/26 Jan 2028/);
  expect(screen.getByTestId('recommendation')).toHaveTextContent(/^Longest ringSevilla/);
});

test('a row opens Place Detail on the compared eclipse', async () => {
  await renderCompare(['Barcelona'], {}, '2028-01-26');
  await pressButton(/^Barcelona/);
  expect(screen.getByText('Ends at sunset')).toBeOnTheScreen();
});

test('of 200 places only the first rows are rendered', async () => {
  await renderCompare([], { savedPlaces: createGridPlaces(200) });
  expect(getRows().length).toBeLessThan(30);
});

test('without places it offers to add one', async () => {
  await renderCompare([]);
  expect(screen.getByRole('button', { name: 'Add a place' })).toBeOnTheScreen();
});

test('an eclipse that no place sees is explained', async () => {
  await renderCompare(['Sydney']);
  expect(screen.getByText('Not visible from your places')).toBeOnTheScreen();
});
