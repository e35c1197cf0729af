import type { ForecastHour, RequestOutcome } from '@/db/forecastSnapshots';
import type { RoundedPoint } from '@/services/forecast/roundedPoint';
import { MS_PER_SECOND } from '@/utils/time';

export const FORECAST_TIMEOUT_MS = 10 * MS_PER_SECOND;

export interface ForecastRequest {
  points: RoundedPoint[];
  /** Whole UTC hours, both inclusive. */
  firstHourMs: number;
  lastHourMs: number;
}

export interface HistoryRequest {
  point: RoundedPoint;
  /** One range per year, of UTC dates such as "2026-07-28", both inclusive. */
  dateRanges: { startDate: string; endDate: string }[];
}

/** Total cloud in percent by UTC hour in epoch milliseconds. Null where the archive has none. */
export type CloudPercentByHour = Map<number, number | null>;

/**
 * No response arrived for `offline` and `timeout`. The status was 429 for `rateLimited` and another
 * error for `refused`. The body was incomplete or invalid for `malformed`.
 */
export type WeatherFailure = Exclude<RequestOutcome, 'success'>;

export type WeatherResult<Value> = (
  { outcome: 'success'; value: Value } | { outcome: WeatherFailure }
) & {
  /** The `Date` header of a response that came from the server and not from a cache. */
  serverTimeMs?: number;
};

/** Both methods resolve within FORECAST_TIMEOUT_MS and never reject. */
export interface ForecastClient {
  /** The value holds the hours of each point, in the order of `request.points`. */
  fetchForecasts(request: ForecastRequest): Promise<WeatherResult<ForecastHour[][]>>;
  fetchHistory(request: HistoryRequest): Promise<WeatherResult<CloudPercentByHour>>;
}
