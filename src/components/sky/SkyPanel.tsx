import type { ReactElement } from 'react';

import type { SkyScene } from '@/services/verdict/skyScene';

import { HiddenSunOverlay } from './HiddenSunOverlay';
import { SkyView } from './SkyView';

/** In fractions of the height. A low Sun sinks towards `horizonY`, which leaves room for labels. */
const LAYOUTS = {
  open: { sunRadius: 0.225, highSunY: 0.48, horizonY: 0.985 },
  obstructed: { sunRadius: 0.165, highSunY: 0.3, horizonY: 0.56 },
};

interface SkyPanelProps {
  scene: SkyScene;
  height: number;
  /** True where the skyline hides some of the central phase. */
  isObstructed: boolean;
  isAnnularity: boolean;
}

/** Frames the Sun and the horizon of `scene` in a strip of the given `height`. */
export function SkyPanel({
  scene,
  height,
  isObstructed,
  isAnnularity,
}: SkyPanelProps): ReactElement {
  const layout = isObstructed ? LAYOUTS.obstructed : LAYOUTS.open;
  const sunRadius = layout.sunRadius * height;
  const sunCentreY = Math.max(
    layout.highSunY * height,
    layout.horizonY * height - scene.horizonY * sunRadius,
  );
  const drawingProps = { scene, height, sunRadius, sunCentreY };
  return (
    <>
      <SkyView {...drawingProps} />
      {isObstructed && <HiddenSunOverlay {...drawingProps} isAnnularity={isAnnularity} />}
    </>
  );
}
