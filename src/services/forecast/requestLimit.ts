import type { LastRequest, RequestOutcome } from '@/db/forecastSnapshots';
import type { WeatherFailure } from '@/services/adapters/forecastClient';
import { MS_PER_MINUTE } from '@/utils/time';

const REFETCH_INTERVAL_MS = 30 * MS_PER_MINUTE;
const AUTOMATIC_RETRY_INTERVAL_MS = 5 * MS_PER_MINUTE;

/** `manual` is a press of a button; every other request is `automatic`. */
export type RequestTrigger = 'automatic' | 'manual';

export interface RequestFailure {
  reason: WeatherFailure;
  /** 0 when the user may try again now. */
  retryDelayMs: number;
}

interface RequestedRecord {
  lastRequest: LastRequest;
}

const REQUEST_DELAYS_MS: Record<RequestOutcome, Record<RequestTrigger, number>> = {
  success: { automatic: REFETCH_INTERVAL_MS, manual: REFETCH_INTERVAL_MS },
  rateLimited: { automatic: REFETCH_INTERVAL_MS, manual: REFETCH_INTERVAL_MS },
  refused: { automatic: AUTOMATIC_RETRY_INTERVAL_MS, manual: 0 },
  malformed: { automatic: AUTOMATIC_RETRY_INTERVAL_MS, manual: 0 },
  timeout: { automatic: AUTOMATIC_RETRY_INTERVAL_MS, manual: 0 },
  offline: { automatic: 0, manual: 0 },
};

/** The time that must still pass before the next request; 0 when one is allowed. */
export function getRequestDelayMs(
  { lastRequest }: RequestedRecord,
  trigger: RequestTrigger,
  nowMs: number,
): number {
  const elapsedMs = Math.max(0, nowMs - lastRequest.timeMs);
  return Math.max(0, REQUEST_DELAYS_MS[lastRequest.outcome][trigger] - elapsedMs);
}

/** Null unless the last request for `record` failed. */
export function getRequestFailure(
  record: RequestedRecord | null,
  nowMs: number,
): RequestFailure | null {
  if (!record || record.lastRequest.outcome === 'success') return null;
  return {
    reason: record.lastRequest.outcome,
    retryDelayMs: getRequestDelayMs(record, 'manual', nowMs),
  };
}

/**
 * Restarts the interval at `nowMs` if the clock was set back to before the last request. The limit
 * then still holds, and lasts one interval instead of until the clock catches up.
 */
export function rebaseLastRequest<Value extends RequestedRecord>(
  record: Value,
  nowMs: number,
): Value {
  if (record.lastRequest.timeMs <= nowMs) return record;
  return { ...record, lastRequest: { ...record.lastRequest, timeMs: nowMs } };
}
