import { CircleLayer, MarkerView, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import type { FeatureCollection } from 'geojson';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  ACCURACY_CIRCLE_PAINT,
  getAccuracyCircleColor,
  getMapStyle,
  getMarkerStyle,
} from '@/components/map/mapStyle';
import { MarkerSymbol } from '@/components/map/MarkerSymbol';
import { useTheme } from '@/hooks/useTheme';
import { getMetresPerPoint } from '@/services/map/camera';
import type { MapMarker, MapViewProps } from '@/services/map/mapView';
import type { Theme } from '@/services/theme/colors';

import { createLabelStyle } from './layerStyles';

const LABEL_SIZE = 13;
/** In ems, which clears the outline of the largest marker. */
const LABEL_OFFSET = 1.2;
/** The side of a view that contains the pin. */
const PIN_VIEW_SIZE = 36;
/** The highest zoom of Mapbox. */
const MAX_STYLE_ZOOM = 22;

function buildMarkerSource(markers: MapMarker[], theme: Theme): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: markers.map((marker, drawingOrder) => {
      const { point, accuracyM = 0 } = marker;
      return {
        type: 'Feature',
        geometry: { type: 'Point', coordinates: [point.longitude, point.latitude] },
        properties: {
          ...getMarkerStyle(theme, marker),
          kind: marker.kind,
          label: marker.label ?? '',
          drawingOrder,
          accuracyColor: getAccuracyCircleColor(theme, marker),
          accuracyRadiusAtZoomZero: accuracyM / getMetresPerPoint({ ...point, zoom: 0 }),
        },
      };
    }),
  };
}

function PinView({ point, verdict }: Pick<MapMarker, 'point' | 'verdict'>): ReactElement {
  return (
    <MarkerView
      coordinate={[point.longitude, point.latitude]}
      anchor={{ x: 0.5, y: 1 }}
      allowOverlap
    >
      <View collapsable={false} style={styles.pinView}>
        <View style={styles.pinTip}>
          <MarkerSymbol kind="pin" verdict={verdict} />
        </View>
      </View>
    </MarkerView>
  );
}

/** The position is one of these markers: Mapbox's own puck would start its location service. */
export function MarkerLayers({
  markers,
  positionMarker,
}: Pick<MapViewProps, 'markers' | 'positionMarker'>): ReactElement {
  const theme = useTheme();
  const style = getMapStyle(theme);
  const pin = markers.find(({ kind }) => kind === 'pin');
  const shape = buildMarkerSource(positionMarker ? [positionMarker, ...markers] : markers, theme);
  return (
    <>
      <ShapeSource id="eclipse-markers" shape={shape}>
        <CircleLayer
          id="eclipse-marker-accuracy"
          filter={['>', ['get', 'accuracyRadiusAtZoomZero'], 0]}
          style={{
            circleColor: ['get', 'accuracyColor'],
            circleOpacity: ACCURACY_CIRCLE_PAINT.fillOpacity,
            circleStrokeColor: ['get', 'accuracyColor'],
            circleStrokeWidth: ACCURACY_CIRCLE_PAINT.outlineWidth,
            // The radius doubles with each zoom level, as a distance on the ground does.
            circleRadius: [
              'interpolate',
              ['exponential', 2],
              ['zoom'],
              0,
              ['get', 'accuracyRadiusAtZoomZero'],
              MAX_STYLE_ZOOM,
              ['*', ['get', 'accuracyRadiusAtZoomZero'], 2 ** MAX_STYLE_ZOOM],
            ],
          }}
        />
        <CircleLayer
          id="eclipse-marker"
          filter={['!=', ['get', 'kind'], 'pin']}
          style={{
            circleSortKey: ['get', 'drawingOrder'],
            circleColor: ['get', 'color'],
            // Mapbox draws the stroke outside the radius.
            circleRadius: ['-', ['get', 'radius'], ['get', 'outlineWidth']],
            circleStrokeColor: ['get', 'outlineColor'],
            circleStrokeWidth: ['get', 'outlineWidth'],
          }}
        />
        <SymbolLayer
          id="eclipse-marker-label"
          style={{
            ...createLabelStyle(style, style.labelColors.marker, LABEL_SIZE),
            textVariableAnchor: ['left', 'right', 'top'],
            textRadialOffset: LABEL_OFFSET,
          }}
        />
      </ShapeSource>
      {pin && <PinView point={pin.point} verdict={pin.verdict} />}
    </>
  );
}

const styles = StyleSheet.create({
  pinView: { width: PIN_VIEW_SIZE, height: PIN_VIEW_SIZE, pointerEvents: 'none' },
  pinTip: { position: 'absolute', left: PIN_VIEW_SIZE / 2, top: PIN_VIEW_SIZE },
});
