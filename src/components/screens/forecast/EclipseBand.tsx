import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

/** A gold line over a glow that fades downwards. `style` gives its position and size. */
export function EclipseBand({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.band, { borderColor: colors.sun }, style]}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id="eclipseBandGlow" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.sun} stopOpacity={0.28} />
            <Stop offset={0.5} stopColor={colors.sun} stopOpacity={0.1} />
            <Stop offset={1} stopColor={colors.sun} stopOpacity={0.02} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill="url(#eclipseBandGlow)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { borderTopWidth: 2 },
});
