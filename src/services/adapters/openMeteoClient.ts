import { FORECAST_TIMEOUT_MS, type ForecastClient, type WeatherResult } from './forecastClient';
import { HOURLY_VARIABLES, parseArchiveResponse, parseForecastResponse } from './openMeteoResponse';

const FREE_FORECAST_BASE_URL = 'https://api.open-meteo.com';
const FREE_ARCHIVE_BASE_URL = 'https://archive-api.open-meteo.com';
const STATUS_TOO_MANY_REQUESTS = 429;

/** An absent or empty address selects that service's free tier. */
interface OpenMeteoOptions {
  /** The forecast server's address without `/v1/forecast`. */
  baseUrl?: string;
  /** The archive server's address without `/v1/archive`. */
  archiveBaseUrl?: string;
  /** The paid tier's key. The free archive never receives it. */
  apiKey?: string;
}

/** Returns null for a body that does not match the request. */
type BodyParser<Value> = (body: unknown) => Value | null;

/** "2027-08-02T06:00". */
function formatUtcHour(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 'YYYY-MM-DDThh:mm'.length);
}

function buildUrl(
  baseUrl: string,
  path: string,
  parameters: Record<string, string>,
  apiKey?: string,
): string {
  const query = new URLSearchParams(apiKey ? { ...parameters, apikey: apiKey } : parameters);
  return `${baseUrl.replace(/\/+$/, '')}${path}?${query}`;
}

/** A cache adds `Age` and keeps the original `Date`, which then says nothing about the present. */
function readServerTimeMs({ headers }: Response): number | undefined {
  const timeMs = Date.parse(headers.get('Date') ?? '');
  return Number.isNaN(timeMs) || headers.has('Age') ? undefined : timeMs;
}

async function readResult<Value>(
  response: Response,
  parseBody: BodyParser<Value>,
): Promise<WeatherResult<Value>> {
  const serverTimeMs = readServerTimeMs(response);
  if (response.status === STATUS_TOO_MANY_REQUESTS) return { outcome: 'rateLimited', serverTimeMs };
  if (!response.ok) return { outcome: 'refused', serverTimeMs };
  const value = parseBody(await response.json().catch(() => null));
  return value === null
    ? { outcome: 'malformed', serverTimeMs }
    : { outcome: 'success', value, serverTimeMs };
}

function fetchResult<Value>(
  url: string,
  parseBody: BodyParser<Value>,
): Promise<WeatherResult<Value>> {
  const controller = new AbortController();
  let hasResponse = false;

  // The timer resolves the result itself, so that the timeout does not depend on the native fetch
  // rejecting a body that is aborted part-way.
  return new Promise((resolve) => {
    const timer = setTimeout(() => {
      resolve({ outcome: hasResponse ? 'malformed' : 'timeout' });
      controller.abort();
    }, FORECAST_TIMEOUT_MS);

    fetch(url, {
      signal: controller.signal,
      credentials: 'omit',
      headers: { 'Cache-Control': 'no-cache' },
    })
      .then((response) => {
        hasResponse = true;
        return readResult(response, parseBody);
      })
      .then(resolve, () => resolve({ outcome: 'offline' }))
      .finally(() => clearTimeout(timer));
  });
}

export function createOpenMeteoClient({
  baseUrl,
  archiveBaseUrl,
  apiKey,
}: OpenMeteoOptions = {}): ForecastClient {
  return {
    fetchForecasts({ points, firstHourMs, lastHourMs }) {
      const parameters = {
        latitude: points.map((point) => point.queryParameters.latitude).join(','),
        longitude: points.map((point) => point.queryParameters.longitude).join(','),
        hourly: HOURLY_VARIABLES.join(','),
        timeformat: 'unixtime',
        timezone: 'GMT',
        start_hour: formatUtcHour(firstHourMs),
        end_hour: formatUtcHour(lastHourMs),
      };
      const url = buildUrl(baseUrl || FREE_FORECAST_BASE_URL, '/v1/forecast', parameters, apiKey);
      return fetchResult(url, (body) => parseForecastResponse(body, points.length));
    },
    fetchHistory({ point, dateRanges }) {
      const parameters = {
        ...point.queryParameters,
        hourly: 'cloud_cover',
        models: 'era5',
        timezone: 'GMT',
        start_date: dateRanges.map(({ startDate }) => startDate).join(','),
        end_date: dateRanges.map(({ endDate }) => endDate).join(','),
      };
      const url = archiveBaseUrl
        ? buildUrl(archiveBaseUrl, '/v1/archive', parameters, apiKey)
        : buildUrl(FREE_ARCHIVE_BASE_URL, '/v1/archive', parameters);
      return fetchResult(url, (body) => parseArchiveResponse(body, dateRanges.length));
    },
  };
}
