// Gestures call these functions on the UI thread, so all of them are worklets.
import { MAX_ZOOM, MIN_ZOOM } from '@/services/map/camera';
import type { MapCamera, MapSize } from '@/services/map/mapView';
import {
  getWorldWidth,
  projectPoint,
  unprojectPoint,
  WORLD_BOTTOM,
  WORLD_TOP,
  type WorldPoint,
  wrapWorldOffset,
} from '@/services/map/mercator';
import { RADIANS_PER_DEGREE } from '@/utils/geodesy';
import { clamp } from '@/utils/math';

/**
 * A camera in projected coordinates. Interpolating its three fields linearly pans and zooms about
 * one fixed point of the screen.
 */
export interface WorldCamera extends WorldPoint {
  /** The world widths that one point covers. */
  resolution: number;
}

/** In points from the top left corner of the map. */
export interface ScreenPoint {
  x: number;
  y: number;
}

export interface ViewTransform {
  translateX: number;
  translateY: number;
  scale: number;
}

const REFERENCE_COS_LATITUDE = Math.cos(40 * RADIANS_PER_DEGREE);

export function getZoom({ resolution }: WorldCamera): number {
  'worklet';
  return -Math.log2(resolution * getWorldWidth(0));
}

/** The zoom at which Spain has this camera's ground scale. Mercator enlarges the polar paths. */
export function getGroundZoom(camera: WorldCamera): number {
  'worklet';
  const { latitude } = unprojectPoint(camera);
  const magnification = REFERENCE_COS_LATITUDE / Math.cos(latitude * RADIANS_PER_DEGREE);
  return getZoom(camera) + Math.log2(Math.max(1, magnification));
}

export function projectCamera(camera: MapCamera): WorldCamera {
  'worklet';
  const { x, y } = projectPoint(camera);
  return { x, y, resolution: 1 / getWorldWidth(camera.zoom) };
}

export function unprojectCamera(camera: WorldCamera): MapCamera {
  'worklet';
  const { latitude, longitude } = unprojectPoint(camera);
  return { latitude, longitude, zoom: clamp(getZoom(camera), MIN_ZOOM, MAX_ZOOM) };
}

function clampResolution(resolution: number): number {
  'worklet';
  return clamp(resolution, 1 / getWorldWidth(MAX_ZOOM), 1 / getWorldWidth(MIN_ZOOM));
}

/** Keeps the zoom within its limits, and the view between the poles. */
export function constrainCamera(camera: WorldCamera, size: MapSize): WorldCamera {
  'worklet';
  const resolution = clampResolution(camera.resolution);
  const halfHeight = Math.min(size.height * resolution, WORLD_BOTTOM - WORLD_TOP) / 2;
  return {
    x: camera.x,
    y: clamp(camera.y, WORLD_TOP + halfHeight, WORLD_BOTTOM - halfHeight),
    resolution,
  };
}

export function convertScreenToWorld(
  camera: WorldCamera,
  size: MapSize,
  point: ScreenPoint,
): WorldPoint {
  'worklet';
  return {
    x: camera.x + (point.x - size.width / 2) * camera.resolution,
    y: camera.y + (point.y - size.height / 2) * camera.resolution,
  };
}

/** Uses the copy of the world in which `point` is nearest to the camera. */
export function convertWorldToScreen(
  camera: WorldCamera,
  size: MapSize,
  point: WorldPoint,
): ScreenPoint {
  'worklet';
  return {
    x: size.width / 2 + wrapWorldOffset(point.x - camera.x) / camera.resolution,
    y: size.height / 2 + (point.y - camera.y) / camera.resolution,
  };
}

/** Moves the map's content by `offset` points. */
export function panCamera(camera: WorldCamera, size: MapSize, offset: ScreenPoint): WorldCamera {
  'worklet';
  const { x, y, resolution } = camera;
  return constrainCamera(
    { x: x - offset.x * resolution, y: y - offset.y * resolution, resolution },
    size,
  );
}

/** Magnifies the map by `scale` and keeps the ground under `focus` where it is. */
export function zoomCamera(
  camera: WorldCamera,
  size: MapSize,
  focus: ScreenPoint,
  scale: number,
): WorldCamera {
  'worklet';
  const anchor = convertScreenToWorld(camera, size, focus);
  const resolution = clampResolution(camera.resolution / scale);
  const ratio = resolution / camera.resolution;
  return constrainCamera(
    {
      x: anchor.x + (camera.x - anchor.x) * ratio,
      y: anchor.y + (camera.y - anchor.y) * ratio,
      resolution,
    },
    size,
  );
}

/** The transform, about its centre, that aligns a drawing made for `drawnCamera` with `camera`. */
export function computeViewTransform(drawnCamera: WorldCamera, camera: WorldCamera): ViewTransform {
  'worklet';
  return {
    translateX: wrapWorldOffset(drawnCamera.x - camera.x) / camera.resolution,
    translateY: (drawnCamera.y - camera.y) / camera.resolution,
    scale: drawnCamera.resolution / camera.resolution,
  };
}

export function isSameCamera(first: WorldCamera, second: WorldCamera): boolean {
  'worklet';
  return first.x === second.x && first.y === second.y && first.resolution === second.resolution;
}
