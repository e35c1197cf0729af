import { findLocation } from '../../dev/sampleLocations';
import { scrollToElement } from '../browser/appPage';

import type { Scene } from './scene';

type TitleKey =
  'inView' | 'insidePath' | `${'centralPhase' | 'longerPhase'}.${'total' | 'annular'}`;

/** Place Detail, scrolled to the list with `titleKey` or, without one, to the lone caveat. */
function createScene(name: string, text: string, eclipseId: string, titleKey?: TitleKey): Scene {
  return {
    name: `destinations-${name}`,
    routes: [{ name: 'PlaceDetail', params: { location: findLocation(text), eclipseId } }],
    runSteps: (page, t) =>
      scrollToElement(
        page,
        page.getByText(t(titleKey ? `destinations.title.${titleKey}` : 'destinations.caveat')),
      ),
  };
}

export const scenes: Scene[] = [
  createScene('hidden', 'Barcelona', '2028-01-26', 'inView'),
  createScene('longer', 'Cádiz', '2027-08-02', 'longerPhase.total'),
  createScene('limit', '36.77703, -4.99905', '2027-08-02', 'insidePath'),
  createScene('partial', 'Madrid', '2028-01-26', 'centralPhase.annular'),
  createScene('across-water', 'Ciutadella', '2028-01-26', 'longerPhase.annular'),
  createScene('caveat-only', 'Sevilla', '2028-01-26'),
  {
    name: 'destinations-missing',
    routes: [
      { name: 'PlaceDetail', params: { location: findLocation('Palma'), eclipseId: '2027-08-02' } },
    ],
    runSteps: (page, t) =>
      scrollToElement(page, page.getByRole('button', { name: t('destinations.openMap') })),
  },
];
