import type { ForecastRecord } from '@/db/forecastSnapshots';
import type { ForecastFailure } from '@/services/adapters/forecastClient';
import type { Circumstances, VisibleEclipse } from '@/services/verdict/types';

import { type ForecastSummary, summarizeForecast } from './forecastSummary';
import { type ForecastWindow, getForecastWindow } from './forecastWindow';
import { getRequestDelayMs } from './requestLimit';

export interface RequestFailure {
  reason: ForecastFailure;
  /** 0 when the user may try again now. */
  retryDelayMs: number;
}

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

function getFailure(record: ForecastRecord, nowMs: number): RequestFailure | null {
  const { outcome } = record.lastRequest;
  if (outcome === 'success') return null;
  return { reason: outcome, retryDelayMs: getRequestDelayMs(record, 'manual', nowMs) };
}

/** What to show for one location, given the record of its rounded point. */
export function getForecastState(
  circumstances: Circumstances,
  record: ForecastRecord | null,
  nowMs: number,
): ForecastState {
  const forecastWindow = getForecastWindow(circumstances, nowMs);
  if (forecastWindow.status !== 'open') return forecastWindow;

  const failure = record && getFailure(record, nowMs);
  if (!record?.snapshot) return failure ? { status: 'failed', failure } : { status: 'loading' };

  const { visible } = forecastWindow;
  const summary = summarizeForecast(record.snapshot, visible, nowMs);
  return { status: 'ready', visible, summary, failure };
}

/** The total cloud at the maximum, or null where a list row has nothing to show. */
export function getPeakCloudPercent(state: ForecastState): number | null {
  return state.status === 'ready' ? state.summary.peakHour.totalPercent : null;
}
