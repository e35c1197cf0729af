import type { SavedPlace } from '@/db/savedPlaces';
import { findNextEclipse } from '@/services/verdict/eclipseSchedule';

import { getAlertTimes } from './alertTimes';

/** Under half of a 60 Hz frame. */
const TIME_SLICE_MS = 6;

/**
 * Fills the cache of `getAlertTimes`, yielding after each TIME_SLICE_MS, so that the next
 * reconciliation solves no eclipse. With a full cache it uses no timer.
 */
export async function precomputeAlertTimes(
  savedPlaces: SavedPlace[],
  nowMs: number,
): Promise<void> {
  let sliceStartMs = performance.now();
  for (const { location } of savedPlaces.filter(({ alertsEnabled }) => alertsEnabled)) {
    if (performance.now() - sliceStartMs > TIME_SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = performance.now();
    }
    const eclipse = findNextEclipse(location, nowMs);
    if (eclipse) getAlertTimes(eclipse, location);
  }
}
