import { type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import { interpolateColor } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { SKY_GRADIENTS, SKY_STOP_OFFSETS } from '@/services/theme/skyColors';

interface SkyGradientProps {
  light: keyof typeof SKY_GRADIENTS;
  /** From 0 for a high Sun to 1 for one on the horizon. */
  sunsetTint: number;
}

/** Fills its parent, whose bottom edge is the horizon. */
export function SkyGradient({ light, sunsetTint }: SkyGradientProps): ReactElement {
  const gradientId = useId();
  const { highSun, lowSun } = SKY_GRADIENTS[light];
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x2={0} y2={1}>
          {SKY_STOP_OFFSETS.map((offset, index) => (
            <Stop
              key={offset}
              offset={offset}
              stopColor={interpolateColor(sunsetTint, [0, 1], [highSun[index], lowSun[index]])}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}
