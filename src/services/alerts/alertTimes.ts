import type { Eclipse } from '@/db/eclipses';
import { ALERT_KINDS, type AlertKind } from '@/db/settings';
import { getUnfilteredInterval } from '@/services/safety/unfilteredInterval';
import { END_WARNING_LEAD_MS } from '@/services/safety/viewingGrant';
import { getCircumstances, type VerdictLocation } from '@/services/verdict/circumstances';
import { memoizePair } from '@/utils/memoizePair';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@/utils/time';

export interface AlertTime {
  kind: AlertKind;
  fireAtMs: number;
}

type FireTimes = Partial<Record<AlertKind, number>>;

function computeAdvanceFireTimes(eclipse: Eclipse, location: VerdictLocation): FireTimes {
  const { visible } = getCircumstances(eclipse, location);
  if (!visible) return {};
  const { startMs } = visible.interval;
  return {
    dayBefore: startMs - MS_PER_DAY,
    hourBefore: startMs - MS_PER_HOUR,
    tenMinBefore: startMs - 10 * MS_PER_MINUTE,
  };
}

/** `centralPhase` is clipped to the horizon, so a sunrise or sunset replaces C2 or C3. */
function computeTotalityFireTimes(eclipse: Eclipse, location: VerdictLocation): FireTimes {
  const { centralPhase } = getCircumstances(eclipse, location);
  if (centralPhase?.type !== 'total') return {};
  const { endMs } = getUnfilteredInterval(eclipse, location) ?? centralPhase;
  return {
    totalityStart: centralPhase.startMs,
    totalityEnd: Math.max(endMs - END_WARNING_LEAD_MS, centralPhase.startMs),
  };
}

function computeAlertTimes(eclipse: Eclipse, location: VerdictLocation): AlertTime[] {
  const fireTimes = {
    ...computeAdvanceFireTimes(eclipse, location),
    ...computeTotalityFireTimes(eclipse, location),
  };
  return ALERT_KINDS.flatMap((kind) => {
    const fireAtMs = fireTimes[kind];
    return fireAtMs === undefined ? [] : [{ kind, fireAtMs: Math.round(fireAtMs) }];
  });
}

/** Every alert that `eclipse` has at `location`, in time order, whatever the clock and settings. */
export const getAlertTimes = memoizePair(computeAlertTimes);

/**
 * The kinds that fire after `nowMs`, without the cost of the lunar limb. The result can hold
 * `totalityEnd` until the end of totality, although that alert fires earlier.
 */
export function listUpcomingKinds(
  eclipse: Eclipse,
  location: VerdictLocation,
  nowMs: number,
): AlertKind[] {
  const { centralPhase } = getCircumstances(eclipse, location);
  const latestTimes: FireTimes = {
    ...computeAdvanceFireTimes(eclipse, location),
    ...(centralPhase?.type === 'total' && {
      totalityStart: centralPhase.startMs,
      totalityEnd: centralPhase.endMs,
    }),
  };
  return ALERT_KINDS.filter((kind) => (latestTimes[kind] ?? -Infinity) > nowMs);
}
