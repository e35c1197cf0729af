import { getEclipse } from '@/db/eclipses';
import { forecastCollection, type ForecastHour } from '@/db/forecastSnapshots';
import { encodeRecord } from '@/db/storage/recordCodec';
import { buildForecastRequest } from '@/services/forecast/forecastWindow';
import type { GeoPoint } from '@/utils/geodesy';

import { createSampleForecasts } from './sampleWeather';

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
