import { useEffect } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const SLIDE_TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };
const DRAG_THRESHOLD = 8;
/** A drag closes the sheet if it would pass this distance within `PROJECTION_S` of its release. */
const CLOSE_DISTANCE = 120;
const PROJECTION_S = 0.15;

export interface SheetMotion {
  slideStyle: AnimatedStyle<ViewStyle>;
  dragGesture: PanGesture;
}

/**
 * Slides a sheet in when it mounts, and out when it is dragged down. Without `onClose` the drag is
 * disabled. A layout animation is not used, because it is unreliable inside a `Modal`.
 */
export function useSheetMotion(onClose: (() => void) | undefined): SheetMotion {
  const { height: windowHeight } = useWindowDimensions();
  const offsetY = useSharedValue(windowHeight);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => {
    offsetY.set(withTiming(0, SLIDE_TIMING));
  }, [offsetY]);

  // `onClose` may keep the sheet mounted, for example while its input is invalid.
  const requestClose = (): void => {
    onClose?.();
    offsetY.set(withTiming(0, { duration: SLIDE_TIMING.duration }));
  };

  const dragGesture = Gesture.Pan()
    .enabled(onClose !== undefined)
    .activeOffsetY(DRAG_THRESHOLD)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, isReleased) => {
      const shouldClose = isReleased && translationY + velocityY * PROJECTION_S > CLOSE_DISTANCE;
      offsetY.set(
        withTiming(shouldClose ? windowHeight : 0, SLIDE_TIMING, (isFinished) => {
          if (shouldClose && isFinished) scheduleOnRN(requestClose);
        }),
      );
    })
    .withTestId('sheetDrag');

  return { slideStyle, dragGesture };
}
