import type { Scene } from './scene';

function createScene(name: string, text: string, eclipseId?: string): Scene {
  return {
    name: `search-${name}`,
    routes: [{ name: 'Search', params: { eclipseId } }],
    runSteps: (page) => page.getByRole('textbox').fill(text),
  };
}

export const scenes: Scene[] = [
  createScene('start', ''),
  createScene('results', 'san fer'),
  createScene('verdicts', 'villanueva', '2027-08-02'),
  createScene('skyline', 'castell', '2028-01-26'),
  createScene('kinds', 'bolonia'),
  createScene('beaches', 'playa Málaga', '2027-08-02'),
  createScene('airport', 'aeropuerto de Tánger'),
  createScene('corrected', 'Malga'),
  createScene('address', 'Calle Mayor 3, 11380 Tarifa, Cádiz', '2027-08-02'),
  createScene('link-viewport', 'https://www.google.com/maps/@36.83,-4.42,12z', '2027-08-02'),
  createScene('shared-link', 'umbrario://place?lat=36.0143&lon=-5.6044&eclipse=2027-08-02'),
  createScene('postcode', '11380'),
  createScene('coordinates', '36°00\'51"N 5°36\'16"O'),
  createScene('out-of-range', '96.5, -5.6'),
  createScene('wrong-region', 'Ronda, Cádiz'),
  createScene('too-long', 'Tarifa '.repeat(15)),
  createScene('no-match', 'qqqzzz'),
];
