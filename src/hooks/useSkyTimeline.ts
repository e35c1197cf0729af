import { useEffect, useMemo } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { formatSkyReadout, type SkyReadout } from '@/services/i18n/skyText';
import { createSkyTimelineStore, type SkyTimelineStore } from '@/services/stores/skyTimelineStore';
import type { SkyScene } from '@/services/verdict/skyScene';
import type { VisibleEclipse } from '@/services/verdict/types';

import { useFormatter } from './useFormatter';
import { useServices } from './useServices';

/** The store of a sky drawing, with its slider's thumb and its scene as shared values. The caller does not subscribe. */
export function useSkyTimeline(
  eclipse: Eclipse,
  location: ObserverLocation,
  visible: VisibleEclipse,
): { timeline: SkyTimelineStore; fraction: SharedValue<number>; liveScene: SharedValue<SkyScene> } {
  const { haptics } = useServices();
  // The store holds the selected time, so its identity is required and not an optimisation.
  const timeline = useMemo(
    () => createSkyTimelineStore(eclipse, location, visible, haptics),
    [eclipse, location, visible, haptics],
  );
  const fraction = useSharedValue(timeline.getInitialState().moment.position.fraction);
  const liveScene = useSharedValue(timeline.getInitialState().moment.scene);

  useEffect(() => {
    const { position, scene } = timeline.getState().moment;
    fraction.set(position.fraction);
    liveScene.set(scene);
    return timeline.subscribe(({ moment }) => liveScene.set(moment.scene));
  }, [timeline, fraction, liveScene]);

  return { timeline, fraction, liveScene };
}

export function useSkyReadout(timeline: SkyTimelineStore): SkyReadout {
  return formatSkyReadout(
    useFormatter(),
    useStore(timeline, (state) => state.readoutMoment),
  );
}
