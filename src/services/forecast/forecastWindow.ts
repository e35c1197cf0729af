import type { Eclipse } from '@/db/eclipses';
import type { ForecastRequest } from '@/services/adapters/forecastClient';
import type { Circumstances, VisibleEclipse } from '@/services/verdict/types';
import type { GeoPoint } from '@/utils/geodesy';
import { getLocalMidnightMs } from '@/utils/localDay';
import { MS_PER_HOUR } from '@/utils/time';

import { RoundedPoint } from './roundedPoint';

const FORECAST_LEAD_DAYS = 7;

/** The chart shows this many hours on each side of the hour nearest to the maximum. */
export const CHART_MARGIN_HOURS = 3;

export type ForecastWindow =
  | { status: 'notVisible' }
  | { status: 'notOpen'; opensAtMs: number }
  | { status: 'open'; visible: VisibleEclipse }
  | { status: 'past' };

/** The window runs from local midnight 7 days before the maximum to the last visible moment. */
export function getForecastWindow(
  { visible, utcOffsetMinutes }: Circumstances,
  nowMs: number,
): ForecastWindow {
  if (!visible) return { status: 'notVisible' };
  if (nowMs >= visible.interval.endMs) return { status: 'past' };

  const opensAtMs = getLocalMidnightMs(visible.peak.timeMs, utcOffsetMinutes, -FORECAST_LEAD_DAYS);
  return nowMs < opensAtMs ? { status: 'notOpen', opensAtMs } : { status: 'open', visible };
}

export function roundToHourMs(timeMs: number): number {
  return Math.round(timeMs / MS_PER_HOUR) * MS_PER_HOUR;
}

/**
 * The hours span the eclipse anywhere on Earth. They therefore disclose nothing about the exact
 * position, and one response serves every location that rounds to the same point.
 */
export function buildForecastRequest(eclipse: Eclipse, locations: GeoPoint[]): ForecastRequest {
  const marginMs = CHART_MARGIN_HOURS * MS_PER_HOUR;
  return {
    points: locations.map((location) => new RoundedPoint(location)),
    firstHourMs: roundToHourMs(eclipse.firstContactMs) - marginMs,
    lastHourMs: roundToHourMs(eclipse.lastContactMs) + marginMs,
  };
}
