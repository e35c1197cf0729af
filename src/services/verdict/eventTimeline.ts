import { interpolateLinear } from '@/utils/math';

import type { CentralPhase, VisibleEvent } from './types';

/** A central phase lasts minutes among hours, so it gets a fixed share of the slider instead. */
const CENTRAL_SEGMENT_WEIGHT = 0.35;
const SNAP_FRACTION = 0.025;

/** An event and its position on the time slider, from 0 to 1. */
export interface TimelineStop {
  event: VisibleEvent;
  fraction: number;
}

export interface TimelinePosition {
  fraction: number;
  timeMs: number;
  /** The event that the slider rests on. */
  event: VisibleEvent | null;
}

/** Spreads two or more events, in time order, along the slider. */
export function buildTimelineStops(
  events: VisibleEvent[],
  centralPhase: CentralPhase | null,
): TimelineStop[] {
  let totalWeight = 0;
  const cumulativeWeights = events.map(({ timeMs }, index) => {
    const isCentral = centralPhase && timeMs > centralPhase.startMs && timeMs <= centralPhase.endMs;
    if (index > 0) totalWeight += isCentral ? CENTRAL_SEGMENT_WEIGHT : 1;
    return totalWeight;
  });
  return events.map((event, index) => ({
    event,
    fraction: cumulativeWeights[index] / totalWeight,
  }));
}

export function getStopFraction(stops: TimelineStop[], timeMs: number): number {
  return stops.find(({ event }) => event.timeMs >= timeMs)?.fraction ?? 1;
}

/** The deepest moment, or just inside it at sunrise or sunset, when the disc is out of sight. */
export function getInitialFraction(stops: TimelineStop[], peak: VisibleEvent): number {
  const peakFraction = getStopFraction(stops, peak.timeMs);
  if (peak.name === 'sunrise') return Math.min(1, peakFraction + 2 * SNAP_FRACTION);
  if (peak.name === 'sunset') return Math.max(0, peakFraction - 2 * SNAP_FRACTION);
  return peakFraction;
}

/** Snaps to an event near `fraction`, and interpolates the time between events elsewhere. */
export function resolveTimelinePosition(stops: TimelineStop[], fraction: number): TimelinePosition {
  const nearbyStop = stops.find((stop) => Math.abs(stop.fraction - fraction) <= SNAP_FRACTION);
  if (nearbyStop) return { ...nearbyStop, timeMs: nearbyStop.event.timeMs };

  const endIndex = stops.findIndex((stop) => stop.fraction > fraction);
  const [start, end] = [stops[endIndex - 1], stops[endIndex]];
  const progress = (fraction - start.fraction) / (end.fraction - start.fraction);
  return {
    fraction,
    timeMs: interpolateLinear(start.event.timeMs, end.event.timeMs, progress),
    event: null,
  };
}

/** The position of the next (1) or previous (-1) event, or `fraction` if there is none. */
export function findAdjacentFraction(
  stops: TimelineStop[],
  fraction: number,
  direction: 1 | -1,
): number {
  const fractions = stops
    .map((stop) => stop.fraction)
    .filter((candidate) => Math.sign(candidate - fraction) === direction);
  return fractions.at(direction === 1 ? 0 : -1) ?? fraction;
}
