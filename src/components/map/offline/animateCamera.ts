import { Easing, type SharedValue, withSequence, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  computeSegmentFraction,
  type TransitionSegment,
} from '@/services/map/offline/cameraTransition';
import type { WorldCamera } from '@/services/map/offline/worldCamera';

/**
 * Animates the camera through `segments` and then calls `onComplete` on the JavaScript thread, unless a
 * touch or another animation interrupts it. With reduced motion, Reanimated jumps to the end.
 */
export function animateCamera(
  liveCamera: SharedValue<WorldCamera>,
  segments: TransitionSegment[],
  onComplete: (camera: WorldCamera) => void,
): void {
  const animations = segments.map(({ target, resolutionRatio, durationMs }, index) => {
    const easeZoom = (timeFraction: number): number => {
      'worklet';
      return computeSegmentFraction(Easing.inOut(Easing.quad)(timeFraction), resolutionRatio);
    };
    const isLastSegment = index === segments.length - 1;
    return withTiming({ ...target }, { duration: durationMs, easing: easeZoom }, (isFinished) => {
      'worklet';
      if (isFinished && isLastSegment) scheduleOnRN(onComplete, target);
    });
  });
  liveCamera.set(withSequence(...animations));
}
