import type { ReactElement } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import type { SkyTimelineStore } from '@/services/stores/skyTimelineStore';
import { isViewObstructed, type LocationSummary } from '@/services/verdict/locationSummary';
import type { SkyScene } from '@/services/verdict/skyScene';
import { isWithinInterval } from '@/utils/time';

import { HiddenSunOverlay } from './HiddenSunOverlay';
import { SkyView } from './SkyView';

/** In fractions of the height. A low Sun sinks towards `horizonY`, which leaves room for labels. */
const LAYOUTS = {
  open: { sunRadius: 0.225, highSunY: 0.48, horizonY: 0.985 },
  obstructed: { sunRadius: 0.165, highSunY: 0.3, horizonY: 0.56 },
};

interface SkyPanelProps {
  timeline: SkyTimelineStore;
  liveScene: SharedValue<SkyScene>;
  summary: LocationSummary;
  height: number;
}

/** Frames the Sun and the horizon at the time of `timeline` in a strip of the given `height`. */
export function SkyPanel({ timeline, liveScene, summary, height }: SkyPanelProps): ReactElement {
  const { scene, position } = useStore(timeline, (state) => state.layoutMoment);
  const { centralPhase } = summary.circumstances;
  const isObstructed = isViewObstructed(summary.view);
  const layout = isObstructed ? LAYOUTS.obstructed : LAYOUTS.open;
  const sunRadius = layout.sunRadius * height;
  const sunCentreY = Math.max(
    layout.highSunY * height,
    layout.horizonY * height - scene.horizonY * sunRadius,
  );
  const drawingProps = { scene, height, sunRadius, sunCentreY };
  return (
    <>
      <SkyView {...drawingProps} liveScene={liveScene} />
      {isObstructed && (
        <HiddenSunOverlay
          {...drawingProps}
          isAnnularity={centralPhase !== null && isWithinInterval(position.timeMs, centralPhase)}
        />
      )}
    </>
  );
}
