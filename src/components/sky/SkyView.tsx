import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { type Size, useElementSize } from '@/hooks/useElementSize';
import { darkTheme } from '@/services/theme/colors';
import { computeSkyScene, type SkyScene } from '@/services/verdict/skyScene';

import { Corona } from './Corona';
import { buildCrescentPath } from './crescentPath';
import { Glow } from './Glow';
import { getSkyColors, getSunColor, SKY_STOP_OFFSETS } from './skyColors';
import { Stars } from './Stars';

interface SkyViewProps {
  eclipse: Eclipse;
  location: ObserverLocation;
  timeMs: number;
  sunRadius: number;
  /** Distance of the Sun's centre from the top edge. */
  sunCentreY: number;
}

interface SkyLayersProps extends Size {
  scene: SkyScene;
  sunRadius: number;
  sunCentreY: number;
}

function SkyLayers({ scene, width, height, sunRadius, sunCentreY }: SkyLayersProps): ReactElement {
  const gradientId = useId();
  const { brightness, coronaOpacity, beadOpacity } = scene;
  const sunColor = getSunColor(scene);
  const horizonY = Math.min(height, Math.max(0, sunCentreY + scene.horizonY * sunRadius));
  const moon = {
    x: scene.moon.x * sunRadius,
    y: scene.moon.y * sunRadius,
    radius: scene.moon.radius * sunRadius,
  };
  const moonAngle = Math.atan2(moon.y, moon.x);
  const bead = { x: -sunRadius * Math.cos(moonAngle), y: -sunRadius * Math.sin(moonAngle) };

  return (
    <>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x2={0} y2={1}>
            {getSkyColors(scene).map((color, index) => (
              <Stop key={index} offset={SKY_STOP_OFFSETS[index]} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={width} height={horizonY} fill={`url(#${gradientId})`} />
        {coronaOpacity > 0 && (
          <G opacity={coronaOpacity}>
            <Stars width={width} height={horizonY * 0.8} />
          </G>
        )}
        <Glow
          x={width / 2}
          y={sunCentreY}
          radius={sunRadius * 4.5}
          color={sunColor}
          opacity={0.7 * brightness}
        />
      </Svg>
      {coronaOpacity > 0 && (
        <Corona
          centreX={width / 2}
          centreY={sunCentreY}
          sunRadius={sunRadius}
          opacity={coronaOpacity}
        />
      )}
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <G transform={`translate(${width / 2} ${sunCentreY})`}>
          {/* The Moon is as bright as the sky around it until that sky goes dark. */}
          <Circle
            cx={moon.x}
            cy={moon.y}
            r={moon.radius}
            fill={darkTheme.colors.moon}
            opacity={Math.max(beadOpacity, scene.obscuration ** 30)}
          />
          <Path d={buildCrescentPath(sunRadius, moon)} fill={sunColor} fillRule="evenodd" />
          {beadOpacity > 0 && (
            <>
              <Glow {...bead} radius={sunRadius * 1.3} color={sunColor} opacity={beadOpacity} />
              <Glow {...bead} radius={sunRadius * 0.5} color="#FFFFFF" opacity={beadOpacity} />
            </>
          )}
        </G>
        <Rect
          y={horizonY}
          width={width}
          height={height - horizonY}
          fill={darkTheme.colors.background}
        />
      </Svg>
    </>
  );
}

/** The sky at `timeMs` with true sizes, overlap and orientation, and the horizon to scale. */
export function SkyView({ eclipse, location, timeMs, ...layout }: SkyViewProps): ReactElement {
  const [size, handleLayout] = useElementSize();
  return (
    <View aria-hidden onLayout={handleLayout} style={[StyleSheet.absoluteFill, styles.sky]}>
      {size && (
        <SkyLayers scene={computeSkyScene(eclipse, location, timeMs)} {...size} {...layout} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { overflow: 'hidden', pointerEvents: 'none', backgroundColor: darkTheme.colors.background },
});
