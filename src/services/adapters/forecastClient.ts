import type { ForecastHour, RequestOutcome } from '@/db/forecastSnapshots';
import type { RoundedPoint } from '@/services/forecast/roundedPoint';
import { MS_PER_SECOND } from '@/utils/time';

export const FORECAST_TIMEOUT_MS = 10 * MS_PER_SECOND;

export interface ForecastRequest {
  point: RoundedPoint;
  /** Whole UTC hours, both inclusive. */
  firstHourMs: number;
  lastHourMs: number;
}

/**
 * No response arrived for `offline` and `timeout`. The server responded with an error status for
 * `refused`, and with an incomplete or invalid body for `malformed`.
 */
export type ForecastFailure = Exclude<RequestOutcome, 'success'>;

export type ForecastResult =
  { outcome: 'success'; hours: ForecastHour[] } | { outcome: ForecastFailure };

export interface ForecastClient {
  /** Resolves within FORECAST_TIMEOUT_MS and never rejects. */
  fetchForecast(request: ForecastRequest): Promise<ForecastResult>;
}
