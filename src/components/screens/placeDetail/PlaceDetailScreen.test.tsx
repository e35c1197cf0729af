import { fireEvent, screen } from '@testing-library/react-native';

import { findLocation } from '../../../../dev/sampleLocations';
import {
  EAST_ALMERIA_TEXT,
  NORTH_MALAGA_TEXT,
  NORTHERN_LIMIT_TEXT,
} from '../../../../test/locations';
import { pressButton, renderApp } from '../../../../test/renderApp';

/** The texts that match `pattern`, from the top of the screen down. */
function listTexts(pattern) {
  return screen.getAllByText(pattern).map(({ props }) => props.children);
}

function openPlace(text, eclipseId?, options = {}) {
  return renderApp({
    ...options,
    routes: [{ name: 'PlaceDetail', params: { location: findLocation(text), eclipseId } }],
  });
}

test('a place opens on its own next eclipse', async () => {
  await openPlace('Madrid');
  expect(screen.getByRole('button', { name: 'Change eclipse, now 2 Aug 2027' })).toBeOnTheScreen();
});

test('the table of times names its date and offset', async () => {
  await openPlace('Tangier');
  expect(screen.getByText('Mon 2 Aug · local time, UTC+0')).toBeOnTheScreen();
});

test('an officially total location outside the path shows both statements', async () => {
  await openPlace(NORTH_MALAGA_TEXT);
  expect(screen.getByText('Málaga: Total (official)')).toBeOnTheScreen();
  expect(
    screen.getByText(/^This spot is 3\.\d km outside the path: no totality here$/),
  ).toBeOnTheScreen();
});

test('an officially partial location inside the path shows both statements', async () => {
  await openPlace(EAST_ALMERIA_TEXT);
  expect(screen.getByText('Almería: Partial (official)')).toBeOnTheScreen();
  expect(
    screen.getByText(/^By calculation this spot is 3\.\d km inside the path/),
  ).toBeOnTheScreen();
});

test.each([
  ['annular', 'Sevilla', '2028-01-26'],
  ['partial', 'Madrid', '2027-08-02'],
  ['limit', NORTHERN_LIMIT_TEXT, '2027-08-02'],
  ['mismatched', NORTH_MALAGA_TEXT, '2027-08-02'],
])('a location that is %s has no safe moment', async (_title, text, eclipseId) => {
  await openPlace(text, eclipseId);
  expect(screen.getByText('There is no safe moment')).toBeOnTheScreen();
});

test('a deep partial eclipse is told apart from totality', async () => {
  await openPlace('Sevilla');
  expect(screen.getByText('98.3% is not totality')).toBeOnTheScreen();
});

test('a partial eclipse links to a later central one', async () => {
  await openPlace('Sevilla');
  await pressButton(/^Later here: 26 Jan 2028/);
  expect(screen.getByRole('heading', { name: 'Annular' })).toBeOnTheScreen();
});

test('hills that hide annularity are the notice', async () => {
  await openPlace('Barcelona', '2028-01-26');
  expect(screen.getByText('Hills hide the ring here')).toBeOnTheScreen();
});

test('the date is the local one', async () => {
  await openPlace('Anchorage', '2029-06-12');
  expect(screen.getByRole('button', { name: 'Change eclipse, now 11 Jun 2029' })).toBeOnTheScreen();
});

test('the source label explains the official verdict', async () => {
  await openPlace('Cádiz');
  await pressButton(/^Official municipal verdict/);
  expect(screen.getByText(/^Spain’s National Geographic Institute/)).toBeOnTheScreen();
});

test('the switcher collapses the eclipses that the place cannot see', async () => {
  await openPlace('Madrid');
  await pressButton(/^Change eclipse/);
  expect(screen.queryByText(/22 Jul 2028/)).not.toBeOnTheScreen();
  await pressButton(/^Not visible from here/);
  expect(screen.getByText(/22 Jul 2028/)).toBeOnTheScreen();
});

test('an eclipse in progress at dawn begins at sunrise', async () => {
  await openPlace('Madrid', '2030-06-01');
  expect(screen.getByText('Begins at sunrise')).toBeOnTheScreen();
});

test('an eclipse that is not visible leads to the next one that is', async () => {
  await openPlace('Madrid', '2027-02-06');
  await pressButton('Next one here: 2 Aug 2027');
  expect(screen.getByRole('heading', { name: 'Partial' })).toBeOnTheScreen();
});

test('an eclipse that is not visible links once to a next one that is central', async () => {
  await openPlace('Luxor', '2027-02-06');
  expect(screen.getAllByRole('button', { name: /2\sAug\s2027/ })).toHaveLength(1);
});

test('a location on the limit states its distance to the limit once', async () => {
  await openPlace(NORTHERN_LIMIT_TEXT);
  expect(screen.getAllByText(/inside the northern limit/)).toHaveLength(1);
});

test('the safe town opens its own details', async () => {
  await openPlace(NORTHERN_LIMIT_TEXT);
  await pressButton(/^Yunquera/);
  expect(screen.getByRole('heading', { name: 'Total' })).toBeOnTheScreen();
});

test('the switcher opens a past eclipse', async () => {
  await openPlace('Madrid');
  await pressButton(/^Change eclipse/);
  await pressButton(/^Past eclipses/);
  await pressButton(/12 Aug 2026/);
  expect(screen.getAllByText('99.9%')[0]).toBeOnTheScreen();
});

test('a screen reader steps the slider to the next contact', async () => {
  await openPlace('Cádiz');
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: '10:48:20, Totality ends',
  });
});

test.each([
  ['2027-08-01T09:00:00Z', false],
  ['2027-08-02T09:00:00Z', true],
])('at %s the screen is kept awake: %s', async (time, isHeld) => {
  const app = await openPlace('Cádiz', '2027-08-02', { scenario: { time } });
  expect(app.screenWakeLock.isHeld()).toBe(isHeld);
});

test('an open view is confirmed under the verdict', async () => {
  await openPlace('Sitges', '2028-01-26');
  expect(screen.getByText(/^No hills are in the way\. The Sun is only 0\.4°/)).toBeOnTheScreen();
});

test('a hidden ring has the filter notice instead of its timeline', async () => {
  await openPlace('Barcelona', '2028-01-26');
  expect(screen.queryByText('The ring, second by second')).not.toBeOnTheScreen();
  expect(screen.getByText('There is no safe moment')).toBeOnTheScreen();
});

test('where the limb prevents the ring, the destinations precede the times', async () => {
  await openPlace('40.424, -3', '2028-01-26');
  expect(listTexts(/^(Times|For a longer ring)$/)).toEqual(['For a longer ring', 'Times']);
});

test('where an approximate position crosses a limit, its action precedes the destinations', async () => {
  const location = { ...findLocation('36.765, -4.42'), accuracyM: 5000 };
  await renderApp({ routes: [{ name: 'PlaceDetail', params: { location } }] });
  expect(listTexts(/^(Safely inside|Pick your spot)/)).toEqual([
    'Pick your spot on the map',
    'Safely inside the path',
  ]);
});
