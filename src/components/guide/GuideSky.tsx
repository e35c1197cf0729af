import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { Eclipse } from '../../db/eclipses';
import type { ObserverLocation } from '../../db/observerLocation';
import { SkyView } from '../sky/SkyView';
import { darkTheme } from '../ui/theme';
import type { Size } from '../ui/useElementSize';

const SUN_RADIUS_PER_HEIGHT = 0.27;
const SUN_RADIUS_PER_WIDTH = 0.17;
/** How far the sky continues behind the countdown. */
const SKY_OVERLAP = 72;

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

/** The sky, darkened behind the header and the countdown so that both stay legible by day. */
export function GuideSky({ sunAreaTop, sunAreaSize, ...moment }: GuideSkyProps): ReactElement {
  const gradientId = useId();
  const { width } = sunAreaSize;
  const sunRadius = Math.min(
    sunAreaSize.height * SUN_RADIUS_PER_HEIGHT,
    width * SUN_RADIUS_PER_WIDTH,
  );
  const sunCentreY = sunAreaTop + sunAreaSize.height / 2;
  const sunAreaBottom = sunAreaTop + sunAreaSize.height;
  const height = sunAreaBottom + SKY_OVERLAP;
  const shadeStops = [
    { y: 0, opacity: 0.7 },
    { y: sunAreaTop, opacity: 0.4 },
    { y: sunCentreY - sunRadius, opacity: 0 },
    { y: sunCentreY + sunRadius, opacity: 0 },
    { y: sunAreaBottom, opacity: 0.62 },
    { y: height - SKY_OVERLAP / 2, opacity: 0.88 },
    { y: height, opacity: 1 },
  ];

  return (
    <View aria-hidden style={[styles.sky, { height }]}>
      <SkyView {...moment} sunRadius={sunRadius} sunCentreY={sunCentreY} />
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
  sky: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
