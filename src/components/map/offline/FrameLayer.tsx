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
  drawnCamera: WorldCamera;
  liveCamera: SharedValue<WorldCamera>;
  /** With it the layer fades in, and calls it once it is opaque. */
  onFadeEnd?(): void;
  children: ReactNode;
}

/**
 * Keeps one drawing aligned with the live camera on the UI thread. Each `drawnCamera` needs a new
 * key: content and transform are applied on different threads, so neither may change in place.
 */
export function FrameLayer({
  drawnCamera,
  liveCamera,
  onFadeEnd,
  children,
}: FrameLayerProps): ReactElement {
  const opacity = useSharedValue(onFadeEnd ? 0 : 1);
  const layerStyle = useAnimatedStyle(() => {
    const { translateX, translateY, scale } = computeViewTransform(drawnCamera, liveCamera.get());
    return { opacity: opacity.get(), transform: [{ translateX }, { translateY }, { scale }] };
  });

  useEffect(() => {
    if (!onFadeEnd) return;
    opacity.set(
      withTiming(1, { duration: FADE_DURATION_MS }, (isFinished) => {
        if (isFinished) scheduleOnRN(onFadeEnd);
      }),
    );
  }, [opacity, onFadeEnd]);

  return <Animated.View style={[StyleSheet.absoluteFill, layerStyle]}>{children}</Animated.View>;
}
