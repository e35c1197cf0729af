import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { computeViewTransform, type WorldCamera } from '@/services/map/offline/worldCamera';

const FADE_DURATION_MS = 120;

interface FrameLayerProps {
  frameId: number;
  drawnCamera: WorldCamera;
  liveCamera: SharedValue<WorldCamera>;
  /** Called once the layer is opaque. */
  onShown(frameId: number): void;
  children: ReactNode;
}

/**
 * Keeps one drawing aligned with the live camera on the UI thread. A drawing is never changed for
 * another camera: a new layer fades in over it, so content and transform cannot be out of step.
 */
export function FrameLayer({
  frameId,
  drawnCamera,
  liveCamera,
  onShown,
  children,
}: FrameLayerProps): ReactElement {
  const opacity = useSharedValue(frameId === 0 ? 1 : 0);
  const layerStyle = useAnimatedStyle(() => {
    const { translateX, translateY, scale } = computeViewTransform(drawnCamera, liveCamera.get());
    return { opacity: opacity.get(), transform: [{ translateX }, { translateY }, { scale }] };
  });

  useEffect(() => {
    opacity.set(
      withTiming(1, { duration: FADE_DURATION_MS }, (isFinished) => {
        if (isFinished) scheduleOnRN(onShown, frameId);
      }),
    );
  }, [opacity, onShown, frameId]);

  return <Animated.View style={[StyleSheet.absoluteFill, layerStyle]}>{children}</Animated.View>;
}
