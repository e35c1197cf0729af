import { type SharedValue, useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getMetresPerPoint } from '@/services/map/camera';
import type { MapViewProps } from '@/services/map/mapView';
import { unprojectCamera, type WorldCamera } from '@/services/map/offline/worldCamera';

/** A step is about 1% of the ground scale, which is one point of the scale bar. */
const STEPS_PER_ZOOM_LEVEL = 64;

/** Calls `onCameraMove` on the JavaScript thread for each step of the ground scale. */
export function useScaleReports(
  liveCamera: SharedValue<WorldCamera>,
  onCameraMove: MapViewProps['onCameraMove'],
): void {
  useAnimatedReaction(
    () => {
      const metresPerPoint = getMetresPerPoint(unprojectCamera(liveCamera.get()));
      return Math.round(Math.log2(metresPerPoint) * STEPS_PER_ZOOM_LEVEL);
    },
    (step, previousStep) => {
      if (onCameraMove && previousStep !== null && step !== previousStep) {
        scheduleOnRN(onCameraMove, unprojectCamera(liveCamera.get()));
      }
    },
  );
}
