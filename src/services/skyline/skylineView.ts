import type { Eclipse } from '@/db/eclipses';
import { computeSkyState } from '@/services/eclipse/skyState';
import type { Observer } from '@/services/eclipse/types';
import type { TimeInterval } from '@/utils/time';

export type SkylineView = 'clear' | 'partlyHidden' | 'hidden';

/** The apparent altitude of the Sun's centre at both ends of the visible central phase. */
export interface SunAltitudeRange {
  startDeg: number;
  endDeg: number;
}

/** A lower skyline counts as the level horizon, to which the central phase is already clipped. */
const MIN_OBSTACLE_ALTITUDE_DEG = 0.1;

export function isLevelHorizon(skylineAltitudeDeg: number): boolean {
  return skylineAltitudeDeg < MIN_OBSTACLE_ALTITUDE_DEG;
}

export function computeSunAltitudeRange(
  eclipse: Eclipse,
  observer: Observer,
  { startMs, endMs }: TimeInterval,
): SunAltitudeRange {
  return {
    startDeg: computeSkyState(eclipse, observer, startMs).apparentAltitudeDeg,
    endDeg: computeSkyState(eclipse, observer, endMs).apparentAltitudeDeg,
  };
}

export function classifySkylineView(
  skylineAltitudeDeg: number,
  { startDeg, endDeg }: SunAltitudeRange,
): SkylineView {
  if (isLevelHorizon(skylineAltitudeDeg)) return 'clear';
  if (skylineAltitudeDeg <= Math.min(startDeg, endDeg)) return 'clear';
  return skylineAltitudeDeg >= Math.max(startDeg, endDeg) ? 'hidden' : 'partlyHidden';
}
