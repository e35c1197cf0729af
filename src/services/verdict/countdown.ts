import type { Eclipse } from '@/db/eclipses';
import { getUtcOffsetMinutes } from '@/db/utcOffsets';
import { getLocalDayIndex } from '@/utils/localDay';
import { MS_PER_DAY } from '@/utils/time';

import { getCircumstances, type VerdictLocation } from './circumstances';

/** The offset at `location`, or the phone's own when there is none. */
export function getCalendarOffsetMinutes(location: VerdictLocation | null, timeMs: number): number {
  return location
    ? getUtcOffsetMinutes(location.timeZone, timeMs)
    : -new Date(timeMs).getTimezoneOffset();
}

function getCalendarDayIndex(location: VerdictLocation | null, timeMs: number): number {
  return getLocalDayIndex(timeMs, getCalendarOffsetMinutes(location, timeMs));
}

/**
 * Midnight UTC of the date on which `location` first sees the eclipse, or of its date at greatest
 * eclipse if it sees none. It is the catalogue date without a location.
 */
export function getLocalEclipseDateMs(eclipse: Eclipse, location: VerdictLocation | null): number {
  if (!location) return Date.parse(eclipse.id);
  const timeMs =
    getCircumstances(eclipse, location).visible?.interval.startMs ?? eclipse.greatest.timeMs;
  return getCalendarDayIndex(location, timeMs) * MS_PER_DAY;
}

/** Calendar days at `location`: 1 is tomorrow, 0 is today or in progress, and -1 is yesterday. */
export function getDaysUntilEclipse(
  eclipse: Eclipse,
  location: VerdictLocation | null,
  nowMs: number,
): number {
  const eclipseDayIndex = getLocalEclipseDateMs(eclipse, location) / MS_PER_DAY;
  const dayCount = eclipseDayIndex - getCalendarDayIndex(location, nowMs);
  const visible = location && getCircumstances(eclipse, location).visible;
  const hasEnded = nowMs >= (visible?.interval.endMs ?? eclipse.lastContactMs);
  return hasEnded ? dayCount : Math.max(0, dayCount);
}
