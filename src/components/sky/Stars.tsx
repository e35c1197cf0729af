import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';

const STAR_COUNT = 34;

/** Irrational steps scatter the stars evenly, and identically on every render. */
const STARS = Array.from({ length: STAR_COUNT }, (_, index) => ({
  x: (index * index * 0.7548777 + 0.31) % 1,
  y: (index * 0.5698403 + 0.07) % 1,
  brightness: (index * 0.618034) % 1,
}));

/** Decorative stars for an `Svg` of the given size. */
export function Stars({ width, height }: { width: number; height: number }): ReactElement[] {
  return STARS.map(({ x, y, brightness }, index) => (
    <Circle
      key={index}
      cx={x * width}
      cy={y * height}
      r={0.45 + 0.6 * brightness ** 3}
      fill="#E8ECFF"
      opacity={0.2 + 0.5 * brightness}
    />
  ));
}
