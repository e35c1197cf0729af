import type { ReactElement } from 'react';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { getDiscStyle } from '@/components/map/MarkerSymbol';
import { useTheme } from '@/hooks/useTheme';
import type { ScreenPoint } from '@/services/map/offline/worldCamera';
import { interpolateLinear } from '@/utils/math';

const RADIUS = 26;
const DURATION_MS = 420;
const START_OPACITY = 0.6;
const START_SCALE = 0.3;

/** Spreads from each new value of `tapPoint`, without a render. */
export function TapRipple({
  tapPoint,
}: {
  tapPoint: SharedValue<ScreenPoint | null>;
}): ReactElement {
  const { colors } = useTheme();
  const progress = useSharedValue(1);

  useAnimatedReaction(
    () => tapPoint.get(),
    (point, previousPoint) => {
      if (!point || point === previousPoint) return;
      progress.set(0);
      progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.quad) }));
    },
  );
  const rippleStyle = useAnimatedStyle(() => ({
    opacity: START_OPACITY * (1 - progress.get()),
    transform: [
      { translateX: tapPoint.get()?.x ?? 0 },
      { translateY: tapPoint.get()?.y ?? 0 },
      { scale: interpolateLinear(START_SCALE, 1, progress.get()) },
    ],
  }));

  return <Animated.View style={[getDiscStyle(RADIUS, colors.textPrimary), rippleStyle]} />;
}
