import { screen } from '@testing-library/react-native';

import { findLocation } from '../../dev/sampleLocations';
import { NORTHERN_LIMIT_TEXT } from '../locations';
import { pressButton, renderApp } from '../renderApp';
import { openFromSearch } from '../searchSteps';

test('acceptance check 1: offline, Madrid is officially partial at 99.9% in 2026', async () => {
  await renderApp({
    scenario: { time: '2026-07-01T12:00:00Z', connectivity: 'offline' },
  });
  await openFromSearch('Madrid', /^Madrid/);

  expect(screen.getByRole('heading', { name: 'Partial' })).toBeOnTheScreen();
  expect(screen.getByText('Official municipal verdict')).toBeOnTheScreen();
  expect(screen.getAllByText('99.9%')[0]).toBeOnTheScreen();
  expect(screen.getByText('Eclipse begins')).toBeOnTheScreen();
});

test('acceptance check 2: the centre line near Luxor has 6 min 23 s of totality', async () => {
  await renderApp();
  await openFromSearch('25.80, 32.75', /^Near/);

  expect(screen.getByRole('heading', { name: 'Total' })).toBeOnTheScreen();
  expect(screen.getByText('6 min 23 s')).toBeOnTheScreen();
});

test('acceptance check 3: a location 1 km inside the limit names a safe town and its distance', async () => {
  await renderApp();
  await openFromSearch(NORTHERN_LIMIT_TEXT, /^Near/);

  expect(screen.getByRole('heading', { name: 'On the limit' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Yunquera/ })).toHaveTextContent(/8\.5 km SE/);
});

test('acceptance check 4: Sevilla in 2028 ends at sunset and hides C4', async () => {
  await renderApp();
  await pressButton(/^26 Jan 2028/);
  await openFromSearch('Sevilla', /^Sevilla/);

  expect(screen.getByText('Ends at sunset')).toBeOnTheScreen();
  expect(screen.getByText(/^C4 below horizon/)).toBeOnTheScreen();
  expect(screen.queryByText('Eclipse ends')).not.toBeOnTheScreen();
});

test.each([
  ['no saved place', []],
  ['a primary place in Spain', [{ location: findLocation('Madrid') }]],
])(
  'acceptance check 11: after 2 August 2027 Home shows 26 January 2028, with %s',
  async (_title, savedPlaces) => {
    await renderApp({ savedPlaces, scenario: { time: '2027-08-03T08:00:00Z' } });

    expect(screen.getByText('Wednesday 26 January 2028')).toBeOnTheScreen();
  },
);

test('Cádiz is officially total for 2 min 54 s from 10:45:26', async () => {
  await renderApp();
  await openFromSearch('cadiz', /^Cádiz/);

  for (const text of ['Total', 'Official municipal verdict', '2 min 54 s']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  // C2 in the table of times, and the last sunlight in the second-by-second card.
  expect(screen.getAllByText('10:45:26')).toHaveLength(2);
});
