import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import { wrapDegrees } from '@/utils/geodesy';

import { DIAL_VIEW_BOX, RIM_RADIUS } from './dialGeometry';

const MARKER_RADIUS = 13;

interface SunPointerProps {
  size: number;
  headingDeg: SharedValue<number>;
  azimuthDeg: number;
  isAligned: boolean;
}

/** The arrow, and the Sun on the rim at its tip. */
export function SunPointer({
  size,
  headingDeg,
  azimuthDeg,
  isAligned,
}: SunPointerProps): ReactElement {
  const { colors } = useTheme();
  const animatedAzimuthDeg = useSharedValue(azimuthDeg);

  useEffect(() => {
    const currentDeg = animatedAzimuthDeg.get();
    animatedAzimuthDeg.set(withTiming(currentDeg + wrapDegrees(azimuthDeg - currentDeg)));
  }, [animatedAzimuthDeg, azimuthDeg]);

  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${animatedAzimuthDeg.get() - headingDeg.get()}deg` }],
  }));

  return (
    <View style={StyleSheet.absoluteFill}>
      <Animated.View style={rotationStyle}>
        <Svg width={size} height={size} viewBox={DIAL_VIEW_BOX}>
          <Defs>
            <RadialGradient id="alignmentGlow">
              <Stop offset={0} stopColor={colors.sun} stopOpacity={0.34} />
              <Stop offset={1} stopColor={colors.sun} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          {isAligned && (
            <>
              <Circle r={RIM_RADIUS - 20} fill="url(#alignmentGlow)" />
              <Circle r={RIM_RADIUS} fill="none" stroke={colors.sun} strokeWidth={1.5} />
            </>
          )}
          <Path d="M0 -78L-34 46L0 26L34 46Z" fill={colors.sun} />
          <Path d="M0 -78L0 26L34 46Z" fill={colors.moon} opacity={0.2} />
          <Circle cy={-RIM_RADIUS} r={MARKER_RADIUS + 7} fill={colors.sun} opacity={0.22} />
          <Circle
            cy={-RIM_RADIUS}
            r={MARKER_RADIUS}
            fill={colors.moon}
            stroke={colors.sun}
            strokeWidth={2.5}
          />
        </Svg>
      </Animated.View>
    </View>
  );
}
