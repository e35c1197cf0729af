import { useRef, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import type { Eclipse } from '@/db/eclipses';
import { solveBeadIntervals } from '@/services/eclipse/bailysBeads';
import { getCircumstances, type VerdictLocation } from '@/services/verdict/circumstances';
import {
  buildTimelineStops,
  findAdjacentFraction,
  getInitialFraction,
  resolveTimelinePosition,
  type TimelinePosition,
} from '@/services/verdict/eventTimeline';
import type { VisibleEvent } from '@/services/verdict/types';
import { isWithinInterval } from '@/utils/time';

import { useServices } from './useServices';

export interface SkyTimeline {
  stops: TimelinePosition[];
  /** The slider's thumb, which a drag moves on the UI thread. */
  fraction: SharedValue<number>;
  position: TimelinePosition;
  /** True while the relief of the lunar limb decides what is seen. */
  isInBeadInterval: boolean;
  selectFraction(fraction: number): void;
  selectAdjacentEvent(direction: 1 | -1): void;
}

/** The time that the sky drawing shows, among `events`. It starts at `initialEvent`. */
export function useSkyTimeline(
  eclipse: Eclipse,
  location: VerdictLocation,
  events: VisibleEvent[],
  initialEvent: VisibleEvent,
): SkyTimeline {
  const { haptics } = useServices();
  const { centralPhase } = getCircumstances(eclipse, location);
  const beadIntervals = centralPhase ? solveBeadIntervals(eclipse, location) : [];
  const stops = buildTimelineStops(events, centralPhase, beadIntervals);
  const [position, setPosition] = useState(() =>
    resolveTimelinePosition(stops, getInitialFraction(stops, initialEvent)),
  );
  const fraction = useSharedValue(position.fraction);
  // A ref keeps `selectFraction` stable, so that a step does not rebuild the slider's gesture.
  const eventRef = useRef(position.event);

  function selectFraction(nextFraction: number): void {
    const nextPosition = resolveTimelinePosition(stops, nextFraction);
    if (nextPosition.event && nextPosition.event !== eventRef.current) haptics.playTick();
    eventRef.current = nextPosition.event;
    setPosition(nextPosition);
  }

  function selectAdjacentEvent(direction: 1 | -1): void {
    const nextFraction = findAdjacentFraction(stops, fraction.get(), direction);
    fraction.set(nextFraction);
    selectFraction(nextFraction);
  }

  const isInBeadInterval = beadIntervals.some((interval) =>
    isWithinInterval(position.timeMs, interval),
  );
  return { stops, fraction, position, isInBeadInterval, selectFraction, selectAdjacentEvent };
}
