import { findLocation } from '../../dev/sampleLocations';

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

function createSliderScene(name: string, sliderFraction: number): Scene {
  return {
    ...createScene(name, 'Cádiz'),
    async runSteps(page) {
      const slider = page.getByRole('slider');
      const width = await slider.evaluate((element) => element.clientWidth);
      await slider.tap({ position: { x: width * sliderFraction, y: 22 } });
    },
  };
}

export const scenes: Scene[] = [
  createScene('total', 'Cádiz'),
  createScene('total-near-limit', '36.755, -4.99905'),
  createScene('partial', 'Madrid'),
  createScene('limit', '36.77703, -4.99905'),
  createScene('mismatch-outside', '36.83, -4.42'),
  createScene('mismatch-inside', '36.783, -2.243'),
  createScene('annular', 'Sevilla', '2028-01-26'),
  createScene('annular-sunset', 'Barcelona', '2028-01-26'),
  createScene('partial-sunset', 'Maó', '2028-01-26'),
  createScene('sunrise', 'Madrid', '2030-06-01'),
  createScene('not-visible', 'Madrid', '2027-02-06'),
  createScene('approximate', '36.52, -6.28', '2027-08-02', 3000),
  {
    ...createScene('saved', 'Cádiz'),
    runSteps: (page, t) => page.getByRole('button', { name: t('places.save') }).click(),
  },
  {
    ...createScene('alerts', 'Cádiz'),
    savedPlaces: [{ location: findLocation('Cádiz'), alertsEnabled: true }],
    runSteps: (page, t) =>
      page.getByRole('button', { name: t('detail.action.alerts'), exact: true }).click(),
  },
  createSliderScene('slider-partial', 0.24),
  createSliderScene('slider-contact', 0.38),
  { ...createScene('12-hour', 'Sydney', '2028-07-22'), settings: { use24h: false } },
  {
    ...createScene('switcher', 'Cádiz'),
    runSteps: (page, t) =>
      page.getByRole('button', { name: t('eclipses.switcher.open', { date: '' }) }).click(),
  },
];
