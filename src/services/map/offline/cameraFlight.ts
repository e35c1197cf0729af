import type { MapSize } from '@/services/map/camera';
import { wrapWorldOffset } from '@/services/map/mercator';

import { constrainCamera, type WorldCamera } from './worldCamera';

export interface FlightLeg {
  target: WorldCamera;
  /** The resolution at the end of the leg divided by that at its start. */
  resolutionRatio: number;
  durationMs: number;
}

const BASE_DURATION_MS = 320;
const DURATION_PER_ZOOM_MS = 70;
/** A flight over more screens than this zooms out on the way. */
const MAX_DIRECT_SCREEN_COUNT = 2;

function createLeg(start: WorldCamera, target: WorldCamera): FlightLeg {
  const resolutionRatio = target.resolution / start.resolution;
  const durationMs = BASE_DURATION_MS + DURATION_PER_ZOOM_MS * Math.abs(Math.log2(resolutionRatio));
  return { target, resolutionRatio, durationMs };
}

/** Plans an animation the shorter way round the world. */
export function planFlight(start: WorldCamera, end: WorldCamera, size: MapSize): FlightLeg[] {
  const target = { ...end, x: start.x + wrapWorldOffset(end.x - start.x) };
  const spanningResolution = Math.max(
    Math.abs(target.x - start.x) / size.width,
    Math.abs(target.y - start.y) / size.height,
  );
  const widerResolution = Math.max(start.resolution, target.resolution);
  if (spanningResolution <= MAX_DIRECT_SCREEN_COUNT * widerResolution) {
    return [createLeg(start, target)];
  }
  const apex = constrainCamera(
    { x: (start.x + target.x) / 2, y: (start.y + target.y) / 2, resolution: spanningResolution },
    size,
  );
  return [createLeg(start, apex), createLeg(apex, target)];
}

/** The fraction of a linear interpolation at which `zoomFraction` of the zoom change is done. */
export function computeLegFraction(zoomFraction: number, resolutionRatio: number): number {
  'worklet';
  if (Math.abs(resolutionRatio - 1) < 1e-6) return zoomFraction;
  return (resolutionRatio ** zoomFraction - 1) / (resolutionRatio - 1);
}
