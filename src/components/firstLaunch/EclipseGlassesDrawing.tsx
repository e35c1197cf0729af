import type { ReactElement } from 'react';
import Svg, { Circle, Defs, G, Path, RadialGradient, Rect, Stop, Text } from 'react-native-svg';

import { buildCrescentPath } from '@/components/sky/crescentPath';
import { FONTS } from '@/components/ui/typography';
import { darkTheme } from '@/services/theme/colors';

const { colors } = darkTheme;
const FRAME_PATH =
  'M-88 -34H88Q100 -34 100 -22V22Q100 34 88 34H26Q19 34 16 27L11 14Q0 -6 -11 14L-16 27Q-19 34 -26 34H-88Q-100 34 -100 22V-22Q-100 -34 -88 -34Z';
const TEMPLE_PATH = 'M98 -27L134 -39Q142 -41 144 -33L147 -17Q143 -13 139 -17L135 -26L98 -6Z';
const CRESCENT_PATH = buildCrescentPath(11, { x: 5, y: -3.5, radius: 11 });
const LENS_CENTRE_X = 54;
const STARS = [
  [-138, 30, 0.9],
  [-118, 47, 0.6],
  [-96, -50, 1],
  [-44, -53, 0.6],
  [-152, -48, 0.6],
  [22, -51, 0.8],
  [72, 50, 0.7],
  [126, 22, 1.1],
  [148, 44, 0.6],
];

/** Eclipse glasses on a night sky, with the crescent Sun in each lens. The same in both themes. */
export function EclipseGlassesDrawing({ height }: { height: number }): ReactElement {
  return (
    <Svg width="100%" height={height} viewBox="-160 -62 320 124" aria-hidden>
      <Defs>
        <RadialGradient id="glassesGlow">
          <Stop offset={0} stopColor={colors.sun} stopOpacity={0.4} />
          <Stop offset={0.6} stopColor={colors.sun} stopOpacity={0.12} />
          <Stop offset={1} stopColor={colors.sun} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle r={170} fill="url(#glassesGlow)" opacity={0.6} />
      {STARS.map(([x, y, radius]) => (
        <Circle key={x} cx={x} cy={y} r={radius} fill={colors.textPrimary} opacity={0.7} />
      ))}
      <G transform="rotate(-4)">
        <Path d={TEMPLE_PATH} fill={colors.sun} opacity={0.6} />
        <Path d={TEMPLE_PATH} fill={colors.sun} opacity={0.6} transform="scale(-1 1)" />
        <Path d={FRAME_PATH} fill={colors.sun} />
        <Text
          y={-23}
          fill={colors.textOnFill}
          fontFamily={FONTS.semiBold}
          fontSize={7}
          letterSpacing={0.6}
          textAnchor="middle"
        >
          ISO 12312-2
        </Text>
        {[-LENS_CENTRE_X, LENS_CENTRE_X].map((centreX) => (
          <G key={centreX} transform={`translate(${centreX} 3)`}>
            <Rect x={-32} y={-20} width={64} height={40} rx={10} fill={colors.moon} />
            <Circle r={19} fill="url(#glassesGlow)" />
            <Path d={CRESCENT_PATH} fill={colors.verdictAnnular} />
          </G>
        ))}
      </G>
    </Svg>
  );
}
