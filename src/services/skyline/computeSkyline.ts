import type { Eclipse } from '@/db/eclipses';
import { getSkylineAltitudeDeg } from '@/db/skyline';
import { findRoot } from '@/services/eclipse/findRoot';
import { computeSkyState } from '@/services/eclipse/skyState';
import type { Observer } from '@/services/eclipse/types';
import type { Circumstances } from '@/services/verdict/types';
import { clamp } from '@/utils/math';
import { MS_PER_MINUTE, MS_PER_SECOND, type TimeInterval } from '@/utils/time';

import {
  classifySkylineView,
  computeSunAltitudeRange,
  isLevelHorizon,
  type SkylineView,
} from './skylineView';

/** The terrain in the Sun's direction, and its effect on the central phase. */
export interface Skyline {
  /** Apparent altitude of the terrain at the Sun's azimuth at maximum. */
  altitudeDeg: number;
  view: SkylineView;
  /**
   * When the Sun's centre goes below the skyline, rounded to the minute and not before the eclipse
   * starts. Null for a level horizon, and where the eclipse ends first.
   */
  hiddenFromMs: number | null;
  /** The part of the central phase that is above the skyline, not rounded. */
  visibleDurationS: number;
}

const TIME_TOLERANCE_MS = 100;

/** The Sun descends throughout `interval`, as it does everywhere in the bundled grid. */
function solveSkylineCrossingMs(
  eclipse: Eclipse,
  observer: Observer,
  skylineAltitudeDeg: number,
  { startMs, endMs }: TimeInterval,
): number | null {
  const computeClearanceDeg = (timeMs: number): number =>
    computeSkyState(eclipse, observer, timeMs).apparentAltitudeDeg - skylineAltitudeDeg;
  if (isLevelHorizon(skylineAltitudeDeg) || computeClearanceDeg(endMs) >= 0) return null;
  if (computeClearanceDeg(startMs) <= 0) return startMs;
  return findRoot(computeClearanceDeg, startMs, endMs, TIME_TOLERANCE_MS);
}

/** Null where the skyline is unknown or the computation gives no visible central phase. */
export function computeSkyline(
  eclipse: Eclipse,
  observer: Observer,
  { visible, computedCentralPhase: phase }: Circumstances,
): Skyline | null {
  if (!visible || !phase) return null;
  const altitudeDeg = getSkylineAltitudeDeg(eclipse.id, observer);
  if (altitudeDeg === null) return null;

  const crossingMs = solveSkylineCrossingMs(eclipse, observer, altitudeDeg, visible.interval);
  const visibleEndMs = clamp(crossingMs ?? phase.endMs, phase.startMs, phase.endMs);
  return {
    altitudeDeg,
    view: classifySkylineView(altitudeDeg, computeSunAltitudeRange(eclipse, observer, phase)),
    hiddenFromMs:
      crossingMs === null ? null : Math.round(crossingMs / MS_PER_MINUTE) * MS_PER_MINUTE,
    visibleDurationS: (visibleEndMs - phase.startMs) / MS_PER_SECOND,
  };
}
