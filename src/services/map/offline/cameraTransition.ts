import type { MapSize } from '@/services/map/mapView';
import { wrapWorldOffset } from '@/services/map/mercator';

import { constrainCamera, type WorldCamera } from './worldCamera';

export interface TransitionSegment {
  target: WorldCamera;
  /** The resolution at the end of the segment divided by that at its start. */
  resolutionRatio: number;
  durationMs: number;
}

const BASE_DURATION_MS = 320;
const DURATION_PER_ZOOM_MS = 70;
/** A transition over more screens than this zooms out on the way. */
const MAX_DIRECT_SCREEN_COUNT = 2;

function createSegment(start: WorldCamera, target: WorldCamera): TransitionSegment {
  const resolutionRatio = target.resolution / start.resolution;
  const durationMs = BASE_DURATION_MS + DURATION_PER_ZOOM_MS * Math.abs(Math.log2(resolutionRatio));
  return { target, resolutionRatio, durationMs };
}

/** Plans an animation the shorter way round the world. */
export function planCameraTransition(
  start: WorldCamera,
  end: WorldCamera,
  size: MapSize,
): TransitionSegment[] {
  const target = { ...end, x: start.x + wrapWorldOffset(end.x - start.x) };
  const spanningResolution = Math.max(
    Math.abs(target.x - start.x) / size.width,
    Math.abs(target.y - start.y) / size.height,
  );
  const widerResolution = Math.max(start.resolution, target.resolution);
  if (spanningResolution <= MAX_DIRECT_SCREEN_COUNT * widerResolution) {
    return [createSegment(start, target)];
  }
  const midpoint = constrainCamera(
    { x: (start.x + target.x) / 2, y: (start.y + target.y) / 2, resolution: spanningResolution },
    size,
  );
  return [createSegment(start, midpoint), createSegment(midpoint, target)];
}

/** The fraction of a linear interpolation at which `zoomFraction` of the zoom change is done. */
export function computeSegmentFraction(zoomFraction: number, resolutionRatio: number): number {
  'worklet';
  if (Math.abs(resolutionRatio - 1) < 1e-6) return zoomFraction;
  return (resolutionRatio ** zoomFraction - 1) / (resolutionRatio - 1);
}
