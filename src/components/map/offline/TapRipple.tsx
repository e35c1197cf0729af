import { type ReactElement, useEffect } from 'react';
import Animated, {
  Easing,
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

/** Spreads once from each new `point`. */
export function TapRipple({ point }: { point: ScreenPoint }): ReactElement {
  const { colors } = useTheme();
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(0);
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.quad) }));
  }, [point, progress]);
  const rippleStyle = useAnimatedStyle(() => ({
    opacity: START_OPACITY * (1 - progress.get()),
    transform: [
      { translateX: point.x },
      { translateY: point.y },
      { scale: interpolateLinear(START_SCALE, 1, progress.get()) },
    ],
  }));

  return <Animated.View style={[getDiscStyle(RADIUS, colors.textPrimary), rippleStyle]} />;
}
