import type { MultiPolygon } from 'geojson';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { FillStyle, LineStyle } from '@/components/map/mapStyle';
import {
  clipTransientGeometry,
  computeBounds,
  formatPathData,
} from '@/services/map/offline/screenGeometry';
import type { Viewport } from '@/services/map/offline/viewport';
import { traceOutline } from '@/services/map/traceOutline';

import { getFillProps, getStrokeProps } from './svgPaint';

/** Android allocates a bitmap of the SVG at every step, so a larger shadow is drawn magnified. */
const MAX_SVG_AREA = 300 * 300;
const OUTLINE_MARGIN = 2;

interface ShadowShapeProps {
  geometry: MultiPolygon;
  viewport: Viewport;
  fill: FillStyle;
  outline: LineStyle;
}

/** One shadow of the playback, in an SVG of its own that is no larger than its part in view. */
export function ShadowShape({
  geometry,
  viewport,
  fill,
  outline,
}: ShadowShapeProps): ReactElement | null {
  const rings = clipTransientGeometry(geometry, viewport);
  if (rings.length === 0) return null;

  const outlineLines = clipTransientGeometry(traceOutline(geometry), viewport);
  const [minX, minY, maxX, maxY] = computeBounds(rings.flat());
  const left = Math.floor(minX) - OUTLINE_MARGIN;
  const top = Math.floor(minY) - OUTLINE_MARGIN;
  const coveredWidth = maxX + OUTLINE_MARGIN - left;
  const coveredHeight = maxY + OUTLINE_MARGIN - top;
  const scale = Math.max(1, Math.sqrt((coveredWidth * coveredHeight) / MAX_SVG_AREA));
  const width = Math.ceil(coveredWidth / scale);
  const height = Math.ceil(coveredHeight / scale);

  return (
    <View
      style={{
        position: 'absolute',
        left,
        top,
        width,
        height,
        transformOrigin: 'left top',
        transform: [{ scale }],
      }}
    >
      <Svg
        width={width}
        height={height}
        viewBox={`${left} ${top} ${width * scale} ${height * scale}`}
      >
        <Path d={formatPathData(rings)} {...getFillProps(fill)} />
        <Path d={formatPathData(outlineLines)} {...getStrokeProps(outline)} />
      </Svg>
    </View>
  );
}
