import type { ForecastHour, ForecastRecord, ForecastSnapshot } from '@/db/forecastSnapshots';
import type { WeatherResult } from '@/services/adapters/forecastClient';
import type { VisibleEclipse } from '@/services/verdict/types';

import { roundToHourMs } from './forecastWindow';

function hasTotalWithin(hours: ForecastHour[], startMs: number, endMs: number): boolean {
  return hours.some(
    ({ timeMs, totalPercent }) =>
      totalPercent !== null && timeMs >= roundToHourMs(startMs) && timeMs <= roundToHourMs(endMs),
  );
}

/** New hours need a value during the eclipse, and one at its peak if `snapshot` has that. */
function canReplaceSnapshot(
  hours: ForecastHour[],
  snapshot: ForecastSnapshot | null,
  { interval, peak }: VisibleEclipse,
): boolean {
  return snapshot && hasTotalWithin(snapshot.hours, peak.timeMs, peak.timeMs)
    ? hasTotalWithin(hours, peak.timeMs, peak.timeMs)
    : hasTotalWithin(hours, interval.startMs, interval.endMs);
}

/** The fields of a point's record after a request that ended at `timeMs`. */
export function applyForecastResult(
  snapshot: ForecastSnapshot | null,
  result: WeatherResult<ForecastHour[]>,
  visible: VisibleEclipse,
  timeMs: number,
): Pick<ForecastRecord, 'lastRequest' | 'snapshot'> {
  if (result.outcome !== 'success')
    return { lastRequest: { timeMs, outcome: result.outcome }, snapshot };
  if (!canReplaceSnapshot(result.value, snapshot, visible))
    return { lastRequest: { timeMs, outcome: 'malformed' }, snapshot };
  return {
    lastRequest: { timeMs, outcome: 'success' },
    snapshot: { fetchedAtMs: timeMs, hours: result.value },
  };
}
