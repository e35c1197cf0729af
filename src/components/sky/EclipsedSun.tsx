import type { ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { SKY_COLORS } from '@/services/theme/skyColors';
import type { SkyScene } from '@/services/verdict/skyScene';

import { Corona } from './Corona';
import { CORONA_EXTENT } from './coronaExtent';
import { scaleMoonDisc } from './crescentPath';
import { FadingLayer, LiveFadingLayer } from './FadingLayer';
import { Glow } from './Glow';
import { LiveCrescent, LiveMoon } from './LiveDiscs';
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

/** A square of half-width `extent` around a point. `x` is measured from the parent's centre. */
function getSquareStyle(extent: number, x: number, y: number): ViewStyle {
  return {
    left: '50%',
    marginLeft: x - extent,
    top: y - extent,
    width: 2 * extent,
    height: 2 * extent,
  };
}

function getVisibleOpacity(opacity: number): number {
  'worklet';
  return opacity > MIN_VISIBLE_OPACITY ? opacity : 0;
}

function getHaloOpacity({ brightness }: SkyScene): number {
  'worklet';
  return getVisibleOpacity(brightness);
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

interface GlareProps {
  x: number;
  y: number;
  radius: number;
  color: string;
  opacity: number;
  scale: number;
}

/** Its props are primitives, so no view renders again while there is no glare. */
function Glare({ x, y, radius, color, opacity, scale }: GlareProps): ReactElement {
  return (
    <FadingLayer
      opacity={opacity}
      style={{ ...getSquareStyle(radius, x, y), transform: [{ scale }] }}
    >
      <Svg width={2 * radius} height={2 * radius} viewBox={getViewBox(radius)}>
        <Glow radius={radius} color={color} opacity={1} />
        <Glow radius={0.4 * radius} color={SKY_COLORS.bead} opacity={1} />
      </Svg>
    </FadingLayer>
  );
}

interface EclipsedSunProps {
  scene: SkyScene;
  /** The Moon's position and the brightness, which can be newer than those of `scene`. */
  liveScene: SharedValue<SkyScene>;
  sunRadius: number;
  /** Distance of the Sun's centre from the parent's top edge. It is centred horizontally. */
  centreY: number;
}

/**
 * The Sun and the Moon with their true sizes, overlap and orientation. The glows are constant
 * drawings inside views, so that a change of time redraws only the small disc.
 */
export function EclipsedSun({
  scene,
  liveScene,
  sunRadius,
  centreY,
}: EclipsedSunProps): ReactElement {
  const { coronaOpacity, glare, sunlightArcs } = scene;
  const color = scene.sunsetTint > LOW_SUN_TINT ? SKY_COLORS.lowSun : SKY_COLORS.highSun;
  const moon = scaleMoonDisc(scene.moon, sunRadius);
  const [glareX, glareY] = glare ? getLimbPoint(moon, glare.angleRad) : [0, 0];
  const haloRadius = HALO_RADIUS * sunRadius;
  const coronaRadius = CORONA_EXTENT * sunRadius;
  const discExtent = DISC_EXTENT * sunRadius;

  return (
    <>
      <LiveFadingLayer
        scene={scene}
        liveScene={liveScene}
        getOpacity={getHaloOpacity}
        style={getSquareStyle(haloRadius, 0, centreY)}
      >
        <Halo radius={haloRadius} color={color} />
      </LiveFadingLayer>
      <FadingLayer
        opacity={getVisibleOpacity(coronaOpacity)}
        style={getSquareStyle(coronaRadius, 0, centreY)}
      >
        <Corona centreX={coronaRadius} centreY={coronaRadius} sunRadius={sunRadius} />
      </FadingLayer>
      <LiveMoon
        liveScene={liveScene}
        sunRadius={sunRadius}
        style={getSquareStyle(sunRadius, 0, centreY)}
      />
      {coronaOpacity < 1 && (
        <Svg
          width={2 * discExtent}
          height={2 * discExtent}
          viewBox={getViewBox(discExtent)}
          style={[styles.disc, getSquareStyle(discExtent, 0, centreY)]}
        >
          <LiveCrescent
            liveScene={liveScene}
            sunRadius={sunRadius}
            fill={color}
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
      <Glare
        x={glareX}
        y={centreY + glareY}
        radius={GLARE_RADIUS * sunRadius}
        color={color}
        opacity={glare?.opacity ?? 0}
        scale={glare?.scale ?? 1}
      />
    </>
  );
}

const styles = StyleSheet.create({
  disc: { position: 'absolute' },
});
