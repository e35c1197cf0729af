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

/** Digits that change faster cannot be read, and each change lays out text. */
const READOUT_INTERVAL_MS = 130;

export interface TimelineMoment {
  circumstances: Circumstances;
  position: TimelinePosition;
  scene: SkyScene;
}

export interface SkyTimelineState {
  /** What the drawing shows. */
  moment: TimelineMoment;
  /** The last moment that differs from its predecessor in more than the Moon's position and the brightness. */
  layoutMoment: TimelineMoment;
  /** What the text states. During a drag it follows `moment` at a lower rate, except at an event. */
  readoutMoment: TimelineMoment;
}

/** The time that one sky drawing shows. A change renders only the components that subscribe. */
export interface SkyTimelineStore extends Omit<StoreApi<SkyTimelineState>, 'setState'> {
  stops: TimelinePosition[];
  selectFraction(fraction: number): void;
}

/** A crescent or a full corona on a high sky, without a horizon, sunset colours, glare or beads. */
function isPlainScene({ sunsetTint, skylineAltitudeDeg, glare, sunlightArcs }: SkyScene): boolean {
  return sunsetTint === 0 && skylineAltitudeDeg === null && !glare && !sunlightArcs?.length;
}

function hasSameLayout(first: SkyScene, second: SkyScene): boolean {
  return (
    isPlainScene(first) && isPlainScene(second) && first.coronaOpacity === second.coronaOpacity
  );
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

  const computeMoment = (position: TimelinePosition): TimelineMoment => ({
    circumstances,
    position,
    scene: computeSkyScene(eclipse, location, position.timeMs),
  });
  const store = createStore<SkyTimelineState>(() => {
    const moment = computeMoment(
      resolveTimelinePosition(stops, getInitialFraction(stops, initialEvent)),
    );
    return { moment, layoutMoment: moment, readoutMoment: moment };
  });
  let lastReadoutMs = -Infinity;
  let readoutTimer: ReturnType<typeof setTimeout> | undefined;

  function publishReadout(): void {
    clearTimeout(readoutTimer);
    readoutTimer = undefined;
    lastReadoutMs = performance.now();
    store.setState(({ moment }) => ({ readoutMoment: moment }));
  }

  function selectFraction(fraction: number): void {
    const previousPosition = store.getState().moment.position;
    const position = resolveTimelinePosition(stops, fraction);
    if (position.timeMs === previousPosition.timeMs) return;
    const isAtNewEvent = position.event !== null && position.event !== previousPosition.event;
    if (isAtNewEvent) haptics.playTick();
    const moment = computeMoment(position);
    const { layoutMoment } = store.getState();
    const isLayoutValid = hasSameLayout(moment.scene, layoutMoment.scene);
    store.setState({ moment, layoutMoment: isLayoutValid ? layoutMoment : moment });
    if (isAtNewEvent || performance.now() - lastReadoutMs >= READOUT_INTERVAL_MS) publishReadout();
    else readoutTimer ??= setTimeout(publishReadout, READOUT_INTERVAL_MS);
  }

  return { ...store, stops, selectFraction };
}
