import type { HistoryRecord } from '@/db/cloudHistories';
import type { ForecastRecord } from '@/db/forecastSnapshots';
import { getForecastState, getPeakCloud, type PeakCloud } from '@/services/forecast/forecastState';
import { getForecastWindow } from '@/services/forecast/forecastWindow';
import { type HistorySummary, summarizeHistory } from '@/services/forecast/historySummary';
import type { Circumstances } from '@/services/verdict/types';

export type RowCloud = (
  { source: 'forecast'; forecast: PeakCloud } | { source: 'history'; history: HistorySummary }
) & {
  /** The share of past days that were clear, or of the sky that is forecast to show the Sun. */
  clearPercent: number;
};

export type CloudSource = RowCloud['source'];

/** All rows use one source, so that their figures compare. Null once the eclipse is over. */
export function selectCloudSource(
  circumstancesList: Circumstances[],
  nowMs: number,
): CloudSource | null {
  const statuses = circumstancesList.map((value) => getForecastWindow(value, nowMs).status);
  if (statuses.includes('open')) return 'forecast';
  return statuses.includes('notOpen') ? 'history' : null;
}

export function getForecastCloud(
  circumstances: Circumstances,
  record: ForecastRecord | null,
  nowMs: number,
): RowCloud | null {
  const forecast = getPeakCloud(getForecastState(circumstances, record, nowMs));
  return forecast && { source: 'forecast', forecast, clearPercent: 100 - forecast.blockingPercent };
}

export function getHistoryCloud(
  { visible }: Circumstances,
  record: HistoryRecord | null,
): RowCloud | null {
  const history = visible && summarizeHistory(record, visible);
  return history && { source: 'history', history, clearPercent: history.clearPercent };
}
