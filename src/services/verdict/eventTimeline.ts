import { clamp, interpolateLinear } from '@/utils/math';
import { isWithinInterval, type TimeInterval } from '@/utils/time';

import type { VisibleEvent } from './types';

/** Each segment's share of the slider is fixed, because their lengths run from seconds to hours. */
const SEGMENT_WEIGHTS = { partial: 1, beads: 0.5, central: 0.2 };

/** The time stays on an event while the slider is within this fraction of it. */
const SNAP_FRACTION = 0.012;

/** How far inside a peak at sunrise or sunset the slider starts. */
const HORIZON_INSET_FRACTION = 0.05;

/** A time and its position on the slider, from 0 to 1. */
export interface TimelinePosition {
  fraction: number;
  timeMs: number;
  /** The event at that time, if any. */
  event: VisibleEvent | null;
}

/** Positions two or more `events`, and the ends of the `beadIntervals` between them, in time order. */
export function buildTimelineStops(
  events: VisibleEvent[],
  centralPhase: TimeInterval | null,
  beadIntervals: TimeInterval[],
): TimelinePosition[] {
  const span = { startMs: events[0].timeMs, endMs: events[events.length - 1].timeMs };
  const beadStops = beadIntervals
    .flatMap(({ startMs, endMs }) => [startMs, endMs])
    .filter((timeMs) => isWithinInterval(timeMs, span))
    .map((timeMs) => ({ timeMs, event: null }));
  const stops = [...events.map((event) => ({ timeMs: event.timeMs, event })), ...beadStops].sort(
    (first, second) => first.timeMs - second.timeMs,
  );

  function getSegmentWeight(startMs: number): number {
    if (beadIntervals.some((interval) => isWithinInterval(startMs, interval))) {
      return SEGMENT_WEIGHTS.beads;
    }
    const isCentral = centralPhase && isWithinInterval(startMs, centralPhase);
    return isCentral ? SEGMENT_WEIGHTS.central : SEGMENT_WEIGHTS.partial;
  }

  const offsets = [0];
  for (const [index, { timeMs }] of stops.slice(0, -1).entries()) {
    offsets.push(offsets[index] + getSegmentWeight(timeMs));
  }
  const totalWeight = offsets[offsets.length - 1];
  return stops.map((stop, index) => ({ ...stop, fraction: offsets[index] / totalWeight }));
}

/** The position of the first stop at or after `timeMs`. */
export function getStopFraction(stops: TimelinePosition[], timeMs: number): number {
  return stops.find((stop) => stop.timeMs >= timeMs)?.fraction ?? 1;
}

/** The position of `event`, or just inside a sunrise or sunset, when the disc is below the horizon. */
export function getInitialFraction(stops: TimelinePosition[], event: VisibleEvent): number {
  const fraction = getStopFraction(stops, event.timeMs);
  if (event.name === 'sunrise') return Math.min(1, fraction + HORIZON_INSET_FRACTION);
  if (event.name === 'sunset') return Math.max(0, fraction - HORIZON_INSET_FRACTION);
  return fraction;
}

function getSnapFraction({ event }: TimelinePosition): number {
  return event ? SNAP_FRACTION : 0;
}

/** Snaps to an event near `fraction`. The time resumes from that event, so no second is skipped. */
export function resolveTimelinePosition(
  stops: TimelinePosition[],
  fraction: number,
): TimelinePosition {
  const nearbyStop = stops.find(
    (stop) => Math.abs(stop.fraction - fraction) <= getSnapFraction(stop),
  );
  if (nearbyStop) return nearbyStop;

  const endIndex = stops.findIndex((stop) => stop.fraction > fraction);
  const [start, end] = [stops[endIndex - 1], stops[endIndex]];
  const startFraction = start.fraction + getSnapFraction(start);
  const endFraction = end.fraction - getSnapFraction(end);
  const progress = clamp((fraction - startFraction) / (endFraction - startFraction), 0, 1);
  return { fraction, timeMs: interpolateLinear(start.timeMs, end.timeMs, progress), event: null };
}

/** The position of the next (1) or previous (-1) event, or `fraction` if there is none. */
export function findAdjacentFraction(
  stops: TimelinePosition[],
  fraction: number,
  direction: 1 | -1,
): number {
  const fractions = stops
    .filter((stop) => stop.event && (stop.fraction - fraction) * direction > SNAP_FRACTION)
    .map((stop) => stop.fraction);
  return fractions.at(direction === 1 ? 0 : -1) ?? fraction;
}
