import { type ReactElement, useId } from 'react';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { getEclipseOverview, GLOBE_SIZE } from '@/db/eclipseOverviews';
import type { Eclipse } from '@/db/eclipses';
import { darkTheme, getEclipseColorToken } from '@/services/theme/colors';
import { GLOBE_COLORS } from '@/services/theme/globeColors';

const RADIUS = GLOBE_SIZE / 2;
/** Leaves room for the outline and for a path that ends at the edge of the disc. */
const MARGIN = 8;
const VIEW_BOX = `${-MARGIN} ${-MARGIN} ${GLOBE_SIZE + 2 * MARGIN} ${GLOBE_SIZE + 2 * MARGIN}`;

/** The Earth with the centre line, or with the obscuration contours of a partial eclipse. */
export function Globe({ eclipse, size }: { eclipse: Eclipse; size: number }): ReactElement {
  const gradientId = useId();
  const { land, shadow } = getEclipseOverview(eclipse.id).globe;
  const unitsPerPoint = GLOBE_SIZE / size;
  const lineWidth = (eclipse.type === 'partial' ? 0.9 : Math.max(1.8, size / 60)) * unitsPerPoint;
  const lineProps = {
    d: shadow,
    fill: 'none',
    stroke: darkTheme.colors[getEclipseColorToken(eclipse.type)],
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX} aria-hidden>
      <Defs>
        <RadialGradient id={gradientId} cx="35%" cy="30%" fx="35%" fy="30%" r="75%">
          <Stop offset={0} stopColor={GLOBE_COLORS.seaLit} />
          <Stop offset={1} stopColor={GLOBE_COLORS.seaShaded} />
        </RadialGradient>
      </Defs>
      <Circle
        cx={RADIUS}
        cy={RADIUS}
        r={RADIUS}
        fill={`url(#${gradientId})`}
        stroke={GLOBE_COLORS.outline}
        strokeWidth={unitsPerPoint}
      />
      <Path d={land} fill={GLOBE_COLORS.land} />
      <Path {...lineProps} strokeWidth={2.8 * lineWidth} opacity={0.25} />
      <Path {...lineProps} strokeWidth={lineWidth} />
    </Svg>
  );
}
