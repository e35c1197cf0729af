import type { ScenarioStore } from '../scenario';
import type { ForecastHour } from '@/db/forecastSnapshots';
import {
  FORECAST_TIMEOUT_MS,
  type ForecastClient,
  type ForecastRequest,
} from '@/services/adapters/forecastClient';
import { MS_PER_HOUR } from '@/utils/time';

/** Total, low, mid and high cloud in percent: morning stratus clears, then a front arrives. */
const SAMPLE_CLOUD_CYCLE = [
  [14, 6, 2, 10],
  [10, 2, 0, 9],
  [8, 0, 0, 8],
  [12, 0, 2, 11],
  [27, 0, 4, 25],
  [55, 2, 6, 52],
  [74, 18, 35, 60],
  [96, 82, 54, 41],
  [85, 79, 21, 18],
  [62, 58, 8, 12],
  [48, 44, 6, 10],
  [30, 24, 4, 12],
];

export interface FakeForecastClient extends ForecastClient {
  /** Every request so far, oldest first, whether or not it was answered. */
  requests: ForecastRequest[];
}

/** The phase of the cycle depends on the point, so that places differ but never change. */
export function createSampleHours(request: ForecastRequest): ForecastHour[] {
  const { point, firstHourMs, lastHourMs } = request;
  const phase = Math.round(Math.abs(point.latitude * 10) + Math.abs(point.longitude * 90));
  const hours: ForecastHour[] = [];
  for (let timeMs = firstHourMs; timeMs <= lastHourMs; timeMs += MS_PER_HOUR) {
    const [totalPercent, lowPercent, midPercent, highPercent] =
      SAMPLE_CLOUD_CYCLE[(timeMs / MS_PER_HOUR + phase + 7) % SAMPLE_CLOUD_CYCLE.length];
    hours.push({ timeMs, totalPercent, lowPercent, midPercent, highPercent });
  }
  return hours;
}

export function createFakeForecastClient(scenario: ScenarioStore): FakeForecastClient {
  const requests: ForecastRequest[] = [];
  return {
    requests,
    async fetchForecast(request) {
      requests.push(request);
      switch (scenario.getState().connectivity) {
        case 'online':
          return { outcome: 'success', hours: createSampleHours(request) };
        case 'offline':
          return { outcome: 'offline' };
        case 'error':
          return { outcome: 'refused' };
        case 'timeout':
          await new Promise((resolve) => setTimeout(resolve, FORECAST_TIMEOUT_MS));
          return { outcome: 'timeout' };
      }
    },
  };
}
