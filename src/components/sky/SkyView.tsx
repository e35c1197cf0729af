import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { darkTheme } from '@/services/theme/colors';
import type { SkyScene } from '@/services/verdict/skyScene';
import { clamp } from '@/utils/math';

import { EclipsedSun } from './EclipsedSun';
import { FadingLayer } from './FadingLayer';
import { Ridge, RIDGE_AMPLITUDE } from './Ridge';
import { SkyGradient } from './SkyGradient';
import { Stars } from './Stars';

/** The tint changes in this many steps, so that most changes of time leave the gradients as they are. */
const TINT_STEP_COUNT = 8;
/** Stars cover the widest phone, and this upper fraction of the height. */
const STAR_FIELD_WIDTH = 440;
const STAR_FIELD_FRACTION = 0.8;

interface SkyViewProps {
  scene: SkyScene;
  height: number;
  sunRadius: number;
  /** Distance of the Sun's centre from the top edge. */
  sunCentreY: number;
}

/**
 * The sky of `scene`, with the horizon or the skyline at its true distance from the Sun. Its parent
 * has the given `height` and clips it.
 */
export function SkyView({ scene, height, sunRadius, sunCentreY }: SkyViewProps): ReactElement {
  const { brightness } = scene;
  const hasStars = scene.coronaOpacity === 1;
  const sunsetTint = Math.round(scene.sunsetTint * TINT_STEP_COUNT) / TINT_STEP_COUNT;
  const hasHills = scene.skylineAltitudeDeg !== null;
  const groundY = sunCentreY + scene.horizonY * sunRadius + (hasHills ? RIDGE_AMPLITUDE : 0);
  const skyHeight = clamp(groundY, 0, height);
  // The glow of a low Sun outlasts the daylight overhead.
  const daylightOpacity = brightness ** (1 - scene.sunsetTint / 2);

  return (
    <>
      <View style={{ height: skyHeight }}>
        <SkyGradient light="totality" sunsetTint={sunsetTint} />
        {hasStars && (
          <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
            <Stars width={STAR_FIELD_WIDTH} height={STAR_FIELD_FRACTION * height} />
          </Svg>
        )}
      </View>
      <FadingLayer opacity={daylightOpacity} style={{ width: '100%', height: skyHeight }}>
        <SkyGradient light="daylight" sunsetTint={sunsetTint} />
      </FadingLayer>
      <EclipsedSun scene={scene} sunRadius={sunRadius} centreY={sunCentreY} />
      {groundY < height + 2 * RIDGE_AMPLITUDE && (
        <View style={[styles.ground, { top: groundY }]}>{hasHills && <Ridge />}</View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  ground: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    backgroundColor: darkTheme.colors.background,
  },
});
