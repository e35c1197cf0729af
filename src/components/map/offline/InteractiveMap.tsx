import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { useFrameQueue } from '@/hooks/useFrameQueue';
import { useMapGestures } from '@/hooks/useMapGestures';
import { useScaleReports } from '@/hooks/useScaleReports';
import type { MapSize } from '@/services/map/camera';
import type { MapViewProps } from '@/services/map/mapView';
import { planCameraTransition } from '@/services/map/offline/cameraTransition';
import {
  constrainCamera,
  isSameCamera,
  projectCamera,
  type ScreenPoint,
  unprojectCamera,
  type WorldCamera,
} from '@/services/map/offline/worldCamera';
import type { GeoPoint } from '@/utils/geodesy';

import { animateCamera } from './animateCamera';
import { CameraFrame } from './CameraFrame';
import { FrameLayer } from './FrameLayer';
import { LiveMarker } from './LiveMarker';
import { TapRipple } from './TapRipple';

export function InteractiveMap({ map, size }: { map: MapViewProps; size: MapSize }): ReactElement {
  const [initialCamera] = useState(() => constrainCamera(projectCamera(map.camera), size));
  const liveCamera = useSharedValue(initialCamera);
  const tapPoint = useSharedValue<ScreenPoint | null>(null);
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
    onTapStart: (point: ScreenPoint) => {
      'worklet';
      tapPoint.set(point);
    },
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <View style={styles.layers}>
          {frames.map(({ id, camera }) => (
            <FrameLayer
              key={id}
              frameId={id}
              drawnCamera={camera}
              liveCamera={liveCamera}
              onShown={handleFrameShown}
            >
              <CameraFrame map={map} camera={camera} size={size} />
            </FrameLayer>
          ))}
          <TapRipple tapPoint={tapPoint} />
          {map.markers.map((marker) => (
            <LiveMarker key={marker.id} marker={marker} liveCamera={liveCamera} size={size} />
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // Layers are replaced during a gesture, so none of them may be the target of its touches.
  layers: { flex: 1, pointerEvents: 'none' },
});
