import { createSampleForecasts, createSampleHistory } from '../sampleWeather';
import type { ScenarioStore } from '../scenario';
import type { Clock } from '@/services/adapters/clock';
import {
  FORECAST_TIMEOUT_MS,
  type ForecastClient,
  type ForecastRequest,
  type HistoryRequest,
  type WeatherResult,
} from '@/services/adapters/forecastClient';
import { MS_PER_SECOND } from '@/utils/time';

/** Both lists hold every request so far, oldest first, whether or not it was answered. */
export interface FakeForecastClient extends ForecastClient {
  requests: ForecastRequest[];
  historyRequests: HistoryRequest[];
}

export function createFakeForecastClient(
  scenario: ScenarioStore,
  clock: Clock,
): FakeForecastClient {
  const requests: ForecastRequest[] = [];
  const historyRequests: HistoryRequest[] = [];

  async function createResult<Value>(value: Value): Promise<WeatherResult<Value>> {
    const { connectivity, clockErrorS } = scenario.getState();
    const serverTimeMs =
      Math.floor(clock.getTimeMs() / MS_PER_SECOND - clockErrorS) * MS_PER_SECOND;
    switch (connectivity) {
      case 'online':
        return { outcome: 'success', value, serverTimeMs };
      case 'offline':
        return { outcome: 'offline' };
      case 'error':
        return { outcome: 'refused', serverTimeMs };
      case 'rateLimited':
        return { outcome: 'rateLimited', serverTimeMs };
      case 'timeout':
        await new Promise((resolve) => setTimeout(resolve, FORECAST_TIMEOUT_MS));
        return { outcome: 'timeout' };
    }
  }

  return {
    requests,
    historyRequests,
    fetchForecasts(request) {
      requests.push(request);
      return createResult(createSampleForecasts(request));
    },
    fetchHistory(request) {
      historyRequests.push(request);
      return createResult(createSampleHistory(request));
    },
  };
}
