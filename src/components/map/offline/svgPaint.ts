import type { PathProps } from 'react-native-svg';

import type { FillStyle, LineStyle } from '@/components/map/mapStyle';

export function getFillProps({ color, opacity }: FillStyle): PathProps {
  return { fill: color, fillOpacity: opacity };
}

/** `scale` is the points that one unit of the path covers. */
export function getStrokeProps({ color, opacity, width, dash }: LineStyle, scale = 1): PathProps {
  return {
    fill: 'none',
    stroke: color,
    strokeOpacity: opacity,
    strokeWidth: width / scale,
    strokeDasharray: dash?.map((length) => length / scale),
    strokeLinejoin: 'round',
  };
}
