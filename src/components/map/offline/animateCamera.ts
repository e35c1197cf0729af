import { Easing, type SharedValue, withSequence, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { computeLegFraction, type FlightLeg } from '@/services/map/offline/cameraFlight';
import type { WorldCamera } from '@/services/map/offline/worldCamera';

/**
 * Animates the camera through `legs` and then calls `onArrive` on the JavaScript thread, unless a
 * touch or another animation interrupts it. With reduced motion, Reanimated jumps to the end.
 */
export function animateCamera(
  liveCamera: SharedValue<WorldCamera>,
  legs: FlightLeg[],
  onArrive: (camera: WorldCamera) => void,
): void {
  const animations = legs.map(({ target, resolutionRatio, durationMs }, index) => {
    const easeZoom = (timeFraction: number): number => {
      'worklet';
      return computeLegFraction(Easing.inOut(Easing.quad)(timeFraction), resolutionRatio);
    };
    const isLastLeg = index === legs.length - 1;
    return withTiming({ ...target }, { duration: durationMs, easing: easeZoom }, (isFinished) => {
      'worklet';
      if (isFinished && isLastLeg) scheduleOnRN(onArrive, target);
    });
  });
  liveCamera.set(withSequence(...animations));
}
