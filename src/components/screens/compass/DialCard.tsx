import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import { computeAzimuthRange } from '@/services/compass/sunTarget';
import type { VisibleEvent } from '@/services/verdict/types';

import {
  buildRimArcPath,
  buildTickPath,
  computeDialPoint,
  DIAL_UNITS,
  DIAL_VIEW_BOX,
  RIM_RADIUS,
} from './dialGeometry';

const MINOR_TICK_PATH = buildTickPath(5, 6);
const MAJOR_TICK_PATH = buildTickPath(30, 13);
const CARDINAL_BEARINGS_DEG = [0, 90, 180, 270];
const LETTER_RADIUS = 108;
const LETTER_BOX_SIZE = 32;

interface RotatingProps {
  size: number;
  headingDeg: SharedValue<number>;
}

/** A letter that is positioned on the rotating card and counter-rotated to stay upright. */
function CardinalLetter({
  size,
  headingDeg,
  bearingDeg,
}: RotatingProps & { bearingDeg: number }): ReactElement {
  const format = useFormatter();
  const { x, y } = computeDialPoint(bearingDeg, (LETTER_RADIUS * size) / DIAL_UNITS);
  const centreOffset = (size - LETTER_BOX_SIZE) / 2;
  const uprightStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${headingDeg.get()}deg` }],
  }));
  return (
    <Animated.View
      style={[styles.letter, { left: centreOffset + x, top: centreOffset + y }, uprightStyle]}
    >
      <AppText
        variant="title"
        color={bearingDeg === 0 ? 'verdictAnnular' : 'textPrimary'}
        allowFontScaling={false}
        style={styles.letterText}
      >
        {format.formatCompassPoint(bearingDeg)}
      </AppText>
    </Animated.View>
  );
}

/** The graduated disc, which keeps its N at true north. Its arc is the Sun's travel over `events`. */
export function DialCard({
  size,
  headingDeg,
  events,
}: RotatingProps & { events: VisibleEvent[] }): ReactElement {
  const { colors } = useTheme();
  const { startDeg, sweepDeg } = computeAzimuthRange(events);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-headingDeg.get()}deg` }],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
      <Svg width={size} height={size} viewBox={DIAL_VIEW_BOX}>
        <Circle r={RIM_RADIUS} fill={colors.surface} stroke={colors.border} strokeWidth={1.5} />
        <Circle r={86} fill="none" stroke={colors.border} />
        <Path d={MINOR_TICK_PATH} stroke={colors.track} strokeWidth={1.2} />
        <Path d={MAJOR_TICK_PATH} stroke={colors.textPrimary} strokeWidth={2} />
        <Path
          d={buildRimArcPath(startDeg, sweepDeg)}
          fill="none"
          stroke={colors.sun}
          strokeWidth={4}
          strokeLinecap="round"
        />
      </Svg>
      {CARDINAL_BEARINGS_DEG.map((bearingDeg) => (
        <CardinalLetter
          key={bearingDeg}
          size={size}
          headingDeg={headingDeg}
          bearingDeg={bearingDeg}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  letter: {
    position: 'absolute',
    width: LETTER_BOX_SIZE,
    height: LETTER_BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  letterText: { fontSize: 19 },
});
