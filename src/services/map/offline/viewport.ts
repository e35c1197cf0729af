import type { BoundingBox } from 'lineclip';

import { convertMetresToWorld } from '@/services/map/camera';
import type { MapMarker, MapSize } from '@/services/map/mapView';
import { projectPoint } from '@/services/map/mercator';
import type { GeoPoint } from '@/utils/geodesy';

import { convertWorldToScreen, type ScreenPoint, type WorldCamera } from './worldCamera';

/** What one drawing covers. Its coordinates start at the top left corner of `size`. */
export interface Viewport {
  camera: WorldCamera;
  size: MapSize;
  /** Points drawn beyond each edge of `size`, which a drag reveals before the next drawing. */
  overscan: number;
}

/** The part of one copy of the world that a viewport covers, in that copy's coordinates. */
export interface WorldWindow {
  bounds: BoundingBox;
  /** The world position of the drawing's origin. */
  originX: number;
  originY: number;
}

/** Geometry is kept this far beyond a drawing, so that no clipped stroke ends in view. */
const CLIP_MARGIN = 4;

export function getScreenPoint({ camera, size }: Viewport, point: GeoPoint): ScreenPoint {
  return convertWorldToScreen(camera, size, projectPoint(point));
}

/** Whether the marker's point or its accuracy circle lies in the drawing, overscan included. */
export function isMarkerInViewport(
  { point, accuracyM = 0 }: MapMarker,
  viewport: Viewport,
): boolean {
  const { camera, size, overscan } = viewport;
  const { x, y } = getScreenPoint(viewport, point);
  const margin = overscan + convertMetresToWorld(accuracyM, point) / camera.resolution;
  return isContained([x, y, x, y], [-margin, -margin, size.width + margin, size.height + margin]);
}

export function getWorldWindows({ camera, size, overscan }: Viewport): WorldWindow[] {
  const originX = camera.x - (size.width / 2) * camera.resolution;
  const originY = camera.y - (size.height / 2) * camera.resolution;
  const margin = (overscan + CLIP_MARGIN) * camera.resolution;
  const left = originX - margin;
  const right = originX + size.width * camera.resolution + margin;
  const bottom = originY + size.height * camera.resolution + margin;

  const windows: WorldWindow[] = [];
  for (let copy = Math.floor(left); copy < right; copy++) {
    windows.push({
      bounds: [left - copy, originY - margin, right - copy, bottom],
      originX: originX - copy,
      originY,
    });
  }
  return windows;
}

export function isOverlapping(first: BoundingBox, second: BoundingBox): boolean {
  return (
    first[0] < second[2] && first[2] > second[0] && first[1] < second[3] && first[3] > second[1]
  );
}

export function isContained(inner: BoundingBox, outer: BoundingBox): boolean {
  return (
    inner[0] >= outer[0] && inner[1] >= outer[1] && inner[2] <= outer[2] && inner[3] <= outer[3]
  );
}
