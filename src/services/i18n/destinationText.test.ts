import { findLocation } from '../../../dev/sampleLocations';
import { NORTH_MALAGA_TEXT } from '../../../test/locations';
import { getEclipse } from '@/db/eclipses';
import { findDestinations } from '@/services/destinations/findDestinations';

import { formatDestination, formatDestinationListTitle } from './destinationText';
import { Formatter } from './formatter';

const format = new Formatter('en', true);

function formatRows(text, eclipseId) {
  const [eclipse, origin] = [getEclipse(eclipseId), findLocation(text)];
  return findDestinations(eclipse, origin).map((destination) => {
    const { title, details, figure } = formatDestination(format, eclipse, origin, destination);
    return { title, details: details.replaceAll('\u00A0', ' '), figure };
  });
}

test('from a good location, the figure is the gain', () => {
  expect(formatRows('Cádiz', '2027-08-02').at(-1)).toEqual({
    title: 'Tarifa',
    details: '84 km SE · 4 min 39 s',
    figure: '+1 min 45 s',
  });
});

test('from a poor location, the figure is the duration and a low Sun is stated', () => {
  expect(formatRows('Barcelona', '2028-01-26').at(-1)).toEqual({
    title: 'Sitges',
    details: '34 km WSW · Sun 0.4° high',
    figure: '6 min 20 s',
  });
});

test('an open view is named after the nearest town', () => {
  expect(formatRows('Jaén', '2028-01-26')[0].title).toBe('Open view near Jaén');
});

test('a Sun under 0.05° is on the horizon', () => {
  expect(formatRows('Maó', '2028-01-26')[0].details).toMatch(/Sun on horizon$/);
});

test('a destination on another island is across the water', () => {
  expect(formatRows('Ciutadella', '2028-01-26')[0].details).toMatch(/\nAcross the water$/);
});

test('a destination in another country names it', () => {
  expect(formatRows('38.608, -7.369', '2028-01-26').map(({ title }) => title)).toContainEqual(
    expect.stringMatching(/, Spain$/),
  );
});

test.each([
  ['Cádiz', '2027-08-02', 'total', 'For a longer totality'],
  ['Madrid', '2028-01-26', 'annular', 'Where you can see the ring'],
  [NORTH_MALAGA_TEXT, '2027-08-02', 'total', 'Safely inside the path'],
  ['Barcelona', '2028-01-26', 'annular', 'Where you can see it'],
])('the title for %s on %s (%s) is "%s"', (text, eclipseId, type, expected) => {
  expect(formatDestinationListTitle(format, getEclipse(eclipseId), findLocation(text), type)).toBe(
    expected,
  );
});
