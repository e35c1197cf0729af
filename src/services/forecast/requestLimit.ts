import type { ForecastRecord, RequestOutcome } from '@/db/forecastSnapshots';
import { MS_PER_MINUTE } from '@/utils/time';

const REFETCH_INTERVAL_MS = 30 * MS_PER_MINUTE;

/** `manual` is a press of "Try again"; every other request is `automatic`. */
export type RequestTrigger = 'automatic' | 'manual';

/** Every response starts the 30-minute interval. Without one, a manual retry has no delay. */
const REQUEST_DELAYS_MS: Record<RequestOutcome, Record<RequestTrigger, number>> = {
  success: { automatic: REFETCH_INTERVAL_MS, manual: REFETCH_INTERVAL_MS },
  refused: { automatic: REFETCH_INTERVAL_MS, manual: REFETCH_INTERVAL_MS },
  malformed: { automatic: REFETCH_INTERVAL_MS, manual: REFETCH_INTERVAL_MS },
  timeout: { automatic: 5 * MS_PER_MINUTE, manual: 0 },
  offline: { automatic: 0, manual: 0 },
};

/** The time that must still pass before the next request; 0 when one is allowed. */
export function getRequestDelayMs(
  { lastRequest }: ForecastRecord,
  trigger: RequestTrigger,
  nowMs: number,
): number {
  const elapsedMs = Math.max(0, nowMs - lastRequest.timeMs);
  return Math.max(0, REQUEST_DELAYS_MS[lastRequest.outcome][trigger] - elapsedMs);
}

/**
 * Restarts the interval at `nowMs` if the clock was set back to before the last request. The limit
 * then still holds, and lasts one interval instead of until the clock catches up.
 */
export function rebaseLastRequest(record: ForecastRecord, nowMs: number): ForecastRecord {
  if (record.lastRequest.timeMs <= nowMs) return record;
  return { ...record, lastRequest: { ...record.lastRequest, timeMs: nowMs } };
}
