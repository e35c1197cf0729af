import { type ReactElement } from 'react';
import { G, Path, type PathProps, Rect } from 'react-native-svg';

import {
  getEclipseMapStyle,
  getLimitWidth,
  getRoadWidthFactor,
  type LineStyle,
} from '@/components/map/mapStyle';
import { getEclipse } from '@/db/eclipses';
import { useTheme } from '@/hooks/useTheme';
import type { BasemapShape } from '@/services/map/offline/basemapFrame';
import type { MapFrame } from '@/services/map/offline/mapFrame';
import type { PathShape } from '@/services/map/offline/pathFrame';
import { getZoom } from '@/services/map/offline/worldCamera';

import { getFillProps, getStrokeProps } from './svgPaint';

function drawShapes<Shape extends string>(
  pathData: Partial<Record<Shape, string>>,
  paints: [Shape, PathProps][],
): ReactElement[] {
  return paints
    .filter(([shape]) => pathData[shape])
    .map(([shape, paint]) => <Path key={shape} d={pathData[shape]} {...paint} />);
}

/**
 * The sea is drawn over the land's details, which trims them to the coast. Inland water and the
 * coast are drawn over the band, whose tint would turn them grey.
 */
export function MapShapes({ frame }: { frame: MapFrame }): ReactElement {
  const style = getEclipseMapStyle(useTheme(), getEclipse(frame.eclipseId));
  const { basemap, path, viewport } = frame;
  const { size, overscan } = viewport;
  const zoom = getZoom(viewport.camera);
  const getBasemapStroke = (line: LineStyle, widthFactor = 1): PathProps =>
    getStrokeProps({ ...line, width: line.width * widthFactor }, basemap.scale);
  const water: PathProps = { fill: style.sea, fillRule: 'evenodd' };

  return (
    <>
      <Rect
        x={-overscan}
        y={-overscan}
        width={size.width + 2 * overscan}
        height={size.height + 2 * overscan}
        fill={style.land}
      />
      {drawShapes<PathShape>(path.pathData, [['band', { fill: style.landUnderBand }]])}
      <G transform={`scale(${basemap.scale})`}>
        {drawShapes<BasemapShape>(basemap.pathData, [
          ['urbanAreas', { ...getFillProps(style.urbanArea), fillRule: 'evenodd' }],
          ['minorRoads', getBasemapStroke(style.minorRoad, getRoadWidthFactor(zoom))],
          ['majorRoads', getBasemapStroke(style.majorRoad, getRoadWidthFactor(zoom))],
          ['borders', getBasemapStroke(style.border)],
          ['disputedBorders', getBasemapStroke(style.disputedBorder)],
          ['sea', water],
        ])}
      </G>
      {drawShapes<PathShape>(path.pathData, [['band', getFillProps(style.band)]])}
      <G transform={`scale(${basemap.scale})`}>
        {drawShapes<BasemapShape>(basemap.pathData, [
          ['rivers', getBasemapStroke(style.river, getRoadWidthFactor(zoom))],
          ['lakes', water],
          ['lakeShores', getBasemapStroke(style.lakeShore)],
          ['coast', getBasemapStroke(style.coast)],
        ])}
      </G>
      {drawShapes<PathShape>(path.pathData, [
        ['limitStrip', getFillProps(style.limitStrip)],
        ['obscurationContour', getStrokeProps(style.obscurationContour)],
        ['durationContour', getStrokeProps(style.durationContour)],
        ['bandOutline', getStrokeProps(style.bandOutline)],
        ['limit', getStrokeProps({ ...style.limit, width: getLimitWidth(zoom) })],
        ['centreLine', getStrokeProps(style.centreLine)],
      ])}
    </>
  );
}
