import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { SKY_COLORS } from '@/services/theme/skyColors';

import { buildCirclePath } from './crescentPath';

const STAR_COUNT = 34;

/** Irrational steps scatter the stars evenly, and identically on every render. */
const STARS = Array.from({ length: STAR_COUNT }, (_, index) => ({
  x: (index * index * 0.7548777 + 0.31) % 1,
  y: (index * 0.5698403 + 0.07) % 1,
  radius: 0.4 + 0.7 * ((index * 0.618034) % 1) ** 3,
}));

/** Decorative stars for an `Svg` of the given size. */
export function Stars({ width, height }: { width: number; height: number }): ReactElement {
  const path = STARS.map(({ x, y, radius }) => buildCirclePath(x * width, y * height, radius));
  return <Path d={path.join('')} fill={SKY_COLORS.star} opacity={0.55} />;
}
