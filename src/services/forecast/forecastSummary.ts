import type { ForecastHour, ForecastSnapshot } from '@/db/forecastSnapshots';
import type { VisibleEclipse } from '@/services/verdict/types';
import { clamp } from '@/utils/math';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@/utils/time';

import { CHART_MARGIN_HOURS, roundToHourMs } from './forecastWindow';

const STALE_AGE_MS = 6 * MS_PER_HOUR;

/** A snapshot may be this far in the future before the clock counts as having been set back. */
const CLOCK_TOLERANCE_MS = 5 * MS_PER_MINUTE;

const CHART_HOUR_COUNT = 2 * CHART_MARGIN_HOURS + 1;

/** The upper bounds are 1, 3, 5 and 7 eighths of the sky. */
const MAX_PERCENT = { clear: 12.5, mostlyClear: 37.5, partlyCloudy: 62.5, mostlyCloudy: 87.5 };

export type SkyCondition = keyof typeof MAX_PERCENT | 'overcast' | 'highCloud' | 'unknown';

export interface ForecastSummary {
  /** Consecutive hours centred on `peakHour`. An hour that the snapshot lacks has null values. */
  hours: ForecastHour[];
  /** The hour nearest to the deepest visible moment. */
  peakHour: ForecastHour;
  condition: SkyCondition;
  /** The visible eclipse on the chart's time axis, from 0 (left edge) to 1 (right edge). */
  eclipseFractions: { start: number; peak: number; end: number };
  /** Null when the clock has been set back to before the fetch. */
  ageMs: number | null;
  isStale: boolean;
}

/** More than 7 eighths of the sky. */
export function isOvercast(cloudPercent: number): boolean {
  return cloudPercent > MAX_PERCENT.mostlyCloudy;
}

export function classifySky({ totalPercent, lowPercent, midPercent }: ForecastHour): SkyCondition {
  if (totalPercent === null) return 'unknown';
  if (totalPercent <= MAX_PERCENT.clear) return 'clear';
  if (totalPercent <= MAX_PERCENT.mostlyClear) return 'mostlyClear';
  // The Sun usually shows through high cloud, so a sky with no other layer has its own condition.
  if (lowPercent !== null && midPercent !== null && lowPercent + midPercent <= MAX_PERCENT.clear)
    return 'highCloud';
  if (totalPercent <= MAX_PERCENT.partlyCloudy) return 'partlyCloudy';
  return isOvercast(totalPercent) ? 'overcast' : 'mostlyCloudy';
}

function getHour(snapshot: ForecastSnapshot, timeMs: number): ForecastHour {
  return (
    snapshot.hours.find((hour) => hour.timeMs === timeMs) ?? {
      timeMs,
      totalPercent: null,
      lowPercent: null,
      midPercent: null,
      highPercent: null,
    }
  );
}

export function summarizeForecast(
  snapshot: ForecastSnapshot,
  { peak, interval }: Pick<VisibleEclipse, 'peak' | 'interval'>,
  nowMs: number,
): ForecastSummary {
  const firstHourMs = roundToHourMs(peak.timeMs) - CHART_MARGIN_HOURS * MS_PER_HOUR;
  const hours = Array.from({ length: CHART_HOUR_COUNT }, (_, index) =>
    getHour(snapshot, firstHourMs + index * MS_PER_HOUR),
  );
  const peakHour = hours[CHART_MARGIN_HOURS];

  // Each hour is at the centre of its column.
  const getFraction = (timeMs: number): number =>
    clamp(((timeMs - firstHourMs) / MS_PER_HOUR + 0.5) / CHART_HOUR_COUNT, 0, 1);

  const elapsedMs = nowMs - snapshot.fetchedAtMs;
  const ageMs = elapsedMs < -CLOCK_TOLERANCE_MS ? null : Math.max(0, elapsedMs);
  return {
    hours,
    peakHour,
    condition: classifySky(peakHour),
    eclipseFractions: {
      start: getFraction(interval.startMs),
      peak: getFraction(peak.timeMs),
      end: getFraction(interval.endMs),
    },
    ageMs,
    isStale: ageMs === null || ageMs > STALE_AGE_MS,
  };
}
