import type { ForecastRecord } from '@/db/forecastSnapshots';
import type { Circumstances, VisibleEclipse } from '@/services/verdict/types';

import { type ForecastSummary, summarizeForecast } from './forecastSummary';
import { type ForecastWindow, getForecastWindow } from './forecastWindow';
import { getRequestFailure, type RequestFailure } from './requestLimit';

export interface ReadyForecast {
  status: 'ready';
  visible: VisibleEclipse;
  summary: ForecastSummary;
  /** Why the summary could not be updated. */
  failure: RequestFailure | null;
}

export type ForecastState =
  | Exclude<ForecastWindow, { status: 'open' }>
  | { status: 'loading' }
  | { status: 'failed'; failure: RequestFailure }
  | ReadyForecast;

/** What to show for one location, given the record of its rounded point. */
export function getForecastState(
  circumstances: Circumstances,
  record: ForecastRecord | null,
  nowMs: number,
): ForecastState {
  const forecastWindow = getForecastWindow(circumstances, nowMs);
  if (forecastWindow.status !== 'open') return forecastWindow;

  const failure = getRequestFailure(record, nowMs);
  if (!record?.snapshot) return failure ? { status: 'failed', failure } : { status: 'loading' };

  const { visible } = forecastWindow;
  const summary = summarizeForecast(record.snapshot, visible, nowMs);
  return { status: 'ready', visible, summary, failure };
}

/** The cloud at the hour nearest to the maximum. */
export interface PeakCloud extends Pick<ForecastSummary, 'condition' | 'ageMs' | 'isStale'> {
  totalPercent: number;
  /** Low and middle cloud, which hide the Sun. It is the total where either layer is missing. */
  blockingPercent: number;
}

/** Null where a list row has nothing to show. */
export function getPeakCloud(state: ForecastState): PeakCloud | null {
  if (state.status !== 'ready') return null;
  const { peakHour, condition, ageMs, isStale } = state.summary;
  const { totalPercent, lowPercent, midPercent } = peakHour;
  if (totalPercent === null) return null;
  const layerSumPercent = (lowPercent ?? totalPercent) + (midPercent ?? totalPercent);
  const blockingPercent = Math.min(totalPercent, layerSumPercent);
  return { totalPercent, blockingPercent, condition, ageMs, isStale };
}
