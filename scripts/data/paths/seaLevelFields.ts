// The quantities that the map draws, from the same solver that gives the verdicts.
import type { Eclipse } from '@/db/eclipses';
import { solveMaximum } from '@/services/eclipse/contacts';
import { computeGeocentricPosition } from '@/services/eclipse/geocentricPosition';
import { computeLocalGeometry } from '@/services/eclipse/localGeometry';
import type { LocalShadow } from '@/services/eclipse/localShadow';
import { computeSkyState } from '@/services/eclipse/skyState';
import type { Observer } from '@/services/eclipse/types';
import type { GeoPoint } from '@/utils/geodesy';
import { clamp } from '@/utils/math';
import { MS_PER_SECOND } from '@/utils/time';

function createObserver({ latitude, longitude }: GeoPoint): Observer {
  return { latitude, longitude, elevationM: 0 };
}

export function solveSeaLevelMaximum(eclipse: Eclipse, point: GeoPoint): LocalShadow {
  return solveMaximum(eclipse.besselianElements, computeGeocentricPosition(createObserver(point)));
}

/** 0 outside the visible path. */
export function computeVisibleDurationS(eclipse: Eclipse, point: GeoPoint): number {
  const interval = computeLocalGeometry(eclipse, createObserver(point))?.visibleCentralInterval;
  return interval ? (interval.endMs - interval.startMs) / MS_PER_SECOND : 0;
}

/** The greatest obscuration while the Sun is up. */
export function computeVisibleObscurationPercent(eclipse: Eclipse, point: GeoPoint): number {
  const observer = createObserver(point);
  const geometry = computeLocalGeometry(eclipse, observer);
  if (!geometry) return 0;
  const obscurations = geometry.visibleIntervals.map(({ startMs, endMs }) => {
    const peakMs = clamp(geometry.contacts.max.timeMs, startMs, endMs);
    return computeSkyState(eclipse, observer, peakMs).obscuration;
  });
  return 100 * Math.max(0, ...obscurations);
}
