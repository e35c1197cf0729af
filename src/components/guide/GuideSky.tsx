import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { SkyView } from '@/components/sky/SkyView';
import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import type { Size } from '@/hooks/useElementSize';
import { darkTheme } from '@/services/theme/colors';
import { computeSkyScene } from '@/services/verdict/skyScene';
import { interpolateLinear } from '@/utils/math';

const SUN_RADIUS_PER_HEIGHT = 0.27;
const SUN_RADIUS_PER_WIDTH = 0.17;
/** How far the sky continues behind the countdown. */
const SKY_OVERLAP = 84;
const HORIZON_MARGIN = 16;
const HEADER_SHADE_OPACITY = 0.55;
const FADE_STEP_COUNT = 8;

export interface SkyMoment {
  eclipse: Eclipse;
  location: ObserverLocation;
  timeMs: number;
}

interface GuideSkyProps extends SkyMoment {
  /** The free area between the header and the countdown. */
  sunAreaTop: number;
  sunAreaSize: Size;
}

/** A smoothstep fade, because the two ends of a linear one show as bands. */
function createFadeStops(
  startY: number,
  endY: number,
  startOpacity: number,
  endOpacity: number,
): { y: number; opacity: number }[] {
  return Array.from({ length: FADE_STEP_COUNT + 1 }, (_, index) => {
    const fraction = index / FADE_STEP_COUNT;
    return {
      y: interpolateLinear(startY, endY, fraction),
      opacity: interpolateLinear(startOpacity, endOpacity, fraction ** 2 * (3 - 2 * fraction)),
    };
  });
}

/** The sky, darkened behind the header and the countdown so that both stay legible by day. */
export function GuideSky({ sunAreaTop, sunAreaSize, ...moment }: GuideSkyProps): ReactElement {
  const gradientId = useId();
  const { width } = sunAreaSize;
  const sunRadius = Math.min(
    sunAreaSize.height * SUN_RADIUS_PER_HEIGHT,
    width * SUN_RADIUS_PER_WIDTH,
  );
  const sunAreaBottom = sunAreaTop + sunAreaSize.height;
  const sunAreaCentreY = sunAreaTop + sunAreaSize.height / 2;
  const height = sunAreaBottom + SKY_OVERLAP;

  // A low Sun moves down to the horizon, which stays at the foot of the area.
  const horizonLimitY = sunAreaBottom - HORIZON_MARGIN;
  const scene = computeSkyScene(moment.eclipse, moment.location, moment.timeMs);
  const sunCentreY = Math.max(sunAreaCentreY, horizonLimitY - scene.horizonY * sunRadius);

  const fadeStartY = Math.max(sunAreaCentreY, Math.min(sunCentreY + sunRadius / 2, horizonLimitY));
  const shadeStops = [
    ...createFadeStops(0, sunAreaCentreY - sunRadius / 2, HEADER_SHADE_OPACITY, 0),
    ...createFadeStops(fadeStartY, height, 0, 1),
  ];

  const liveScene = useDerivedValue(() => scene);
  return (
    <View aria-hidden style={[styles.sky, { height }]}>
      <View style={styles.drawing}>
        <SkyView
          scene={scene}
          liveScene={liveScene}
          height={height}
          sunRadius={sunRadius}
          sunCentreY={sunCentreY}
        />
      </View>
      <Svg width={width} height={height + 1} style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x2={0} y2={1}>
            {shadeStops.map(({ y, opacity }, index) => (
              <Stop
                key={index}
                offset={y / height}
                stopColor={darkTheme.colors.background}
                stopOpacity={opacity}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={width} height={height + 1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { position: 'absolute', top: 0, start: 0, end: 0, pointerEvents: 'none' },
  drawing: { flex: 1, overflow: 'hidden' },
});
