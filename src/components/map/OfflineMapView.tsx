import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { useFormatter } from '@/hooks/useFormatter';
import { useFrameQueue } from '@/hooks/useFrameQueue';
import { useMapGestures } from '@/hooks/useMapGestures';
import { useScaleReports } from '@/hooks/useScaleReports';
import type { MapViewProps } from '@/services/map/mapView';
import { planCameraTransition } from '@/services/map/offline/cameraTransition';
import { INTERACTIVE_OVERSCAN } from '@/services/map/offline/mapFrame';
import { isMarkerInViewport } from '@/services/map/offline/viewport';
import {
  constrainCamera,
  isSameCamera,
  projectCamera,
  type ScreenPoint,
  unprojectCamera,
  type WorldCamera,
} from '@/services/map/offline/worldCamera';
import type { GeoPoint } from '@/utils/geodesy';

import { animateCamera } from './offline/animateCamera';
import { LiveMarker } from './offline/LiveMarker';
import { MapCredit } from './offline/MapCredit';
import { MapFrames } from './offline/MapFrames';
import { TapRipple } from './offline/TapRipple';

/** The renderer that draws from bundled data alone. */
export function OfflineMapView(map: MapViewProps): ReactElement {
  const { eclipse, size, layers, markers, positionMarker, sunLine, coveredInsets } = map;
  const { t } = useFormatter();
  const [initialCamera] = useState(() => constrainCamera(projectCamera(map.camera), size));
  const liveCamera = useSharedValue(initialCamera);
  const [tapPoint, setTapPoint] = useState<ScreenPoint | null>(null);
  const { frames, requestFrame, handleFrameShown } = useFrameQueue(liveCamera, initialCamera);
  useScaleReports(liveCamera, map.onCameraMove);

  // The gestures outlive a render, so they reach the current callbacks through a ref.
  const mapRef = useRef(map);
  useEffect(() => {
    mapRef.current = map;
  });
  /** Cameras that need no transition when they arrive as a prop, however late that is. */
  const [handledCameras] = useState(() => new WeakSet([map.camera]));
  /** The camera that the parent last set or was told of. */
  const parentCameraRef = useRef(initialCamera);

  useEffect(() => {
    if (handledCameras.has(map.camera)) return;
    handledCameras.add(map.camera);
    const segments = planCameraTransition(
      liveCamera.get(),
      constrainCamera(projectCamera(map.camera), size),
      size,
    );
    parentCameraRef.current = segments[segments.length - 1].target;
    animateCamera(liveCamera, segments, requestFrame);
  }, [map.camera, size, liveCamera, requestFrame, handledCameras]);

  const gesture = useMapGestures(liveCamera, size, {
    onSettle: (worldCamera: WorldCamera) => {
      requestFrame(worldCamera);
      if (isSameCamera(worldCamera, parentCameraRef.current)) return;
      parentCameraRef.current = worldCamera;
      const camera = unprojectCamera(worldCamera);
      handledCameras.add(camera);
      mapRef.current.onCameraChange(camera);
    },
    onPress: (point: GeoPoint) => mapRef.current.onPress(point),
    onLongPress: (point: GeoPoint) => mapRef.current.onLongPress(point),
    onTapStart: setTapPoint,
  });

  const pinMarker = markers.find(({ kind }) => kind === 'pin');
  const viewport = {
    camera: frames[frames.length - 1].camera,
    size,
    overscan: INTERACTIVE_OVERSCAN,
  };

  return (
    <View testID="offline-map" accessible role="img" aria-label={t('map.title')} style={styles.map}>
      <MapFrames
        eclipse={eclipse}
        size={size}
        layers={layers}
        markers={markers}
        sunLine={sunLine}
        shadowStore={map.shadowStore}
        coveredInsets={coveredInsets}
        utcOffsetMinutes={map.utcOffsetMinutes}
        frames={frames}
        liveCamera={liveCamera}
        handleFrameShown={handleFrameShown}
      />
      {tapPoint && <TapRipple point={tapPoint} />}
      {positionMarker && isMarkerInViewport(positionMarker, viewport) && (
        <LiveMarker marker={positionMarker} liveCamera={liveCamera} size={size} />
      )}
      {pinMarker && <LiveMarker marker={pinMarker} liveCamera={liveCamera} size={size} />}
      <MapCredit bottomInset={coveredInsets.bottom} />
      {/* Layers are replaced during a gesture, so a view above them all takes the touches. */}
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
