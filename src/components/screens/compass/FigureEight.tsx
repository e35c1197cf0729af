import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

import { DIAL_UNITS, DIAL_VIEW_BOX } from './dialGeometry';

const LOOP_DURATION_MS = 3200;
const PATH_POINT_COUNT = 96;
const MAX_ROTATION_DEG = 25;

/** The lemniscate of Gerono in dial units; `fraction` runs from 0 to 1 around the loop. */
function computeLoopPoint(fraction: number): { x: number; y: number } {
  'worklet';
  const angle = 2 * Math.PI * fraction;
  return { x: 76 * Math.sin(angle), y: 32 * Math.sin(2 * angle) };
}

const LOOP_PATH = `M${Array.from({ length: PATH_POINT_COUNT }, (_, index) => {
  const { x, y } = computeLoopPoint(index / PATH_POINT_COUNT);
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}).join('L')}Z`;

/** A phone that traces the calibration movement. With reduced motion it is static at the centre. */
export function FigureEight({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  const fraction = useSharedValue(0);
  const scale = size / DIAL_UNITS;

  useEffect(() => {
    const loop = withTiming(1, { duration: LOOP_DURATION_MS, easing: Easing.linear });
    fraction.set(withRepeat(loop, -1));
  }, [fraction]);

  const motionStyle = useAnimatedStyle(() => {
    const { x, y } = computeLoopPoint(fraction.get());
    const rotationDeg = MAX_ROTATION_DEG * Math.sin(2 * Math.PI * fraction.get());
    return {
      transform: [
        { translateX: x * scale },
        { translateY: y * scale },
        { rotate: `${rotationDeg}deg` },
      ],
    };
  });

  return (
    <View style={[StyleSheet.absoluteFill, styles.container]}>
      <Svg width={size} height={size} viewBox={DIAL_VIEW_BOX}>
        <Path
          d={LOOP_PATH}
          fill="none"
          stroke={colors.sun}
          strokeWidth={3}
          strokeDasharray="1 8"
          strokeLinecap="round"
        />
      </Svg>
      <Animated.View
        style={[
          styles.phone,
          { backgroundColor: colors.surface, borderColor: colors.textPrimary },
          motionStyle,
        ]}
      >
        <View style={[styles.speaker, { backgroundColor: colors.textPrimary }]} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  phone: {
    position: 'absolute',
    width: 26,
    height: 46,
    borderRadius: 7,
    borderWidth: 2,
    alignItems: 'center',
  },
  speaker: { width: 8, height: 2, marginTop: 3, borderRadius: 1 },
});
