import type { ReactElement } from 'react';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { buildCrescentPath } from '@/components/sky/crescentPath';
import type { Eclipse } from '@/db/eclipses';
import { useTheme } from '@/hooks/useTheme';
import { getEclipseColorToken } from '@/services/theme/colors';
import type { Verdict } from '@/services/verdict/types';

const PARTIAL_PATH = buildCrescentPath(11, { x: 5, y: -4, radius: 11 });
const LIMIT_PATH = buildCrescentPath(11, { x: 1.8, y: -1.8, radius: 11 });

interface VerdictGlyphProps {
  /** A location's verdict, or the type of an eclipse as a whole. */
  verdict: Verdict | Eclipse['type'];
  size?: number;
}

export function VerdictGlyph({ verdict, size = 32 }: VerdictGlyphProps): ReactElement {
  const { colors } = useTheme();
  const color = colors[getEclipseColorToken(verdict)];
  return (
    <Svg width={size} height={size} viewBox="-16 -16 32 32" aria-hidden>
      {(verdict === 'total' || verdict === 'hybrid') && (
        <>
          <Circle r={15.5} fill={colors.sun} opacity={0.14} />
          <Circle r={13} fill={colors.sun} opacity={0.24} />
          <Circle r={10} fill={colors.moon} stroke={colors.sun} strokeWidth={1.8} />
        </>
      )}
      {verdict === 'hybrid' && (
        <Path
          d="M0 -10A10 10 0 0 1 0 10"
          fill="none"
          stroke={colors.verdictAnnular}
          strokeWidth={3}
        />
      )}
      {verdict === 'annular' && <Circle r={10} fill="none" stroke={color} strokeWidth={3} />}
      {verdict === 'partial' && <Path d={PARTIAL_PATH} fill={color} />}
      {verdict === 'limit' && (
        <>
          <Circle r={10.5} fill="none" stroke={color} opacity={0.45} />
          <Path d={LIMIT_PATH} fill={color} />
          <Circle cx={-7.2} cy={7.2} r={2.8} fill={color} />
        </>
      )}
      {verdict === 'none' && (
        <>
          <Circle
            r={10}
            fill="none"
            stroke={color}
            strokeWidth={1.5}
            strokeDasharray="2 4.28"
            strokeLinecap="round"
          />
          <Line x1={-4.5} x2={4.5} stroke={color} strokeWidth={1.5} strokeLinecap="round" />
        </>
      )}
    </Svg>
  );
}
