import { CircleLayer, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import type { FeatureCollection } from 'geojson';
import { type ReactElement } from 'react';

import { getMapStyle, getMarkerStyle } from '@/components/map/mapStyle';
import { useTheme } from '@/hooks/useTheme';
import type { MapMarker, MapViewProps } from '@/services/map/mapView';
import type { Theme } from '@/services/theme/colors';

import { createLabelStyle } from './layerStyles';

const LABEL_SIZE = 13;
/** In ems, which clears the outline of the largest marker. */
const LABEL_OFFSET = 1;

function buildMarkerSource(markers: MapMarker[], theme: Theme): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: markers.map((marker, drawingOrder) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [marker.point.longitude, marker.point.latitude] },
      properties: { ...getMarkerStyle(theme, marker), label: marker.label ?? '', drawingOrder },
    })),
  };
}

/** The user's position is one of these markers: Mapbox's own puck would start its location service. */
export function MarkerLayers({ markers }: Pick<MapViewProps, 'markers'>): ReactElement {
  const theme = useTheme();
  const style = getMapStyle(theme);
  return (
    <ShapeSource id="eclipse-markers" shape={buildMarkerSource(markers, theme)}>
      <CircleLayer
        id="eclipse-marker-halo"
        style={{
          circleColor: ['get', 'color'],
          circleRadius: ['get', 'haloRadius'],
          circleOpacity: ['get', 'haloOpacity'],
        }}
      />
      <CircleLayer
        id="eclipse-marker"
        style={{
          circleSortKey: ['get', 'drawingOrder'],
          circleColor: ['get', 'color'],
          circleRadius: ['get', 'radius'],
          circleStrokeColor: ['get', 'outlineColor'],
          circleStrokeWidth: ['get', 'outlineWidth'],
        }}
      />
      <SymbolLayer
        id="eclipse-marker-label"
        style={{
          ...createLabelStyle(style, style.labelColors.marker, LABEL_SIZE),
          textVariableAnchor: ['left', 'right', 'top', 'bottom'],
          textRadialOffset: LABEL_OFFSET,
        }}
      />
    </ShapeSource>
  );
}
