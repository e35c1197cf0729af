import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { darkTheme } from '@/services/theme/colors';
import type { SkyScene } from '@/services/verdict/skyScene';
import { clamp } from '@/utils/math';

import { EclipsedSun } from './EclipsedSun';
import { LiveFadingLayer } from './FadingLayer';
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
  /** The Moon's position and the brightness, which can be newer than those of `scene`. */
  liveScene: SharedValue<SkyScene>;
  height: number;
  sunRadius: number;
  /** Distance of the Sun's centre from the top edge. */
  sunCentreY: number;
}

/** The glow of a low Sun outlasts the daylight overhead. */
function getDaylightOpacity({ brightness, sunsetTint }: SkyScene): number {
  'worklet';
  return brightness ** (1 - sunsetTint / 2);
}

/**
 * The sky of `scene`, with the horizon or the skyline at its true distance from the Sun. Its parent
 * has the given `height` and clips it.
 */
export function SkyView({
  scene,
  liveScene,
  height,
  sunRadius,
  sunCentreY,
}: SkyViewProps): ReactElement {
  const hasStars = scene.coronaOpacity === 1;
  const sunsetTint = Math.round(scene.sunsetTint * TINT_STEP_COUNT) / TINT_STEP_COUNT;
  const hasHills = scene.skylineAltitudeDeg !== null;
  const groundY = sunCentreY + scene.horizonY * sunRadius + (hasHills ? RIDGE_AMPLITUDE : 0);
  const skyHeight = clamp(groundY, 0, height);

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
      <LiveFadingLayer
        scene={scene}
        liveScene={liveScene}
        getOpacity={getDaylightOpacity}
        style={{ width: '100%', height: skyHeight }}
      >
        <SkyGradient light="daylight" sunsetTint={sunsetTint} />
      </LiveFadingLayer>
      <EclipsedSun scene={scene} liveScene={liveScene} sunRadius={sunRadius} centreY={sunCentreY} />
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
