import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { EclipseType } from '@/db/eclipses';
import { darkTheme } from '@/services/theme/colors';
import { ARTWORK_COLORS } from '@/services/theme/skyColors';

import { Corona } from './Corona';
import { CORONA_EXTENT } from './coronaExtent';
import { buildCrescentPath } from './crescentPath';
import { Glow } from './Glow';

/** The Moon in solar radii, and the strength of the glow around it. */
const STYLE_BY_TYPE = {
  total: { x: 0, y: 0, radius: 1.02, glowOpacity: 0.2 },
  hybrid: { x: 0.012, y: -0.012, radius: 0.99, glowOpacity: 0.45 },
  annular: { x: 0, y: 0, radius: 0.9, glowOpacity: 1 },
  partial: { x: 0.42, y: -0.3, radius: 1, glowOpacity: 0.75 },
};

/** An eclipse of one type, for a dark background. The Sun spans about a quarter of `size`. */
export function EclipseArtwork({ type, size }: { type: EclipseType; size: number }): ReactElement {
  const { x, y, radius, glowOpacity } = STYLE_BY_TYPE[type];
  const glowColor = ARTWORK_COLORS.glow[type];
  const centre = size / 2;
  const sunRadius = centre / CORONA_EXTENT;
  const moon = { x: x * sunRadius, y: y * sunRadius, radius: radius * sunRadius };
  const crescentPath = buildCrescentPath(sunRadius, moon);
  const svgProps = {
    width: size,
    height: size,
    viewBox: `${-centre} ${-centre} ${size} ${size}`,
    style: StyleSheet.absoluteFill,
  };
  return (
    <View aria-hidden style={{ width: size, height: size, pointerEvents: 'none' }}>
      <Svg {...svgProps}>
        <Glow radius={centre} color={glowColor} opacity={glowOpacity} />
        {type !== 'total' && (
          <Glow radius={sunRadius * 2.1} color={glowColor} opacity={glowOpacity} />
        )}
      </Svg>
      {(type === 'total' || type === 'hybrid') && (
        <Corona centreX={centre} centreY={centre} sunRadius={sunRadius} />
      )}
      <Svg {...svgProps}>
        <Circle cx={moon.x} cy={moon.y} r={moon.radius} fill={darkTheme.colors.moon} />
        <Path
          d={crescentPath}
          fill="none"
          stroke={glowColor}
          strokeOpacity={0.55}
          strokeWidth={sunRadius * 0.05}
          strokeLinejoin="round"
        />
        <Path d={crescentPath} fill={ARTWORK_COLORS.sunlight} fillRule="evenodd" />
      </Svg>
    </View>
  );
}
