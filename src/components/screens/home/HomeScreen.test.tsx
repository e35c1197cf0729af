import { screen } from '@testing-library/react-native';

import { findLocation } from '../../../../dev/sampleLocations';
import { SAMPLE_POSITIONS } from '../../../../dev/scenario';
import { NORTH_MALAGA_TEXT } from '../../../../test/locations';
import { advanceTime, pressButton, renderApp } from '../../../../test/renderApp';

const savedPlaces = [{ location: findLocation('Tarifa') }];

test('without places Home shows the empty state', async () => {
  await renderApp();
  expect(screen.getByText('No places yet — add your location or search a town.')).toBeOnTheScreen();
});

test('Home names the countries that its eclipse crosses', async () => {
  await renderApp();
  expect(screen.getByText(/Argentina, Uruguay/)).toBeOnTheScreen();
});

test('without places Home offers the next eclipse of the time zone', async () => {
  await renderApp({ scenario: { timeZone: 'Europe/Madrid', locationPermission: 'denied' } });
  expect(screen.getByText('In Spain: 2 August 2027')).toBeOnTheScreen();
});

test('a country of the time zone keeps its English article', async () => {
  await renderApp({ scenario: { timeZone: 'Europe/London' } });
  expect(screen.getByText('In the United Kingdom: 2 August 2027')).toBeOnTheScreen();
});

test('a chosen eclipse hides the next eclipse of the time zone', async () => {
  await renderApp({ scenario: { timeZone: 'Europe/Madrid' } });
  await pressButton(/^26 Jan 2028/);
  expect(screen.queryByText(/^In Spain/)).not.toBeOnTheScreen();
});

test('a tap on the default eclipse sets no eclipse filter', async () => {
  await renderApp({ scenario: { position: SAMPLE_POSITIONS.tarifa } });
  await pressButton(/^6 Feb 2027/);
  await pressButton('Use my location');
  expect(screen.getByRole('button', { name: 'Change eclipse, now 2 Aug 2027' })).toBeOnTheScreen();
});

test('a row opens the eclipse that it shows', async () => {
  await renderApp({ savedPlaces: [...savedPlaces, { location: findLocation('Las Palmas') }] });
  await pressButton(/^Las Palmas/);
  expect(screen.getByRole('button', { name: 'Change eclipse, now 2 Aug 2027' })).toBeOnTheScreen();
});

test('a row says when hills hide annularity', async () => {
  await renderApp({ savedPlaces: [{ location: findLocation('Barcelona') }] });
  await pressButton(/^26 Jan 2028/);
  expect(screen.getByText('Behind hills')).toBeOnTheScreen();
});

describe('the Eclipses screen', () => {
  test('gives the verdict of the primary place', async () => {
    await renderApp({ savedPlaces });
    await pressButton('All eclipses');
    expect(screen.getByText('Tarifa: Total · 4 min 39 s')).toBeOnTheScreen();
  });

  test('gives the longest duration and the main countries in one text', async () => {
    await renderApp({ savedPlaces });
    await pressButton('All eclipses');
    expect(screen.getByText('Up to 5 min 10 s · Australia, New Zealand…')).toBeOnTheScreen();
  });

  test('opens the map of a row', async () => {
    await renderApp({ savedPlaces });
    await pressButton('All eclipses');
    await pressButton(/^Annular · 26 Jan 2028/);
    expect(
      screen.getByRole('button', { name: 'Change eclipse, now 26 Jan 2028' }),
    ).toBeOnTheScreen();
  });
});

test.each([
  ['2027-01-10T12:00:00Z', '204'],
  ['2027-08-01T12:00:00Z', 'Tomorrow'],
  ['2027-08-01T22:30:00Z', 'Today'],
  ['2027-08-02T22:30:00Z', 'Yesterday'],
])('at %s the countdown for Tarifa reads %s', async (time, expected) => {
  await renderApp({ savedPlaces, scenario: { time } });
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('the strip changes the chips of the saved places', async () => {
  await renderApp({ savedPlaces: [{ location: findLocation('Sevilla') }] });
  await pressButton(/^26 Jan 2028/);
  expect(screen.getByRole('button', { name: 'Sevilla' })).toHaveTextContent(/Annular/);
});

test('a chip shows when the location differs from the official verdict', async () => {
  await renderApp({ savedPlaces: [{ location: findLocation(NORTH_MALAGA_TEXT) }] });
  expect(screen.getByText('Total (official)')).toBeOnTheScreen();
  expect(screen.getByText('Spot outside the path')).toBeOnTheScreen();
});

test('Home advances to the next eclipse while it is open', async () => {
  await renderApp({ savedPlaces, scenario: { time: '2027-08-02T23:59:30Z' } });
  await advanceTime(31_000);
  expect(screen.getByText('Wednesday 26 January 2028')).toBeOnTheScreen();
});

test('after the last eclipse Home says so', async () => {
  await renderApp({ savedPlaces, scenario: { time: '2036-01-01T00:00:00Z' } });
  expect(screen.getByText('The last eclipse in this almanac has passed')).toBeOnTheScreen();
});

describe('Use my location', () => {
  test('opens the location of the fix', async () => {
    await renderApp({ scenario: { locationPermission: 'undetermined' } });
    await pressButton('Use my location');
    expect(screen.getByRole('heading', { name: 'Near Tarifa' })).toBeOnTheScreen();
  });

  test('labels an approximate fix with its accuracy', async () => {
    await renderApp({ scenario: { position: SAMPLE_POSITIONS.approximate } });
    await pressButton('Use my location');
    expect(screen.getByText('Approximate position (±3.0 km)')).toBeOnTheScreen();
  });

  test('times out without reception', async () => {
    await renderApp({ scenario: { position: null } });
    await pressButton('Use my location');
    expect(screen.getByText('Locating…')).toBeOnTheScreen();
    await advanceTime(60_000);
    expect(screen.getByText('No position yet')).toBeOnTheScreen();
  });

  test('says when location services are off', async () => {
    await renderApp({ scenario: { isLocationServiceEnabled: false } });
    await pressButton('Use my location');
    expect(screen.getByText('Location is switched off')).toBeOnTheScreen();
  });

  test('hides once the permission is denied', async () => {
    await renderApp({ scenario: { locationPermission: 'undetermined', promptAnswer: 'denied' } });
    await pressButton('Use my location');
    expect(screen.queryByText('Use my location')).not.toBeOnTheScreen();
  });

  test('returns when the permission is granted in the system settings', async () => {
    const app = await renderApp({ scenario: { locationPermission: 'denied' } });
    await app.changeScenario({ locationPermission: 'granted' });
    expect(screen.getByText('Use my location')).toBeOnTheScreen();
  });
});
