import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { darkTheme } from '@/services/theme/colors';
import type { SkyScene } from '@/services/verdict/skyScene';
import { clamp } from '@/utils/math';

import { EclipsedSun } from './EclipsedSun';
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

/** The sky of `scene`, with the horizon or the skyline at its true distance from the Sun. */
export function SkyView({ scene, height, sunRadius, sunCentreY }: SkyViewProps): ReactElement {
  const { brightness, coronaOpacity } = scene;
  const sunsetTint = Math.round(scene.sunsetTint * TINT_STEP_COUNT) / TINT_STEP_COUNT;
  const hasHills = scene.skylineAltitudeDeg !== null;
  const groundY = sunCentreY + scene.horizonY * sunRadius + (hasHills ? RIDGE_AMPLITUDE : 0);
  const skyHeight = clamp(groundY, 0, height);
  // The glow of a low Sun outlasts the daylight overhead.
  const daylightOpacity = brightness ** (1 - scene.sunsetTint / 2);

  return (
    <View aria-hidden style={[styles.drawing, { height }]}>
      <View style={{ height: skyHeight }}>
        <SkyGradient light="totality" sunsetTint={sunsetTint} />
        {coronaOpacity === 1 && (
          <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
            <Stars width={STAR_FIELD_WIDTH} height={STAR_FIELD_FRACTION * height} />
          </Svg>
        )}
      </View>
      {daylightOpacity > 0 && (
        <View style={[styles.daylight, { height: skyHeight, opacity: daylightOpacity }]}>
          <SkyGradient light="daylight" sunsetTint={sunsetTint} />
        </View>
      )}
      <EclipsedSun scene={scene} sunRadius={sunRadius} centreY={sunCentreY} />
      {groundY < height + 2 * RIDGE_AMPLITUDE && (
        <View style={[styles.ground, { top: groundY }]}>{hasHills && <Ridge />}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { overflow: 'hidden', pointerEvents: 'none' },
  daylight: { position: 'absolute', width: '100%' },
  ground: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    backgroundColor: darkTheme.colors.background,
  },
});
