import { createStoredHistory } from '../../dev/sampleForecasts';
import { findLocation } from '../../dev/sampleLocations';

import type { Scene } from './scene';

const FINAL_WEEK_TIME = '2027-07-28T10:00:00Z';
const SOUTHERN_TOWNS = ['Málaga', 'Tarifa', 'Estepona', 'Cádiz', 'Marbella', 'Sevilla'];
const SUNSET_LOCATIONS = ['Sóller', '38.98, 1.29', 'Castellón', 'Sevilla', 'Madrid', 'Funchal'];
/** Two that are titled "Near Tarifa", both mismatches, the limit, and other time zones. */
const AWKWARD_LOCATIONS = [
  '36.03, -5.62',
  '36.02, -5.58',
  '36.83, -4.42',
  '36.783, -2.243',
  '36.77703, -4.99905',
  '36.1375, -5.846',
  'Luxor',
  'Sydney',
];

function createScene(state: string, eclipseId: string, texts: string[], changes = {}): Scene {
  return {
    name: `compare-${state}`,
    savedPlaces: texts.map((text) => ({ location: findLocation(text) })),
    routes: [{ name: 'Compare', params: { eclipseId } }],
    ...changes,
  };
}

export const scenes: Scene[] = [
  createScene('total', '2027-08-02', SOUTHERN_TOWNS),
  createScene('history', '2027-08-02', SOUTHERN_TOWNS, {
    storageItems: Object.assign(
      {},
      ...SOUTHERN_TOWNS.map((text) => createStoredHistory('2027-08-02', findLocation(text))),
    ),
  }),
  createScene('final-week', '2027-08-02', SOUTHERN_TOWNS, { scenario: { time: FINAL_WEEK_TIME } }),
  createScene('offline', '2027-08-02', SOUTHERN_TOWNS.slice(0, 3), {
    scenario: { time: FINAL_WEEK_TIME, connectivity: 'offline' },
  }),
  createScene('skyline', '2028-01-26', SUNSET_LOCATIONS),
  createScene('skyline-final-week', '2028-01-26', SUNSET_LOCATIONS, {
    scenario: { time: '2028-01-24T10:00:00Z' },
  }),
  createScene('qualifiers', '2027-08-02', AWKWARD_LOCATIONS),
  createScene('no-winner', '2027-08-02', AWKWARD_LOCATIONS.slice(0, 4), {
    settings: { use24h: false },
  }),
  createScene('partial', '2030-06-01', ['Madrid', 'Barcelona', 'Paris']),
  createScene('one-place', '2027-08-02', ['Tarifa']),
  createScene('not-visible', '2028-07-22', SOUTHERN_TOWNS),
  createScene('empty', '2027-08-02', []),
];
