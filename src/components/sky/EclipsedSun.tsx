import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { darkTheme } from '@/services/theme/colors';
import { SKY_COLORS } from '@/services/theme/skyColors';
import type { SkyScene } from '@/services/verdict/skyScene';

import { Corona } from './Corona';
import { buildCrescentPath } from './crescentPath';
import { Glow } from './Glow';
import { buildBeadPath, buildSunlightArcPath, getLimbPoint } from './sunlightPaths';

/** These three are in solar radii. */
const HALO_RADIUS = 4.5;
const GLARE_RADIUS = 1.3;
const DISC_EXTENT = 1.25;

const HALO_OPACITY = 0.7;
const MIN_VISIBLE_OPACITY = 0.02;
const LOW_SUN_TINT = 0.5;
/** Keeps sunlight visible where it is thinner than a pixel. */
const SUNLIGHT_STROKE_WIDTH = 0.6;

/** A square of half-width `extent` around the point `x`, `y`. */
function getSquareStyle(extent: number, x = 0, y = 0): ViewStyle {
  return {
    position: 'absolute',
    left: x - extent,
    top: y - extent,
    width: 2 * extent,
    height: 2 * extent,
  };
}

function getViewBox(extent: number): string {
  return `${-extent} ${-extent} ${2 * extent} ${2 * extent}`;
}

function Halo({ radius, color }: { radius: number; color: string }): ReactElement {
  return (
    <Svg width={2 * radius} height={2 * radius} viewBox={getViewBox(radius)}>
      <Glow radius={radius} color={color} opacity={HALO_OPACITY} />
    </Svg>
  );
}

function GlareGlow({ radius, color }: { radius: number; color: string }): ReactElement {
  return (
    <Svg width={2 * radius} height={2 * radius} viewBox={getViewBox(radius)}>
      <Glow radius={radius} color={color} opacity={1} />
      <Glow radius={0.4 * radius} color={SKY_COLORS.bead} opacity={1} />
    </Svg>
  );
}

interface EclipsedSunProps {
  scene: SkyScene;
  sunRadius: number;
  /** Distance of the Sun's centre from the parent's top edge. It is centred horizontally. */
  centreY: number;
}

/**
 * The Sun and the Moon with their true sizes, overlap and orientation. The glows are constant
 * drawings inside views, so that a change of time redraws only the small disc.
 */
export function EclipsedSun({ scene, sunRadius, centreY }: EclipsedSunProps): ReactElement {
  const { brightness, coronaOpacity, glare, sunlightArcs } = scene;
  const color = scene.sunsetTint > LOW_SUN_TINT ? SKY_COLORS.lowSun : SKY_COLORS.highSun;
  const moon = {
    x: scene.moon.x * sunRadius,
    y: scene.moon.y * sunRadius,
    radius: scene.moon.radius * sunRadius,
  };
  // The Moon is as bright as the sky around it until that sky goes dark.
  const moonOpacity = scene.sky.obscuration ** 30;
  const [haloRadius, glareRadius] = [HALO_RADIUS * sunRadius, GLARE_RADIUS * sunRadius];
  const discExtent = DISC_EXTENT * sunRadius;

  return (
    <View style={[styles.origin, { top: centreY }]}>
      {brightness > MIN_VISIBLE_OPACITY && (
        <View style={[getSquareStyle(haloRadius), { opacity: brightness }]}>
          <Halo radius={haloRadius} color={color} />
        </View>
      )}
      {coronaOpacity > MIN_VISIBLE_OPACITY && (
        <Corona centreX={0} centreY={0} sunRadius={sunRadius} opacity={coronaOpacity} />
      )}
      {moonOpacity > MIN_VISIBLE_OPACITY && (
        <View
          style={[
            styles.moon,
            getSquareStyle(moon.radius, moon.x, moon.y),
            { opacity: moonOpacity },
          ]}
        />
      )}
      {coronaOpacity < 1 && (
        <Svg
          width={2 * discExtent}
          height={2 * discExtent}
          viewBox={getViewBox(discExtent)}
          style={getSquareStyle(discExtent)}
        >
          <Path
            d={buildCrescentPath(sunRadius, moon)}
            fill={color}
            fillRule="evenodd"
            stroke={color}
            strokeWidth={sunlightArcs ? 0 : SUNLIGHT_STROKE_WIDTH}
            strokeLinejoin="round"
          />
          {sunlightArcs && (
            <>
              <Path
                d={buildSunlightArcPath(moon, sunlightArcs)}
                fill="none"
                stroke={color}
                strokeWidth={2 * SUNLIGHT_STROKE_WIDTH}
              />
              <Path d={buildBeadPath(moon, sunlightArcs)} fill={SKY_COLORS.bead} />
            </>
          )}
        </Svg>
      )}
      {glare && (
        <View
          style={[
            getSquareStyle(glareRadius, ...getLimbPoint(moon, glare.angleRad)),
            { opacity: glare.opacity, transform: [{ scale: glare.scale }] },
          ]}
        >
          <GlareGlow radius={glareRadius} color={color} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', left: '50%' },
  moon: { borderRadius: '50%', backgroundColor: darkTheme.colors.moon },
});
