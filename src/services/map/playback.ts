import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { computeShadowAxis } from '@/services/eclipse/besselianElements';
import { computeAxisPoint } from '@/services/eclipse/earthSurface';
import { HORIZON_ALTITUDE_DEG } from '@/services/eclipse/horizon';
import { computeLocalGeometry, type LocalGeometry } from '@/services/eclipse/localGeometry';
import { computeShadowOutline, getShadowInterval } from '@/services/eclipse/shadowOutline';
import { computeSkyState } from '@/services/eclipse/skyState';
import { getCircumstances } from '@/services/verdict/circumstances';
import { computeObscurationPercent } from '@/services/verdict/visibleEclipse';
import type { GeoPoint } from '@/utils/geodesy';
import { clamp, interpolateLinear } from '@/utils/math';
import { MS_PER_SECOND, type TimeInterval } from '@/utils/time';

import type { MapCamera, MapShadow, MapSize } from './mapView';
import { isPointInView, unprojectFromScreen } from './screenFraming';

/** Multiples of real time. */
const SPEED_FACTORS = [10, 20, 30, 60, 120, 200, 300, 600, 900];
/** The slowest of `SPEED_FACTORS` that plays an interval within this duration is used. */
const MAX_PLAYBACK_DURATION_MS = 16 * MS_PER_SECOND;
const AXIS_SAMPLE_COUNT = 120;
const GRID_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];
const MAX_PENUMBRA_ZOOM = 4;
const NO_INSETS = { top: 0, bottom: 0 };

function mergeIntervals(intervals: TimeInterval[]): TimeInterval | null {
  if (intervals.length === 0) return null;
  return {
    startMs: Math.min(...intervals.map(({ startMs }) => startMs)),
    endMs: Math.max(...intervals.map(({ endMs }) => endMs)),
  };
}

/** A grid over the view. It finds a shadow that is larger than the view. */
function solveViewGrid(eclipse: Eclipse, camera: MapCamera, size: MapSize): LocalGeometry[] {
  const points: GeoPoint[] = GRID_FRACTIONS.flatMap((row) =>
    GRID_FRACTIONS.map((column) =>
      unprojectFromScreen({ x: column * size.width, y: row * size.height }, camera, size),
    ),
  );
  return points.flatMap(
    (point) => computeLocalGeometry(eclipse, { ...point, elevationM: 0 }) ?? [],
  );
}

/** When the shadow axis is in view. It finds an umbra that passes between the grid points. */
function findAxisIntervals(eclipse: Eclipse, camera: MapCamera, size: MapSize): TimeInterval[] {
  if (eclipse.greatest.durationS === null) return [];
  const { startMs, endMs } = getShadowInterval(eclipse);
  // The edge of the umbra leads its axis by up to half the duration of the central phase.
  const marginMs =
    (eclipse.greatest.durationS * MS_PER_SECOND) / 2 + (endMs - startMs) / AXIS_SAMPLE_COUNT;
  return Array.from({ length: AXIS_SAMPLE_COUNT + 1 }, (_, index) =>
    interpolateLinear(startMs, endMs, index / AXIS_SAMPLE_COUNT),
  )
    .filter((timeMs) => {
      const axisPoint = computeAxisPoint(computeShadowAxis(eclipse.besselianElements, timeMs));
      return isPointInView(axisPoint, camera, { size, insets: NO_INSETS });
    })
    .map((timeMs) => ({
      startMs: clamp(timeMs - marginMs, startMs, endMs),
      endMs: clamp(timeMs + marginMs, startMs, endMs),
    }));
}

export interface PlaybackPlan {
  /**
   * When the umbra crosses the view. Where it does not, when the penumbra does; where neither does,
   * the shadow's whole time on the ground.
   */
  interval: TimeInterval;
  /** False in a close view of the umbra, which the penumbra would only dim. */
  hasPenumbra: boolean;
}

export function planPlayback(eclipse: Eclipse, camera: MapCamera, size: MapSize): PlaybackPlan {
  const geometries = solveViewGrid(eclipse, camera, size);
  const umbraInterval = mergeIntervals([
    ...geometries.flatMap(({ visibleCentralInterval }) => visibleCentralInterval ?? []),
    ...findAxisIntervals(eclipse, camera, size),
  ]);
  return {
    interval:
      umbraInterval ??
      mergeIntervals(geometries.flatMap(({ visibleIntervals }) => visibleIntervals)) ??
      getShadowInterval(eclipse),
    hasPenumbra: umbraInterval === null || camera.zoom < MAX_PENUMBRA_ZOOM,
  };
}

/** The multiple of real time at which `interval` is played. */
export function selectSpeedFactor({ startMs, endMs }: TimeInterval): number {
  const minFactor = (endMs - startMs) / MAX_PLAYBACK_DURATION_MS;
  return SPEED_FACTORS.find((factor) => factor >= minFactor) ?? Math.max(...SPEED_FACTORS);
}

export function computeMapShadow(
  eclipse: Eclipse,
  timeMs: number,
  hasPenumbra: boolean,
): MapShadow {
  return {
    umbra: computeShadowOutline(eclipse, timeMs, 'umbra'),
    penumbra: hasPenumbra ? computeShadowOutline(eclipse, timeMs, 'penumbra') : null,
  };
}

/** Null while the Sun is below the horizon. It is 100 only where totality is listed. */
export function computePinObscurationPercent(
  eclipse: Eclipse,
  pin: ObserverLocation,
  timeMs: number,
): number | null {
  const { altitudeDeg, obscuration } = computeSkyState(eclipse, pin, timeMs);
  if (altitudeDeg < HORIZON_ALTITUDE_DEG) return null;
  const { centralPhase } = getCircumstances(eclipse, pin);
  return computeObscurationPercent(obscuration, centralPhase?.type === 'total');
}
