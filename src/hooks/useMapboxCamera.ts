import type { Camera, CameraStop, MapState } from '@rnmapbox/maps';
import { type RefObject, useEffect, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { MapCamera, MapViewProps } from '@/services/map/mapView';
import { type GeoPoint, wrapDegrees } from '@/utils/geodesy';
import { clamp } from '@/utils/math';

/** The edge of Mapbox's Mercator world. The offline renderer reaches further. */
const MAX_MAPBOX_LATITUDE_DEG = 85.05;
const MOVE_DURATION_MS = 400;
const CAMERA_DEBOUNCE_MS = 150;

interface MapboxCamera {
  cameraRef: RefObject<Camera | null>;
  /** Where the native camera starts, which is after the map's first layout. */
  defaultSettings: CameraStop;
  handleCameraChanged(state: MapState): void;
}

/** Mapbox reports longitudes beyond ±180° in the neighbouring copies of the world. */
export function convertToGeoPoint([longitude, latitude]: number[]): GeoPoint {
  return { latitude, longitude: wrapDegrees(longitude) };
}

function createCameraStop({ latitude, longitude, zoom }: MapCamera): CameraStop {
  return {
    centerCoordinate: [
      longitude,
      clamp(latitude, -MAX_MAPBOX_LATITUDE_DEG, MAX_MAPBOX_LATITUDE_DEG),
    ],
    zoomLevel: zoom,
  };
}

/** Moves the native camera to each new `camera`, and reports where it comes to rest. */
export function useMapboxCamera({
  camera,
  onCameraChange,
  onCameraMove,
}: MapViewProps): MapboxCamera {
  const cameraRef = useRef<Camera>(null);
  const shownCamera = useRef(camera);
  const reportTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (camera === shownCamera.current) return;
    shownCamera.current = camera;
    clearTimeout(reportTimer.current);
    cameraRef.current?.setCamera({
      ...createCameraStop(camera),
      animationMode: 'easeTo',
      animationDuration: isMotionReduced ? 0 : MOVE_DURATION_MS,
    });
  }, [camera, isMotionReduced]);

  useEffect(() => () => clearTimeout(reportTimer.current), []);

  // Debounced, since `onMapIdle` also waits for tiles and never fires while the shadow moves.
  const handleCameraChanged = ({ properties: { center, zoom } }: MapState): void => {
    const movedCamera = { ...convertToGeoPoint(center), zoom };
    onCameraMove?.(movedCamera);
    clearTimeout(reportTimer.current);
    reportTimer.current = setTimeout(() => {
      shownCamera.current = movedCamera;
      onCameraChange(movedCamera);
    }, CAMERA_DEBOUNCE_MS);
  };

  const defaultSettings = createCameraStop(camera);
  return { cameraRef, defaultSettings, handleCameraChanged };
}
