import type { ForecastHour } from '@/db/forecastSnapshots';

import {
  FORECAST_TIMEOUT_MS,
  type ForecastClient,
  type ForecastRequest,
  type ForecastResult,
} from './forecastClient';
import { HOURLY_VARIABLES, parseOpenMeteoResponse } from './openMeteoResponse';

const FREE_TIER_BASE_URL = 'https://api.open-meteo.com';

interface OpenMeteoOptions {
  /** The server's address without `/v1/forecast`. Absent or empty selects the free tier. */
  baseUrl?: string;
  /** Only the paid tier takes a key. */
  apiKey?: string;
}

/** "2027-08-02T06:00". */
function formatUtcHour(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 'YYYY-MM-DDThh:mm'.length);
}

function buildUrl({ baseUrl, apiKey }: OpenMeteoOptions, request: ForecastRequest): string {
  const query = new URLSearchParams({
    ...request.point.queryParameters,
    hourly: HOURLY_VARIABLES.join(','),
    timeformat: 'unixtime',
    timezone: 'GMT',
    start_hour: formatUtcHour(request.firstHourMs),
    end_hour: formatUtcHour(request.lastHourMs),
  });
  if (apiKey) query.set('apikey', apiKey);
  return `${(baseUrl || FREE_TIER_BASE_URL).replace(/\/+$/, '')}/v1/forecast?${query}`;
}

function hasAnyValue({ totalPercent, lowPercent, midPercent, highPercent }: ForecastHour): boolean {
  return (totalPercent ?? lowPercent ?? midPercent ?? highPercent) !== null;
}

/** A body with no value for any requested hour is malformed, so that it replaces no snapshot. */
async function readResult(response: Response, request: ForecastRequest): Promise<ForecastResult> {
  if (!response.ok) return { outcome: 'refused' };
  const body: unknown = await response.json().catch(() => null);
  const hours = parseOpenMeteoResponse(body)?.filter(
    ({ timeMs }) => timeMs >= request.firstHourMs && timeMs <= request.lastHourMs,
  );
  return hours?.some(hasAnyValue) ? { outcome: 'success', hours } : { outcome: 'malformed' };
}

export function createOpenMeteoClient(options: OpenMeteoOptions = {}): ForecastClient {
  return {
    fetchForecast(request) {
      const controller = new AbortController();
      let hasResponse = false;

      // The timer resolves the result itself, so that the timeout does not depend on the native
      // fetch rejecting a body that is aborted part-way.
      return new Promise((resolve) => {
        const timer = setTimeout(() => {
          resolve({ outcome: hasResponse ? 'malformed' : 'timeout' });
          controller.abort();
        }, FORECAST_TIMEOUT_MS);

        fetch(buildUrl(options, request), { signal: controller.signal, credentials: 'omit' })
          .then((response) => {
            hasResponse = true;
            return readResult(response, request);
          })
          .then(resolve, () => resolve({ outcome: 'offline' }))
          .finally(() => clearTimeout(timer));
      });
    },
  };
}
