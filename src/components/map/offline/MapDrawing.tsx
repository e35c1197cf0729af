import type { ReactElement, ReactNode } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { getMapStyle } from '@/components/map/mapStyle';
import { useTheme } from '@/hooks/useTheme';
import type { MapFrame } from '@/services/map/offline/mapFrame';

import { MapShapes } from './MapShapes';

interface MapDrawingProps {
  frame: MapFrame;
  /** SVG elements above the frame's shapes. */
  children?: ReactNode;
}

/** One SVG for a frame. Its overscan extends beyond the parent on every side. */
export function MapDrawing({ frame, children }: MapDrawingProps): ReactElement {
  const { land } = getMapStyle(useTheme());
  const { size, overscan } = frame.viewport;
  const width = Math.ceil(size.width + 2 * overscan);
  const height = Math.ceil(size.height + 2 * overscan);
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${-overscan} ${-overscan} ${width} ${height}`}
      style={{ position: 'absolute', left: -overscan, top: -overscan }}
    >
      {/* Not the view's background, which Android would fade separately from the drawing. */}
      <Rect x={-overscan} y={-overscan} width={width} height={height} fill={land} />
      <MapShapes frame={frame} />
      {children}
    </Svg>
  );
}
