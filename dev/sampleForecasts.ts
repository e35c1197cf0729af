import { getHistoryId, historyCollection } from '@/db/cloudHistories';
import { getEclipse } from '@/db/eclipses';
import { forecastCollection, type ForecastHour } from '@/db/forecastSnapshots';
import type { ObserverLocation } from '@/db/observerLocation';
import { encodeRecord } from '@/db/storage/recordCodec';
import { buildForecastRequest } from '@/services/forecast/forecastWindow';
import {
  applyHistoryResult,
  buildHistoryRequest,
  getHistoryPeriod,
} from '@/services/forecast/historyUpdate';
import { getCircumstances } from '@/services/verdict/circumstances';
import type { GeoPoint } from '@/utils/geodesy';

import { createSampleForecasts, createSampleHistory } from './sampleWeather';

/** The `storageItems` of a phone that fetched the sample forecast for `location` at `fetchedAt`. */
export function createStoredForecast(
  eclipseId: string,
  location: GeoPoint,
  fetchedAt: string,
  changeHour = (hour: ForecastHour): ForecastHour => hour,
): Record<string, string> {
  const request = buildForecastRequest(getEclipse(eclipseId), [location]);
  const pointKey = request.points[0].key;
  const fetchedAtMs = Date.parse(fetchedAt);
  return {
    [`${forecastCollection.name}/${pointKey}`]: encodeRecord(forecastCollection, {
      pointKey,
      eclipseId,
      lastRequest: { timeMs: fetchedAtMs, outcome: 'success' },
      snapshot: { fetchedAtMs, hours: createSampleForecasts(request)[0].map(changeHour) },
    }),
  };
}

/** The `storageItems` of a phone that fetched the sample history for `location` in January 2027. */
export function createStoredHistory(
  eclipseId: string,
  location: ObserverLocation,
): Record<string, string> {
  const { visible } = getCircumstances(getEclipse(eclipseId), location);
  if (!visible) throw new Error(`Eclipse ${eclipseId} is not visible from location`);
  const fetchedAtMs = Date.parse('2027-01-05');
  const period = getHistoryPeriod(visible.peak.timeMs, fetchedAtMs);
  const request = buildHistoryRequest(location, period);
  const result = { outcome: 'success', value: createSampleHistory(request) } as const;
  const record = {
    pointKey: request.point.key,
    eclipseId,
    ...applyHistoryResult(result, period, fetchedAtMs),
  };
  return {
    [`${historyCollection.name}/${getHistoryId(record)}`]: encodeRecord(historyCollection, record),
  };
}
