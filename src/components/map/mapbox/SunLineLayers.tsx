import { LineLayer, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import type { FeatureCollection } from 'geojson';
import type { ReactElement } from 'react';

import { getMapStyle } from '@/components/map/mapStyle';
import { useTheme } from '@/hooks/useTheme';
import type { MapViewProps } from '@/services/map/mapView';

import { createLineLabelStyle, createLineStyle } from './layerStyles';

/** Stays mounted without a line, which keeps its layers below the markers. */
export function SunLineLayers({ sunLine }: Pick<MapViewProps, 'sunLine'>): ReactElement {
  const style = getMapStyle(useTheme());
  const shape: FeatureCollection = {
    type: 'FeatureCollection',
    features: sunLine
      ? [{ type: 'Feature', geometry: sunLine.geometry, properties: { label: sunLine.label } }]
      : [],
  };
  return (
    <ShapeSource id="eclipse-sunLine" shape={shape}>
      <LineLayer id="eclipse-sunLine" style={createLineStyle(style.sunLine)} />
      <SymbolLayer
        id="eclipse-sunLine-label"
        style={createLineLabelStyle(style, style.labelColors.sunLine, 'above')}
      />
    </ShapeSource>
  );
}
