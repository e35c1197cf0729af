import { findLocation } from '../../dev/sampleLocations';

import type { Scene } from './scene';

const eclipseId = '2027-08-02';
/** The longest name of a Spanish municipality. */
const longNamedTown = findLocation('Gargantilla del Lozoya y Pinilla de Buitrago');
const labelledLocation = findLocation('36.05, -5.65');
/** The first label has the maximum length of 40 characters. */
const savedPlaces = [
  { location: labelledLocation, label: 'Playa de los Lances, aparcamiento grande' },
  { location: longNamedTown, label: 'Gargantilla del Lozoya' },
  { location: findLocation('Llanfairpwllgwyngyll') },
];
const params = { location: labelledLocation, eclipseId };

export const scenes: Scene[] = [
  {
    name: 'long-name-home',
    savedPlaces,
    runSteps: (page) => page.getByText('Llanfairpwllgwyngyll').scrollIntoViewIfNeeded(),
  },
  { name: 'long-name-compare', savedPlaces, routes: [{ name: 'Compare', params: { eclipseId } }] },
  { name: 'long-name-label', savedPlaces, routes: [{ name: 'PlaceDetail', params }] },
  { name: 'long-name-compass', savedPlaces, routes: [{ name: 'Compass', params }] },
  {
    name: 'long-name-town',
    routes: [{ name: 'PlaceDetail', params: { location: longNamedTown, eclipseId } }],
  },
  {
    name: 'long-name-search',
    routes: [{ name: 'Search', params: { eclipseId } }],
    runSteps: (page) => page.getByRole('textbox').fill('gargant'),
  },
];
