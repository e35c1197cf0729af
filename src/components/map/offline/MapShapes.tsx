import { type ReactElement, useId } from 'react';
import { ClipPath, Defs, G, Path, type PathProps, Use } from 'react-native-svg';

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

import { SkylineImages } from './SkylineImages';
import { getFillProps, getStrokeProps } from './svgPaint';

function drawShapes<Shape extends string>(
  pathData: Partial<Record<Shape, string>>,
  paints: [Shape, PathProps][],
): ReactElement[] {
  return paints
    .filter(([shape]) => pathData[shape])
    .map(([shape, paint]) => <Path key={shape} d={pathData[shape]} {...paint} />);
}

/** The sea is drawn over the band's land, the skyline and the roads, which trims them to the coast. */
export function MapShapes({ frame }: { frame: MapFrame }): ReactElement {
  const style = getEclipseMapStyle(useTheme(), getEclipse(frame.eclipseId));
  const { basemap, path, viewport } = frame;
  const zoom = getZoom(viewport.camera);
  const getBasemapStroke = (line: LineStyle, widthFactor = 1): PathProps =>
    getStrokeProps({ ...line, width: line.width * widthFactor }, basemap.scale);
  const bandId = useId();
  const seaId = useId();
  const { band } = path.pathData;
  const basemapTransform = `scale(${basemap.scale})`;

  return (
    <>
      {band && <Path d={band} fill={path.corePathData ? style.bandLand : style.bandCore.color} />}
      {path.corePathData?.map((pathData, index) => (
        <Path key={index} d={pathData} {...getFillProps(style.bandCore)} />
      ))}
      {basemap.pathData.urbanAreas && (
        <Path
          d={basemap.pathData.urbanAreas}
          transform={basemapTransform}
          fillRule="evenodd"
          {...getFillProps(style.urbanArea)}
        />
      )}
      <SkylineImages frame={frame} />
      {/* The sea's path inherits its fill, so that the band's `Use` of it can set another. */}
      <G transform={basemapTransform} fill={style.sea}>
        {drawShapes<BasemapShape>(basemap.pathData, [
          ['minorRoads', getBasemapStroke(style.minorRoad, getRoadWidthFactor(zoom))],
          ['majorRoads', getBasemapStroke(style.majorRoad, getRoadWidthFactor(zoom))],
          ['borders', getBasemapStroke(style.border)],
          ['disputedBorders', getBasemapStroke(style.disputedBorder)],
          ['sea', { id: seaId, fillRule: 'evenodd' }],
        ])}
      </G>
      {band && basemap.pathData.sea && (
        <>
          <Defs>
            <ClipPath id={bandId}>
              <Path d={band} />
            </ClipPath>
          </Defs>
          <G clipPath={`url(#${bandId})`}>
            <Use href={`#${seaId}`} transform={basemapTransform} fill={style.bandSea} />
          </G>
        </>
      )}
      <G transform={basemapTransform}>
        {drawShapes<BasemapShape>(basemap.pathData, [
          ['rivers', getBasemapStroke(style.river, getRoadWidthFactor(zoom))],
          ['lakes', { fill: style.bandSea, fillRule: 'evenodd' }],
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
