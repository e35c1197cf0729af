import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { type EdgeInsets, useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';

import { SCREEN_MARGIN } from '@/components/ui/metrics';
import type { Size } from '@/hooks/useElementSize';
import { useFormatter } from '@/hooks/useFormatter';
import type { LiveCompass } from '@/hooks/useLiveCompass';
import { useTheme } from '@/hooks/useTheme';
import type { VisibleEvent } from '@/services/verdict/types';
import { clamp } from '@/utils/math';

import { DialCard } from './DialCard';
import { FigureEight } from './FigureEight';
import { SunPointer } from './SunPointer';

const MIN_DIAL_SIZE = 220;
const MAX_DIAL_SIZE = 356;

/** The height of the header, the controls above the dial and the elevation bar below it. */
const SURROUNDING_HEIGHT = 400;

interface CompassDialProps {
  compass: LiveCompass;
  events: VisibleEvent[];
  azimuthDeg: number;
}

/** The largest dial that leaves the elevation bar on screen. */
function computeDialSize({ width, height }: Size, insets: EdgeInsets): number {
  const availableHeight = height - insets.top - insets.bottom - SURROUNDING_HEIGHT;
  return clamp(Math.min(width - 2 * SCREEN_MARGIN, availableHeight), MIN_DIAL_SIZE, MAX_DIAL_SIZE);
}

/** The arrow appears only while the heading is reliable, so that it never points the wrong way. */
export function CompassDial({ compass, events, azimuthDeg }: CompassDialProps): ReactElement {
  const format = useFormatter();
  const { colors } = useTheme();
  const size = computeDialSize(useWindowDimensions(), useSafeAreaInsets());
  const status = useStore(compass.guidanceStore, (guidance) => guidance.status);
  const isAligned = useStore(compass.guidanceStore, (guidance) => guidance.isAligned);
  const { headingDeg } = compass;

  return (
    <View
      accessible
      role="img"
      aria-label={format.t('compass.dial', { azimuth: format.formatAzimuth(azimuthDeg) })}
      style={styles.container}
    >
      <Svg width={14} height={10} viewBox="0 0 14 10">
        <Path d="M7 0L14 10H0Z" fill={isAligned ? colors.accent : colors.textPrimary} />
      </Svg>
      <View style={[styles.dial, { width: size, height: size }]}>
        <View style={[StyleSheet.absoluteFill, status !== 'reliable' && styles.unreliable]}>
          <DialCard size={size} headingDeg={headingDeg} events={events} />
        </View>
        {status === 'reliable' && (
          <SunPointer
            size={size}
            headingDeg={headingDeg}
            azimuthDeg={azimuthDeg}
            isAligned={isAligned}
          />
        )}
        {status === 'disturbed' && <FigureEight size={size} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', marginTop: -6, marginBottom: -10 },
  // The corners of the rotating squares would otherwise cover the controls around the dial.
  dial: { overflow: 'hidden', pointerEvents: 'none' },
  unreliable: { opacity: 0.35 },
});
