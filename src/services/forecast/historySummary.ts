import memoize from 'memoize';

import type { HistoryRecord, HistorySeries } from '@/db/cloudHistories';
import type { VisibleEclipse } from '@/services/verdict/types';
import { MS_PER_DAY } from '@/utils/time';

import { HISTORY_MARGIN_DAYS } from './historyUpdate';

const MAX_CLEAR_PERCENT = 25;
const MAX_PARTLY_CLOUDY_PERCENT = 75;

export type DayCondition = 'clear' | 'partlyCloudy' | 'cloudy' | 'missing';

export interface HistorySummary {
  /** The hour that every value is for, on the eclipse's date and on the first and the last day. */
  eclipseHourMs: number;
  firstDayMs: number;
  lastDayMs: number;
  firstYear: number;
  lastYear: number;
  conditionsByYear: DayCondition[][];
  clearDayCount: number;
  /** The days that have a value. A missing value counts neither as clear nor as cloudy. */
  knownDayCount: number;
  clearPercent: number;
}

function classifyDay(percent: number | null): DayCondition {
  if (percent === null) return 'missing';
  if (percent <= MAX_CLEAR_PERCENT) return 'clear';
  return percent <= MAX_PARTLY_CLOUDY_PERCENT ? 'partlyCloudy' : 'cloudy';
}

const summarizeSeries = memoize(
  ({ eclipseHourMs, firstYear, percentsByYear }: HistorySeries): HistorySummary => {
    const conditionsByYear = percentsByYear.map((percents) => percents.map(classifyDay));
    const knownDays = conditionsByYear.flat().filter((condition) => condition !== 'missing');
    const clearDayCount = knownDays.filter((condition) => condition === 'clear').length;
    return {
      eclipseHourMs,
      firstDayMs: eclipseHourMs - HISTORY_MARGIN_DAYS * MS_PER_DAY,
      lastDayMs: eclipseHourMs + HISTORY_MARGIN_DAYS * MS_PER_DAY,
      firstYear,
      lastYear: firstYear + percentsByYear.length - 1,
      conditionsByYear,
      clearDayCount,
      knownDayCount: knownDays.length,
      clearPercent: (100 * clearDayCount) / knownDays.length,
    };
  },
  { cache: new WeakMap() },
);

/** The history at the hour nearest to the peak, or null while `record` has none. */
export function summarizeHistory(
  record: HistoryRecord | null,
  { peak }: Pick<VisibleEclipse, 'peak'>,
): HistorySummary | null {
  if (!record?.series.length) return null;
  const getGapMs = (series: HistorySeries): number => Math.abs(series.eclipseHourMs - peak.timeMs);
  return summarizeSeries(
    record.series.reduce((nearest, series) =>
      getGapMs(series) <= getGapMs(nearest) ? series : nearest,
    ),
  );
}
