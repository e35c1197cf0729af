import { createStoredForecast, createStoredHistory } from '../../dev/sampleForecasts';
import { findLocation } from '../../dev/sampleLocations';
import type { Scenario } from '../../dev/scenario';
import { scrollToElement } from '../browser/appPage';
import type { ForecastHour } from '@/db/forecastSnapshots';

import type { Scene } from './scene';

const ECLIPSE_ID = '2027-08-02';
const FINAL_WEEK_TIME = '2027-07-28T10:00:00Z';
const PLANNING_TIME = '2027-01-10T12:00:00Z';
const cadiz = findLocation('Cádiz');
const madrid = findLocation('Madrid');
const savedPlaces = ['Cádiz', 'Tarifa', 'Madrid'].map((name) => ({ location: findLocation(name) }));

function createScene(
  state: string,
  scenario: Partial<Scenario>,
  location = cadiz,
  eclipseId = ECLIPSE_ID,
): Scene {
  return {
    name: `forecast-${state}`,
    scenario: { time: FINAL_WEEK_TIME, ...scenario },
    routes: [{ name: 'Forecast', params: { location, eclipseId } }],
  };
}

function createOfflineScene(
  state: string,
  fetchedAt: string,
  changeHour?: (hour: ForecastHour) => ForecastHour,
): Scene {
  return {
    ...createScene(state, { connectivity: 'offline' }),
    savedPlaces: [{ location: cadiz }],
    storageItems: createStoredForecast(ECLIPSE_ID, cadiz, fetchedAt, changeHour),
  };
}

export const scenes: Scene[] = [
  createScene('ready', {}),
  {
    ...createScene(
      'sunset',
      { time: '2028-01-24T10:00:00Z' },
      findLocation('Barcelona'),
      '2028-01-26',
    ),
    settings: { use24h: false },
  },
  createScene('clearer-nearby', {}, findLocation('Marbella')),
  createScene('partial', {}, madrid),
  createOfflineScene('cached', '2027-07-28T08:00:00Z'),
  createOfflineScene('stale', '2027-07-27T08:00:00Z'),
  createOfflineScene('missing-values', '2027-07-28T09:48:00Z', (hour) =>
    [9, 11].includes(new Date(hour.timeMs).getUTCHours())
      ? { ...hour, totalPercent: null, lowPercent: null }
      : hour,
  ),
  createOfflineScene('overcast', '2027-07-28T09:48:00Z', (hour) => ({
    ...hour,
    totalPercent: 100,
    lowPercent: 100,
  })),
  createScene('loading', { connectivity: 'timeout' }),
  createScene('offline', { connectivity: 'offline' }),
  createScene('refused', { connectivity: 'error' }),
  createScene('rate-limited', { connectivity: 'rateLimited' }),
  {
    ...createScene('offline-with-history', { connectivity: 'offline' }),
    savedPlaces: [{ location: cadiz }],
    storageItems: createStoredHistory(ECLIPSE_ID, cadiz),
  },
  createScene('history', { time: PLANNING_TIME }),
  createScene('history-loading', { time: PLANNING_TIME, connectivity: 'timeout' }),
  createScene('history-offline', { time: PLANNING_TIME, connectivity: 'offline' }),
  createScene('past', { time: '2027-08-03T12:00:00Z' }),
  createScene('not-visible', { time: '2027-02-02T12:00:00Z' }, madrid, '2027-02-06'),
  {
    name: 'forecast-on-home',
    scenario: { time: FINAL_WEEK_TIME },
    savedPlaces,
    runSteps: (page, t) =>
      scrollToElement(page, page.getByRole('button', { name: t('compare.title'), exact: true })),
  },
];
