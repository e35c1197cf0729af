import { findLocation } from '../dev/sampleLocations';
import { getEclipse } from '@/db/eclipses';
import { buildComparison, type ComparisonRow } from '@/services/comparison/comparison';
import { getForecastCloud, type RowCloud } from '@/services/comparison/rowCloud';
import { roundToHourMs } from '@/services/forecast/forecastWindow';
import type { HistorySummary } from '@/services/forecast/historySummary';
import type { LocationSummary } from '@/services/verdict/locationSummary';

import { createSavedPlace } from './alertFixtures';
import { EAST_ALMERIA_TEXT, NORTH_MALAGA_TEXT, NORTHERN_LIMIT_TEXT } from './locations';

const SEARCH_TEXT_BY_NAME: Record<string, string> = {
  'North Málaga': NORTH_MALAGA_TEXT,
  'East Almería': EAST_ALMERIA_TEXT,
  'Northern limit': NORTHERN_LIMIT_TEXT,
  'West Ibiza': '38.98, 1.29',
};

/** Forecast cloud in percent, or the share of clear days in past years. */
export type Weather = { low: number; high?: number } | { clearDays: number } | null;

function createCloud({ circumstances }: LocationSummary, weather: Weather): RowCloud | null {
  if (!weather || !circumstances.visible) return null;
  if ('clearDays' in weather)
    return { source: 'history', history: {} as HistorySummary, clearPercent: weather.clearDays };
  const { timeMs } = circumstances.visible.peak;
  const { low, high = 0 } = weather;
  const hour = {
    timeMs: roundToHourMs(timeMs),
    totalPercent: Math.max(low, high),
    lowPercent: low,
    midPercent: 0,
    highPercent: high,
  };
  const record = {
    pointKey: '',
    eclipseId: circumstances.eclipseId,
    lastRequest: { timeMs, outcome: 'success' as const },
    snapshot: { fetchedAtMs: timeMs, hours: [hour] },
  };
  return getForecastCloud(circumstances, record, timeMs);
}

/** The keys are towns or keys of SEARCH_TEXT_BY_NAME, in the order of saving. The first is the primary place. */
export function comparePlaces(weatherByName: Record<string, Weather>, eclipseId = '2027-08-02') {
  const names = Object.keys(weatherByName);
  const savedPlaces = names.map((name, index) =>
    createSavedPlace(findLocation(SEARCH_TEXT_BY_NAME[name] ?? name), index),
  );
  return buildComparison({
    eclipse: getEclipse(eclipseId),
    savedPlaces,
    primaryPlace: savedPlaces[0],
    getTitle: (savedPlace) => names[savedPlaces.indexOf(savedPlace)],
    getCloud(summary) {
      const index = savedPlaces.findIndex(({ location }) => location === summary.location);
      return createCloud(summary, weatherByName[names[index]]);
    },
  });
}

export function compareWithoutCloud(names: string[], eclipseId?: string) {
  return comparePlaces(Object.fromEntries(names.map((name) => [name, null])), eclipseId);
}

export function getTitles(rows: ComparisonRow[]) {
  return rows.map(({ title }) => title);
}
