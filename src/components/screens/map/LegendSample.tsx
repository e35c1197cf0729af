import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, Line, Rect } from 'react-native-svg';

import {
  type FillStyle,
  getEclipseMapStyle,
  getMarkerStyle,
  type LineStyle,
  type MapStyle,
  type MarkerStyle,
} from '@/components/map/mapStyle';
import type { Eclipse } from '@/db/eclipses';
import type { MapLayer } from '@/db/settings';
import { useTheme } from '@/hooks/useTheme';
import type { Theme } from '@/services/theme/colors';
import { getMapColors } from '@/services/theme/mapColors';

const WIDTH = 48;
const HEIGHT = 36;
const CENTRE_X = WIDTH / 2;
const CENTRE_Y = HEIGHT / 2;
const STRIP_HEIGHT = 20;

/** At the map's own opacity, a contour of this length is almost invisible. */
const CONTOUR_OPACITY = 0.8;

export type LegendSampleKind =
  | MapLayer
  | 'band'
  | 'centreLine'
  | 'limitStrip'
  | 'sunLine'
  | 'destination'
  | 'shadow'
  | 'position';

function renderLine({ color, width, opacity, dash }: LineStyle, y = CENTRE_Y): ReactElement {
  return (
    <Line
      key={y}
      x1={0}
      x2={WIDTH}
      y1={y}
      y2={y}
      stroke={color}
      strokeWidth={width}
      strokeOpacity={opacity}
      strokeDasharray={dash}
    />
  );
}

function renderStrip({ color, opacity }: FillStyle): ReactElement {
  const y = CENTRE_Y - STRIP_HEIGHT / 2;
  return <Rect y={y} width={WIDTH} height={STRIP_HEIGHT} fill={color} opacity={opacity} />;
}

function renderMarker(marker: MarkerStyle, x = CENTRE_X): ReactElement {
  return (
    <Circle
      cx={x}
      cy={CENTRE_Y}
      r={marker.radius - marker.outlineWidth / 2}
      fill={marker.color}
      stroke={marker.outlineColor}
      strokeWidth={marker.outlineWidth}
    />
  );
}

function renderSample(
  kind: LegendSampleKind,
  theme: Theme,
  style: MapStyle,
): ReactElement | ReactElement[] {
  const edges = [CENTRE_Y - STRIP_HEIGHT / 2, CENTRE_Y + STRIP_HEIGHT / 2];
  const contourRows = [CENTRE_Y - 8, CENTRE_Y, CENTRE_Y + 8];
  switch (kind) {
    case 'band':
      return (
        <>
          {renderStrip({ color: style.bandCore.color, opacity: 0.7 })}
          {edges.map((y) => renderLine(style.limit, y))}
        </>
      );
    case 'centreLine':
      return renderLine(style.centreLine);
    case 'limitStrip':
      return (
        <>
          {renderStrip(style.limitStrip)}
          {renderLine(style.limit)}
        </>
      );
    case 'shadow':
      return (
        <Ellipse
          cx={CENTRE_X}
          cy={CENTRE_Y}
          rx={15}
          ry={11}
          fill={style.umbra.color}
          fillOpacity={style.umbra.opacity}
          stroke={style.umbraOutline.color}
          strokeWidth={style.umbraOutline.width}
        />
      );
    case 'position':
    case 'destination':
      return renderMarker(getMarkerStyle(theme, { kind }));
    case 'sunLine':
      return renderLine(style.sunLine);
    case 'skyline':
      return Object.values(getMapColors(theme).skyline).map((color, index) => (
        <Rect
          key={color}
          x={(index * WIDTH) / 3}
          y={edges[0]}
          width={WIDTH / 3}
          height={STRIP_HEIGHT}
          fill={color}
        />
      ));
    case 'durationContours':
      return contourRows.map((y) =>
        renderLine({ ...style.durationContour, opacity: CONTOUR_OPACITY }, y),
      );
    case 'obscurationContours':
      return contourRows.map((y) =>
        renderLine({ ...style.obscurationContour, opacity: CONTOUR_OPACITY }, y),
      );
    case 'timeMarks':
      return (
        <>
          {renderLine(style.centreLine)}
          <Circle
            cx={CENTRE_X}
            cy={CENTRE_Y}
            r={style.timeMark.radius}
            fill={style.timeMark.color}
          />
        </>
      );
    case 'savedPlaces':
      return (
        <>
          {renderMarker(getMarkerStyle(theme, { kind: 'savedPlace', verdict: 'total' }), 15)}
          {renderMarker(getMarkerStyle(theme, { kind: 'savedPlace', verdict: 'partial' }), 33)}
        </>
      );
  }
}

interface LegendSampleProps {
  kind: LegendSampleKind;
  eclipse: Eclipse;
}

/** One layer on a patch of land, in the map's own paint. */
export function LegendSample({ kind, eclipse }: LegendSampleProps): ReactElement {
  const theme = useTheme();
  const style = getEclipseMapStyle(theme, eclipse);
  return (
    <Svg width={WIDTH} height={HEIGHT} aria-hidden>
      <Rect width={WIDTH} height={HEIGHT} rx={8} fill={style.land} />
      {renderSample(kind, theme, style)}
    </Svg>
  );
}
