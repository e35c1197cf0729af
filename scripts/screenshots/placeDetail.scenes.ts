import { findLocation } from '../../dev/sampleLocations';
import { scrollToElement } from '../browser/appPage';

import type { Scene } from './scene';

function createScene(
  name: string,
  text: string,
  eclipseId = '2027-08-02',
  accuracyM: number | null = null,
): Scene {
  const location = { ...findLocation(text), accuracyM };
  return {
    name: `detail-${name}`,
    routes: [{ name: 'PlaceDetail', params: { location, eclipseId } }],
  };
}

export const scenes: Scene[] = [
  createScene('total', 'Cádiz'),
  createScene('total-near-limit', '43.69, -3.7', '2026-08-12'),
  createScene('partial', 'Madrid'),
  createScene('near-total', 'Sevilla'),
  createScene('partly-hidden', 'Castellón', '2028-01-26'),
  createScene('clipped-phase', 'Vilamalla', '2028-01-26'),
  createScene('limb-absent', '40.424, -3', '2028-01-26'),
  createScene('accuracy-limit', '36.765, -4.42', '2027-08-02', 5000),
  {
    ...createScene('details', 'Cádiz'),
    runSteps: (page, t) => page.getByRole('button', { name: t('detail.source.official') }).click(),
  },
  createScene('limit', '36.77703, -4.99905'),
  createScene('mismatch-outside', '36.83, -4.42'),
  createScene('mismatch-inside', '36.783, -2.243'),
  createScene('annular', 'Sevilla', '2028-01-26'),
  createScene('annular-sunset', 'Barcelona', '2028-01-26'),
  createScene('open-view', 'Sitges', '2028-01-26'),
  {
    ...createScene('eclipse-day', 'Sevilla'),
    scenario: { time: '2027-08-02T08:20:00Z', locationPermission: 'denied' },
  },
  createScene('partial-sunset', 'Maó', '2028-01-26'),
  createScene('sunrise', 'Madrid', '2030-06-01'),
  createScene('not-visible', 'Madrid', '2027-02-06'),
  createScene('below-horizon', 'Luxor', '2027-02-06'),
  createScene('not-visible-later-central', 'Athens', '2027-02-06'),
  createScene('computed', 'Tangier'),
  createScene('approximate', '36.52, -6.28', '2027-08-02', 3000),
  {
    ...createScene('saved', 'Cádiz'),
    runSteps: (page, t) => page.getByRole('button', { name: t('places.save') }).click(),
  },
  {
    ...createScene('alerts', 'Cádiz'),
    savedPlaces: [{ location: findLocation('Cádiz'), alertsEnabled: true }],
    runSteps: (page, t) =>
      scrollToElement(page, page.getByRole('heading', { name: t('alerts.title'), exact: true })),
  },
  { ...createScene('12-hour', 'Sydney', '2028-07-22'), settings: { use24h: false } },
  {
    ...createScene('switcher', 'Cádiz'),
    runSteps: (page, t) =>
      page.getByRole('button', { name: t('eclipses.switcher.open', { date: '' }) }).click(),
  },
];
