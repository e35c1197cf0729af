import type { HistoryRecord, HistorySeries } from '@/db/cloudHistories';
import type {
  CloudPercentByHour,
  HistoryRequest,
  WeatherResult,
} from '@/services/adapters/forecastClient';
import type { GeoPoint } from '@/utils/geodesy';
import { MS_PER_DAY, MS_PER_HOUR } from '@/utils/time';

import { RoundedPoint } from './roundedPoint';

const YEAR_COUNT = 15;

/** The history covers this many days on each side of the eclipse's date. */
export const HISTORY_MARGIN_DAYS = 5;

const DAY_COUNT = 2 * HISTORY_MARGIN_DAYS + 1;

/** A series with fewer values is too sparse to store permanently, so its response counts as malformed. */
const MIN_VALUE_COUNT = (YEAR_COUNT * DAY_COUNT) / 2;

/** Which past hours make up the history of one location. */
export interface HistoryPeriod {
  /** The whole UTC hours before and after the peak of the eclipse. */
  eclipseHoursMs: [number, number];
  years: number[];
}

/** The last 15 complete years at `nowMs`. */
export function getHistoryPeriod(peakTimeMs: number, nowMs: number): HistoryPeriod {
  const hourBeforeMs = Math.floor(peakTimeMs / MS_PER_HOUR) * MS_PER_HOUR;
  const firstYear = new Date(nowMs).getUTCFullYear() - YEAR_COUNT;
  return {
    eclipseHoursMs: [hourBeforeMs, hourBeforeMs + MS_PER_HOUR],
    years: Array.from({ length: YEAR_COUNT }, (_, index) => firstYear + index),
  };
}

/** The same UTC date and hour in `year`, shifted by `dayOffset` days. */
function getPastHourMs(eclipseHourMs: number, year: number, dayOffset: number): number {
  return new Date(eclipseHourMs).setUTCFullYear(year) + dayOffset * MS_PER_DAY;
}

function formatUtcDate(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

export function buildHistoryRequest(
  location: GeoPoint,
  { eclipseHoursMs: [hourBeforeMs, hourAfterMs], years }: HistoryPeriod,
): HistoryRequest {
  return {
    point: new RoundedPoint(location),
    dateRanges: years.map((year) => ({
      startDate: formatUtcDate(getPastHourMs(hourBeforeMs, year, -HISTORY_MARGIN_DAYS)),
      endDate: formatUtcDate(getPastHourMs(hourAfterMs, year, HISTORY_MARGIN_DAYS)),
    })),
  };
}

function extractSeries(
  percentByHour: CloudPercentByHour,
  eclipseHourMs: number,
  years: number[],
): HistorySeries {
  const percentsByYear = years.map((year) =>
    Array.from({ length: DAY_COUNT }, (_, dayIndex) => {
      const hourMs = getPastHourMs(eclipseHourMs, year, dayIndex - HISTORY_MARGIN_DAYS);
      return percentByHour.get(hourMs) ?? null;
    }),
  );
  return { eclipseHourMs, firstYear: years[0], percentsByYear };
}

function hasEnoughValues({ percentsByYear }: HistorySeries): boolean {
  return percentsByYear.flat().filter((percent) => percent !== null).length >= MIN_VALUE_COUNT;
}

/** The fields of a point's record after a request that ended at `timeMs`. */
export function applyHistoryResult(
  result: WeatherResult<CloudPercentByHour>,
  { eclipseHoursMs, years }: HistoryPeriod,
  timeMs: number,
): Pick<HistoryRecord, 'lastRequest' | 'series'> {
  if (result.outcome !== 'success')
    return { lastRequest: { timeMs, outcome: result.outcome }, series: [] };
  const series = eclipseHoursMs.map((hourMs) => extractSeries(result.value, hourMs, years));
  return series.every(hasEnoughValues)
    ? { lastRequest: { timeMs, outcome: 'success' }, series }
    : { lastRequest: { timeMs, outcome: 'malformed' }, series: [] };
}
