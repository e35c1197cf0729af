import { Camera, MapView } from '@rnmapbox/maps';
import { type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import { convertToGeoPoint, useMapboxCamera } from '@/hooks/useMapboxCamera';
import { useTheme } from '@/hooks/useTheme';
import { MIN_ZOOM } from '@/services/map/camera';
import type { MapViewProps } from '@/services/map/mapView';

import { MarkerLayers } from './MarkerLayers';
import { PathLayers } from './PathLayers';
import { ShadowLayers } from './ShadowLayers';
import { SkylineLayers } from './SkylineLayers';
import { SunLineLayers } from './SunLineLayers';
import { WaterLayers } from './WaterLayers';

const DARK_STYLE_URL = 'mapbox://styles/mapbox/dark-v11';
const LIGHT_STYLE_URL = 'mapbox://styles/mapbox/light-v11';
/** Shows single streets. The bundled lines are no more precise than that. */
const MAX_STREET_ZOOM = 16;
const LOGO_OFFSET = { left: 12, bottom: 4 };
const LOGO_WIDTH = 92;

/** Requires an access token to be set. */
export function MapboxMap(props: MapViewProps): ReactElement {
  const { eclipse, utcOffsetMinutes, layers, camera, size, coveredInsets } = props;
  const { isDark, colors } = useTheme();
  const { language } = useFormatter();
  const { cameraRef, defaultSettings, handleCameraChanged } = useMapboxCamera(props);
  const labelLocale = { locale: language };
  const creditBottom = coveredInsets.bottom + LOGO_OFFSET.bottom;

  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleURL={isDark ? DARK_STYLE_URL : LIGHT_STYLE_URL}
      projection="mercator"
      localizeLabels={labelLocale}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      // Android cannot fade or slide a SurfaceView with the screen transition.
      surfaceView={false}
      tintColor={colors.textSecondary}
      logoPosition={{ left: LOGO_OFFSET.left, bottom: creditBottom }}
      attributionPosition={{ left: LOGO_OFFSET.left + LOGO_WIDTH, bottom: creditBottom }}
      onPress={({ geometry }) => props.onPress(convertToGeoPoint(geometry.coordinates))}
      onLongPress={({ geometry }) => props.onLongPress(convertToGeoPoint(geometry.coordinates))}
      onCameraChanged={handleCameraChanged}
      onDidFinishLoadingMap={props.onLoad}
      onMapLoadingError={props.onError}
    >
      <Camera
        ref={cameraRef}
        defaultSettings={defaultSettings}
        minZoomLevel={MIN_ZOOM}
        maxZoomLevel={MAX_STREET_ZOOM}
      />
      <WaterLayers />
      <PathLayers eclipse={eclipse} utcOffsetMinutes={utcOffsetMinutes} layers={layers} />
      {layers.skyline && (
        <SkylineLayers eclipseId={eclipse.id} camera={camera} size={size} onError={props.onError} />
      )}
      <SunLineLayers sunLine={props.sunLine} />
      <ShadowLayers shadowStore={props.shadowStore} />
      <MarkerLayers markers={props.markers} positionMarker={props.positionMarker} />
    </MapView>
  );
}
