import { createStore, type StoreApi } from 'zustand';

import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import type { Haptics } from '@/services/adapters/haptics';
import { solveBeadIntervals } from '@/services/eclipse/bailysBeads';
import {
  buildTimelineStops,
  getInitialFraction,
  resolveTimelinePosition,
  type TimelinePosition,
} from '@/services/verdict/eventTimeline';
import { getLocationSummary } from '@/services/verdict/locationSummary';
import { computeSkyScene, type SkyScene } from '@/services/verdict/skyScene';
import type { Circumstances, VisibleEclipse } from '@/services/verdict/types';

export interface SkyTimelineState {
  circumstances: Circumstances;
  position: TimelinePosition;
  scene: SkyScene;
}

/** The time that one sky drawing shows. A change renders only the components that subscribe. */
export interface SkyTimelineStore extends Omit<StoreApi<SkyTimelineState>, 'setState'> {
  stops: TimelinePosition[];
  selectFraction(fraction: number): void;
}

/** It starts at the deepest visible moment, or at C2 where the skyline hides the rest. */
export function createSkyTimelineStore(
  eclipse: Eclipse,
  location: ObserverLocation,
  { events, peak }: VisibleEclipse,
  haptics: Haptics,
): SkyTimelineStore {
  const { circumstances, view } = getLocationSummary(eclipse, location);
  const { centralPhase } = circumstances;
  const beadIntervals = centralPhase ? solveBeadIntervals(eclipse, location) : [];
  const stops = buildTimelineStops(events, centralPhase, beadIntervals);
  const initialEvent =
    (view === 'partlyHidden' && events.find(({ name }) => name === 'c2')) || peak;

  const store = createStore<SkyTimelineState>(() => {
    const position = resolveTimelinePosition(stops, getInitialFraction(stops, initialEvent));
    return { circumstances, position, scene: computeSkyScene(eclipse, location, position.timeMs) };
  });

  function selectFraction(fraction: number): void {
    const previous = store.getState();
    const position = resolveTimelinePosition(stops, fraction);
    if (position.timeMs === previous.position.timeMs) return;
    if (position.event && position.event !== previous.position.event) haptics.playTick();
    store.setState({ position, scene: computeSkyScene(eclipse, location, position.timeMs) });
  }

  return { ...store, stops, selectFraction };
}
