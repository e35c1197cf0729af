import type { UserData } from '@/db/userData';
import type { Formatter } from '@/services/i18n/formatter';
import { findNextEclipse } from '@/services/verdict/eclipseSchedule';

import { selectAlerts } from './alertSelection';
import { getPlaceAlerts } from './placeAlert';

/** Under half of a 60 Hz frame. */
const TIME_SLICE_MS = 6;

/**
 * Fills the caches of `computeExpectedAlerts`, yielding after each TIME_SLICE_MS. Only the places
 * within the limit of pending alerts need the lunar limb. With full caches it uses no timer.
 */
export async function precomputeAlerts(
  userData: UserData,
  format: Formatter,
  nowMs: number,
): Promise<void> {
  let sliceStartMs = performance.now();
  async function yieldAfterTimeSlice(): Promise<void> {
    if (performance.now() - sliceStartMs <= TIME_SLICE_MS) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStartMs = performance.now();
  }

  for (const { location } of userData.savedPlaces.filter(({ alertsEnabled }) => alertsEnabled)) {
    await yieldAfterTimeSlice();
    findNextEclipse(location, nowMs);
  }
  for (const { savedPlace, eclipse } of selectAlerts(userData, nowMs).selected) {
    await yieldAfterTimeSlice();
    getPlaceAlerts(format, savedPlace, eclipse);
  }
}
